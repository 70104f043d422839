import { FeedKeyService } from '../src/access/feed-key.service';
import { setFeedPaused } from '../src/database/feed-pause';
import { HttpCaller } from './support/caller';
import { messageRow, RESIDENTS } from './support/fixtures';
import { homeForEachTest, idsOf, invalid, refused } from './support/suite';
import { eventually } from './support/waiting';

const home = homeForEachTest();
const { anna, bert } = RESIDENTS;
const keys = () => home.standIn.app.get(FeedKeyService);

async function familyOf({ familyCode }, settingId = 'maple') {
  return new HttpCaller(home.standIn.url, {
    Authorization: `Bearer ${await keys().create(settingId)}`,
    'X-Family-Code': familyCode,
  });
}

async function postWithPhoto(author, familyId: string | null = null) {
  return author.send({ familyId, media: [await author.upload()] });
}

/** Which of the posts the family gets on its wall, and of which it gets the photo. */
async function expectShown(family: HttpCaller, shown, hidden) {
  expect(idsOf(await family.readAll('/family/wall')).sort()).toEqual(
    idsOf(shown).sort(),
  );
  for (const post of [...shown, ...hidden])
    for (const query of ['', '?size=thumb']) {
      const { status } = await family.get(
        `/family/media/${post.media[0].path}${query}`,
      );
      expect(status).toBe(shown.includes(post) ? 200 : 404);
    }
}

test('a family gets what is published for all or for itself, and no other post or photo', async () => {
  const shown = [];
  const hidden = [
    await postWithPhoto(home.admin, bert.familyId),
    await postWithPhoto(home.willowAdmin),
    { media: [await home.admin.upload()] },
  ];
  for (const familyId of [null, anna.familyId]) {
    const pending = () => postWithPhoto(home.regular, familyId);
    const published = () => postWithPhoto(home.admin, familyId);
    shown.push((await home.admin.approve((await pending()).id)).body);
    hidden.push(
      await pending(),
      (await home.admin.reject((await pending()).id)).body,
      (await home.admin.remove((await published()).id)).body,
    );
  }
  await expectShown(await familyOf(anna), shown, hidden);
  await expectShown(
    await familyOf(RESIDENTS.withoutFamily),
    [shown[0]],
    [shown[1], ...hidden],
  );
});

test('a post has nothing that is for staff only', async () => {
  const { id } = await home.regular.send({ familyId: anna.familyId });
  await home.admin.edit(id, { text: 'Edited' });
  await home.admin.approve(id);
  const [post] = await (await familyOf(anna)).readAll('/family/wall');
  expect(post).toEqual({
    id,
    settingId: 'maple',
    authorName: 'Rita Example',
    kind: 'personal',
    familyId: anna.familyId,
    text: 'Edited',
    media: [],
    status: 'published',
    createdAt: expect.any(String),
    submittedAt: expect.any(String),
    publishedAt: expect.any(String),
    editedAt: expect.any(String),
  });
});

test('both kinds come as one list, newest first, in pages of 20', async () => {
  const rows = Array.from({ length: 70 }, (_, day) =>
    messageRow({
      publishedAt: new Date(Date.UTC(2020, 0, 1 + day)).toISOString(),
      familyId: day > 45 || day % 3 === 0 ? anna.familyId : null,
    }),
  );
  await home.standIn.addMessages(rows);
  const family = await familyOf(anna);
  expect((await family.get('/family/wall')).body.items).toHaveLength(20);
  expect(idsOf(await family.readAll('/family/wall'))).toEqual(
    idsOf(rows).reverse(),
  );
});

test("a deactivated resident's code gives nothing later, whatever cursor is sent", async () => {
  const before = [
    await postWithPhoto(home.admin),
    await postWithPhoto(home.admin, anna.familyId),
  ];
  await eventually(() => new Date().toISOString() > before[1].publishedAt);
  await home.standIn.setResidentStatus('anna', 'deactivated');
  const after = await postWithPhoto(home.admin);
  const family = await familyOf(anna);
  await expectShown(family, before, [after]);

  const cursor = Buffer.from(`2999-01-01T00:00:00.000Z ${after.id}`).toString(
    'base64url',
  );
  expect(
    (await family.get(`/family/wall?before=${cursor}`)).body.items,
  ).toHaveLength(2);
});

test("a key opens only its own setting's codes", async () => {
  const wallOf = async (resident, settingId?: string) =>
    (await familyOf(resident, settingId)).get('/family/wall');
  expect(await wallOf(anna, 'willow')).toMatchObject(refused('not_found'));
  expect(await wallOf({ familyCode: 'UNKNOWN2' })).toMatchObject(
    refused('not_found'),
  );
  expect(await wallOf({ familyCode: '' })).toMatchObject(
    invalid('X-Family-Code'),
  );
});

test('keys are stored hashed, and revoked setting by setting', async () => {
  const [inMaple, inWillow] = [
    await familyOf(anna),
    await familyOf(RESIDENTS.inWillow, 'willow'),
  ];
  const stored = await home.standIn.database.read
    .selectFrom('feedKeys')
    .selectAll()
    .execute();
  expect(JSON.stringify(stored)).not.toContain(
    inMaple.headers.Authorization.slice(-20),
  );

  expect(await keys().revokeAll('maple')).toBe(1);
  expect(await inMaple.get('/family/wall')).toMatchObject(
    refused('signed_out'),
  );
  expect((await inWillow.get('/family/wall')).status).toBe(200);
});

test('while it is paused, the feed gives nothing, and the log and /me say so', async () => {
  const pause = (paused: boolean) =>
    home.standIn.database.write(tx => setFeedPaused(tx, paused));
  const family = await familyOf(anna);
  const post = await postWithPhoto(home.admin);
  await pause(true);
  try {
    for (const path of ['wall', `media/${post.media[0].path}`])
      expect(await family.get(`/family/${path}`)).toMatchObject(
        refused('unavailable'),
      );
    expect(home.standIn.logLines.join()).toContain('families see nothing');
    expect((await home.admin.get('/me')).body.memberships).toMatchObject([
      { feedPaused: true },
    ]);
  } finally {
    await pause(false);
  }
  await expectShown(family, [post], []);
});

test("an erased resident's family has no wall and gets no message", async () => {
  const family = await familyOf(anna);
  const { familyId } = anna;
  await home.standIn.changeResident('anna', { erasedAt: '2020-01-01' });
  for (const reply of [
    await family.get('/family/wall'),
    await home.admin.get(`/walls/family/${familyId}`),
    await home.admin.post('/messages', home.admin.draft({ familyId })),
  ])
    expect(reply).toMatchObject(refused('not_found'));
});
