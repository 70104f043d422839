import type { ShownPhoto } from '../../types/photos';
import { Words } from '../basics/Words';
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
        <Words selectable numberOfLines={preview ? 4 : undefined}>
          {text}
        </Words>
      )}
      <PhotoGrid photos={photos} small={preview} />
    </>
  );
}
