import { sql } from 'kysely';
import type { MigrationPart } from '../part';

export const people: MigrationPart = key => [
  sql`alter table "careSettings" add column "lockAfterMinutes" integer not null default 5`,
  sql`alter table residents add column "photoConsentRecorded" integer not null default 1`,
  sql`alter table residents add column "photoConsentSince" text`,
  // Release 1.1.0 stored `all` for everyone without a value. Where a home shows no sign of having recorded any, nobody was asked.
  sql`update residents set "photoConsent" = 'family_only', "photoConsentRecorded" = 0
    where "erasedAt" is null and "settingId" not in (
      select "settingId" from residents
      where ("erasedAt" is null and "photoConsent" <> 'all')
        or id in (select subject from safeguards where field = 'photoConsent')
    )`,
  sql`create table marks (
    kind ${key} not null,
    digest ${key} not null,
    primary key (kind, digest)
  )`,
  sql`insert into marks (kind, digest) select field, subject from safeguards where field = 'erased'`,
  sql`drop table safeguards`,
  sql`alter table users drop column "importedHashDigest"`,
];
