import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RoundButton } from '../../../components/basics/RoundButton';
import { Picture } from '../../../components/photos/Picture';
import { radii, sizes } from '../../../theme';
import type { ShownPhoto } from '../../../types/photos';
import type { CollageState } from './useCollage';

interface PieceRowProps {
  piece: ShownPhoto;
  index: number;
  collage: CollageState;
}

/** Reordering without a drag. */
export function PieceRow({ piece, index, collage }: PieceRowProps) {
  const { t } = useTranslation();
  const place = { number: index + 1 };
  return (
    <View style={styles.row}>
      <Picture
        source={piece.source}
        label={t('message.photo', place)}
        style={styles.thumb}
      />
      <RoundButton
        bare
        icon="arrow-up"
        label={t('collage.earlier', place)}
        disabled={index === 0}
        onPress={() => collage.swap(index, index - 1)}
      />
      <RoundButton
        bare
        icon="arrow-down"
        label={t('collage.later', place)}
        disabled={index === collage.pieces.length - 1}
        onPress={() => collage.swap(index, index + 1)}
      />
      <RoundButton
        bare
        icon="close"
        label={t('composer.removePhoto', place)}
        disabled={collage.busy}
        onPress={() => collage.remove(piece)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4, padding: 8 },
  thumb: {
    width: sizes.target,
    height: sizes.target,
    marginRight: 'auto',
    borderRadius: radii.input,
  },
});
