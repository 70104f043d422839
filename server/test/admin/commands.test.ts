import { randomUUID } from 'node:crypto';
import { HttpCaller } from '../support/caller';
import { PASSWORD } from '../support/fixtures';
import { plainPicture } from '../support/pictures';
import { eventually } from '../support/waiting';
import { serveInProcess } from '../support/in-process-server';
import { familyAt, newOperator, signInWith } from './operator';
import { ADMIN, ANNA, operatorOfMaple } from './records';

async function runningMaple() {
  const operator = await operatorOfMaple();
  const url = await serveInProcess(operator.storage);
  return { operator, url, ada: await signInWith(url, ADMIN.email, 'maple') };
}

test('setting set changes what its flags name, and a photo comes and goes', async () => {
  const { operator, ada } = await runningMaple();
  operator.file('house.png', await plainPicture(3000, 1500).png().toBuffer());
  await operator.run(
    'setting set --id maple --visiting-hours Always --contributor-sees-codes no --photo house.png',
  );
  await operator.run('setting set --id maple --description Quiet');
  const profile = (await ada.get('/settings/maple')).body;
  expect(profile).toMatchObject({
    name: 'Maple Example House',
    description: 'Quiet',
    visitingHours: 'Always',
    contributorSeesCodes: false,
  });
  expect((await ada.get(profile.photoUrl)).headers.get('content-type')).toBe(
    'image/jpeg',
  );
  await operator.run('setting set --id maple --no-photo');
  expect((await ada.get('/settings/maple')).body.photoUrl).toBeNull();
});

test('resident set keeps the family, clears on an empty value, and retires a code', async () => {
  const { operator, url, ada } = await runningMaple();
  const key = await operator.run('feed-key create --setting maple');
  await ada.send({ familyId: ANNA.familyId });
  await operator.run([
    'resident',
    'set',
    '--id',
    'anna',
    '--room',
    '',
    '--birth-date',
    '',
    '--new-code',
    '--family-members',
    'Eva; Tom',
  ]);
  const [anna] = await operator.residents('maple');
  expect(anna).toMatchObject({
    room: null,
    birthDate: null,
    familyId: ANNA.familyId,
    memberNames: ['Eva', 'Tom'],
  });
  expect((await ada.get('/residents')).body.items).toMatchObject([anna]);
  expect(
    (await familyAt(url, key, ANNA.familyCode).get('/family/wall')).status,
  ).toBe(404);
  expect(
    await familyAt(url, key, anna.familyCode).readAll('/family/wall'),
  ).toHaveLength(1);

  expect(await operator.run('feed-key revoke --setting maple')).toContain(
    'Revoked 1 key',
  );
  expect(
    (await familyAt(url, key, anna.familyCode).get('/family/wall')).status,
  ).toBe(401);
});

test('known-as, unit and photo consent are set by flags, and an empty value clears the first two', async () => {
  const operator = await operatorOfMaple();
  await operator.run(
    'resident set --id anna --known-as Anni --unit East --photo-consent family-only',
  );
  await operator.run('resident set --id anna --room 3');
  expect(await operator.residents('maple')).toMatchObject([
    { knownAs: 'Anni', unit: 'East', photoConsent: 'family_only' },
  ]);
  await operator.run([
    'resident',
    'set',
    '--id',
    'anna',
    '--known-as',
    '',
    '--unit',
    '',
  ]);
  expect(await operator.residents('maple')).toMatchObject([
    { knownAs: null, unit: null, photoConsent: 'family_only' },
  ]);
});

test('a resident may have one name, and the time when they were added never moves', async () => {
  const operator = await operatorOfMaple();
  const start = new Date().toISOString();
  await operator.run(
    'resident add --setting willow --id sari --first-name Sari',
  );
  const stored = async () =>
    (await operator.stored()).residents.find(({ id }) => id === 'sari');
  const { addedAt } = await stored();
  await operator.run('resident set --id sari --room 3');
  expect(addedAt >= start).toBe(true);
  expect(await stored()).toMatchObject({ lastName: '', addedAt });
});

test('the times before a reminder and a lock outlast other changes and imports', async () => {
  const operator = await operatorOfMaple();
  await operator.run('setting set --id maple --remind-after 0');
  await operator.run('setting set --id maple --lock-after 60');
  await operator.import({ settings: [{ id: 'maple', name: 'Maple' }] });
  const { careSettings } = await operator.stored();
  expect(
    Object.fromEntries(
      careSettings.map(row => [
        row.id,
        [row.remindAfterHours, row.lockAfterMinutes],
      ]),
    ),
  ).toEqual({ maple: [0, 60], willow: [4, 5] });
});

test('resident add warns of a namesake', async () => {
  const operator = await operatorOfMaple();
  const outcome = await operator.attempt(
    'resident add --setting maple --first-name Anna --last-name Mueller',
  );
  expect(outcome).toMatchObject({
    status: 0,
    stderr: 'Warning: the resident anna is also called Anna Müller.\n',
  });
});

test('a sign-out and a new password each end the user’s sign-ins; a new name does not', async () => {
  const { operator, url, ada } = await runningMaple();
  await operator.run('user set --email ADA@example.org --name Adele');
  expect((await ada.get('/me')).body.displayName).toBe('Adele');
  await operator.run('user set --email ada@example.org --sign-out');
  expect((await ada.get('/me')).status).toBe(401);

  const again = await signInWith(url, ADMIN.email, 'maple');
  const password = ` ${randomUUID()} `;
  await operator.run(
    'user set --email ada@example.org --new-email adele@example.org --new-password',
    `${password}\r\n`,
  );
  expect((await again.get('/me')).status).toBe(401);
  expect(
    (await signInWith(url, 'adele@example.org', 'maple', password)).userId,
  ).toBe('ada');
});

test('a new address ends the reset links that went to the old one', async () => {
  const operator = await operatorOfMaple();
  const url = await serveInProcess(operator.storage);
  await new HttpCaller(url).post('/auth/forgot-password', {
    email: ADMIN.email,
  });
  const links = async () => (await operator.stored()).resetLinks;
  await eventually(async () => (await links()).length > 0);
  await operator.run('user set --email ada@example.org --name Adele');
  expect(await links()).toHaveLength(1);
  await operator.run(
    'user set --email ada@example.org --new-email adele@example.org',
  );
  expect(await links()).toEqual([]);
});

test('member set leaves other memberships alone, and warns only when the last administrator goes', async () => {
  const { operator, ada } = await runningMaple();
  await operator.run(
    'user add --email ben@example.org --name Ben --no-password',
  );
  await operator.run(
    'member set --email ben@example.org --setting maple --role admin',
  );
  await operator.run(
    'member set --email ada@example.org --setting willow --role regular',
  );
  const first = await operator.attempt(
    'member set --email ada@example.org --setting maple --status deactivated',
  );
  expect(first).toMatchObject({ status: 0, stderr: '' });
  expect((await ada.get('/me')).body.memberships).toMatchObject([
    { settingId: 'willow' },
  ]);
  const last = await operator.attempt(
    'member set --email ben@example.org --setting maple --role regular',
  );
  expect(last).toMatchObject({
    status: 0,
    stderr: expect.stringContaining('maple has no administrator'),
  });
});

test('messages history tells who did what, and stored text cannot steer the terminal', async () => {
  const { operator, url, ada } = await runningMaple();
  await operator.run(
    'user add --email rita@example.org --name Rita --id rita',
    PASSWORD,
  );
  await operator.run(
    'member set --email rita@example.org --setting maple --role regular',
  );
  const rita = await signInWith(url, 'rita@example.org', 'maple');
  const { id } = await rita.send({ text: 'One\n\u001b[2J\u009b\u202etwo' });
  await ada.edit(id, { text: 'Calm' });
  await ada.approve(id);
  await ada.remove(id);
  const lines = (await operator.run(`messages history ${id}`))
    .trim()
    .split('\n');
  expect(lines.map(line => line.split(/ {2,}/).slice(1))).toEqual([
    ['submitted', 'Rita (rita)'],
    [
      'edited',
      'Ada Example (ada)',
      'text before: "One\\n\\u001b[2J\\u009b\\u202etwo"',
    ],
    ['approved', 'Ada Example (ada)'],
    ['removed', 'Ada Example (ada)'],
  ]);
});

test('a failure names its cause and changes nothing', async () => {
  const operator = await operatorOfMaple();
  operator.file('notes.jpg', 'Not a picture');
  operator.file('face.png', await plainPicture().png().toBuffer());
  const failures: [string, RegExp, string?][] = [
    ['setting add --id maple --name Other', /--id: "maple" exists already/],
    ['setting add --id elm', /required option '--name/],
    ['setting set --id maple', /at least one thing to change/],
    [
      'setting set --id elm --name Elm',
      /no setting "elm". The settings are: maple, willow/,
    ],
    [
      'user add --email Ada@example.org --name Other',
      /--email: .* already belongs/,
      PASSWORD,
    ],
    [
      'user add --email ben@example.org --name Ben --id ada',
      /--id: "ada" exists already/,
      PASSWORD,
    ],
    [
      'user add --email ben@example.org --name Ben',
      /^Password: must have at least 10 characters.$/,
      'short',
    ],
    [
      'user add --email ben@example.org --name Ben',
      /No password came on standard input/,
    ],
    [
      'user add --email ben@example.org --name Ben --password x',
      /unknown option '--password'/,
    ],
    [
      'user set --email ben@example.org --sign-out',
      /no user with the e-mail address/,
    ],
    [
      'member set --email ada@example.org --setting willow --status active',
      /--role: a new member needs one/,
    ],
    [
      'member set --email ada@example.org --setting maple --role boss',
      /admin, regular, contributor/,
    ],
    [
      'resident add --setting maple --id anna --first-name A --last-name B',
      /--id: "anna" exists already/,
    ],
    [
      'resident add --setting maple --room 3',
      /needs a first name or a last name/,
    ],
    ['resident set --id anna --photo-consent some', /all, family-only, none/],
    [
      'resident set --id anna --new-code --family-code ABCD2345',
      /cannot be used with/,
    ],
    ['setting set --id maple --remind-after 1.5', /a whole number/],
    ['setting set --id maple --lock-after 0', /from 1 to 60/],
    ['setting set --id maple --lock-after 61', /from 1 to 60/],
    ['resident set --id bert --room 3', /no resident "bert"/],
    [
      'resident set --id anna --room 3 --photo notes.jpg',
      /--photo: .*notes.jpg is not a whole/,
    ],
    [
      'resident set --id anna --birth-date 1.3.1938 --photo face.png',
      /^--birth-date: must be a day/,
    ],
    ['residents list --setting elm', /no setting "elm"/],
    ['feed-key create --setting elm', /no setting "elm"/],
    [`messages history ${randomUUID()}`, /no message/],
  ];
  for (const [command, cause, input] of failures)
    expect(await operator.refusal(command, input)).toMatch(cause);
});

test('of several commands that add one id at once, one succeeds', async () => {
  const operator = await newOperator();
  const outcomes = await Promise.all(
    ['A', 'B', 'C', 'D'].map(name =>
      operator.attemptAsProcess(`setting add --id elm --name ${name}`),
    ),
  );
  expect(outcomes.map(({ stderr }) => stderr.slice(0, 18)).sort()).toEqual([
    '',
    ...Array(3).fill('--id: "elm" exists'),
  ]);
});

test('the built program reads its standard input, and answers with its output and exit status', async () => {
  const operator = await operatorOfMaple();
  const add = 'user add --email ben@example.org --name Ben --id ben';
  expect(await operator.attemptAsProcess(add, PASSWORD)).toEqual({
    status: 0,
    stdout: expect.stringContaining('Added the user ben@example.org'),
    stderr: '',
  });
  for (const failing of [add, 'user add'])
    expect(await operator.attemptAsProcess(failing, PASSWORD)).toEqual({
      status: 1,
      stdout: '',
      stderr: expect.stringMatching(/exists already|required option/),
    });
});
