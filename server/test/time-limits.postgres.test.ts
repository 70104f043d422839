import { sql } from 'kysely';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { Client } from 'pg';
import { OPERATOR_LOCK, type Database } from '../src/database/database';
import { openDatabase } from '../src/database/open-database';
import {
  COMMAND_LIMITS,
  type TimeLimits,
} from '../src/database/postgres-engine';
import { signInAt } from './support/caller';
import { STAFF } from './support/fixtures';
import { addFixtures, ServerProcess } from './support/server-process';
import { atOnce, refused, storageForEachTest } from './support/suite';
import { runOnPostgres } from './support/test-storage';
import { eventually } from './support/waiting';

const storage = storageForEachTest();
const UNAVAILABLE = { code: 'unavailable' };

const opened: Database[] = [];
afterEach(() =>
  Promise.all(opened.splice(0).map(database => database.close())),
);

/** With no limit but the given ones. */
async function open(
  limits: Partial<TimeLimits>,
  databaseUrl = storage.databaseUrl,
) {
  const database = await openDatabase(
    { ...storage, databaseUrl },
    { ...COMMAND_LIMITS, ...limits },
  );
  opened.push(database);
  return database;
}

const sleep = (seconds: number) => sql`select pg_sleep(${seconds})`;

test('a silent connection that holds a lock costs the writes behind it a 503, and nothing else', async () => {
  await addFixtures(storage);
  const admin = await signInAt(
    (await new ServerProcess(storage).ready()).url,
    STAFF.admin,
  );
  const silent = new Client(storage.databaseUrl);
  await silent.connect();
  try {
    await silent.query('begin; lock table messages in share mode');
    let answered = 0;
    const sending = atOnce(15, () =>
      admin.post('/messages', admin.draft()).finally(() => (answered += 1)),
    );
    await eventually(async () => {
      const { rows } = await silent.query(
        `select 1 from pg_locks where not granted and relation = 'messages'::regclass`,
      );
      return rows.length >= 10;
    });
    for (const path of ['/health', '/me', '/walls/community'])
      expect((await admin.get(path)).status).toBe(200);
    expect(answered).toBe(0);
    for (const reply of await sending)
      expect(reply).toMatchObject(refused('unavailable'));
    await signInAt(admin.url, STAFF.regular);
  } finally {
    await silent.end();
  }
  expect((await admin.send()).status).toBe('published');
});

test('a process of ours that falls silent in a transaction loses its locks, and commits nothing', async () => {
  const [frozen, healthy] = [await open({ ownSilence: 1000 }), await open({})];
  let hasLock = false;
  let isOvertaken = false;
  const stuck = frozen
    .write(
      async tx => {
        await tx.updateTable('installation').set({ feedPaused: 1 }).execute();
        hasLock = true;
        await eventually(() => isOvertaken);
      },
      { exclusive: [OPERATOR_LOCK] },
    )
    .catch(error => error);
  await eventually(() => hasLock);
  await healthy.write(async () => (isOvertaken = true), {
    exclusive: [OPERATOR_LOCK],
  });
  expect(await stuck).toMatchObject(UNAVAILABLE);
  expect(
    await frozen.write(tx =>
      tx.selectFrom('installation').select('feedPaused').execute(),
    ),
  ).toEqual([{ feedPaused: 0 }]);
});

test('a statement that runs too long is ended', async () => {
  const { read } = await open({ statement: 500 });
  await expect(sleep(60).execute(read)).rejects.toMatchObject(UNAVAILABLE);
  expect((await sleep(0).execute(read)).rows).toHaveLength(1);
});

test('a connection on which PostgreSQL falls silent is replaced', async () => {
  const url = new URL(storage.databaseUrl);
  const { hostname, port } = url;
  const sockets: Socket[] = [];
  const relay = createServer(client => {
    const server = connect(Number(port || 5432), hostname);
    client.pipe(server).pipe(client);
    sockets.push(
      ...[client, server].map(socket => socket.on('error', () => {})),
    );
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;
  try {
    const database = await open({ reply: 3000 }, url.href);
    const write = () => database.write(tx => sleep(0).execute(tx));
    await write();
    for (const socket of sockets) socket.unpipe();
    await expect(write()).rejects.toMatchObject(UNAVAILABLE);
    expect((await write()).rows).toHaveLength(1);
  } finally {
    for (const socket of sockets) socket.destroy();
    relay.close();
  }
});

test("a server's limits do not cut off its migrations, and a command has none on its statements", async () => {
  // No migration is done within a millisecond.
  await open({ statement: 1, lock: 1, reply: 1, ownSilence: 1 });
  expect(
    await runOnPostgres(storage.databaseUrl, 'select 1 from installation'),
  ).toHaveLength(1);

  const command = await openDatabase(storage);
  opened.push(command);
  const { rows } = await command.write(tx =>
    sql`select current_setting('statement_timeout') as statement, current_setting('lock_timeout') as lock`.execute(
      tx,
    ),
  );
  expect(rows).toEqual([{ statement: '0', lock: '0' }]);
});
