import type { Home } from './support/home';
import type { Phone } from './support/phone';
import { plainPhotos } from './support/photos';
import { expect, RESIDENTS, SETTINGS, STAFF, test } from './support/test';

const setResident = (home: Home, id: string, ...flags: string[]) =>
  home.admin('resident', 'set', '--id', id, ...flags);

const stored = (phone: Phone) => () =>
  phone.page.evaluate('JSON.stringify(localStorage)');

/** The names in the list, in order. */
const listed = (phone: Phone) => phone.text(/^\w+ Sample( \(\w+\))?$/);

test('offline after a restart: search, a profile never opened, and a personal message', async ({
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.regular);
  await phone.installed();
  await phone.setNetwork('none');
  await phone.reopen();

  await phone.go('Residents');
  await expect(phone.text('Last updated')).toBeVisible();
  await phone.field('Search residents').fill('nobody');
  await expect(phone.text('No residents')).toBeVisible();
  await phone.field('Search residents').fill(' sample  BER');
  await expect(phone.text(/Sample$/)).toHaveText(['Bert Sample']);
  await phone.go('Bert Sample');
  await expect(phone.text(RESIDENTS.bert.familyCode)).toBeVisible();
  await expect(phone.text(/^Not checked since/)).toBeVisible();
  await phone.go('Write to this family');
  await phone.field('Message').fill('From the corridor');
  await phone.sendButton.click();
  await expect(phone.entry('1 unsent')).toBeVisible();
});

test('namesakes and missing families are pointed out', async ({
  home,
  phoneOf,
}) => {
  await home.admin(
    'resident',
    'add',
    '--setting',
    'maple',
    '--first-name',
    'Änna',
    '--last-name',
    'Sample',
    '--room',
    '7',
  );
  await (
    await home.api(STAFF.regular)
  ).send({ familyId: RESIDENTS.anna.familyId });
  const warning = 'Another resident has this name';
  const phone = await phoneOf(STAFF.admin);

  await phone.go('Personal message');
  await expect(phone.entry('Anna Sample')).toContainText(warning);
  await expect(phone.entry('Bert Sample')).not.toContainText(warning);
  await expect(phone.entry('Noel Sample')).toContainText('No family linked');
  await expect(phone.entry('Noel Sample')).toBeDisabled();
  await expect(phone.entry('Dora Sample')).toHaveCount(0);
  await phone.go('Anna Sample');
  await expect(phone.text(warning)).toHaveCount(1);
  await phone.back(2);
  await phone.openPending('Pending review');
  await expect(phone.card()).toContainText(warning);
});

for (const timezoneId of [
  'America/Los_Angeles',
  'Europe/Paris',
  'Pacific/Auckland',
])
  test(`a birth date is the same day in ${timezoneId}`, async ({ phoneOf }) => {
    const phone = await phoneOf(STAFF.regular, { timezoneId, locale: 'en-US' });
    await phone.go('Residents', 'Anna Sample');
    await expect(phone.text('1 March 1938')).toBeVisible();
  });

test('without a share sheet, Share copies the code', async ({ phoneOf }) => {
  const phone = await phoneOf(STAFF.contributor, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await phone.page.evaluate('delete Navigator.prototype.share');
  await phone.go('Residents', 'Anna Sample');
  await phone.tap('Share');
  await expect(phone.toast).toHaveText(/Code copied/);
  expect(await phone.page.evaluate('navigator.clipboard.readText()')).toBe(
    RESIDENTS.anna.familyCode,
  );
});

const hideCodes = (home: Home) =>
  home.admin(
    'setting',
    'set',
    '--id',
    'maple',
    '--contributor-sees-codes',
    'no',
  );

test('with the list already open, a profile shows no code that was replaced or hidden meanwhile', async ({
  home,
  phoneOf,
}) => {
  const oldCode = RESIDENTS.anna.familyCode;
  const phone = await phoneOf(STAFF.contributor);
  await phone.go('Residents');
  await expect.poll(stored(phone)).toContain(oldCode);
  await setResident(home, 'anna', '--new-code');
  const api = await home.api(STAFF.regular);
  const newCode = (await api.get('/residents/anna')).body.familyCode;

  const release = await phone.holdBack('**/residents/anna');
  await phone.go('Anna Sample');
  await expect(phone.button('Share')).toBeDisabled();
  await expect(phone.text(oldCode)).toHaveCount(0);
  release();
  await expect(phone.text(newCode)).toBeVisible();
  await expect.poll(stored(phone)).not.toContain(oldCode);

  await phone.back();
  await expect(phone.entry('Bert Sample')).toBeVisible();
  await hideCodes(home);
  await phone.go('Bert Sample');
  await expect(phone.entry('Family wall')).toBeVisible();
  await expect(phone.text('Family code')).toHaveCount(0);
  await expect.poll(stored(phone)).not.toContain(newCode);
});

test('an open profile says whether the code was used, and Copy gives none that was replaced or hidden meanwhile', async ({
  home,
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.contributor, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const clipboard = () => phone.page.evaluate('navigator.clipboard.readText()');
  await phone.route('**/residents/anna', async route => {
    const response = await route.fetch();
    const codeLastUsedAt = '2020-01-03T12:00:00.000Z';
    const json = { ...(await response.json()), codeLastUsedAt };
    await route.fulfill({ response, json });
  });
  await phone.go('Residents', 'Anna Sample');
  await expect(phone.text('Code last used: 3 January 2020')).toBeVisible();

  await phone.context.unrouteAll();
  await setResident(home, 'anna', '--family-code', 'NEWC0DE7');
  await phone.tap('Copy');
  await expect.poll(clipboard).toBe('NEWC0DE7');
  await expect(phone.text('Code not used yet')).toBeVisible();

  await phone.page.evaluate('navigator.clipboard.writeText("empty")');
  await hideCodes(home);
  await phone.tap('Copy');
  await expect(phone.text('You can no longer see this code.')).toBeVisible();
  await expect(phone.text('Family code')).toHaveCount(0);
  expect(await clipboard()).toBe('empty');
});

test('hidden codes leave the cache within one poll, on any screen, even if the roster cannot be read', async ({
  home,
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.contributor);
  await phone.installed();
  await phone.context.clock.install();
  await phone.reopen();
  await phone.go('Community wall');
  await expect(phone.text('No messages yet')).toBeVisible();
  await phone.route('**/residents', route => route.abort());
  await hideCodes(home);
  expect(await stored(phone)()).toContain(RESIDENTS.anna.familyCode);

  await phone.context.clock.fastForward(30_000);
  await expect.poll(stored(phone)).not.toContain(RESIDENTS.anna.familyCode);
  await phone.back();
  await phone.go('Residents');
  await expect(phone.entry('Anna Sample')).toBeVisible();
});

test('a search says why each row matched, and where other matches are', async ({
  home,
  phoneOf,
}) => {
  await setResident(home, 'anna', '--known-as', 'Nan', '--unit', 'Rose wing');
  await setResident(
    home,
    'bert',
    '--family-members',
    'Sue Fable',
    '--unit',
    'Oak wing',
  );
  const phone = await phoneOf(STAFF.regular);
  const search = phone.field('Search residents');
  await phone.go('Residents');

  for (const [query, name, reason] of [
    ['nan', 'Anna Sample (Nan)', 'Room 2'],
    ['Mrs Fable', 'Bert Sample', 'Relative: Sue Fable'],
    ['rose', 'Anna Sample (Nan)', 'Unit: Rose wing'],
    ['Mr Bret Sampel', 'Bert Sample', 'Near match'],
  ]) {
    await search.fill(query);
    await expect(listed(phone)).toHaveText([name]);
    await expect(phone.entry(name)).toContainText(reason);
  }

  await search.fill('dora');
  await phone.tap('1 match under Deactivated');
  await expect(listed(phone)).toHaveText(['Dora Sample']);

  await phone.back();
  await phone.go('Personal message');
  await phone.tap('Sort and filter');
  await phone.tap('Oak wing');
  await expect(listed(phone)).toHaveText(['Bert Sample']);
  await search.fill('anna');
  await phone.tap('1 match in another unit');
  await phone.go('Anna Sample (Nan)');
  await expect(phone.text('Anna Sample (Nan) · Room 2')).toBeVisible();
});

test('photo consent shows in the profile and the picker, and the composer says who must not be in a photo', async ({
  home,
  phoneOf,
}) => {
  await setResident(home, 'anna', '--photo-consent', 'family-only');
  await setResident(home, 'bert', '--photo-consent', 'none');
  const phone = await phoneOf(STAFF.regular);
  await phone.go('Residents');
  await expect(phone.entry('Bert Sample')).toContainText('No photos');
  await phone.go('Bert Sample');
  await expect(phone.text(/^No photos, since \d+ \w+$/)).toBeVisible();
  await phone.back(2);

  await phone.go('Personal message');
  await expect(phone.entry('Anna Sample')).toContainText(
    'Photos for own family only',
  );
  await phone.go('Anna Sample');
  await phone.pick('Gallery', await plainPhotos('red'));
  await phone.tap('1 resident must not be in photos');
  await expect(phone.text('Room 10 · No photos')).toBeVisible();
});

test('the dashboard leads to the families without news, until there are none', async ({
  home,
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.admin);
  const card = phone.page.getByRole('button', {
    name: /no personal message for 14 days/,
  });
  await expect(card).toContainText('2 families have had');

  await phone.setNetwork('cellular');
  await (
    await home.api(STAFF.regular)
  ).send({ familyId: RESIDENTS.bert.familyId });
  await card.click();
  await expect(phone.entry('Bert Sample')).toContainText(
    'A message awaits review',
  );
  await phone.go('Anna Sample');
  await phone.field('Message').fill('Anna won at bingo');
  await phone.sendButton.click();
  await card.click();
  await expect(phone.entry('Anna Sample')).toContainText('A message is queued');

  await phone.setNetwork('wifi');
  await expect(listed(phone)).toHaveText(['Bert Sample']);
  await phone.back();
  await expect(card).toContainText('1 family has had');

  await phone.go('Residents');
  await expect(phone.entry('Anna Sample')).toContainText(
    /Last message (just now|\d min ago)/,
  );
  await phone.tap('Sort and filter');
  await phone.tap('Longest without news');
  await expect(listed(phone)).toHaveText([
    'Bert Sample',
    'Anna Sample',
    'Noel Sample',
  ]);
  await phone.back();

  await phone.openPending('Pending review');
  await phone.tap('Approve');
  await expect(phone.card()).toHaveCount(0);
  await phone.back();
  await expect(phone.entry('Message to all')).toBeVisible();
  await expect(card).toHaveCount(0);
});

test('an open dashboard follows a colleague’s message within one poll', async ({
  home,
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.regular);
  await phone.installed();
  await phone.context.clock.install();
  await phone.reopen();
  await expect(phone.text(/^2 families have had/)).toBeVisible();
  await (
    await home.api(STAFF.admin)
  ).send({ familyId: RESIDENTS.bert.familyId });
  await phone.context.clock.fastForward(30_000);
  await expect(phone.text(/^1 family has had/)).toBeVisible();
});

test('the roster of a setting that was never opened is there offline', async ({
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.inBoth);
  await phone.go(SETTINGS.maple.name);
  await expect.poll(stored(phone)).toContain(RESIDENTS.inWillow.familyCode);
  await phone.installed();
  await phone.setNetwork('none');
  await phone.reopen();
  await phone.switchSetting(SETTINGS.willow.name);
  await phone.go('Residents');
  await expect(listed(phone)).toHaveText(['Wilma Sample']);
});

test('a row that a refresh moves stays the same resident under the finger', async ({
  home,
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.regular);
  await phone.installed();
  await setResident(home, 'anna', '--status', 'deactivated');
  const release = await phone.holdBack('**/residents');
  await phone.go('Personal message');
  const row = await phone.entry('Bert Sample').elementHandle();
  await expect(phone.entry('Anna Sample')).toBeVisible();
  release();
  await expect(phone.entry('Anna Sample')).toHaveCount(0);
  expect(await row.textContent()).toContain('Bert Sample');
});

test('administrators alone are told while the family feed is paused', async ({
  home,
  phoneOf,
}) => {
  const notice = /^Families see no messages/;
  await home.stop();
  await home.admin('after-restore');
  await home.start();
  await expect((await phoneOf(STAFF.regular)).text(notice)).toHaveCount(0);
  const phone = await phoneOf(STAFF.admin);
  await expect(phone.text(notice)).toBeVisible();

  await home.admin('feed', 'resume');
  await phone.go('Residents');
  await phone.back();
  await expect(phone.entry('Message to all')).toBeVisible();
  await expect(phone.text(notice)).toHaveCount(0);
});
