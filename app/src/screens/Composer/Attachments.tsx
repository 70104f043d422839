import { LIMITS } from '@care/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/basics/AppIcon';
import { Spinner } from '../../components/basics/Spinner';
import { Tappable } from '../../components/basics/Tappable';
import { AppText } from '../../components/basics/AppText';
import { PhotoGrid } from '../../components/photos/PhotoGrid';
import { colors, radii, sizes } from '../../theme';
import type { ShownPhoto } from '../../types/photos';

interface AttachmentsProps {
  photos: ShownPhoto[];
  preparing: number;
  onRemove(key: string): void;
}

export function Attachments({ photos, preparing, onRemove }: AttachmentsProps) {
  const { t } = useTranslation();
  const room = LIMITS.photosPerMessage - photos.length;
  return (
    <>
      <PhotoGrid
        small
        photos={photos}
        trailing={Array.from(
          { length: Math.min(preparing, room) },
          (_, index) => (
            <Spinner key={index} label={t('composer.preparing')} />
          ),
        )}
        corner={index => (
          <Tappable
            aria-label={t('composer.removePhoto', { number: index + 1 })}
            onPress={() => photos[index] && onRemove(photos[index].key)}
            style={styles.remove}
          >
            <View style={styles.cross}>
              <AppIcon name="close" size={18} color={colors.onDark} />
            </View>
          </Tappable>
        )}
      />
      {room === 0 && (
        <AppText face="detail">
          {t('composer.full', { max: LIMITS.photosPerMessage })}
        </AppText>
      )}
    </>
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
