import sharp from 'sharp';
import {
  coloursAt,
  newestWallPhotos,
  plainPhotos,
  QUADRANTS,
} from './support/photos';
import { expect, RESIDENTS, SETTINGS, STAFF, test } from './support/test';

test('1. Administrator publishes to the community wall', async ({
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.admin);
  await phone.go('Community wall');
  await expect(phone.text('No messages yet')).toBeVisible();
  await phone.back();

  await phone.go('Message to all');
  await expect(phone.button('Publish')).toBeDisabled();
  await phone.field('Message').fill('Songs in the lounge');
  await phone.pick('Camera', await plainPhotos('red'));
  await phone.tap('Publish');
  await expect(phone.toast).toHaveText(/Published/);

  await phone.go('Community wall');
  await expect(
    phone.card('Songs in the lounge').getByRole('img', { name: 'Photo 1' }),
  ).toBeAttached();
  await phone.tap('Photo 1');
  await expect(
    phone.dialog.getByRole('img', { name: 'Photo 1 of 1' }),
  ).toHaveJSProperty('naturalWidth', 800);
});

test('2. Contributor’s post waits for approval', async ({ phoneOf }) => {
  const author = await phoneOf(STAFF.contributor);
  await author.write('Baking day', { photos: await plainPhotos('blue') });
  await author.tap('Submit for approval');
  await expect(author.toast).toHaveText(/Sent for approval/);
  await author.go('Community wall');
  await expect(author.text('No messages yet')).toBeVisible();

  const admin = await phoneOf(STAFF.admin);
  await admin.go('Pending, 1 to review');
  await expect(admin.card('Baking day')).toContainText(
    STAFF.contributor.displayName,
  );
  await admin.tap('Approve');
  await expect(admin.text('Nothing waiting')).toBeVisible();

  await author.tap('Refresh');
  await expect(author.card('Baking day').getByRole('img')).toBeAttached();
});

test('3. Administrator edits and approves', async ({ home, phoneOf }) => {
  const author = await home.api(STAFF.regular);
  await author.send({ text: 'Tea at tree' });
  const admin = await phoneOf(STAFF.admin);
  await admin.openPending('Pending review');
  await admin.tap('Edit');
  await admin.field('Message').fill('Tea at three');
  await admin.tap('Save changes');
  await admin.tap('Approve', admin.card('Tea at three'));
  await expect(admin.text('Nothing waiting')).toBeVisible();

  await admin.back();
  await admin.go('Community wall');
  await expect(admin.card('Tea at three')).toContainText('Edited');
  expect(await author.readAll('/walls/community')).toMatchObject([
    {
      text: 'Tea at three',
      authorId: STAFF.regular.id,
      editedBy: STAFF.admin.id,
    },
  ]);
});

test('4. Rejected message stays off the wall', async ({ home, phoneOf }) => {
  const api = await home.api(STAFF.regular);
  const { id } = await api.send({ text: 'A blurred photo' });
  const admin = await phoneOf(STAFF.admin);
  await admin.openPending('Pending review');
  await admin.tap('Reject');
  await admin.field('Reason (optional)').fill('Please take it again');
  await admin.tap('Reject', admin.dialog);
  await expect(admin.text('Nothing waiting')).toBeVisible();

  expect((await api.get(`/messages/${id}`)).body.status).toBe('rejected');
  expect(await api.readAll('/walls/community')).toEqual([]);
  const author = await phoneOf(STAFF.regular);
  await author.go('1 not delivered');
  await expect(author.card('A blurred photo')).toContainText(
    'Please take it again',
  );
  await expect(author.tab('My messages')).toHaveAccessibleName('My messages');
  await author.back();
  await expect(author.text('not delivered')).toHaveCount(0);
});

for (const reopened of [false, true])
  test(`5. Offline message sends on Wi-Fi${reopened ? ', after the page was closed' : ''}`, async ({
    home,
    phoneOf,
  }) => {
    const phone = await phoneOf(STAFF.regular);
    await phone.installed();
    await phone.setNetwork('none');
    await expect(phone.text('You are offline')).toBeVisible();
    await phone.send('A walk to the pond', {
      to: 'Anna Sample',
      photos: await plainPhotos('green'),
    });
    await expect(phone.toast).toHaveText(/Saved — will send on Wi-Fi/);
    if (reopened) await phone.reopen();

    await expect(phone.entry('1 unsent')).toBeVisible();
    await phone.openPending('Awaiting connection');
    await expect(phone.card('A walk to the pond')).toContainText('Anna Sample');
    await expect(
      phone.card().getByRole('img', { name: 'Photo 1' }),
    ).toBeAttached();

    await phone.setNetwork('wifi');
    await expect(phone.toast).toHaveText(/Sent for approval/);
    await expect(phone.text('Nothing waiting')).toBeVisible();
    const admin = await home.api(STAFF.admin);
    expect(await admin.readAll('/messages?view=review', 'after')).toMatchObject(
      [
        {
          status: 'pending_review',
          familyId: RESIDENTS.anna.familyId,
          media: [{ width: 800 }],
        },
      ],
    );
  });

test('6. Personal message reaches one family only', async ({ phoneOf }) => {
  const phone = await phoneOf(STAFF.admin);
  await phone.send('Anna won at cards', { to: 'Anna Sample' });
  await phone.go('Residents', 'Anna Sample', 'Family wall');
  await expect(phone.card('Anna won at cards')).toBeVisible();

  await phone.back(2);
  await phone.go('Bert Sample', 'Family wall');
  await expect(phone.text('No messages yet')).toBeVisible();
  await phone.back(3);
  await phone.go('Community wall');
  await expect(phone.text('No messages yet')).toBeVisible();
});

test('7. Collage is saved as one image', async ({ home, phoneOf }) => {
  const phone = await phoneOf(STAFF.admin);
  await phone.go('Message to all');
  await phone.pick(
    'Collage',
    await plainPhotos('red', 'green', 'blue', 'yellow'),
  );
  const board = phone.page.getByTestId('collage-board');
  await expect(board.getByRole('img')).toHaveCount(4);

  const { x, y, width, height } = await board.boundingBox();
  await phone.page.mouse.move(x + width * 0.25, y + height * 0.25);
  await phone.page.mouse.down();
  await phone.page.mouse.move(x + width * 0.75, y + height * 0.75, {
    steps: 12,
  });
  await phone.page.mouse.up();
  await phone.tap('Use collage');
  await phone.tap('Publish');
  await expect(phone.toast).toHaveText(/Published/);

  const photos = await newestWallPhotos(await home.api(STAFF.admin));
  expect(photos).toMatchObject([
    { isCollage: true, width: 2048, height: 1536 },
  ]);
  expect(await sharp(photos[0].jpeg).metadata()).toMatchObject({
    format: 'jpeg',
    width: 2048,
  });
  expect(await coloursAt(photos[0].jpeg, QUADRANTS)).toEqual([
    'yellow',
    'green',
    'blue',
    'red',
  ]);
});

test('8. Switching care settings', async ({ home, phoneOf }) => {
  await (await home.api(STAFF.admin)).send({ text: 'Maple news' });
  await (
    await home.api(STAFF.willowAdmin, 'willow')
  ).send({ text: 'Willow news' });
  const phone = await phoneOf(STAFF.inBoth);

  let release;
  const late = new Promise(resolve => (release = resolve));
  await phone.route(/\/(walls|residents)/, async route => {
    if (route.request().headers()['x-setting-id'] === 'maple') await late;
    await route.continue();
  });
  await phone.go(SETTINGS.maple.name, 'Community wall');
  await phone.back();
  await phone.switchSetting(SETTINGS.willow.name);
  await expect(phone.entry('Community profile')).toBeVisible();
  await phone.go('Community wall');
  await expect(phone.card('Willow news')).toBeVisible();

  const lateReply = phone.page.waitForResponse(/walls/);
  release();
  expect(await (await lateReply).text()).toContain('Maple news');
  await expect(phone.card()).toHaveText([/Willow news/]);
  await phone.back();
  await phone.go('Residents');
  await expect(phone.text(/Sample$/)).toHaveText(['Wilma Sample']);

  await phone.reopen();
  await expect(phone.entry(SETTINGS.willow.name)).toHaveAccessibleName(
    /Switch care setting/,
  );
});

test('9. Resident filter and family code sharing', async ({ phoneOf }) => {
  const phone = await phoneOf(STAFF.regular);
  await phone.page.evaluate(
    'navigator.share = async shared => { window.shared = shared }; undefined',
  );
  await phone.go('Residents');
  await expect(phone.text(/Sample$/)).toHaveText([
    'Anna Sample',
    'Bert Sample',
    'Noel Sample',
  ]);
  await phone.tap('Deactivated');
  await expect(phone.text(/Sample$/)).toHaveText(['Dora Sample']);

  await phone.tap('Active');
  await phone.go('Anna Sample');
  await phone.tap('Share');
  await expect
    .poll(() => phone.page.evaluate('window.shared?.text'))
    .toContain(RESIDENTS.anna.familyCode);
  await expect(phone.page.getByRole('textbox')).toHaveCount(0);
  await expect(
    phone.page.getByRole('button', { name: /edit|save|delete/i }),
  ).toHaveCount(0);
});

test('10. Role-based dashboard', async ({ home, phoneOf }) => {
  const phone = await phoneOf(STAFF.regular);
  for (const tile of [
    'Message to all',
    'Personal message',
    'Pending',
    'Community wall',
    'Residents',
  ])
    await expect(phone.button(tile)).toBeVisible();
  await expect(phone.entry('Community profile')).toHaveCount(0);
  await phone.go('Pending');
  await expect(phone.page.getByRole('tab')).toHaveText([
    /Awaiting connection/,
    /My messages/,
  ]);

  const { id } = await (await home.api(STAFF.admin)).send();
  const regular = await home.api(STAFF.regular);
  expect((await regular.edit(id, { text: 'Mine now' })).status).toBe(403);
});

test('11. Administrator removes a wall post', async ({ home, phoneOf }) => {
  const api = await home.api(STAFF.admin);
  await api.send({ text: 'Stays up' });
  await api.send({ text: 'Wrong date' });
  const phone = await phoneOf(STAFF.admin);
  await phone.go('Community wall');
  await phone.tap('More actions', phone.card('Wrong date'));
  await phone.tap('Remove');
  await phone.tap('Cancel');
  expect(await api.readAll('/walls/community')).toHaveLength(2);

  await phone.tap('Remove');
  await phone.tap('Remove', phone.dialog);
  await expect(phone.toast).toHaveText(/Removed/);
  await phone.tap('Refresh');
  await expect(phone.card()).toHaveText([/Stays up/]);
});
