import { appendFileSync, cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { coloursAt, newestWallPhotos, plainPhotos } from './support/photos';
import { expect, STAFF, test } from './support/test';

test('it can go on the home screen and open without browser bars', async ({
  phoneOf,
}) => {
  const { page, context } = await phoneOf(null);
  const devtools = await context.newCDPSession(page);
  const { url, errors, data } = await devtools.send('Page.getAppManifest');
  const manifest = JSON.parse(data);
  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({ display: 'standalone', start_url: './' });

  const apple = await page
    .locator('link[rel=apple-touch-icon]')
    .getAttribute('href');
  for (const { src, sizes } of [
    ...manifest.icons,
    { src: apple, sizes: '180x180' },
  ]) {
    const icon = await context.request.get(new URL(src, url).href);
    const { width, height } = await sharp(await icon.body()).metadata();
    expect(`${width}x${height}`).toBe(sizes);
  }
});

test('its icon font is loaded', async ({ phoneOf }) => {
  const { page } = await phoneOf(null);
  await expect
    .poll(() =>
      page.evaluate(() =>
        [...document.fonts]
          .filter(({ family }) => family.includes('Icons'))
          .map(({ status }) => status),
      ),
    )
    .toEqual(['loaded']);
});

test('when its code fails at start, the page says so', async ({
  browser,
  home,
}) => {
  const page = await browser.newPage();
  await page.route('**/_expo/**/*.js', route =>
    route.fulfill({
      contentType: 'text/javascript',
      body: 'throw new Error()',
    }),
  );
  await page.goto(home.url);
  await expect(page.getByRole('alert')).toContainText(
    'The app has not started',
  );

  await page.unrouteAll();
  await page.getByRole('link', { name: /^Reload/ }).click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(page.getByText('The app has not started')).toBeHidden();
  await page.close();
});

test('an open tab takes a new release, but not while someone is writing', async ({
  home,
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.admin);
  const { page } = phone;
  await phone.installed();
  await phone.write('', { photos: await plainPhotos('red') });
  await expect(phone.button('Photo 1')).toBeVisible();
  await page.evaluate('window.oldRelease = true');

  const release = mkdtempSync(join(tmpdir(), 'next-release-'));
  cpSync(join(__dirname, '../app/dist'), release, {
    recursive: true,
    filter: file => !/sw\.js\./.test(file),
  });
  appendFileSync(join(release, 'sw.js'), '// The next release');
  await home.stop();
  await home.start({ APP_DIR: release });
  await page.evaluate(`document.dispatchEvent(new Event('visibilitychange'))`);
  await expect
    .poll(() =>
      page.evaluate(
        'navigator.serviceWorker.ready.then(worker => !!worker.waiting)',
      ),
    )
    .toBe(true);
  await page.waitForTimeout(5000);
  expect(await page.evaluate('window.oldRelease')).toBe(true);

  await Promise.all([
    page.waitForEvent('load', { timeout: 60_000 }),
    phone.back(),
  ]);
  expect(await page.evaluate('window.oldRelease')).toBeUndefined();
  await phone.go('Message to all');
  await expect(phone.button('Photo 1')).toBeVisible();
  rmSync(release, { recursive: true });
});

test('a photo that release 1.0.0 stored as a File is still sent', async ({
  home,
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.admin);
  await phone.installed();
  await phone.setNetwork('none');
  await phone.send('From before the update', {
    photos: await plainPhotos('green'),
  });
  const rewritten = await phone.page.evaluate(async () => {
    const done = request =>
      new Promise(
        resolve => (request.onsuccess = () => resolve(request.result)),
      );
    const database = await done(indexedDB.open('care-outbox-photos'));
    const files = database
      .transaction('files', 'readwrite')
      .objectStore('files');
    const [key] = await done(files.getAllKeys());
    const bytes = await done(files.get(key));
    files.clear();
    return done(
      files.put(
        new File([bytes], key.split('/').at(-1), { type: 'image/jpeg' }),
        key,
      ),
    );
  });
  expect(rewritten).toMatch(/^care\/.*\.jpg$/);

  await phone.reopen();
  await phone.setNetwork('wifi');
  await expect(phone.toast).toContainText('Published');
  const [photo] = await newestWallPhotos(await home.api(STAFF.admin));
  expect(await coloursAt(photo.jpeg, [[0.5, 0.5]])).toEqual(['green']);
});
