import type { Queries } from '../src/database/engine';
import { homeForEachTest } from './support/suite';

const home = homeForEachTest();
const users = (db: Queries) => db.selectFrom('users').select('id');

describe('inside a write', () => {
  test.each([
    ['a read', database => users(database.read).execute()],
    ['a prepared query', database => database.runPrepared(users, {})],
    ['a second write', database => database.write(async () => {})],
    ['a single statement', database => database.writeStatement(async () => {})],
  ])('%s that forgets the transaction throws', async (_, mistake) => {
    const { database } = home.standIn;
    const write = database.write(async tx => {
      await tx.deleteFrom('signIns').execute();
      await mistake(database);
    });
    await expect(write).rejects.toThrow('must use the write');
    expect((await home.admin.get('/me')).status).toBe(200);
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
