import type { OffscreenPhotoProps } from './offscreen-photo-props';

/** React Native's `Image` is a CSS background, which the capture blurs on a dense screen. An `img` stays sharp. */
export function OffscreenPhoto({
  uri,
  box,
  onLoad,
  onError,
}: OffscreenPhotoProps) {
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
