// A carer who taps twice, backs out of a question, or changes their mind while the link is slow.
import type { Home } from './support/home';
import type { Phone } from './support/phone';
import { plainPhotos } from './support/photos';
import { expect, RESIDENTS, STAFF, test } from './support/test';

const mine = async (home: Home) =>
  (await home.api(STAFF.regular)).readAll('/messages?view=mine');

/** A waiting message to Anna's family, with a photo. */
async function sendForAnna(home: Home) {
  const author = await home.api(STAFF.regular);
  const { familyId } = RESIDENTS.anna;
  return author.send({
    text: 'In the garden',
    familyId,
    media: [await author.upload()],
  });
}

async function openCopyPicker(phone: Phone) {
  await phone.openPending('My messages');
  await phone.tap('Send to another family');
}

test('the second tap of a double tap chooses no family for a finished text', async ({
  home,
  phoneOf,
}) => {
  await sendForAnna(home);
  const phone = await phoneOf(STAFF.regular);
  await openCopyPicker(phone);
  await phone.go('Bert Sample');

  await phone.tapThenAtOnce('Change recipient', 'Anna Sample');
  await phone.back();
  await expect(phone.text('Bert Sample · Room')).toBeVisible();

  // The same text would be back in the composer, as if it had not been sent.
  await phone.tapThenAtOnce('Submit for approval', 'Anna Sample');
  await phone.tap('Done');
  await expect(phone.entry('Message to all')).toBeVisible();
});

test('backing out of a question does nothing, and no question stays over another screen', async ({
  home,
  phoneOf,
}) => {
  await home.admin(
    ...['resident', 'set', '--id', 'anna', '--photo-consent', 'family-only'],
  );
  const phone = await phoneOf(STAFF.regular);
  await phone.write('In the garden', {
    to: 'Anna Sample',
    photos: await plainPhotos('red'),
  });
  await phone.tap('Change recipient');
  await phone.go('Bert Sample');
  await expect(phone.dialog).toContainText('Take the photos along?');
  await phone.page.keyboard.press('Escape');
  await phone.go('Bert Sample');
  await expect(phone.dialog).toBeVisible();
  await phone.page.goBack();
  await expect(phone.dialog).toHaveCount(0);
  await phone.back();
  await expect(phone.text('Anna Sample · Room 2')).toBeVisible();
  await expect(phone.button('Photo 1')).toBeVisible();

  await phone.tap('Discard draft');
  await phone.page.goBack();
  await expect(phone.dialog).toHaveCount(0);
  await phone.sendButton.click();

  await openCopyPicker(phone);
  await phone.go('Bert Sample');
  await expect(phone.dialog).toContainText('Take the photos along?');
  await phone.page.keyboard.press('Escape');
  await phone.go('Bert Sample');
  await phone.tap('Take photos along', phone.dialog);
  await expect(phone.button('Remove photo 1')).toBeVisible();
});

test('while a copy’s photos load, the family chosen last gets it', async ({
  home,
  phoneOf,
}) => {
  await sendForAnna(home);
  await home.admin(
    ...['resident', 'add', '--setting', 'maple', '--first-name', 'Cleo'],
    ...['--last-name', 'Sample', '--family-members', 'A relative'],
  );
  const phone = await phoneOf(STAFF.regular);
  await openCopyPicker(phone);
  const release = await phone.holdBack('**/media/**');
  await phone.go('Bert Sample', 'Cleo Sample');
  release();
  await phone.sendButton.click();
  await expect(phone.entry('Cleo Sample')).toContainText('Has this message');
  await expect(phone.entry('Bert Sample')).not.toContainText('Draft');
});

test('a round of copies keeps its unit, its photos, its drafts and who has it, through a restart and without Wi-Fi', async ({
  home,
  phoneOf,
}) => {
  const { id } = await sendForAnna(home);
  for (const name of ['Cleo', 'Emil'])
    await home.admin(
      ...['resident', 'add', '--setting', 'maple', '--first-name', name],
      ...['--last-name', 'Sample', '--family-members', 'A relative'],
      ...['--unit', 'East'],
    );
  const phone = await phoneOf(STAFF.regular);
  const hasIt = (name: string) =>
    expect(phone.entry(name)).toContainText('Has this message');
  await phone.installed();
  await openCopyPicker(phone);
  await phone.tap('Sort and filter');
  await phone.tap('East');
  await phone.page.getByLabel('Search residents').fill('Cleo');
  await phone.go('Cleo Sample');
  await phone.sendButton.click();
  await hasIt('Cleo Sample');
  await expect(phone.entry('Bert Sample')).toHaveCount(0);

  await phone.setNetwork('none');
  await phone.go('Emil Sample');
  await phone.field('Message').fill('Emil weeded');
  await phone.page.waitForFunction(() =>
    Object.values(localStorage).some(value => value.includes('Emil weeded')),
  );
  await phone.reopen();
  await openCopyPicker(phone);
  await hasIt('Anna Sample');
  await hasIt('Cleo Sample');
  await expect(phone.entry('Emil Sample')).toContainText('Draft');
  await phone.go('Emil Sample');
  await expect(phone.field('Message')).toHaveValue('Emil weeded');
  await expect(phone.text('Copied from the message for Anna')).toBeVisible();

  await phone.tap('Change recipient');
  await phone.go('Cleo Sample');
  await expect(phone.dialog).toContainText('already sent this message');
  await phone.tap('Cancel', phone.dialog);
  await phone.back();
  await phone.sendButton.click();
  await phone.go('Emil Sample');
  await expect(phone.dialog).toContainText('already sent this message');

  await phone.setNetwork('wifi');
  const copy = { copyOf: id, media: [{}] };
  await expect.poll(() => mine(home)).toMatchObject([copy, copy, { id }]);
});

test('leaving a changed message that a later one would overtake asks first', async ({
  home,
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.regular);
  await phone.setNetwork('cellular');
  await phone.send('Concert at 3');
  await phone.send('Bring a hat');
  await phone.openPending('Awaiting connection');
  await phone.tap('Edit', phone.card('Concert at 3'));
  await phone.field('Message').fill('Concert at 4');
  await phone.setNetwork('wifi');
  await phone.back();
  await expect(phone.dialog).toContainText('goes first');
  await phone.tap('Keep editing');
  await phone.sendButton.click();
  await expect
    .poll(() => mine(home))
    .toMatchObject([{ text: 'Bring a hat' }, { text: 'Concert at 4' }]);
});

test('Edit and resend says that it has withdrawn the message, even if the link then fails', async ({
  home,
  phoneOf,
}) => {
  await sendForAnna(home);
  const phone = await phoneOf(STAFF.regular);
  await phone.openPending('My messages');
  await expect(phone.card()).toContainText('In the garden');
  await phone.route(/\/media\/|\/messages\?/, route => route.abort());
  await phone.tap('Edit and resend');
  await expect(phone.toast).toHaveText(/Withdrawn, but not opened/);
  await expect(phone.card()).toContainText('Withdrawn');

  await phone.context.unrouteAll();
  await phone.tap('Edit and resend');
  await phone.sendButton.click();
  await expect
    .poll(() => mine(home))
    .toMatchObject([
      { status: 'pending_review', media: [{}] },
      { status: 'removed' },
    ]);
});

test('the offer to send first goes once the earlier message has arrived', async ({
  home,
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.regular);
  const release = await phone.holdBack('**/media');
  await phone.send('The concert', { photos: await plainPhotos('red') });
  await phone.write('And the encore');
  await phone.sendButton.click();
  await expect(phone.field('Message')).toHaveCount(0);
  await expect(phone.dialog).toContainText('Send this message first?');
  release();
  await expect(phone.dialog).toHaveCount(0);
  await expect
    .poll(() => mine(home))
    .toMatchObject([{ text: 'And the encore' }, { text: 'The concert' }]);
});

test('an unfinished collage is sent as the single photos on screen, and the bin in a queued message says that it deletes all of it', async ({
  home,
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.regular);
  await phone.setNetwork('cellular');
  await phone.write('Three of us', {
    photos: await plainPhotos('red', 'green', 'blue'),
  });
  await phone.tap('Collage');
  await phone.tap('Reorder or remove');
  await phone.tap('Remove photo 2');
  await phone.back();
  await expect(phone.text('Collage not finished')).toBeInViewport();
  await phone.sendButton.click();

  await phone.go('1 unsent');
  await phone.tap('Edit');
  await phone.tap('Discard draft');
  await expect(phone.dialog).toContainText('Delete this message?');
  await phone.tap('Keep editing');
  await phone.back();
  await phone.setNetwork('wifi');
  await expect
    .poll(() => mine(home))
    .toMatchObject([{ media: [{ isCollage: false }, { isCollage: false }] }]);
});
