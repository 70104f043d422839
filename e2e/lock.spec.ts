import type { Phone } from './support/phone';
import { expect, PASSWORD, STAFF, test } from './support/test';

const PIN = '271828';
const MINUTE = 60_000;

async function typePin(phone: Phone, pin: string) {
  for (const digit of pin) await phone.tap(digit);
}

async function setPin(phone: Phone) {
  await phone.go('Set a PIN');
  await typePin(phone, PIN + PIN);
  await expect(phone.toast).toContainText('PIN saved');
}

/** The clock moves on and no timer fires, as when the phone sleeps. */
const sleep = (phone: Phone, time: number) =>
  phone.page.evaluate(
    `{ const now = Date.now; Date.now = () => now() + ${time}; }`,
  );

async function expectLocked({ page }: Phone) {
  await expect(
    page.getByRole('button', { name: 'Someone else' }),
  ).toBeVisible();
  expect(await page.content()).not.toMatch(/Anna|Tulips/);
}

test('an idle phone locks, and neither Back, a reload nor a second tab gets past that', async ({
  phoneOf,
}) => {
  const phone = await phoneOf(null);
  await phone.page.clock.install();
  await phone.page.reload();
  await phone.signIn(STAFF.admin.email, PASSWORD);
  await setPin(phone);
  await phone.write('Tulips', { to: 'Anna Sample' });
  await phone.page.clock.fastForward(4 * MINUTE);
  await phone.field('Message').pressSequentially(' are out');
  await phone.page.clock.fastForward(4 * MINUTE);
  await phone.tap('Discard draft');
  await expect(phone.dialog).toBeVisible();
  await phone.page.clock.fastForward(5 * MINUTE);
  await expectLocked(phone);

  await phone.go('Ada Example');
  await typePin(phone, PIN);
  await expect(phone.field('Message')).toHaveValue('Tulips are out');
  await expect(phone.dialog).toHaveCount(0);
  await phone.back();
  await expect(phone.field('Search residents')).toBeVisible();

  await phone.page.clock.fastForward(5 * MINUTE);
  await expectLocked(phone);
  await phone.page.goBack();
  await expectLocked(phone);
  await phone.page.reload();
  await expectLocked(phone);
  phone.page = await phone.context.newPage();
  await phone.page.goto(phone.serverUrl);
  await expectLocked(phone);
});

test('the first tap after a sleep meets the lock, and does nothing', async ({
  home,
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.admin, { hasTouch: true });
  await phone.write('Tulips');
  const { x, y } = await phone.sendButton.boundingBox();
  await sleep(phone, 60 * MINUTE);
  await phone.page.touchscreen.tap(x + 20, y + 20);
  await expectLocked(phone);

  await phone.go('Ada Example');
  await phone.field('Password').fill(PASSWORD);
  await phone.tap('Unlock');
  await expect(phone.field('Message')).toHaveValue('Tulips');
  const admin = await home.api(STAFF.admin);
  expect((await admin.get('/walls/community')).body.items).toEqual([]);
});

test('the phone changes hands offline, and five wrong PINs end the PIN', async ({
  home,
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.regular);
  await phone.installed();
  await phone.go('Set a PIN');
  await typePin(phone, '123456');
  await expect(phone.page.getByRole('alert')).toContainText('too easy');
  await phone.back();
  await setPin(phone);
  await phone.tap('Rita Example, Switch user');
  await phone.tap('Someone else');
  await phone.signIn(STAFF.admin.email, PASSWORD);
  await phone.entry('Residents').waitFor();
  await phone.setNetwork('none');
  await phone.tap('Ada Example, Switch user');

  await phone.go('Rita Example');
  await typePin(phone, PIN);
  await phone.send('Tulips', { to: 'Anna Sample' });
  await phone.tap('Rita Example, Switch user');
  await expectLocked(phone);
  await phone.go('Rita Example');
  for (const left of [
    '4 tries',
    '3 tries',
    '2 tries',
    '1 try',
    'Use your password',
  ]) {
    if (left === '1 try') {
      await phone.tap('Use my password');
      await expect(phone.field('Password')).toBeVisible();
      await expect(phone.text('Wrong PIN')).toHaveCount(0);
      await phone.reopen();
      await phone.go('Rita Example');
    }
    await typePin(phone, '000001');
    await expect(phone.page.getByRole('alert')).toContainText(left);
  }
  await expect(phone.field('Password')).toBeVisible();

  await phone.setNetwork('wifi');
  const admin = await home.api(STAFF.admin);
  await expect
    .poll(async () => (await admin.get('/messages?view=review')).body.items)
    .toMatchObject([{ text: 'Tulips', authorName: 'Rita Example' }]);
});

test('an administrator takes over a leaver’s message, and removes the rest', async ({
  home,
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.regular);
  await phone.route('**/messages', route => route.abort());
  await phone.send('Tulips', { to: 'Anna Sample' });
  await phone.write('Private thoughts');
  await phone.back();
  await phone.tap('Rita Example, Switch user');
  await home.admin('user', 'set', '--email', STAFF.regular.email, '--sign-out');
  await phone.context.unroute('**/messages');
  await phone.reopen();
  await expect(phone.entry('Rita Example')).toContainText(
    'until this person is back',
  );

  await phone.tap('Someone else');
  await phone.signIn(STAFF.admin.email, PASSWORD);
  await phone.go('Left by colleagues');
  await expect(phone.card()).toContainText('Tulips');
  await expect(phone.text('Private thoughts')).toHaveCount(0);
  await phone.tap('Move to my drafts');
  await expect(phone.dialog).toContainText('may have arrived');
  await phone.tap('Move to my drafts', phone.dialog);
  await expect(phone.field('Message')).toHaveValue('Tulips');
  await phone.sendButton.click();

  await phone.go('Left by colleagues', 'Remove the data of Rita Example');
  await expect(phone.dialog).toContainText('1 draft will be deleted');
  await phone.tap('Remove', phone.dialog);
  await phone.back();
  await phone.tap('Ada Example, Switch user');
  await expectLocked(phone);
  await expect(phone.entry('Rita Example')).toHaveCount(0);
});
