import { spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { closeSync, openSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { openDatabase } from '../../src/database/open-database';
import { resetToFixtures } from './fixtures';
import type { TestStorage } from './test-storage';
import { eventually } from './waiting';

const MAIN = join(__dirname, '../../dist/main.js');

const running = new Set<ServerProcess>();

/** The built server as a process of its own. It logs to a file in its DATA_DIR. */
export class ServerProcess {
  /** Set by `ready`. */
  url = '';
  stderr = '';
  /** The exit code, or null after a signal. */
  readonly ended: Promise<number | null>;
  private readonly child: ChildProcess;
  private readonly logFile: string;

  constructor(storage: TestStorage, env: Record<string, string> = {}) {
    this.logFile = join(storage.dataDir, `${randomUUID()}.log`);
    const log = openSync(this.logFile, 'w');
    this.child = spawn(process.execPath, [MAIN], {
      stdio: ['ignore', log, 'pipe'],
      env: {
        PORT: '0',
        DATA_DIR: storage.dataDir,
        DATABASE_URL: storage.databaseUrl ?? '',
        ...env,
      },
    });
    closeSync(log);
    running.add(this);
    this.child.stderr?.on('data', text => (this.stderr += text));
    this.ended = once(this.child, 'close').then(([code]) => {
      running.delete(this);
      return code;
    });
  }

  get pid(): number {
    return this.child.pid as number;
  }

  get logLines(): Record<string, unknown>[] {
    const lines = readFileSync(this.logFile, 'utf8').split('\n').slice(0, -1);
    return lines.map(line => JSON.parse(line));
  }

  async ready(): Promise<this> {
    const { url } = await eventually(() => {
      if (!running.has(this)) throw new Error(`No start: ${this.stderr}`);
      return this.logLines.find(line => line.msg === 'Listening');
    });
    this.url = String(url);
    return this;
  }

  end(signal: 'SIGTERM' | 'SIGKILL'): Promise<number | null> {
    this.child.kill(signal);
    return this.ended;
  }
}

export async function killServerProcesses(): Promise<void> {
  await Promise.all([...running].map(server => server.end('SIGKILL')));
}

export async function addFixtures(storage: TestStorage): Promise<void> {
  const database = await openDatabase(storage);
  await resetToFixtures(database);
  await database.close();
}
