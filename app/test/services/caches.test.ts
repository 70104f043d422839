import { ListCache, ROSTER_LIST } from '../../src/services/cache/lists';
import { PhotoCache } from '../../src/services/cache/photos';
import { MEGABYTE } from '../support/fake-disk';
import { FakePhone } from '../support/fake-phone';

let phone: FakePhone;
beforeEach(() => void (phone = new FakePhone()));

describe('lists', () => {
  let lists: ListCache;
  beforeEach(() => void (lists = new ListCache(phone.device(), 'owner/')));

  const roster = (count: number, extra = {}) =>
    Array.from({ length: count }, (_, id) => ({ id, ...extra }));
  const cached = async (name = ROSTER_LIST) =>
    (await lists.read('maple', name))?.items;

  test('a roster beyond Android’s largest value comes back whole, with its time', async () => {
    const items = roster(2000, { memberNames: ['x'.repeat(1200)] });
    await lists.write('maple', ROSTER_LIST, items);
    expect(await lists.read('maple', ROSTER_LIST)).toEqual({
      items,
      savedAt: phone.clock.now(),
    });
    expect(await lists.read('willow', ROSTER_LIST)).toBeNull();
  });

  test('a shorter list leaves nothing of the longer one', async () => {
    await lists.write('maple', 'wall', roster(900));
    await lists.write('maple', 'wall', []);
    expect(await cached('wall')).toEqual([]);
    expect(phone.disk.values.size).toBe(1);
  });

  test('cached walls are deleted to make room for a roster', async () => {
    await lists.write('maple', 'wall', roster(500));
    phone.disk.valueCapacity = phone.disk.valueBytes;
    await lists.write('maple', ROSTER_LIST, roster(400));
    expect(await cached()).toHaveLength(400);
    expect(await cached('wall')).toBeUndefined();
  });

  test('a write that fails part-way keeps the earlier list', async () => {
    await lists.write('maple', ROSTER_LIST, roster(10));
    const used = phone.disk.valueBytes;
    phone.disk.valueCapacity = used + 20_000;
    await lists.write('maple', ROSTER_LIST, roster(4000));

    expect(await cached()).toEqual(roster(10));
    expect(phone.disk.valueBytes).toBeLessThanOrEqual(used);
  });

  test.each([
    ['missing', (disk, key) => disk.values.delete(key)],
    ['unreadable', (disk, key) => disk.unreadableKeys.add(key)],
  ])('a list with a part %s is no list', async (_name, spoil) => {
    await lists.write('maple', ROSTER_LIST, roster(900));
    spoil(phone.disk, phone.disk.keysWith('/400')[0]);
    expect(await lists.read('maple', ROSTER_LIST)).toBeNull();
  });
});

describe('photos', () => {
  const bytes = new Uint8Array(1000);
  let download: jest.Mock;
  let photos: PhotoCache;
  beforeEach(() => {
    download = jest.fn(async () => bytes);
    photos = new PhotoCache(phone.device(), 'owner/', { download });
  });
  const show = (path, size = 'full') =>
    photos.uri('maple', `/media/${path}`, size);

  test('each is fetched once for each size, even where paths differ by case alone', async () => {
    const uris = [await show('a'), await show('A'), await show('a', 'thumb')];
    expect(await show('a')).toBe(uris[0]);
    expect(new Set(uris.map(uri => uri.toLowerCase())).size).toBe(3);
    expect(download).toHaveBeenCalledTimes(3);
  });

  test('a setting never holds more than 60 MB, and the oldest go first', async () => {
    download.mockResolvedValue(new Uint8Array(2 * MEGABYTE));
    const uris = [];
    for (let n = 0; n < 80; n++) {
      uris.push(await show(n));
      expect(phone.disk.fileBytes).toBeLessThanOrEqual(60 * MEGABYTE);
    }
    const left = phone.disk.pathsUnder('cached/');
    expect(left.length).toBeGreaterThan(25);
    expect(left).toEqual(uris.slice(-left.length));
  });

  test('on a full phone older ones are deleted, and failing that it says why', async () => {
    await show('a');
    phone.disk.fileCapacity = bytes.length;
    const uri = await show('b');
    expect(phone.disk.pathsUnder('cached/')).toEqual([uri]);

    phone.disk.fileCapacity = 0;
    await expect(show('c')).rejects.toThrow('device_storage');
  });

  test('one that arrives after its user has left is not stored', async () => {
    await photos.close();
    await expect(show('a')).rejects.toThrow('cancelled');
    expect(phone.disk.files.size).toBe(0);
  });
});
