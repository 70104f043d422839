import { writeFileSync } from 'node:fs';
import { Home } from './support/home';
import { test as base } from '@playwright/test';
import {
  coloursAt,
  newestWallPhotos,
  plainPhotos,
  QUADRANTS,
} from './support/photos';
import { expect, PASSWORD, RESIDENTS, STAFF } from './support/test';
import { hasWebKit, WebKitPhone } from './support/webkit';

const test = base.extend<{ home: Home; phone: WebKitPhone }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  home: async ({}, provide) => {
    const home = await Home.open();
    await provide(home);
    await home.close();
  },
  phone: async ({ home }, provide, info) => {
    const phone = await WebKitPhone.open(home.url);
    await provide(phone);
    writeFileSync(
      info.outputPath('last.png'),
      await phone.browser.takeScreenshot(),
      'base64',
    );
    await phone.close();
  },
});

test.skip(!hasWebKit, 'Install webkit2gtk-driver, xvfb and dbus-x11 to run it');
test.describe.configure({ mode: 'default', timeout: 240_000 });

test('in WebKit, a contributor’s collage goes through approval to the wall', async ({
  home,
  phone,
}) => {
  await phone.signIn(STAFF.contributor.email, PASSWORD);
  await phone.tap('Message to all');
  await phone.fill('Message', 'Four colours');
  await phone.pick(
    'Gallery',
    await plainPhotos('red', 'green', 'blue', 'yellow'),
  );
  await phone.control('Photo 4');
  await phone.tap('Collage');
  await phone.tap('Use collage');
  await phone.control('Photo 1, collage');
  await phone.tap('Submit for approval');
  await phone.see('Sent for approval');

  await phone.tap('Settings');
  await phone.tap('Switch user');
  await phone.tap('Someone else');
  await phone.signIn(STAFF.admin.email, PASSWORD);
  await phone.tap('Pending');
  await phone.tap('Approve');
  await phone.see('Published');
  await phone.tap('Back');
  await phone.tap('Community wall');
  await phone.see('Four colours');

  const [collage, ...others] = await newestWallPhotos(
    await home.api(STAFF.admin),
  );
  expect(others).toEqual([]);
  expect(await coloursAt(collage.jpeg, QUADRANTS)).toEqual([
    'red',
    'green',
    'blue',
    'yellow',
  ]);
});

test('in WebKit, a photo written offline is sent later, after a warning that Safari may delete it', async ({
  home,
  phone,
}) => {
  await phone.signIn(STAFF.admin.email, PASSWORD);
  await phone.tap('Message to all');
  await home.stop();
  await phone.pick('Gallery', await plainPhotos('blue'));
  await phone.control('Photo 1');
  await phone.tap('Publish');
  await phone.see('Saved — will send when the server answers');
  await phone.see('Safari deletes what is unsent');

  // Leaving the page shows that the photo is in storage, and not only in memory.
  await phone.browser.get('about:blank');
  await home.start();
  await phone.browser.get(home.url);
  await phone.see('Published');
  const [photo] = await newestWallPhotos(await home.api(STAFF.admin));
  expect(await coloursAt(photo.jpeg, [[0.5, 0.5]])).toEqual(['blue']);
});

test('in WebKit, Copy fills the clipboard although the server is asked first', async ({
  phone,
}) => {
  await phone.signIn(STAFF.regular.email, PASSWORD);
  await phone.tap('Residents');
  await phone.tap('Anna Sample');
  await phone.see(RESIDENTS.anna.familyCode);
  await phone.tap('Copy');
  await phone.see('Code copied');
  await phone.tap('Back');
  expect(await phone.pasteInto('Search residents')).toBe(
    RESIDENTS.anna.familyCode,
  );
});
