import type { StaffUser } from '@care/contract';
import { Channel } from '../../utils/channel';
import { tolerate } from '../../utils/log';
import { Turns } from '../../utils/turns';
import { accessRoutes } from '../api/access';
import { readTokens, writeTokens } from '../api/tokens';
import type { Device } from '../device/ports';
import { Failure } from '../failure';
import { findLeftBehind, type LeftBehind } from '../outbox/left-behind';
import { ownerPrefix } from '../storage-layout';
import { beginShift, type Shift } from './shift';
import { storedUser } from './stored-user';

/** Only `sign_out` removes the user's drafts and unsent messages. */
export type Leaving = 'expired' | 'switch_user' | 'sign_out';

export type Presence =
  | { phase: 'starting' }
  | { phase: 'signed_out'; expired: boolean; leftBehind: LeftBehind[] }
  | {
      phase: 'signed_in';
      shift: Shift;
      user: StaffUser;
      /** Signed in just now, rather than restored. */
      arrived: boolean;
    };

/** Knows who is signed in, and begins and ends their shift. The app and its background task share one. */
export class FrontDesk {
  readonly changed = new Channel<Presence>();
  presence: Presence = { phase: 'starting' };

  private readonly turns = new Turns();
  private readonly stored: ReturnType<typeof storedUser>;
  private userRequests = 0;
  private newestUserReply = 0;

  constructor(private readonly device: Device) {
    this.stored = storedUser(device);
  }

  get shift(): Shift | null {
    return this.presence.phase === 'signed_in' ? this.presence.shift : null;
  }

  /** Picks up the stored sign-in, without the network. It throws if storage cannot be read, and may be called again. */
  restore(): Promise<void> {
    return this.turns.take(async () => {
      if (this.presence.phase !== 'starting') return;
      const user = await this.stored.read();
      if (!user) {
        // iOS keeps the keychain when the app is removed.
        await tolerate('Clearing tokens', this.device.secrets.clear());
        return this.showSignedOut(false);
      }
      const shift = await beginShift(this.device, user);
      const tokensGone = await readTokens(
        this.device.secrets,
        shift.owner,
      ).then(
        tokens => tokens === null,
        () => false,
      );
      if (tokensGone) return this.end(shift, 'expired');
      this.admit(shift, user, false);
    });
  }

  signIn(email: string, password: string): Promise<void> {
    return this.turns.take(async () => {
      if (this.presence.phase !== 'signed_out') return;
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
        this.admit(await beginShift(this.device, user), user, true);
      } catch {
        await tolerate('Clearing tokens', secrets.clear());
        throw new Failure('device_storage');
      }
    });
  }

  leave(how: Leaving): Promise<void> {
    const { shift } = this;
    return this.turns.take(async () => {
      if (shift && shift === this.shift) await this.end(shift, how);
    });
  }

  /** Stops all work and changes nothing stored, until `restore` is called again. */
  standDown(): Promise<void> {
    return this.turns.take(async () => {
      await this.shift?.stop();
      this.show({ phase: 'starting' });
    });
  }

  /** Asks the server for the user's memberships and counts. */
  async refreshUser(): Promise<void> {
    const { shift } = this;
    if (!shift) return;
    const request = ++this.userRequests;
    const user = await shift.api.directory.me();
    await this.turns.take(async () => {
      const before = this.presence;
      if (before.phase !== 'signed_in' || before.shift !== shift) return;
      if (request < this.newestUserReply) return;
      this.newestUserReply = request;
      if (JSON.stringify(user) === JSON.stringify(before.user)) return;

      this.show({ ...before, user });
      for (const { settingId, role } of before.user.memberships) {
        const now = user.memberships.find(m => m.settingId === settingId);
        // What was cached under another role may no longer be this user's to see.
        if (now?.role !== role)
          await tolerate('Clearing caches', shift.forgetSetting(settingId));
      }
      await tolerate('Storing the account', this.stored.write(user));
    });
  }

  private admit(shift: Shift, user: StaffUser, arrived: boolean): void {
    shift.line.expired.listen(() => {
      if (shift === this.shift) void tolerate('Leaving', this.leave('expired'));
    });
    shift.line.outcomes.listen(code => {
      if (code === 'not_member' || code === 'forbidden')
        void tolerate('Reading the account', this.refreshUser());
    });
    this.show({ phase: 'signed_in', shift, user, arrived });
  }

  /** Tokens go first and the account last, so that the next start finishes an interrupted leaving. */
  private async end(shift: Shift, how: Leaving): Promise<void> {
    const { secrets } = this.device;
    const tokens = await readTokens(secrets, shift.owner).catch(() => null);
    await tolerate('Stopping', shift.stop({ erase: how === 'sign_out' }));
    await tolerate('Clearing tokens', secrets.clear());
    await tolerate('Clearing caches', shift.forgetCaches());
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

  private show(presence: Presence): void {
    this.presence = presence;
    this.changed.emit(presence);
  }
}
