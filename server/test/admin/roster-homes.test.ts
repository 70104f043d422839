// Rosters as homes keep them. Everyone here is fictional.
import { splitName } from '../../src/admin/sheets/whole-names';
import { built, docBlocks, outcomeOf, type Operator } from './operator';
import { operatorOfMaple } from './records';
import { withPart, workbook } from './workbook';

const command = (operator: Operator, content: string | Buffer, flags = '') =>
  `residents import ${operator.file(typeof content === 'string' ? 'roster.csv' : 'Roster.XLSX', content)} --setting willow ${flags}`.trim();

const listed = async (
  operator: Operator,
  content: string | Buffer,
  flags = '',
) =>
  (await operator.run(command(operator, content, `--dry-run ${flags}`)))
    .split('\n')
    .filter(line => /^(Add|Change|Keep|Skip|Note) /.test(line));

test('one column for the name, with a vacant room and a total, as documented', async () => {
  const operator = await operatorOfMaple();
  const [roster] = docBlocks('spreadsheets.md', 'Residents', 'csv');
  const [printed] = docBlocks('spreadsheets.md', 'Residents', 'text');
  expect(await operator.run(command(operator, roster))).toBe(
    printed.replace('linden', 'willow'),
  );
  expect(await operator.residents('willow')).toMatchObject([
    {
      firstName: 'Edith',
      lastName: 'Hale',
      room: '1',
      birthDate: '1934-05-17',
      knownAs: 'Edie',
      memberNames: ['Sue Hale'],
    },
  ]);
});

test('the usual headings in both languages', async () => {
  const operator = await operatorOfMaple();
  for (const roster of [
    'Name;Vorname;Zimmer-Nr.;Geb.-Datum;Wohnbereich\nNovak;Jan;2;21.03.1938;WB 1',
    'Name:;Haus Linde\n\nZi.;Name, Vorname;geb. am;Station\n2;Novak, Jan;21.3.38;WB 1\n3;frei;;WB 1\nSumme;1;;',
    'Nachname Vorname;Zimmer;Geburtstag;Etage\nNovak Jan;2;21. März 1938;WB 1\nStand: 01.01.2026',
    'Name,Surname,Room #,Date of Birth (dd/mm/yyyy),Wing\nJan,Novak,2,21/03/1938,WB 1\n,,3,,WB 1\nVacant (being painted),,4,,\nTotal on site,,1,,',
    'Full name,Forename(s),Last Name*,Rm,Born,Unit,Known as\nMr J Novak,Jan,Novak,2,21 Mar 1938,WB 1,n/a',
  ])
    expect((await listed(operator, roster)).at(-1)).toMatch(
      /^Add {5}Jan Novak( \(first name "Jan", last name "Novak"\))?, room 2, unit WB 1, born 1938-03-21$/,
    );
  expect(
    await listed(
      operator,
      'First,Last,Wing,Floor,Next of Kin 1,Next of kin (phone),Next of Kin 2\nAnna,Frei,East,1,Eva,01632 960 100,Tom',
    ),
  ).toEqual(['Add     Anna Frei, unit East, 1, family members Eva; Tom']);
});

test.each([
  ['Hale, Edith May', 'Edith May', 'Hale'],
  ['Edith May Hale', 'Edith May', 'Hale'],
  ['Mrs. Edith Hale', 'Edith', 'Hale'],
  ['Hale, Dr Edith', 'Edith', 'Hale'],
  ['Anna van der Berg', 'Anna', 'van der Berg'],
  ['Van Nguyen', 'Van', 'Nguyen'],
  ['John Smith, Jr.', 'John', 'Smith Jr.'],
  ['Amartya Sen', 'Amartya', 'Sen'],
  ['Sari', 'Sari', ''],
])('%s is split', (whole, firstName, lastName) => {
  expect(splitName(whole, false)).toEqual({ firstName, lastName });
});

test('a split that the operator has corrected stays, and an empty cell takes no name away', async () => {
  const operator = await operatorOfMaple();
  const roster = 'id,name,room\nr1,Ana Vega Ruiz,1\nr2,Sari,2';
  await operator.run(command(operator, roster));
  await operator.run([
    'resident',
    'set',
    '--id',
    'r1',
    '--first-name',
    'Ana',
    '--last-name',
    'Vega Ruiz',
  ]);
  for (const again of [roster, 'id,first name,last name\nr1,Ana,\nr2,Sari,'])
    expect(await operator.run(command(operator, again))).toContain(
      '0 changed, 2 unchanged',
    );
});

test('nobody who has died or left is active', async () => {
  const operator = await operatorOfMaple();
  const nextYear = new Date().getFullYear() + 1;
  expect(
    await listed(
      operator,
      `Forename(s),Surname,Status,Discharge date,Deceased (Y/N)
Ada,Quist,Current,,No
Bo,Rask,Discharged,2025-11-02,
Cy,Sand,,03/04/24,
Di,Toft,Current,,Yes
Ed,Ulm,Verstorben,,
Flo,Vik,Respite,${nextYear}-12-01,-`,
    ),
  ).toEqual([
    'Note    Row 5 says "Current", but is deactivated for its date of leaving, "Yes"',
    `Note    Row 7 leaves on ${nextYear}-12-01. Import the file again then`,
    'Add     Ada Quist',
    'Add     Bo Rask, deactivated',
    'Add     Cy Sand, deactivated',
    'Add     Di Toft, deactivated',
    'Add     Ed Ulm, deactivated',
    'Add     Flo Vik',
  ]);
});

test('what could be misread stops the import', async () => {
  const operator = await operatorOfMaple();
  for (const [roster, cause] of [
    [
      'name,room\nGround Floor,\nIda Brandt,1',
      /^Row 2: "Ground Floor" stands alone/,
    ],
    [
      'room,name\n1,Ida Brandt\nDischarged 2025:,\n2,Otto Lange',
      /^Row 3: "Discharged 2025:" stands alone/,
    ],
    [
      'name,room\nIda Brandt,1\nname,date of death\nOtto Lange,2025-01-01',
      /^Row 3: other headings/,
    ],
    ['name,room\nIda Brandt †,1', /^Row 2: .*has died or left/],
    ['name,room\nIda Brandt,01. Okt', /^Row 2, room: .*turned into a date/],
    [
      'name,Auszug,Todesfall am\nIda Brandt,,2025-01-01',
      /"Todesfall am" may hold/,
    ],
    ['id,name,status\n7,,Vacant\n8,,Deceased', /^Row 3: .*but no name[^\n]*$/],
    ['name,room,DOB\nVacant,1,1930-01-01', /^Row 2: .*but no name/],
    ['name,room\n"Brandt, Ida, Otto",1', /^Row 2: .*several commas/],
    [
      'name,room\nIda Brandt,#REF!',
      /^Row 2, room: "#REF!" is a spreadsheet's error/,
    ],
    [
      'name,Sterbedatum\nIda Brandt,im Mai',
      /^Row 2: the date of leaving "im Mai" is not a date/,
    ],
    [
      'name,Date discharged or died\nIda Brandt,2025-01-01',
      /may hold the date of leaving/,
    ],
  ] as const)
    expect(await operator.refusal(command(operator, roster))).toMatch(cause);
});

test('a column that might hold a consent or a departure is read, or stops the import until it is skipped', async () => {
  const operator = await operatorOfMaple();
  const roster = (heading: string, cell: string) =>
    `name,photo consent,${heading}\nIda Brandt,yes,${cell}\n`;
  for (const [heading, cell, meaning] of [
    ['Photos', 'no', 'photo consent'],
    ['Fotos', 'nein', 'photo consent'],
    ['Consent', 'no', 'photo consent'],
    ['Einwilligung', 'nein', 'photo consent'],
    ['Notes', 'Likes jazz. No photos!', 'photo consent'],
    ['Situation', 'Deceased', 'status'],
    ['Bemerkung', 'verstorben am 3.1.', 'status'],
    ['Inactive', 'x', 'status'],
    ['Leaver?', 'Y', 'date of leaving'],
  ]) {
    const content = roster(heading, cell);
    expect(await operator.refusal(command(operator, content))).toContain(
      `"${heading}" may hold the ${meaning}, as in Row 2`,
    );
    expect(await listed(operator, content, `--skip-column ${heading}`)).toEqual(
      [expect.stringMatching(/^Add +Ida Brandt.*, photo consent all$/)],
    );
  }
  for (const [heading, cell, ending] of [
    ['Current status', 'Deceased', 'deactivated, photo consent all'],
    ['Marital status', 'Widowed', '), photo consent all'],
    ['Notes', 'Left hip replaced', '), photo consent all'],
    ['Photos', '', '), photo consent all'],
  ])
    expect(await listed(operator, roster(heading, cell))).toEqual([
      expect.stringContaining(ending),
    ]);
});

test('exactly 50,000 residents are taken, with a title and a total besides', async () => {
  const operator = await operatorOfMaple();
  const letters = (number: number) =>
    String(number).replace(/\d/g, digit => 'bcdfghjklm'[digit]);
  const roster = (count: number) =>
    [
      'Residents',
      'first name,last name',
      ...Array.from({ length: count }, (_, at) => `Ida,A${letters(at)}`),
      `Total,${count}`,
    ].join('\n');
  expect(
    await operator.run(command(operator, roster(50_000), '--dry-run')),
  ).toContain('50,000 rows: 50000 new');
  expect(await operator.refusal(command(operator, roster(50_001)))).toMatch(
    /more than 50,000 rows/,
  );
});

describe('.xlsx', () => {
  const ROSTER = [
    ['Willow residents'],
    [],
    ['Vorname', 'Name', 'Zimmer', 'Geburtsdatum', 'Verstorben'],
    ['Stanisław', 'Weiß', 12, new Date('1938-03-01'), false],
    ['Renée', 'Lefèvre', '007', new Date('1941-02-04T23:30Z'), true],
  ];
  const ADDED = [
    'Add     Stanisław Weiß, room 12, born 1938-03-01',
    'Add     Renée Lefèvre, room 007, born 1941-02-04, deactivated',
  ];

  test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
    'date cells are the same days in %s',
    async TZ => {
      const operator = await operatorOfMaple();
      const strict = (xml: string) =>
        xml.replace(
          /<c r="D4".*?<\/c>/,
          '<c r="D4" t="d"><v>1938-03-01T00:00:00</v></c>',
        );
      for (const rewrite of [undefined, strict]) {
        const args = command(
          operator,
          await workbook({ Roster: ROSTER }, rewrite),
          '--dry-run',
        ).split(' ');
        const { stdout } = await outcomeOf(
          operator.start(process.execPath, [built('admin'), ...args], {
            env: { ...operator.env, TZ },
          }),
        );
        expect(stdout.split('\n').slice(0, 2)).toEqual(ADDED);
      }
    },
  );

  test('the sheet with the list is found, and one of several has to be named', async () => {
    const operator = await operatorOfMaple();
    expect(
      await listed(
        operator,
        await workbook({ Notes: [['Read me']], Roster: ROSTER }),
      ),
    ).toEqual(ADDED);
    const two = await workbook({
      Leavers: [['Name'], ['Otto Lange']],
      Roster: ROSTER,
    });
    expect(await operator.refusal(command(operator, two))).toMatch(
      /"Leavers", "Roster". Name one with --sheet/,
    );
    expect(
      await operator.refusal(command(operator, two, '--sheet Other')),
    ).toMatch(/no sheet "Other"/);
    expect(await listed(operator, two, '--sheet Roster')).toEqual(ADDED);
  });

  test('a cell that shows an error stops the import, and is not taken for an empty one', async () => {
    const operator = await operatorOfMaple();
    const rows = [
      ['Name', 'Photo consent'],
      ['Ida Brandt', 'no'],
    ];
    // As LibreOffice Calc 7.4 saves it.
    const failed =
      '<c r="B2" s="0" t="e"><f aca="false">NA()</f><v>#N/A</v></c>';
    const file = await workbook({ Roster: rows }, xml =>
      xml.replace(/<c r="B2".*?<\/c>/, failed),
    );
    expect(await operator.refusal(command(operator, file))).toMatch(
      /^Row 2, photo consent: "#N\/A" is a spreadsheet's error/,
    );
  });

  const merging = (ranges: string[]) => (xml: string) =>
    xml.replace(
      '</sheetData>',
      `</sheetData><mergeCells>${ranges.map(ref => `<mergeCell ref="${ref}"/>`).join('')}</mergeCells>`,
    );

  test('a cell that is merged downwards counts in each row, and a merged title stays a title', async () => {
    const file = await workbook(
      {
        Roster: [
          ['First name', 'Last name', 'Photo consent', 'Status'],
          ['Ada', 'Quill', 'no', 'deceased'],
          ['Bert', 'Quill'],
          ['Cora', 'Vane'],
          ['Printed: 3 May'],
        ],
      },
      merging(['C2:C4', 'D2:D3', 'A5:D5']),
    );
    expect(await listed(await operatorOfMaple(), file)).toEqual([
      'Skip    Row 5, which is a note: "Printed: 3 May"',
      'Add     Ada Quill, deactivated, photo consent none',
      'Add     Bert Quill, deactivated, photo consent none',
      'Add     Cora Vane, photo consent none',
    ]);
  });

  test('a formula is read by its stored value, and stops the import if it has none', async () => {
    const operator = await operatorOfMaple();
    const withCell = (cell: string) =>
      workbook(
        {
          Roster: [
            ['First', 'Last', 'Photo consent'],
            ['Ida', 'Brandt', 'x'],
          ],
        },
        xml => xml.replace(/<c r="C2".*?<\/c>/, cell),
      );
    for (const value of ['', '<v></v>'])
      expect(
        await operator.refusal(
          command(operator, await withCell(`<c r="C2"><f>Z9</f>${value}</c>`)),
        ),
      ).toMatch(
        /^Row 2, photo consent: "=Z9" is a formula with no stored value/,
      );
    expect(
      await listed(
        operator,
        await withCell('<c r="C2" t="str"><f>Z9</f><v>no</v></c>'),
      ),
    ).toEqual(['Add     Ida Brandt, photo consent none']);
  });

  test('a number is read as its format shows it', async () => {
    const file = await workbook({
      Roster: [
        ['First', 'Last', 'Room'],
        ['Ada', 'Quill', { value: 1.1, format: '0.00' }],
        ['Bert', 'Quill', { value: 7, format: '000' }],
        ['Cora', 'Vane', 123456789012],
      ],
    });
    expect(await listed(await operatorOfMaple(), file)).toEqual([
      'Add     Ada Quill, room 1.10',
      'Add     Bert Quill, room 007',
      'Add     Cora Vane, room 123456789012',
    ]);
  });

  test.each(['1', 'true'])(
    'dates count from 1904 where date1904 is %s',
    async flag => {
      const file = withPart(
        await workbook({
          Roster: [
            ['First', 'Last', 'Born'],
            ['Edna', 'Yarrow', { value: 11094, format: 'dd/mm/yyyy' }],
          ],
        }),
        'xl/workbook.xml',
        xml =>
          xml.replace(
            /(<workbookPr[^>]*>)?(?=<bookViews|<sheets)/,
            `<workbookPr date1904="${flag}"/>`,
          ),
      );
      expect(await listed(await operatorOfMaple(), file)).toEqual([
        'Add     Edna Yarrow, born 1934-05-17',
      ]);
    },
  );

  test('a chart tab is passed over, and a hidden sheet is read only when named', async () => {
    const operator = await operatorOfMaple();
    let file = await workbook({
      Chart: [],
      Former: [
        ['First', 'Last'],
        ['Gus', 'Old'],
      ],
      Roster: ROSTER,
    });
    file = withPart(file, 'xl/workbook.xml', xml =>
      xml.replace('name="Former"', '$& state="hidden"'),
    );
    file = withPart(file, 'xl/_rels/workbook.xml.rels', xml =>
      xml.replace('relationships/worksheet', 'relationships/chartsheet'),
    );
    file = withPart(file, 'xl/worksheets/sheet1.xml', () => '<chartsheet/>');
    expect(await listed(operator, file)).toEqual(ADDED);
    expect(await listed(operator, file, '--sheet Former')).toEqual([
      'Add     Gus Old',
    ]);
  });

  test('a file that is damaged, of another kind or huge once unpacked is refused', async () => {
    const operator = await operatorOfMaple();
    const whole = await workbook({ Roster: ROSTER });
    const farCell =
      '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>';
    for (const [content, cause] of [
      [whole.subarray(0, whole.length / 2), /is damaged/],
      [Buffer.from('name\nIda Brandt'), /is not an .xlsx workbook/],
      [Buffer.alloc(0), /is not an .xlsx workbook/],
      [
        await workbook({ Roster: ROSTER }, xml =>
          xml.replace('</sheetData>', farCell),
        ),
        /too large once unpacked/,
      ],
      [
        withPart(whole, 'xl/worksheets/sheet1.xml', xml =>
          xml.padEnd(32_000_000),
        ),
        /too large once unpacked/,
      ],
      [
        await workbook({ Roster: ROSTER }, xml =>
          xml.replace('</row>', `${'<c s="0"/>'.repeat(600_000)}</row>`),
        ),
        /too large once unpacked/,
      ],
      [
        await workbook({ Roster: Array(400).fill(['x'.repeat(30_000)]) }),
        /too large once unpacked/,
      ],
    ] as const)
      expect(await operator.refusal(command(operator, content))).toMatch(cause);
    expect(
      await operator.refusal(
        `residents import ${operator.file('old.xls', '')} --setting willow`,
      ),
    ).toMatch(/Save the sheet as .xlsx/);
  });
});
