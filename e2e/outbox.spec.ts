import { plainPhotos } from './support/photos';
import {
  expect,
  PASSWORD,
  RESIDENTS,
  SETTINGS,
  STAFF,
  test,
} from './support/test';

const mine = async home =>
  (await home.api(STAFF.regular)).readAll('/messages?view=mine');

/** The server stores each message, and the phone gets only a proxy's error. So does the app's own asking whether the server is back. */
const loseReplies = phone =>
  phone.route(/\/(messages|me|health)$/, route =>
    route.fetch().then(() => route.fulfill({ status: 504 })),
  );

test('on mobile data a message waits until Retry is confirmed, and only that one goes', async ({
  home,
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.regular);
  await phone.setNetwork('cellular');
  await phone.send('Urgent');
  await expect(phone.toast).toHaveText(/Saved — will send on Wi-Fi/);
  await phone.send('Can wait');
  await phone.go('2 unsent');
  expect(await mine(home)).toEqual([]);

  await phone.tap('Retry', phone.card('Urgent'));
  await expect(phone.dialog).toContainText('Send using mobile data?');
  await phone.tap('Send');
  await expect(phone.card()).toHaveText([/Can wait/]);
  expect(await mine(home)).toMatchObject([{ text: 'Urgent' }]);

  await phone.tap('Delete');
  await expect(phone.dialog).toContainText('It has not been sent');
  await phone.tap('Delete', phone.dialog);
  await expect(phone.text('Nothing waiting')).toBeVisible();
});

test('after a lost reply, Delete warns, and once the server answers no second message is made', async ({
  home,
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.regular);
  await loseReplies(phone);
  await phone.send('Once only');
  await expect(phone.toast).toHaveText(/will send when the server answers/);
  await phone.go('1 unsent');
  await expect(phone.card()).toContainText(/cannot be reached.*goes by itself/);
  await phone.tap('Delete');
  await expect(phone.dialog).toContainText(
    'may already have reached the server',
  );
  await phone.tap('Cancel');

  await phone.context.unrouteAll({ behavior: 'wait' });
  await expect(phone.text('Nothing waiting')).toBeVisible({ timeout: 20_000 });
  expect(await mine(home)).toHaveLength(1);
});

test('a queued message is read whole and edited offline, and every draft is listed', async ({
  home,
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.regular);
  await phone.installed();
  await phone.setNetwork('none');
  await phone.write('Half a thought');
  await phone.back();
  const long = 'One\ntwo\nthree\nfour\nfive\nand the last line';
  await phone.send(long, {
    to: 'Anna Sample',
    photos: await plainPhotos('red'),
  });
  await phone.go('1 unsent');
  await expect(phone.card()).toHaveText([
    /^Waiting for Wi-Fi/,
    /^Draft.*Half a thought/,
  ]);
  const text = phone.text('and the last line');
  expect(
    await text.evaluate(line => line.scrollHeight - line.clientHeight),
  ).toBe(0);

  await phone.tap('Edit', phone.card('Anna'));
  await phone.back();
  await expect(phone.card('Anna')).toContainText('Waiting for Wi-Fi');

  await phone.tap('Edit', phone.card('Anna'));
  await phone.tap('Change recipient');
  await phone.go('Bert Sample');
  await phone.back();
  await expect(phone.card('Bert')).toContainText('Unsent draft');
  await phone.setNetwork('wifi');
  await phone.reopen();
  await phone.go('1 to finish');
  expect(await mine(home)).toEqual([]);

  await phone.tap('Edit', phone.card('Bert'));
  await phone.tap('Submit for approval');
  await expect(phone.toast).toHaveText(/Sent for approval/);
  expect(await mine(home)).toMatchObject([
    { familyId: RESIDENTS.bert.familyId, text: long, media: [{ width: 800 }] },
  ]);
});

test('an edit that comes after its original was published says so, and keeps the text', async ({
  home,
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.admin);
  await loseReplies(phone);
  await phone.send('Concert at 3');
  await phone.go('1 unsent');
  await phone.tap('Edit');
  await expect(
    phone.text('The earlier version may have reached'),
  ).toBeVisible();
  await phone.field('Message').fill('Concert at 4');
  await phone.context.unrouteAll({ behavior: 'wait' });
  await phone.tap('Publish');

  await phone.go('1 not delivered');
  await expect(phone.card('Concert at 4')).toContainText(
    'is already published',
  );
  await phone.tap('Delete');
  await expect(phone.dialog).toContainText(
    'The earlier version stays published',
  );
  const admin = await home.api(STAFF.admin);
  expect(await admin.readAll('/walls/community')).toMatchObject([
    { text: 'Concert at 3' },
  ]);
});

test('a slow upload shows its progress, and an urgent message to the same family may go first', async ({
  home,
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.regular);
  const to = 'Anna Sample';
  await phone.setNetwork('cellular');
  await phone.send('The concert', {
    to,
    photos: await plainPhotos('red', 'blue'),
  });
  const release = await phone.holdBack('**/media');
  await phone.setNetwork('wifi');
  await expect(phone.entry('1 unsent')).toContainText('Photo 1 of 2');

  await phone.write('Can wait', { to });
  await phone.sendButton.click();
  await phone.tap('Keep the order');
  await phone.write('Please call us', { to });
  await phone.sendButton.click();
  await phone.tap('Send first', phone.dialog);
  await expect
    .poll(() => mine(home))
    .toMatchObject([{ text: 'Please call us' }]);

  await phone.go('2 unsent');
  await expect(
    phone
      .card('The concert')
      .getByRole('progressbar', { name: 'Photo 1 of 2' }),
  ).toBeVisible();
  await expect(phone.card('Can wait')).toContainText(
    'Waits for an earlier message',
  );
  release();
  await expect(phone.text('Nothing waiting')).toBeVisible();
  expect((await mine(home)).map(({ text }) => text)).toEqual([
    'Can wait',
    'The concert',
    'Please call us',
  ]);
});

test('the dashboard names another setting’s counts, and "not delivered" leads to the card', async ({
  home,
  phoneOf,
}) => {
  const { id } = await (
    await home.api(STAFF.inBoth)
  ).send({ text: 'Too private' });
  await (
    await home.api(STAFF.admin)
  ).reject(id, { version: 1, reason: 'Names a diagnosis' });
  const phone = await phoneOf(STAFF.inBoth);
  await phone.go(SETTINGS.maple.name);
  await phone.setNetwork('cellular');
  await phone.send('Waits for Wi-Fi');
  await phone.switchSetting(SETTINGS.willow.name);

  const line = phone.entry('1 unsent · 1 not delivered');
  await expect(line).toContainText(SETTINGS.maple.name);
  await line.click();
  await expect(phone.card('Too private')).toContainText('Names a diagnosis');
});

test('Publish returns from a slow server, and the answer is announced when it comes', async ({
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.admin);
  const release = await phone.holdBack('**/messages');
  await phone.send('Slow news');
  await expect(phone.toast).toHaveText(/Saved — still sending/);
  await expect(phone.entry('1 unsent')).toBeVisible();

  release();
  await expect(phone.toast).toHaveText(/Published/);
  await expect(phone.entry('1 unsent')).toHaveCount(0);
});

test('photos are kept and sent although the browser closes its database without an event', async ({
  home,
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.regular);
  await phone.page.evaluate(`{
    const { transaction } = IDBDatabase.prototype;
    const used = new Set();
    IDBDatabase.prototype.transaction = function (...parts) {
      used.add(this);
      return transaction.apply(this, parts);
    };
    window.closeDatabases = () => used.forEach(database => database.close());
  }; undefined`);
  await phone.write('Two photos', { photos: await plainPhotos('red') });
  await expect(phone.button('Photo 1')).toBeVisible();
  await phone.page.evaluate('closeDatabases()');
  await phone.pick('Gallery', await plainPhotos('blue'));
  await expect(phone.button('Photo 2')).toBeVisible();
  await phone.page.evaluate('closeDatabases()');
  await phone.sendButton.click();
  await expect.poll(() => mine(home)).toMatchObject([{ media: [{}, {}] }]);
});

test('a server restart signs nobody out and loses nothing', async ({
  home,
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.admin);
  await phone.send('Before');
  await phone.installed();
  await home.stop();
  await phone.reopen();
  await expect(phone.text('the server cannot be reached')).toBeVisible();
  await phone.send('During');

  await home.start();
  await phone.reopen();
  await expect(phone.toast).toHaveText(/Published/);
  await phone.go('Community wall');
  await expect(phone.card()).toHaveCount(2);
});

test('a message to a resident who was deactivated meanwhile is kept, and can go to another family', async ({
  home,
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.regular);
  await phone.setNetwork('cellular');
  await phone.send('Good news', {
    to: 'Anna Sample',
    photos: await plainPhotos('red'),
  });
  await home.admin(
    'resident',
    'set',
    '--id',
    'anna',
    '--status',
    'deactivated',
  );
  await phone.setNetwork('wifi');

  await phone.go('1 not delivered');
  await expect(phone.card('Good news')).toContainText('Resident deactivated');
  await phone.tap('Edit and resend');
  await phone.tap('Change recipient');
  await expect(phone.entry('Anna Sample')).toHaveCount(0);
  await phone.go('Bert Sample');
  await phone.tap('Submit for approval');
  await expect(phone.toast).toHaveText(/Sent for approval/);
  await expect(phone.text('not delivered')).toHaveCount(0);
  expect(await mine(home)).toMatchObject([
    { familyId: RESIDENTS.bert.familyId, media: [{ width: 800 }] },
  ]);
});

test('a message outlives its author’s last membership, for copying', async ({
  home,
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.regular, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await phone.setNetwork('cellular');
  await phone.send('My last note');
  await home.import({
    users: [{ ...STAFF.regular, roles: undefined, memberships: [] }],
  });
  await phone.setNetwork('wifi');

  await expect(
    phone.text('No care setting linked to this account'),
  ).toBeVisible();
  await phone.go('1 not delivered');
  await expect(phone.card('My last note')).toContainText('No longer a member');
  await phone.tap('Edit and resend');
  await expect(phone.sendButton).toBeDisabled();
  await phone.tap('Copy text');
  await expect
    .poll(() => phone.page.evaluate('navigator.clipboard.readText()'))
    .toBe('My last note');
});

test('the next person on a shared phone reads none of it, and the draft waits for its author', async ({
  home,
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.regular);
  await phone.setNetwork('cellular');
  await phone.send('Rita’s note');
  await phone.write('Rita’s draft');
  await phone.back();
  await phone.tap('Settings');
  await phone.go('Switch user', 'Someone else');
  await phone.signIn(STAFF.contributor.email, PASSWORD);
  await phone.go('Message to all');
  await expect(phone.field('Message')).toHaveValue('');
  await phone.back();
  await phone.openPending('Awaiting connection');
  await expect(phone.text('Nothing waiting')).toBeVisible();
  expect(await mine(home)).toEqual([]);

  await phone.back();
  await phone.tap('Settings');
  await phone.go('Switch user', 'Someone else');
  await phone.signIn(STAFF.regular.email, PASSWORD);
  await phone.openPending('Awaiting connection');
  await expect(phone.card()).toHaveText([/Rita’s note/, /Rita’s draft/]);
});

test('an expired sign-in keeps the outbox', async ({ home, phoneOf }) => {
  const phone = await phoneOf(STAFF.regular);
  await phone.setNetwork('none');
  await phone.send('Still here');
  await home.admin('user', 'set', '--email', STAFF.regular.email, '--sign-out');
  await phone.setNetwork('wifi');
  await expect(phone.text('Your sign-in has expired')).toBeVisible();

  await phone.signIn(STAFF.regular.email, PASSWORD);
  await expect.poll(() => mine(home)).toMatchObject([{ text: 'Still here' }]);
});

test('Sign out counts what it will delete, and then leaves nothing of it', async ({
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.regular);
  await phone.installed();
  await phone.setNetwork('none');
  await phone.send('Unsent words', { photos: await plainPhotos('red') });
  await phone.write('Draft words');
  await phone.back();
  await phone.tap('Settings');
  await phone.go('Sign out');
  await expect(phone.dialog).toContainText(
    /until the network is back.*1 unsent message.*1 draft/,
  );
  await phone.tap('Sign out', phone.dialog);

  await expect(phone.button('Sign in')).toBeVisible();
  // The form shows while the data is still being deleted.
  const stored = async () =>
    JSON.stringify(await phone.context.storageState({ indexedDB: true }));
  await expect.poll(stored).not.toMatch(/words|Sample|Token|\.jpg/);
});

test('a second tab takes over, so that two never work on one outbox', async ({
  home,
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.regular);
  await phone.write('Begun in the first tab');
  const first = phone.page;
  phone.page = await phone.context.newPage();
  await phone.page.goto(home.url);
  await expect(first.getByText('The app is open in another tab')).toBeVisible();
  await phone.go('Message to all');
  await phone.tap('Submit for approval');
  await expect(phone.toast).toHaveText(/Sent for approval/);

  phone.page = first;
  await phone.tap('Use it here');
  await phone.go('Message to all');
  await expect(phone.field('Message')).toHaveValue('');
  expect(await mine(home)).toMatchObject([{ text: 'Begun in the first tab' }]);
});

test('a new release waits for the upload of a colleague who has switched user', async ({
  home,
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.regular);
  const { page } = phone;
  await phone.installed();
  await phone.setNetwork('cellular');
  await phone.send('The concert', { photos: await plainPhotos('red') });
  await phone.tap('Settings');
  await phone.go('Switch user');
  await expect(phone.entry('Someone else')).toBeVisible();
  const finishUpload = await phone.holdBack('**/media');
  await Promise.all([
    page.waitForRequest('**/media'),
    phone.setNetwork('wifi'),
  ]);

  // As when another tab has let the next release's service worker take over.
  await page.evaluate(`window.oldRelease = true;
    navigator.serviceWorker.dispatchEvent(new Event('controllerchange'))`);
  await page.waitForTimeout(4000);
  expect(await page.evaluate('window.oldRelease')).toBe(true);

  await Promise.all([page.waitForEvent('load'), finishUpload()]);
  expect(await mine(home)).toMatchObject([{ text: 'The concert' }]);
});
