import type { Browser } from '@playwright/test';
import type { StaffCaller } from '../../../server/test/support/caller';
import { addFixtures } from '../../../server/test/support/server-process';
import { FIXED_FONT } from '../font';
import type { Home } from '../home';
import { Phone, PHONE_SCREEN } from '../phone';
import { PASSWORD, STAFF } from '../test';
import { controlNames, FINGER_SCRIPT, tapWithGaps } from './finger';
import { fillServer, type Scene } from './scenes';

/** Tries the controls of one scene, each from the same start. */
export class Trials {
  private phone: Phone;
  private admin: StaffCaller;
  /** Nothing stored has changed since the scene was arranged. */
  private isArranged = false;
  /** The screen's text when it was opened. While that holds, the next trial can begin on it. */
  private openedAs: string | null = null;

  constructor(
    private readonly browser: Browser,
    private readonly home: Home,
    private readonly scene: Scene,
  ) {}

  async controls(): Promise<string[]> {
    await this.start();
    let [before, names]: string[][] = [[], []];
    while (names.length === 0 || names.join() !== before.join()) {
      await this.phone.page.waitForTimeout(500);
      [before, names] = [names, await controlNames(this.phone.page)];
    }
    this.openedAs = await this.screenText();
    return names;
  }

  /** What the taps have published, deleted or handed to the outbox. */
  async harmOf(name: string, gaps: number[]): Promise<string[]> {
    await this.start();
    const before = await this.stored();
    await this.phone.useFingers();
    await tapWithGaps(this.phone.page, name, gaps);
    const after = await this.stored();
    this.isArranged = JSON.stringify(after) === JSON.stringify(before);
    return [
      ...missingFrom(before.sent, after.sent),
      ...missingFrom(after.kept, before.kept).map(fact => `lost ${fact}`),
    ];
  }

  close = () => this.phone?.context.close();

  private screenText = () => this.phone.page.locator('body').innerText();

  private async start(): Promise<void> {
    if (!this.isArranged) await this.arrange();
    else if ((await this.screenText()) === this.openedAs) return;
    await this.phone.page.goto(`${this.home.url}/app/`);
    await this.phone
      .button('Settings')
      .or(this.phone.button('Someone else'))
      .waitFor();
    await this.scene.open(this.phone);
  }

  private async arrange(): Promise<void> {
    const { browser, home, scene } = this;
    await this.close();
    await addFixtures(home.storage);
    await fillServer(home);
    this.admin = await home.api(STAFF.secondAdmin);

    const context = await browser.newContext({
      ...PHONE_SCREEN,
      serviceWorkers: 'block',
    });
    await context.addInitScript(`${FINGER_SCRIPT};${FIXED_FONT}`);
    this.phone = await Phone.open(context, home.url);
    await this.phone.signIn((scene.user ?? STAFF.admin).email, PASSWORD);
    await this.phone.button('Settings').waitFor();
    // What is published stays in the outbox, to be found there.
    await this.phone.setNetwork('cellular');
    await scene.arrange?.(this.phone, home);
    if (scene.height)
      await this.phone.page.setViewportSize({
        width: 390,
        height: scene.height,
      });
    this.isArranged = true;
  }

  private async stored() {
    const messages = [
      ...(await this.admin.readAll('/messages?view=review', 'after')),
      ...(await this.admin.readAll('/messages?view=handled')),
    ];
    const entries = (
      await this.phone.page.evaluate(() => Object.entries(localStorage))
    )
      .filter(([key]) => !key.includes('/cache/'))
      // The open key's record notes the time of the last touch.
      .map(([key, value]) => [key, key.endsWith('open-key') ? '' : value])
      .sort();
    const items = entries
      .filter(([key]) => key.includes('/outbox/'))
      .map(([, record]) => JSON.parse(record));

    return {
      entries,
      sent: [
        ...messages.map(
          ({ status, version, text }) =>
            `${status} in version ${version}: ${text}`,
        ),
        ...items
          .filter(({ status }) => status === 'queued')
          .map(({ content }) => `queued: ${content.text}`),
      ],
      kept: items.flatMap(({ content: { text, photos } }) => [
        text,
        ...photos
          .flatMap(photo => photo.madeFrom?.photos ?? photo)
          .map((_, index) => `photo ${index + 1} of ${text}`),
      ]),
    };
  }
}

export const missingFrom = (facts: string[], wanted: string[]): string[] =>
  wanted.filter(fact => !facts.includes(fact));
