import { expect, STAFF, test } from './support/test';

test('an urgent message goes first in Waiting, without moving the list that is being read', async ({
  home,
  phoneOf,
}) => {
  const author = await home.api(STAFF.regular);
  for (const text of ['Baking', 'Bingo', 'Outbreak'])
    await author.send({ text });
  const reviewer = await phoneOf(STAFF.admin);
  await reviewer.page.clock.install();
  await reviewer.page.reload();
  await reviewer.go('Pending');
  const urgent = reviewer.card('Outbreak');
  const place = await urgent.boundingBox();

  const carer = await phoneOf(STAFF.regular);
  await carer.go('Pending');
  await carer.tap('Mark urgent', carer.card('Outbreak'));
  await expect(carer.card('Outbreak')).toContainText(
    /Waiting for approval.*no e-mail set up.*please telephone/,
  );
  await expect(carer.button('Mark urgent')).toHaveCount(2);

  await reviewer.page.clock.fastForward(31_000);
  await expect(urgent).toContainText('Urgent');
  expect(await urgent.boundingBox()).toEqual(place);
  await reviewer.tap('Show 1 urgent message');
  await expect(reviewer.card()).toHaveText([/Outbreak/, /Baking/, /Bingo/]);
  await expect(reviewer.button('Show 1 urgent message')).toBeHidden();
  expect(await author.readAll('/walls/community')).toEqual([]);
});
