import { sql } from 'kysely';
import type { Engine, Queries } from '../engine';

type KeyType = Engine['keyType'];

const people = (key: KeyType) => [
  sql`create table "careSettings" (
    id ${key} not null primary key,
    name text not null,
    "photoPath" ${key},
    description text not null,
    "visitingHours" text not null,
    "familyContact" text not null,
    "contributorSeesCodes" integer not null
  )`,
  sql`create table users (
    id ${key} not null primary key,
    email ${key} not null unique,
    "displayName" text not null,
    "passwordHash" text
  )`,
  sql`create table memberships (
    "userId" ${key} not null references users (id),
    "settingId" ${key} not null references "careSettings" (id),
    role text not null,
    active integer not null,
    primary key ("userId", "settingId")
  )`,
  sql`create table families (
    id ${key} not null primary key,
    "residentId" ${key} not null,
    "memberNames" text not null,
    unique (id, "residentId")
  )`,
  sql`create table residents (
    id ${key} not null primary key,
    "settingId" ${key} not null references "careSettings" (id),
    "firstName" text not null,
    "lastName" text not null,
    room text,
    "birthDate" text,
    "photoPath" ${key},
    status text not null,
    "deactivatedAt" ${key},
    "familyCode" ${key} not null,
    "familyId" ${key},
    unique ("settingId", "familyCode"),
    foreign key ("familyId", id) references families (id, "residentId"),
    check ((status = 'deactivated') = ("deactivatedAt" is not null))
  )`,
  sql`create index "residentsByPhoto" on residents ("photoPath")
    where "photoPath" is not null`,
];

// Each list has a partial index of its own, so a page costs the same however many messages there are.
const messages = (key: KeyType) => [
  sql`create table messages (
    id ${key} not null primary key,
    "settingId" ${key} not null,
    "authorId" ${key} not null,
    "authorName" text not null,
    kind text not null,
    "familyId" ${key} references families (id),
    text text not null,
    media text not null,
    status text not null,
    "rejectReason" text,
    version integer not null,
    "createdAt" text not null,
    "submittedAt" ${key} not null,
    "publishedAt" ${key},
    "editedBy" text,
    "editedAt" text,
    "handledBy" text,
    "rejectionSeen" integer not null,
    check ((kind = 'personal') = ("familyId" is not null)),
    check (status <> 'published' or "publishedAt" is not null)
  )`,
  sql`create index "communityWall" on messages ("settingId", "publishedAt", id)
    where status = 'published' and kind = 'all'`,
  sql`create index "familyWall" on messages ("familyId", "publishedAt", id)
    where status = 'published' and kind = 'personal'`,
  sql`create index "reviewQueue" on messages ("settingId", "submittedAt", id, "authorId")
    where status = 'pending_review'`,
  sql`create index "ownMessages" on messages ("authorId", "settingId", "submittedAt", id)`,
  sql`create index "unseenRejections" on messages ("authorId", "settingId")
    where status = 'rejected' and "rejectionSeen" = 0`,
  sql`create table "messageEvents" (
    "messageId" ${key} not null references messages (id),
    step integer not null,
    action text not null,
    "actorId" text not null,
    "actorName" text not null,
    at text not null,
    "textBefore" text,
    primary key ("messageId", step)
  )`,
];

const photos = (key: KeyType) => [
  sql`create table photos (
    path ${key} not null primary key,
    "settingId" ${key} not null,
    width integer not null,
    height integer not null,
    ready integer not null,
    "touchedAt" ${key} not null
  )`,
  sql`create table "photoUploaders" (
    path ${key} not null references photos (path) on delete cascade,
    "userId" ${key} not null references users (id),
    primary key (path, "userId")
  )`,
  sql`create table "messagePhotos" (
    path ${key} not null references photos (path),
    "messageId" ${key} not null references messages (id),
    primary key (path, "messageId")
  )`,
];

const credentials = (key: KeyType) => [
  sql`create table "signIns" (
    id ${key} not null primary key,
    "userId" ${key} not null references users (id),
    "refreshDigest" ${key} not null unique,
    "expiresAt" ${key} not null
  )`,
  sql`create index "signInsByUser" on "signIns" ("userId")`,
  sql`create table "resetLinks" (
    digest ${key} not null primary key,
    "userId" ${key} not null references users (id),
    "expiresAt" ${key} not null
  )`,
  sql`create table strikes (
    kind text not null,
    "emailDigest" ${key} not null,
    "expiresAt" ${key} not null
  )`,
  sql`create index "strikesByEmail" on strikes ("emailDigest")`,
  sql`create table "feedKeys" (
    digest ${key} not null primary key,
    "settingId" ${key} not null references "careSettings" (id),
    "createdAt" text not null
  )`,
  sql`create table secrets (
    name ${key} not null primary key,
    value text not null
  )`,
];

export async function firstRelease(tx: Queries, key: KeyType): Promise<void> {
  for (const part of [people, messages, photos, credentials])
    for (const statement of part(key)) await statement.execute(tx);
}
