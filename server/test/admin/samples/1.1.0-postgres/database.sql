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
    "remindAfterHours" integer DEFAULT 4 NOT NULL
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
    "feedPaused" integer NOT NULL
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
    "textBefore" text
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
    CONSTRAINT residents_check CHECK (((status = 'deactivated'::text) = ("deactivatedAt" IS NOT NULL)))
);
CREATE TABLE safeguards (
    field text NOT NULL COLLATE pg_catalog."C",
    subject text NOT NULL COLLATE pg_catalog."C",
    assumed integer NOT NULL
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
CREATE TABLE users (
    id text NOT NULL COLLATE pg_catalog."C",
    email text NOT NULL COLLATE pg_catalog."C",
    "displayName" text NOT NULL,
    "passwordHash" text,
    "importedHashDigest" text
);
INSERT INTO "careSettings" VALUES ('maple', 'Maple Example House', NULL, '', '', '', 1, 4);
INSERT INTO families VALUES ('family-anna', 'anna', '["Paul Müller"]');
INSERT INTO families VALUES ('0bfb9ab8-2643-4295-9ff6-27c7312b607c', 'erased', '[]');
INSERT INTO "feedKeys" VALUES ('315839debd37a08a4e084519cd65f7f275cee405a66e4a2b71e52eeb41ac4a85', 'maple', '2027-01-06T11:53:50.090Z');
INSERT INTO installation VALUES ('c0bfd3c7-4151-4338-be4b-eb967427c120', 1, 0);
INSERT INTO memberships VALUES ('ada', 'maple', 'admin', 1);
INSERT INTO memberships VALUES ('rita', 'maple', 'contributor', 1);
INSERT INTO "messageEvents" VALUES ('213c6fb2-6c01-4812-95b7-ae4b4d6909d2', 1, 'remove', 'ada', 'Ada Example', '2027-01-06T11:53:53.606Z', NULL);
INSERT INTO "messageEvents" VALUES ('a58b5bf5-3ae0-40c8-be00-325e238a06fb', 1, 'edit', 'ada', 'Ada Example', '2027-01-06T11:53:54.004Z', 'First wording');
INSERT INTO "messageEvents" VALUES ('a58b5bf5-3ae0-40c8-be00-325e238a06fb', 2, 'approve', 'ada', 'Ada Example', '2027-01-06T11:53:54.069Z', NULL);
INSERT INTO "messageEvents" VALUES ('56b921ec-5b5c-4036-b297-298dc78a88f9', 1, 'reject', 'ada', 'Ada Example', '2027-01-06T11:53:54.145Z', NULL);
INSERT INTO "messageEvents" VALUES ('b2665923-e4c6-45e3-bdd6-f58a8498fafe', 1, 'remove', 'ada', 'Ada Example', '2027-01-06T11:53:55.380Z', NULL);
INSERT INTO "messageEvents" VALUES ('daf3e7e5-6c5e-45f7-a977-7ba946cec0ce', 1, 'remove', 'ada', 'Ada Example', '2027-01-06T11:53:55.418Z', NULL);
INSERT INTO "messagePhotos" VALUES ('82c0affd1a5e5aed0323a370e1aad267.jpg', 'a58b5bf5-3ae0-40c8-be00-325e238a06fb');
INSERT INTO messages VALUES ('dd217347-4c77-4206-ab6a-dae28e1b50be', 'maple', 'ada', 'Ada Example', 'all', NULL, 'News from the earlier system', '[]', 'published', NULL, 1, '2027-01-06T11:53:53.469Z', '2027-01-06T11:53:53.512Z', '2027-01-06T11:53:53.512Z', NULL, NULL, NULL, 0, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-06T11:53:53.512Z', 1, 0);
INSERT INTO messages VALUES ('213c6fb2-6c01-4812-95b7-ae4b4d6909d2', 'maple', 'ada', 'Ada Example', 'all', NULL, 'Taken back', '[]', 'removed', NULL, 2, '2027-01-06T11:53:53.521Z', '2027-01-06T11:53:53.532Z', '2027-01-06T11:53:53.532Z', NULL, NULL, 'ada', 1, NULL, NULL, NULL, NULL, NULL, 'Ada Example', '2027-01-06T11:53:53.606Z', 2, 0);
INSERT INTO messages VALUES ('a58b5bf5-3ae0-40c8-be00-325e238a06fb', 'maple', 'rita', 'Rita', 'personal', 'family-anna', 'Anna painted today 🎨', '[{"path":"82c0affd1a5e5aed0323a370e1aad267.jpg","width":64,"height":48,"isCollage":false}]', 'published', NULL, 3, '2027-01-06T11:53:53.850Z', '2027-01-06T11:53:53.923Z', '2027-01-06T11:53:54.069Z', 'ada', '2027-01-06T11:53:54.004Z', 'ada', 0, NULL, NULL, NULL, NULL, 'Ada Example', 'Ada Example', '2027-01-06T11:53:54.069Z', 3, 0);
INSERT INTO messages VALUES ('56b921ec-5b5c-4036-b297-298dc78a88f9', 'maple', 'rita', 'Rita', 'all', NULL, 'Turned down', '[]', 'rejected', 'Too short', 2, '2027-01-06T11:53:54.093Z', '2027-01-06T11:53:54.104Z', NULL, NULL, NULL, 'ada', 0, NULL, NULL, NULL, NULL, NULL, 'Ada Example', '2027-01-06T11:53:54.145Z', 2, 0);
INSERT INTO messages VALUES ('d0484e8d-3366-4756-95f7-ff42c0589a5c', 'maple', 'rita', 'Rita', 'all', NULL, 'Still waiting', '[]', 'pending_review', NULL, 1, '2027-01-06T11:53:54.158Z', '2027-01-06T11:53:54.182Z', NULL, NULL, NULL, NULL, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 1, 0);
INSERT INTO messages VALUES ('b2665923-e4c6-45e3-bdd6-f58a8498fafe', 'maple', 'ada', 'Ada Example', 'all', NULL, 'To the wrong family', '[]', 'removed', NULL, 2, '2027-01-06T11:53:55.347Z', '2027-01-06T11:53:55.360Z', '2027-01-06T11:53:55.360Z', NULL, NULL, 'ada', 1, 'Wrong family', NULL, NULL, 'daf3e7e5-6c5e-45f7-a977-7ba946cec0ce', NULL, 'Ada Example', '2027-01-06T11:53:55.380Z', 2, 0);
INSERT INTO messages VALUES ('daf3e7e5-6c5e-45f7-a977-7ba946cec0ce', 'maple', 'ada', 'Ada Example', 'all', NULL, 'Corrected', '[]', 'removed', NULL, 2, '2027-01-06T11:53:55.386Z', '2027-01-06T11:53:55.401Z', '2027-01-06T11:53:55.401Z', NULL, NULL, 'ada', 1, NULL, NULL, 'b2665923-e4c6-45e3-bdd6-f58a8498fafe', NULL, NULL, 'Ada Example', '2027-01-06T11:53:55.418Z', 2, 0);
INSERT INTO migrations VALUES (1, '2027-01-06T11:53:47.842Z');
INSERT INTO migrations VALUES (2, '2027-01-06T11:53:47.963Z');
INSERT INTO "photoUploaders" VALUES ('82c0affd1a5e5aed0323a370e1aad267.jpg', 'rita');
INSERT INTO photos VALUES ('82c0affd1a5e5aed0323a370e1aad267.jpg', 'maple', 64, 48, 1, '2027-01-06T11:53:53.986Z');
INSERT INTO residents VALUES ('dora', 'maple', 'Dora', 'Sample', NULL, NULL, NULL, 'deactivated', '2027-01-06T11:53:48.573Z', 'Y2XTZ5N2', NULL, NULL, NULL, 'all', '2027-01-06T11:53:48.573Z', NULL);
INSERT INTO residents VALUES ('anna', 'maple', 'Anna', 'Müller', NULL, '1938-03-01', NULL, 'active', NULL, 'ANNA2345', 'family-anna', 'Annie', 'Garden', 'family_only', '2027-01-06T11:53:48.573Z', NULL);
INSERT INTO residents VALUES ('erased', 'maple', '', '', NULL, NULL, NULL, 'deactivated', '2027-01-06T11:53:57.716Z', 'ZO7hpNSHNXGL2PHTy2neu4h3woNjrOHz3ptwTMWhjyA', '0bfb9ab8-2643-4295-9ff6-27c7312b607c', NULL, NULL, 'none', NULL, '2027-01-06T11:53:57.716Z');
INSERT INTO safeguards VALUES ('photoConsent', 'anna', 0);
INSERT INTO safeguards VALUES ('erased', 'be5b4bfecc8c1f4d9693191ee54ad536488ca26a804dfd64fef1ccf31f2ea2d0', 0);
INSERT INTO safeguards VALUES ('erased', '4eecc87616943a136c877ec15652b7a986683f4eeb2ac06039bc6294e06f962e', 0);
INSERT INTO secrets VALUES ('access_token', 'PtpSq1iI0WDELrlgc-4O0f6qpDgFFVanWKhna4yJvmA');
INSERT INTO "signIns" VALUES ('6b756961-dceb-44e5-87aa-be419cb3ed69', 'ada', '61e0cc52b8f2c1ab081218b35b17678cb4d62b455d7827290d1b129a21ce9a6a', '2027-02-05T11:53:53.036Z', 0);
INSERT INTO "signIns" VALUES ('93a126a8-6d6b-4697-8292-2e445f79c80c', 'rita', 'bf171ece753c835a7bdb67d9d79589008b8529c0b448697853e3545bad971fc8', '2027-02-05T11:53:53.437Z', 0);
INSERT INTO users VALUES ('ada', 'ada@example.org', 'Ada Example', '$2b$11$oncrs2G8NiC1dYg4B7d4yOIVxRRKSd7rH0VGFXpbstOD1ViEfymr6', 'dbb13b6f2e9aa5c6f476ecdda4030cf98199a2a39b09e7ca087ab8208c3fb38d');
INSERT INTO users VALUES ('rita', 'rita@example.org', 'Rita', '$2b$11$wDDly4ZJcAWOeiMea6c7zOB7/wBsAarzStKnnEBxomCSmc.ACQKN2', '0059e4196ed7ff1520f449bd17fc0f3f02f900776586ece20fad08ebd34dbf94');
ALTER TABLE ONLY "careSettings"
    ADD CONSTRAINT "careSettings_pkey" PRIMARY KEY (id);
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
ALTER TABLE ONLY safeguards
    ADD CONSTRAINT safeguards_pkey PRIMARY KEY (field, subject);
ALTER TABLE ONLY secrets
    ADD CONSTRAINT secrets_pkey PRIMARY KEY (name);
ALTER TABLE ONLY "signIns"
    ADD CONSTRAINT "signIns_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY "signIns"
    ADD CONSTRAINT "signIns_refreshDigest_key" UNIQUE ("sendTokenDigest");
ALTER TABLE ONLY users
    ADD CONSTRAINT users_email_key UNIQUE (email);
ALTER TABLE ONLY users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX administrators ON memberships USING btree ("settingId") WHERE ((role = 'admin'::text) AND (active = 1));
CREATE INDEX "attemptsByEmail" ON attempts USING btree ("emailDigest");
CREATE INDEX "communityWall" ON messages USING btree ("settingId", "publishedAt", id) WHERE ((status = 'published'::text) AND (kind = 'all'::text));
CREATE INDEX "familyWall" ON messages USING btree ("familyId", "publishedAt", id) WHERE ((status = 'published'::text) AND (kind = 'personal'::text));
CREATE INDEX "handledMessages" ON messages USING btree ("settingId", "handledAt", id) WHERE ("handledAt" IS NOT NULL);
CREATE INDEX "ownMessages" ON messages USING btree ("authorId", "settingId", "submittedAt", id);
CREATE INDEX "residentsByPhoto" ON residents USING btree ("photoPath") WHERE ("photoPath" IS NOT NULL);
CREATE INDEX "reviewQueue" ON messages USING btree ("settingId", "submittedAt", id, "authorId") WHERE (status = 'pending_review'::text);
CREATE INDEX "signInsByUser" ON "signIns" USING btree ("userId");
CREATE INDEX "unseenBadNews" ON messages USING btree ("authorId", "settingId", "handledAt", id) WHERE ((status = ANY (ARRAY['rejected'::text, 'removed'::text])) AND ("rejectionSeen" = 0));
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
