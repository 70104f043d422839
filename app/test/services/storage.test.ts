import { storageFailure } from '../../src/services/failure';
import { ROSTER_LIST } from '../../src/services/cache/lists';
import { careHome } from '../support/care-home';
import { StaffPhone } from '../support/staff-phone';
import { attach, picture } from '../support/pictures';
import { typing } from '../support/typing';

const home = careHome();

test('killed before or after any step of publishing three photos, a saved message arrives exactly once', async () => {
  const message = { to: 'anna', text: 'Three', photos: [10, 11, 12] };
  const crashes = { beforeSaving: 0, afterSaving: 0 };

  for (let halves = 0, finished = false; !finished; halves++) {
    await home.server.reset();
    const phone = await StaffPhone.of(home, 'ada');
    const draft = await phone.write(message);
    let toasted = false;
    phone.steps.holdIf = label => label !== 'read';
    void phone.outbox.publish(draft).then(() => (toasted = true));
    await phone.steps.quiet();
    for (let n = 0; n < halves; n++) await phone.steps.advance();
    finished = phone.steps.held.length === 0;
    // Time for the toast that Publish gives when the server is slow.
    await phone.wait(5000);

    await phone.restart();
    const arrived = await home.messages();
    if (arrived.length === 0) {
      crashes.beforeSaving++;
      expect(toasted).toBe(false);
      expect(phone.draftFor('anna').item.content.photos).toHaveLength(3);
    } else {
      crashes.afterSaving++;
      expect(arrived).toMatchObject([{ text: 'Three', widths: [10, 11, 12] }]);
      expect(phone.items).toEqual([]);
      expect(phone.disk.pathsUnder('kept/')).toEqual([]);
    }
  }
  expect(crashes).toEqual({ beforeSaving: 1, afterSaving: 22 });
});

test('a message that was uploading when the app died goes out at the next start with no tap', async () => {
  const phone = await StaffPhone.of(home, 'ada', 'none');
  const { id } = await phone.post({ photos: [10] });
  phone.hold('POST /media');
  await phone.join('wifi');
  expect([...phone.outbox.view().tries.keys()]).toEqual([id]);

  await phone.restart();
  expect(await home.messages()).toMatchObject([{ id, widths: [10] }]);
});

describe('when storage is full', () => {
  const filler = (count: number) => Array(count).fill('x'.repeat(1000));

  /** Android's 6 MB, used up by a roster and walls. */
  async function besideFullCaches() {
    const phone = await StaffPhone.of(home, 'bo', 'none');
    const { lists } = phone.session;
    await lists.write('maple', ROSTER_LIST, filler(2500));
    for (let wall = 0; wall < 180; wall++)
      await lists.write('maple', `wall-${wall}`, filler(20));
    expect(phone.disk.valueCapacity - phone.disk.valueBytes).toBeLessThan(2e5);
    return phone;
  }

  test('200 messages are queued and none is lost: cached walls are deleted, and the roster stays', async () => {
    const phone = await besideFullCaches();
    for (let n = 0; n < 200; n++)
      await phone.post({ text: `${n} ${'🌷'.repeat(1990)}` });
    await phone.restart();

    const { lists } = phone.session;
    expect(await lists.read('maple', 'wall-0')).toBeNull();
    expect((await lists.read('maple', ROSTER_LIST)).items).toHaveLength(2500);
    await phone.join('wifi');
    expect(await home.messages()).toHaveLength(200);
  });

  test('the cached roster is deleted last', async () => {
    const phone = await StaffPhone.of(home, 'bo', 'none');
    await phone.session.lists.write('maple', ROSTER_LIST, filler(10));
    phone.disk.valueCapacity = phone.disk.valueBytes;
    await phone.post();
    expect(phone.items).toMatchObject([{ status: 'queued' }]);
    expect(phone.disk.keysWith('/cache/')).toEqual([]);
  });

  test('a photo that cannot be kept is refused, and does not cost the roster', async () => {
    const phone = await StaffPhone.of(home, 'bo', 'none');
    await phone.session.lists.write('maple', ROSTER_LIST, filler(10));
    phone.disk.fileCapacity = 0;
    const adding = attach(phone.draftFor('maple'), await picture(10));
    await expect(adding).rejects.toThrow('device_storage');
    expect(await phone.session.lists.read('maple', ROSTER_LIST)).not.toBeNull();
  });

  test('a failed save never says "Saved", and the draft keeps everything for another tap', async () => {
    const phone = await StaffPhone.of(home, 'bo');
    const draft = await phone.write({ photos: [10] });
    phone.disk.condition = 'full';
    await draft.change(typing('Typed on a full phone'));
    expect(draft.state().unsaved).toBe(true);
    await expect(phone.outbox.publish(draft)).rejects.toThrow('device_storage');
    expect(await home.messages()).toEqual([]);

    phone.disk.condition = 'sound';
    await phone.outbox.publish(phone.draftFor('maple'));
    expect(await home.messages()).toMatchObject([
      { text: 'Typed on a full phone', widths: [10] },
    ]);
  });
});

describe('an entry that cannot be read', () => {
  async function withTwoQueued() {
    const phone = await StaffPhone.of(home, 'ada', 'none');
    const { id } = await phone.post({ text: 'Damaged', photos: [10] });
    await phone.post({ text: 'Sound' });
    return { phone, id, key: phone.disk.keysWith(id)[0] };
  }

  test.each([
    ['cut short', stored => stored.slice(0, 50)],
    [
      'of a later format',
      stored => stored.replace(/"format":\d+/, '"format":99'),
    ],
    ['without its recipient', stored => stored.replace('"recipient"', '"x"')],
    ['under another id', stored => stored.replace('"id":"0', '"id":"1')],
  ])('%s is reported and kept, and the others send', async (name, spoil) => {
    const { phone, id, key } = await withTwoQueued();
    const spoiled = spoil(phone.disk.values.get(key));
    phone.disk.values.set(key, spoiled);
    await phone.restart();
    await phone.join('wifi');

    expect(phone.outbox.view().unreadable).toEqual([
      { id, isNewer: name === 'of a later format' },
    ]);
    expect(await home.messages()).toMatchObject([{ text: 'Sound' }]);
    expect(phone.disk.values.get(key)).toBe(spoiled);
    expect(phone.disk.pathsUnder('kept/')).toHaveLength(1);
  });

  test('for the moment only is sent when the app is next opened', async () => {
    const { phone, key } = await withTwoQueued();
    phone.disk.unreadableKeys.add(key);
    await phone.restart();
    await phone.join('wifi');
    phone.disk.unreadableKeys.clear();
    await phone.outbox.wake();

    expect(phone.outbox.view().unreadable).toEqual([]);
    expect(await home.messages()).toMatchObject([
      { text: 'Sound' },
      { text: 'Damaged', widths: [10] },
    ]);
  });

  test('keeps a photo that it shares with a message that is sent', async () => {
    const phone = await StaffPhone.of(home, 'ada', 'none');
    const { id } = await phone.post({ photos: [10] });
    const [key] = phone.disk.keysWith(id);
    const later = phone.disk.values
      .get(key)
      .replace(/"format":\d+/, '"format":99');
    phone.disk.values.set(key.replace(id, 'other'), later);
    await phone.restart();
    await phone.join('wifi');

    expect(await home.messages()).toHaveLength(1);
    expect(phone.disk.pathsUnder('kept/')).toHaveLength(1);
  });

  test('can be deleted, and its photos go at the next start', async () => {
    const { phone, id, key } = await withTwoQueued();
    phone.disk.values.set(key, '{');
    await phone.restart();
    await phone.outbox.delete(id);
    await phone.restart();

    expect(phone.outbox.view().unreadable).toEqual([]);
    expect(phone.disk.pathsUnder('kept/')).toEqual([]);
  });
});

test.each([
  [new DOMException('Full', 'QuotaExceededError'), 'device_storage'],
  [
    new Error('database or disk is full (code 13 SQLITE_FULL)'),
    'device_storage',
  ],
  [
    new Error('write failed: ENOSPC (No space left on device)'),
    'device_storage',
  ],
  [
    new DOMException('The connection is closing', 'InvalidStateError'),
    'device_fault',
  ],
  [new Error('Permission denied'), 'device_fault'],
])('only a full disk is called full: %s', (cause, code) =>
  expect(storageFailure(cause).code).toBe(code),
);
