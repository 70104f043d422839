import { CollageEditor } from '../Collage';
import type { CollageEditorProps } from '../Collage/useCollage';
import { CoverEditor } from '../Cover';
import type { OpenEditor } from '../Form/types';

interface PhotoEditorProps extends Omit<CollageEditorProps, 'reopened'> {
  editor: OpenEditor;
}

/** Both editors load as one file. With a file each, the bundler would load the libraries that they share when the app starts. */
export default function PhotoEditor({ editor, ...props }: PhotoEditorProps) {
  return editor.kind === 'cover' ? (
    <CoverEditor {...props} editor={editor} />
  ) : (
    <CollageEditor {...props} reopened={editor.reopened} />
  );
}
