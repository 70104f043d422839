import { expect, RESIDENTS, STAFF, test } from './support/test';

test('Handled is searched by text, author and resident, and History says that a photo was taken out', async ({
  home,
  phoneOf,
}) => {
  const author = await home.api(STAFF.regular);
  const colleague = await home.api(STAFF.secondAdmin);
  const { id } = await author.send({
    text: 'A walk by the lake',
    familyId: RESIDENTS.anna.familyId,
    media: [await author.upload()],
  });
  await colleague.edit(id, { media: [] });
  await colleague.approve(id);
  for (let number = 1; number <= 21; number++)
    await colleague.send({ text: `Post ${number}.` });
  const phone = await phoneOf(STAFF.admin);
  await phone.go('Pending');
  await phone.tap('Handled');
  await expect(phone.card('Post 21.')).toBeVisible();

  const search = phone.field('Search messages');
  await search.fill('pond');
  await expect(phone.text('No message found')).toBeVisible();
  await search.fill('lake rita anna');
  await expect(phone.card()).toHaveText([/Written by Rita Example.*lake/]);
  await expect(search).toBeFocused();
  await phone.page.getByRole('button', { name: /History/ }).click();
  await expect(phone.card()).toContainText(/Edited by Ben.*1 photo taken out/);

  await search.clear();
  await expect(phone.card().first()).toContainText('Post 21.');
});

test('after its first request has failed, Handled is in order and has no gap', async ({
  home,
  phoneOf,
}) => {
  const colleague = await home.api(STAFF.secondAdmin);
  const post = (number: number) => colleague.send({ text: `Post ${number}.` });
  for (let number = 1; number <= 20; number++) await post(number);
  const phone = await phoneOf(STAFF.admin, {
    viewport: { width: 390, height: 9000 },
  });
  await phone.go('Pending');
  await phone.tap('Handled');
  await expect(phone.card('Post 20.')).toBeVisible();
  await phone.tap('Waiting');

  for (let number = 21; number <= 50; number++) await post(number);
  await phone.setNetwork('none');
  await phone.tap('Handled');
  await expect(phone.card().first()).toContainText('Post 20.');
  await expect(phone.text('Last updated')).toBeVisible();
  await phone.setNetwork('wifi');
  await expect(phone.card()).toContainText(
    Array.from({ length: 50 }, (_, age) => `Post ${50 - age}.`),
  );
});

test('a demoted administrator’s device keeps nothing of the review queue', async ({
  home,
  phoneOf,
}) => {
  await (await home.api(STAFF.regular)).send({ text: 'Not yet approved' });
  const phone = await phoneOf(STAFF.admin);
  await phone.page.clock.install();
  await phone.page.reload();
  const stored = () => phone.page.evaluate(() => JSON.stringify(localStorage));
  await phone.go('Pending');
  await expect.poll(stored).toContain('Not yet approved');
  await phone.tab('My messages').click();

  const { email } = STAFF.admin;
  await home.admin(
    'member',
    'set',
    '--email',
    email,
    '--setting',
    'maple',
    '--role',
    'regular',
  );
  await phone.page.clock.fastForward(31_000);
  await expect(phone.tab('Pending review')).toBeHidden();
  await (await home.api(STAFF.admin)).send({ text: 'Her own' });
  await phone.go('Pending');
  await expect.poll(stored).toContain('Her own');
  expect(await stored()).not.toContain('Not yet approved');
});
