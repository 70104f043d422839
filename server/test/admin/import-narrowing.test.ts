// An import only narrows. Everyone here is fictional.
import { PASSWORD } from '../support/fixtures';
import type { Operator } from './operator';
import { ADMIN, ANNA, ANNAS_FAMILY, operatorOfMaple } from './records';

const NEW_PASSWORD = 'another fictional phrase';

const OPEN = {
  settings: [{ id: 'maple', name: 'Maple', contributorSeesCodes: true }],
  users: [{ ...ADMIN, password: PASSWORD }],
  residents: [{ ...ANNA, photoConsent: 'all', room: '9' }],
  families: [ANNAS_FAMILY],
};

const LAST_WEEKS_FILES = {
  JSON: (operator: Operator) => [`import ${operator.file('old.json', OPEN)}`],
  sheets: (operator: Operator) => [
    `residents import ${operator.file('roster.csv', 'id,name,room,status,photo consent,family code\nanna,Anna Müller,9,Current,yes,ANNA2345')} --setting maple`,
    `staff import ${operator.file('staff.csv', 'name,e-mail,role,status\nAda Example,ada@example.org,admin,active')} --setting maple`,
  ],
};

async function access(operator: Operator) {
  const { residents, users, memberships, careSettings } =
    await operator.stored();
  const [{ familyCode, status, photoConsent }] = residents;
  const [{ passwordHash }] = users;
  const { contributorSeesCodes } = careSettings.find(
    ({ id }) => id === 'maple',
  );
  return {
    familyCode,
    status,
    photoConsent,
    passwordHash,
    memberships,
    contributorSeesCodes,
  };
}

const WAYS_TO_NARROW = {
  async commands(operator: Operator) {
    await operator.run(
      'resident set --id anna --status deactivated --photo-consent family-only',
    );
    await operator.run(
      'member set --email ada@example.org --setting maple --role regular --status deactivated',
    );
    await operator.run('setting set --id maple --contributor-sees-codes no');
  },
  'an import': (operator: Operator) =>
    operator.import({
      settings: [{ id: 'maple', name: 'Maple', contributorSeesCodes: false }],
      users: [
        {
          ...ADMIN,
          memberships: [{ settingId: 'maple', role: 'regular', active: false }],
        },
      ],
      residents: [
        { ...ANNA, status: 'deactivated', photoConsent: 'family_only' },
      ],
    }),
};

describe.each(Object.entries(WAYS_TO_NARROW))('after %s', (_, narrow) => {
  test.each(Object.entries(LAST_WEEKS_FILES))(
    'last week’s %s widen only with --widen, and never replace a code or a password',
    async (format, commands) => {
      const operator = await operatorOfMaple();
      await narrow(operator);
      await operator.run('resident set --id anna --new-code');
      await operator.run(
        'user set --email ada@example.org --new-password',
        NEW_PASSWORD,
      );
      const ours = await access(operator);
      expect(ours).toMatchObject({
        status: 'deactivated',
        photoConsent: 'family_only',
        memberships: [{ role: 'regular', active: 0 }],
        contributorSeesCodes: 0,
      });

      let printed = '';
      for (const command of commands(operator)) {
        const { status, stdout, stderr } = await operator.attempt(command);
        expect({ status, stderr }).toEqual({
          status: 0,
          stderr: expect.stringMatching(
            /^Warning: left out \d changes.*--widen\.\n$/,
          ),
        });
        printed += stdout;
      }
      expect(printed.match(/(?<=^Keep.*: ).*(?=, though)/gm).sort()).toEqual([
        ...(format === 'JSON' ? ['contributorSeesCodes "false"'] : []),
        'photo consent "family_only"',
        'role "regular"',
        'status "deactivated"',
        'status "deactivated"',
      ]);
      expect(await access(operator)).toEqual(ours);
      expect(await operator.residents('maple')).toMatchObject([{ room: '9' }]);

      for (const command of commands(operator))
        await operator.run(`${command} --widen`);
      expect(await access(operator)).toMatchObject({
        familyCode: ours.familyCode,
        passwordHash: ours.passwordHash,
        status: 'active',
        photoConsent: 'all',
        memberships: [{ role: 'admin', active: 1 }],
        contributorSeesCodes: format === 'JSON' ? 1 : 0,
      });
    },
  );
});

test('a membership that a file left out does not come back with an older file', async () => {
  const operator = await operatorOfMaple();
  await operator.import({ users: [{ ...ADMIN, memberships: [] }] });
  await operator.import({ users: [ADMIN] });
  expect((await access(operator)).memberships).toMatchObject([{ active: 0 }]);
});

test('what a record does not mention stays, even with --widen: the family, the code and hidden codes', async () => {
  const operator = await operatorOfMaple();
  await operator.run('setting set --id maple --contributor-sees-codes no');
  const before = await operator.stored();
  const file = operator.file('short.json', {
    settings: [{ id: 'maple', name: 'Maple Example House' }],
    residents: [{ ...ANNA, familyId: undefined, familyCode: undefined }],
  });
  await operator.run(`import ${file} --widen`);
  expect(await operator.stored()).toEqual(before);
});

test('no import widens consent, or clears known-as or unit, through an absent, empty or unknown value', async () => {
  const operator = await operatorOfMaple();
  const values = { knownAs: 'Anni', unit: 'East', photoConsent: 'none' };
  await operator.import({ residents: [{ ...ANNA, ...values }] });
  const roster = (columns: string, cells: string) =>
    `residents import ${operator.file('r.csv', `id,name${columns}\nanna,Anna Müller${cells}`)} --setting maple --widen`;

  for (const empty of [undefined, null, ''])
    await operator.import({
      residents: [
        { ...ANNA, knownAs: empty, unit: empty, photoConsent: empty },
      ],
    });
  await operator.run(roster('', ''));
  await operator.run(roster(',known as,unit,photo consent', ',-,,'));
  for (const word of ['pending', '-', '?', 'not all', 'yes 2019'])
    expect(
      await operator.refusal(roster(',photo consent', `,${word}`)),
    ).toMatch(/^Row 2, photo consent: must be one of all, family only, none/);
  expect(await operator.refusal(roster(',No photos', ',yes'))).toMatch(
    /"No photos" may hold the photo consent/,
  );
  expect(
    await operator.refusal([
      'import',
      operator.file('a.json', {
        residents: [{ ...ANNA, photoConsent: 'yes' }],
      }),
    ]),
  ).toMatch(
    /photoConsent: must be one of none, not_recorded, family_only, all/,
  );
  expect(await operator.residents('maple')).toMatchObject([values]);

  await operator.run(roster(',Fotoerlaubnis', ',nur Angehörige'));
  expect(await operator.residents('maple')).toMatchObject([
    { photoConsent: 'family_only' },
  ]);
});
