import { searchResidents } from '@care/contract';
import { ListCache, ROSTER_LIST } from '../../src/services/cache/lists';
import { PhotoCache } from '../../src/services/cache/photos';
import {
  dropCodes,
  keepResident,
  keepRoster,
  readRoster,
} from '../../src/services/cache/roster';
import { withoutRecentNews } from '../../src/services/residents/roster';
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
    await keepRoster(lists, 'maple', items);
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
    await keepRoster(lists, 'maple', roster(400));
    expect(await cached()).toHaveLength(400);
    expect(await cached('wall')).toBeUndefined();
  });

  const CODE = { familyCode: 'K7M2PQ4X' };
  const onDisk = () => [...phone.disk.values.values()].join();

  test.each([
    ['keeps a roster with codes', CODE, CODE],
    ['keeps a roster that never had codes', {}, {}],
    ['keeps a roster, without codes that are now withheld', CODE, {}],
  ])('a write that fails part-way %s', async (_name, before, now) => {
    await keepRoster(lists, 'maple', roster(10, before));
    const used = phone.disk.valueBytes;
    phone.disk.valueCapacity = used + 20_000;
    await keepRoster(lists, 'maple', roster(4000, now));

    expect(await cached()).toEqual(roster(10, now));
    expect(phone.disk.valueBytes).toBeLessThanOrEqual(used);
  });

  test('dropping codes keeps the roster and its age', async () => {
    await keepRoster(lists, 'maple', roster(900, CODE));
    const savedAt = phone.clock.now();
    await phone.clock.pass(60_000, async () => {});
    await dropCodes(lists, 'maple');
    expect(await lists.read('maple', ROSTER_LIST)).toEqual({
      items: roster(900),
      savedAt,
    });
    expect(onDisk()).not.toContain(CODE.familyCode);
  });

  test('on a full phone, dropping codes takes the roster with them', async () => {
    await keepRoster(lists, 'maple', roster(900, CODE));
    phone.disk.valueCapacity = phone.disk.valueBytes;
    await dropCodes(lists, 'maple');
    expect(phone.disk.values.size).toBe(0);
  });

  test('a replaced code leaves the cached roster', async () => {
    await keepRoster(lists, 'maple', roster(1, CODE));
    const resident = { id: 0, settingId: 'maple', familyCode: 'NEWC0DE7' };
    await keepResident(lists, resident);
    expect(await cached()).toEqual([resident]);
  });

  test('a roster of release 1.0.0 can be searched, and claims nothing about news', async () => {
    const anna = {
      id: 'anna',
      settingId: 'maple',
      firstName: 'Anna',
      lastName: 'Sample',
      room: '2',
      birthDate: null,
      photoUrl: null,
      status: 'active',
      familyCode: 'ANNA7777',
      familyId: 'family-anna',
      memberNames: [],
    };
    await lists.write('maple', ROSTER_LIST, [anna]);
    const { items } = await readRoster(lists, 'maple');
    expect(items).toEqual([
      { ...anna, knownAs: null, unit: null, photoConsent: 'all' },
    ]);
    expect(searchResidents(items, 'Ana')).toHaveLength(1);
    expect(withoutRecentNews(items, phone.clock.now())).toEqual([]);
  });

  test('the next refresh leaves no withheld code on the disk', async () => {
    await keepRoster(lists, 'maple', roster(900, CODE));
    await keepRoster(lists, 'maple', roster(900));
    expect(onDisk()).not.toContain(CODE.familyCode);
  });

  test.each([
    ['missing', (disk, key) => disk.values.delete(key)],
    ['unreadable', (disk, key) => disk.unreadableKeys.add(key)],
  ])('a list with a part %s is no list', async (_name, spoil) => {
    await keepRoster(lists, 'maple', roster(900));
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
