import { sql } from 'kysely';
import { searchTextOf } from '../../../messages/search-text';
import type { Queries } from '../../engine';
import type { MigrationPart } from '../part';

async function fillSearchText(tx: Queries): Promise<void> {
  for (let after: string | undefined = ''; after !== undefined;) {
    const rows: { id: string; text: string; authorName: string }[] = await tx
      .selectFrom('messages')
      .select(['id', 'text', 'authorName'])
      .where('id', '>', after)
      .orderBy('id')
      .limit(1000)
      .execute();
    const values = rows.map(row => sql`(${row.id}, ${searchTextOf(row)})`);
    if (rows.length > 0)
      await sql`update messages set "searchText" = filled.column2
        from (values ${sql.join(values)}) as filled
        where id = filled.column1`.execute(tx);
    after = rows.at(-1)?.id;
  }
}

export const messages: MigrationPart = key => [
  sql`alter table messages add column "copyOf" ${key}`,
  sql`alter table messages add column "urgentAt" ${key}`,
  sql`alter table messages add column "beforeRestore" integer not null default 0`,
  sql`alter table messages add column "searchText" text not null default ''`,
  sql`alter table messages add column "departuresBefore" integer`,
  sql`alter table messages add column "refusedCorrection" text`,
  { execute: fillSearchText },
  sql`alter table "messageEvents" add column "photosRemoved" integer not null default 0`,
  sql`alter table "messageEvents" add column "photosAdded" integer not null default 0`,
  sql`create index copies on messages ("copyOf") where "copyOf" is not null`,
  sql`create index "urgentQueue" on messages ("settingId", "submittedAt", id, "urgentAt")
    where status = 'pending_review' and "urgentAt" is not null`,
  sql`create index "familiesByResident" on families ("residentId")`,
  sql`delete from "photoUploaders" where path in (select path from "droppedPhotos")`,
  sql`create table "urgentMail" (
    "settingId" ${key} not null primary key references "careSettings" (id) on delete cascade,
    "sentAt" ${key} not null,
    "isDue" integer not null
  )`,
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
