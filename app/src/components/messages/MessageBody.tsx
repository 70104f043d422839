import type { ShownPhoto } from '../../types/photos';
import { AppText } from '../basics/AppText';
import { PhotoGrid } from '../photos/PhotoGrid';

interface MessageBodyProps {
  text: string;
  photos: readonly ShownPhoto[];
  /** A few lines and small photos. */
  preview?: boolean;
}

export function MessageBody({ text, photos, preview }: MessageBodyProps) {
  return (
    <>
      {text !== '' && (
        <AppText selectable numberOfLines={preview ? 4 : undefined}>
          {text}
        </AppText>
      )}
      <PhotoGrid photos={photos} small={preview} />
    </>
  );
}
