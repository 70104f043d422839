import type { ErrorCode } from '@care/contract';
import { ERROR_STATUS } from '@care/contract';
import type { ServerConfig } from '../../src/config/server-config';
import type { StaffCaller } from './caller';
import { STAFF, startStandIn, type StandIn } from './stand-in';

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
