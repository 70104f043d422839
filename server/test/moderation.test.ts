import { PhotoFiles } from '../src/media/photo-files';
import { RESIDENTS } from './support/fixtures';
import {
  atOnce,
  homeForEachTest,
  invalid,
  refused,
  statusesOf,
} from './support/suite';

const home = homeForEachTest();
const { familyId } = RESIDENTS.anna;
const countsOf = async caller => {
  const [{ pendingCount, unseenRejections }] = (await caller.get('/me')).body
    .memberships;
  return { pendingCount, unseenRejections };
};

test('an edit keeps the author, the status and the recipient; approval publishes it', async () => {
  const sent = await home.regular.send({ familyId });
  const edited = await home.admin.edit(sent.id.toUpperCase(), {
    text: 'Better words',
    version: 1,
    status: 'published',
    familyId: RESIDENTS.bert.familyId,
  });
  expect(edited.body).toEqual({
    ...sent,
    text: 'Better words',
    version: 2,
    editedBy: 'ada',
    editedByName: 'Ada Example',
    editedAt: expect.any(String),
  });

  const approved = await home.secondAdmin.approve(sent.id, { version: 2 });
  expect(approved.body).toEqual({
    ...edited.body,
    status: 'published',
    publishedAt: expect.any(String),
    version: 3,
    handledBy: 'ben',
    handledByName: 'Ben Example',
    handledAt: approved.body.publishedAt,
  });
  expect(await home.regular.readAll(`/walls/family/${familyId}`)).toEqual([
    approved.body,
  ]);
});

describe('each status allows only its own actions', () => {
  const WAYS_THERE = {
    pending_review: [],
    published: ['approve'],
    rejected: ['reject'],
    removed: ['approve', 'remove'],
  };
  const NO = 'Already handled';

  test.each([
    [
      'pending_review',
      {
        approve: 'published',
        reject: 'rejected',
        remove: NO,
        edit: 'pending_review',
      },
    ],
    [
      'published',
      { approve: NO, reject: NO, remove: 'removed', edit: 'published' },
    ],
    ['rejected', { approve: NO, reject: NO, remove: NO, edit: NO }],
    ['removed', { approve: NO, reject: NO, remove: NO, edit: NO }],
  ])('%s', async (status, expected) => {
    const outcomes = {};
    for (const action of Object.keys(expected)) {
      const { id } = await home.regular.send();
      for (const step of WAYS_THERE[status]) await home.admin[step](id);
      const { body } = await home.secondAdmin[action](id, { text: 'New' });
      outcomes[action] = body.status ?? body.message;
    }
    expect(outcomes).toEqual(expected);
  });
});

describe('an administrator acts only on what they read', () => {
  test.each(['approve', 'reject', 'edit'])(
    '%s refuses a stale version',
    async action => {
      const { id } = await home.regular.send();
      const act = () => home.admin[action](id, { version: 1, text: 'Mine' });
      await home.secondAdmin.edit(id, { text: 'Theirs' });
      expect(await act()).toMatchObject(refused('changed'));
      await home.secondAdmin.reject(id);
      expect(await act()).toMatchObject(refused('already_handled'));
    },
  );

  test('an edit that began before the approval does not change the live post', async () => {
    const { id } = await home.regular.send();
    await home.secondAdmin.approve(id);
    const edit = (version: number) =>
      home.admin.edit(id, { version, text: 'Unfinished' });
    expect(await edit(1)).toMatchObject(refused('already_handled'));
    await home.secondAdmin.edit(id, { text: 'Corrected' });
    expect(await edit(1)).toMatchObject(refused('already_handled'));
    expect(await edit(2)).toMatchObject(refused('changed'));
    expect((await edit(3)).body).toMatchObject({ version: 4 });
  });

  test('a removal does not take down a post that was just corrected', async () => {
    const { id } = await home.admin.send();
    await home.secondAdmin.edit(id, { text: 'Corrected' });
    for (const reply of [
      await home.admin.remove(id, { version: 1 }),
      await home.admin.call('DELETE', `/messages/${id}`, { version: 1 }),
    ])
      expect(reply).toMatchObject(refused('changed'));
    expect(await home.admin.remove(id, { version: 0 })).toMatchObject(
      invalid('version'),
    );
    expect((await home.admin.remove(id, { version: 2 })).status).toBe(200);
  });

  test('without a version, only the last editor can approve an edited message', async () => {
    const { id } = await home.regular.send();
    await home.admin.edit(id, { text: 'First' });
    await home.secondAdmin.edit(id, { text: 'Second' });
    expect(await home.admin.approve(id)).toMatchObject(refused('changed'));
    expect((await home.secondAdmin.approve(id)).status).toBe(200);
  });

  test('of many actions at once, one wins', async () => {
    for (const actions of [
      ['approve', 'reject'],
      ['edit', 'edit'],
    ]) {
      const { id } = await home.regular.send();
      const replies = await atOnce(8, index =>
        home.admin[actions[index % 2]](id, { version: 1, text: `${index}` }),
      );
      expect(statusesOf(replies)).toEqual([200, ...Array(7).fill(409)]);
    }
  });
});

test('a message to a resident who was deactivated meanwhile can only be rejected', async () => {
  const { id } = await home.regular.send({ familyId });
  await home.standIn.setResidentStatus('anna', 'deactivated');
  expect(
    await home.admin.readAll('/messages?view=review', 'after'),
  ).toMatchObject([{ id, recipient: { status: 'deactivated' } }]);
  expect(await home.admin.approve(id)).toMatchObject(
    refused('resident_deactivated'),
  );
  expect((await home.admin.reject(id)).status).toBe(200);
});

describe('editing photos', () => {
  test("takes the message's own and the editor's uploads, and nobody else's", async () => {
    const [own, unsent] = [
      await home.regular.upload(),
      await home.regular.upload(),
    ];
    const editors = await home.admin.upload();
    const { id } = await home.regular.send({ media: [own] });
    expect(await home.admin.edit(id, { media: [unsent] })).toMatchObject(
      refused('media_missing'),
    );
    const { body } = await home.admin.edit(id, { media: [editors, own] });
    expect(body).toMatchObject({ version: 2, media: [editors, own] });
    expect((await home.regular.get(`/media/${editors.path}`)).status).toBe(200);
  });

  test('hides a photo that was taken out', async () => {
    const photo = await home.admin.upload();
    const { id } = await home.admin.send({ media: [photo] });
    await home.admin.edit(id, { media: [] });
    expect(await home.regular.get(`/media/${photo.path}`)).toMatchObject(
      refused('not_found'),
    );
  });

  test('cannot leave a message empty', async () => {
    const media = [await home.admin.upload()];
    const photoOnly = await home.admin.send({ text: '', media });
    const textOnly = await home.admin.send();
    for (const reply of [
      await home.admin.edit(photoOnly.id, { media: [] }),
      await home.admin.edit(textOnly.id, { text: ' ' }),
      await home.admin.edit(textOnly.id, {}),
    ])
      expect(reply).toMatchObject(invalid('text'));
    expect(
      (await home.standIn.storedMessages()).map(one => one.version),
    ).toEqual([1, 1]);
  });
});

describe('a rejection', () => {
  test('has a reason of up to 500 characters, or none', async () => {
    const reasonAfter = async (reason: string) => {
      const { id } = await home.regular.send();
      const { body } = await home.admin.reject(id, { reason });
      return body.field ?? body.rejectReason;
    };
    expect(await reasonAfter('🙂'.repeat(500))).toBe('🙂'.repeat(500));
    expect(await reasonAfter('a'.repeat(501))).toBe('reason');
    expect(await reasonAfter('  ')).toBeNull();
  });

  test('counts for its author until they have seen it', async () => {
    const { id } = await home.regular.send();
    const markSeen = () => home.regular.post(`/messages/${id}/seen`);
    await markSeen();
    await home.admin.reject(id, { reason: 'Wrong family' });
    expect(await countsOf(home.regular)).toEqual({
      pendingCount: 0,
      unseenRejections: 1,
    });
    expect((await countsOf(home.admin)).unseenRejections).toBe(0);

    expect(statusesOf([await markSeen(), await markSeen()])).toEqual([
      204, 204,
    ]);
    expect((await countsOf(home.regular)).unseenRejections).toBe(0);
    expect(await home.regular.readAll('/messages?view=mine')).toMatchObject([
      {
        status: 'rejected',
        rejectReason: 'Wrong family',
        rejectionSeen: true,
        handledBy: 'ada',
      },
    ]);
  });
});

test('a removal by someone else is bad news until it is seen, which raises no version', async () => {
  const [own, theirs] = [await home.admin.send(), await home.admin.send()];
  await home.admin.remove(own.id);
  await home.secondAdmin.remove(theirs.id, { reason: 'Wrong family' });
  const unseen = () => home.admin.readAll('/messages?view=unseen');
  const [removed, ...others] = await unseen();
  expect([removed, others]).toMatchObject([
    {
      id: theirs.id,
      removeReason: 'Wrong family',
      handledByName: 'Ben Example',
    },
    [],
  ]);
  expect((await countsOf(home.admin)).unseenRejections).toBe(1);

  await home.admin.post(`/messages/${theirs.id}/seen`);
  expect(await unseen()).toEqual([]);
  expect((await home.admin.get(`/messages/${theirs.id}`)).body).toEqual({
    ...removed,
    rejectionSeen: true,
  });
});

test('/me says who can approve in each setting, and whether codes are shown', async () => {
  expect((await home.inBoth.get('/me')).body.memberships).toMatchObject([
    { approverNames: ['Ada Example', 'Ben Example'], feedPaused: false },
    { approverNames: ['Bo Example', 'Wanda Example'] },
  ]);
  await home.standIn.database.write(tx =>
    tx.updateTable('careSettings').set({ contributorSeesCodes: 0 }).execute(),
  );
  const seesCodes = async caller =>
    (await caller.get('/me')).body.memberships[0].seesFamilyCodes;
  expect(await seesCodes(home.contributor)).toBe(false);
  expect(await seesCodes(home.regular)).toBe(true);
});

test("the pending count is the whole queue for an administrator, and one's own part for others", async () => {
  for (const author of [home.regular, home.regular, home.inBoth, home.admin])
    await author.send();
  expect((await countsOf(home.admin)).pendingCount).toBe(3);
  expect((await countsOf(home.regular)).pendingCount).toBe(2);
  expect((await home.inBoth.get('/me')).body.memberships).toMatchObject([
    { settingId: 'maple', pendingCount: 1 },
    { settingId: 'willow', pendingCount: 0 },
  ]);
});

test('the record has who did what, and nothing of refused attempts or repeats', async () => {
  const draft = home.regular.draft({ text: 'First words' });
  const { id, submittedAt } = await home.regular.send(draft);
  await home.regular.send(draft);
  const { editedAt } = (await home.admin.edit(id, { text: 'Second words' }))
    .body;
  await home.secondAdmin.approve(id);
  const { publishedAt } = (await home.admin.approve(id)).body;
  await home.secondAdmin.remove(id);

  const history = await home.admin.get(`/messages/${id}/history`);
  expect(history.body.items).toMatchObject([
    { action: 'submit', actorName: 'Rita Example', at: submittedAt },
    { action: 'edit', actorId: 'ada', at: editedAt, textBefore: 'First words' },
    { action: 'approve', actorId: 'ada', at: publishedAt, textBefore: null },
    { action: 'remove', actorId: 'ben', actorName: 'Ben Example' },
  ]);
  expect(await home.willowAdmin.get(`/messages/${id}/history`)).toMatchObject(
    refused('not_found'),
  );
});

describe('a message that cannot be approved says why', () => {
  test('its family is no longer linked', async () => {
    const { id } = await home.regular.send({
      familyId: RESIDENTS.anna.familyId,
    });
    await home.standIn.changeResident('anna', { familyId: null });
    expect(
      await home.admin.readAll('/messages?view=review', 'after'),
    ).toMatchObject([{ recipient: { unlinked: true } }]);
    expect(await home.admin.approve(id)).toMatchObject(
      refused('family_unlinked'),
    );
    expect((await home.admin.reject(id)).status).toBe(200);
  });

  test("a photo's file is missing, until that photo is edited out", async () => {
    const photo = await home.regular.upload();
    const { id } = await home.regular.send({ media: [photo] });
    home.standIn.app.get(PhotoFiles).remove(photo.path);
    expect(await home.admin.approve(id)).toMatchObject(
      refused('media_missing'),
    );
    await home.admin.edit(id, { media: [] });
    expect((await home.admin.approve(id)).status).toBe(200);
    expect(
      (await home.admin.get(`/messages/${id}/history`)).body.items,
    ).toMatchObject([
      { photosRemoved: 0 },
      { photosRemoved: 1, photosAdded: 0 },
      { photosRemoved: 0 },
    ]);
  });
});
