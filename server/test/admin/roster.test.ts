// All residents here are fictional.
import type { Operator } from './operator';
import { ANNA, operatorOfMaple } from './records';

const command = (
  operator: Operator,
  content: string | Buffer,
  flags = '',
  setting = 'maple',
) =>
  `residents import ${operator.file('roster.csv', content)} --setting ${setting} ${flags}`.trim();

const CLEAN = `first name,last name,room,birth date,status,family members
Günther,Weiß,007,1938-03-01,active,Käthe Weiß|Jörg Weiß
Renée,Lefèvre,12A,1941-02-14,deactivated,
`;
const dated = (first: string, second: string) =>
  CLEAN.replace('1938-03-01', first).replace('1941-02-14', second);
const utf16 = (text: string) => Buffer.from(`\ufeff${text}`, 'utf16le');

const FORMS: Record<string, [string | Buffer, string?]> = {
  'byte-order mark and CRLF': [`\ufeff${CLEAN.replaceAll('\n', '\r\n')}`],
  'no last line end': [CLEAN.trimEnd()],
  'empty cells left out': [CLEAN.replace(/,\n$/, '\n')],
  'CR alone': [CLEAN.replaceAll('\n', '\r')],
  'UTF-16 with tabs': [utf16(CLEAN.replaceAll(',', '\t'))],
  'big-endian UTF-16': [utf16(CLEAN).swap16()],
  'Windows-1252': [Buffer.from(CLEAN, 'latin1'), '--encoding windows-1252'],
  'separate accents': [CLEAN.normalize('NFD')],
  semicolons: [
    `sep=;\n${CLEAN.replaceAll(',', ';').replace('Käthe Weiß|Jörg Weiß', '"Käthe Weiß; Jörg Weiß"')}`,
  ],
  'a title and empty rows': [
    `"Maple" residents; May, 2025\n,,\n${CLEAN.replaceAll('\n', '\n\n,,,\n')}`,
  ],
  'a million empty rows at the end': [CLEAN + ',,,,,\n'.repeat(1_000_000)],
  'stray spaces': [CLEAN.replaceAll(',', '\u00a0 , ')],
  'an extra column': [CLEAN.replace(/^(?=.)/gm, 'notes,')],
  'repeated headings': [CLEAN + CLEAN.split('\n')[0]],
  'other headings': [
    CLEAN.replace(
      /.*/,
      'First_Name,lastName,ROOM NO.,Date of Birth,Status,Family-Members',
    ),
  ],
  German: [
    dated('1. März 1938', '14.02.1941')
      .replace(/.*/, 'Vorname,Nachname,Zimmer,Geburtsdatum,Status,Angehörige')
      .replace('deactivated', 'Inaktiv'),
  ],
  'cells kept as text': [CLEAN.replace('007', '="007"')],
  'line breaks between names': [
    CLEAN.replace('Käthe Weiß|Jörg Weiß', '"Käthe Weiß\nJörg Weiß"'),
  ],
  'day first': [dated('01/03/1938', '14/02/1941')],
  'month first, with times': [dated('3/1/1938 0:00', '2/14/1941 12:00:00 AM')],
  'month names': [dated('"March 1st, 1938"', '14-Feb-1941')],
  'a chosen order': [dated('03/01/1938', '1941/02/14'), '--date-order mdy'],
};

test('the clean file is stored as it reads, and its dry run stores nothing', async () => {
  const operator = await operatorOfMaple();
  const dry = await operator.run(
    command(operator, CLEAN, '--dry-run', 'willow'),
  );
  expect(await operator.residents('willow')).toEqual([]);
  const real = await operator.run(command(operator, CLEAN, '', 'willow'));
  expect(dry).toBe(`${real}This was a dry run. Nothing was changed.\n`);
  const generated = {
    familyCode: expect.stringMatching(/^[2-9A-HJKMNP-Z]{8}$/),
    familyId: expect.any(String),
  };
  expect(await operator.residents('willow')).toMatchObject([
    {
      ...generated,
      firstName: 'Günther',
      lastName: 'Weiß',
      room: '007',
      birthDate: '1938-03-01',
      status: 'active',
      memberNames: ['Käthe Weiß', 'Jörg Weiß'],
    },
    {
      ...generated,
      firstName: 'Renée',
      room: '12A',
      birthDate: '1941-02-14',
      status: 'deactivated',
      memberNames: [],
    },
  ]);
});

test('each way of saving it gives the clean file’s result', async () => {
  const operator = await operatorOfMaple();
  const clean = await operator.run(command(operator, CLEAN, '--dry-run'));
  for (const [form, [content, flags = '']] of Object.entries(FORMS)) {
    const { stdout } = await operator.attempt(
      command(operator, content, `--dry-run ${flags}`),
    );
    expect({ form, stdout }).toEqual({ form, stdout: clean });
  }
});

async function expectRefusals(
  operator: Operator,
  cases: [string | Buffer, RegExp, string?][],
) {
  for (const [content, cause, flags] of cases)
    expect(await operator.refusal(command(operator, content, flags))).toMatch(
      cause,
    );
}

test('garbled names are never stored', async () => {
  const polish = Buffer.from(
    'first name,last name\nStanis\xb3aw,Nowak',
    'latin1',
  );
  const operator = await operatorOfMaple();
  await expectRefusals(operator, [
    [Buffer.from(CLEAN, 'latin1'), /^Row 2: .*--encoding windows-1252\.$/],
    [utf16(CLEAN).subarray(2), /^Row 1: .*not in the expected encoding/],
    [
      CLEAN,
      /^Row 2, first name: "GÃ¼nther" is garbled/,
      '--encoding windows-1252',
    ],
    [polish, /"Stanis³aw" is garbled/, '--encoding windows-1252'],
    [CLEAN.replace('Günther', 'G?nther'), /"G\?nther" is garbled/],
    [CLEAN, /'klingon' is invalid/, '--encoding klingon'],
  ]);
  expect(
    await operator.run(command(operator, polish, '--encoding windows-1250')),
  ).toContain('Stanisław Nowak');
});

test('a date is never guessed', async () => {
  await expectRefusals(await operatorOfMaple(), [
    [
      dated('01/03/1938', '02/11/1941'),
      /^Row 2: .*--date-order dmy or --date-order mdy\.$/,
    ],
    [dated('13/03/1938', '02/14/1941'), /^Row 3: .*other way round from Row 2/],
    [
      dated('13/03/1938', ''),
      /^Row 2: .*other way round from --date-order mdy/,
      '--date-order mdy',
    ],
    [dated('13/03/24', ''), /^Row 2: .*needs a year of four digits/],
    [dated('13940', ''), /^Row 2: the birth date "13940" is not a date/],
    [
      dated('30.02.1938', ''),
      /^Row 2, birth date: must be a day of the calendar/,
    ],
  ]);
});

test('what is wrong is reported with its row, and no row is stored', async () => {
  await expectRefusals(await operatorOfMaple(), [
    ['', /No row has the headings/],
    ['surname,room\nSample,2', /No row has the headings/],
    ['first name,last name\n', /has no residents/],
    [
      'first name,last name,surname\nA,B,C',
      /^Row 1: "surname" repeats an earlier column/,
    ],
    [
      `${CLEAN}Ida,Brandt,3,,away,`,
      /^Row 4, status: must be one of active, deactivated, not "away"/,
    ],
    [
      `${CLEAN}Ida,Brandt,3,,,Lena,Tom`,
      /^Row 4: "Tom" stands under no heading/,
    ],
    [`${CLEAN}"Ida,Brandt\nOtto,Brandt`, /^Row 4: a quotation mark/],
    [
      'first name,last name,family code\nA,B,SAME2345\nC,D,SAME2345',
      /^Row 3, family code: .*already has this code/,
    ],
    [`${CLEAN}Ida,Brandt,3,1930-01-01`, /^Row 4: the file ends in the middle/],
    [`${CLEAN}Ida,Brandt,3,1930-01-01,`, /^Row 4: the file ends in the middle/],
    ['x'.repeat(9_000_000), /^A row has more than 100,000 characters/],
    [`${CLEAN}"${'x\n'.repeat(4_000_000)}"`, /^A row has more than 100,000/],
    [CLEAN.padEnd(10 * 1024 * 1024), /over the limit of 10 MB/],
  ]);
});

describe('matching', () => {
  const rows = (...lines: string[]) =>
    ['id,family code,first name,last name,birth date,room', ...lines].join(
      '\n',
    );

  test.each([
    ['id', 'anna,,Anna,Müller,,9'],
    ['family code', ',anna2345,Anna,Müller,,9'],
    ['name and birth date', ',,ANNA,Mueller,1938-03-01,9'],
    ['id, with a code that is out of date', 'anna,OLDC2345,Anna,Müller,,9'],
  ])(
    'a match by %s keeps the family, the code and what empty cells leave out',
    async (_, row) => {
      const operator = await operatorOfMaple();
      expect(await operator.run(command(operator, rows(row)))).toContain(
        'room "2" → "9"',
      );
      const { id, familyId, familyCode, birthDate } = ANNA;
      expect(await operator.residents('maple')).toMatchObject([
        {
          id,
          familyId,
          familyCode,
          birthDate,
          room: '9',
          memberNames: ['Paul Müller'],
        },
      ]);
    },
  );

  test('absent residents stay and are listed, and a second import changes nothing', async () => {
    const operator = await operatorOfMaple();
    expect(await operator.run(command(operator, CLEAN))).toContain(
      'Anna Müller, room 2, who is not in the file',
    );
    const stored = await operator.stored();
    expect(stored.residents).toHaveLength(3);
    expect(await operator.run(command(operator, CLEAN))).toContain(
      '0 new, 0 changed, 2 unchanged',
    );
    expect(await operator.stored()).toEqual(stored);
  });

  test('any doubt about who a row is stops the import', async () => {
    const operator = await operatorOfMaple();
    await operator.run(
      'resident add --setting maple --id bert --first-name Bert --last-name Sample --family-code BERT2345',
    );
    await operator.run(
      'resident add --setting willow --id wilma --first-name Wilma --last-name Sample',
    );
    const maybeAnna = /^Row 2: it may or may not be Anna Müller \(id anna/;
    await expectRefusals(operator, [
      [rows(',,Anna,Müller,,2'), maybeAnna],
      [rows(',,Anna,Muller,1944-10-20,2'), maybeAnna],
      [rows('new,,Anna,Müller,1944-10-20,2'), maybeAnna],
      [rows(',,Bert,Sample,1930-01-01,'), /may or may not be Bert Sample/],
      [
        rows(',,Ida,Brandt,,1', ',,Ida,Brandt,,2'),
        /Row 3: Row 2 is also Ida Brandt/,
      ],
      [
        rows(',,Ida,Brandt,1930-01-01,1', ',,Ida,Brandt,1930-01-01,2'),
        /Row 3: Row 2 is also Ida Brandt/,
      ],
      [
        rows('anna,,Anna,Müller,,1', ',,Anna,Müller,1938-03-01,2'),
        /^Row 3: Row 2 is also Anna Müller/,
      ],
      [
        rows('anna,BERT2345,Anna,Müller,,'),
        /^Row 2: it fits both Anna Müller .* and Bert Sample/,
      ],
      [
        rows('bert,,Anna,Müller,1938-03-01,'),
        /^Row 2: it stands for Bert Sample .*describes someone else/,
      ],
      [
        rows('anna,,Anna,Schmidt,1938-03-01,'),
        /^Row 2: .* describes someone else/,
      ],
      [rows('anna,,Ida,Brandt,,'), /^Row 2: .* describes someone else/],
      [
        rows('anna,,Otto,Müller,1935-05-05,'),
        /^Row 2: .* describes someone else/,
      ],
      [
        rows('wilma,,Wilma,Sample,,', 'anna,,Anna,Müller,,'),
        /^Row 2, id: "wilma" is a resident of another setting/,
      ],
    ]);
  });

  test('a namesake listed beside the known resident gets a family of their own', async () => {
    const operator = await operatorOfMaple();
    await operator.run(
      command(
        operator,
        rows(',,Anna,Müller,1944-10-20,5', ',,Anna,Müller,1938-03-01,2'),
      ),
    );
    const [known, added] = await operator.residents('maple');
    expect(known).toMatchObject(ANNA);
    expect(added).toMatchObject({ birthDate: '1944-10-20', memberNames: [] });
    expect(added.familyId).not.toBe(ANNA.familyId);
  });

  test('of residents with one name and one birth date, only an id or a code chooses', async () => {
    const operator = await operatorOfMaple();
    const [header, ...both] = rows(
      'a2,,Anna,Müller,1938-03-01,5',
      'a3,,Anna,Müller,1938-03-01,6',
    ).split('\n');
    for (const id of ['a2', 'a3'])
      await operator.run(
        `resident add --setting maple --id ${id} --first-name Anna --last-name Müller --birth-date 1938-03-01`,
      );
    await expectRefusals(operator, [
      [rows(',,Anna,Müller,1938-03-01,5'), /it fits both/],
    ]);
    await operator.run(command(operator, [header, ...both].join('\n')));
    expect(
      (await operator.residents('maple')).map(
        ({ id, room }) => `${id} ${room}`,
      ),
    ).toEqual(['anna 2', 'a2 5', 'a3 6']);
  });
});
