import { execFile } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { signInAt } from '../../server/test/support/caller';
import type { TestUser } from '../../server/test/support/fixtures';
import {
  addFixtures,
  ServerProcess,
} from '../../server/test/support/server-process';
import {
  freshStorage,
  type TestStorage,
} from '../../server/test/support/test-storage';

const ADMIN = join(__dirname, '../../server/dist/admin.js');

/** The built server on a data folder of its own, holding the fictional people of the server's tests. */
export class Home {
  /** Its server has been stopped, so the next test cannot take it over. */
  wasStopped = false;

  private constructor(
    readonly storage: TestStorage,
    private server: ServerProcess,
  ) {}

  static async open(): Promise<Home> {
    const storage = await freshStorage('');
    await addFixtures(storage);
    return new Home(storage, await new ServerProcess(storage).ready());
  }

  get url(): string {
    return this.server.url;
  }

  /** Calls the API as this user. */
  api(user: TestUser, settingId?: string) {
    return signInAt(this.url, user, settingId);
  }

  /** Runs the operator's command line. */
  async admin(...args: string[]): Promise<void> {
    await promisify(execFile)(process.execPath, [ADMIN, ...args], {
      env: { DATA_DIR: this.storage.dataDir },
    });
  }

  async import(records: object): Promise<void> {
    const file = join(this.storage.dataDir, 'records.json');
    writeFileSync(file, JSON.stringify(records));
    await this.admin('import', file);
  }

  async stop(): Promise<void> {
    this.wasStopped = true;
    await this.server.end('SIGTERM');
  }

  /** At the same address as before. */
  async start(env = {}): Promise<void> {
    const PORT = new URL(this.url).port;
    this.server = await new ServerProcess(this.storage, {
      PORT,
      ...env,
    }).ready();
  }

  async close(): Promise<void> {
    await this.server.end('SIGKILL');
    await this.storage.remove();
  }
}
