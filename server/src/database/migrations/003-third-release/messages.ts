import { sql } from 'kysely';
import type { MigrationPart } from '../part';

export const messages: MigrationPart = key => [
  sql`alter table messages add column "copyOf" ${key}`,
  sql`alter table messages add column "urgentAt" ${key}`,
  sql`alter table messages add column "beforeRestore" integer not null default 0`,
  sql`alter table "messageEvents" add column "photosRemoved" integer not null default 0`,
  sql`alter table "messageEvents" add column "photosAdded" integer not null default 0`,
  sql`create index copies on messages ("copyOf") where "copyOf" is not null`,
  sql`create table "codeUses" (
    "residentId" ${key} not null primary key references residents (id) on delete cascade,
    "familyCode" ${key} not null,
    "usedAt" ${key}
  )`,
  sql`insert into "codeUses" ("residentId", "familyCode")
    select id, "familyCode" from residents where "erasedAt" is null`,
  sql`create table "departureCount" (count integer not null)`,
  sql`insert into "departureCount" values (0)`,
  sql`create table departures (
    "residentId" ${key} not null primary key references residents (id) on delete cascade,
    number integer not null,
    "lastPostAt" ${key}
  )`,
  sql`insert into departures ("residentId", number)
    select id, 0 from residents where status = 'deactivated' and "erasedAt" is null`,
];
