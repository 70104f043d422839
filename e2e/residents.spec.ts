import { expect, RESIDENTS, SETTINGS, STAFF, test } from './support/test';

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

test('codes withheld from contributors leave the screen and the cache at the next refresh', async ({
  home,
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.contributor);
  const stored = () => phone.page.evaluate('JSON.stringify(localStorage)');
  await expect.poll(stored).toContain(RESIDENTS.anna.familyCode);
  const profile = { description: '', visitingHours: '', familyContact: '' };
  await home.import({
    settings: [{ ...SETTINGS.maple, ...profile, contributorSeesCodes: false }],
  });

  await phone.go('Residents', 'Anna Sample');
  await expect(phone.entry('Family wall')).toBeVisible();
  await expect(phone.text('Family code')).toHaveCount(0);
  await expect.poll(stored).not.toContain(RESIDENTS.anna.familyCode);
});
