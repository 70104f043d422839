import type { StaffUser } from '@care/contract';
import { Emitter } from '../../utils/emitter';
import { tolerate } from '../../utils/log';
import { SerialQueue } from '../../utils/serial-queue';
import { accessRoutes } from '../api/access';
import { readTokens, writeTokens } from '../api/tokens';
import type { Device } from '../device/ports';
import { Failure } from '../failure';
import { findLeftBehind, type LeftBehind } from '../outbox/left-behind';
import { ownerPrefix } from '../storage-layout';
import { openSession, type Session } from './session';
import { storedUser } from './stored-user';

/** Only `sign_out` removes the user's drafts and unsent messages. */
export type Leaving = 'expired' | 'switch_user' | 'sign_out';

export type SessionState =
  | { phase: 'starting' }
  | { phase: 'signed_out'; expired: boolean; leftBehind: LeftBehind[] }
  | {
      phase: 'signed_in';
      session: Session;
      user: StaffUser;
      /** Signed in just now, rather than restored. */
      arrived: boolean;
    };

/** Knows who is signed in, and opens and ends their session. The app and its background task share one. */
export class SessionManager {
  readonly changed = new Emitter<SessionState>();
  sessionState: SessionState = { phase: 'starting' };

  private readonly queue = new SerialQueue();
  private readonly stored: ReturnType<typeof storedUser>;
  private userRequests = 0;
  private newestUserReply = 0;

  constructor(private readonly device: Device) {
    this.stored = storedUser(device);
  }

  get session(): Session | null {
    return this.sessionState.phase === 'signed_in'
      ? this.sessionState.session
      : null;
  }

  /** Picks up the stored sign-in, without the network. It throws if storage cannot be read, and may be called again. */
  restore(): Promise<void> {
    return this.queue.run(async () => {
      if (this.sessionState.phase !== 'starting') return;
      const user = await this.stored.read();
      if (!user) {
        // iOS keeps the keychain when the app is removed.
        await tolerate('Clearing tokens', this.device.secrets.clear());
        return this.showSignedOut(false);
      }
      const session = await openSession(this.device, user);
      const tokensGone = await readTokens(
        this.device.secrets,
        session.owner,
      ).then(
        tokens => tokens === null,
        () => false,
      );
      if (tokensGone) return this.end(session, 'expired');
      this.activate(session, user, false);
    });
  }

  signIn(email: string, password: string): Promise<void> {
    return this.queue.run(async () => {
      if (this.sessionState.phase !== 'signed_out') return;
      const { secrets, serverUrl } = this.device;
      const { user, accessToken, refreshToken } = await accessRoutes(
        this.device,
      ).signIn(email, password);
      const owner = ownerPrefix(serverUrl, user.id);
      try {
        await writeTokens(secrets, {
          format: 1,
          owner,
          accessToken,
          refreshToken,
        });
        await this.stored.write(user);
        this.activate(await openSession(this.device, user), user, true);
      } catch {
        await tolerate('Clearing tokens', secrets.clear());
        throw new Failure('device_storage');
      }
    });
  }

  leave(how: Leaving): Promise<void> {
    const { session } = this;
    return this.queue.run(async () => {
      if (session && session === this.session) await this.end(session, how);
    });
  }

  /** Stops all work and changes nothing stored, until `restore` is called again. */
  suspend(): Promise<void> {
    return this.queue.run(async () => {
      await this.session?.stop();
      this.show({ phase: 'starting' });
    });
  }

  /** Asks the server for the user's memberships and counts. */
  async refreshUser(): Promise<void> {
    const { session } = this;
    if (!session) return;
    const request = ++this.userRequests;
    const user = await session.api.directory.me();
    await this.queue.run(async () => {
      const before = this.sessionState;
      if (before.phase !== 'signed_in' || before.session !== session) return;
      if (request < this.newestUserReply) return;
      this.newestUserReply = request;
      if (JSON.stringify(user) === JSON.stringify(before.user)) return;

      this.show({ ...before, user });
      for (const { settingId, role } of before.user.memberships) {
        const now = user.memberships.find(m => m.settingId === settingId);
        // What was cached under another role may no longer be this user's to see.
        if (now?.role !== role)
          await tolerate('Clearing caches', session.forgetSetting(settingId));
      }
      await tolerate('Storing the account', this.stored.write(user));
    });
  }

  private activate(session: Session, user: StaffUser, arrived: boolean): void {
    session.http.expired.listen(() => {
      if (session === this.session)
        void tolerate('Leaving', this.leave('expired'));
    });
    session.http.outcomes.listen(code => {
      if (code === 'not_member' || code === 'forbidden')
        void tolerate('Reading the account', this.refreshUser());
    });
    this.show({ phase: 'signed_in', session, user, arrived });
  }

  /** Tokens go first and the account last, so that the next start finishes an interrupted leaving. */
  private async end(session: Session, how: Leaving): Promise<void> {
    const { secrets } = this.device;
    const tokens = await readTokens(secrets, session.owner).catch(() => null);
    await tolerate('Stopping', session.stop({ erase: how === 'sign_out' }));
    await tolerate('Clearing tokens', secrets.clear());
    await tolerate('Clearing caches', session.forgetCaches());
    await tolerate('Clearing the account', this.stored.clear());
    if (tokens && how !== 'expired') {
      const told = accessRoutes(this.device).signOut(tokens.refreshToken);
      void tolerate('Signing out on the server', told);
    }
    await this.showSignedOut(how === 'expired');
  }

  private async showSignedOut(expired: boolean): Promise<void> {
    const leftBehind = await findLeftBehind(this.device).catch(() => []);
    this.show({ phase: 'signed_out', expired, leftBehind });
  }

  private show(sessionState: SessionState): void {
    this.sessionState = sessionState;
    this.changed.emit(sessionState);
  }
}
