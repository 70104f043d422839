import { plainPhotos } from './support/photos';
import { expect, STAFF, test } from './support/test';

test('a draft stays with its own family, and outlives the page', async ({
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.regular);
  await phone.write('For Anna’s family', {
    to: 'Anna Sample',
    photos: await plainPhotos('red'),
  });
  await expect(phone.sendButton).toBeEnabled();
  await phone.back();
  await phone.go('Bert Sample');
  await expect(phone.field('Message')).toHaveValue('');
  await expect(phone.button('Photo 1')).toHaveCount(0);
  for (const line of [
    'Bert Sample · Room 10',
    'Relative of Bert',
    'Posting as Rita Example',
  ])
    await expect(phone.text(line)).toBeInViewport();

  await phone.reopen();
  await phone.go('Personal message');
  await expect(phone.entry('Bert Sample')).not.toContainText('Draft');
  await expect(phone.entry('Anna Sample')).toContainText('Draft');
  await phone.go('Anna Sample');
  await expect(phone.field('Message')).toHaveValue('For Anna’s family');
  await expect(phone.page.getByRole('img', { name: 'Photo 1' })).toBeAttached();

  await phone.tap('Discard draft');
  await phone.tap('Discard');
  await expect(phone.entry('Anna Sample')).not.toContainText('Draft');
});

test('a draft for a resident who was deactivated says so, and can go to another family', async ({
  home,
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.regular);
  await phone.write('Words worth keeping', { to: 'Anna Sample' });
  await home.admin(
    'resident',
    'set',
    '--id',
    'anna',
    '--status',
    'deactivated',
  );
  await phone.back();
  await expect(phone.entry('Anna Sample')).toContainText('Deactivated');
  await phone.go('Anna Sample');
  await expect(phone.field('Message')).toHaveValue('Words worth keeping');
  await expect(phone.text('Resident deactivated')).toBeInViewport();
  await expect(phone.sendButton).toBeDisabled();
  await phone.tap('Change recipient');
  await phone.go('Bert Sample');
  await expect(phone.sendButton).toBeEnabled();
});

test('the limit counts code points, and never cuts pasted text', async ({
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.admin);
  await phone.write('🌼'.repeat(2001));
  await expect(phone.text('2001 / 2000')).toBeVisible();
  await expect(phone.text('1 character too many')).toBeInViewport();
  await expect(phone.sendButton).toBeDisabled();
  await expect(phone.field('Message')).toHaveValue('🌼'.repeat(2001));
  await phone.field('Message').fill(' \n ');
  await expect(phone.sendButton).toBeDisabled();

  await phone.field('Message').fill('🌼'.repeat(2000));
  await phone.sendButton.click();
  await expect(phone.toast).toHaveText(/Published/);
});

test('emoji, right-to-left text, line breaks and markup come back as typed', async ({
  home,
  phoneOf,
}) => {
  const text =
    '  👩‍👩‍👧 مرحبا שלום\n\n<b>bold</b> <img src=x onerror=alert(1)> {{name}} $t(appName) \'";--';
  const phone = await phoneOf(STAFF.admin);
  await phone.send(text);
  await phone.go('Community wall');
  // The lines of each direction are a passage of their own.
  const passages = phone.text('<b>bold</b>').locator('../*');
  await expect(passages).toHaveCount(2);
  expect((await passages.allTextContents()).join('\n')).toBe(text);
  expect(
    await (await home.api(STAFF.admin)).readAll('/walls/community'),
  ).toMatchObject([{ text }]);
});

test('pasted control characters do not make a message fail', async ({
  home,
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.admin);
  await phone.send('Tea\0 at\x1b four\vin the\tgarden');
  await expect(phone.toast).toHaveText(/Published/);
  expect(
    await (await home.api(STAFF.admin)).readAll('/walls/community'),
  ).toMatchObject([{ text: 'Tea at four\nin the\tgarden' }]);
});

test('a double tap on Publish makes one message', async ({ home, phoneOf }) => {
  const phone = await phoneOf(STAFF.admin);
  await phone.write('Once');
  await phone.sendButton.evaluate((button: HTMLElement) => [
    button.click(),
    button.click(),
  ]);
  await expect(phone.toast).toHaveText(/Published/);
  expect(
    await (await home.api(STAFF.admin)).readAll('/walls/community'),
  ).toHaveLength(1);
});

test('when the device cannot save, the composer stays open and says so', async ({
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.admin);
  await phone.write('Kept on screen');
  await phone.page.evaluate(`
    window.setItem = Storage.prototype.setItem;
    Storage.prototype.setItem = () => { throw new DOMException('Full', 'QuotaExceededError') }; undefined`);
  await phone.tap('Publish');
  await expect(phone.text('This device could not save')).toBeVisible();
  await expect(phone.toast).toBeEmpty();
  await expect(phone.field('Message')).toHaveValue('Kept on screen');

  await phone.page.evaluate(
    'Storage.prototype.setItem = window.setItem; undefined',
  );
  await phone.tap('Publish');
  await expect(phone.toast).toHaveText(/Published/);
});

test('on a small screen with the keyboard up, the text, recipient and button are all in view', async ({
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.regular);
  await phone.write('word '.repeat(400), { to: 'Anna Sample' });
  await phone.page.setViewportSize({ width: 320, height: 310 });
  for (const part of [
    phone.field('Message'),
    phone.text('Anna Sample · Room 2'),
    phone.sendButton,
  ])
    await expect(part).toBeInViewport({ ratio: 1 });
});

test('the browser’s Back button goes back one screen', async ({ phoneOf }) => {
  const phone = await phoneOf(STAFF.regular);
  await phone.write('Half a thought', { to: 'Anna Sample' });
  await phone.page.goBack();
  await expect(phone.entry('Anna Sample')).toContainText('Draft');
  await phone.page.goBack();
  await expect(phone.entry('Message to all')).toBeVisible();
});
