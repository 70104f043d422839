// Everyone here is fictional.
import { version } from '../../package.json';
import { PASSWORD } from '../support/fixtures';
import { serveInProcess } from '../support/in-process-server';
import { docBlocks, newOperator, signInWith, type Operator } from './operator';
import { operatorOfMaple } from './records';
import { workbook } from './workbook';

const command = (
  operator: Operator,
  content: string | Buffer,
  flags = '--setting maple',
) =>
  `staff import ${operator.file(typeof content === 'string' ? 'staff.csv' : 'staff.xlsx', content)} ${flags}`;

const members = async (operator: Operator, setting = 'maple') =>
  JSON.parse(await operator.run(`staff list --setting ${setting} --json`));

test('the documented list adds accounts without passwords, and a dry run or a repeat changes nothing', async () => {
  const operator = await operatorOfMaple();
  const [list] = docBlocks('spreadsheets.md', 'Staff', 'csv');
  const before = await operator.stored();
  const dry = await operator.run(
    command(operator, list, '--setting maple --dry-run'),
  );
  expect(await operator.stored()).toEqual(before);
  expect(dry).toBe(
    `${await operator.run(command(operator, list))}This was a dry run. Nothing was changed.\n`,
  );
  expect(dry).toContain(
    'Keep    Ada Example, ada@example.org, who is not in the file',
  );

  const printed = await operator.run('staff list --setting maple');
  expect(
    printed
      .trim()
      .split('\n')
      .map(line => line.split(/ {2,}/).slice(0, 5)),
  ).toEqual([
    ['Name', 'E-mail', 'Role', 'Status', 'Password'],
    ['Ada Example', 'ada@example.org', 'admin', 'active', 'set'],
    [
      'Jonas Lindqvist',
      'jonas@example.org',
      'regular',
      'active',
      'not yet set',
    ],
    [
      'Priya Raman',
      'priya@example.org',
      'contributor',
      'active',
      'not yet set',
    ],
  ]);
  const stored = await operator.stored();
  expect(await operator.run(command(operator, list))).toContain(
    '0 new, 0 changed, 2 unchanged',
  );
  expect(await operator.stored()).toEqual(stored);
});

test('a German workbook gives a known user a second setting, and leaves their password and first setting alone', async () => {
  const operator = await operatorOfMaple();
  const list = await workbook({
    Team: [
      ['Name', 'Vorname', 'E-Mail-Adresse', 'Rolle', 'Austritt'],
      ['Example', 'Ada', 'ADA@example.org', 'Teammitglied'],
      ['Lange', 'Otto', 'otto@example.org', 'Admin', new Date('2024-06-30')],
    ],
  });
  expect(
    await operator.run(command(operator, list, '--setting willow')),
  ).toContain('Skip    Row 3, Otto Lange, who has left');
  const ada = await signInWith(
    await serveInProcess(operator.storage),
    'ada@example.org',
    'willow',
    PASSWORD,
  );
  expect((await ada.get('/me')).body.memberships).toMatchObject([
    { settingId: 'maple', role: 'admin' },
    { settingId: 'willow', role: 'regular' },
  ]);
  expect((await operator.stored()).users).toHaveLength(1);
});

test('a leaver is deactivated, with a warning in the dry run too, and a list without status brings nobody back', async () => {
  const operator = await operatorOfMaple();
  const left = 'name,email,role,status\nAda Example,ada@example.org,,Left';
  for (const flags of ['--setting maple --dry-run', '--setting maple'])
    expect(
      (await operator.attempt(command(operator, left, flags))).stderr,
    ).toContain('maple has no administrator');
  expect(
    await operator.run(
      command(operator, 'name,email,role\nAda Example,ada@example.org,admin'),
    ),
  ).toContain('Keep    Ada Example deactivated');
  expect(await members(operator)).toMatchObject([
    { role: 'admin', active: false },
  ]);
});

test('what is wrong or in doubt is reported with its row, and no row is stored', async () => {
  const operator = await operatorOfMaple();
  for (const [row, cause] of [
    [
      'Otto Lange,otto@example.org,Nurse',
      /^Row 3, role: must be one of admin, regular, contributor, not "Nurse"/,
    ],
    ['Otto Lange,otto@example.org,', /^Row 3: a new member needs a role/],
    ['Otto Lange,otto,regular', /^Row 3, e-mail: must be an e-mail address/],
    [',otto@example.org,regular', /^Row 3: .*no name/],
    [
      'Otto Lange,BEN@example.org,regular',
      /^Row 3: Row 2 also has the address/,
    ],
    [
      'Otto Lange,ada@example.org,regular',
      /^Row 3: it stands for Ada Example .*describes someone else/,
    ],
    [
      'Ada Example,old@example.org,admin',
      /^Row 3: it may or may not be the Ada Example/,
    ],
  ] as const)
    expect(
      await operator.refusal(
        command(
          operator,
          `name,e-mail,role\nBen Sample,ben@example.org,regular\n${row}`,
        ),
      ),
    ).toMatch(cause);
  expect(
    await operator.refusal(command(operator, 'name,role\nBen Sample,regular')),
  ).toMatch(/heading "e-mail"/);
  expect(await operator.refusal('staff list --setting elm')).toMatch(
    /no setting "elm"/,
  );
});

test('a row without an address is skipped and listed, unless it may be a member who has left', async () => {
  const operator = await operatorOfMaple();
  const list = (row: string) =>
    command(
      operator,
      `name,e-mail,role,Employment status\nBen Sample,ben@example.org,regular,Current\n${row}`,
    );
  expect(await operator.refusal(list('Ada Example,,admin,Left'))).toMatch(
    /^Row 3: it says that Ada Example has left/,
  );
  expect(await operator.run(list('Otto Lange,,Cook,Current'))).toMatch(
    /Skip +Row 3, Otto Lange, who has no e-mail address\n[^]*1 row: 1 new/,
  );
  await operator.run(list('Ada Example,ada@example.org,admin,Left'));
  expect(await members(operator)).toMatchObject([
    { displayName: 'Ada Example', active: false },
    { displayName: 'Ben Sample', active: true },
  ]);
});

test('--version needs no installation', async () => {
  expect(await (await newOperator()).run('--version')).toBe(`${version}\n`);
});
