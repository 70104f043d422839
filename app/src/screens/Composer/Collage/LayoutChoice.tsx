import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '../../../components/basics/Tappable';
import { AppText } from '../../../components/basics/AppText';
import { Picture } from '../../../components/photos/Picture';
import {
  arrange,
  type CollageLayout,
} from '../../../services/photos/collage-layouts';
import { colors, radii } from '../../../theme';
import type { ShownPhoto } from '../../../types/photos';

const EDGE = 54;

interface LayoutChoiceProps {
  layout: CollageLayout;
  pieces: ShownPhoto[];
  chosen: boolean;
  onPress(): void;
}

export function LayoutChoice({
  layout,
  pieces,
  chosen,
  onPress,
}: LayoutChoiceProps) {
  const { t } = useTranslation();
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={styles.choice}
    >
      <View style={[styles.ring, chosen && styles.chosen]}>
        <View style={styles.preview} aria-hidden>
          {arrange(pieces, layout, EDGE).map(({ item, box }) => (
            <Picture
              key={item.key}
              source={item.source}
              style={[styles.cell, box]}
            />
          ))}
        </View>
      </View>
      <AppText face="small" color={chosen ? colors.brand : colors.secondary}>
        {t(`collage.${layout}`)}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  choice: { flexGrow: 1, alignItems: 'center', gap: 4 },
  ring: {
    padding: 2,
    borderWidth: 3,
    borderColor: 'transparent',
    borderRadius: radii.field,
  },
  chosen: { borderColor: colors.accent },
  preview: {
    width: EDGE,
    height: EDGE,
    borderRadius: 7,
    overflow: 'hidden',
    backgroundColor: colors.field,
  },
  cell: { position: 'absolute' },
});
