import { ROLES, type StaffUser } from '@care/contract';
import * as v from 'valibot';
import { parseJson } from '../../utils/json';
import type { Device } from '../device/ports';
import { serverPrefix } from '../storage-layout';

const StoredUserSchema = v.object({
  format: v.literal(1),
  user: v.object({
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
      }),
    ),
  }),
});

/** Who is signed in on this device, so that the app opens without a network. */
export function storedUser({ store, serverUrl }: Device) {
  const key = `${serverPrefix(serverUrl)}account`;
  return {
    async read(): Promise<StaffUser | null> {
      const stored = parseJson(await store.getItem(key));
      return v.is(StoredUserSchema, stored) ? stored.user : null;
    },
    write: (user: StaffUser) =>
      store.setItem(key, JSON.stringify({ format: 1, user })),
    clear: () => store.multiRemove([key]),
  };
}
