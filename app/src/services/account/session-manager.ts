import type { StaffUser } from '@care/contract';
import { Emitter } from '../../utils/emitter';
import { tolerate } from '../../utils/log';
import { SerialQueue } from '../../utils/serial-queue';
import { accessRoutes } from '../api/access';
import type { Device } from '../device/ports';
import {
  Failure,
  isConnectionFailure,
  isServerAnswer,
  type FailureCode,
} from '../failure';
import type { LeftBehind } from '../outbox/left-behind';
import { AbsentAuthors } from './absent-authors';
import { NewerRecordError } from './newer-record';
import { adoptDeviceLanguage } from './preferences';
import { openSession, type Session } from './session';
import { storedUser } from './stored-user';
import { TokenStore } from './token-store';

/** Only `sign_out` removes the user's drafts and unsent messages. After `switch_user`, queued ones go on sending. */
export type Leaving = 'expired' | 'switch_user' | 'sign_out';

export type SessionState =
  | { phase: 'starting' }
  | { phase: 'signed_out'; expired: boolean }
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

  readonly leftBehindChanged = new Emitter<LeftBehind[]>();
  /** The unsent messages of everyone who is not signed in. */
  leftBehind: LeftBehind[] = [];

  private readonly queue = new SerialQueue();
  private readonly stored: ReturnType<typeof storedUser>;
  private readonly tokens: TokenStore;
  /** Null while starting. */
  private absentAuthors: AbsentAuthors | null = null;
  private isCutOff = false;
  private userRequests = 0;
  private newestUserReply = 0;

  constructor(private readonly device: Device) {
    this.stored = storedUser(device);
    this.tokens = new TokenStore(device);
  }

  get session(): Session | null {
    return this.sessionState.phase === 'signed_in'
      ? this.sessionState.session
      : null;
  }

  /**
   * Picks up the stored sign-in, without the network. It throws if storage cannot be read or is from
   * a later release, and may be called again.
   */
  restore(): Promise<void> {
    return this.queue.run(async () => {
      if (this.sessionState.phase !== 'starting') return;
      const user = await this.stored.read();
      // Null while the phone keeps them locked, which signs nobody out.
      const tokens = await this.tokens.read().catch((error: unknown) => {
        if (error instanceof NewerRecordError) throw error;
        return null;
      });
      const session =
        user && (await openSession(this.device, this.tokens, user));
      await tolerate(
        'Moving the language',
        adoptDeviceLanguage(this.device.store, session?.preferences),
      );

      if (!user || !session) {
        // iOS keeps the keychain when the app is removed.
        await tolerate('Clearing tokens', this.tokens.leave());
        await this.showSignedOut(false);
      } else if (!tokens || tokens.signedIn?.owner === session.owner)
        this.activate(session, user, false);
      else {
        await tolerate('Stopping', session.stop());
        await this.end(session, user, 'expired');
      }
    });
  }

  signIn(email: string, password: string): Promise<void> {
    return this.queue.run(async () => {
      if (this.sessionState.phase !== 'signed_out') return;
      const reply = await accessRoutes(this.device).signIn(email, password);
      const { user } = reply;
      this.noteOutcome(null);
      try {
        await this.tokens.signIn(reply);
        await this.absentAuthors?.handBack(user.id);
        await this.stored.write(user);
        const session = await openSession(this.device, this.tokens, user);
        this.activate(session, user, true);
      } catch {
        await tolerate('Clearing tokens', this.tokens.leave(user));
        await this.absentAuthors?.refresh();
        throw new Failure('device_storage');
      }
    });
  }

  /** From the moment of this call, the session takes no new message. */
  leave(how: Leaving): Promise<void> {
    const state = this.sessionState;
    if (state.phase !== 'signed_in') return this.queue.idle();
    const { session, user } = state;
    const stopped = tolerate(
      'Stopping',
      session.stop({ erase: how === 'sign_out' }),
    );
    return this.queue.run(async () => {
      await stopped;
      if (session === this.session) await this.end(session, user, how);
    });
  }

  /** Stops all work and changes nothing stored, until `restore` is called again. */
  suspend(): Promise<void> {
    return this.queue.run(async () => {
      await Promise.all([this.session?.stop(), this.absentAuthors?.close()]);
      this.absentAuthors = null;
      this.show({ phase: 'starting' });
    });
  }

  /** Tries to send what others have left behind, and to tell the server who has left. */
  async sendLeftBehind(): Promise<void> {
    await this.absentAuthors?.wake();
  }

  /** What the background task does. */
  async sendAll(): Promise<void> {
    await this.restore();
    await Promise.all([this.session?.outbox.wake(), this.sendLeftBehind()]);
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
      this.noteOutcome(code);
      if (code === 'not_member' || code === 'forbidden')
        void tolerate('Reading the account', this.refreshUser());
    });
    this.show({ phase: 'signed_in', session, user, arrived });
    void this.refreshAbsentAuthors();
  }

  /** Once any request gets through again, whatever waited for the connection goes at once. */
  private noteOutcome(code: FailureCode | null): void {
    if (isConnectionFailure(code)) this.isCutOff = true;
    else if (this.isCutOff && (code === null || isServerAnswer(code))) {
      this.isCutOff = false;
      void this.session?.outbox.serverAnswered();
      this.absentAuthors?.serverAnswered();
    }
  }

  /** For a session that has stopped. Tokens go first and the account last, so that the next start finishes an interrupted leaving. */
  private async end(session: Session, user: StaffUser, how: Leaving) {
    await tolerate(
      'Clearing tokens',
      how === 'expired'
        ? this.tokens.expire()
        : this.tokens.leave(how === 'switch_user' ? user : undefined),
    );
    await tolerate('Clearing caches', session.forgetCaches());
    await tolerate('Clearing the account', this.stored.clear());
    await this.showSignedOut(how === 'expired');
  }

  private async showSignedOut(expired: boolean): Promise<void> {
    await this.refreshAbsentAuthors();
    this.show({ phase: 'signed_out', expired });
  }

  private refreshAbsentAuthors(): Promise<void> {
    this.absentAuthors ??= new AbsentAuthors({
      device: this.device,
      tokens: this.tokens,
      evictCaches: async () => this.session?.forgetCaches(),
      onOutcome: code => this.noteOutcome(code),
      onChange: leftBehind => {
        this.leftBehind = leftBehind;
        this.leftBehindChanged.emit(leftBehind);
      },
    });
    return this.absentAuthors.refresh();
  }

  private show(sessionState: SessionState): void {
    this.sessionState = sessionState;
    this.changed.emit(sessionState);
  }
}
