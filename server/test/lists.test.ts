import { messageRow, RESIDENTS } from './support/fixtures';
import { homeForEachTest, idsOf, invalid } from './support/suite';

const home = homeForEachTest();
const { familyId } = RESIDENTS.anna;

/** Stores messages of which each three share a time, and returns their ids, oldest first. */
async function addSeries(count: number, fields = {}): Promise<string[]> {
  const rows = Array.from({ length: count }, (_, index) => {
    const time = new Date(
      Date.UTC(2020, 0, 1 + Math.floor(index / 3)),
    ).toISOString();
    return messageRow({ publishedAt: time, ...fields, submittedAt: time });
  });
  await home.standIn.addMessages(rows);
  const key = row => row.submittedAt + row.id;
  return idsOf(rows.sort((a, b) => (key(a) < key(b) ? -1 : 1)));
}

test('each wall holds its own published messages and nothing else', async () => {
  const toAll = messageRow();
  const toAnna = messageRow({ familyId });
  const hidden = ['pending_review', 'rejected', 'removed'].flatMap(status =>
    [null, familyId].map(familyId => messageRow({ status, familyId } as never)),
  );
  await home.standIn.addMessages([
    toAll,
    toAnna,
    ...hidden,
    messageRow({ settingId: 'willow' }),
  ]);

  expect(idsOf(await home.admin.readAll('/walls/community'))).toEqual([
    toAll.id,
  ]);
  expect(await home.admin.readAll(`/walls/family/${familyId}`)).toMatchObject([
    { id: toAnna.id, recipient: { name: 'Anna Sample' } },
  ]);
  expect(
    (await home.admin.get(`/walls/family/${RESIDENTS.bert.familyId}`)).body,
  ).toEqual({
    items: [],
    next: null,
  });
});

describe.each([
  ['/walls/community', {}],
  [`/walls/family/${familyId}`, { familyId }],
])('%s', (wall, fields) => {
  test('comes newest first, 20 a page, by cursor or by number', async () => {
    const newestFirst = (await addSeries(40, fields)).reverse();
    expect(idsOf(await home.regular.readAll(wall))).toEqual(newestFirst);

    const page = async (number: number) =>
      (await home.regular.get(`${wall}?page=${number}`)).body;
    expect(idsOf((await page(1)).items)).toEqual(newestFirst.slice(0, 20));
    expect(idsOf((await page(2)).items)).toEqual(newestFirst.slice(20));
    expect((await page(2)).next).toBeNull();
    expect(await page(999_999_999)).toEqual({ items: [], next: null });
  });

  test('repeats and skips nothing when posts come and go between pages', async () => {
    const newestFirst = (await addSeries(30, fields)).reverse();
    const { next } = (await home.regular.get(wall)).body;
    await home.admin.send(fields);
    await home.admin.remove(newestFirst[19]);
    await home.admin.remove(newestFirst[0]);
    const { items } = (await home.regular.get(`${wall}?before=${next}`)).body;
    expect(idsOf(items)).toEqual(newestFirst.slice(20));
    expect(
      await home.regular.get(`${wall}?before=${next}&page=2`),
    ).toMatchObject(invalid('page'));
  });
});

test("a wall goes by the time of approval, not by the phone's clock", async () => {
  const early = messageRow({
    status: 'pending_review',
    publishedAt: null,
    submittedAt: '2019-01-01T00:00:00.000Z',
  });
  const fromTheFuture = messageRow({ createdAt: '2999-01-01T00:00:00.000Z' });
  await home.standIn.addMessages([early, fromTheFuture]);
  await home.admin.approve(early.id);
  expect(idsOf(await home.admin.readAll('/walls/community'))).toEqual([
    early.id,
    fromTheFuture.id,
  ]);
});

test("the review queue is the setting's pending messages, oldest first", async () => {
  const pending = { status: 'pending_review', publishedAt: null };
  const oldestFirst = await addSeries(45, { ...pending, familyId });
  await addSeries(2, { ...pending, settingId: 'willow' });
  await addSeries(2);
  const queue = await home.admin.readAll('/messages?view=review', 'after');
  expect(idsOf(queue)).toEqual(oldestFirst);
  expect(queue.every(message => message.recipient.id === 'anna')).toBe(true);
});

test("one's own messages are those of this setting in any status, newest first", async () => {
  const oldestFirst = await addSeries(25, {
    authorId: 'bo',
    status: 'rejected',
  });
  await addSeries(2, { authorId: 'bo', settingId: 'willow' });
  await addSeries(2);
  const toBert = await home.inBoth.send({ familyId: RESIDENTS.bert.familyId });
  const own = await home.inBoth.readAll('/messages?view=mine');
  expect(idsOf(own)).toEqual([toBert.id, ...oldestFirst.reverse()]);
  expect(own.slice(0, 2).map(message => message.recipient?.id)).toEqual([
    'bert',
    undefined,
  ]);
});

test("the handled list has all the setting's walls and refusals, latest action first", async () => {
  const oldestFirst = await addSeries(25, { familyId });
  await addSeries(2, { settingId: 'willow' });
  await addSeries(2, { status: 'pending_review', publishedAt: null });
  const rejected = messageRow({
    status: 'rejected',
    publishedAt: null,
    handledAt: '2021-01-01T00:00:00.000Z',
  });
  await home.standIn.addMessages([rejected]);
  const removedId = oldestFirst.shift();
  await home.secondAdmin.remove(removedId);

  const handled = await home.admin.readAll('/messages?view=handled');
  expect(idsOf(handled)).toEqual([
    removedId,
    rejected.id,
    ...oldestFirst.reverse(),
  ]);
  expect(handled[0]).toMatchObject({
    handledByName: 'Ben Example',
    recipient: { name: 'Anna Sample' },
  });
});

test("an administrator's own post counts as handled when it is sent", async () => {
  const post = await home.admin.send();
  expect(post).toMatchObject({ handledAt: post.publishedAt, handledBy: null });
  expect(await home.admin.readAll('/messages?view=handled')).toEqual([post]);
});

test('a wall gives each post exactly as `GET /messages/:id` does, whatever its text', async () => {
  const text = '"Quoted" \\ \u0001\t\n\u2028 🙂 </script> [1, {"a": null}]';
  for (const fields of [{}, { familyId }]) {
    const media = [await home.regular.upload()];
    const { id } = await home.regular.send({ ...fields, text, media });
    await home.admin.approve(id);
    const wall = fields.familyId ? `family/${familyId}` : 'community';
    expect(await home.admin.readAll(`/walls/${wall}`)).toEqual([
      (await home.admin.get(`/messages/${id}`)).body,
    ]);
  }
});
