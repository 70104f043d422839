// Runs commands and the server as an operator does, on storage of the test's own.
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { openDatabase } from '../../src/database/open-database';
import { bodyOf, HttpCaller, StaffCaller } from '../support/caller';
import { PASSWORD } from '../support/fixtures';
import { killServerProcesses, ServerProcess } from '../support/server-process';
import { freshStorage, type TestStorage } from '../support/test-storage';
import { runInProcess } from './in-process';

// The first day may have to build the app.
jest.setTimeout(600_000);

export const ROOT = join(__dirname, '..', '..', '..');
export const built = (program: string) =>
  join(ROOT, 'server', 'dist', `${program}.js`);

/** The code blocks in one language under a heading of a page in docs/. */
export function docBlocks(page: string, heading: string, language: string) {
  const sections = readFileSync(join(ROOT, 'docs', page), 'utf8').split(
    /^## /m,
  );
  const section = sections.find(part => part.startsWith(`${heading}\n`));
  const blocks = section.matchAll(
    new RegExp('^```' + language + '\n([^]*?)^```', 'gm'),
  );
  return [...blocks].map(block => block[1]);
}

export async function outcomeOf(child: ChildProcess, input = '') {
  child.stdin.on('error', () => {}).end(input);
  const [stdout, stderr, [status]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return { status, stdout, stderr };
}

/** Resolves with all that the process has printed, once that matches. */
export function printedBy(child: ChildProcess, pattern: RegExp) {
  let output = '';
  return new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', chunk => {
        output += chunk;
        if (pattern.test(output)) resolve(output);
      });
    child.on('close', () => reject(new Error(`It ended with: ${output}`)));
  });
}

export async function stopProcess(child: ChildProcess) {
  if (child.exitCode !== null || child.signalCode !== null) return;
  child.kill();
  await once(child, 'close');
}

export async function signInWith(
  url: string,
  email: string,
  settingId: string,
  password: string = PASSWORD,
) {
  const reply = bodyOf(
    await new HttpCaller(url).post('/auth/sign-in', { email, password }),
  );
  return new StaffCaller(url, reply.user.id, settingId, reply);
}

export const familyAt = (url: string, key: string, code: string) =>
  new HttpCaller(url, {
    Authorization: `Bearer ${key.trim()}`,
    'X-Family-Code': code,
  });

const argumentsOf = (command: string | string[]) =>
  typeof command === 'string' ? command.split(' ') : command;

const TABLES = [
  'careSettings',
  'users',
  'memberships',
  'residents',
  'families',
  'messages',
  'photos',
  'feedKeys',
  'marks',
  'resetLinks',
] as const;

export class Operator {
  /** Where commands are typed and their files lie. */
  readonly folder = mkdtempSync(join(tmpdir(), 'care-operator-'));
  private readonly processes: ChildProcess[] = [];

  constructor(readonly storage: TestStorage) {}

  get env() {
    return {
      PATH: process.env.PATH,
      HOME: process.env.HOME,
      PORT: '0',
      DATA_DIR: this.storage.dataDir,
      DATABASE_URL: this.storage.databaseUrl ?? '',
    };
  }

  /** Returns the file's name. Anything but text or bytes is written as JSON. */
  file(name: string, content: unknown) {
    const isRaw = typeof content === 'string' || Buffer.isBuffer(content);
    writeFileSync(
      join(this.folder, name),
      isRaw ? content : JSON.stringify(content),
    );
    return name;
  }

  /** Ends with the test. */
  start(command: string, args: string[], options = {}) {
    const child = spawn(command, args, {
      cwd: this.folder,
      env: this.env,
      ...options,
    });
    this.processes.push(child);
    return child;
  }

  /** Runs a command in this process, after any that is still running. A string is split at its spaces. */
  attempt(command: string | string[], input?: string) {
    return runInProcess(
      argumentsOf(command),
      { ...this.env, INIT_CWD: this.folder },
      input,
    );
  }

  /** Runs the built program, for a test of commands that overlap or of the process itself. */
  attemptAsProcess(command: string | string[], input?: string) {
    return outcomeOf(
      this.start(process.execPath, [built('admin'), ...argumentsOf(command)]),
      input,
    );
  }

  /** Expects success, and returns the standard output. */
  async run(command: string | string[], input?: string) {
    const { status, stdout, stderr } = await this.attempt(command, input);
    if (status !== 0) throw new Error(`${command} failed: ${stderr}`);
    return stdout;
  }

  /** Expects a failure that prints no result and no stack and changes nothing, and returns its message. */
  async refusal(command: string | string[], input?: string) {
    const before = await this.stored();
    const { status, stdout, stderr } = await this.attempt(command, input);
    expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
    expect(stderr).not.toMatch(/^\s+at /m);
    expect(await this.stored()).toEqual(before);
    return stderr.trim();
  }

  import(records: object) {
    return this.run(['import', this.file('records.json', records)]);
  }

  async residents(settingId: string) {
    return JSON.parse(
      await this.run(`residents list --setting ${settingId} --json`),
    );
  }

  /** Starts the real server and returns its address. */
  async serve() {
    return (await new ServerProcess(this.storage).ready()).url;
  }

  /** Every row that a command could change. */
  async stored() {
    const database = await openDatabase(this.storage);
    const rows = {};
    for (const table of TABLES)
      rows[table] = await database.read.selectFrom(table).selectAll().execute();
    await database.close();
    return rows as Record<(typeof TABLES)[number], any[]>;
  }

  async leave() {
    await Promise.all(this.processes.map(stopProcess));
    rmSync(this.folder, { recursive: true, force: true });
    await this.storage.remove();
  }
}

const operators: Operator[] = [];
afterEach(async () => {
  await killServerProcesses();
  await Promise.all(operators.splice(0).map(operator => operator.leave()));
});

/** An operator with an empty installation, which goes when the test ends. */
export async function newOperator() {
  const operator = new Operator(await freshStorage());
  operators.push(operator);
  return operator;
}
