import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { expect, PASSWORD, SETTINGS, STAFF, test } from './support/test';

function resetLinkIn(dataDir: string): string {
  const folder = join(dataDir, 'mail');
  const name = readdirSync(folder).find(file => file.endsWith('.eml'));
  return /http\S+/.exec(readFileSync(join(folder, name), 'utf8'))[0];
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
  await phone.signIn(STAFF.regular.email, 'not the password');
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await phone.tap('Forgot password?');
  await phone.tap('Send reset link');
  await expect(phone.text('a link is on its way')).toBeVisible();
  await phone.tap('Back to sign-in');
  await expect(phone.button('Sign in')).toBeVisible();
  await expect(phone.page.getByRole('alert')).toHaveCount(0);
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
  await phone.page.reload();
  await choose('a new and longer one');
  await expect(phone.text('Password changed')).toBeVisible();
  await phone.signIn(STAFF.regular.email, 'a new and longer one');
  await expect(phone.entry('Message to all')).toBeVisible();

  // The used link says so at once, and a fresh one then works in the same tab.
  rmSync(join(home.storage.dataDir, 'mail'), { recursive: true });
  await phone.page.goto(link);
  await expect(phone.page.getByRole('alert')).toContainText(
    'used or has expired',
  );
  await phone.field('E-mail').fill(STAFF.regular.email);
  await phone.tap('Send reset link');
  await expect(() => void (link = resetLinkIn(home.storage.dataDir))).toPass();
  await phone.page.goto(link);
  await expect(phone.field('New password')).toBeVisible();
  await expect(phone.page.getByRole('alert')).toHaveCount(0);

  await phone.tap('Back to sign-in');
  await expect(phone.button('Someone else')).toBeVisible();
  await phone.page.reload();
  await expect(phone.button('Someone else')).toBeVisible();
});

test('a pause says how long it is', async ({ home, phoneOf }) => {
  const { email } = STAFF.regular;
  const caller = await home.api(STAFF.regular);
  for (let n = 0; n < 5; n++)
    await caller.post('/auth/forgot-password', { email });
  const phone = await phoneOf(null);
  await phone.field('E-mail').fill(email);
  await phone.tap('Forgot password?');
  await phone.tap('Send reset link');
  await expect(phone.page.getByRole('alert')).toHaveText(
    /Please wait (5\d|60) minutes/,
  );
});

test('a message written in the garden goes out after the phone has changed hands', async ({
  home,
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.regular);
  await phone.installed();
  await phone.setNetwork('none');
  await phone.send('Tulips are out');
  await phone.tap('Rita Example, Switch user');
  await expect(phone.entry('Rita Example')).toContainText('1 unsent');
  await phone.reopen();
  await expect(phone.entry('Rita Example')).toContainText(/1 unsent.*Wi-Fi/);

  await phone.setNetwork('cellular');
  await phone.tap('Someone else');
  await phone.signIn(STAFF.contributor.email, PASSWORD);
  const count = phone.text('1 message to send for a colleague');
  await expect(count).toBeVisible();
  await phone.setNetwork('wifi');
  await expect(count).toBeHidden();
  await expect(phone.text(/Tulips|Rita|Sent for approval/)).toHaveCount(0);
  const admin = await home.api(STAFF.admin);
  expect((await admin.get('/messages?view=review')).body.items).toMatchObject([
    { text: 'Tulips are out', authorName: 'Rita Example' },
  ]);
});

test('a login page is named, and Sign out says what may have arrived', async ({
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.regular);
  await phone.route(/\/(health|me|messages|residents|walls)\b/, route =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Guest Wi-Fi</h1>' }),
  );
  await phone.send('Tulips are out');
  await expect(phone.text('This Wi-Fi wants you to log in')).toBeVisible();
  await phone.go('Settings', 'Sign out');
  await expect(phone.dialog).toContainText('1 message may have arrived');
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

test('the language follows the device until the user chooses, and the next person does not inherit it', async ({
  phoneOf,
}) => {
  const phone = await phoneOf(null, { locale: 'de-AT' });
  await expect(phone.button('Anmelden')).toBeVisible();
  await phone.tap('English');
  await phone.signIn(STAFF.regular.email, PASSWORD);
  await expect(phone.entry('Residents')).toBeVisible();

  const chooser = await phoneOf(STAFF.admin);
  await chooser.tap('Settings');
  await expect(chooser.text(/^\d+\.\d+\.\d+$/)).toBeVisible();
  await chooser.page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(chooser.text('Einstellungen')).toBeVisible();
  await chooser.reopen();
  await chooser.go('Bewohner', 'Anna Sample');
  await expect(chooser.text('1. März 1938')).toBeVisible();
  await expect(chooser.page.locator('html')).toHaveAttribute('lang', 'de');

  await chooser.reopen();
  await chooser.tap('Ada Example, Benutzer wechseln');
  await chooser.tap('Someone else');
  await chooser.signIn(STAFF.regular.email, PASSWORD);
  await chooser.tap('Rita Example, Switch user');
  await chooser.tap('Someone else');
  await chooser.signIn(STAFF.admin.email, PASSWORD);
  await expect(chooser.entry('Bewohner')).toBeVisible();
});
