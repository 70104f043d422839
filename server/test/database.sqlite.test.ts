import { sql } from 'kysely';
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { dataPaths } from '../src/config/data-dir';
import { openDatabase } from '../src/database/open-database';
import { Sqlite, SQLITE_PACKAGE } from '../src/database/sqlite-driver';
import { signInAt } from './support/caller';
import { messageRow, STAFF } from './support/fixtures';
import { addFixtures, ServerProcess } from './support/server-process';
import {
  atOnce,
  homeForEachTest,
  idsOf,
  refused,
  storageForEachTest,
} from './support/suite';

describe('in one process', () => {
  const home = homeForEachTest();
  const pragma = (text: string) =>
    sql.raw(`pragma ${text}`).execute(home.standIn.database.read);

  test('writes that share a commit succeed or fail each by itself', async () => {
    const { database } = home.standIn;
    const rows = [messageRow(), messageRow(), messageRow()];
    const results = await Promise.allSettled(
      rows.map(row =>
        database.write(async tx => {
          await tx.insertInto('messages').values(row).execute();
          if (row === rows[1]) throw new Error('Changed my mind');
        }),
      ),
    );
    expect(results.map(result => result.status)).toEqual([
      'fulfilled',
      'rejected',
      'fulfilled',
    ]);
    expect(idsOf(await home.standIn.storedMessages()).sort()).toEqual(
      [rows[0].id, rows[2].id].sort(),
    );
  });

  test('none of them succeeds when the commit fails', async () => {
    const { database } = home.standIn;
    const results = await Promise.allSettled([
      home.standIn.addMessages([messageRow()]),
      database.write(async tx => {
        await sql`pragma defer_foreign_keys = on`.execute(tx);
        await tx
          .insertInto('messages')
          .values(messageRow({ familyId: 'nobody' }))
          .execute();
      }),
    ]);
    expect(results.map(result => result.status)).toEqual([
      'rejected',
      'rejected',
    ]);
    expect(await home.standIn.storedMessages()).toEqual([]);
  });

  test('a full database gives 507, keeps what it acknowledged, still reads, and recovers', async () => {
    const [{ page_count }] = (await pragma('page_count')).rows as any;
    await pragma(`max_page_count = ${page_count + 12}`);
    const text = '🎂'.repeat(2000);
    const submit = () =>
      home.admin.post('/messages', home.admin.draft({ text }));
    const replies = [await submit(), ...(await atOnce(20, submit))];

    const stored = replies
      .filter(reply => reply.status === 201)
      .map(reply => reply.body.id);
    const others = replies.filter(reply => reply.status !== 201);
    expect(stored.length * others.length).toBeGreaterThan(0);
    for (const reply of others)
      expect(reply).toMatchObject(refused('storage_full'));
    expect(idsOf(await home.admin.readAll('/walls/community')).sort()).toEqual(
      stored.sort(),
    );

    await pragma('max_page_count = 1000000');
    expect((await submit()).status).toBe(201);
  });
});

describe('in a file', () => {
  const storage = storageForEachTest();

  test('every commit is synced to a write-ahead log', async () => {
    const database = await openDatabase(storage);
    const settings = sql`select * from pragma_journal_mode, pragma_synchronous`;
    const FULL = 2;
    expect((await settings.execute(database.read)).rows).toEqual([
      { journal_mode: 'wal', synchronous: FULL },
    ]);
    await database.close();
  });

  test('a new file that another process is still setting up is waited for', async () => {
    const rival = new Worker(
      `const { parentPort, workerData } = require('node:worker_threads');
      const handle = new (require(workerData.driver))(workerData.file).exec('begin immediate');
      parentPort.postMessage('locked');
      setTimeout(() => handle.exec('commit').close(), 300);`,
      {
        eval: true,
        workerData: {
          driver: require.resolve(SQLITE_PACKAGE),
          file: dataPaths(storage.dataDir).sqliteFile,
        },
      },
    );
    const rivalEnded = once(rival, 'exit');
    await once(rival, 'message');
    const database = await openDatabase(storage);
    expect(
      await database.read.selectFrom('users').selectAll().execute(),
    ).toEqual([]);
    await Promise.all([database.close(), rivalEnded]);
  });

  test('while another process holds the write lock, reads go on and writes wait', async () => {
    await addFixtures(storage);
    const admin = await signInAt(
      (await new ServerProcess(storage).ready()).url,
      STAFF.admin,
    );
    const importer = new Sqlite(dataPaths(storage.dataDir).sqliteFile);
    importer.exec('begin immediate');

    const sending = admin.send();
    for (let read = 0; read < 30; read += 1)
      expect(await admin.readAll('/walls/community')).toEqual([]);
    await new ServerProcess(storage).ready();
    importer.exec('commit').close();
    expect((await sending).status).toBe('published');
  });
});
