import type { StagePhotoProps } from './stage-photo-props';

/** React Native's `Image` is a CSS background, which the capture blurs on a dense screen. An `img` stays sharp. */
export function StagePhoto({ uri, box, onLoad, onError }: StagePhotoProps) {
  return (
    <img
      src={uri}
      alt=""
      onLoad={onLoad}
      onError={onError}
      style={{ position: 'absolute', ...box }}
    />
  );
}
