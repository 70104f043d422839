import { NewerRecordError } from '../../src/services/account/newer-record';
import { careHome } from '../support/care-home';
import { StaffPhone } from '../support/staff-phone';

const home = careHome();

const asNewer = (text: string) =>
  JSON.stringify({ ...JSON.parse(text), format: 99 });
const everything = ({ disk, keychain }: StaffPhone) =>
  JSON.stringify([...disk.values, keychain.text]);

function makeNewer({ disk }: StaffPhone, name: string) {
  const [key] = disk.keysWith(name);
  disk.values.set(key, asNewer(disk.values.get(key)));
}

test.each([
  ['account', phone => makeNewer(phone, '/account')],
  [
    'open key',
    ({ keychain: { secrets } }) =>
      secrets.set('open-key', asNewer(secrets.get('open-key'))),
  ],
])(
  'a later release’s %s stops the start, and nothing is changed',
  async (_, upgrade) => {
    const phone = await StaffPhone.of(home, 'bo', 'none');
    await phone.post();
    upgrade(phone);
    const before = everything(phone);
    await expect(phone.restart()).rejects.toThrow(NewerRecordError);
    await phone.join('wifi');
    expect(everything(phone)).toBe(before);
  },
);

test('a later release’s preferences are not written over', async () => {
  const phone = await StaffPhone.of(home, 'bo');
  await phone.session.preferences.set({ lastSettingId: 'maple' });
  makeNewer(phone, '/preferences');
  await phone.restart();
  const before = everything(phone);
  await phone.session.preferences.set({ lastSettingId: 'willow' });
  expect(everything(phone)).toBe(before);
});

test('release 1.0.0’s preferences open, also with the camera in use', async () => {
  const phone = await StaffPhone.of(home, 'bo');
  const pickingFor = {
    settingId: 'maple',
    settingName: 'Maple',
    addressee: null,
    resendOf: null,
  };
  const stored = JSON.stringify({
    format: 1,
    lastSettingId: 'maple',
    pickingFor,
  });
  phone.disk.values.set(`${phone.session.owner}preferences`, stored);
  await phone.restart();
  expect(phone.session.preferences.get()).toEqual({ lastSettingId: 'maple' });
});
