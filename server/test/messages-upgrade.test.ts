import { sql } from 'kysely';
import type { Engine } from '../src/database/engine';
import { firstRelease } from '../src/database/migrations/001-first-release';
import { secondRelease } from '../src/database/migrations/002-second-release';
import { thirdRelease } from '../src/database/migrations/003-third-release';
import {
  COMMAND_LIMITS,
  PostgresEngine,
} from '../src/database/postgres-engine';
import { IN_MEMORY, SqliteEngine } from '../src/database/sqlite-engine';
import { storageForEachTest } from './support/suite';

const storage = storageForEachTest();
const day = (number: number) => `2020-01-0${number}T00:00:00.000Z`;

const oldMessage = (id: string, status: string, publishedOn?: number) =>
  sql`insert into messages (id, "settingId", "authorId", "authorName", kind, text, media, status, version,
      "createdAt", "submittedAt", "publishedAt", "rejectionSeen")
    values (${id}, 'maple', 'rita', 'Rita', 'all', 'News', '[]', ${status}, 1,
      ${day(1)}, ${day(1)}, ${publishedOn ? day(publishedOn) : null}, 0)`;

const oldEvent = (id: string, step: number, action: string, name: string) =>
  sql`insert into "messageEvents" ("messageId", step, action, "actorId", "actorName", at)
    values (${id}, ${step}, ${action}, ${name}, ${name}, ${day(step + 1)})`;

const newEngine = (): Engine =>
  storage.databaseUrl
    ? new PostgresEngine(storage.databaseUrl, COMMAND_LIMITS)
    : new SqliteEngine(IN_MEMORY);

test('messages of release 1.0.0 learn who handled them, and when', async () => {
  const engine = newEngine();
  const rows = await engine
    .transact(async tx => {
      await firstRelease(tx, engine.keyType);
      for (const statement of [
        oldMessage('approved', 'published', 2),
        oldEvent('approved', 1, 'approve', 'Ada'),
        oldEvent('approved', 2, 'edit', 'Ben'),
        oldMessage('direct', 'published', 4),
        oldMessage('imported', 'rejected'),
        oldMessage('removed', 'removed', 2),
        oldEvent('removed', 1, 'approve', 'Ada'),
        oldEvent('removed', 2, 'remove', 'Ben'),
        oldMessage('waiting', 'pending_review'),
      ])
        await statement.execute(tx);
      await secondRelease(tx, engine.keyType);
      return tx.selectFrom('messages').selectAll().orderBy('id').execute();
    })
    .finally(() => engine.close());

  expect(rows).toMatchObject([
    { handledAt: day(2), handledByName: 'Ada', editedByName: 'Ben' },
    { handledAt: day(4), handledByName: null },
    { handledAt: day(1), rejectionSeen: 0 },
    { handledAt: day(3), handledByName: 'Ben', rejectionSeen: 1 },
    { handledAt: null, statusVersion: 1, idOnly: 0 },
  ]);
});

test("messages of release 1.1.0 can be searched, and a code's earlier use stays unknown", async () => {
  const engine = newEngine();
  const { messages, codeUses, departures } = await engine
    .transact(async tx => {
      await firstRelease(tx, engine.keyType);
      for (const statement of [
        sql`insert into "careSettings" values ('maple', 'Maple', null, '', '', '', 1)`,
        sql`insert into residents (id, "settingId", "firstName", "lastName", status, "deactivatedAt", "familyCode")
          values ('dora', 'maple', 'Dora', 'Sample', 'deactivated', ${day(3)}, 'DORA7777')`,
        ...Array.from({ length: 1001 }, (_, n) =>
          oldMessage(`m${n}`, 'published', 2),
        ),
      ])
        await statement.execute(tx);
      await secondRelease(tx, engine.keyType);
      await thirdRelease(tx, engine.keyType);
      return {
        messages: await tx
          .selectFrom('messages')
          .select(['searchText', 'departuresBefore'])
          .distinct()
          .execute(),
        codeUses: await tx.selectFrom('codeUses').selectAll().execute(),
        departures: await tx.selectFrom('departures').selectAll().execute(),
      };
    })
    .finally(() => engine.close());

  expect(messages).toEqual([
    { searchText: 'news rita', departuresBefore: null },
  ]);
  expect(codeUses).toEqual([
    { residentId: 'dora', familyCode: 'DORA7777', usedAt: null },
  ]);
  expect(departures).toMatchObject([{ residentId: 'dora', number: 0 }]);
});
