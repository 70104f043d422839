// Debian's WebKitGTK, an open-source build of Safari's engine, in a private window.
import { spawn, type ChildProcess } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from '@playwright/test';
import { Builder, By, Key, until } from 'selenium-webdriver';
import { freePort } from '../../server/test/support/waiting';
import type { PhotoFile } from './phone';

const DRIVER = '/usr/bin/WebKitWebDriver';
const TIME_LIMIT = 60_000;
/** Longer than a control that has just appeared ignores taps. */
const READING_TIME = 900;

export const hasWebKit = existsSync(DRIVER);

const browserProgram = () =>
  readdirSync('/usr/lib')
    .map(folder => `/usr/lib/${folder}/webkit2gtk-4.1/MiniBrowser`)
    .find(existsSync);

/** The app in WebKit, worked by what the controls are called. */
export class WebKitPhone {
  private constructor(
    readonly browser,
    private readonly driver: ChildProcess,
  ) {}

  static async open(url: string): Promise<WebKitPhone> {
    const port = await freePort();
    // In a process group of its own, so that the display and the browser end with it.
    const driver = spawn(
      'xvfb-run',
      ['-a', 'dbus-run-session', DRIVER, '--host=127.0.0.1', `--port=${port}`],
      {
        detached: true,
        stdio: 'ignore',
      },
    );
    try {
      const address = `http://127.0.0.1:${port}`;
      await expect(() => fetch(`${address}/status`)).toPass({
        timeout: TIME_LIMIT,
      });
      const browser = await new Builder()
        .usingServer(address)
        .withCapabilities({
          browserName: 'MiniBrowser',
          'webkitgtk:browserOptions': {
            binary: browserProgram(),
            args: ['--automation'],
          },
        })
        .build();
      await browser.manage().window().setRect({ width: 450, height: 900 });
      await browser.get(url);
      return new WebKitPhone(browser, driver);
    } catch (error) {
      process.kill(-driver.pid);
      throw error;
    }
  }

  async close(): Promise<void> {
    await this.browser.quit().finally(() => process.kill(-this.driver.pid));
  }

  /** Covered screens stay in the page, hidden from assistive technology. */
  private find(path: string) {
    const shown = By.xpath(`${path}[not(ancestor::*[@aria-hidden="true"])]`);
    return this.browser.wait(until.elementLocated(shown), TIME_LIMIT, path);
  }

  see(text: string) {
    return this.find(`//*[contains(text(), "${text}")]`);
  }

  /** Finds a control that is on, by how its name starts or by a line of its text. */
  control(label: string) {
    return this.find(
      `//*[@role="button" or @role="tab"][not(@aria-disabled="true")][starts-with(@aria-label, "${label}") or .//text()="${label}"]`,
    );
  }

  async tap(label: string): Promise<void> {
    await this.control(label);
    await sleep(READING_TIME);
    await (await this.control(label)).click();
  }

  async fill(label: string, text: string): Promise<void> {
    await (await this.find(`//*[@aria-label="${label}"]`)).sendKeys(text);
  }

  /** Returns what the field holds afterwards. */
  async pasteInto(label: string): Promise<string> {
    const field = await this.find(`//*[@aria-label="${label}"]`);
    await field.sendKeys(Key.chord(Key.CONTROL, 'v'));
    await sleep(READING_TIME);
    return field.getAttribute('value');
  }

  async signIn(email: string, password: string): Promise<void> {
    await this.fill('E-mail', email);
    await this.fill('Password', password);
    await this.tap('Sign in');
  }

  /** Hands the files to the picker's input, whose own dialog a test cannot work. */
  async pick(button: string, files: PhotoFile[]): Promise<void> {
    await this.browser.executeScript(
      `const files = arguments[0];
       HTMLInputElement.prototype.click = function () {
         const transfer = new DataTransfer();
         for (const [name, base64] of files)
           transfer.items.add(new File([Uint8Array.from(atob(base64), c => c.charCodeAt(0))], name));
         this.files = transfer.files;
         setTimeout(() => this.dispatchEvent(new Event('change')));
       };`,
      files.map(({ name, buffer }) => [name, buffer.toString('base64')]),
    );
    await this.tap(button);
  }
}
