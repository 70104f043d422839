import type {
  BrowserContext,
  BrowserContextOptions,
  Locator,
  Page,
} from '@playwright/test';

export const LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH,
  args: ['--disable-background-networking', '--disable-component-update'],
};

export const PHONE_SCREEN: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
};

export const PIN = '271828';

export type Network = 'wifi' | 'cellular' | 'none';

export interface PhotoFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** A desktop browser reports no connection type, so the page gets one that outlives a reload. */
const FAKE_CONNECTION = `
  const connection = Object.assign(new EventTarget(), { effectiveType: '4g', saveData: false });
  Object.defineProperty(connection, 'type', { get: () => localStorage.getItem('test-network') ?? 'wifi' });
  Object.defineProperty(navigator, 'connection', { value: connection });`;

/**
 * Tests press faster than anyone reads, so a guarded control would ignore them. Their clicks therefore
 * lose their click count, which makes them a keyboard's, until `useFingers` is called.
 */
const CLICKS_AS_KEYS = `
  addEventListener('click', click => {
    if (!window.usesFingers) Object.defineProperty(click, 'detail', { value: 0 });
  }, { capture: true });`;

const startingWith = (label: string) =>
  new RegExp(`^${label.replace(/[^\w ]/g, '\\$&')}`);

/** The app in one browser, worked the way a carer would: by what the controls are called. */
export class Phone {
  constructor(
    readonly context: BrowserContext,
    public page: Page,
    readonly serverUrl: string,
  ) {}

  static async open(
    context: BrowserContext,
    serverUrl: string,
  ): Promise<Phone> {
    await context.addInitScript(FAKE_CONNECTION + CLICKS_AS_KEYS);
    const phone = new Phone(context, await context.newPage(), serverUrl);
    await phone.page.goto(serverUrl);
    return phone;
  }

  /** Closes the page and opens the app in a new one. */
  async reopen(): Promise<void> {
    await this.page.close();
    this.page = await this.context.newPage();
    await this.page.goto(`${this.serverUrl}/app/`);
  }

  /** Resolves once the app's own files and the roster are kept for working offline. */
  async installed(): Promise<void> {
    await this.page.waitForFunction(
      () =>
        navigator.serviceWorker.controller &&
        Object.keys(localStorage).some(key => key.endsWith('/roster/')),
    );
  }

  /** From now until the page is loaded again, clicks are a finger's, which guarded controls may ignore. */
  async useFingers(on = true): Promise<void> {
    await this.page.evaluate(`window.usesFingers = ${on}`);
  }

  async setNetwork(type: Network): Promise<void> {
    await this.context.setOffline(type === 'none');
    await this.page.evaluate(`
      localStorage.setItem('test-network', '${type}');
      navigator.connection.dispatchEvent(new Event('change'));`);
  }

  /**
   * Use it in place of `context.route`. Chromium can lose a route that is added during the page's first request under a
   * new service worker, so this lets that request pass first.
   */
  async route(...args: Parameters<BrowserContext['route']>): Promise<void> {
    await this.page.evaluate(async () => {
      const { active } = await navigator.serviceWorker.ready;
      if (active?.state === 'activating')
        await new Promise(done => active.addEventListener('statechange', done));
      await fetch('/app/index.html');
    });
    await this.context.route(...args);
  }

  /** Keeps matching requests waiting until the returned function is called. */
  async holdBack(url: string): Promise<() => void> {
    let release = () => {};
    const released = new Promise<void>(resolve => (release = resolve));
    await this.route(url, route => released.then(() => route.continue()));
    return release;
  }

  button(label: string, within: Page | Locator = this.page): Locator {
    return within.getByRole('button', { name: label, exact: true });
  }

  /** A tile or row, whose name goes on after its label. */
  entry(label: string): Locator {
    return this.page.getByRole('button', { name: startingWith(label) });
  }

  tab(label: string): Locator {
    return this.page.getByRole('tab', { name: startingWith(label) });
  }

  field(label: string): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  /** Covered screens stay in the page, so only what shows counts. */
  text(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  card(hasText?: string): Locator {
    return this.page.getByRole('article').filter({ hasText });
  }

  get toast(): Locator {
    return this.page.getByRole('status');
  }

  get dialog(): Locator {
    return this.page.getByRole('dialog');
  }

  tap(label: string, within?: Locator): Promise<void> {
    return this.button(label, within).click();
  }

  /** Opens these tiles or rows, one after the other. */
  async go(...labels: string[]): Promise<void> {
    for (const label of labels) await this.entry(label).click();
  }

  /** Clicks a control and then, as a finger would, the one whose name starts with `next` as soon as that is there. */
  async tapThenAtOnce(label: string, next: string): Promise<void> {
    const second = this.page.evaluate(`(async () => {
      const find = () => [...document.querySelectorAll('button')].find(button =>
        !button.disabled && button.checkVisibility() &&
        (button.ariaLabel ?? button.textContent).startsWith(${JSON.stringify(next)}));
      await new Promise(resolve => addEventListener('click', resolve, { once: true, capture: true }));
      do await new Promise(requestAnimationFrame);
      while (!find());
      window.usesFingers = true;
      find().dispatchEvent(new MouseEvent('click', { bubbles: true, detail: 1 }));
      window.usesFingers = false;
    })()`);
    await this.go(label);
    await second;
  }

  async back(times = 1): Promise<void> {
    for (let step = 0; step < times; step++) await this.tap('Back');
  }

  async openPending(tab: string): Promise<void> {
    await this.go('Pending');
    await this.tab(tab).click();
  }

  async switchSetting(name: string): Promise<void> {
    await this.page
      .getByRole('button', { name: 'Switch care setting' })
      .click();
    await this.go(name);
  }

  async signIn(email: string, password: string): Promise<void> {
    const other = this.button('Someone else');
    await other.or(this.field('E-mail')).waitFor();
    if (await other.isVisible()) await other.click();
    await this.field('E-mail').fill(email);
    await this.field('Password').fill(password);
    await this.tap('Sign in');
  }

  async typePin(digits: string): Promise<void> {
    for (const digit of digits) await this.tap(digit);
  }

  async pick(button: string, files: PhotoFile[]): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(button);
    await (await chooser).setFiles(files);
  }

  get sendButton(): Locator {
    return this.page.getByRole('button', {
      name: /^(Publish|Submit for approval)$/,
    });
  }

  /** From the dashboard into the composer: to one resident's family, or to all. */
  async write(
    text: string,
    { to, photos }: { to?: string; photos?: PhotoFile[] } = {},
  ): Promise<void> {
    await (to ? this.go('Personal message', to) : this.go('Message to all'));
    await this.field('Message').fill(text);
    if (photos) await this.pick('Gallery', photos);
  }

  /** Writes, sends, and is back on the dashboard. */
  async send(...message: Parameters<Phone['write']>): Promise<void> {
    await this.write(...message);
    await this.sendButton.click();
    await this.entry('Message to all').waitFor();
  }
}
