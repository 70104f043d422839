import { digestOf } from '../src/common/secret-token';
import { StaffCaller } from './support/caller';
import { RESIDENTS, STAFF } from './support/fixtures';
import {
  atOnce,
  homeForEachTest,
  idsOf,
  invalid,
  refused,
  statusesOf,
} from './support/suite';

const home = homeForEachTest();
const { familyId } = RESIDENTS.anna;
const submit = (fields = {}, author = home.regular) =>
  author.post('/messages', author.draft(fields));

describe('a new message', () => {
  test('is stored as the server decides, whatever else the request claims', async () => {
    const photo = await home.regular.upload();
    const draft = home.regular.draft({
      familyId,
      media: [{ ...photo, width: 1, isCollage: true }],
      createdAt: '2001-02-03T06:05:06+02:00',
    });
    const before = new Date().toISOString();
    const { status, body } = await submit({
      ...draft,
      status: 'published',
      publishedAt: before,
      authorName: 'Someone Else',
      version: 7,
      mood: 'from a later app',
    });
    expect(status).toBe(201);
    expect(body).toEqual({
      ...draft,
      authorName: 'Rita Example',
      recipient: {
        id: 'anna',
        name: 'Anna Sample',
        familyId: 'family-anna',
        knownAs: null,
        photoConsent: 'all',
        room: '2',
        status: 'active',
      },
      media: [{ ...photo, isCollage: true }],
      status: 'pending_review',
      version: 1,
      createdAt: '2001-02-03T04:05:06.000Z',
      submittedAt: expect.any(String),
      publishedAt: null,
      rejectReason: null,
      editedBy: null,
      editedAt: null,
      handledBy: null,
      rejectionSeen: false,
      removeReason: null,
      earlierReason: null,
      replaces: null,
      copyOf: null,
      urgent: false,
      beforeRestore: false,
      replacedBy: null,
      editedByName: null,
      handledByName: null,
      handledAt: null,
    });
    expect(body.submittedAt >= before).toBe(true);
    expect((await home.regular.get(`/messages/${body.id}`)).body).toEqual(body);
  });

  test('goes by the role at the moment it arrives', async () => {
    const published = await home.admin.send({ familyId: null });
    expect(published).toMatchObject({
      status: 'published',
      publishedAt: published.submittedAt,
    });
    expect((await home.contributor.send()).status).toBe('pending_review');

    await home.standIn.setRole(STAFF.admin.id, 'maple', 'regular');
    await home.standIn.setRole(STAFF.contributor.id, 'maple', 'admin');
    expect((await home.admin.send()).status).toBe('pending_review');
    expect((await home.contributor.send()).status).toBe('published');
  });

  test.each([
    ['emoji', '👩‍👩‍👧 🎂'],
    ['2,000 emoji', '🎂'.repeat(2000)],
    ['right-to-left text', 'مرحبا \u200fשלום'],
    ['line breaks and outer spaces', '  one\r\n\ntwo\t\n'],
    ['markup and quotes', `<b>&amp;</b> "'; -- $1 \\u0000 %s`],
  ])('keeps %s as typed', async (_, text) => {
    await home.admin.send({ text });
    expect(await home.regular.readAll('/walls/community')).toMatchObject([
      { text },
    ]);
  });

  test('needs no text beside a photo, and may show one photo six times', async () => {
    const media = Array(6).fill(await home.regular.upload());
    expect((await home.regular.send({ text: '', media })).media).toHaveLength(
      6,
    );
  });

  test.each([
    ['blank text alone', { text: ' \n\u200b' }, invalid('text')],
    ['2,001 characters', { text: 'a'.repeat(2001) }, invalid('text')],
    ['seven photos', { media: Array(7).fill({ path: 'a' }) }, invalid('media')],
    ['another author', { authorId: STAFF.admin.id }, invalid('authorId')],
    ['another setting', { settingId: 'willow' }, invalid('settingId')],
    [
      'a family on a message to all',
      { kind: 'all', familyId },
      invalid('familyId'),
    ],
    [
      'a personal one without a family',
      { kind: 'personal' },
      invalid('familyId'),
    ],
    ['an unknown family', { familyId: 'nobody' }, refused('not_found')],
    [
      "another setting's family",
      { familyId: RESIDENTS.inWillow.familyId },
      refused('not_found'),
    ],
    [
      'a deactivated resident',
      { familyId: RESIDENTS.deactivated.familyId },
      refused('resident_deactivated'),
    ],
    [
      'an unknown photo',
      { media: [{ path: '../care-home.sqlite' }] },
      refused('media_missing'),
    ],
  ])('is refused for %s', async (_, fields, apiError) => {
    expect(await submit(fields)).toMatchObject(apiError);
    expect(await home.standIn.storedMessages()).toEqual([]);
  });

  test('is refused for a family that its resident no longer has', async () => {
    await home.standIn.database.write(tx =>
      tx.updateTable('residents').set({ familyId: null }).execute(),
    );
    expect(await submit({ familyId })).toMatchObject(refused('not_found'));
  });

  test("cannot use a colleague's photo, nor one's own from another setting", async () => {
    const inWillow = await home.standIn.signIn(STAFF.inBoth, 'willow');
    const published = await home.admin.upload();
    await home.admin.send({ media: [published] });
    for (const photo of [published, await inWillow.upload()])
      expect(await submit({ media: [photo] }, home.inBoth)).toMatchObject(
        refused('media_missing'),
      );
  });
});

describe('a repeated message', () => {
  test('is stored once when the copies arrive together', async () => {
    const draft = home.regular.draft({ media: [await home.regular.upload()] });
    const replies = await atOnce(8, () => submit(draft));
    expect(statusesOf(replies)).toEqual([...Array(7).fill(200), 201]);
    expect(new Set(replies.map(({ body }) => JSON.stringify(body))).size).toBe(
      1,
    );
    expect(idsOf(await home.standIn.storedMessages())).toEqual([draft.id]);
  });

  test('is known in any letter case, and changes nothing', async () => {
    const id = crypto.randomUUID();
    const stored = await home.regular.send({ id: id.toUpperCase() });
    expect(stored.id).toBe(id);
    expect(await submit({ id, text: 'Other words', familyId })).toMatchObject({
      status: 200,
      body: stored,
    });
    expect(await home.standIn.storedMessages()).toEqual([stored]);
  });

  const EVENTS: Record<string, (id: string) => Promise<unknown>> = {
    'an edit': id => home.admin.edit(id, { text: 'Edited' }),
    'a rejection': id => home.admin.reject(id),
    'a removal': id => home.admin.approve(id).then(() => home.admin.remove(id)),
    "the resident's deactivation": () =>
      home.standIn.setResidentStatus('anna', 'deactivated'),
    "the author's promotion": () =>
      home.standIn.setRole('rita', 'maple', 'admin'),
    'the loss of its photo': async id => {
      await home.admin.edit(id, { media: [] });
      await home.standIn.forgetUnusedUploads();
    },
  };

  test.each(Object.keys(EVENTS))(
    'is answered as it stands after %s',
    async event => {
      const media = [await home.regular.upload()];
      const draft = home.regular.draft({ familyId, media });
      await submit(draft);
      await EVENTS[event](draft.id);
      const read = async () =>
        (await home.admin.get(`/messages/${draft.id}`)).body;
      const standing = await read();

      const { status, body } = await submit(draft);
      expect([status, body, await read()]).toEqual([200, standing, standing]);
    },
  );

  test('tells an author who has left only its id and status', async () => {
    const { id } = await home.regular.send();
    await home.standIn.setRole(STAFF.regular.id, 'maple', null);
    const { status, body } = await submit({ id });
    expect([status, body]).toEqual([200, { id, status: 'pending_review' }]);
    expect(await submit()).toMatchObject(refused('not_member'));
  });

  test('shows nothing of it through another setting', async () => {
    const { id } = await home.inBoth.send();
    const inWillow = await home.standIn.signIn(STAFF.inBoth, 'willow');
    expect((await submit({ id }, inWillow)).body).toEqual({
      id,
      status: 'pending_review',
    });
  });

  test('from another author is refused', async () => {
    const { id } = await home.regular.send();
    expect(await submit({ id }, home.admin)).toMatchObject(refused('id_taken'));
    expect(await submit({ id }, home.former)).toMatchObject(
      refused('not_member'),
    );
  });
});

test('a repeat with the send token answers with id and status only', async () => {
  const { url, anonymous } = home.standIn;
  const draft = home.regular.draft({ familyId: RESIDENTS.anna.familyId });
  await home.regular.send(draft);
  await home.admin.reject(draft.id, { reason: 'Names her illness' });
  const sendToken = digestOf(home.regular.tokens.refreshToken);
  const { body } = await anonymous.post('/auth/send-access', { sendToken });
  const locked = new StaffCaller(url, 'rita', 'maple', body);
  expect((await locked.post('/messages', draft)).body).toEqual({
    id: draft.id,
    status: 'rejected',
  });
});
