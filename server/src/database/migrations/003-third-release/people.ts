import { sql } from 'kysely';
import type { MigrationPart } from '../part';

export const people: MigrationPart = () => [
  sql`alter table "careSettings" add column "lockAfterMinutes" integer not null default 5`,
  sql`alter table residents add column "photoConsentRecorded" integer not null default 1`,
  sql`alter table residents add column "photoConsentSince" text`,
];
