// The samples are what released versions left on phones. Add one for a new format, and change none.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { countItems } from '../../src/services/outbox/counts';
import { careHome } from '../support/care-home';
import { familyOf, STAFF } from '../support/cast';
import { DAY, MINUTE } from '../support/fake-clock';
import { StaffPhone } from '../support/staff-phone';

const home = careHome();

const asText = value =>
  typeof value === 'string' ? value : JSON.stringify(value);

function installed(sample: string, change = _storage => {}) {
  const read = name =>
    readFileSync(join(__dirname, '../samples', sample, name));
  const { storage, keychain, files } = JSON.parse(String(read('phone.json')));
  change(storage);
  const phone = new StaffPhone(home.url);
  for (const [key, value] of Object.entries(storage))
    phone.disk.values.set(key, asText(value));
  for (const [path, name] of Object.entries(files))
    phone.disk.files.set(`kept/${path}`, { bytes: read(name), modified: 0 });
  // Until format 3 the keychain had one entry.
  const secrets = keychain.format ? { tokens: keychain } : keychain;
  for (const [name, value] of Object.entries(secrets))
    phone.keychain.secrets.set(name, asText(value));
  phone.network.change('none');
  return phone;
}

async function offlinePhoneFrom(...sample) {
  const phone = installed(...sample);
  await phone.reopen();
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
  expect(phone.sessions.peopleView.people).toMatchObject([
    { id: 'bo' },
    { name: 'Ada Example', maySend: true, counts: { queued: 1 } },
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

test('format 3 opens, with each person’s PIN, a copy and a covered photo', async () => {
  const phone = await offlinePhoneFrom('format-3');
  expect(phone.holder).toBe('bo');
  expect(phone.session.preferences.get().language).toBe('de');
  const [{ covered }] = phone.draftFor('anna').item.content.photos;
  expect(covered.covers).toHaveLength(1);
  expect(await phone.outbox.photoUri(covered.original.file)).not.toBeNull();
  expect(phone.items).toMatchObject([
    { status: 'draft_local' },
    { status: 'queued', copyOf: { id: expect.any(String) } },
  ]);
  expect(phone.person('ada')).toMatchObject({
    maySend: true,
    counts: { queued: 1 },
  });

  for (const [userId, secret] of [
    ['ada', '314159'],
    ['bo', '271828'],
  ]) {
    await phone.lock();
    await phone.unlock(userId, secret);
    expect(phone.holder).toBe(userId);
  }

  // This server has never issued the sample's tokens.
  await phone.join('wifi');
  await phone.signIn('ada');
  expect(await home.texts()).toEqual(['Concert at 3']);
});

test('release 1.0.0’s language goes to whoever is signed in, and not to the next person', async () => {
  const phone = await offlinePhoneFrom('format-1', storage => {
    storage['care/language'] = 'de';
  });
  await phone.join('mobile');
  await phone.handTo('ada');
  await phone.restart();
  expect(phone.session.preferences.get().language).toBeUndefined();
  await phone.handTo('bo');
  expect(phone.session.preferences.get().language).toBe('de');
});

test('a kill at any step of the upgrade loses nobody’s sign-in, and leaves no token readable', async () => {
  for (let halves = 0, finished = false; !finished; halves++) {
    const phone = installed('format-2');
    phone.boot();
    phone.steps.holdIf = label => label !== 'read';
    void phone.sessions.restore();
    await phone.steps.quiet();
    for (let n = 0; n < halves; n++) await phone.steps.advance();
    finished = phone.steps.held.length === 0;
    await phone.reopen();
    expect([phone.holder, phone.person('ada').maySend]).toEqual(['bo', true]);
    expect(phone.keychain.text).not.toMatch(/sample-\w+-token/);
  }
});

describe('someone who was signed in under release 1.1.0', () => {
  /** The sample, with tokens that this server has issued. */
  async function updatedPhone() {
    const phone = installed('format-2');
    const { tokens } = await home.server.signIn(STAFF.bo, 'maple');
    const { signedIn } = JSON.parse(phone.keychain.secrets.get('tokens'));
    const { accessToken, refreshToken } = tokens;
    phone.keychain.secrets.set(
      'tokens',
      JSON.stringify({
        format: 2,
        signedIn: { ...signedIn, accessToken, refreshToken },
        former: [],
      }),
    );
    await phone.reopen();
    return phone;
  }

  test('is not locked out offline, and the idle lock begins at the first contact', async () => {
    const phone = await updatedPhone();
    await phone.wait(DAY);
    await phone.reopen();
    expect(phone.sessions.sessionState).toMatchObject({
      phase: 'signed_in',
      locksWhenIdle: false,
    });

    await phone.join('mobile');
    await phone.sessions.refreshUser();
    expect(phone.sessions.sessionState.locksWhenIdle).toBe(true);
    expect(phone.person('bo').hasPassword).toBe(false);
    await phone.wait(5 * MINUTE);
    await phone.reopen();
    expect(phone.holder).toBeNull();
    await phone.unlock('bo');
    expect(phone.holder).toBe('bo');
  });

  test('can unlock offline once they have given their password', async () => {
    const phone = await updatedPhone();
    const { session } = phone;
    await phone.join('mobile');
    await phone.signIn('bo');
    expect(phone.session).toBe(session);
    await phone.join('none');
    await phone.lock();
    await phone.unlock('bo');
    expect(phone.holder).toBe('bo');
  });

  test('has their messages sent after Switch user', async () => {
    const phone = await updatedPhone();
    await phone.lock();
    await phone.reopen();
    await phone.join('wifi');
    expect(await home.messages()).toMatchObject([{ authorId: 'bo' }]);
  });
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
      expect(countItems(phone.items)).toMatchObject({
        [status === 'queued' ? 'queued' : 'unfinished']: 1,
        refused: 0,
      });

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
