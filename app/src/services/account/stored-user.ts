import { ROLES, type StaffUser } from '@care/contract';
import * as v from 'valibot';
import type { Device } from '../device/ports';
import { serverPrefix } from '../storage/layout';
import { storedFormat, type FormatStep } from '../storage/stored-format';
import { valueUnlessNewer } from './newer-record';

const UserSchema = v.object({
  id: v.string(),
  email: v.string(),
  displayName: v.string(),
  memberships: v.array(
    v.object({
      userId: v.string(),
      settingId: v.string(),
      settingName: v.string(),
      role: v.picklist(ROLES),
      active: v.boolean(),
      pendingCount: v.number(),
      unseenRejections: v.number(),
      unseenRemovals: v.optional(v.number(), 0),
      lockAfterMinutes: v.optional(v.number(), 5),
      approverNames: v.array(v.string()),
      seesFamilyCodes: v.boolean(),
      feedPaused: v.boolean(),
    }),
  ),
}) satisfies v.GenericSchema<unknown, StaffUser>;

const Format1User = v.looseObject({
  memberships: v.array(v.looseObject({})),
});

/** These values hold until the server is next asked. A roster cached in format 1's time has no code that was withheld. */
const toFormat2: FormatStep = stored => {
  const user = v.parse(Format1User, stored.user);
  const memberships = user.memberships.map(membership => ({
    ...membership,
    approverNames: [],
    seesFamilyCodes: true,
    feedPaused: false,
  }));
  return { user: { ...user, memberships } };
};

const accountFormat = storedFormat(v.object({ user: UserSchema }), [toFormat2]);

/** Who is signed in on this device, so that the app opens without a network. */
export function storedUser({ store, serverUrl }: Device) {
  const key = `${serverPrefix(serverUrl)}account`;
  return {
    async read(): Promise<StaffUser | null> {
      const record = accountFormat.parse(await store.getItem(key));
      return valueUnlessNewer(record)?.user ?? null;
    },
    write: (user: StaffUser) =>
      store.setItem(key, accountFormat.stringify({ user })),
    clear: () => store.multiRemove([key]),
  };
}
