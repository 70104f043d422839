import { Image } from 'react-native';
import type { OffscreenPhotoProps } from './offscreen-photo-props';

export function OffscreenPhoto({
  uri,
  box,
  onLoad,
  onError,
}: OffscreenPhotoProps) {
  return (
    <Image
      source={{ uri }}
      onLoad={onLoad}
      onError={onError}
      // Android would otherwise be captured while it fades in, or decode a smaller copy.
      fadeDuration={0}
      resizeMethod="none"
      resizeMode="stretch"
      style={[{ position: 'absolute' }, box]}
    />
  );
}
