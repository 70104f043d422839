import { arePhotosWithheld } from '@care/contract';
import { FeedKeyService } from '../src/access/feed-key.service';
import { BackgroundWork } from '../src/common/background-work';
import { DAY, HOUR, MINUTE, timestamp } from '../src/common/time';
import { setFeedPaused } from '../src/database/feed-pause';
import { recordDepartures } from '../src/residents/departures';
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

test("while consent is none, a family's own posts have no photos, and nothing is deleted", async () => {
  const { familyId } = anna;
  const toAll = await postWithPhoto(home.admin);
  const withText = await postWithPhoto(home.admin, familyId);
  const media = [await home.admin.upload()];
  const photoOnly = await home.admin.send({ familyId, text: ' \u200b', media });
  const family = await familyOf(anna);

  await home.standIn.changeResident('anna', { photoConsent: 'none' });
  const wall = await family.readAll('/family/wall');
  expect(Object.fromEntries(wall.map(post => [post.id, post.media]))).toEqual({
    [toAll.id]: toAll.media,
    [withText.id]: [],
  });
  for (const { media } of [withText, photoOnly])
    expect((await family.get(`/family/media/${media[0].path}`)).status).toBe(
      404,
    );
  const forStaff = await home.regular.readAll(`/walls/family/${familyId}`);
  expect(forStaff.map(arePhotosWithheld)).toEqual([true, true]);

  await home.standIn.changeResident('anna', { photoConsent: 'family_only' });
  await expectShown(family, [toAll, withText, photoOnly], []);
});

test('posts that consent leaves out do not end the wall early', async () => {
  const rows = Array.from({ length: 50 }, (_, day) =>
    messageRow({
      publishedAt: new Date(Date.UTC(2020, 0, 1 + day)).toISOString(),
      familyId: anna.familyId,
      text: day < 25 ? 'News' : '',
    }),
  );
  await home.standIn.addMessages(rows);
  await home.standIn.changeResident('anna', { photoConsent: 'none' });
  expect(idsOf(await (await familyOf(anna)).readAll('/family/wall'))).toEqual(
    idsOf(rows.slice(0, 25)).reverse(),
  );
});

describe('after a resident has left', () => {
  async function leave(clockError = 0, id = 'anna') {
    const deactivatedAt = timestamp(clockError);
    await home.standIn.changeResident(id, {
      status: 'deactivated',
      deactivatedAt,
    });
    await home.standIn.database.write(tx => recordDepartures(tx, [id]));
  }
  const changePhoto = async ({ id }) =>
    (await home.admin.edit(id, { media: [await home.admin.upload()] })).body;

  test.each([
    ['right', 0],
    ['a year ahead', 365 * DAY],
    ['a year behind', -365 * DAY],
  ])(
    'the order of writes decides, with a clock that was %s',
    async (_, error) => {
      await leave(0, 'bert');
      const before = await postWithPhoto(home.admin);
      const editedBefore = await changePhoto(await postWithPhoto(home.admin));
      const toAll = await postWithPhoto(home.admin);
      const own = await postWithPhoto(home.admin, anna.familyId);
      const waiting = await postWithPhoto(home.regular);
      await leave(error);
      await home.admin.approve(waiting.id);
      await expectShown(
        await familyOf(anna),
        [before, editedBefore, await changePhoto(own)],
        [
          toAll,
          await changePhoto(toAll),
          waiting,
          await postWithPhoto(home.admin),
        ],
      );
    },
  );

  test('imported posts go by their times', async () => {
    await leave();
    const [earlier, later] = [timestamp(-DAY), timestamp(DAY)];
    const shown = [
      messageRow({ editedAt: earlier }),
      messageRow({ editedAt: later, familyId: anna.familyId }),
    ];
    await home.standIn.addMessages([
      ...shown,
      messageRow({ editedAt: later }),
      messageRow({ publishedAt: later }),
      messageRow({ publishedAt: later, familyId: anna.familyId }),
    ]);
    const wall = await (await familyOf(anna)).readAll('/family/wall');
    expect(idsOf(wall).sort()).toEqual(idsOf(shown).sort());
  });

  test('coming back opens the wall again, until they leave once more', async () => {
    const family = await familyOf(anna);
    await leave();
    const meanwhile = await postWithPhoto(home.admin);
    await home.standIn.setResidentStatus('anna', 'active');
    await expectShown(family, [meanwhile], []);
    await leave();
    await expectShown(family, [meanwhile], [await postWithPhoto(home.admin)]);
  });
});

describe("a code's last use", () => {
  async function lastUseAfterReading(family?: HttpCaller) {
    if (family) expect((await family.get('/family/wall')).status).toBe(200);
    await home.standIn.app.get(BackgroundWork).finished();
    const { body } = await home.regular.get('/residents/anna');
    return [body.codeLastUsedAt, body.codeNotUsedYet];
  }
  const setUsedAt = (usedAt: string | null) =>
    home.standIn.database.write(tx =>
      tx.updateTable('codeUses').set({ usedAt }).execute(),
    );
  const USED = [expect.any(String), false];

  test('is of the current code only', async () => {
    expect(await lastUseAfterReading(await familyOf(bert))).toEqual([
      null,
      true,
    ]);
    expect(await lastUseAfterReading(await familyOf(anna))).toEqual(USED);
    const replaced = { familyCode: 'NEWCODE2' };
    await home.standIn.changeResident('anna', replaced);
    expect(await lastUseAfterReading()).toEqual([null, true]);
    expect(await lastUseAfterReading(await familyOf(replaced))).toEqual(USED);
  });

  test('is written at most once an hour, whatever a wrong clock has stored', async () => {
    const family = await familyOf(anna);
    await lastUseAfterReading(family);
    const recent = timestamp(-50 * MINUTE);
    await setUsedAt(recent);
    expect(await lastUseAfterReading(family)).toEqual([recent, false]);
    for (const stale of [timestamp(-HOUR), timestamp(365 * DAY), null]) {
      await setUsedAt(stale);
      const [usedAt] = await lastUseAfterReading(family);
      expect(Math.abs(Date.parse(usedAt) - Date.now())).toBeLessThan(
        10 * MINUTE,
      );
    }
  });

  test('that cannot be written does not fail the read', async () => {
    const family = await familyOf(anna);
    const write = jest.spyOn(home.standIn.database, 'write');
    write.mockRejectedValueOnce(new Error('The disk is full'));
    expect(await lastUseAfterReading(family)).toEqual([null, true]);
    write.mockRestore();
    expect(await lastUseAfterReading(family)).toEqual(USED);
  });
});

test('a covered photo takes the place of the old one in every copy, for families and staff', async () => {
  const { regular, admin } = home;
  const media = [await regular.upload()];
  const { path } = media[0];
  const first = await regular.send({ familyId: anna.familyId, media });
  const correction = await regular.send({
    familyId: anna.familyId,
    media,
    replaces: first.id,
  });
  const copy = await regular.send({
    familyId: bert.familyId,
    media,
    copyOf: first.id,
  });
  const waiting = await regular.send({ media });
  for (const { id } of [correction, copy]) await admin.approve(id);

  const covered = { ...(await admin.upload()), covers: path };
  await admin.edit(correction.id, { media: [covered] });
  for (const resident of [anna, bert]) {
    const family = await familyOf(resident);
    expect(await family.readAll('/family/wall')).toMatchObject([
      { media: [{ path: covered.path }] },
    ]);
    expect((await family.get(`/family/media/${path}`)).status).toBe(404);
  }
  for (const staff of [regular, home.contributor])
    expect((await staff.get(`/media/${path}`)).status).toBe(404);
  expect(await admin.approve(waiting.id, { version: 1 })).toMatchObject(
    refused('changed'),
  );
  expect(
    (await admin.get(`/messages/${copy.id}/history`)).body.items[2],
  ).toMatchObject({
    action: 'edit',
    actorId: 'ada',
    photosRemoved: 1,
    photosAdded: 1,
  });
});

test("swapping a wrong photo leaves another family's copy as it is", async () => {
  const forAnna = await postWithPhoto(home.admin, anna.familyId);
  const { id } = await home.admin.send({
    familyId: bert.familyId,
    media: forAnna.media,
    copyOf: forAnna.id,
  });
  const forBert = (
    await home.admin.edit(id, { media: [await home.admin.upload()] })
  ).body;
  await expectShown(await familyOf(anna), [forAnna], [forBert]);
  await expectShown(await familyOf(bert), [forBert], [forAnna]);
});
