import { sql } from 'kysely';
import type { MigrationPart } from './part';

export const people: MigrationPart = key => [
  sql`alter table "careSettings" add column "remindAfterHours" integer not null default 4`,
  sql`alter table residents add column "knownAs" text`,
  sql`alter table residents add column unit text`,
  sql`alter table residents add column "photoConsent" text not null default 'all'`,
  sql`alter table residents add column "addedAt" ${key}`,
  sql`alter table residents add column "erasedAt" ${key}`,
];
