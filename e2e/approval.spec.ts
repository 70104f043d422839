import { readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { canvas, plainPhotos } from './support/photos';
import { expect, RESIDENTS, STAFF, test } from './support/test';

const CHANGED = 'Changed by someone else. Please read it again';

test('someone who was rejecting learns that the post is live, and removes it', async ({
  home,
  phoneOf,
}) => {
  const author = await home.api(STAFF.regular);
  const { id } = await author.send({ text: 'Quiz night' });
  const phone = await phoneOf(STAFF.admin);
  await phone.openPending('Pending review');

  await phone.tap('Reject');
  await phone.field('Reason (optional)').fill('It is cancelled');
  await (await home.api(STAFF.secondAdmin)).approve(id);
  await phone.tap('Reject', phone.dialog);
  await expect(phone.toast).toContainText(
    'Already handled. Approved by Ben Example. Families can see it',
  );

  await phone.tap('Remove', phone.card('Approved by Ben Example'));
  await expect(phone.field('Reason (optional)')).toHaveValue('It is cancelled');
  await phone.tap('Remove', phone.dialog);
  await expect(phone.card('Quiz night')).toContainText(
    'Removed by Ada Example',
  );
  expect(await author.readAll('/messages?view=mine')).toMatchObject([
    { status: 'removed', removeReason: 'It is cancelled' },
  ]);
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

test('after a lost reply the app finds out that the verdict stood', async ({
  home,
  phoneOf,
}) => {
  await (await home.api(STAFF.regular)).send();
  const phone = await phoneOf(STAFF.admin);
  await phone.openPending('Pending review');
  await phone.route('**/approve', route =>
    route.fetch().then(() => route.abort()),
  );
  await phone.tap('Approve');
  await expect(phone.toast).toHaveText(/Published/);
  await expect(phone.text('Nothing waiting')).toBeVisible();
});

test('Approve waits for whole photos, names who must not be in them, and is off where the server would refuse', async ({
  home,
  phoneOf,
}) => {
  const author = await home.api(STAFF.regular);
  const wide = await canvas('red', 1200, 400).jpeg().toBuffer();
  const media = [await author.upload(wide), await author.upload(wide)];
  await author.send({ text: 'Group photo', media });
  await author.send({ text: 'For Anna', familyId: RESIDENTS.anna.familyId });
  await home.admin(
    'resident',
    'set',
    '--id',
    'bert',
    '--photo-consent',
    'none',
  );
  const phone = await phoneOf(STAFF.admin);
  await phone.page.clock.install();
  await phone.page.reload();
  await phone.route('**/media/**', route =>
    route
      .fetch()
      .then(response => route.fulfill({ response, body: '', status: 500 })),
  );
  await phone.openPending('Pending review');

  const group = phone.card('Group photo');
  await group.getByRole('button', { name: /must not be in photos/ }).click();
  await expect(phone.text('Bert Sample')).toBeVisible();
  await expect(group).toContainText('A photo has not loaded yet');
  await expect(group.getByRole('img', { name: /not available/ })).toHaveCount(
    2,
  );
  await expect(phone.button('Reject', group)).toBeEnabled();
  await expect(phone.button('Approve', group)).toBeDisabled();
  await phone.context.unroute('**/media/**');
  await phone.page.clock.fastForward(31_000);
  await expect(phone.button('Approve', group)).toBeEnabled();
  await expect(group.locator('[style*="background-image"]').last()).toHaveCSS(
    'background-size',
    'contain',
  );

  await home.admin(
    'resident',
    'set',
    '--id',
    'anna',
    '--status',
    'deactivated',
  );
  const personal = phone.card('For Anna');
  await phone.tap('Approve', personal);
  await expect(personal).toContainText('Resident deactivated');
  await expect(phone.button('Approve', personal)).toBeDisabled();
  await expect(phone.button('Reject', personal)).toBeEnabled();
});

test('a post to the wrong family is gone in four taps, and Handled shows its history', async ({
  home,
  phoneOf,
}) => {
  const author = await home.api(STAFF.regular);
  const colleague = await home.api(STAFF.secondAdmin);
  await colleague.reject((await author.send({ text: 'Too early' })).id, {
    reason: 'Wait for the date',
  });
  const { familyId } = RESIDENTS.anna;
  const { id } = await author.send({ text: 'Bert slept wel', familyId });
  await colleague.edit(id, { text: 'Bert slept well' });
  await colleague.approve(id);
  const phone = await phoneOf(STAFF.admin);

  await phone.go('Pending');
  await phone.tap('Handled');
  await expect(phone.card()).toHaveText([
    /Published.*Approved by Ben Example.*Anna Sample · Room 2.*Edit.*Remove/,
    /Rejected by Ben Example.*All families.*Reason: Wait for the date$/,
  ]);
  await phone.tap('Remove');
  await phone.tap('Remove', phone.dialog);
  const card = phone.card('Bert slept well');
  await expect(card).toContainText('Removed by Ada Example');
  expect(await author.readAll(`/walls/family/${familyId}`)).toEqual([]);

  await card.getByRole('button', { name: /History/ }).click();
  await expect(card).toContainText(
    new RegExp(
      `Sent by Rita.*Edited by Ben.*Text before: Bert slept wel.*Approved by Ben.*Removed by Ada.*${id}`,
    ),
  );
});

test('Remove spares a post that a colleague has just corrected', async ({
  home,
  phoneOf,
}) => {
  const colleague = await home.api(STAFF.secondAdmin);
  const { id } = await colleague.send({ text: 'Concert at 3' });
  const phone = await phoneOf(STAFF.admin);
  await phone.go('Community wall');
  await phone.tap('More actions');
  await phone.tap('Remove');
  await colleague.edit(id, { text: 'Concert at 4' });
  await phone.tap('Remove', phone.dialog);

  await expect(phone.toast).toContainText(CHANGED);
  await expect(phone.card('Concert at 4')).toBeVisible();
  expect(await colleague.readAll('/walls/community')).toHaveLength(1);
});

test('late news says when it was written, in review and on the wall, unless the clock was impossible', async ({
  home,
  phoneOf,
}) => {
  const author = await home.api(STAFF.regular);
  const written = new Date(Date.now() - 3 * 24 * 3600_000);
  await author.send({ text: 'We baked', createdAt: written.toISOString() });
  await author.send({
    text: 'Bad clock',
    createdAt: '2001-01-01T00:00:00.000Z',
  });
  const day = written.toLocaleString('en-GB', {
    day: 'numeric',
    month: 'long',
  });
  const phone = await phoneOf(STAFF.admin);
  const expectDates = async () => {
    await expect(phone.card('We baked')).toContainText(`Written ${day}`);
    await expect(phone.card('Bad clock')).not.toContainText(
      /Written \d|days ago/,
    );
  };

  await phone.openPending('Pending review');
  await expectDates();
  for (const text of ['We baked', 'Bad clock'])
    await phone.tap('Approve', phone.card(text));
  await expect(phone.text('Nothing waiting')).toBeVisible();
  await phone.back();
  await phone.go('Community wall');
  await expectDates();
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

test('a card says why it cannot be approved, and whom its text names', async ({
  home,
  phoneOf,
}) => {
  const author = await home.api(STAFF.regular);
  const { familyId } = RESIDENTS.anna;
  await author.send({ text: 'Bert slept well', familyId });
  await author.send({ text: 'Lost photo', media: [await author.upload()] });
  const { id, settingId, firstName, lastName, status } = RESIDENTS.anna;
  await home.import({
    residents: [
      { id, settingId, firstName, lastName, status, familyId: 'another' },
    ],
    families: [{ id: 'another', residentId: id, memberNames: [] }],
  });
  const photos = join(home.storage.dataDir, 'photos');
  for (const file of readdirSync(photos, { recursive: true, encoding: 'utf8' }))
    if (file.endsWith('.jpg')) rmSync(join(photos, file));
  const phone = await phoneOf(STAFF.admin);
  await phone.go('Pending');

  await expect(phone.card()).toHaveText([
    /This text names Bert Sample, not Anna.*no longer linked.*Reject the/,
    /A photo is missing on the server. Tap Edit/,
  ]);
  for (const approve of await phone.button('Approve').all()) {
    await expect(approve).toBeDisabled();
    await expect(approve).not.toHaveAttribute('aria-busy', 'true');
  }
});

test('once consent is withdrawn, an open edit offers no photos and the post says that its own are withheld', async ({
  home,
  phoneOf,
}) => {
  const colleague = await home.api(STAFF.secondAdmin);
  const { familyId } = RESIDENTS.anna;
  await colleague.send({ familyId, media: [await colleague.upload()] });
  const phone = await phoneOf(STAFF.admin);
  await phone.page.clock.install();
  await phone.page.reload();
  await phone.go('Pending');
  await phone.tap('Handled');
  await phone.tap('Edit');
  await expect(phone.button('Camera')).toBeVisible();

  await home.admin(
    'resident',
    'set',
    '--id',
    'anna',
    '--photo-consent',
    'none',
  );
  await phone.page.clock.fastForward(31_000);
  await expect(phone.button('Camera')).toBeHidden();
  await phone.back();
  await expect(phone.card()).toContainText('Photos withheld');
});
