import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/basics/ActionButton';
import { AppIcon } from '../../../components/basics/AppIcon';
import { Spinner } from '../../../components/basics/Spinner';
import { Tappable } from '../../../components/basics/Tappable';
import { PhotoGrid } from '../../../components/photos/PhotoGrid';
import type { ContentPhoto } from '../../../services/outbox/content';
import { colors, radii, sizes } from '../../../theme';
import type { Composition } from '../Form/types';

interface AttachedPhotosProps extends Pick<Composition, 'sourceOf'> {
  photos: ContentPhoto[];
  /** How many more are on their way. */
  preparing: number;
  locked: boolean;
  onRemove(photos: ContentPhoto[]): void;
  onCover(photo: ContentPhoto): void;
}

/** Uncropped, so that the author sees who is in them. */
export function AttachedPhotos({
  photos,
  sourceOf,
  preparing,
  locked,
  onRemove,
  onCover,
}: AttachedPhotosProps) {
  const { t } = useTranslation();
  return (
    <PhotoGrid
      small
      whole
      photos={photos.map(photo => ({
        ...photo,
        key: photo.file,
        source: sourceOf(photo),
      }))}
      trailing={Array.from({ length: preparing }, (_, index) => (
        <Spinner key={index} label={t('composer.preparing')} />
      ))}
      viewerActions={index => (
        <ActionButton
          look="soft"
          icon="emoticon-happy-outline"
          label={t('cover.action')}
          disabled={locked}
          onPress={() => photos[index] && onCover(photos[index])}
        />
      )}
      corner={index => (
        <Tappable
          guarded
          actsOn={photos[index]?.file}
          aria-label={t('composer.removePhoto', { number: index + 1 })}
          disabled={locked}
          onPress={() => onRemove(photos.slice(index, index + 1))}
          style={styles.remove}
        >
          <View style={styles.cross}>
            <AppIcon name="close" size={18} color={colors.onDark} />
          </View>
        </Tappable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  cross: {
    padding: 5,
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
});
