import type { PhotoSize } from '@care/contract';
import { useTranslation } from 'react-i18next';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { colors } from '../../theme';
import type { PhotoSource } from '../../types/photos';
import { AppIcon } from '../basics/AppIcon';
import { Spinner } from '../basics/Spinner';

interface PictureProps {
  source: PhotoSource;
  /** A thumbnail fills its frame; the full photo is shown whole. */
  size?: PhotoSize;
  /** Without one, the picture is decoration. */
  label?: string;
  /** It lies over something that can stand in for it. */
  overlay?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Picture({
  source,
  size = 'thumb',
  label,
  overlay,
  style,
}: PictureProps) {
  const { t } = useTranslation();
  const uri = usePhotoUri(source, size);
  if (overlay && !uri) return null;

  const isFull = size === 'full';
  return (
    <View style={[styles.frame, !isFull && styles.background, style]}>
      {uri === undefined &&
        (isFull ? (
          <Spinner />
        ) : (
          <AppIcon name="image-outline" size={28} color={colors.outline} />
        ))}
      {uri === null && (
        <View accessible role="img" aria-label={t('message.photoMissing')}>
          <AppIcon name="image-off-outline" size={28} color={colors.outline} />
        </View>
      )}
      {!!uri && (
        <Image
          // A reused row must never show the face of the resident that it held before.
          key={uri}
          source={{ uri }}
          accessible={!!label}
          accessibilityLabel={label}
          resizeMode={isFull ? 'contain' : 'cover'}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  background: { backgroundColor: colors.field },
});
