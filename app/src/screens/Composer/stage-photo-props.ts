import type { Box } from '../../services/photos/geometry';

export interface StagePhotoProps {
  uri: string;
  box: Box;
  onLoad(): void;
  onError(): void;
}
