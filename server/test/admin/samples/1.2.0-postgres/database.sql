CREATE TABLE attempts (
    kind text NOT NULL,
    "emailDigest" text NOT NULL COLLATE pg_catalog."C",
    "expiresAt" text NOT NULL COLLATE pg_catalog."C"
);
CREATE TABLE "careSettings" (
    id text NOT NULL COLLATE pg_catalog."C",
    name text NOT NULL,
    "photoPath" text COLLATE pg_catalog."C",
    description text NOT NULL,
    "visitingHours" text NOT NULL,
    "familyContact" text NOT NULL,
    "contributorSeesCodes" integer NOT NULL,
    "remindAfterHours" integer DEFAULT 4 NOT NULL,
    "lockAfterMinutes" integer DEFAULT 5 NOT NULL
);
CREATE TABLE "codeUses" (
    "residentId" text NOT NULL COLLATE pg_catalog."C",
    "familyCode" text NOT NULL COLLATE pg_catalog."C",
    "usedAt" text COLLATE pg_catalog."C"
);
CREATE TABLE "departureCount" (
    count integer NOT NULL
);
CREATE TABLE departures (
    "residentId" text NOT NULL COLLATE pg_catalog."C",
    number integer NOT NULL,
    "lastPostAt" text COLLATE pg_catalog."C"
);
CREATE TABLE "droppedPhotos" (
    path text NOT NULL COLLATE pg_catalog."C",
    "messageId" text NOT NULL COLLATE pg_catalog."C"
);
CREATE TABLE families (
    id text NOT NULL COLLATE pg_catalog."C",
    "residentId" text NOT NULL COLLATE pg_catalog."C",
    "memberNames" text NOT NULL
);
CREATE TABLE "feedKeys" (
    digest text NOT NULL COLLATE pg_catalog."C",
    "settingId" text NOT NULL COLLATE pg_catalog."C",
    "createdAt" text NOT NULL
);
CREATE TABLE installation (
    id text NOT NULL COLLATE pg_catalog."C",
    "hasDataDir" integer NOT NULL,
    "feedPaused" integer NOT NULL,
    "copyId" text
);
CREATE TABLE marks (
    kind text NOT NULL COLLATE pg_catalog."C",
    digest text NOT NULL COLLATE pg_catalog."C"
);
CREATE TABLE memberships (
    "userId" text NOT NULL COLLATE pg_catalog."C",
    "settingId" text NOT NULL COLLATE pg_catalog."C",
    role text NOT NULL,
    active integer NOT NULL
);
CREATE TABLE "messageEvents" (
    "messageId" text NOT NULL COLLATE pg_catalog."C",
    step integer NOT NULL,
    action text NOT NULL,
    "actorId" text NOT NULL,
    "actorName" text NOT NULL,
    at text NOT NULL,
    "textBefore" text,
    "photosRemoved" integer DEFAULT 0 NOT NULL,
    "photosAdded" integer DEFAULT 0 NOT NULL
);
CREATE TABLE "messagePhotos" (
    path text NOT NULL COLLATE pg_catalog."C",
    "messageId" text NOT NULL COLLATE pg_catalog."C"
);
CREATE TABLE messages (
    id text NOT NULL COLLATE pg_catalog."C",
    "settingId" text NOT NULL COLLATE pg_catalog."C",
    "authorId" text NOT NULL COLLATE pg_catalog."C",
    "authorName" text NOT NULL,
    kind text NOT NULL,
    "familyId" text COLLATE pg_catalog."C",
    text text NOT NULL,
    media text NOT NULL,
    status text NOT NULL,
    "rejectReason" text,
    version integer NOT NULL,
    "createdAt" text NOT NULL,
    "submittedAt" text NOT NULL COLLATE pg_catalog."C",
    "publishedAt" text COLLATE pg_catalog."C",
    "editedBy" text,
    "editedAt" text,
    "handledBy" text,
    "rejectionSeen" integer NOT NULL,
    "removeReason" text,
    "earlierReason" text,
    replaces text COLLATE pg_catalog."C",
    "replacedBy" text COLLATE pg_catalog."C",
    "editedByName" text,
    "handledByName" text,
    "handledAt" text COLLATE pg_catalog."C",
    "statusVersion" integer DEFAULT 1 NOT NULL,
    "idOnly" integer DEFAULT 0 NOT NULL,
    "copyOf" text COLLATE pg_catalog."C",
    "urgentAt" text COLLATE pg_catalog."C",
    "beforeRestore" integer DEFAULT 0 NOT NULL,
    "searchText" text DEFAULT ''::text NOT NULL,
    "departuresBefore" integer,
    "refusedCorrection" text,
    CONSTRAINT messages_check CHECK (((kind = 'personal'::text) = ("familyId" IS NOT NULL))),
    CONSTRAINT messages_check1 CHECK (((status <> 'published'::text) OR ("publishedAt" IS NOT NULL)))
);
CREATE TABLE migrations (
    version integer NOT NULL,
    "appliedAt" text NOT NULL
);
CREATE TABLE "photoUploaders" (
    path text NOT NULL COLLATE pg_catalog."C",
    "userId" text NOT NULL COLLATE pg_catalog."C"
);
CREATE TABLE photos (
    path text NOT NULL COLLATE pg_catalog."C",
    "settingId" text NOT NULL COLLATE pg_catalog."C",
    width integer NOT NULL,
    height integer NOT NULL,
    ready integer NOT NULL,
    "touchedAt" text NOT NULL COLLATE pg_catalog."C"
);
CREATE TABLE "queuedMail" (
    id text NOT NULL COLLATE pg_catalog."C",
    kind text NOT NULL,
    "userId" text NOT NULL COLLATE pg_catalog."C",
    "settingId" text COLLATE pg_catalog."C",
    tries integer NOT NULL,
    "nextTryAt" text NOT NULL COLLATE pg_catalog."C",
    "expiresAt" text NOT NULL COLLATE pg_catalog."C"
);
CREATE TABLE reminders (
    "settingId" text NOT NULL COLLATE pg_catalog."C",
    "userId" text NOT NULL COLLATE pg_catalog."C",
    "remindedAt" text NOT NULL COLLATE pg_catalog."C"
);
CREATE TABLE "resetLinks" (
    digest text NOT NULL COLLATE pg_catalog."C",
    "userId" text NOT NULL COLLATE pg_catalog."C",
    "expiresAt" text NOT NULL COLLATE pg_catalog."C"
);
CREATE TABLE residents (
    id text NOT NULL COLLATE pg_catalog."C",
    "settingId" text NOT NULL COLLATE pg_catalog."C",
    "firstName" text NOT NULL,
    "lastName" text NOT NULL,
    room text,
    "birthDate" text,
    "photoPath" text COLLATE pg_catalog."C",
    status text NOT NULL,
    "deactivatedAt" text COLLATE pg_catalog."C",
    "familyCode" text NOT NULL COLLATE pg_catalog."C",
    "familyId" text COLLATE pg_catalog."C",
    "knownAs" text,
    unit text,
    "photoConsent" text DEFAULT 'all'::text NOT NULL,
    "addedAt" text COLLATE pg_catalog."C",
    "erasedAt" text COLLATE pg_catalog."C",
    "photoConsentRecorded" integer DEFAULT 1 NOT NULL,
    "photoConsentSince" text,
    CONSTRAINT residents_check CHECK (((status = 'deactivated'::text) = ("deactivatedAt" IS NOT NULL)))
);
CREATE TABLE secrets (
    name text NOT NULL COLLATE pg_catalog."C",
    value text NOT NULL
);
CREATE TABLE "signIns" (
    id text NOT NULL COLLATE pg_catalog."C",
    "userId" text NOT NULL COLLATE pg_catalog."C",
    "sendTokenDigest" text NOT NULL COLLATE pg_catalog."C",
    "expiresAt" text NOT NULL COLLATE pg_catalog."C",
    "sendOnly" integer DEFAULT 0 NOT NULL
);
CREATE TABLE "urgentMail" (
    "settingId" text NOT NULL COLLATE pg_catalog."C",
    "sentAt" text NOT NULL COLLATE pg_catalog."C",
    "isDue" integer NOT NULL
);
CREATE TABLE users (
    id text NOT NULL COLLATE pg_catalog."C",
    email text NOT NULL COLLATE pg_catalog."C",
    "displayName" text NOT NULL,
    "passwordHash" text
);
INSERT INTO "careSettings" VALUES ('maple', 'Maple Example House', NULL, '', '', '', 1, 4, 7);
INSERT INTO "codeUses" VALUES ('anna', 'ANNA2345', '2027-01-06T16:57:07.709Z');
INSERT INTO "departureCount" VALUES (2);
INSERT INTO departures VALUES ('dora', 2, '2027-01-06T16:57:04.893Z');
INSERT INTO families VALUES ('family-anna', 'anna', '["Paul Müller"]');
INSERT INTO families VALUES ('7d80708a-168d-4cb7-819f-81d840a0ff32', 'erased', '[]');
INSERT INTO "feedKeys" VALUES ('0e3d7e13a8f7e07132582d9fd994d72c6742ab8ae02a0d98e5cd0d5ddef3b80d', 'maple', '2027-01-06T16:57:03.563Z');
INSERT INTO installation VALUES ('1575d244-feb6-4ad0-ad6a-f23075000fc2', 1, 0, '7727739756263569858 5 16592');
INSERT INTO marks VALUES ('erased', 'be5b4bfecc8c1f4d9693191ee54ad536488ca26a804dfd64fef1ccf31f2ea2d0');
INSERT INTO marks VALUES ('erased', 'fb80f8d3c2406cff9b33610e04a40a61635b0b8a1fcf9eb8174818854713578b');
INSERT INTO marks VALUES ('erased', '21248d170ca2b9e203c692003e1374acb7ae6df846c4879760ab3879dfdf8cb3');
INSERT INTO marks VALUES ('replaced_code', 'd47620c95226815ad7507f23c29e27f6abb70c04f6600b4c5489a65f98b40d8f');
INSERT INTO marks VALUES ('replaced_code', '8ffa5f7779433236ddcd9bf5f818331c6e753504970a6b4891c304a5909cc59c');
INSERT INTO memberships VALUES ('ada', 'maple', 'admin', 1);
INSERT INTO memberships VALUES ('rita', 'maple', 'contributor', 1);
INSERT INTO "messageEvents" VALUES ('1cc844b0-430b-4838-bc80-8762387e8da5', 1, 'remove', 'ada', 'Ada Example', '2027-01-06T16:57:04.923Z', NULL, 0, 0);
INSERT INTO "messageEvents" VALUES ('3234327e-c9aa-4041-b8cb-6032809dc6cb', 1, 'edit', 'ada', 'Ada Example', '2027-01-06T16:57:05.059Z', 'First wording', 1, 0);
INSERT INTO "messageEvents" VALUES ('3234327e-c9aa-4041-b8cb-6032809dc6cb', 2, 'approve', 'ada', 'Ada Example', '2027-01-06T16:57:05.076Z', NULL, 0, 0);
INSERT INTO "messageEvents" VALUES ('8892eaab-e732-4b5d-b46c-a2085338be25', 1, 'reject', 'ada', 'Ada Example', '2027-01-06T16:57:05.103Z', NULL, 0, 0);
INSERT INTO "messageEvents" VALUES ('71e62068-a4d9-4288-a614-5b37753cf96f', 1, 'remove', 'ada', 'Ada Example', '2027-01-06T16:57:05.449Z', NULL, 0, 0);
INSERT INTO "messageEvents" VALUES ('fc154f24-b6ad-4839-b265-bda5a15d320b', 1, 'remove', 'ada', 'Ada Example', '2027-01-06T16:57:05.470Z', NULL, 0, 0);
INSERT INTO "messagePhotos" VALUES ('2a3aca93923061d008e198264ffed46f.jpg', '3234327e-c9aa-4041-b8cb-6032809dc6cb');
INSERT INTO messages VALUES ('cd2c6912-3dd5-4d2e-870e-a808f7af3a8d', 'maple', 'ada', 'Ada Example', 'all', NULL, 'News from the earlier system', '[]', 'published', NULL, 1, '2027-01-06T16:57:04.877Z', '2027-01-06T16:57:04.893Z', '2027-01-06T16:57:04.893Z', NULL, NULL, NULL, 0, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-06T16:57:04.893Z', 1, 0, NULL, NULL, 0, 'news from the earlier system ada example', 1, NULL);
INSERT INTO messages VALUES ('1cc844b0-430b-4838-bc80-8762387e8da5', 'maple', 'ada', 'Ada Example', 'all', NULL, 'Taken back', '[]', 'removed', NULL, 2, '2027-01-06T16:57:04.900Z', '2027-01-06T16:57:04.908Z', '2027-01-06T16:57:04.908Z', NULL, NULL, 'ada', 1, NULL, NULL, NULL, NULL, NULL, 'Ada Example', '2027-01-06T16:57:04.923Z', 2, 0, NULL, NULL, 0, 'taken back ada example', 1, NULL);
INSERT INTO messages VALUES ('3234327e-c9aa-4041-b8cb-6032809dc6cb', 'maple', 'rita', 'Rita', 'personal', 'family-anna', 'Anna painted today 🎨', '[{"path":"2a3aca93923061d008e198264ffed46f.jpg","width":64,"height":48,"isCollage":false}]', 'published', NULL, 3, '2027-01-06T16:57:05.026Z', '2027-01-06T16:57:05.042Z', '2027-01-06T16:57:05.076Z', 'ada', '2027-01-06T16:57:05.059Z', 'ada', 0, NULL, NULL, NULL, NULL, 'Ada Example', 'Ada Example', '2027-01-06T16:57:05.076Z', 3, 0, NULL, NULL, 0, 'anna painted today rita', 1, NULL);
INSERT INTO messages VALUES ('8892eaab-e732-4b5d-b46c-a2085338be25', 'maple', 'rita', 'Rita', 'all', NULL, 'Turned down', '[]', 'rejected', 'Too short', 2, '2027-01-06T16:57:05.087Z', '2027-01-06T16:57:05.093Z', NULL, NULL, NULL, 'ada', 0, NULL, NULL, NULL, NULL, NULL, 'Ada Example', '2027-01-06T16:57:05.103Z', 2, 0, NULL, NULL, 0, 'turned down rita', 1, NULL);
INSERT INTO messages VALUES ('71e62068-a4d9-4288-a614-5b37753cf96f', 'maple', 'ada', 'Ada Example', 'personal', 'family-anna', 'To the wrong family', '[]', 'removed', NULL, 2, '2027-01-06T16:57:05.432Z', '2027-01-06T16:57:05.439Z', '2027-01-06T16:57:05.439Z', NULL, NULL, 'ada', 1, 'Wrong family', NULL, NULL, 'fc154f24-b6ad-4839-b265-bda5a15d320b', NULL, 'Ada Example', '2027-01-06T16:57:05.449Z', 2, 0, '3234327e-c9aa-4041-b8cb-6032809dc6cb', NULL, 0, 'to the wrong family ada example', 1, NULL);
INSERT INTO messages VALUES ('fc154f24-b6ad-4839-b265-bda5a15d320b', 'maple', 'ada', 'Ada Example', 'all', NULL, 'Corrected', '[]', 'removed', NULL, 2, '2027-01-06T16:57:05.454Z', '2027-01-06T16:57:05.462Z', '2027-01-06T16:57:05.462Z', NULL, NULL, 'ada', 1, NULL, NULL, '71e62068-a4d9-4288-a614-5b37753cf96f', NULL, NULL, 'Ada Example', '2027-01-06T16:57:05.470Z', 2, 0, '3234327e-c9aa-4041-b8cb-6032809dc6cb', NULL, 0, 'corrected ada example', 1, NULL);
INSERT INTO messages VALUES ('88494304-65ba-492d-90e8-228e31d09183', 'maple', 'rita', 'Rita', 'all', NULL, 'Still waiting', '[]', 'pending_review', NULL, 1, '2027-01-06T16:57:05.108Z', '2027-01-06T16:57:05.114Z', NULL, NULL, NULL, NULL, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 1, 0, NULL, '2027-01-06T16:57:07.688Z', 1, 'still waiting rita', 1, NULL);
INSERT INTO migrations VALUES (1, '2027-01-06T16:57:02.785Z');
INSERT INTO migrations VALUES (2, '2027-01-06T16:57:02.830Z');
INSERT INTO migrations VALUES (3, '2027-01-06T16:57:02.862Z');
INSERT INTO "photoUploaders" VALUES ('2a3aca93923061d008e198264ffed46f.jpg', 'rita');
INSERT INTO photos VALUES ('2a3aca93923061d008e198264ffed46f.jpg', 'maple', 64, 48, 1, '2027-01-06T16:57:05.056Z');
INSERT INTO residents VALUES ('anna', 'maple', 'Anna', 'Müller', NULL, '1938-03-01', NULL, 'active', NULL, 'ANNA2345', 'family-anna', 'Annie', 'Garden', 'family_only', '2027-01-06T16:57:03.045Z', NULL, 1, '2027-01-06T16:57:05.414Z');
INSERT INTO residents VALUES ('erased', 'maple', '', '', NULL, NULL, NULL, 'deactivated', '2027-01-06T16:57:06.442Z', 'UB2azX5Y25_6fQqVJqSmhRtdE6shLJrQwvQq7w9aFn8', '7d80708a-168d-4cb7-819f-81d840a0ff32', NULL, NULL, 'none', NULL, '2027-01-06T16:57:06.442Z', 1, NULL);
INSERT INTO residents VALUES ('dora', 'maple', 'Dora', 'Sample', NULL, NULL, NULL, 'deactivated', '2027-01-06T16:57:07.638Z', 'A6C6P5WK', NULL, NULL, NULL, 'family_only', '2027-01-06T16:57:03.045Z', NULL, 0, NULL);
INSERT INTO secrets VALUES ('access_token', 'lzT0gF_mfcjT2QOdKKCRKA1QiH3USqsKRBUU2BYSaiY');
INSERT INTO "signIns" VALUES ('2cd36ca5-21b6-424b-b1c6-3e6dee0be70d', 'rita', 'c5b7ea5c26f7e0b6603c5dfbf3ad61d8e27ee7c2eed27d16da533aa9aef04d7d', '2027-02-05T16:57:08.574Z', 0);
INSERT INTO users VALUES ('ada', 'ada@example.org', 'Ada Example', '$2b$11$D9CjvCd7kqfMwpz2.TIqduEmYOgXttwaiozqoeb3r82ptEamX2hUq');
INSERT INTO users VALUES ('rita', 'rita@example.org', 'Rita', '$2b$11$JaB1ERlP9DUjOvDspUAYee1UYdmpxrwlS4fll5WLJYcSxgXE3jxOC');
ALTER TABLE ONLY "careSettings"
    ADD CONSTRAINT "careSettings_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY "codeUses"
    ADD CONSTRAINT "codeUses_pkey" PRIMARY KEY ("residentId");
ALTER TABLE ONLY departures
    ADD CONSTRAINT departures_pkey PRIMARY KEY ("residentId");
ALTER TABLE ONLY "droppedPhotos"
    ADD CONSTRAINT "droppedPhotos_pkey" PRIMARY KEY (path, "messageId");
ALTER TABLE ONLY families
    ADD CONSTRAINT "families_id_residentId_key" UNIQUE (id, "residentId");
ALTER TABLE ONLY families
    ADD CONSTRAINT families_pkey PRIMARY KEY (id);
ALTER TABLE ONLY "feedKeys"
    ADD CONSTRAINT "feedKeys_pkey" PRIMARY KEY (digest);
ALTER TABLE ONLY installation
    ADD CONSTRAINT installation_pkey PRIMARY KEY (id);
ALTER TABLE ONLY marks
    ADD CONSTRAINT marks_pkey PRIMARY KEY (kind, digest);
ALTER TABLE ONLY memberships
    ADD CONSTRAINT memberships_pkey PRIMARY KEY ("userId", "settingId");
ALTER TABLE ONLY "messageEvents"
    ADD CONSTRAINT "messageEvents_pkey" PRIMARY KEY ("messageId", step);
ALTER TABLE ONLY "messagePhotos"
    ADD CONSTRAINT "messagePhotos_pkey" PRIMARY KEY (path, "messageId");
ALTER TABLE ONLY messages
    ADD CONSTRAINT messages_pkey PRIMARY KEY (id);
ALTER TABLE ONLY migrations
    ADD CONSTRAINT migrations_pkey PRIMARY KEY (version);
ALTER TABLE ONLY "photoUploaders"
    ADD CONSTRAINT "photoUploaders_pkey" PRIMARY KEY (path, "userId");
ALTER TABLE ONLY photos
    ADD CONSTRAINT photos_pkey PRIMARY KEY (path);
ALTER TABLE ONLY "queuedMail"
    ADD CONSTRAINT "queuedMail_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY reminders
    ADD CONSTRAINT reminders_pkey PRIMARY KEY ("settingId", "userId");
ALTER TABLE ONLY "resetLinks"
    ADD CONSTRAINT "resetLinks_pkey" PRIMARY KEY (digest);
ALTER TABLE ONLY residents
    ADD CONSTRAINT residents_pkey PRIMARY KEY (id);
ALTER TABLE ONLY residents
    ADD CONSTRAINT "residents_settingId_familyCode_key" UNIQUE ("settingId", "familyCode");
ALTER TABLE ONLY secrets
    ADD CONSTRAINT secrets_pkey PRIMARY KEY (name);
ALTER TABLE ONLY "signIns"
    ADD CONSTRAINT "signIns_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY "signIns"
    ADD CONSTRAINT "signIns_refreshDigest_key" UNIQUE ("sendTokenDigest");
ALTER TABLE ONLY "urgentMail"
    ADD CONSTRAINT "urgentMail_pkey" PRIMARY KEY ("settingId");
ALTER TABLE ONLY users
    ADD CONSTRAINT users_email_key UNIQUE (email);
ALTER TABLE ONLY users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX administrators ON memberships USING btree ("settingId") WHERE ((role = 'admin'::text) AND (active = 1));
CREATE INDEX "attemptsByEmail" ON attempts USING btree ("emailDigest");
CREATE INDEX "communityWall" ON messages USING btree ("settingId", "publishedAt", id) WHERE ((status = 'published'::text) AND (kind = 'all'::text));
CREATE INDEX copies ON messages USING btree ("copyOf") WHERE ("copyOf" IS NOT NULL);
CREATE INDEX "familiesByResident" ON families USING btree ("residentId");
CREATE INDEX "familyWall" ON messages USING btree ("familyId", "publishedAt", id) WHERE ((status = 'published'::text) AND (kind = 'personal'::text));
CREATE INDEX "handledMessages" ON messages USING btree ("settingId", "handledAt", id) WHERE ("handledAt" IS NOT NULL);
CREATE INDEX "ownMessages" ON messages USING btree ("authorId", "settingId", "submittedAt", id);
CREATE INDEX "residentsByPhoto" ON residents USING btree ("photoPath") WHERE ("photoPath" IS NOT NULL);
CREATE INDEX "reviewQueue" ON messages USING btree ("settingId", "submittedAt", id, "authorId") WHERE (status = 'pending_review'::text);
CREATE INDEX "signInsByUser" ON "signIns" USING btree ("userId");
CREATE INDEX "unseenBadNews" ON messages USING btree ("authorId", "settingId", "handledAt", id) WHERE ((status = ANY (ARRAY['rejected'::text, 'removed'::text])) AND ("rejectionSeen" = 0));
ALTER TABLE ONLY "codeUses"
    ADD CONSTRAINT "codeUses_residentId_fkey" FOREIGN KEY ("residentId") REFERENCES residents(id) ON DELETE CASCADE;
ALTER TABLE ONLY departures
    ADD CONSTRAINT "departures_residentId_fkey" FOREIGN KEY ("residentId") REFERENCES residents(id) ON DELETE CASCADE;
ALTER TABLE ONLY "droppedPhotos"
    ADD CONSTRAINT "droppedPhotos_path_fkey" FOREIGN KEY (path) REFERENCES photos(path) ON DELETE CASCADE;
ALTER TABLE ONLY "feedKeys"
    ADD CONSTRAINT "feedKeys_settingId_fkey" FOREIGN KEY ("settingId") REFERENCES "careSettings"(id);
ALTER TABLE ONLY memberships
    ADD CONSTRAINT "memberships_settingId_fkey" FOREIGN KEY ("settingId") REFERENCES "careSettings"(id);
ALTER TABLE ONLY memberships
    ADD CONSTRAINT "memberships_userId_fkey" FOREIGN KEY ("userId") REFERENCES users(id);
ALTER TABLE ONLY "messageEvents"
    ADD CONSTRAINT "messageEvents_messageId_fkey" FOREIGN KEY ("messageId") REFERENCES messages(id);
ALTER TABLE ONLY "messagePhotos"
    ADD CONSTRAINT "messagePhotos_messageId_fkey" FOREIGN KEY ("messageId") REFERENCES messages(id);
ALTER TABLE ONLY "messagePhotos"
    ADD CONSTRAINT "messagePhotos_path_fkey" FOREIGN KEY (path) REFERENCES photos(path);
ALTER TABLE ONLY messages
    ADD CONSTRAINT "messages_familyId_fkey" FOREIGN KEY ("familyId") REFERENCES families(id);
ALTER TABLE ONLY "photoUploaders"
    ADD CONSTRAINT "photoUploaders_path_fkey" FOREIGN KEY (path) REFERENCES photos(path) ON DELETE CASCADE;
ALTER TABLE ONLY "photoUploaders"
    ADD CONSTRAINT "photoUploaders_userId_fkey" FOREIGN KEY ("userId") REFERENCES users(id);
ALTER TABLE ONLY "queuedMail"
    ADD CONSTRAINT "queuedMail_settingId_fkey" FOREIGN KEY ("settingId") REFERENCES "careSettings"(id) ON DELETE CASCADE;
ALTER TABLE ONLY "queuedMail"
    ADD CONSTRAINT "queuedMail_userId_fkey" FOREIGN KEY ("userId") REFERENCES users(id) ON DELETE CASCADE;
ALTER TABLE ONLY reminders
    ADD CONSTRAINT "reminders_settingId_fkey" FOREIGN KEY ("settingId") REFERENCES "careSettings"(id) ON DELETE CASCADE;
ALTER TABLE ONLY reminders
    ADD CONSTRAINT "reminders_userId_fkey" FOREIGN KEY ("userId") REFERENCES users(id) ON DELETE CASCADE;
ALTER TABLE ONLY "resetLinks"
    ADD CONSTRAINT "resetLinks_userId_fkey" FOREIGN KEY ("userId") REFERENCES users(id);
ALTER TABLE ONLY residents
    ADD CONSTRAINT "residents_familyId_id_fkey" FOREIGN KEY ("familyId", id) REFERENCES families(id, "residentId");
ALTER TABLE ONLY residents
    ADD CONSTRAINT "residents_settingId_fkey" FOREIGN KEY ("settingId") REFERENCES "careSettings"(id);
ALTER TABLE ONLY "signIns"
    ADD CONSTRAINT "signIns_userId_fkey" FOREIGN KEY ("userId") REFERENCES users(id);
ALTER TABLE ONLY "urgentMail"
    ADD CONSTRAINT "urgentMail_settingId_fkey" FOREIGN KEY ("settingId") REFERENCES "careSettings"(id) ON DELETE CASCADE;
