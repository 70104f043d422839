import { withPhoto } from '../../src/services/outbox/content';
import { plainJpeg } from '../../../server/test/support/pictures';

const HEIGHT = 8;

/** A photo for a draft. Its width, which the server measures from the bytes, tells it from others. */
export const picture = async (width: number) => ({
  source: await plainJpeg(width, HEIGHT),
  width,
  height: HEIGHT,
  isCollage: false,
});

/** Adds a `picture` to a draft, as the composer does. */
export async function attach(draft, { source, ...photo }) {
  const file = await draft.keepPhoto(source);
  await draft.change(content =>
    withPhoto(content, { ...photo, file, path: null }),
  );
}
