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
import type { CollageState } from './useCollage';

const EDGE = 54;

interface LayoutChoiceProps {
  layout: CollageLayout;
  collage: CollageState;
}

export function LayoutChoice({ layout, collage }: LayoutChoiceProps) {
  const { t } = useTranslation();
  const chosen = layout === collage.layout;
  const { size, cells } = arrange(collage.photos, layout, EDGE);
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      onPress={() => collage.setLayout(layout)}
      style={styles.choice}
    >
      <View style={[styles.ring, chosen && styles.chosen]}>
        <View style={styles.preview} aria-hidden>
          <View style={size}>
            {cells.map(({ item, box }) => (
              <Picture
                key={item.file}
                source={collage.sourceOf(item)}
                style={[styles.cell, box]}
              />
            ))}
          </View>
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
    alignItems: 'center',
    justifyContent: 'center',
  },
  cell: { position: 'absolute' },
});
