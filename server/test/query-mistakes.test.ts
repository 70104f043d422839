import type { Queries } from '../src/database/engine';
import { atOnce, homeForEachTest } from './support/suite';

const home = homeForEachTest();
const users = (db: Queries) => db.selectFrom('users').select('id');

describe('inside a write', () => {
  test.each([
    ['a read', database => users(database.read).execute()],
    ['a prepared query', database => database.runPrepared(users, {})],
    ['a second write', database => database.write(async () => {})],
  ])('%s that forgets the transaction throws', async (_, mistake) => {
    const { database } = home.standIn;
    const write = database.write(async tx => {
      await tx.deleteFrom('signIns').execute();
      await mistake(database);
    });
    await expect(write).rejects.toThrow('must use the write');
    expect((await home.admin.get('/me')).status).toBe(200);
  });

  test('the mistake throws when a write beside it has ended meanwhile', async () => {
    const { database } = home.standIn;
    const other = database.write(tx => users(tx).execute());
    const write = database.write(async tx => {
      for (let query = 0; query < 20; query += 1) await users(tx).execute();
      await users(database.read).execute();
    });
    await expect(write).rejects.toThrow('must use the write');
    await other;
  });

  test('the mistake throws in every one of a flood of writes', async () => {
    const { database } = home.standIn;
    const errors = await atOnce(300, () =>
      database.write(async () => database.read).catch(error => error.message),
    );
    expect(errors).toEqual(
      Array(300).fill(expect.stringContaining('must use the write')),
    );
  });

  test('work that is left for after the commit may read', async () => {
    const { database } = home.standIn;
    let afterwards;
    const write = database.write(async () => {
      afterwards = write.then(() => users(database.read).execute());
    });
    await write;
    expect(await afterwards).toHaveLength(7);
  });
});

describe('a prepared query', () => {
  const only = (db: Queries, condition: unknown, id: string) =>
    users(db).$if(Boolean(condition), query => query.where('id', '=', id));

  test.each([
    ['branches on a flag', (db, { on, id }) => only(db, on, id), { on: false }],
    ['branches on a value', (db, { id }) => only(db, id === 'ada', id), {}],
    [
      'branches on null',
      (db, { id }) => only(db, id !== null, id),
      { id: null },
    ],
    ['branches on emptiness', (db, { id }) => only(db, id, id), { id: '' }],
    ['computes', (db, { id }) => only(db, true, `${id}%`), {}],
  ])('that %s throws', async (_, template, args) => {
    await expect(
      home.standIn.database.runPrepared(template, { id: 'ada', ...args }),
    ).rejects.toThrow('computes or branches');
  });
});
