import { PhotoCache } from '../../src/services/cache/photos';
import { FakePhone } from '../support/fake-phone';

test('thumbnails that are kept for use offline are looked for once, until the cache is emptied', async () => {
  const phone = new FakePhone();
  const download = jest.fn(async () => new Uint8Array(10));
  const photos = new PhotoCache(phone.device(), 'owner/', { download });
  const keep = () => photos.keepThumbnails('maple', ['/media/a', '/media/b']);
  await keep();

  const storageCalls = jest.spyOn(phone.disk.files, 'get');
  await keep();
  expect(storageCalls).not.toHaveBeenCalled();

  await photos.forgetAll();
  await keep();
  expect(download).toHaveBeenCalledTimes(4);
});
