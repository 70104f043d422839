import { de } from '../app/src/i18n/strings';
import type { Home } from './support/home';
import { layoutFaults } from './support/layout';
import type { Phone } from './support/phone';
import { plainPhotos } from './support/photos';
import { expect, PASSWORD, RESIDENTS, STAFF, test } from './support/test';

const ANNA = RESIDENTS.anna.familyId;
const BERT = RESIDENTS.bert.familyId;

const waiting = async (home: Home) =>
  (await home.api(STAFF.admin)).readAll('/messages?view=review', 'after');

const addResident = (home: Home, name: string, ...flags: string[]) => {
  const [first, last] = name.split(' ');
  return home.admin(
    ...['resident', 'add', '--setting', 'maple'],
    ...['--first-name', first, '--last-name', last],
    ...['--family-members', 'A relative', ...flags],
  );
};

const setConsent = (home: Home, id: string, consent: string) =>
  home.admin('resident', 'set', '--id', id, '--photo-consent', consent);

/** The app then reads the user's memberships again. */
const returnToApp = (phone: Phone) =>
  phone.page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });

async function changeRecipient(phone: Phone, to: string) {
  await phone.tap('Change recipient');
  await phone.go(to);
}

test('Change recipient takes text and photos along, leaves nothing behind, merges nothing and asks before widening', async ({
  home,
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.regular);
  await phone.write('Begun earlier', { to: 'Bert Sample' });
  await phone.back(2);
  await phone.write('Meant for Bert', {
    to: 'Anna Sample',
    photos: await plainPhotos('red'),
  });
  await expect(phone.button('Photo 1')).toBeVisible();

  await changeRecipient(phone, 'All families');
  await phone.tap('Cancel', phone.dialog);
  await phone.page.goBack();
  await expect(phone.text('Anna Sample · Room 2')).toBeVisible();
  await changeRecipient(phone, 'All families');
  await phone.tap('All families', phone.dialog);
  await expect(phone.text('All families at Maple Example House')).toBeVisible();
  await changeRecipient(phone, 'Bert Sample');
  for (const text of ['Begun earlier', 'Meant for Bert']) {
    await phone.tap('Open it');
    await expect(phone.field('Message')).toHaveValue(text);
  }
  await phone.sendButton.click();
  await expect(phone.toast).toHaveText(/Sent for approval/);
  expect(await waiting(home)).toMatchObject([
    { familyId: BERT, text: 'Meant for Bert', media: [{}] },
  ]);

  await expect(phone.entry('Message to all')).not.toContainText('Draft');
  await phone.go('Personal message');
  await expect(phone.entry('Anna Sample')).not.toContainText('Draft');
  await phone.go('Bert Sample');
  await expect(phone.field('Message')).toHaveValue('Begun earlier');
});

test('a text that names another resident is pointed out, and sending asks', async ({
  home,
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.regular);
  await phone.write('Bert had a fall', { to: 'Anna Sample' });
  await expect(phone.text('names Bert Sample, not Anna')).toBeInViewport();
  await phone.sendButton.click();
  await phone.tap('Keep editing', phone.dialog);
  expect(await waiting(home)).toEqual([]);
  await phone.sendButton.click();
  await phone.tap('Send anyway', phone.dialog);
  await expect.poll(() => waiting(home)).toMatchObject([{ familyId: ANNA }]);
});

test('at 130% on a small screen, the footer shows all of its lines', async ({
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.regular, {
    viewport: { width: 320, height: 568 },
  });
  await phone.page.addStyleTag({ content: 'html { font-size: 130% }' });
  await phone.write('Tea', { to: 'Anna Sample' });
  for (const part of [
    phone.text('Posting as'),
    phone.button('Change recipient'),
  ])
    await expect(part).toBeInViewport({ ratio: 1 });
});

test('the second tap of a double tap neither publishes nor removes another photo', async ({
  home,
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.admin);
  await phone.write('Half a thought', {
    to: 'Anna Sample',
    photos: await plainPhotos('red', 'green', 'blue'),
  });
  await expect(phone.sendButton).toBeEnabled();
  await phone.back();
  await phone.tapThenAtOnce('Anna Sample', 'Publish');
  await phone.tapThenAtOnce('Remove photo 1', 'Remove photo 1');
  await expect(phone.page.getByLabel(/^Remove photo/)).toHaveCount(2);
  await phone.tap('Collage');
  await phone.tapThenAtOnce('Use collage', 'Publish');
  await phone.tap('Edit collage');
  expect(
    await (await home.api(STAFF.admin)).readAll('/messages?view=mine'),
  ).toEqual([]);
});

test('a queued message waits while it is edited, goes if left unchanged, and stays a draft if left changed', async ({
  home,
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.regular);
  await phone.installed();
  await phone.setNetwork('none');
  await phone.send('Concert at 3');
  await phone.send('Anna sang', {
    to: 'Anna Sample',
    photos: await plainPhotos('red'),
  });
  await phone.openPending('Awaiting connection');
  await phone.tap('Edit', phone.card('Anna sang'));
  await changeRecipient(phone, 'Bert Sample');
  await phone.field('Message').fill('Bert sang');
  await phone.back();

  await phone.tap('Edit', phone.card('Concert at 3'));
  await expect(phone.text('It is not sent while you edit it')).toBeVisible();
  await phone.setNetwork('wifi');
  expect(await waiting(home)).toEqual([]);
  await phone.back();
  await expect(phone.card('Concert at 3')).toHaveCount(0);
  expect(await waiting(home)).toMatchObject([{ text: 'Concert at 3' }]);

  await phone
    .card('Bert sang')
    .getByRole('button', { name: /^(Edit|Open|Continue)/ })
    .click();
  await phone.sendButton.click();
  await expect
    .poll(() => waiting(home))
    .toMatchObject([{}, { familyId: BERT, text: 'Bert sang', media: [{}] }]);
});

test('Edit and resend shows the reason, withdraws a waiting message first, and stops at one that went live', async ({
  home,
  phoneOf,
}) => {
  const [author, admin] = [
    await home.api(STAFF.regular),
    await home.api(STAFF.admin),
  ];
  const rejected = await author.send({ text: 'Tea at 3' });
  await admin.reject(rejected.id, { reason: 'It is at 4' });
  const approved = await author.send({ text: 'Bingo tonight' });
  const media = [await author.upload()];
  await author.send({ text: 'Ana sang', familyId: ANNA, media });

  const phone = await phoneOf(STAFF.regular);
  await phone.openPending('My messages');
  await expect(phone.card()).toHaveCount(3);
  await admin.approve(approved.id);
  await phone.tap('Edit and resend', phone.card('Bingo tonight'));
  await expect(phone.toast).toHaveText(/published meanwhile/);

  await phone.tap('Edit and resend', phone.card('Ana sang'));
  await phone.field('Message').fill('Anna sang');
  expect(await waiting(home)).toEqual([]);
  await phone.sendButton.click();

  await phone.openPending('My messages');
  await phone.tap('Edit and resend', phone.card('Tea at 3'));
  await phone.field('Message').fill('Tea at 4');
  await expect(phone.text('It is at 4')).toBeInViewport();
  await phone.sendButton.click();
  await expect
    .poll(() => waiting(home))
    .toMatchObject([
      { text: 'Anna sang', familyId: ANNA, media: [{}] },
      { text: 'Tea at 4', replaces: rejected.id },
    ]);
});

test('five notes after a concert, each with three photos and its own text, take at most 25 taps', async ({
  home,
  phoneOf,
}) => {
  const others = ['Bert', 'Cleo', 'Emil', 'Fay'];
  for (const name of others.slice(1)) await addResident(home, `${name} Sample`);
  const phone = await phoneOf(STAFF.regular);
  await phone.page.evaluate(
    `window.taps = 0; addEventListener('pointerdown', () => window.taps++, true)`,
  );
  async function note(name: string) {
    await phone.field('Message').click();
    await phone.field('Message').fill(`${name} loved the concert`);
    await phone.sendButton.click();
  }

  const photos = await plainPhotos('red', 'green', 'blue');
  const tapsInGallery = photos.length + 1;
  await phone.go('Personal message', 'Anna Sample');
  await phone.pick('Gallery', photos);
  await note('Anna');
  await phone.openPending('My messages');
  await phone.tap('Send to another family');
  for (const name of others) {
    await phone.go(`${name} Sample`);
    await expect(phone.text('Copied from the message for Anna')).toBeVisible();
    await note(name);
    await expect(phone.entry(`${name} Sample`)).toContainText(
      'Has this message',
    );
  }
  await phone.tap('Done');
  await expect(phone.entry('Message to all')).toBeVisible();

  const taps = await phone.page.evaluate<number>('window.taps');
  expect(taps + tapsInGallery).toBeLessThanOrEqual(25);
  await expect.poll(() => waiting(home)).toHaveLength(5);
  for (const { text, recipient, media } of await waiting(home)) {
    expect(`${text.split(' ')[0]} Sample`).toBe(recipient.name);
    expect(media).toHaveLength(3);
  }
});

test('photos follow consent when a message is written, moved or copied', async ({
  home,
  phoneOf,
}) => {
  await setConsent(home, 'anna', 'family-only');
  await setConsent(home, 'bert', 'none');
  await addResident(home, 'Cleo Sample');
  const phone = await phoneOf(STAFF.regular);
  await phone.write('In the garden', {
    to: 'Anna Sample',
    photos: await plainPhotos('red'),
  });
  const keptOut = phone.page.getByRole('button', { expanded: false });
  await expect(keptOut).toContainText(/must not be in photos/);
  await keptOut.click();
  await expect(phone.text('Bert Sample')).toBeVisible();
  await expect(phone.text('Anna Sample')).toHaveCount(1);

  await changeRecipient(phone, 'Bert Sample');
  await phone.tap('Text only', phone.dialog);
  await expect(phone.text('no photo consent for Bert Sample')).toBeVisible();
  await expect(phone.button('Camera')).toHaveCount(0);
  await expect(phone.sendButton).toBeEnabled();
  await phone.tap('Undo');
  await expect(phone.text('Remove the photos to send this')).toBeInViewport();
  await expect(phone.sendButton).toBeDisabled();
  await phone.tap('Remove photos');
  await expect(phone.sendButton).toBeEnabled();
  await phone.tap('Undo');
  await changeRecipient(phone, 'Anna Sample');
  await phone.tap('Take photos along', phone.dialog);
  await phone.sendButton.click();

  await phone.openPending('My messages');
  await phone.tap('Send to another family');
  await phone.go('Anna Sample');
  await expect(phone.dialog).toContainText('already sent this message');
  await phone.tap('Cancel', phone.dialog);
  await phone.go('Bert Sample');
  await phone.sendButton.click();
  await phone.go('Cleo Sample');
  await phone.tap('Text only', phone.dialog);
  await phone.sendButton.click();
  await expect
    .poll(() => waiting(home))
    .toMatchObject([
      { familyId: ANNA, media: [{}] },
      { familyId: BERT, media: [] },
      { recipient: { name: 'Cleo Sample' }, media: [] },
    ]);
});

test('a change of memberships or role leaves the composer open, and is announced', async ({
  home,
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.regular);
  async function setMember(setting: string, ...flags: string[]) {
    const { email } = STAFF.regular;
    await home.admin(
      ...['member', 'set', '--email', email, '--setting', setting, ...flags],
    );
    const read = phone.page.waitForResponse('**/me');
    await returnToApp(phone);
    await (await read).finished();
  }
  await phone.write('Half a thought', { to: 'Anna Sample' });

  await setMember('willow', '--role', 'regular');
  await setMember('maple', '--role', 'admin');
  await expect(phone.toast).toHaveText(/role at Maple .* Administrator/);
  await expect(phone.button('Publish')).toBeEnabled();
  await expect(phone.field('Message')).toHaveValue('Half a thought');

  await setMember('maple', '--status', 'deactivated');
  await expect(phone.toast).toHaveText(/no longer a member of Maple/);
  await expect(phone.field('Message')).toHaveValue('Half a thought');
  await expect(phone.sendButton).toBeDisabled();
  await expect(phone.button('Copy text')).toBeVisible();
  await phone.back();
  await expect(phone.text('Willow Example House')).toBeVisible();
});

test('an edit that loses a race keeps what was typed and what the colleague did, and may change the live post', async ({
  home,
  phoneOf,
}) => {
  const [author, colleague] = [
    await home.api(STAFF.regular),
    await home.api(STAFF.secondAdmin),
  ];
  const [kept, removed] = [
    await author.upload((await plainPhotos('red'))[0].buffer),
    await author.upload((await plainPhotos('blue'))[0].buffer),
  ];
  const { id } = await author.send({ text: 'Tea', media: [kept, removed] });
  const phone = await phoneOf(STAFF.admin);
  await phone.openPending('Pending review');
  await phone.tap('Edit');
  await phone.field('Message').fill('Tea at four');

  await colleague.edit(id, { media: [{ path: kept.path }] });
  await phone.tap('Save changes');
  await expect(phone.text('Ben Example has edited it')).toBeVisible();
  await expect(phone.button('Remove photo 2')).toHaveCount(0);

  await colleague.approve(id);
  await phone.tap('Save changes');
  await expect(phone.page.getByRole('alert')).toContainText('Ben Example');
  await expect(phone.field('Message')).toHaveValue('Tea at four');
  const wall = () => colleague.readAll('/walls/community');
  expect(await wall()).toMatchObject([{ text: 'Tea' }]);

  await phone.pick('Gallery', await plainPhotos('green'));
  await phone.tap('Change the live post');
  await expect(phone.toast).toHaveText(/Changes saved/);
  expect(await wall()).toMatchObject([
    { text: 'Tea at four', media: [{ path: kept.path }, { width: 800 }] },
  ]);
});

test('an edit keeps its text when its administrator is demoted', async ({
  home,
  phoneOf,
}) => {
  await (await home.api(STAFF.regular)).send();
  const phone = await phoneOf(STAFF.admin);
  await phone.openPending('Pending review');
  await phone.tap('Edit');
  await phone.field('Message').fill('Worded with care');
  await home.admin(
    ...['member', 'set', '--email', STAFF.admin.email],
    ...['--setting', 'maple', '--role', 'regular'],
  );
  await returnToApp(phone);
  await expect(phone.text('Your role does not allow this')).toBeVisible();
  await expect(phone.field('Message')).toHaveValue('Worded with care');
  await expect(phone.button('Save changes')).toBeDisabled();
});

test('in German at 200% on a small screen, the namesake warning is in view whenever the button is', async ({
  home,
  phoneOf,
}) => {
  await addResident(home, 'Anna Sample', '--room', '1');
  const phone = await phoneOf(null, {
    viewport: { width: 320, height: 568 },
    locale: 'de-DE',
  });
  await phone.page.addStyleTag({ content: 'html { font-size: 200% }' });
  await phone.field(de.signIn.email).fill(STAFF.regular.email);
  await phone.field(de.signIn.password).fill(PASSWORD);
  await phone.tap(de.signIn.action);
  await phone.go(de.message.personal);
  await phone.entry('Anna Sample').first().click();
  await phone.field(de.composer.field).fill('Guten Tag');
  expect(await layoutFaults(phone.page)).toEqual([]);

  // The second height is what a keyboard leaves.
  for (const height of [568, 310]) {
    await phone.page.setViewportSize({ width: 320, height });
    for (const part of [
      phone.text(de.residents.namesake),
      phone.button(de.composer.submit),
    ])
      await expect(part).toBeInViewport({ ratio: 1 });
  }
});
