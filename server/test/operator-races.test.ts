// The operator changes something after the guard has admitted a request, and commits only once that request's write has begun.
import { sql } from 'kysely';
import { OPERATOR_LOCK } from '../src/database/database';
import type { Queries, Work } from '../src/database/engine';
import type { Reply } from './support/caller';
import { RESIDENTS } from './support/fixtures';
import { homeForEachTest, refused } from './support/suite';
import { eventually } from './support/waiting';

const home = homeForEachTest();
const { familyId } = RESIDENTS.anna;

afterEach(() => jest.restoreAllMocks());

async function blocksSomeone(tx: Queries): Promise<boolean> {
  const blocked = sql`select 1 from pg_locks
    where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
  return (await blocked.execute(tx)).rows.length > 0;
}

function during(change: Work<unknown>, request: () => Promise<Reply>) {
  const { database } = home.standIn;
  const write = database.write.bind(database);
  jest.spyOn(database, 'write').mockImplementationOnce(async (work, locks) => {
    let hasEnded = false;
    let operator;
    await new Promise<void>(changed => {
      operator = write(
        async tx => {
          await change(tx);
          changed();
          // On SQLite the request's write can only queue behind this one.
          if (database.engineName === 'postgres')
            await eventually(() => hasEnded || blocksSomeone(tx));
        },
        { exclusive: [OPERATOR_LOCK] },
      );
    });
    try {
      return await write(work, locks);
    } finally {
      hasEnded = true;
      await operator;
    }
  });
  return request();
}

const setMembership = (userId: string, values: object) => (tx: Queries) =>
  tx
    .updateTable('memberships')
    .set(values)
    .where('userId', '=', userId)
    .execute();
const setAnna = (values: object) => (tx: Queries) =>
  tx.updateTable('residents').set(values).where('id', '=', 'anna').execute();

const demote = setMembership('ada', { role: 'regular' });
const endMembership = setMembership('ada', { active: 0 });
const deactivate = setAnna({
  status: 'deactivated',
  deactivatedAt: '2020-01-01T00:00:00.000Z',
});
const withdrawConsent = setAnna({ photoConsent: 'none' });
const unlink = setAnna({ familyId: null });

const REFUSING_CHANGES = [
  ['not_member', endMembership],
  ['resident_deactivated', deactivate],
  ['photos_not_allowed', withdrawConsent],
] as const;

test.each([
  ['a demoted administrator', 'admin', demote, 'pending_review'],
  [
    'a promoted user',
    'regular',
    setMembership('rita', { role: 'admin' }),
    'published',
  ],
])('the message of %s follows the new role', async (_, who, change, status) => {
  const author = home[who];
  expect(
    await during(change, () => author.post('/messages', author.draft())),
  ).toMatchObject({ status: 201, body: { status } });
});

test('an import that writes the same membership anew refuses nothing', async () => {
  const rewrite = async (tx: Queries) => {
    const rows = await tx.deleteFrom('memberships').returningAll().execute();
    await tx.insertInto('memberships').values(rows).execute();
  };
  const draft = home.admin.draft();
  expect(
    await during(rewrite, () => home.admin.post('/messages', draft)),
  ).toMatchObject({ status: 201, body: { status: 'published' } });
});

test.each([...REFUSING_CHANGES, ['not_found', unlink]] as const)(
  'a new message gets %s',
  async (code, change) => {
    const media = [await home.admin.upload()];
    const draft = home.admin.draft({ familyId, media });
    expect(
      await during(change, () => home.admin.post('/messages', draft)),
    ).toMatchObject(refused(code));
    expect(await home.standIn.storedMessages()).toEqual([]);
  },
);

test.each([...REFUSING_CHANGES, ['family_unlinked', unlink]] as const)(
  'an approval gets %s',
  async (code, change) => {
    const media = [await home.regular.upload()];
    const { id } = await home.regular.send({ familyId, media });
    expect(await during(change, () => home.admin.approve(id))).toMatchObject(
      refused(code),
    );
  },
);

test('an edit gets photos_not_allowed', async () => {
  const media = [await home.admin.upload()];
  const { id } = await home.admin.send({ familyId });
  expect(
    await during(withdrawConsent, () => home.admin.edit(id, { media })),
  ).toMatchObject(refused('photos_not_allowed'));
});

test.each(['edit', 'approve', 'reject', 'remove'])(
  'a demoted administrator cannot %s',
  async action => {
    const author = action === 'remove' ? home.secondAdmin : home.regular;
    const sent = await author.send();
    expect(
      await during(demote, () => home.admin[action](sent.id, { text: 'New' })),
    ).toMatchObject(refused('forbidden'));
    expect(await home.standIn.storedMessages()).toEqual([sent]);
  },
);
