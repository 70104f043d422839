import { ERROR_STATUS, type ErrorCode } from '@care/contract';
import { existsSync, readdirSync } from 'node:fs';
import type { ServerConfig } from '../../src/config/server-config';
import type { StaffCaller } from './caller';
import { killServerProcesses } from './server-process';
import { STAFF, startStandIn, type StandIn } from './stand-in';
import { freshStorage, type TestStorage } from './test-storage';

/** The stand-in, and each of the fixed users signed in: to Maple, except for Willow's administrator. */
export type Home = { standIn: StandIn } & Record<
  keyof typeof STAFF,
  StaffCaller
>;

/** One server for the file, reset before each test. The fields are there once a test runs. */
export function homeForEachTest(settings?: () => Partial<ServerConfig>): Home {
  const home = {} as Home;
  beforeAll(async () => {
    home.standIn = await startStandIn(settings?.());
  });
  beforeEach(async () => {
    await home.standIn.reset();
    await Promise.all(
      Object.entries(STAFF).map(async ([name, user]) => {
        const settingId = user === STAFF.willowAdmin ? 'willow' : 'maple';
        const caller = await home.standIn.signIn(user, settingId);
        Object.assign(home, { [name]: caller });
      }),
    );
  });
  afterAll(() => home.standIn.stop());
  return home;
}

/** For `toMatchObject` on a reply. */
export const refused = (code: ErrorCode) => ({
  status: ERROR_STATUS[code],
  body: { code, message: expect.any(String) },
});

export const invalid = (field: string) => ({
  status: 400,
  body: { code: 'invalid', field, message: expect.stringContaining(field) },
});

export const idsOf = (items: { id: string }[]): string[] =>
  items.map(item => item.id);

/** Empty storage for each test, for servers that run as processes. They are killed when it ends. */
export function storageForEachTest(): TestStorage {
  const storage = {} as TestStorage;
  beforeEach(async () => {
    Object.assign(storage, await freshStorage());
  });
  afterEach(async () => {
    await killServerProcesses();
    await storage.remove();
  });
  return storage;
}

export const statusesOf = (replies: { status: number }[]): number[] =>
  replies.map(reply => reply.status).sort();

/** Starts `count` calls at the same moment. */
export const atOnce = <Result>(
  count: number,
  call: (index: number) => Promise<Result>,
): Promise<Result[]> =>
  Promise.all(Array.from({ length: count }, (_, index) => call(index)));

/** The names of all files below a folder, which need not exist. */
export const filesIn = (folder: string): string[] =>
  existsSync(folder)
    ? readdirSync(folder, { recursive: true, withFileTypes: true })
        .filter(entry => entry.isFile())
        .map(entry => entry.name)
    : [];
