import { isWithdrawn, LIMITS } from '@care/contract';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { eraseMessages } from '../src/messages/erase-messages';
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
const post = (fields: object, author = home.regular) =>
  author.post('/messages', author.draft(fields));
const read = async (id: string) =>
  (await home.admin.get(`/messages/${id}`)).body;
const waitingOrLive = async () =>
  idsOf(
    (await home.standIn.storedMessages()).filter(({ status }) =>
      ['pending_review', 'published'].includes(status),
    ),
  );

describe('withdrawing', () => {
  test("takes a waiting message out of review, and is not among its author's unseen ones", async () => {
    const { id } = await home.regular.send();
    const { body } = await home.regular.withdraw(id);
    expect(body).toMatchObject({ status: 'removed', version: 2 });
    expect(isWithdrawn(body)).toBe(true);
    expect(await home.admin.approve(id)).toMatchObject(
      refused('already_handled'),
    );
    expect(await home.regular.readAll('/messages?view=unseen')).toEqual([]);
  });

  test.each(['approve', 'reject'])('comes too late after %s', async verdict => {
    const { id } = await home.regular.send();
    await home.admin[verdict](id);
    expect(await home.regular.withdraw(id)).toMatchObject(
      refused('already_handled'),
    );
  });
});

describe('a correction', () => {
  test('withdraws its waiting original, and may go to another family', async () => {
    const original = await home.regular.send({
      familyId: RESIDENTS.anna.familyId,
    });
    const correction = await home.regular.send({
      familyId: RESIDENTS.bert.familyId,
      replaces: original.id.toUpperCase(),
    });
    expect(correction.replaces).toBe(original.id);
    expect(await read(original.id)).toMatchObject({
      status: 'removed',
      handledBy: 'rita',
      replacedBy: correction.id,
    });
    expect(await waitingOrLive()).toEqual([correction.id]);
  });

  test('that is refused leaves its original waiting', async () => {
    const { id } = await home.regular.send();
    const { familyId } = RESIDENTS.deactivated;
    expect(await post({ replaces: id, familyId })).toMatchObject(
      refused('resident_deactivated'),
    );
    expect(await read(id)).toMatchObject({ version: 1, replacedBy: null });
  });

  test('is refused while its original is live', async () => {
    const { id } = await home.regular.send();
    await home.admin.approve(id);
    expect(await post({ replaces: id })).toMatchObject(
      refused('original_published'),
    );
    await home.admin.remove(id, { reason: 'Wrong photo' });
    expect((await post({ replaces: id })).body.earlierReason).toBe(
      'Wrong photo',
    );
  });

  test('is the only one of its original, and can be repeated', async () => {
    const { id } = await home.regular.send();
    const drafts = Array.from({ length: 6 }, () =>
      home.regular.draft({ replaces: id }),
    );
    const sendAll = () =>
      atOnce(6, index => home.regular.post('/messages', drafts[index]));
    expect(statusesOf(await sendAll())).toEqual([201, 409, 409, 409, 409, 409]);
    const again = await sendAll();
    expect(statusesOf(again)).toEqual([200, 409, 409, 409, 409, 409]);
    expect(again.find(reply => reply.status === 409)).toMatchObject(
      refused('already_replaced'),
    );
  });

  test('shows the earlier reason in review, but not on the wall', async () => {
    const first = await home.regular.send();
    await home.admin.reject(first.id, { reason: 'Too curt' });
    const second = await home.regular.send({ replaces: first.id });
    const third = await home.regular.send({ replaces: second.id });
    expect(
      await home.admin.readAll('/messages?view=review', 'after'),
    ).toMatchObject([{ id: third.id, earlierReason: 'Too curt' }]);
    expect(await read(first.id)).toMatchObject({
      status: 'rejected',
      replacedBy: second.id,
      rejectionSeen: true,
    });
    await home.admin.approve(third.id);
    expect(await home.contributor.readAll('/walls/community')).toMatchObject([
      { earlierReason: null },
    ]);
  });

  test('takes no reason into another setting', async () => {
    const { id } = await home.inBoth.send();
    await home.admin.reject(id, { reason: 'For Maple only' });
    await home.standIn.setRole('bo', 'willow', 'regular');
    const inWillow = await home.standIn.signIn(STAFF.inBoth, 'willow');
    expect(await inWillow.send({ replaces: id })).toMatchObject({
      earlierReason: null,
    });
  });

  test("cannot name a colleague's message", async () => {
    const { id } = await home.contributor.send();
    for (const fields of [
      { replaces: id },
      { replaces: randomUUID(), alsoReplaces: [id] },
    ])
      expect(await post(fields)).toMatchObject(refused('forbidden'));
    expect(await waitingOrLive()).toEqual([id]);
  });

  test('names other messages, and at most 200 earlier ones', async () => {
    const id = randomUUID();
    const chainOf = (length: number) => ({
      replaces: randomUUID(),
      alsoReplaces: Array.from({ length }, () => randomUUID()),
    });
    expect(await post({ id, replaces: id })).toMatchObject(invalid('replaces'));
    expect(await post({ alsoReplaces: [id] })).toMatchObject(
      invalid('replaces'),
    );
    expect(await post(chainOf(LIMITS.earlierCorrections + 1))).toMatchObject(
      invalid('alsoReplaces'),
    );
    expect((await post(chainOf(LIMITS.earlierCorrections))).status).toBe(201);
  });

  test('keeps out an original that arrives after it', async () => {
    const original = home.admin.draft();
    const correction = await home.admin.send({ replaces: original.id });
    expect(await home.admin.post('/messages', original)).toMatchObject({
      status: 200,
      body: { id: original.id, status: 'removed' },
    });
    for (const list of ['mine', 'handled'])
      expect(await home.admin.readAll(`/messages?view=${list}`)).toEqual([
        correction,
      ]);
  });

  test.each(['ABC', 'ACB', 'BAC', 'BCA', 'CAB', 'CBA'])(
    'that names only its own original ends as the one that waits, in the order %s',
    async order => {
      const A = home.regular.draft();
      const B = home.regular.draft({ replaces: A.id });
      const C = home.regular.draft({ replaces: B.id });
      for (const name of order) await home.regular.send({ A, B, C }[name]);
      expect(await waitingOrLive()).toEqual([C.id]);
    },
  );
});

describe('a correction that would publish over a removal that its author has not seen', () => {
  let id: string;
  const correct = (fields = {}) =>
    post({ replaces: id, ...fields }, home.admin);
  beforeEach(async () => {
    ({ id } = await home.admin.send());
    await home.secondAdmin.remove(id, { reason: 'Wrong date' });
  });

  test('is refused with the reason, and goes when she sends it again', async () => {
    expect(await correct()).toMatchObject({
      status: 409,
      body: {
        code: 'original_removed',
        reason: 'Wrong date',
        message: expect.stringContaining('Wrong date'),
      },
    });
    expect(await waitingOrLive()).toEqual([]);
    expect(await read(id)).toMatchObject({
      rejectionSeen: false,
      replacedBy: null,
    });
    expect((await correct()).body.status).toBe('published');
  });

  test('stays refused while the refusals are lost', async () => {
    const [first, second] = [randomUUID(), randomUUID()];
    for (const fields of [
      { id: first },
      { id: first },
      { id: second, replaces: first, alsoReplaces: [id] },
    ])
      expect(await correct(fields)).toMatchObject(refused('original_removed'));
    expect((await correct({ id: first })).body.status).toBe('removed');
    expect(await waitingOrLive()).toEqual([]);
    const again = await correct({ replaces: first, alsoReplaces: [id] });
    expect(again.status).toBe(201);
  });

  test('goes at once after she has seen the removal', async () => {
    await home.admin.post(`/messages/${id}/seen`);
    expect((await correct()).status).toBe(201);
  });

  test('is refused over a rejection too, after a promotion', async () => {
    const rejected = await home.regular.send();
    await home.admin.reject(rejected.id);
    await home.standIn.setRole('rita', 'maple', 'admin');
    expect(await post({ replaces: rejected.id })).toMatchObject(
      refused('original_removed'),
    );
  });
});

test('a note has gone to the families of its waiting and live copies and corrections', async () => {
  const { anna, bert } = RESIDENTS;
  const familiesOf = async (id: string, caller = home.regular) =>
    (await caller.get(`/messages/${id}/copies`)).body.familyIds.sort();
  const note = home.regular.draft({ familyId: anna.familyId });
  const copy = await home.regular.send({
    familyId: bert.familyId,
    copyOf: note.id,
  });
  expect(await familiesOf(note.id)).toEqual([bert.familyId]);

  await home.regular.send(note);
  const correction = await home.regular.send({
    familyId: anna.familyId,
    replaces: note.id,
  });
  await home.admin.approve(correction.id);
  for (const { id } of [note, copy, correction])
    expect(await familiesOf(id)).toEqual([anna.familyId, bert.familyId]);
  expect(await familiesOf(note.id, home.willowAdmin)).toEqual([]);

  await home.admin.reject(copy.id);
  expect(await familiesOf(copy.id)).toEqual([anna.familyId]);
  const copyOfCopy = await home.regular.send({
    familyId: bert.familyId,
    copyOf: copy.id,
  });
  expect(copyOfCopy.copyOf).toBe(note.id);
});

test('of a chain at most one message is ever waiting or live, whatever arrives, in any order or at once', async () => {
  const step = fc.record({
    action: fc.constantFrom(
      ...Array(5).fill('submit'),
      'approve',
      'approve',
      'reject',
      'remove',
      'withdraw',
    ),
    member: fc.nat(4),
  });
  const property = fc.asyncProperty(
    fc.constantFrom('regular', 'regular', 'secondAdmin'),
    /** How far back each later member's original lies: more than 1 makes a second correction. */
    fc.array(fc.constantFrom(1, 1, 1, 2), { minLength: 4, maxLength: 4 }),
    fc.array(fc.array(step, { minLength: 1, maxLength: 5 }), { minLength: 2 }),
    async (who, distances, rounds) => {
      await home.standIn.forgetMessages();
      const author = home[who];
      const chain = [author.draft()];
      for (const distance of distances) {
        const { id, replaces, alsoReplaces } = chain.at(-distance) ?? chain[0];
        const earlier = [replaces ?? [], alsoReplaces ?? []].flat();
        chain.push(author.draft({ replaces: id, alsoReplaces: earlier }));
      }
      const play = ({ action, member }) =>
        action === 'submit'
          ? author.post('/messages', chain[member])
          : (action === 'withdraw' ? author : home.admin)[action](
              chain[member].id,
            );

      for (const steps of rounds) {
        for (const { status } of await Promise.all(steps.map(play)))
          expect([200, 201, 404, 409]).toContain(status);
        expect((await waitingOrLive()).length).toBeLessThanOrEqual(1);
      }
      const stored = await home.standIn.storedMessages();
      const heads = stored.filter(message => message.replacedBy === null);
      expect(heads).toHaveLength(Math.min(1, stored.length));
    },
  );
  await fc.assert(property, { seed: 14, numRuns: 80 });
});

describe('an erased message', () => {
  const erase = (id: string) =>
    home.standIn.database.write(tx => eraseMessages(tx, [id]));

  test('is in no list, and a repeat does not bring it back', async () => {
    const { familyId } = RESIDENTS.anna;
    const draft = home.admin.draft({ familyId });
    await home.admin.send(draft);
    await erase(draft.id);
    expect((await home.admin.post('/messages', draft)).body).toEqual({
      id: draft.id,
      status: 'removed',
    });
    for (const list of [
      `/walls/family/${familyId}`,
      '/walls/community',
      '/messages?view=mine',
      '/messages?view=handled',
      '/messages?view=unseen',
    ])
      expect(await home.admin.readAll(list)).toEqual([]);
    for (const path of ['', '/history'])
      expect(
        await home.admin.get(`/messages/${draft.id}${path}`),
      ).toMatchObject(refused('not_found'));
  });

  test('leaves no reason behind in its corrections', async () => {
    const first = await home.regular.send();
    await home.admin.reject(first.id, { reason: 'Names her illness' });
    const second = await home.regular.send({ replaces: first.id });
    await home.regular.send({ replaces: second.id });
    await erase(first.id);
    expect(await home.standIn.storedMessages()).toMatchObject([
      { earlierReason: null },
      { earlierReason: null },
    ]);
  });
});
