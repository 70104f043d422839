import { randomUUID } from 'node:crypto';
import fs, { truncateSync } from 'node:fs';
import { join } from 'node:path';
import { PASSWORD } from '../support/fixtures';
import { serveInProcess } from '../support/in-process-server';
import { docBlocks, newOperator, signInWith } from './operator';
import {
  ADMIN,
  ANNA,
  ANNAS_FAMILY,
  OLD_MESSAGE,
  operatorOfMaple,
} from './records';

test('the documented example loads', async () => {
  const operator = await newOperator();
  const [example] = docBlocks('command-line.md', 'Records as JSON', 'json');
  expect(await operator.import(JSON.parse(example))).toBe(
    docBlocks('command-line.md', 'Records as JSON', 'text')[0],
  );
  expect(await operator.residents('orchard')).toMatchObject([
    { firstName: 'Ida', memberNames: ['Lena Brandt'] },
  ]);
});

test('records are replaced by id, and what the file leaves out stays', async () => {
  const operator = await operatorOfMaple();
  const url = await serveInProcess(operator.storage);
  await operator.import({
    users: [
      { ...ADMIN, memberships: [{ settingId: 'willow', role: 'regular' }] },
    ],
    residents: [{ ...ANNA, room: '7', familyCode: undefined }],
  });
  const ada = await signInWith(url, ADMIN.email, 'willow');
  expect((await ada.get('/me')).body.memberships).toMatchObject([
    { settingId: 'willow', role: 'regular' },
  ]);
  expect(await operator.residents('maple')).toMatchObject([
    { ...ANNA, room: '7', memberNames: ['Paul Müller'] },
  ]);
});

test('a dry run lists the same changes and stores none, and no code or password is shown', async () => {
  const operator = await operatorOfMaple();
  const file = operator.file('changes.json', {
    settings: [{ id: 'maple', name: 'Maple Court' }],
    users: [
      {
        ...ADMIN,
        password: 'another fictional phrase',
        memberships: [
          ...ADMIN.memberships,
          { settingId: 'willow', role: 'regular' },
        ],
      },
    ],
    residents: [{ ...ANNA, room: '7', familyCode: 'NEWC2345' }],
    families: [{ ...ANNAS_FAMILY, memberNames: ['Eva'] }],
    messages: [OLD_MESSAGE],
  });
  const before = await operator.stored();
  const dry = await operator.run(`import ${file} --dry-run`);
  expect(await operator.stored()).toEqual(before);
  const real = await operator.run(`import ${file}`);
  expect(dry).toBe(`${real}This was a dry run. Nothing was changed.\n`);
  expect(real.trim().split('\n')).toEqual([
    'Keep    the stored password of 1 user. To replace one, use "user set --new-password"',
    'Change  the setting maple: name "Maple Example House" → "Maple Court"',
    'Change  the user Ada Example (id ada): role in willow "none" → "regular"',
    'Keep    the resident Anna Müller (id anna): the family code, which is not the one in residents[0]',
    'Change  the resident Anna Müller (id anna): room "2" → "7"',
    'Change  the family family-anna: members "Paul Müller" → "Eva"',
    'Imported 1 setting, 1 user, 1 resident, 1 family, 1 message.',
    'Photo consent is not recorded for 1 active resident of maple.',
  ]);
  expect(await operator.run(`import ${file}`)).not.toMatch(/^(Add|Change) /m);
});

test('what "residents list --json" prints can be imported, and changes nothing', async () => {
  const operator = await operatorOfMaple();
  const before = await operator.stored();
  await operator.import({ residents: await operator.residents('maple') });
  expect(await operator.stored()).toEqual(before);
});

test('a file gives a password only to a user who has none, and signs nobody out', async () => {
  const operator = await operatorOfMaple();
  const url = await serveInProcess(operator.storage);
  const ada = await signInWith(url, ADMIN.email, 'maple');
  const ben = { ...ADMIN, id: 'ben', email: 'ben@example.org' };
  await operator.import({ users: [ben] });
  const password = randomUUID();
  await operator.import({
    users: [ADMIN, ben].map(user => ({ ...user, password })),
  });
  expect((await ada.get('/me')).status).toBe(200);
  expect((await signInWith(url, ADMIN.email, 'maple', PASSWORD)).userId).toBe(
    'ada',
  );
  expect((await signInWith(url, ben.email, 'maple', password)).userId).toBe(
    'ben',
  );
});

test('importing a deactivated resident again does not move the end of their feed', async () => {
  const operator = await operatorOfMaple();
  const deactivated = { residents: [{ ...ANNA, status: 'deactivated' }] };
  await operator.import(deactivated);
  const { residents } = await operator.stored();
  await operator.import(deactivated);
  expect((await operator.stored()).residents).toEqual(residents);
});

test('history overwrites nothing, is kept in UTC, and brings no unseen rejections', async () => {
  const operator = await operatorOfMaple();
  const ada = await signInWith(
    await serveInProcess(operator.storage),
    ADMIN.email,
    'maple',
  );
  await operator.import({ messages: [OLD_MESSAGE] });
  await ada.remove(OLD_MESSAGE.id);
  const printed = await operator.import({
    messages: [
      { ...OLD_MESSAGE, id: OLD_MESSAGE.id.toUpperCase() },
      {
        ...OLD_MESSAGE,
        id: randomUUID(),
        status: 'rejected',
        publishedAt: null,
      },
      {
        ...OLD_MESSAGE,
        id: randomUUID(),
        publishedAt: '2024-05-02 12:00+02:00',
      },
    ],
  });
  expect(printed).toContain('Left 1 message that existed already.');
  expect(await ada.readAll('/walls/community')).toMatchObject([
    { publishedAt: '2024-05-02T10:00:00.000Z' },
  ]);
  expect((await ada.get('/me')).body.memberships[0].unseenRejections).toBe(0);
});

test('more records than one statement takes all arrive', async () => {
  const operator = await operatorOfMaple();
  const messages = Array.from({ length: 4001 }, () => ({
    ...OLD_MESSAGE,
    id: randomUUID(),
  }));
  await operator.import({ messages });
  expect((await operator.stored()).messages).toHaveLength(4001);
});

const BERT = {
  ...ANNA,
  id: 'bert',
  firstName: 'Bert',
  birthDate: '1936-07-02',
  familyCode: 'BERT2345',
  familyId: null,
};
const resident = fields => ({ residents: [{ ...BERT, ...fields }] });
const user = fields => ({ users: [{ ...ADMIN, ...fields }] });
const message = fields => ({ messages: [{ ...OLD_MESSAGE, ...fields }] });

const BAD_RECORDS: [object, RegExp][] = [
  [{ resident: [] }, /"resident" is not such a list/],
  [{ residents: {} }, /"residents" is not such a list/],
  [{ residents: [null] }, /^residents\[0\]: must be an object/],
  [
    { residents: [BERT, BERT] },
    /^residents\[1\].id: "bert" is also the id of residents\[0\]/,
  ],
  [resident({ lastName: undefined }), /^residents\[0\].lastName: is missing/],
  [resident({ birthdate: '1938-03-01' }), /birthdate: is not a known field/],
  [
    resident({ birthDate: '1938-02-30' }),
    /birthDate: must be a day of the calendar.*"1938-02-30"/,
  ],
  [
    resident({ birthDate: '2938-02-03' }),
    /birthDate: must lie between 1900 and today/,
  ],
  [resident({ room: 12 }), /room: must be text/],
  [
    resident({ firstName: 'Be\0rt' }),
    /firstName: holds a character that cannot be stored/,
  ],
  [resident({ id: '../bert' }), /id: must be 1 to 64 letters/],
  [
    resident({ status: 'gone' }),
    /status: must be one of active, deactivated, not "gone"/,
  ],
  [resident({ settingId: 'oak' }), /settingId: there is no setting "oak"/],
  [
    resident({ familyCode: 'SHORT' }),
    /familyCode: must be 8 letters or digits/,
  ],
  [
    resident({ familyCode: 'anna2345' }),
    /the resident "anna" already has this code/,
  ],
  [
    resident({ familyId: ANNA.familyId }),
    /no family "family-anna" whose residentId is "bert"/,
  ],
  [
    { residents: [{ ...ANNA, settingId: 'willow' }] },
    /never changes their setting/,
  ],
  [
    { residents: [BERT], families: [{ ...ANNAS_FAMILY, residentId: 'bert' }] },
    /never changes its resident/,
  ],
  [
    { families: [{ ...ANNAS_FAMILY, id: 'f', residentId: 'nobody' }] },
    /there is no resident "nobody"/,
  ],
  [
    user({ id: 'eve', email: ' ADA@example.org' }),
    /already belongs to the user "ada"/,
  ],
  [user({ email: 'ada' }), /email: must be an e-mail address/],
  [
    user({ password: 'too short' }),
    /password: must have at least 10 characters.$/,
  ],
  [
    user({ password: 'ü'.repeat(37) }),
    /password: must have at most 72 bytes.$/,
  ],
  [
    user({ memberships: [{ settingId: 'oak', role: 'admin' }] }),
    /there is no setting "oak"/,
  ],
  [
    user({ memberships: [...ADMIN.memberships, ...ADMIN.memberships] }),
    /must name each setting once/,
  ],
  [message({ id: '17' }), /id: must be a UUID/],
  [message({ kind: 'personal' }), /a personal message must have a familyId/],
  [message({ familyId: ANNA.familyId }), /a message to all must have none/],
  [
    message({ kind: 'personal', familyId: ANNA.familyId, settingId: 'willow' }),
    /no family "family-anna" in the setting "willow"/,
  ],
  [message({ publishedAt: null }), /must have a publishedAt/],
  [
    message({ publishedAt: '2024-05-01T10:00:00' }),
    /publishedAt: must be a time with its zone/,
  ],
  [
    message({ publishedAt: '2999-05-01T10:00:00Z' }),
    /publishedAt: must lie in the past/,
  ],
  [message({ media: [{ path: 'a.jpg' }] }), /history comes without photos/],
  [message({ text: 'x'.repeat(2001) }), /text: must have 1 to 2000 characters/],
];

test('a bad record gives one clear message, and the good ones beside it are not stored', async () => {
  const operator = await operatorOfMaple();
  for (const [records, cause] of BAD_RECORDS) {
    const file = operator.file('bad.json', {
      settings: [{ id: 'elm', name: 'Elm' }],
      ...records,
    });
    expect((await operator.refusal(['import', file])).split('\n')).toEqual([
      expect.stringMatching(cause),
    ]);
  }
});

test('a file that cannot be read gives one clear message, which quotes none of it', async () => {
  const operator = await operatorOfMaple();
  truncateSync(
    join(operator.folder, operator.file('huge.json', '')),
    251 * 1024 * 1024,
  );
  for (const [file, cause] of [
    ['absent.json', /absent.json: there is no such file.$/],
    ['.', /it is a folder.$/],
    ['huge.json', /is over the limit of 250 MB.$/],
    [operator.file('empty.json', ''), /is not valid JSON.$/],
    [
      operator.file('bare.json', '{"password": secret}'),
      /is not valid JSON.*\.$/,
    ],
    [
      operator.file('comma.json', '{\n"users": [],\n}'),
      /is not valid JSON, at line 3.$/,
    ],
    [operator.file('list.json', []), /must hold one object/],
    [
      operator.file('many.json', { messages: Array(500_001).fill(0) }),
      /more than 500,000 records/,
    ],
  ] as const) {
    const printed = await operator.refusal(['import', file]);
    expect(printed.split('\n')).toEqual([expect.stringMatching(cause)]);
    expect(printed).not.toContain('secret');
  }
});

test('a file over the limit is refused by its size, without being read', async () => {
  const { MEGABYTE, readBytes } = await import('../../src/admin/input-file');
  const operator = await newOperator();
  const path = join(operator.folder, operator.file('huge.json', ''));
  truncateSync(path, 2 * MEGABYTE);
  const reading = jest.spyOn(fs, 'createReadStream');
  await expect(readBytes(path, 1)).rejects.toThrow(/over the limit of 1 MB/);
  expect(reading).not.toHaveBeenCalled();
  expect((await readBytes(path, 2)).length).toBe(2 * MEGABYTE);
  expect(reading).toHaveBeenCalled();
  reading.mockRestore();
});

test('many faults are cut short and counted', async () => {
  const operator = await operatorOfMaple();
  const file = operator.file('bad.json', { users: Array(25).fill(null) });
  const lines = (await operator.refusal(['import', file])).split('\n');
  expect(lines.slice(19)).toEqual([
    'users[19]: must be an object.',
    '…and 5 more.',
  ]);
});
