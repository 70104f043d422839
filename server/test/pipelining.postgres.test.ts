import { sql } from 'kysely';
import { Client } from 'pg';
import { OPERATOR_LOCK, type Database } from '../src/database/database';
import type { Queries } from '../src/database/engine';
import { setFeedPaused } from '../src/database/feed-pause';
import { openDatabase } from '../src/database/open-database';
import { COMMAND_LIMITS } from '../src/database/postgres-engine';
import { storageForEachTest } from './support/suite';
import { runOnPostgres } from './support/test-storage';
import { eventually } from './support/waiting';

const storage = storageForEachTest();
const SHARING = { shared: OPERATOR_LOCK, exclusive: ['one'] };

const opened: Database[] = [];
afterEach(() =>
  Promise.all(opened.splice(0).map(database => database.close())),
);

async function open(lock = 0) {
  const database = await openDatabase(storage, { ...COMMAND_LIMITS, lock });
  opened.push(database);
  return database;
}

const divide = (db: Queries, { by }: { by: number }) =>
  db.selectNoFrom([
    sql`1000 / ${by}::integer`.as('quotient'),
    sql`pg_backend_pid()`.as('process'),
  ]);

const pause = (db: Queries) =>
  db.selectFrom('installation').select('feedPaused');

/** Makes a change under the operator's lock, and commits when `end` is called. */
async function startCommand(
  database: Database,
  change = (tx: Queries): Promise<unknown> => setFeedPaused(tx, true),
) {
  let process = 0;
  let mayEnd = false;
  const command = database.write(
    async tx => {
      await change(tx);
      [{ process }] = await divide(tx, { by: 1 }).execute();
      await eventually(() => mayEnd);
    },
    { exclusive: [OPERATOR_LOCK] },
  );
  await eventually(() => process);
  const waiters = `select 1 from pg_stat_activity where ${process} = any(pg_blocking_pids(pid))`;
  return {
    isWaitedFor: async () =>
      (await runOnPostgres(storage.databaseUrl, waiters)).length > 0,
    end() {
      mayEnd = true;
      return command;
    },
  };
}

describe('reads that arrive together', () => {
  test('share connections, and each gets its own rows or its own error', async () => {
    const database = await open();
    const divisors = Array.from({ length: 40 }, (_, index) => index % 20);
    const answers = await Promise.all(
      divisors.map(by =>
        database.runPrepared(divide, { by }).then(
          ([row]) => row,
          error => ({ quotient: error.message }),
        ),
      ),
    );
    expect(answers.map(answer => answer.quotient)).toEqual(
      divisors.map(by => (by ? Math.floor(1000 / by) : 'division by zero')),
    );
    const processes = new Set(answers.flatMap(answer => answer.process ?? []));
    expect(processes.size).toBeLessThanOrEqual(3);
  });

  test('are all refused when their connection is lost, and the next ones are answered', async () => {
    const database = await open();
    const blocker = new Client(storage.databaseUrl);
    await blocker.connect();
    const read = () => database.runPrepared(pause, {});
    try {
      await blocker.query('begin; lock table installation');
      const reads = Promise.allSettled([read(), read(), read()]);
      await eventually(async () => {
        const { rowCount } = await blocker.query(
          `select pg_terminate_backend(pid) from pg_locks where not granted and relation = 'installation'::regclass`,
        );
        return rowCount;
      });
      expect(await reads).toMatchObject(
        Array(3).fill({ reason: { code: 'unavailable' } }),
      );
    } finally {
      await blocker.end();
    }
    expect(await read()).toEqual([{ feedPaused: 0 }]);
  });
});

describe('a write that waits for locks', () => {
  test('starts only when it has them, and sees what was committed meanwhile', async () => {
    const database = await open();
    const command = await startCommand(database);
    const work = jest.fn(tx => database.runPrepared(pause, {}, tx));
    const write = database.write(work, SHARING);
    await eventually(command.isWaitedFor);
    expect(work).not.toHaveBeenCalled();
    await command.end();
    expect(await write).toEqual([{ feedPaused: 1 }]);
    expect(work).toHaveBeenCalledTimes(1);
  });

  test('starts no work if the schema was upgraded meanwhile', async () => {
    const database = await open();
    const upgrade = await startCommand(database, tx =>
      tx
        .insertInto('migrations')
        .values({ version: 999, appliedAt: '' })
        .execute(),
    );
    const work = jest.fn();
    const write = database.write(work, SHARING).catch(error => error);
    await eventually(upgrade.isWaitedFor);
    await upgrade.end();
    expect(await write).toMatchObject({ code: 'unavailable' });
    expect(work).not.toHaveBeenCalled();
  });

  test('starts no work if they are not granted', async () => {
    const database = await open(200);
    const command = await startCommand(database);
    const work = jest.fn();
    await expect(database.write(work, SHARING)).rejects.toMatchObject({
      code: 'unavailable',
    });
    await command.end();
    expect(work).not.toHaveBeenCalled();
  });
});
