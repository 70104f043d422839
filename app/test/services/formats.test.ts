// The samples are what released versions left on phones. Add one for a new format, and change none.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { countItems } from '../../src/services/outbox/counts';
import { careHome } from '../support/care-home';
import { familyOf } from '../support/cast';
import { StaffPhone } from '../support/staff-phone';

const home = careHome();

async function offlinePhoneFrom(sample: string, change = _storage => {}) {
  const read = name =>
    readFileSync(join(__dirname, '../samples', sample, name));
  const { storage, keychain, files } = JSON.parse(String(read('phone.json')));
  change(storage);
  const phone = new StaffPhone(home.url);
  for (const [key, value] of Object.entries(storage))
    phone.disk.values.set(key, JSON.stringify(value));
  for (const [path, name] of Object.entries(files))
    phone.disk.files.set(`kept/${path}`, { bytes: read(name), modified: 0 });
  phone.keychain.secret = JSON.stringify(keychain);
  phone.network.change('none');
  await phone.restart();
  return phone;
}

test('format 1 opens, and its queued message is sent', async () => {
  const phone = await offlinePhoneFrom('format-1');
  expect(phone.sessions.sessionState.user.displayName).toBe('Bo Example');
  expect(phone.session.preferences.get().lastSettingId).toBe('maple');
  expect(phone.draftFor('bert').item.content.text).toBe('Bert has');
  expect(phone.items).toMatchObject([
    { status: 'draft_local' },
    { status: 'queued', lastError: 'unreachable' },
    { status: 'rejected', lastError: 'resident_deactivated' },
  ]);

  // This server has never issued the sample's tokens.
  await phone.join('wifi');
  expect(phone.network.sent('POST /auth/refresh')).toMatchObject([
    { body: { refreshToken: 'sample-refresh-token' } },
  ]);
  await phone.signIn('bo');
  expect(await home.messages()).toMatchObject([
    {
      id: '5d1f0c1e-7a52-4c0b-9d3e-0a6b1f2c3d01',
      familyId: familyOf('anna'),
      text: 'Anna planted tulips 🌷',
      widths: [24],
    },
  ]);
});

test('format 2 opens, and its correction and a colleague’s message are sent', async () => {
  const phone = await offlinePhoneFrom('format-2');
  expect(phone.sessions.sessionState.user.displayName).toBe('Bo Example');
  expect(phone.session.preferences.get()).toMatchObject({
    lastSettingId: 'maple',
    language: 'de',
  });
  expect(phone.sessions.leftBehind).toMatchObject([
    { authorId: 'ada', sending: 1 },
  ]);
  const [collage] = phone.draftFor('bert').item.content.photos;
  expect(collage.madeFrom.photos).toHaveLength(2);
  expect(
    await phone.outbox.photoUri(collage.madeFrom.photos[1].file),
  ).not.toBeNull();
  expect(phone.items).toMatchObject([
    { status: 'draft_local' },
    { status: 'queued', originalMayHaveArrived: true },
    { status: 'rejected', serverMessage: 'No posts after 10 pm.' },
  ]);
  const [, { id, messageId }] = phone.items;

  await phone.join('wifi');
  await phone.signIn('bo');
  await phone.handTo('ada');
  expect(await home.messages()).toMatchObject([
    {
      id: messageId,
      familyId: familyOf('anna'),
      text: 'Anna planted tulips 🌷',
      widths: [24],
    },
    { authorId: 'ada', text: 'Concert at 3' },
  ]);
  expect(phone.network.sent('POST /messages')[0].body.replaces).toBe(id);
});

describe('format 1 with a resend beside the refused message', () => {
  const RESEND_ID = '5d1f0c1e-7a52-4c0b-9d3e-0a6b1f2c3d04';

  /** Leaves in the outbox only the refused message, and its resend to Bert's family. */
  const withResend = (status: string) =>
    offlinePhoneFrom('format-1', storage => {
      const [queuedKey, refusedKey, draftKey] = Object.keys(storage).filter(
        key => key.includes('/outbox/'),
      );
      const { id } = storage[refusedKey];
      storage[refusedKey.replace(id, RESEND_ID)] = {
        ...storage[draftKey],
        id: RESEND_ID,
        status,
        position: status === 'queued' ? 3 : 0,
        photos: storage[queuedKey].photos,
        resendOf: id,
      };
      storage[draftKey].text = ' ';
      delete storage[queuedKey];
    });

  test.each(['draft_local', 'queued'])(
    'as %s: one message shows, and one is sent',
    async status => {
      const phone = await withResend(status);
      expect(phone.items).toMatchObject([{ id: RESEND_ID, status }]);
      expect(countItems(phone.items)).toMatchObject({ unsent: 1, refused: 0 });

      await phone.join('wifi');
      await phone.handTo('bo');
      if (status === 'draft_local')
        await phone.outbox.publish(phone.outbox.drafts.get(RESEND_ID));
      expect(await home.messages()).toMatchObject([
        { familyId: familyOf('bert'), text: 'Bert has', widths: [24] },
      ]);
      expect(phone.disk.keysWith('/outbox/')).toEqual([]);
    },
  );
});
