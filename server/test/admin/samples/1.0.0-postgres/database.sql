CREATE TABLE "careSettings" (
    id text NOT NULL COLLATE pg_catalog."C",
    name text NOT NULL,
    "photoPath" text COLLATE pg_catalog."C",
    description text NOT NULL,
    "visitingHours" text NOT NULL,
    "familyContact" text NOT NULL,
    "contributorSeesCodes" integer NOT NULL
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
    CONSTRAINT residents_check CHECK (((status = 'deactivated'::text) = ("deactivatedAt" IS NOT NULL)))
);
CREATE TABLE secrets (
    name text NOT NULL COLLATE pg_catalog."C",
    value text NOT NULL
);
CREATE TABLE "signIns" (
    id text NOT NULL COLLATE pg_catalog."C",
    "userId" text NOT NULL COLLATE pg_catalog."C",
    "refreshDigest" text NOT NULL COLLATE pg_catalog."C",
    "expiresAt" text NOT NULL COLLATE pg_catalog."C"
);
CREATE TABLE strikes (
    kind text NOT NULL,
    "emailDigest" text NOT NULL COLLATE pg_catalog."C",
    "expiresAt" text NOT NULL COLLATE pg_catalog."C"
);
CREATE TABLE users (
    id text NOT NULL COLLATE pg_catalog."C",
    email text NOT NULL COLLATE pg_catalog."C",
    "displayName" text NOT NULL,
    "passwordHash" text
);
INSERT INTO "careSettings" VALUES ('maple', 'Maple Example House', NULL, '', '', '', 1);
INSERT INTO families VALUES ('family-anna', 'anna', '["Paul Müller"]');
INSERT INTO "feedKeys" VALUES ('70e1580163863250f83edc0f3f9989f3fe2abacbbc6c08d87a53862d1c295d2f', 'maple', '2027-01-06T10:33:53.513Z');
INSERT INTO memberships VALUES ('ada', 'maple', 'admin', 1);
INSERT INTO memberships VALUES ('rita', 'maple', 'contributor', 1);
INSERT INTO "messageEvents" VALUES ('6091d602-f2e1-42cd-bb3e-bdada43538d6', 1, 'remove', 'ada', 'Ada Example', '2027-01-06T10:33:55.189Z', NULL);
INSERT INTO "messageEvents" VALUES ('5375ca1b-7c97-47d6-932a-082a2f2e12b4', 1, 'edit', 'ada', 'Ada Example', '2027-01-06T10:33:55.291Z', 'First wording');
INSERT INTO "messageEvents" VALUES ('5375ca1b-7c97-47d6-932a-082a2f2e12b4', 2, 'approve', 'ada', 'Ada Example', '2027-01-06T10:33:55.306Z', NULL);
INSERT INTO "messageEvents" VALUES ('9d9a93d7-c75b-4585-ae2e-0b1f2aa3e3e6', 1, 'reject', 'ada', 'Ada Example', '2027-01-06T10:33:55.327Z', NULL);
INSERT INTO "messagePhotos" VALUES ('82c0affd1a5e5aed0323a370e1aad267.jpg', '5375ca1b-7c97-47d6-932a-082a2f2e12b4');
INSERT INTO messages VALUES ('a60726d7-923f-4762-a5d9-604e278a4d82', 'maple', 'ada', 'Ada Example', 'all', NULL, 'News from the earlier system', '[]', 'published', NULL, 1, '2027-01-06T10:33:55.152Z', '2027-01-06T10:33:55.168Z', '2027-01-06T10:33:55.168Z', NULL, NULL, NULL, 0);
INSERT INTO messages VALUES ('6091d602-f2e1-42cd-bb3e-bdada43538d6', 'maple', 'ada', 'Ada Example', 'all', NULL, 'Taken back', '[]', 'removed', NULL, 1, '2027-01-06T10:33:55.173Z', '2027-01-06T10:33:55.178Z', '2027-01-06T10:33:55.178Z', NULL, NULL, 'ada', 0);
INSERT INTO messages VALUES ('5375ca1b-7c97-47d6-932a-082a2f2e12b4', 'maple', 'rita', 'Rita', 'personal', 'family-anna', 'Anna painted today 🎨', '[{"path":"82c0affd1a5e5aed0323a370e1aad267.jpg","width":64,"height":48,"isCollage":false}]', 'published', NULL, 2, '2027-01-06T10:33:55.259Z', '2027-01-06T10:33:55.264Z', '2027-01-06T10:33:55.306Z', 'ada', '2027-01-06T10:33:55.291Z', 'ada', 0);
INSERT INTO messages VALUES ('9d9a93d7-c75b-4585-ae2e-0b1f2aa3e3e6', 'maple', 'rita', 'Rita', 'all', NULL, 'Turned down', '[]', 'rejected', 'Too short', 1, '2027-01-06T10:33:55.313Z', '2027-01-06T10:33:55.317Z', NULL, NULL, NULL, 'ada', 0);
INSERT INTO messages VALUES ('930b354a-d48b-4f27-a452-46e093ee8760', 'maple', 'rita', 'Rita', 'all', NULL, 'Still waiting', '[]', 'pending_review', NULL, 1, '2027-01-06T10:33:55.331Z', '2027-01-06T10:33:55.334Z', NULL, NULL, NULL, NULL, 0);
INSERT INTO migrations VALUES (1, '2027-01-06T10:33:52.763Z');
INSERT INTO "photoUploaders" VALUES ('82c0affd1a5e5aed0323a370e1aad267.jpg', 'rita');
INSERT INTO photos VALUES ('82c0affd1a5e5aed0323a370e1aad267.jpg', 'maple', 64, 48, 1, '2027-01-06T10:33:55.291Z');
INSERT INTO residents VALUES ('anna', 'maple', 'Anna', 'Müller', NULL, '1938-03-01', NULL, 'active', NULL, 'ANNA2345', 'family-anna');
INSERT INTO residents VALUES ('dora', 'maple', 'Dora', 'Sample', NULL, NULL, NULL, 'deactivated', '2027-01-06T10:33:52.940Z', '7U6C5RH9', NULL);
INSERT INTO secrets VALUES ('access_token', 'sXPRhc7G-XUQUopYQ7LCd6K2nFmEpIIy1jWUNjADefw');
INSERT INTO "signIns" VALUES ('31b68bf1-d7f3-45f3-bb4e-f1204f68063f', 'ada', '3c0ed2886492abf54082fd164007c18a3c46ff271f49cfe86192db347acc4804', '2027-02-05T10:33:54.971Z');
INSERT INTO "signIns" VALUES ('39b6e205-ff4c-45c4-b789-b902da78b530', 'rita', 'b9c2f26ff12ec7570789a4cef9834f409d77d7f9e0af7f5b1302ca72c28f97be', '2027-02-05T10:33:55.139Z');
INSERT INTO users VALUES ('rita', 'rita@example.org', 'Rita', '$2b$11$eN4daltQFyfd.UwdVXriweWrUgKzsdCNcYaQvcrLTp/GMXmUg.2.W');
INSERT INTO users VALUES ('ada', 'ada@example.org', 'Ada Example', '$2b$11$bucH12pgPQ/6qUAtn4V/EenCJjZCtYP1rTh5nh6UWfTdKFQ5Dw9i6');
ALTER TABLE ONLY "careSettings"
    ADD CONSTRAINT "careSettings_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY families
    ADD CONSTRAINT "families_id_residentId_key" UNIQUE (id, "residentId");
ALTER TABLE ONLY families
    ADD CONSTRAINT families_pkey PRIMARY KEY (id);
ALTER TABLE ONLY "feedKeys"
    ADD CONSTRAINT "feedKeys_pkey" PRIMARY KEY (digest);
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
    ADD CONSTRAINT "signIns_refreshDigest_key" UNIQUE ("refreshDigest");
ALTER TABLE ONLY users
    ADD CONSTRAINT users_email_key UNIQUE (email);
ALTER TABLE ONLY users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX "communityWall" ON messages USING btree ("settingId", "publishedAt", id) WHERE ((status = 'published'::text) AND (kind = 'all'::text));
CREATE INDEX "familyWall" ON messages USING btree ("familyId", "publishedAt", id) WHERE ((status = 'published'::text) AND (kind = 'personal'::text));
CREATE INDEX "ownMessages" ON messages USING btree ("authorId", "settingId", "submittedAt", id);
CREATE INDEX "residentsByPhoto" ON residents USING btree ("photoPath") WHERE ("photoPath" IS NOT NULL);
CREATE INDEX "reviewQueue" ON messages USING btree ("settingId", "submittedAt", id, "authorId") WHERE (status = 'pending_review'::text);
CREATE INDEX "signInsByUser" ON "signIns" USING btree ("userId");
CREATE INDEX "strikesByEmail" ON strikes USING btree ("emailDigest");
CREATE INDEX "unseenRejections" ON messages USING btree ("authorId", "settingId") WHERE ((status = 'rejected'::text) AND ("rejectionSeen" = 0));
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
ALTER TABLE ONLY "resetLinks"
    ADD CONSTRAINT "resetLinks_userId_fkey" FOREIGN KEY ("userId") REFERENCES users(id);
ALTER TABLE ONLY residents
    ADD CONSTRAINT "residents_familyId_id_fkey" FOREIGN KEY ("familyId", id) REFERENCES families(id, "residentId");
ALTER TABLE ONLY residents
    ADD CONSTRAINT "residents_settingId_fkey" FOREIGN KEY ("settingId") REFERENCES "careSettings"(id);
ALTER TABLE ONLY "signIns"
    ADD CONSTRAINT "signIns_userId_fkey" FOREIGN KEY ("userId") REFERENCES users(id);
