import type { StaffUser } from '@care/contract';
import { Emitter } from '../../utils/emitter';
import { tolerate } from '../../utils/log';
import { SerialQueue } from '../../utils/serial-queue';
import { accessRoutes } from '../api/access';
import type { Device } from '../device/ports';
import { Failure, failureCode, suggestsOutage } from '../failure';
import { asColleague, type Colleague } from './colleagues';
import { upgradeEarlierRelease } from './earlier-releases';
import type { TypedSecret } from './encryption';
import { makingRoom } from './making-room';
import { openKeyStore } from './open-key';
import { People } from './people';
import type { Person } from './person';
import { summaryOf, type PersonSummary } from './person-summary';
import type { Session } from './session';
import { Turn } from './turn';
import { NeedsServerError } from './unlock-errors';

export type SessionState =
  | { phase: 'starting' }
  /** `expiredId`: whose sign-in has just ended while they were unlocked. */
  | { phase: 'locked'; expiredId?: string }
  | {
      phase: 'signed_in';
      session: Session;
      user: StaffUser;
      /** They have just signed in at the server, as against unlocking or restarting. */
      arrived: boolean;
      /** False for a sign-in of an earlier release, until the server first answers. */
      locksWhenIdle: boolean;
    };

export interface PeopleView {
  /** Whoever unlocked last comes first. */
  people: PersonSummary[];
  /** Empty unless an administrator is unlocked. */
  colleagues: Colleague[];
}

/** Decides who is unlocked: at most one of the people on this phone. The app and its background task share one. */
export class SharedPhone {
  readonly changed = new Emitter<SessionState>();
  sessionState: SessionState = { phase: 'starting' };

  readonly peopleChanged = new Emitter<PeopleView>();
  peopleView: PeopleView = { people: [], colleagues: [] };

  /** Nothing in this queue waits for the network. */
  private readonly queue = new SerialQueue();
  private readonly device: Device;
  /** Null while starting. */
  private people: People | null = null;
  private turn: Turn | null = null;
  /** Counts locks and unlocks, so that a slow sign-in cannot take the phone from whoever has it by then. */
  private handOvers = 0;
  private userRequests = 0;
  private newestUserReply = 0;

  constructor(device: Device) {
    this.device = makingRoom(device, () =>
      (this.people?.all ?? []).map(({ owner }) => owner).reverse(),
    );
  }

  /** The unlocked person's. */
  get session(): Session | null {
    return this.turn?.session ?? null;
  }

  /**
   * Opens only what the first screen needs, without the network: `wake` does the rest.
   * It throws if storage cannot be read or is from a later release, and may be called again.
   */
  restore(): Promise<void> {
    return this.queue.run(async () => {
      if (this.sessionState.phase !== 'starting') return;
      await upgradeEarlierRelease(this.device);
      const openKey = await openKeyStore(this.device).read();
      await this.people?.stop();
      const people = (this.people = await this.readPeople());
      const person = people.all.find(({ owner }) => owner === openKey?.owner);
      const turn =
        openKey && person && (await Turn.resume(this.device, person, openKey));
      if (turn) this.showTurn(turn);
      else this.showLocked();
      await this.finishLocking();
      await people.eraseSignedOut();
    });
  }

  /** For when the app has started or returns to the front. Resolves once nothing more can be sent now. */
  async wake(): Promise<void> {
    const { people, device, queue } = this;
    if (!people) return;
    this.lockIfIdle();
    await queue.run(() => this.finishLocking());
    await device.reachability.checkConnection();
    await Promise.all([people.sendAll(), people.checkSignIns()]);
    await queue.run(() => people.eraseSignedOut());
    this.showPeople();
  }

  /** What the background task does. */
  async sendAll(): Promise<void> {
    await this.restore();
    await this.wake();
  }

  /** Stops all work and changes nothing stored, until `restore` is called again. */
  suspend(): Promise<void> {
    return this.queue.run(async () => {
      await this.people?.stop();
      this.people = this.turn = null;
      this.handOvers++;
      this.show({ phase: 'starting' });
    });
  }

  /** Signs in at the server. Whoever is unlocked may do so too, to renew their own sign-in. */
  async signIn(email: string, password: string): Promise<void> {
    const { handOvers } = this;
    const reply = await accessRoutes(this.device).signIn(email, password);
    await this.queue.run(async () => {
      const { people, turn } = this;
      const isOthers = turn && turn.person.id !== reply.user.id;
      if (!people || handOvers !== this.handOvers || isOthers)
        throw new Failure('cancelled');
      const person = await people.findOrAdd(reply.user);
      const key = await person.signIn(reply, password);
      await this.admit(person, key, { isProved: true, arrived: true });
      void people.checkSignIns();
    });
  }

  /** Gets ready for this person's PIN or password, and asks the server whether their sign-in still holds. */
  async prepareUnlock(userId: string): Promise<void> {
    const { people } = this;
    const person = people?.get(userId);
    if (!people || !person) return;
    void people.checkSignIns();
    await people.prepare(person);
    this.showPeople();
  }

  /**
   * Unlocks or, for whoever is unlocked, shows that it is still them. A password that this phone
   * cannot accept by itself goes to the server, since it may be a new one.
   */
  async unlock(userId: string, secret: TypedSecret): Promise<void> {
    const person = this.people?.get(userId);
    if (!person) throw new Failure('cancelled');
    try {
      await this.queue.run(() => this.unlockHere(person, secret));
    } catch (error) {
      this.showPeople();
      const { connection, outage } = this.device.reachability;
      const isOffline = connection === 'none' || outage !== null;
      const isCancelled = failureCode(error) === 'cancelled';
      if (secret.kind === 'pin' || isOffline || isCancelled) throw error;
      await this.signIn(person.account.user.email, secret.text).catch(
        (failure: unknown) => {
          throw suggestsOutage(failureCode(failure)) ? error : failure;
        },
      );
    }
  }

  /** Whether the unlocked person has just shown who they are. */
  get maySetPin(): boolean {
    return this.turn?.isJustProved ?? false;
  }

  setPin(pin: string): Promise<void> {
    const { turn } = this;
    return this.queue.run(async () => {
      if (!turn || turn !== this.turn) throw new Failure('cancelled');
      await turn.setPin(pin);
      this.showPeople();
    });
  }

  /** Only `sign_out` deletes the person's drafts and unsent messages. If either throws, the person is still unlocked. */
  leave(how: 'switch_user' | 'sign_out'): Promise<void> {
    const { turn } = this;
    const stopped = how === 'sign_out' && turn?.session.stop();
    return this.queue.run(async () => {
      if (!turn) return;
      if (stopped) return this.signOut(turn.person, stopped);
      if (turn !== this.turn) return;
      await turn.end();
      this.showLocked();
    });
  }

  /** In milliseconds. Infinity if there is nothing to lock. */
  timeUntilLock(): number {
    return this.turn?.timeLeft() ?? Infinity;
  }

  /** Returns whether it has locked. That takes effect at once, even if storage fails. */
  lockIfIdle(): boolean {
    if (this.timeUntilLock() > 0) return false;
    this.showLocked();
    void this.queue.run(() => this.finishLocking());
    return true;
  }

  /** For each touch or key. Returns false if it came too late, and must then do nothing. */
  noteActivity(): boolean {
    if (this.lockIfIdle()) return false;
    const { turn } = this;
    if (turn?.noteActivity()) void this.queue.run(() => this.storeTurn(turn));
    return true;
  }

  /** Asks the server for the unlocked person's memberships and counts, and about everyone else's sign-ins. */
  async refreshUser(): Promise<void> {
    const { turn } = this;
    if (!turn) return;
    const request = ++this.userRequests;
    const user = await turn.session.api.directory.me();
    void this.people?.checkSignIns();
    await this.queue.run(async () => {
      if (turn !== this.turn || request < this.newestUserReply) return;
      this.newestUserReply = request;
      const before = turn.person.account.user;
      await turn.person.confirm(user);
      const begins = turn.beginIdleLock();
      if (begins) await this.storeTurn(turn);
      const isChanged = begins || before !== turn.person.account.user;
      if (isChanged && turn === this.turn) this.showTurn(turn);
    });
  }

  /** Runs one of the jobs of colleagues.ts, unless the phone has locked by then. */
  withColleague<Result>(
    colleagueId: string,
    job: (colleague: Person, admin: Turn) => Promise<Result>,
  ): Promise<Result> {
    const { turn } = this;
    return this.queue.run(async () => {
      const colleague = this.people?.get(colleagueId);
      if (!turn || turn !== this.turn || !colleague)
        throw new Failure('cancelled');
      try {
        return await job(colleague, turn);
      } finally {
        if (colleague.account.isSignedOut) await this.eraseSignedOut();
        this.showPeople();
      }
    });
  }

  private readPeople(): Promise<People> {
    return People.read({
      device: this.device,
      queue: this.queue,
      onChecked: () => this.showPeople(),
      onItems: person => {
        if (person !== this.turn?.person) this.showPeople();
      },
      onAccessChanged: person =>
        void (person === this.turn?.person
          ? tolerate('Reading the account', this.refreshUser())
          : this.people?.checkSignIns()),
      onSignInEnded: person => {
        const { signInId } = person.account;
        void this.queue.run(async () => {
          const isStale = person !== this.people?.get(person.id);
          if (!isStale && signInId === person.account.signInId)
            await this.endSignIn(person);
        });
      },
    });
  }

  private async unlockHere(person: Person, secret: TypedSecret): Promise<void> {
    if (this.turn && this.turn.person !== person)
      throw new Failure('cancelled');
    if (!this.turn) await person.expireConfirmation();
    if (person.account.confirmedAt === null) throw new NeedsServerError();
    const key = await person.credentials.keyFor(secret);
    const isProved = secret.kind === 'password' || this.turn !== null;
    await this.admit(person, key, { isProved, arrived: false });
  }

  private async admit(
    person: Person,
    key: string,
    { isProved, arrived }: { isProved: boolean; arrived: boolean },
  ): Promise<void> {
    const turn = await Turn.begin(this.device, person, key, isProved);
    const [previous] = this.people?.all ?? [];
    const isHandOver = previous !== person;
    await person.note({ turn: Math.max(0, previous?.account.turn ?? 0) + 1 });
    await tolerate('Storing the key', turn.store());
    this.showTurn(turn, arrived && !this.turn);
    void tolerate('Sending', turn.session.outbox.wake());
    if (isHandOver && previous)
      await tolerate('Clearing caches', previous.handOver());
  }

  private async storeTurn(turn: Turn): Promise<void> {
    if (turn === this.turn) await tolerate('Storing the key', turn.store());
  }

  private async signOut(person: Person, stopped: Promise<void>): Promise<void> {
    await tolerate('Stopping', stopped);
    try {
      await person.signOut();
    } catch (error) {
      const session = await person.open();
      if (this.turn?.person === person) {
        this.turn.session = session;
        this.showTurn(this.turn);
      }
      throw error;
    }
    this.showLocked();
    await this.finishLocking();
    await this.eraseSignedOut();
  }

  private async eraseSignedOut(): Promise<void> {
    await this.people?.eraseSignedOut();
    void this.people?.checkSignIns();
  }

  private async endSignIn(person: Person): Promise<void> {
    const isUnlocked = person === this.turn?.person;
    await person.endSignIn();
    if (isUnlocked) this.showLocked(person.id);
    else this.showPeople();
    await this.finishLocking();
  }

  private async finishLocking(): Promise<void> {
    if (this.people && !this.turn)
      await tolerate('Deleting the key', this.people.deleteOpenKey());
  }

  private showLocked(expiredId?: string): void {
    this.turn?.person.lock();
    this.turn = null;
    this.handOvers++;
    this.show({ phase: 'locked', expiredId });
  }

  private showTurn(turn: Turn, arrived = false): void {
    if (!this.turn) this.handOvers++;
    this.turn = turn;
    const { session, person, locksWhenIdle } = turn;
    const { user } = person.account;
    this.show({ phase: 'signed_in', session, user, arrived, locksWhenIdle });
  }

  private show(sessionState: SessionState): void {
    this.sessionState = sessionState;
    this.showPeople();
    this.changed.emit(sessionState);
  }

  private showPeople(): void {
    const all = this.people?.all ?? [];
    const admin = this.turn?.person.account.user;
    this.peopleView = {
      people: all.map(summaryOf),
      colleagues: admin
        ? all.flatMap(one => asColleague(one, admin) ?? [])
        : [],
    };
    this.peopleChanged.emit(this.peopleView);
  }
}
