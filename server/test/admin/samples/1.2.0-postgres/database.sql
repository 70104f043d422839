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
INSERT INTO "codeUses" VALUES ('anna', 'ANNA2345', '2027-01-06T21:49:03.163Z');
INSERT INTO "departureCount" VALUES (2);
INSERT INTO departures VALUES ('dora', 2, '2027-01-06T21:49:01.394Z');
INSERT INTO families VALUES ('family-anna', 'anna', '["Paul Müller"]');
INSERT INTO families VALUES ('a6910edd-a415-4593-aa98-9f2d87df92c4', 'erased', '[]');
INSERT INTO "feedKeys" VALUES ('d741e3226d3613b1864bf4876dd3190594161a5d70aff2b8d1b2bafb11939e61', 'maple', '2027-01-06T21:49:00.341Z');
INSERT INTO installation VALUES ('b623bc4c-2041-4d49-a46b-ce155826015f', 1, 0, '7727814992937058648 5 16592');
INSERT INTO marks VALUES ('erased', 'be5b4bfecc8c1f4d9693191ee54ad536488ca26a804dfd64fef1ccf31f2ea2d0');
INSERT INTO marks VALUES ('erased', 'fb80f8d3c2406cff9b33610e04a40a61635b0b8a1fcf9eb8174818854713578b');
INSERT INTO marks VALUES ('erased', '143b8a524d63c65849865e3823433257b73936015748484f2506aea3a6283905');
INSERT INTO marks VALUES ('replaced_code', '27275406545e96ec2f0a93c9aa6b526f216101e6b1dddb801bed31b1b3f6d8b8');
INSERT INTO marks VALUES ('replaced_code', '8ffa5f7779433236ddcd9bf5f818331c6e753504970a6b4891c304a5909cc59c');
INSERT INTO memberships VALUES ('ada', 'maple', 'admin', 1);
INSERT INTO memberships VALUES ('rita', 'maple', 'contributor', 1);
INSERT INTO "messageEvents" VALUES ('dede88ce-c323-4262-a6d7-205554ad0036', 1, 'remove', 'ada', 'Ada Example', '2027-01-06T21:49:01.410Z', NULL, 0, 0);
INSERT INTO "messageEvents" VALUES ('049feb3c-1222-446e-8712-43cf494f05a4', 1, 'edit', 'ada', 'Ada Example', '2027-01-06T21:49:01.477Z', 'First wording', 1, 0);
INSERT INTO "messageEvents" VALUES ('049feb3c-1222-446e-8712-43cf494f05a4', 2, 'approve', 'ada', 'Ada Example', '2027-01-06T21:49:01.487Z', NULL, 0, 0);
INSERT INTO "messageEvents" VALUES ('958ed57b-c208-4bb7-9439-6880696a72c2', 1, 'reject', 'ada', 'Ada Example', '2027-01-06T21:49:01.498Z', NULL, 0, 0);
INSERT INTO "messageEvents" VALUES ('075f3f54-e6ae-4368-8642-8fca10a63da7', 1, 'remove', 'ada', 'Ada Example', '2027-01-06T21:49:01.757Z', NULL, 0, 0);
INSERT INTO "messageEvents" VALUES ('d18b10bc-db30-4edc-8088-7e354ce48236', 1, 'remove', 'ada', 'Ada Example', '2027-01-06T21:49:01.771Z', NULL, 0, 0);
INSERT INTO "messagePhotos" VALUES ('2a3aca93923061d008e198264ffed46f.jpg', '049feb3c-1222-446e-8712-43cf494f05a4');
INSERT INTO messages VALUES ('5588398c-1d2a-4424-8756-037ab35b8d3d', 'maple', 'ada', 'Ada Example', 'all', NULL, 'News from the earlier system', '[]', 'published', NULL, 1, '2027-01-06T21:49:01.385Z', '2027-01-06T21:49:01.394Z', '2027-01-06T21:49:01.394Z', NULL, NULL, NULL, 0, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-06T21:49:01.394Z', 1, 0, NULL, NULL, 0, 'news from the earlier system ada example', 1, NULL);
INSERT INTO messages VALUES ('dede88ce-c323-4262-a6d7-205554ad0036', 'maple', 'ada', 'Ada Example', 'all', NULL, 'Taken back', '[]', 'removed', NULL, 2, '2027-01-06T21:49:01.398Z', '2027-01-06T21:49:01.403Z', '2027-01-06T21:49:01.403Z', NULL, NULL, 'ada', 1, NULL, NULL, NULL, NULL, NULL, 'Ada Example', '2027-01-06T21:49:01.410Z', 2, 0, NULL, NULL, 0, 'taken back ada example', 1, NULL);
INSERT INTO messages VALUES ('049feb3c-1222-446e-8712-43cf494f05a4', 'maple', 'rita', 'Rita', 'personal', 'family-anna', 'Anna painted today 🎨', '[{"path":"2a3aca93923061d008e198264ffed46f.jpg","width":64,"height":48,"isCollage":false}]', 'published', NULL, 3, '2027-01-06T21:49:01.461Z', '2027-01-06T21:49:01.469Z', '2027-01-06T21:49:01.487Z', 'ada', '2027-01-06T21:49:01.477Z', 'ada', 0, NULL, NULL, NULL, NULL, 'Ada Example', 'Ada Example', '2027-01-06T21:49:01.487Z', 3, 0, NULL, NULL, 0, 'anna painted today rita', 1, NULL);
INSERT INTO messages VALUES ('958ed57b-c208-4bb7-9439-6880696a72c2', 'maple', 'rita', 'Rita', 'all', NULL, 'Turned down', '[]', 'rejected', 'Too short', 2, '2027-01-06T21:49:01.490Z', '2027-01-06T21:49:01.493Z', NULL, NULL, NULL, 'ada', 0, NULL, NULL, NULL, NULL, NULL, 'Ada Example', '2027-01-06T21:49:01.498Z', 2, 0, NULL, NULL, 0, 'turned down rita', 1, NULL);
INSERT INTO messages VALUES ('075f3f54-e6ae-4368-8642-8fca10a63da7', 'maple', 'ada', 'Ada Example', 'personal', 'family-anna', 'To the wrong family', '[]', 'removed', NULL, 2, '2027-01-06T21:49:01.747Z', '2027-01-06T21:49:01.751Z', '2027-01-06T21:49:01.751Z', NULL, NULL, 'ada', 1, 'Wrong family', NULL, NULL, 'd18b10bc-db30-4edc-8088-7e354ce48236', NULL, 'Ada Example', '2027-01-06T21:49:01.757Z', 2, 0, '049feb3c-1222-446e-8712-43cf494f05a4', NULL, 0, 'to the wrong family ada example', 1, NULL);
INSERT INTO messages VALUES ('d18b10bc-db30-4edc-8088-7e354ce48236', 'maple', 'ada', 'Ada Example', 'all', NULL, 'Corrected', '[]', 'removed', NULL, 2, '2027-01-06T21:49:01.760Z', '2027-01-06T21:49:01.766Z', '2027-01-06T21:49:01.766Z', NULL, NULL, 'ada', 1, NULL, NULL, '075f3f54-e6ae-4368-8642-8fca10a63da7', NULL, NULL, 'Ada Example', '2027-01-06T21:49:01.771Z', 2, 0, '049feb3c-1222-446e-8712-43cf494f05a4', NULL, 0, 'corrected ada example', 1, NULL);
INSERT INTO messages VALUES ('8a99bc35-5582-4534-9931-94e2e4d3eed1', 'maple', 'rita', 'Rita', 'all', NULL, 'Still waiting', '[]', 'pending_review', NULL, 1, '2027-01-06T21:49:01.501Z', '2027-01-06T21:49:01.504Z', NULL, NULL, NULL, NULL, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 1, 0, NULL, '2027-01-06T21:49:03.143Z', 1, 'still waiting rita', 1, NULL);
INSERT INTO migrations VALUES (1, '2027-01-06T21:48:59.776Z');
INSERT INTO migrations VALUES (2, '2027-01-06T21:48:59.800Z');
INSERT INTO migrations VALUES (3, '2027-01-06T21:48:59.818Z');
INSERT INTO "photoUploaders" VALUES ('2a3aca93923061d008e198264ffed46f.jpg', 'rita');
INSERT INTO photos VALUES ('2a3aca93923061d008e198264ffed46f.jpg', 'maple', 64, 48, 1, '2027-01-06T21:49:01.476Z');
INSERT INTO residents VALUES ('anna', 'maple', 'Anna', 'Müller', NULL, '1938-03-01', NULL, 'active', NULL, 'ANNA2345', 'family-anna', 'Annie', 'Garden', 'family_only', '2027-01-06T21:48:59.982Z', NULL, 1, '2027-01-06T21:49:01.733Z');
INSERT INTO residents VALUES ('erased', 'maple', '', '', NULL, NULL, NULL, 'deactivated', '2027-01-06T21:49:02.367Z', 'DCXg-RrXQFhV6E7buPAmq_iBKbFT77ntXAv9iwfqvew', 'a6910edd-a415-4593-aa98-9f2d87df92c4', NULL, NULL, 'none', NULL, '2027-01-06T21:49:02.367Z', 1, NULL);
INSERT INTO residents VALUES ('dora', 'maple', 'Dora', 'Sample', NULL, NULL, NULL, 'deactivated', '2027-01-06T21:49:03.113Z', 'JA7MGKNH', NULL, NULL, NULL, 'family_only', '2027-01-06T21:48:59.982Z', NULL, 0, NULL);
INSERT INTO secrets VALUES ('access_token', 'NLgkbVDnRmsQpj1VdH272oBc6hYspVoHvPCTVC3LC8A');
INSERT INTO "signIns" VALUES ('a3463a8a-80ac-4590-af74-7903e23f4891', 'rita', 'da7df1da91a9dac333277d9619703f4558b0790d8586f8a183a3ae9c8a61c323', '2027-02-05T21:49:03.733Z', 0);
INSERT INTO users VALUES ('rita', 'rita@example.org', 'Rita', '$2b$11$6GfT8G8.0tlZUEtbnVztVOF9QVaQSrNKgONtbrofuZHsnm1Oi1CnG');
INSERT INTO users VALUES ('ada', 'ada@example.org', 'Ada Example', '$2b$11$afc7CG2gEAQBOhf9uY1Or.uy1RUysFsfcff2h38EcYrPxKVz556UO');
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
CREATE INDEX "urgentQueue" ON messages USING btree ("settingId", "submittedAt", id, "urgentAt") WHERE ((status = 'pending_review'::text) AND ("urgentAt" IS NOT NULL));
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
