import { PHOTO_SIZES } from '@care/contract';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmdirSync,
  statSync,
} from 'node:fs';
import { join } from 'node:path';
import { PhotoFiles } from '../../src/media/photo-files';
import { bodyOf } from '../support/caller';
import { PASSWORD } from '../support/fixtures';
import { serveInProcess } from '../support/in-process-server';
import { plainJpeg } from '../support/pictures';
import { filesIn, idsOf, refused } from '../support/suite';
import { photoFilesIn, runOnPostgres } from '../support/test-storage';
import { eventually } from '../support/waiting';
import { familyAt, signInWith, type Operator } from './operator';
import {
  ADMIN,
  ANNA,
  ANNAS_FAMILY,
  OLD_MESSAGE,
  operatorOfMaple,
} from './records';

const RITA = {
  ...ADMIN,
  id: 'rita',
  email: 'rita@example.org',
  displayName: 'Rita Example',
};
const BERT = {
  id: 'bert',
  settingId: 'maple',
  firstName: 'Bert',
  lastName: 'Sample',
  status: 'active',
  familyId: 'family-bert',
};
const TO_ANNA = { familyId: ANNA.familyId };

/** An erasure must also reach what another process has open, so some tests ask for one. */
async function maple({ ownProcess = false } = {}) {
  const operator = await operatorOfMaple();
  await operator.import({
    users: [
      {
        ...RITA,
        password: PASSWORD,
        memberships: [{ settingId: 'maple', role: 'regular', active: true }],
      },
    ],
    residents: [BERT],
    families: [{ id: BERT.familyId, residentId: BERT.id, memberNames: [] }],
  });
  const url = await (ownProcess
    ? operator.serve()
    : serveInProcess(operator.storage));
  const [ada, rita] = await Promise.all(
    [ADMIN, RITA].map(({ email }) => signInWith(url, email, 'maple')),
  );
  return { operator, url, ada, rita };
}

/** Reads Anna's feed and waits until that is recorded. Returns the feed key. */
async function useCode(operator: Operator, url: string) {
  const key = await operator.run('feed-key create --setting maple');
  bodyOf(await familyAt(url, key, ANNA.familyCode).get('/family/wall'));
  const ada = await signInWith(url, ADMIN.email, 'maple');
  await eventually(
    async () => (await ada.get('/residents/anna')).body.codeLastUsedAt,
  );
  return key;
}

/** All the bytes in DATA_DIR, and on PostgreSQL every row of every table. */
async function everythingStored({
  storage: { dataDir, databaseUrl },
}: Operator) {
  const files = readdirSync(dataDir, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => readFileSync(join(entry.parentPath, entry.name)));
  if (databaseUrl)
    files.push(
      Buffer.from(
        JSON.stringify(
          await runOnPostgres(
            databaseUrl,
            `select schema_to_xml(current_schema(), true, false, '')`,
          ),
        ),
      ),
    );
  return Buffer.concat(files);
}

async function stillStored(operator: Operator, wanted: (string | Buffer)[]) {
  const stored = await everythingStored(operator);
  return wanted.filter(bytes => stored.includes(bytes));
}

/** The path, and the bytes of each size. Asking for a size also puts it on disk. */
async function tracesOf(caller, { path }) {
  const sizes = PHOTO_SIZES.map(async size =>
    bodyOf(await caller.get(`/media/${path}?size=${size}`)),
  );
  return [path, ...(await Promise.all(sizes))];
}

describe('resident export', () => {
  test("writes that family's published messages and photos, and nothing else, as text that stays text", async () => {
    const { operator, ada, rita } = await maple();
    const photo = await ada.upload();
    await ada.send({
      ...TO_ANNA,
      text: 'First <script>alert("&")</script> 🎨',
      media: [photo],
    });
    await ada.send({ ...TO_ANNA, text: 'Second' });
    const others = [
      await ada.send({ text: 'To all', media: [await ada.upload()] }),
      await ada.send({ familyId: BERT.familyId, text: 'To Bert' }),
      await rita.send({
        ...TO_ANNA,
        text: 'Waiting',
        media: [await rita.upload()],
      }),
      bodyOf(
        await ada.remove(
          (await ada.send({ ...TO_ANNA, text: 'Taken back' })).id,
        ),
      ),
    ];

    expect(
      await operator.run('resident export --id anna out --language de'),
    ).toContain('2 messages and 1 photo');
    const folder = join(operator.folder, 'out');
    const page = readFileSync(join(folder, 'index.html'), 'utf8');
    expect(page).toMatch(
      /lang="de"[^]*Anna Müller[^]*Ada Example[^]*First &#60;script&#62;.*🎨[^]*Second/,
    );
    expect(page).not.toMatch(
      new RegExp(
        ['<script', ANNA.familyCode, ...others.map(({ text }) => text)].join(
          '|',
        ),
      ),
    );
    const [, address] = /<img src="(.+?)"/.exec(page);
    expect(readFileSync(join(folder, address))).toEqual(
      (await ada.get(`/media/${photo.path}`)).body,
    );
    expect(readdirSync(join(folder, 'photos'))).toHaveLength(1);
    expect(statSync(folder).mode & 0o077).toBe(0);

    expect(await operator.refusal('resident export --id anna out')).toMatch(
      /holds data already/,
    );
    expect(await operator.refusal('resident export --id nobody other')).toMatch(
      /no resident "nobody"/,
    );
    new PhotoFiles(operator.storage.dataDir).remove(photo.path);
    expect(await operator.refusal('resident export --id anna other')).toMatch(
      /lacks 1 photo/,
    );
    expect(
      readFileSync(join(operator.folder, 'other', 'index.html'), 'utf8'),
    ).toContain('This photo is missing');
  });

  test("gives the photo consent and the code's last use, and no photos without consent", async () => {
    const { operator, url, ada } = await maple();
    await ada.send({
      ...TO_ANNA,
      text: 'Painting',
      media: [await ada.upload()],
    });
    await useCode(operator, url);
    await operator.run('resident set --id anna --photo-consent none');
    expect(
      await operator.attempt('resident export --id anna out'),
    ).toMatchObject({
      stdout: expect.stringContaining('1 message and 0 photos'),
      stderr: expect.stringContaining('the page has no photos'),
    });
    const folder = join(operator.folder, 'out');
    expect(filesIn(folder)).toEqual(['index.html']);
    expect(readFileSync(join(folder, 'index.html'), 'utf8')).toMatch(
      /No photos allowed.*, since .*\d{4}[^]*code last used: .*\d{4}[^]*Painting/,
    );
  });
});

describe('messages erase', () => {
  test('takes the text, every earlier text and the photos that nothing else shows, while the server runs', async () => {
    const { operator, ada, rita } = await maple({ ownProcess: true });
    const [inRejected, dropped, shown, shared] = [
      await rita.upload(),
      await rita.upload(),
      await rita.upload(),
      await rita.upload(),
    ];
    // Long enough for pages of its own in SQLite.
    const long = `rejected-wording ${'🌷'.repeat(1900)} end-of-wording`;
    const rejected = await rita.send({
      ...TO_ANNA,
      text: long,
      media: [inRejected],
    });
    await ada.reject(rejected.id, { reason: 'reason-for-rejecting' });
    const draft = rita.draft({
      ...TO_ANNA,
      text: 'corrected-wording',
      media: [dropped, shown, shared],
      replaces: rejected.id,
    });
    bodyOf(await rita.post('/messages', draft));
    bodyOf(
      await ada.edit(draft.id, {
        text: 'edited-wording',
        media: [shown, shared],
      }),
    );
    bodyOf(await ada.approve(draft.id));
    const other = await rita.send({ text: 'another-message', media: [shared] });
    const secrets = [
      'rejected-wording',
      'end-of-wording',
      'reason-for-rejecting',
      'corrected-wording',
      'edited-wording',
    ];
    for (const photo of [inRejected, dropped, shown])
      secrets.push(...(await tracesOf(ada, photo)));

    const preview = await operator.run(`messages erase ${draft.id}`);
    expect(preview).toMatch(
      /2 messages[^]*edited-wording[^]*rejected-wording[^]*3 photos[^]*Add --yes/,
    );
    expect(await stillStored(operator, secrets)).toEqual(secrets);

    const report = await operator.run(
      `messages erase ${draft.id.toUpperCase()} --yes`,
    );
    for (const printed of [preview, report])
      expect(printed).toContain(
        `${shared.path} stays, because the message ${other.id} shows it`,
      );
    expect(report).not.toContain('wording');
    expect(await stillStored(operator, secrets)).toEqual([]);
    expect(await rita.get(`/media/${shown.path}`)).toMatchObject(
      refused('not_found'),
    );
    expect((await rita.get(`/media/${shared.path}`)).status).toBe(200);

    expect(await rita.post('/messages', draft)).toMatchObject({
      status: 200,
      body: { id: draft.id, status: 'removed' },
    });
    await operator.import({
      messages: [{ ...OLD_MESSAGE, id: draft.id, text: 'edited-wording' }],
    });
    expect(await stillStored(operator, secrets)).toEqual([]);
    expect(idsOf(await rita.readAll('/messages?view=mine'))).toEqual([
      other.id,
    ]);
    expect(await operator.run(`messages erase ${draft.id} --yes`)).toContain(
      'erased already',
    );
    expect(
      await operator.refusal(`messages erase ${OLD_MESSAGE.id} --yes`),
    ).toContain('There is no message');
  });

  test('names the later corrections that stay, also behind an erased one and in a repeat', async () => {
    const { operator, rita } = await maple();
    const first = await rita.send();
    const second = await rita.send({ replaces: first.id });
    const third = await rita.send({ replaces: second.id });
    const named = async (id: string, flag = '') =>
      (await operator.run(`messages erase ${id}${flag}`)).match(
        /(?<=later correction )\S+/g,
      );
    expect(await named(first.id)).toEqual([second.id, third.id]);
    expect(await named(second.id, ' --yes')).toEqual([third.id]);
    expect(await named(first.id)).toEqual([third.id]);
    expect(await named(third.id, ' --yes')).toBeNull();
  });

  test('names the copies to other families, and so does erasing a resident', async () => {
    const { operator, ada } = await maple();
    const first = await ada.send(TO_ANNA);
    const copy = await ada.send({ familyId: BERT.familyId, copyOf: first.id });
    await ada.send({ familyId: BERT.familyId });
    const named = async (command: string) =>
      (await operator.run(command)).match(/(?<=The copy )\S+/g);
    expect(await named(`messages erase ${first.id}`)).toEqual([copy.id]);
    expect(await named(`messages erase ${copy.id}`)).toEqual([first.id]);
    expect(await named('resident erase --id anna --yes')).toEqual([copy.id]);
    expect(await named(`messages erase ${copy.id}`)).toBeNull();
  });

  test('an earlier version that arrives after its correction was erased is not stored', async () => {
    const { operator, rita } = await maple();
    const late = rita.draft({ text: 'late-wording' });
    const { id } = await rita.send({ replaces: late.id });
    await operator.run(`messages erase ${id} --yes`);
    expect((await rita.post('/messages', late)).body.status).toBe('removed');
    expect(await stillStored(operator, [late.text])).toEqual([]);
  });

  test('one that fails at the files hides the photo at once, and a repeat finishes it', async () => {
    const { operator, ada } = await maple();
    const photo = await ada.upload();
    const { id } = await ada.send({ media: [photo] });
    const obstacle = new PhotoFiles(operator.storage.dataDir).locate(
      photo.path,
      'medium',
    );
    mkdirSync(obstacle);
    expect(await operator.attempt(`messages erase ${id} --yes`)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('Repeat this command'),
    });
    expect(await ada.get(`/media/${photo.path}?size=thumb`)).toMatchObject(
      refused('not_found'),
    );
    rmdirSync(obstacle);
    await operator.run(`messages erase ${id} --yes`);
    expect(photoFilesIn(operator.storage.dataDir)).toEqual([]);
  });
});

describe('resident erase', () => {
  test('takes the resident, their family and its messages for good, and leaves the rest', async () => {
    const { operator, url, ada, rita } = await maple({ ownProcess: true });
    const secrets = [
      'Anna',
      'Müller',
      'Annie',
      ANNA.birthDate,
      ANNA.familyCode,
    ];
    for (const name of ['earlier.jpg', 'present.jpg']) {
      await operator.run(
        `resident set --id anna --known-as Annie --photo ${operator.file(name, await plainJpeg())}`,
      );
      const { photoUrl } = bodyOf(await ada.get('/residents/anna'));
      secrets.push(
        ...(await tracesOf(ada, { path: photoUrl.split('/').pop() })),
      );
    }
    const [own, shared, unsent] = [
      await ada.upload(),
      await ada.upload(),
      await rita.upload(),
    ];
    secrets.push(
      ...(await tracesOf(ada, own)),
      'published-news',
      'waiting-news',
      // As the search stores it.
      'published news',
    );
    await ada.send({
      ...TO_ANNA,
      text: 'published-news',
      media: [own, shared],
    });
    await rita.send({ ...TO_ANNA, text: 'waiting-news' });
    const toAll = await ada.send({ media: [shared] });
    const toBert = await ada.send({ familyId: BERT.familyId });
    const key = await useCode(operator, url);

    expect(await operator.run('resident erase --id anna')).toMatch(
      /Anna Müller[^]*2 messages[^]*3 photos[^]*Add --yes/,
    );
    expect(await stillStored(operator, secrets)).toEqual(secrets);
    expect(await operator.run('resident erase --id anna --yes')).toContain(
      `the message ${toAll.id} shows it`,
    );
    expect(await stillStored(operator, secrets)).toEqual([]);

    expect(
      await familyAt(url, key, ANNA.familyCode).get('/family/wall'),
    ).toMatchObject(refused('not_found'));
    expect(await ada.get('/residents/anna')).toMatchObject(
      refused('not_found'),
    );
    expect(idsOf((await ada.get('/residents')).body.items)).toEqual(['bert']);
    expect(idsOf(await ada.readAll('/messages?view=mine'))).toEqual(
      expect.arrayContaining([toAll.id, toBert.id]),
    );
    expect((await rita.send({ media: [unsent] })).status).toBe(
      'pending_review',
    );

    const queued = ada.draft({ ...TO_ANNA, text: 'waiting-news' });
    expect(await ada.post('/messages', queued)).toMatchObject(
      refused('not_found'),
    );
    await operator.import({
      residents: [ANNA],
      families: [ANNAS_FAMILY],
      messages: [
        {
          ...OLD_MESSAGE,
          ...TO_ANNA,
          kind: 'personal',
          text: 'published-news',
        },
      ],
    });
    await operator.run(
      `residents import ${operator.file('roster.csv', 'id,first name,last name\nanna,Anna,Müller\n')} --setting maple`,
    );
    expect(await stillStored(operator, secrets)).toEqual([]);
    expect(await operator.refusal('resident export --id anna out')).toContain(
      'has been erased',
    );
    expect(existsSync(join(operator.folder, 'out'))).toBe(false);
  });
});
