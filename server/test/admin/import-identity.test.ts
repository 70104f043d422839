// No import turns a stored person into another. Everyone here is fictional.
import { randomUUID } from 'node:crypto';
import { serveInProcess } from '../support/in-process-server';
import { familyAt, type Operator } from './operator';
import {
  ADMIN,
  ANNA,
  ANNAS_FAMILY,
  OLD_MESSAGE,
  operatorOfMaple,
} from './records';

/** Each line is `id,first name,last name,birth date,room,relative,family code`. */
const FORMATS = {
  roster: (operator: Operator, lines: string[]) =>
    `residents import ${operator.file('people.csv', ['id,first name,last name,birth date,room,relative,family code', ...lines, ''].join('\n'))} --setting willow`,
  JSON: (operator: Operator, lines: string[]) => {
    const rows = lines.map(line => line.split(',').map(cell => cell || null));
    const residents = rows.map(
      ([id, firstName, lastName, birthDate, room, , familyCode]) => ({
        id,
        firstName: firstName ?? '',
        lastName: lastName ?? '',
        birthDate,
        room,
        familyCode,
        familyId: `family-${id}`,
        settingId: 'willow',
        status: 'active',
      }),
    );
    const families = rows.map(([id, , , , , relative]) => ({
      id: `family-${id}`,
      residentId: id,
      memberNames: relative ? [relative] : [],
    }));
    return `import ${operator.file('people.json', { residents, families })}`;
  },
};

const STORED = [
  '1,Mary,Jones',
  '2,Mary,Smith',
  '3,John,Smith',
  '4,Ida,Brandt,1930-01-01,7,Lena Vogt,BRAN2345',
  '5,Sari,',
];

describe.each(Object.entries(FORMATS))('%s', (_, command) => {
  async function operatorOfWillow() {
    const operator = await operatorOfMaple();
    await operator.run(command(operator, STORED));
    return operator;
  }

  test('any change to a name or a birth date stops the import, which names the correction', async () => {
    const operator = await operatorOfWillow();
    for (const [lines, correction] of [
      [['2,Mary,Okafor'], '2 --first-name Mary --last-name Okafor'],
      [['2,Marie,Smith'], '2 --first-name Marie --last-name Smith'],
      [
        ['2,Mary,Jones', '1,Mary,Smith'],
        '1 --first-name Mary --last-name Smith',
      ],
      [
        ['2,John,Smith', '3,Mary,Smith'],
        '2 --first-name John --last-name Smith',
      ],
      [['3,John,Smith Jr.'], "3 --first-name John --last-name 'Smith Jr.'"],
      [['1,Mary,SMÌTH'], "1 --first-name Mary --last-name 'SMÌTH'"],
      [["1,Mary,O'Hara"], "1 --first-name Mary --last-name 'O'\\''Hara'"],
      [['4,Ida,Brandt,1944-10-20'], '4 --birth-date 1944-10-20'],
      [['4,Otto,Lange,1930-01-01'], '4 --first-name Otto --last-name Lange'],
      [['5,Dewi,'], "5 --first-name Dewi --last-name ''"],
      [['5,,Putri'], "5 --first-name '' --last-name Putri"],
      [
        ['1,Mary,Adams', '9,Mary,Jones'],
        '1 --first-name Mary --last-name Adams',
      ],
    ] as const) {
      const printed = await operator.refusal(command(operator, [...lines]));
      expect(printed).toMatch(/^(Row 2|residents\[0\]): .*someone else/);
      expect(printed).toContain(`first: resident set --id ${correction}`);
    }
  });

  test('a spelling may differ, an empty value is filled and empties nothing, and a correction is followed', async () => {
    const operator = await operatorOfWillow();
    await operator.run('resident set --id 4 --birth-date 1931-01-01');
    const printed = await operator.run(
      command(operator, [
        '1,Mary Jones,',
        '2,MARY,Smith,1940-02-02',
        '3,Dr. John,Smíth',
        '4,Ida,Brandt,1931-01-01,7,Lena Vogt',
        '5,Sari,Putri',
      ]),
    );
    expect(printed.match(/: .*→.*/g)).toEqual([
      ': first name "Mary" → "MARY", birth date "" → "1940-02-02"',
      ': first name "John" → "Dr. John", last name "Smith" → "Smíth"',
      ': last name "" → "Putri"',
    ]);
    expect(
      await operator.run(
        command(operator, ['2,MARY,', '4,Ida,Brandt,,7,Lena Vogt']),
      ),
    ).not.toContain('Change');
  });

  test('a newcomer who may be a resident under another name stops the import', async () => {
    const operator = await operatorOfWillow();
    for (const line of [
      '9,Ida,Brown,1930-01-01',
      '9,Edith,Brandt,1930-01-01',
      '9,Edith,Brown,1930-01-01,7',
      '9,Edith,Brown,1930-01-01,8,LENA VOGT',
    ])
      expect(await operator.refusal(command(operator, [line]))).toMatch(
        /it may or may not be Ida Brandt \(id 4/,
      );
    for (const lines of [
      ['9,Edith,Brown,1930-01-01,8'],
      ['9,Ida,Brown,1930-01-02,7,Lena Vogt'],
      ['9,Edith,Brandt,1930-01-01,7,Lena Vogt', STORED[3]],
    ])
      expect(
        await operator.run(`${command(operator, lines)} --dry-run`),
      ).toMatch(/^Add /m);
  });

  test('a code that was replaced or erased is never given out again', async () => {
    const operator = await operatorOfWillow();
    const key = await operator.run('feed-key create --setting willow');
    await operator.run('resident set --id 4 --new-code');
    await operator.run('resident set --id 5 --family-code SARI2345');
    await operator.run('resident erase --id 5 --yes');
    for (const refused of [
      command(operator, ['9,Idalia,Brand,,,,bran2345']),
      'resident set --id 4 --family-code BRAN2345',
      'resident add --setting willow --first-name Al --family-code SARI2345',
    ])
      expect(await operator.refusal(refused)).toMatch(/never given out again/);
    expect(await operator.run(command(operator, [STORED[3]]))).toMatch(
      /^Keep .*Ida Brandt.*: the family code/,
    );
    const family = familyAt(
      await serveInProcess(operator.storage),
      key,
      'BRAN2345',
    );
    expect((await family.get('/family/wall')).status).toBe(404);
  });
});

test('a user’s name and address change by command only', async () => {
  const operator = await operatorOfMaple();
  const json = (user: object) =>
    `import ${operator.file('a.json', { users: [{ ...ADMIN, ...user }] })}`;
  const sheet = (name: string) =>
    `staff import ${operator.file('a.csv', `name,e-mail,role\n${name},ada@example.org,admin`)} --setting maple`;
  for (const [command, flags] of [
    [() => json({ email: 'eve@example.org' }), '--new-email eve@example.org'],
    [() => json({ displayName: 'Ada Okafor' }), "--name 'Ada Okafor'"],
    [() => sheet('Ada Okafor'), "--name 'Ada Okafor'"],
  ] as const)
    expect(await operator.refusal(`${command()} --widen`)).toContain(
      `first: user set --email ada@example.org ${flags}`,
    );
  expect(await operator.run(sheet('"Example, Dr Ada"'))).toContain(
    '1 unchanged',
  );
  expect(await operator.run(json({ displayName: 'Ada Example RN' }))).toContain(
    'name "Ada Example" → "Ada Example RN"',
  );
});

test('a file of another setting’s people stops the import, but one who moves or joins does not', async () => {
  const operator = await operatorOfMaple();
  const sheet = (people: string, setting: string, lines: string[]) =>
    `${people} import ${operator.file('a.csv', lines.join('\n'))} --setting ${setting}`;
  const roster = [
    'name,born',
    'Anna Müller,1938-03-01',
    'Bert Sample,1936-07-02',
  ];
  const staff = [
    'name,e-mail,role',
    'Ada Example,ada@example.org,admin',
    'Ben Sample,ben@example.org,regular',
  ];
  for (const [people, lines, newcomer] of [
    ['residents', roster, 'Cora Vane,1941-02-14'],
    ['staff', staff, 'Cora Vane,cora@example.org,regular'],
  ] as const) {
    await operator.run(sheet(people, 'maple', lines));
    expect(
      await operator.refusal(sheet(people, 'willow', [...lines, newcomer])),
    ).toMatch(/those of the setting maple \(2 of 3\)/);
    await operator.run(sheet(people, 'willow', [lines[0], lines[1], newcomer]));
  }
});

test('no import brings back an erased resident or message, and the rest of the file is applied', async () => {
  const operator = await operatorOfMaple();
  const toAnna = {
    ...OLD_MESSAGE,
    kind: 'personal',
    familyId: ANNA.familyId,
    text: 'Anna sang',
  };
  const toAll = { ...OLD_MESSAGE, id: randomUUID(), text: 'Anna danced' };
  await operator.import({ messages: [toAnna, toAll] });
  await operator.run('resident erase --id anna --yes');
  await operator.run(`messages erase ${toAll.id} --yes`);

  const bert = {
    id: 'bert',
    settingId: 'maple',
    firstName: 'Bert',
    lastName: 'Sample',
    status: 'active',
  };
  const file = (more = {}) =>
    operator.file('old.json', {
      residents: [ANNA, { ...bert, ...more }],
      families: [ANNAS_FAMILY, { ...ANNAS_FAMILY, id: 'second' }],
      messages: [
        toAnna,
        toAll,
        { ...toAnna, id: randomUUID(), familyId: 'second' },
        { ...toAnna, id: randomUUID() },
      ],
    });
  expect(
    await operator.refusal(['import', file({ familyId: 'none' })]),
  ).toMatch(/^residents\[1\].familyId/);
  const roster = operator.file(
    'old.csv',
    'id,name\nanna,Anna Müller\nbert,Bert Sample',
  );
  for (const command of [
    `import ${file()}`,
    `residents import ${roster} --setting maple`,
  ])
    expect(await operator.attempt(command)).toMatchObject({
      status: 0,
      stderr: expect.stringContaining('the resident anna was erased'),
    });
  expect(JSON.stringify(await operator.stored())).not.toMatch(
    /Anna|Müller|ANNA2345/,
  );
  expect(await operator.residents('maple')).toMatchObject([bert]);
  expect(
    await operator.refusal('resident set --id anna --status active'),
  ).toMatch(/no resident "anna"/);
});

test('nor does a roster without ids, until the resident is added again on purpose', async () => {
  const operator = await operatorOfMaple();
  await operator.run('resident erase --id anna --yes');
  const importRow = (row: string, flags = '') =>
    operator.attempt(
      `residents import ${operator.file('roster.csv', `name,birth date,family code,room\n${row}`)} ${flags || '--setting maple'}`,
    );
  for (const row of [
    'ANNA MUELLER,1 March 1938,,2',
    'Mrs Anna Müller,,,2',
    'Anna Lange,,anna2345,2',
  ])
    expect(await importRow(row)).toMatchObject({
      status: 0,
      stderr: expect.stringContaining(
        'Row 2 describes a resident who was erased',
      ),
    });
  expect(await operator.residents('maple')).toEqual([]);

  for (const [row, setting] of [
    ['Anna Müller,1941-07-09,,2', 'maple'],
    ['Anna Müller,1938-03-01,,2', 'willow'],
  ])
    expect(
      (await importRow(row, `--setting ${setting} --dry-run`)).stdout,
    ).toMatch(/^Add +Anna Müller/);

  await operator.run(
    'resident add --setting maple --first-name Anna --last-name Müller --birth-date 1938-03-01',
  );
  expect((await importRow('Anna Müller,1938-03-01,,5')).stderr).toBe('');
  expect(await operator.residents('maple')).toMatchObject([{ room: '5' }]);
});

test('a resident who was erased without a birth date does not come back with one', async () => {
  const operator = await operatorOfMaple();
  await operator.run(
    'resident add --setting willow --id sari --first-name Sari',
  );
  await operator.run('resident erase --id sari --yes');
  operator.file('roster.csv', 'name,born\nSari,1930-01-01');
  await operator.run('residents import roster.csv --setting willow');
  expect(await operator.residents('willow')).toEqual([]);
});
