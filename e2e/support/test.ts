import {
  test as base,
  expect,
  type BrowserContextOptions,
} from '@playwright/test';
import { PASSWORD, type TestUser } from '../../server/test/support/fixtures';
import { addFixtures } from '../../server/test/support/server-process';
import { FIXED_FONT } from './font';
import { Home } from './home';
import { Phone, PHONE_SCREEN } from './phone';

export { expect };
export {
  PASSWORD,
  RESIDENTS,
  SETTINGS,
  STAFF,
} from '../../server/test/support/fixtures';

interface Fixtures {
  home: Home;
  /** A new browser at phone size, signed in if a user is given. */
  phoneOf(
    user: TestUser | null,
    options?: BrowserContextOptions,
  ): Promise<Phone>;
}

/** Every test also fails if the app throws, or asks any host but ours for anything. */
export const test = base.extend<Fixtures, { spare: { home?: Home } }>({
  // Starting a server takes as long as a short test, so each worker keeps one.
  spare: [
    async ({ browser: _ }, provide) => {
      const spare: { home?: Home } = {};
      await provide(spare);
      await spare.home?.close();
    },
    { scope: 'worker' },
  ],

  home: async ({ spare }, provide) => {
    if (spare.home) await addFixtures(spare.home.storage);
    const home = (spare.home ??= await Home.open());
    await provide(home);
    if (!home.wasStopped) return;
    spare.home = undefined;
    await home.close();
  },

  phoneOf: async ({ browser, home }, provide) => {
    const phones: Phone[] = [];
    const faults: string[] = [];

    await provide(async (user, options) => {
      const context = await browser.newContext({ ...PHONE_SCREEN, ...options });
      await context.addInitScript(FIXED_FONT);
      context.on('weberror', error => faults.push(String(error.error().stack)));
      context.on('console', message => {
        // A request that the page's own policy blocks is never made.
        if (message.text().includes('Content Security Policy'))
          faults.push(message.text());
      });
      context.on('request', request => {
        const { origin, protocol } = new URL(request.url());
        if (protocol !== 'data:' && origin !== home.url)
          faults.push(request.url());
      });
      const phone = await Phone.open(context, home.url);
      phones.push(phone);
      if (user) {
        await phone.signIn(user.email, PASSWORD);
        await expect(phone.button('Settings')).toBeVisible();
      }
      return phone;
    });

    for (const phone of phones) await phone.context.close();
    expect(faults).toEqual([]);
  },
});
