import { sql } from 'kysely';
import type { MigrationPart } from './part';

export const credentials: MigrationPart = key => [
  sql`alter table "signIns" add column "sendOnly" integer not null default 0`,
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
