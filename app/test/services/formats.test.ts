// The samples are what released versions left on phones. Add one for a new format, and change none.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { careHome } from '../support/care-home';
import { familyOf } from '../support/cast';
import { StaffPhone } from '../support/staff-phone';

const home = careHome();

async function offlinePhoneFrom(sample: string) {
  const read = name =>
    readFileSync(join(__dirname, '../samples', sample, name));
  const { storage, keychain, files } = JSON.parse(String(read('phone.json')));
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
  expect(phone.draftFor('bert').item.text).toBe('Bert has');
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
