import { sql } from 'kysely';
import { digestOf } from '../../../common/secret-token';
import type { Queries } from '../../engine';
import type { MigrationPart } from '../part';

export const credentials: MigrationPart = key => [
  sql`alter table "signIns" add column "sendOnly" integer not null default 0`,
  sql`alter table "signIns" rename column "refreshDigest" to "sendTokenDigest"`,
  sql`alter table strikes rename to attempts`,
  sql`drop index "strikesByEmail"`,
  sql`create index "attemptsByEmail" on attempts ("emailDigest")`,
  sql`create table "queuedMail" (
    id ${key} not null primary key,
    kind text not null,
    "userId" ${key} not null references users (id) on delete cascade,
    "settingId" ${key} references "careSettings" (id) on delete cascade,
    tries integer not null,
    "nextTryAt" ${key} not null,
    "expiresAt" ${key} not null
  )`,
  sql`create table reminders (
    "settingId" ${key} not null references "careSettings" (id) on delete cascade,
    "userId" ${key} not null references users (id) on delete cascade,
    "remindedAt" ${key} not null,
    primary key ("settingId", "userId")
  )`,
];

/** What the first release stored for a sign-in is now its send token, which must not be stored. SQLite has no SHA-256. */
export async function hashSendTokens(tx: Queries): Promise<void> {
  const { rows } = await sql<{
    token: string;
  }>`select "sendTokenDigest" as token from "signIns"`.execute(tx);
  for (const { token } of rows)
    await sql`update "signIns" set "sendTokenDigest" = ${digestOf(token)} where "sendTokenDigest" = ${token}`.execute(
      tx,
    );
}
