import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { MigrationPart } from '../part';

export const storage: MigrationPart = key => [
  sql`create table installation (
    id ${key} not null primary key,
    "hasDataDir" integer not null,
    "feedPaused" integer not null
  )`,
  sql`insert into installation values (${randomUUID()}, 0, 0)`,
  sql`create table "droppedPhotos" (
    path ${key} not null references photos (path) on delete cascade,
    "messageId" ${key} not null,
    primary key (path, "messageId")
  )`,
  // A restore by release 1.0.0 gave up on photos that its backup lacked, even if their files came back.
  sql`update photos set ready = 1 where ready = 0 and (
    exists (select 1 from "messagePhotos" where "messagePhotos".path = photos.path)
    or path in (select "photoPath" from residents union select "photoPath" from "careSettings")
  )`,
];
