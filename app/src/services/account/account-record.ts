// What the phone knows of a person while they are locked. None of it is secret.
import { ROLES, type StaffUser } from '@care/contract';
import * as v from 'valibot';
import type { Device } from '../device/ports';
import { itemFormat } from '../outbox/item';
import {
  ACCOUNT_KEY,
  keysUnder,
  OUTBOX_AREA,
  ownerPrefix,
  ownersPrefix,
} from '../storage/layout';
import { storedFormat } from '../storage/stored-format';
import { valueUnlessNewer } from './newer-record';

export const DEFAULT_LOCK_MINUTES = 5;

/** Earlier releases lacked the optional fields. Their defaults hold until the server is next asked. */
export const UserSchema = v.object({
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
      approverNames: v.optional(v.array(v.string()), []),
      seesFamilyCodes: v.optional(v.boolean(), true),
      feedPaused: v.optional(v.boolean(), false),
      lockAfterMinutes: v.optional(v.number(), DEFAULT_LOCK_MINUTES),
    }),
  ),
}) satisfies v.GenericSchema<unknown, StaffUser>;

const AccountSchema = v.object({
  user: UserSchema,
  /** Null once the sign-in has ended. */
  signInId: v.nullable(v.string()),
  /** When the server last said that the sign-in holds. Null once that is too long ago. */
  confirmedAt: v.nullable(v.number()),
  /** Highest for whoever unlocked last. The clock can be changed, so it orders nothing. */
  turn: v.number(),
  /** Writing this is what signs a person out. All their data is then deleted, and this record last. */
  isSignedOut: v.optional(v.literal(true)),
});

export type Account = v.InferOutput<typeof AccountSchema>;

const accountFormat = storedFormat(AccountSchema);

export const writeAccount = ({ store, serverUrl }: Device, account: Account) =>
  store.setItem(
    ownerPrefix(serverUrl, account.user.id) + ACCOUNT_KEY,
    accountFormat.stringify(account),
  );

/** For someone of whom the phone knows only the name. */
export const accountWithoutSignIn = (
  id: string,
  displayName: string,
): Account => ({
  user: { id, email: '', displayName, memberships: [] },
  signInId: null,
  confirmedAt: null,
  turn: -1,
});

/** Everyone with a sign-in, a draft or an unsent message on this phone. */
export async function readAccounts(device: Device): Promise<Account[]> {
  const { store, serverUrl } = device;
  const prefix = ownersPrefix(serverUrl);
  const keys = await keysUnder(store, prefix);
  const owners = new Set(
    keys.map(key => key.slice(0, key.indexOf('/', prefix.length) + 1)),
  );

  async function accountOf(owner: string): Promise<Account | []> {
    const text = await store.getItem(owner + ACCOUNT_KEY);
    const account = valueUnlessNewer(accountFormat.parse(text));
    if (account) return account;
    for (const key of keys.filter(one => one.startsWith(owner + OUTBOX_AREA))) {
      const stored = await store.getItem(key).catch(() => null);
      const item = itemFormat.parse(stored).value;
      if (item) return accountWithoutSignIn(item.authorId, item.authorName);
    }
    return [];
  }

  return (await Promise.all([...owners].map(accountOf))).flat();
}
