import type { Box } from '../../services/photos/geometry';

export interface OffscreenPhotoProps {
  uri: string;
  box: Box;
  onLoad(): void;
  onError(): void;
}
