import { plainPhotos } from './support/photos';
import { expect, RESIDENTS, STAFF, test } from './support/test';

const CHANGED = 'Changed by someone else. Please read it again';

test('the second of two administrators is told that it is already handled', async ({
  home,
  phoneOf,
}) => {
  const author = await home.api(STAFF.regular);
  await author.send({ text: 'Quiz night' });
  const [first, second] = [
    await phoneOf(STAFF.admin),
    await phoneOf(STAFF.secondAdmin),
  ];
  for (const phone of [first, second]) {
    await phone.openPending('Pending review');
    await expect(phone.card('Quiz night')).toBeVisible();
  }

  await second.tap('Reject');
  await first.tap('Approve');
  await expect(first.toast).toHaveText(/Published/);
  await second.tap('Reject', second.dialog);
  await expect(second.toast).toHaveText(/Already handled/);
  await expect(second.text('Nothing waiting')).toBeVisible();
  expect(await author.readAll('/walls/community')).toHaveLength(1);
});

test('a colleague’s edit must be read before it can be approved', async ({
  home,
  phoneOf,
}) => {
  const colleague = await home.api(STAFF.secondAdmin);
  const { id } = await (
    await home.api(STAFF.regular)
  ).send({ text: 'First words' });
  const phone = await phoneOf(STAFF.admin);
  await phone.openPending('Pending review');
  await expect(phone.card('First words')).toBeVisible();

  await colleague.edit(id, { text: 'Other words' });
  await phone.tap('Approve');
  await expect(phone.card('Other words')).toContainText(CHANGED);
  expect(await colleague.readAll('/walls/community')).toEqual([]);

  await phone.tap('Approve');
  await expect(phone.text('Nothing waiting')).toBeVisible();
  expect(await colleague.readAll('/walls/community')).toMatchObject([
    { text: 'Other words' },
  ]);
});

test('an edit that loses a race keeps the typed text, and the administrator’s own draft', async ({
  home,
  phoneOf,
}) => {
  const colleague = await home.api(STAFF.secondAdmin);
  const { id } = await colleague.send({ text: 'First words' });
  const phone = await phoneOf(STAFF.admin);
  await phone.write('My own draft');
  await phone.back();
  await phone.go('Community wall');
  await phone.tap('More actions');
  await phone.tap('Edit');
  await phone.field('Message').fill(' ');
  await expect(phone.button('Save changes')).toBeDisabled();
  await phone.field('Message').fill('My words');
  await phone.pick('Gallery', await plainPhotos('red'));

  await colleague.edit(id, { text: 'Their words' });
  await phone.tap('Save changes');
  await expect(phone.text(CHANGED)).toBeVisible();
  await expect(phone.text('Their words')).toBeVisible();
  await expect(phone.field('Message')).toHaveValue('My words');
  await phone.back();
  await phone.tap('Keep editing');

  await phone.tap('Save changes');
  await expect(phone.card('My words').getByRole('img')).toBeAttached();
  await phone.back();
  await phone.go('Message to all');
  await expect(phone.field('Message')).toHaveValue('My own draft');
});

test('a second tap that lands on the next card approves nothing', async ({
  home,
  phoneOf,
}) => {
  const author = await home.api(STAFF.regular);
  for (const text of ['Read', 'Unread']) await author.send({ text });
  const phone = await phoneOf(STAFF.admin);
  await phone.openPending('Pending review');
  await expect(phone.card()).toHaveCount(2);

  // The second tap comes from within the page, in the very moment that the first card has gone.
  await phone.page.evaluate(() => {
    new MutationObserver((_, observer) => {
      const cards = document.querySelectorAll('article');
      if (cards.length !== 1) return;
      observer.disconnect();
      [...cards[0].querySelectorAll('button')].at(-1).click();
    }).observe(document.body, { childList: true, subtree: true });
  });
  await phone.button('Approve').first().click();

  await expect(phone.card()).toHaveText([/Unread/]);
  await expect(phone.button('Approve')).toBeEnabled();
  expect(await author.readAll('/walls/community')).toMatchObject([
    { text: 'Read' },
  ]);
});

test('a lost reply is never blamed on a colleague', async ({
  home,
  phoneOf,
}) => {
  await (await home.api(STAFF.regular)).send();
  const phone = await phoneOf(STAFF.admin);
  await phone.openPending('Pending review');
  await phone.context.route(
    '**/approve',
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await phone.tap('Approve');
  await expect(phone.toast).toHaveText(/cannot be reached/);

  await phone.tap('Approve');
  await expect(phone.toast).toHaveText(/Published/);
  await expect(phone.text('Nothing waiting')).toBeVisible();
});

test('offline, the queue can be read but not moderated', async ({
  home,
  phoneOf,
}) => {
  await (
    await home.api(STAFF.regular)
  ).send({ familyId: RESIDENTS.anna.familyId });
  const phone = await phoneOf(STAFF.admin);
  await phone.openPending('Pending review');
  await expect(phone.card()).toContainText(
    /Anna Sample · Room 2.*Relative of Anna.*Rita Example/,
  );

  await phone.setNetwork('none');
  await expect(phone.text('Connect to moderate')).toBeVisible();
  for (const label of ['Edit', 'Reject', 'Approve'])
    await expect(phone.button(label)).toBeDisabled();
  await phone.setNetwork('cellular');
  await phone.tap('Approve');
  await expect(phone.toast).toHaveText(/Published/);
});

test('a rejected message is sent again with its photo, to another family', async ({
  home,
  phoneOf,
}) => {
  const [author, admin] = [
    await home.api(STAFF.regular),
    await home.api(STAFF.admin),
  ];
  const media = [await author.upload()];
  const { id } = await author.send({
    text: 'For Bert',
    familyId: RESIDENTS.anna.familyId,
    media,
  });
  await admin.reject(id, { reason: 'Wrong family' });

  const phone = await phoneOf(STAFF.regular);
  await phone.openPending('My messages');
  await phone.tap('Edit and resend');
  await phone.tap('Change recipient');
  await phone.go('Bert Sample');
  await expect(phone.text('Bert Sample · Room 10')).toBeVisible();
  await phone.tap('Submit for approval');
  await expect(phone.toast).toHaveText(/Sent for approval/);

  const queue = await admin.readAll('/messages?view=review', 'after');
  expect(queue).toMatchObject([
    {
      text: 'For Bert',
      familyId: RESIDENTS.bert.familyId,
      media: [{ width: 64 }],
    },
  ]);
  expect(queue[0].id).not.toBe(id);
});

test('looking at a rejected message leaves no draft behind', async ({
  home,
  phoneOf,
}) => {
  const author = await home.api(STAFF.regular);
  const { id } = await author.send({ media: [await author.upload()] });
  await (await home.api(STAFF.admin)).reject(id);

  const phone = await phoneOf(STAFF.regular);
  await phone.openPending('My messages');
  await phone.tap('Edit and resend');
  await expect(phone.field('Message')).toHaveValue('Tea in the garden');
  await phone.back(2);
  await phone.tap('Settings');
  await phone.go('Sign out');
  await expect(phone.dialog).toContainText('Your data is removed');
});
