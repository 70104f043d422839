import { Image } from 'react-native';
import type { StagePhotoProps } from './stage-photo-props';

export function StagePhoto({ uri, box, onLoad, onError }: StagePhotoProps) {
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
