import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, SETTINGS, STAFF, test } from './support/test';

function resetLinkIn(dataDir: string): string {
  const folder = join(dataDir, 'mail');
  const name = readdirSync(folder).find(file => file.endsWith('.eml'));
  const mail = readFileSync(join(folder, name), 'utf8')
    .replace(/=\r?\n/g, '')
    .replace(/=3D/g, '=');
  return /http\S+/.exec(mail)[0];
}

test('a wrong password gets one clear message', async ({ phoneOf }) => {
  const phone = await phoneOf(null);
  await phone.signIn(STAFF.admin.email, 'not the password');
  await expect(phone.page.getByRole('alert')).toHaveText([
    'Wrong e-mail or password.',
  ]);
  await expect(phone.field('E-mail')).toHaveValue(STAFF.admin.email);
});

test('a forgotten password, from the link to a new sign-in', async ({
  home,
  phoneOf,
}) => {
  const phone = await phoneOf(null);
  await phone.field('E-mail').fill(STAFF.regular.email);
  await phone.tap('Forgot password?');
  await phone.tap('Send reset link');
  await expect(phone.text('a link is on its way')).toBeVisible();
  let link;
  await expect(() => void (link = resetLinkIn(home.storage.dataDir))).toPass();

  const choose = async (password: string) => {
    await phone.field('New password').fill(password);
    await phone.tap('Save password');
  };
  await phone.page.goto('about:blank');
  await phone.page.goto(link);
  await choose('short');
  await expect(phone.page.getByRole('alert')).toContainText('too short');
  expect(phone.page.url()).toBe(`${home.url}/app/`);
  await choose('a new and longer one');
  await phone.signIn(STAFF.regular.email, 'a new and longer one');
  await expect(phone.entry('Message to all')).toBeVisible();

  await phone.page.goto(link);
  await choose('yet another long one');
  await expect(phone.page.getByRole('alert')).toContainText(
    'used or has expired',
  );
});

test('the picker gives each setting’s role and pending count, outbox included', async ({
  home,
  phoneOf,
}) => {
  await (await home.api(STAFF.inBoth)).send();
  const phone = await phoneOf(STAFF.inBoth);
  await phone.go(SETTINGS.maple.name);
  await phone.setNetwork('cellular');
  await phone.send('Waits for Wi-Fi');
  await phone.page.getByRole('button', { name: 'Switch care setting' }).click();
  await expect(phone.entry(SETTINGS.maple.name)).toContainText(
    /Regular user.*2 pending/,
  );
  await expect(phone.entry(SETTINGS.willow.name)).toContainText(
    /Administrator.*0 pending/,
  );
});

test('the language follows the device until the user chooses', async ({
  phoneOf,
}) => {
  const phone = await phoneOf(null, { locale: 'de-AT' });
  await expect(phone.button('Anmelden')).toBeVisible();

  const chooser = await phoneOf(STAFF.admin);
  await chooser.tap('Settings');
  await expect(chooser.text(/^\d+\.\d+\.\d+$/)).toBeVisible();
  await chooser.page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(chooser.text('Einstellungen')).toBeVisible();
  await chooser.reopen();
  await chooser.go('Bewohner', 'Anna Sample');
  await expect(chooser.text('1. März 1938')).toBeVisible();
  await expect(chooser.page.locator('html')).toHaveAttribute('lang', 'de');
});
