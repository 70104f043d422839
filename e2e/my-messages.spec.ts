import { expect, RESIDENTS, STAFF, test } from './support/test';

const LONG_TEXT = Array.from(
  { length: 45 },
  (_, line) => `Line ${line + 1}.`,
).join('\n');

test('a message that was turned down comes first however old it is, and is seen only once it has been on the screen', async ({
  home,
  phoneOf,
}) => {
  const author = await home.api(STAFF.regular);
  const admin = await home.api(STAFF.admin);
  const removed = await author.send({ text: 'Old and removed' });
  const rejected = await author.send({ text: LONG_TEXT });
  for (let number = 1; number <= 22; number++)
    await author.send({ text: `Later ${number}.` });
  await admin.approve(removed.id);
  await admin.remove(removed.id, { reason: 'Wrong day' });
  await admin.reject(rejected.id, { reason: 'Too long' });
  const unseen = async () =>
    (await author.readAll('/messages?view=unseen')).map(({ id }) => id);

  const phone = await phoneOf(STAFF.regular);
  await phone.go('1 not delivered · 1 removed');
  await expect(phone.text('Reason: Too long')).toBeInViewport();
  await expect(phone.card().first()).toContainText('Rejected by Ada Example');
  const text = phone.text('Line 45.');
  expect(
    await text.evaluate(view => view.scrollHeight - view.clientHeight),
  ).toBe(0);

  // Only an edge of the second card shows, for as long as it takes to read the first.
  await expect.poll(unseen).toEqual([removed.id]);
  const second = phone.card('Old and removed');
  await second.evaluate(card => {
    const list = card.closest('[tabindex="0"]');
    list.scrollTop +=
      card.getBoundingClientRect().top -
      list.getBoundingClientRect().bottom +
      30;
  });
  await phone.page.waitForTimeout(3000);
  expect(await unseen()).toEqual([removed.id]);

  await second.scrollIntoViewIfNeeded();
  await expect(second).toContainText(
    /Reason: Wrong day.*Removed by Ada Example/,
  );
  await expect.poll(unseen).toEqual([]);
  await expect(phone.tab('My messages')).toHaveAccessibleName('My messages');
  await phone.back();
  await expect(phone.text(/not delivered|removed/)).toBeHidden();
});

test('a waiting message names who can approve it, and is withdrawn unless it is live already', async ({
  home,
  phoneOf,
}) => {
  const author = await home.api(STAFF.regular);
  const admin = await home.api(STAFF.admin);
  const { id } = await author.send({ text: 'Too late' });
  await author.send({ text: 'In time' });
  const phone = await phoneOf(STAFF.regular);
  await phone.openPending('My messages');
  const [inTime, tooLate] = [phone.card('In time'), phone.card('Too late')];
  await expect(inTime).toContainText(
    'Can be approved by Ada Example, Ben Example',
  );

  await admin.approve(id);
  await phone.tap('Withdraw', tooLate);
  await expect(phone.toast).toContainText(
    'Approved by Ada Example. Families can see it',
  );
  await expect(tooLate.getByRole('button')).toHaveCount(0);

  await phone.tap('Withdraw', inTime);
  await expect(inTime).toContainText('Withdrawn');
  await expect(inTime.getByRole('button')).toHaveText(['Edit and resend']);
  expect(await admin.readAll('/messages?view=review', 'after')).toEqual([]);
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

  await phone.reopen();
  await phone.openPending('My messages');
  const original = phone.card('Reason: Wrong family');
  await expect(original).toContainText('Resent');
  await expect(phone.button('Edit and resend', original)).toBeHidden();
  const reviewer = await phoneOf(STAFF.admin);
  await reviewer.openPending('Pending review');
  await expect(reviewer.card()).toContainText('Earlier reason: Wrong family');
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

test('a rejection that arrives far down the open list has a way to it', async ({
  home,
  phoneOf,
}) => {
  const author = await home.api(STAFF.regular);
  const { id } = await author.send({ text: 'The oldest' });
  for (let number = 1; number <= 8; number++)
    await author.send({ text: `Later ${number}.` });
  const phone = await phoneOf(STAFF.regular);
  await phone.page.clock.install();
  await phone.page.reload();
  await phone.go('Pending');
  await expect(phone.card().first()).toContainText('Later 8.');

  await (await home.api(STAFF.admin)).reject(id, { reason: 'Wrong day' });
  await phone.page.clock.fastForward(31_000);
  await phone.tap('Show 1 message that was turned down');
  await expect(phone.text('Reason: Wrong day')).toBeInViewport();
  await expect(phone.tab('My messages')).toHaveAccessibleName('My messages');
});
