import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/basics/ActionButton';
import { RoundButton } from '../../../components/basics/RoundButton';
import { RowGroup } from '../../../components/layout/RowGroup';
import { Picture } from '../../../components/photos/Picture';
import { radii, sizes } from '../../../theme';
import type { PhotoSource } from '../../../types/photos';
import type { CollageState } from './useCollage';

interface PhotoRowsProps {
  collage: CollageState;
}

/** Reordering without a drag. */
export function OrderRows({ collage }: PhotoRowsProps) {
  const { t } = useTranslation();
  const { photos, sourceOf } = collage;
  return (
    <RowGroup title={t('collage.order')}>
      {photos.map((photo, index) => {
        const place = { number: index + 1 };
        return (
          <PhotoRow key={photo.file} source={sourceOf(photo)} {...place}>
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
              disabled={index === photos.length - 1}
              onPress={() => collage.swap(index, index + 1)}
            />
            <RoundButton
              bare
              guarded
              icon="close"
              label={t('composer.removePhoto', place)}
              disabled={collage.busy}
              onPress={() => collage.remove(photo)}
            />
          </PhotoRow>
        );
      })}
    </RowGroup>
  );
}

/** The message's single photos that are not in the collage. */
export function LeftOutRows({ collage }: PhotoRowsProps) {
  const { t } = useTranslation();
  const { photos, leftOut, sourceOf } = collage;
  if (leftOut.length === 0) return null;
  return (
    <RowGroup title={t('collage.leftOut')}>
      {leftOut.map((photo, index) => (
        <PhotoRow
          key={photo.file}
          source={sourceOf(photo)}
          number={photos.length + index + 1}
        >
          <ActionButton
            look="link"
            label={t('collage.include')}
            paused={!collage.hasRoom}
            onPress={() => collage.include(photo)}
          />
        </PhotoRow>
      ))}
    </RowGroup>
  );
}

interface PhotoRowProps extends PropsWithChildren {
  source: PhotoSource;
  number: number;
}

function PhotoRow({ source, number, children }: PhotoRowProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Picture
        source={source}
        label={t('message.photo', { number })}
        style={styles.thumb}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 4,
    padding: 8,
  },
  thumb: {
    width: sizes.target,
    height: sizes.target,
    marginRight: 'auto',
    borderRadius: radii.input,
  },
});
