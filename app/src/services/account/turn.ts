import type { Device } from '../device/ports';
import { Failure, storageFailure } from '../failure';
import { lockTimeOf, momentOf, timeSince, type Moment } from './idle-time';
import { NewerRecordError } from './newer-record';
import { openKeyStore, type OpenKey } from './open-key';
import type { Person } from './person';
import { isObviousPin } from './pin';
import type { Session } from './session';
import { NeedsServerError } from './unlock-errors';

/** The last touch is stored at most this often, so after a restart the lock can come this much early. */
const STORE_INTERVAL = 5000;
/** How long after typing their password or old PIN a person may set a PIN. */
const PROOF_TIME = 5 * 60_000;

/** One person's use of the phone, from an unlock to the next lock. */
export class Turn {
  private provedAt: Moment | null = null;
  private storedAt: Moment | null;

  private constructor(
    private readonly device: Device,
    readonly person: Person,
    public session: Session,
    private readonly key: string,
    /** Null until the idle lock has begun. */
    private activeAt: Moment | null,
  ) {
    this.storedAt = activeAt;
  }

  static async begin(
    device: Device,
    person: Person,
    key: string,
    isProved: boolean,
  ): Promise<Turn> {
    const session = await person.open().catch(cause => {
      throw storageFailure(cause);
    });
    if (!(await person.credentials.unlock(key))) throw new NeedsServerError();
    const now = momentOf(device.clock);
    const turn = new Turn(device, person, session, key, now);
    if (isProved) turn.provedAt = now;
    return turn;
  }

  /** Goes on after a restart. Null if the idle time has passed or the tokens cannot be had. */
  static async resume(
    device: Device,
    person: Person,
    { key, activeAt }: OpenKey,
  ): Promise<Turn | null> {
    const { clock } = device;
    const { user, signInId } = person.account;
    const since = activeAt === null ? null : momentOf(clock, activeAt);
    if (!signInId || (since && timeSince(clock, since) >= lockTimeOf(user)))
      return null;
    const hasTokens = await person.credentials.unlock(key).catch(error => {
      if (error instanceof NewerRecordError) throw error;
      return false;
    });
    if (!hasTokens) return null;
    return new Turn(device, person, await person.open(), key, since);
  }

  get locksWhenIdle(): boolean {
    return this.activeAt !== null;
  }

  get isJustProved(): boolean {
    const { provedAt } = this;
    return !!provedAt && timeSince(this.device.clock, provedAt) < PROOF_TIME;
  }

  /** Until the lock, in milliseconds. */
  timeLeft(): number {
    const { activeAt, device, person } = this;
    if (!activeAt) return Infinity;
    return lockTimeOf(person.account.user) - timeSince(device.clock, activeAt);
  }

  /** Returns whether it had not begun before. */
  beginIdleLock(): boolean {
    if (this.activeAt) return false;
    this.activeAt = this.storedAt = momentOf(this.device.clock);
    return true;
  }

  /** Returns whether it is time to call `store`. */
  noteActivity(): boolean {
    const { clock } = this.device;
    if (!this.storedAt) return false;
    this.activeAt = momentOf(clock);
    if (timeSince(clock, this.storedAt) < STORE_INTERVAL) return false;
    this.storedAt = this.activeAt;
    return true;
  }

  store(): Promise<void> {
    const { person, key, activeAt } = this;
    return openKeyStore(this.device).write({
      owner: person.owner,
      key,
      activeAt: activeAt?.wall ?? null,
    });
  }

  async setPin(pin: string): Promise<void> {
    if (!this.isJustProved) throw new Failure('forbidden');
    if (isObviousPin(pin)) throw new Failure('invalid');
    await this.person.credentials.setPin(pin);
    this.provedAt = null;
  }

  /** Stores the lock. If it throws, the turn goes on. */
  async end(): Promise<void> {
    try {
      await this.person.storeSendToken();
      await openKeyStore(this.device).clear();
    } catch (cause) {
      throw cause instanceof Failure ? cause : storageFailure(cause);
    }
  }
}
