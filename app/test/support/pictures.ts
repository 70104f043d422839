import { plainJpeg } from '../../../server/test/support/pictures';

const HEIGHT = 8;

/** A photo for a draft. Its width, which the server measures from the bytes, tells it from others. */
export const picture = async (width: number) => ({
  source: await plainJpeg(width, HEIGHT),
  width,
  height: HEIGHT,
  isCollage: false,
});
