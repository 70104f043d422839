import type { MembershipTerms, SignInReply, StaffUser } from '@care/contract';
import { tolerate } from '../../utils/log';
import type { Device } from '../device/ports';
import { storageFailure } from '../failure';
import { itemFormat, type OutboxItem } from '../outbox/item';
import {
  ACCOUNT_KEY,
  keysUnder,
  OUTBOX_AREA,
  ownerPrefix,
  removeKeys,
} from '../storage/layout';
import { AccessTokens, signInIdOf } from './access-tokens';
import { writeAccount, type Account } from './account-record';
import { Credentials } from './credentials';
import { noteEndedSignIn } from './ended-sign-ins';
import { openSession, type Session } from './session';

const HOUR = 60 * 60_000;
export const OFFLINE_DAYS = 7;

export interface PersonEvents {
  /** Their drafts or messages have changed. */
  onItems(person: Person): void;
  onSignInEnded(person: Person): void;
  onAccessChanged(person: Person): void;
}

/** Someone who has used this phone: their account, their credentials and their session. */
export class Person {
  readonly id: string;
  readonly owner: string;
  readonly credentials: Credentials;
  readonly accessTokens: AccessTokens;
  /** Null until `open` has finished. */
  session: Session | null = null;
  items: readonly OutboxItem[] = [];

  private opening: Promise<Session> | null = null;

  constructor(
    private readonly device: Device,
    public account: Account,
    private readonly events: PersonEvents,
  ) {
    this.id = account.user.id;
    this.owner = ownerPrefix(device.serverUrl, this.id);
    this.credentials = new Credentials(device, this.owner);
    this.accessTokens = new AccessTokens(device, this.credentials, () =>
      events.onSignInEnded(this),
    );
  }

  get maySend(): boolean {
    return !!this.account.signInId && !!this.credentials.sendToken;
  }

  /** Opens the session once. Its outbox runs from then on. */
  open(): Promise<Session> {
    return (this.opening ??= this.startSession().catch((error: unknown) => {
      this.opening = null;
      throw error;
    }));
  }

  /** The session takes no new message from this moment. `open` starts another. */
  async stop(): Promise<void> {
    const session = this.session ?? (await this.opening?.catch(() => null));
    this.session = this.opening = null;
    await session?.stop();
    await this.credentials.settled();
  }

  /** Stores a new sign-in in place of any earlier one, and returns the key that unlocks it. */
  async signIn(reply: SignInReply, password: string): Promise<string> {
    const { user, accessToken, refreshToken } = reply;
    const replaced = this.account.signInId;
    const key = await this.credentials.signIn(refreshToken, password);
    await this.save({ signInId: signInIdOf(accessToken, this.device) });
    await this.confirm(user);
    await tolerate('Noting a sign-in', noteEndedSignIn(this.device, replaced));
    this.accessTokens.keep(accessToken, refreshToken);
    return key;
  }

  lock(): void {
    this.credentials.lock();
    this.accessTokens.forget();
    if (!this.session) return;
    const { outbox, preferences } = this.session;
    void outbox.drafts.leaveUnchangedQueued(preferences.get().picking?.draftId);
    void tolerate('Storing the send token', this.storeSendToken());
  }

  /** For a key that was left open: gets the send token from it, and locks. */
  async lockWith(key: string): Promise<void> {
    await this.credentials.unlock(key);
    this.credentials.lock();
    await this.storeSendToken();
  }

  /** For when someone else unlocks: closes their composer, and deletes their walls, lists and fetched photos. */
  async handOver(): Promise<void> {
    const session = await this.open();
    await session.outbox.drafts.leaveAll();
    await session.forgetAllButRosters();
  }

  /** Stores the send token if a locked phone has anything to send for them, and otherwise deletes it. */
  async storeSendToken(): Promise<void> {
    const { session, device, owner } = this;
    // A record that has not been read may be a queued message.
    const mayHaveQueued = session
      ? this.hasQueued() || session.outbox.view().unreadable.length > 0
      : (await keysUnder(device.store, owner + OUTBOX_AREA)).length > 0;
    await this.credentials.storeSendToken(mayHaveQueued);
  }

  /** Throws and changes nothing if the change cannot be stored. */
  async save(change: Partial<Account>): Promise<void> {
    await writeAccount(this.device, { ...this.account, ...change }).catch(
      cause => {
        throw storageFailure(cause);
      },
    );
    this.account = { ...this.account, ...change };
  }

  /** Like `save`, for what holds even if it cannot be stored. */
  async note(change: Partial<Account>): Promise<void> {
    this.account = { ...this.account, ...change };
    await tolerate('Storing an account', this.save({}));
  }

  /** The server has just said that the sign-in holds, with these memberships. */
  async confirm(user: StaffUser): Promise<void> {
    const { user: before, confirmedAt } = this.account;
    for (const { settingId, role } of before.memberships) {
      const now = user.memberships.find(m => m.settingId === settingId);
      // What was cached under another role may no longer be theirs to see.
      if (now?.role !== role)
        await tolerate(
          'Clearing caches',
          this.open().then(session => session.forgetSetting(settingId)),
        );
    }
    const now = this.device.clock.now();
    const isSame = JSON.stringify(user) === JSON.stringify(before);
    const isRecent = !!confirmedAt && Math.abs(now - confirmedAt) < HOUR;
    if (!isSame || !isRecent)
      await this.note({ user: isSame ? before : user, confirmedAt: now });
  }

  /** Like `confirm`, with the little that the server tells of a locked person. */
  confirmTerms(terms: MembershipTerms[]): Promise<void> {
    const { user } = this.account;
    const memberships = user.memberships.flatMap(known => {
      const now = terms.find(({ settingId }) => settingId === known.settingId);
      return now ? { ...known, ...now } : [];
    });
    return this.confirm({ ...user, memberships });
  }

  /** Deletes their roster if the last confirmation is too old. Setting the clock back afterwards does not undo this. */
  async expireConfirmation(): Promise<void> {
    const { confirmedAt } = this.account;
    const oldestAllowed = this.device.clock.now() - OFFLINE_DAYS * 24 * HOUR;
    if (confirmedAt === null || confirmedAt > oldestAllowed) return;
    await tolerate('Clearing caches', this.forgetCaches());
    await this.note({ confirmedAt: null });
  }

  /** For a sign-in that the server no longer knows. Their drafts and unsent messages stay. */
  async endSignIn(): Promise<void> {
    this.account = { ...this.account, signInId: null, confirmedAt: null };
    const clearAll = async () => {
      await Promise.all([this.credentials.clear(), this.forgetCaches()]);
      // Last, so that after a crash the phone asks about this sign-in again.
      await removeKeys(this.device.store, [this.owner + ACCOUNT_KEY]);
    };
    await tolerate('Ending a sign-in', clearAll());
  }

  /** Marks a queued message as refused, so that it does not go by itself when they sign in again. */
  async keepFromSending(item: OutboxItem): Promise<void> {
    const key = this.owner + OUTBOX_AREA + item.id;
    const refused = itemFormat.stringify({
      ...item,
      status: 'rejected',
      lastError: 'signed_out',
    });
    await this.stop();
    try {
      await this.device.store.setItem(key, refused);
    } catch (cause) {
      throw storageFailure(cause);
    } finally {
      await this.open();
    }
  }

  /** Stops their session, and makes the one write that signs them out. `erase` must follow. */
  async signOut(): Promise<void> {
    await tolerate('Stopping', this.stop());
    // Without the memberships the record is shorter than before, so it fits into a full store.
    const user = { ...this.account.user, memberships: [] };
    await this.save({ user, isSignedOut: true });
  }

  /** Deletes everything of someone who has signed out. It may be interrupted and repeated. */
  async erase(): Promise<void> {
    const { device, owner } = this;
    const accountKey = owner + ACCOUNT_KEY;
    const keys = await keysUnder(device.store, owner);
    await removeKeys(
      device.store,
      keys.filter(key => key !== accountKey),
    );
    await device.keptPhotos(owner).clear();
    await device.cachedPhotos(owner).clear();
    await this.credentials.clear();
    await noteEndedSignIn(device, this.account.signInId);
    await removeKeys(device.store, [accountKey]);
  }

  private hasQueued(): boolean {
    return this.items.some(({ status }) => status === 'queued');
  }

  private async forgetCaches(): Promise<void> {
    await (await this.open()).forgetCaches();
  }

  private async startSession(): Promise<Session> {
    await tolerate('Reading tokens', this.credentials.load());
    const session = await openSession({
      device: this.device,
      user: this.account.user,
      tokens: this.accessTokens,
      maySend: () => this.maySend,
      onAccessChanged: () => this.events.onAccessChanged(this),
    });
    const followItems = () => {
      const { items } = session.outbox.view();
      if (items === this.items || session !== this.session) return;
      this.items = items;
      if (!this.credentials.unlocked || !this.hasQueued())
        void tolerate('Storing the send token', this.storeSendToken());
      this.events.onItems(this);
    };
    this.session = session;
    session.outbox.onChange(followItems);
    followItems();
    return session;
  }
}
