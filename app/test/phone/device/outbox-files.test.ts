import {
  emptyFolder,
  installAppForEachTest,
  postPhoto,
  restartApp,
  server,
  settle,
  signIn,
} from '../support/installed-app';
import { Directory, File, Paths } from 'expo-file-system';
import { thisPhone } from '../../../src/services/account/this-phone';
import { keptPhotos } from '../../../src/services/device/photo-folders';
import { phoneSystem } from '../support/phone-system';

installAppForEachTest();

describe('a queued photo', () => {
  let file: string;
  beforeEach(async () => {
    await signIn();
    phoneSystem.connect('none');
    [{ file }] = (await postPhoto('tulips')).content.photos;
  });

  async function joinWifi() {
    phoneSystem.connect('wifi');
    await settle();
  }

  test('arrives after the system has emptied the cache folder', async () => {
    emptyFolder(Paths.cache);
    await joinWifi();
    expect(server.messages).toMatchObject([{ media: [{ path: 'tulips' }] }]);
    expect(await thisPhone.session.outbox.photoUri(file)).toBeNull();
  });

  test('that is gone altogether is a visible error, never a post without it', async () => {
    [Paths.cache, Paths.document].forEach(emptyFolder);
    await joinWifi();
    expect(server.messages).toEqual([]);
    expect(thisPhone.session.outbox.view().items).toMatchObject([
      { status: 'rejected', lastError: 'photo_lost' },
    ]);
  });

  test('still shows and sends after the documents folder has moved', async () => {
    const moved = new Directory('file:///mock/after-update');
    moved.create({ intermediates: true });
    for (const entry of Paths.document.list()) await entry.move(moved);
    const lookUp = jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved);
    await restartApp();

    expect(await thisPhone.session.outbox.photoUri(file)).toContain(
      '/after-update/',
    );
    await joinWifi();
    lookUp.mockRestore();
    expect(server.messages).toMatchObject([{ media: [{ path: 'tulips' }] }]);
  });
});

describe('a photo folder', () => {
  const folder = keptPhotos('someone/');

  test('keeps, replaces, lists and removes files', async () => {
    expect(await folder.list()).toEqual([]);
    await folder.put('a.jpg', new Uint8Array(1));
    await folder.put('a.jpg', new Uint8Array(3));
    await folder.put('b.jpg', new Uint8Array(5));
    await folder.remove(['b.jpg', 'never there.jpg']);
    expect(await folder.list()).toEqual([
      { name: 'a.jpg', bytes: 3, modified: expect.any(Number) },
    ]);

    await folder.clear();
    await folder.clear();
    expect(await folder.uri('a.jpg')).toBeNull();
  });

  test('holds no half of a file after a copy that failed', async () => {
    const copy = jest.spyOn(File.prototype, 'copy');
    copy.mockImplementationOnce(async target => {
      target.write('half');
      throw new Error('No space left');
    });
    await expect(folder.put('a.jpg', 'file:///any.jpg')).rejects.toThrow();
    copy.mockRestore();
    expect(await folder.list()).toEqual([]);
  });
});
