import type { ComponentProps } from 'react';
import { AppText } from '../basics/AppText';
import { PhotoGrid } from '../photos/PhotoGrid';

interface MessageBodyProps extends ComponentProps<typeof PhotoGrid> {
  text: string;
  /** A few lines and small photos. */
  preview?: boolean;
}

export function MessageBody({ text, preview, ...grid }: MessageBodyProps) {
  return (
    <>
      {text !== '' && (
        <AppText selectable numberOfLines={preview ? 4 : undefined}>
          {text}
        </AppText>
      )}
      <PhotoGrid small={preview} {...grid} />
    </>
  );
}
