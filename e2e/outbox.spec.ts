import { plainPhotos } from './support/photos';
import { expect, PASSWORD, RESIDENTS, STAFF, test } from './support/test';

const mine = async home =>
  (await home.api(STAFF.regular)).readAll('/messages?view=mine');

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

test('after a lost reply, Delete warns and Retry makes no second message', async ({
  home,
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.regular);
  await phone.context.route(
    '**/messages',
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await phone.send('Once only');
  await phone.go('1 unsent');
  await expect(phone.card()).toContainText(/cannot be reached.*Next try at/);
  await phone.tap('Delete');
  await expect(phone.dialog).toContainText(
    'may already have reached the server',
  );
  await phone.tap('Cancel');

  await phone.tap('Retry');
  await expect(phone.text('Nothing waiting')).toBeVisible();
  expect(await mine(home)).toHaveLength(1);
});

test('Publish returns from a slow server, and the answer is announced when it comes', async ({
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.admin);
  const release = await phone.holdBack('**/messages');
  await phone.send('Slow news');
  await expect(phone.toast).toHaveText(/Saved — will send on Wi-Fi/);
  await expect(phone.entry('1 unsent')).toBeVisible();

  release();
  await expect(phone.toast).toHaveText(/Published/);
  await expect(phone.entry('1 unsent')).toHaveCount(0);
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

test('the next person on a shared phone reads and sends none of it', async ({
  home,
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.regular);
  await phone.setNetwork('cellular');
  await phone.send('Rita’s note');
  await phone.write('Rita’s draft');
  await phone.back();
  await phone.tap('Settings');
  await phone.go('Switch user');
  await expect(phone.text('Rita Example has 1 unsent message')).toBeVisible();

  await phone.setNetwork('wifi');
  await phone.signIn(STAFF.contributor.email, PASSWORD);
  await phone.go('Message to all');
  await expect(phone.field('Message')).toHaveValue('');
  await phone.back();
  await phone.openPending('Awaiting connection');
  await expect(phone.text('Nothing waiting')).toBeVisible();
  expect(await mine(home)).toEqual([]);

  await phone.back();
  await phone.tap('Settings');
  await phone.go('Switch user');
  await phone.signIn(STAFF.regular.email, PASSWORD);
  await expect.poll(() => mine(home)).toMatchObject([{ text: 'Rita’s note' }]);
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
    /Nobody can sign in.*1 unsent message.*1 draft/,
  );
  await phone.tap('Sign out', phone.dialog);

  await expect(phone.button('Sign in')).toBeVisible();
  const [stored] = (await phone.context.storageState({ indexedDB: true }))
    .origins;
  expect(JSON.stringify(stored)).not.toMatch(/words|Sample|Token|\.jpg/);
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
