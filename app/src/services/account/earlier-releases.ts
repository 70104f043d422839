// Releases 1.0.0 and 1.1.0 had one account and one record of tokens for the whole phone.
import * as v from 'valibot';
import type { Device } from '../device/ports';
import { ownerPrefix, removeKeys, serverPrefix } from '../storage/layout';
import { storedFormat, type FormatStep } from '../storage/stored-format';
import { signInIdOf } from './access-tokens';
import {
  accountWithoutSignIn,
  readAccounts,
  UserSchema,
  writeAccount,
} from './account-record';
import { Credentials } from './credentials';
import { noteEndedSignIn } from './ended-sign-ins';
import { valueUnlessNewer } from './newer-record';
import { openKeyStore } from './open-key';
import { preferencesAt } from './preferences';
import { listSecret, secretNameOf } from './secret-names';

const TOKENS_NAME = 'tokens';
/** Release 1.0.0 had one language for the whole phone. */
const LANGUAGE_KEY = 'care/language';

const SignedInSchema = v.object({
  owner: v.string(),
  accessToken: v.string(),
  refreshToken: v.string(),
});

/** Someone who had chosen Sign out or, with `sendOnly`, Switch user. */
const FormerSchema = v.object({
  serverUrl: v.string(),
  signInId: v.string(),
  sendOnly: v.nullable(
    v.object({
      author: v.object({ id: v.string(), displayName: v.string() }),
      sendToken: v.string(),
    }),
  ),
});

const tokensFormat = storedFormat(
  v.object({
    signedIn: v.nullable(SignedInSchema),
    former: v.array(FormerSchema),
  }),
  [signedIn => ({ signedIn, former: [] })],
);

const unchanged: FormatStep = record => record;
const userFormat = storedFormat(v.object({ user: UserSchema }), [unchanged]);

/** Stores what an earlier release left as this one would. The old records go last, so an interrupted run is repeated. */
export async function upgradeEarlierRelease(device: Device): Promise<void> {
  const { store, secrets, serverUrl, clock } = device;
  const userKey = `${serverPrefix(serverUrl)}account`;
  // Tokens that cannot be read now are tried again at the next start.
  const text = await secrets.read(TOKENS_NAME).catch(() => null);
  if (text === null) return;
  const tokens = valueUnlessNewer(tokensFormat.parse(text));
  const stored = userFormat.parse(await store.getItem(userKey));
  const user = valueUnlessNewer(stored)?.user;
  const accounts = await readAccounts(device);
  // Only an unlock under this release gives a turn above zero.
  const isUsedSince = accounts.some(({ turn }) => turn > 0);

  for (const former of isUsedSince ? [] : (tokens?.former ?? [])) {
    const { signInId, sendOnly } = former;
    if (former.serverUrl !== serverUrl) continue;
    // Without a message on this phone, there is nothing to send.
    const hasMessages = accounts.some(a => a.user.id === sendOnly?.author.id);
    if (!sendOnly || !hasMessages) {
      await noteEndedSignIn(device, signInId);
      continue;
    }
    const { id, displayName } = sendOnly.author;
    const owner = ownerPrefix(serverUrl, id);
    const credentials = new Credentials(device, owner);
    credentials.sendToken = sendOnly.sendToken;
    await listSecret(device, secretNameOf(owner));
    await credentials.storeSendToken(true);
    const account = accountWithoutSignIn(id, displayName);
    await writeAccount(device, { ...account, signInId });
  }

  const owner = user && ownerPrefix(serverUrl, user.id);
  const signedIn = tokens?.signedIn;
  if (user && signedIn && signedIn.owner === owner && !isUsedSince) {
    const key = await new Credentials(device, owner).signIn(
      signedIn.refreshToken,
      null,
    );
    const signInId = signInIdOf(signedIn.accessToken, device);
    const confirmedAt = clock.now();
    await writeAccount(device, { user, signInId, confirmedAt, turn: 0 });
    await openKeyStore(device).write({ owner, key, activeAt: null });
    const language = await store.getItem(LANGUAGE_KEY);
    if (language) await (await preferencesAt(store, owner)).set({ language });
  }

  await removeKeys(store, [userKey, LANGUAGE_KEY]);
  await secrets.clear(TOKENS_NAME);
}
