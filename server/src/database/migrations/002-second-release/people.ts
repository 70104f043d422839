import { sql } from 'kysely';
import type { MigrationPart } from '../part';

export const people: MigrationPart = key => [
  sql`alter table "careSettings" add column "remindAfterHours" integer not null default 4`,
  sql`alter table residents add column "knownAs" text`,
  sql`alter table residents add column unit text`,
  sql`alter table residents add column "photoConsent" text not null default 'all'`,
  sql`alter table residents add column "addedAt" ${key}`,
  sql`alter table residents add column "erasedAt" ${key}`,
  sql`alter table users add column "importedHashDigest" text`,
  sql`create table safeguards (
    field ${key} not null,
    subject ${key} not null,
    assumed integer not null,
    primary key (field, subject)
  )`,
  // The first release did not record who set a value, so each one that shuts someone out is marked.
  sql`insert into safeguards (field, subject, assumed)
    select 'familyCode', id, 1 from residents
    union all select 'status', id, 1 from residents where status = 'deactivated'
    union all select 'email', id, 1 from users
    union all select 'active', "userId" || ' ' || "settingId", 1 from memberships where active = 0
    union all select 'role', "userId" || ' ' || "settingId", 1 from memberships where role <> 'admin'
    union all select 'contributorSeesCodes', id, 1 from "careSettings" where "contributorSeesCodes" = 0`,
];
