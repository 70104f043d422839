// No import turns a stored person into another. Everyone here is fictional.
import { randomUUID } from 'node:crypto';
import type { Operator } from './operator';
import {
  ADMIN,
  ANNA,
  ANNAS_FAMILY,
  OLD_MESSAGE,
  operatorOfMaple,
} from './records';

/** Each line is `id,first name,last name,birth date`. */
const FORMATS = {
  roster: (operator: Operator, lines: string[]) =>
    `residents import ${operator.file('people.csv', ['id,first name,last name,birth date', ...lines].join('\n'))} --setting willow`,
  JSON: (operator: Operator, lines: string[]) => {
    const residents = lines.map(line => {
      const [id, firstName, lastName, birthDate] = line.split(',');
      return {
        id,
        firstName,
        lastName,
        birthDate,
        settingId: 'willow',
        status: 'active',
      };
    });
    return `import ${operator.file('people.json', { residents })}`;
  },
};

const STORED = [
  '1,Mary,Jones',
  '2,Mary,Smith',
  '3,John,Smith',
  '4,Ida,Brandt,1930-01-01',
  '5,Sari,',
];

describe.each(Object.entries(FORMATS))('%s', (_, command) => {
  test('a row that would make a resident someone else stops the import', async () => {
    const operator = await operatorOfMaple();
    await operator.run(command(operator, STORED));
    for (const [lines, cause] of [
      [
        ['2,Mary,Jones', '1,Mary,Smith'],
        /\(id 2,.*that of the resident 1\..*\n.*\(id 1,.*that of the resident 2\./,
      ],
      [
        ['2,John,Smith', '3,Mary,Smith'],
        /would become John Smith, which is that of the resident 3/,
      ],
      [['1,Mary,SMÌTH'], /which is that of the resident 2/],
      [['4,Ida,Brandt,1944-10-20'], /the birth date would become 1944-10-20/],
      [['4,Otto,Lange,1930-01-01'], /the name would become Otto Lange\./],
      [['5,Dewi,'], /the name would become Dewi\./],
      [
        ['1,Mary,Adams', '9,Mary,Jones'],
        /Mary Adams, while (Row 3|residents\[1\]) takes the old one/,
      ],
    ] as const) {
      const printed = await operator.refusal(command(operator, [...lines]));
      expect(printed).toMatch(cause);
      expect(printed).toMatch(
        /^(Row 2|residents\[0\]): .*"resident set --id \d" first/,
      );
    }
  });

  test('one name may change, a birth date may be added, and a change made on purpose is followed', async () => {
    const operator = await operatorOfMaple();
    await operator.run(command(operator, STORED));
    await operator.run('resident set --id 4 --birth-date 1931-01-01');
    const printed = await operator.run(
      command(operator, [
        '1,Mary,Adams',
        '2,MARY,Smith,1940-02-02',
        '4,Ida,Brandt,1931-01-01',
        '5,Sari,Putri',
      ]),
    );
    expect(printed.match(/: .*→.*/g)).toEqual([
      ': last name "Jones" → "Adams"',
      ': first name "Mary" → "MARY", birth date "" → "1940-02-02"',
      ': last name "" → "Putri"',
    ]);
  });
});

test('a user’s name or address may change, but not both', async () => {
  const operator = await operatorOfMaple();
  const other = {
    ...ADMIN,
    displayName: 'Eve Sample',
    email: 'eve@example.org',
  };
  expect(
    await operator.refusal([
      'import',
      operator.file('a.json', { users: [other] }),
    ]),
  ).toMatch(
    /^users\[0\]: it stands for the user Ada Example.*"user set --email ada@example.org"/,
  );
  expect(
    await operator.import({ users: [{ ...ADMIN, email: other.email }] }),
  ).toContain('e-mail "ada@example.org" → "eve@example.org"');
  expect(await operator.import({ users: [other] })).toContain(
    'name "Ada Example" → "Eve Sample"',
  );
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
  for (const row of ['ANNA MUELLER,1 March 1938,,2', 'Anna Lange,,anna2345,2'])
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
