import { SIGN_INS_PER_CHECK, type StaffUser } from '@care/contract';
import { logProblem, tolerate } from '../../utils/log';
import { SerialQueue } from '../../utils/serial-queue';
import { accessRoutes } from '../api/access';
import type { Device } from '../device/ports';
import { storageFailure } from '../failure';
import {
  accountWithoutSignIn,
  readAccounts,
  type Account,
} from './account-record';
import { reportEndedSignIns } from './ended-sign-ins';
import { openKeyStore } from './open-key';
import { Person, type PersonEvents } from './person';
import { clearSecretsExcept } from './secret-names';

interface PeopleParts extends PersonEvents {
  device: Device;
  /** Every change to a person's account runs in this queue. */
  queue: SerialQueue;
  /** The server has answered about the sign-ins. */
  onChecked(): void;
}

/** Everyone who has used this phone, and the work that goes on for them while they are locked. */
export class People {
  private readonly byId = new Map<string, Person>();
  private readonly checks = new SerialQueue();
  private nextCheck: Promise<void> | null = null;
  private readonly ending = new AbortController();
  private readonly unwatch: () => void;

  private constructor(
    private readonly parts: PeopleParts,
    accounts: Account[],
  ) {
    for (const account of accounts) this.add(account);
    const { regained } = parts.device.reachability;
    this.unwatch = regained.listen(() => void this.checkSignIns());
  }

  /** Reads the accounts, and opens no session yet. */
  static async read(parts: PeopleParts): Promise<People> {
    return new People(parts, await readAccounts(parts.device));
  }

  /** Whoever unlocked last comes first. */
  get all(): Person[] {
    return [...this.byId.values()]
      .filter(({ account }) => !account.isSignedOut)
      .sort((a, b) => b.account.turn - a.account.turn);
  }

  get(id: string): Person | undefined {
    return this.all.find(person => person.id === id);
  }

  /** For someone who is signing in. What an interrupted sign-out left of them is deleted first. */
  async findOrAdd(user: StaffUser): Promise<Person> {
    const account = {
      ...accountWithoutSignIn(user.id, user.displayName),
      user,
    };
    const known = this.byId.get(user.id);
    if (!known?.account.isSignedOut) return known ?? this.add(account);
    await this.erase(known).catch(cause => {
      throw storageFailure(cause);
    });
    return this.add(account);
  }

  /** Deletes what is stored for those who have signed out, and any credentials that belong to nobody. */
  async eraseSignedOut(): Promise<void> {
    for (const person of this.byId.values())
      if (person.account.isSignedOut)
        await tolerate('Erasing a person', this.erase(person));
    const owners = this.all
      .filter(({ account }) => account.signInId)
      .map(({ owner }) => owner);
    await tolerate(
      'Clearing tokens',
      clearSecretsExcept(this.parts.device, owners),
    );
  }

  /** For when nobody is unlocked. Before a key that was left open goes, it yields the send token for its owner's messages. */
  async deleteOpenKey(): Promise<void> {
    const store = openKeyStore(this.parts.device);
    const openKey = await store.read();
    if (!openKey) return;
    const person = this.all.find(({ owner }) => owner === openKey.owner);
    if (person)
      await tolerate('Storing the send token', person.lockWith(openKey.key));
    await store.clear();
  }

  /** Opens everyone's session and tries every message. Resolves once nothing more can be done now. */
  async sendAll(): Promise<void> {
    const sending = [];
    for (const person of this.all) {
      try {
        const session = await this.prepare(person);
        sending.push(
          session?.outbox.wake().then(() => person.credentials.settled()),
        );
      } catch (cause) {
        logProblem('Opening a session', cause);
      }
    }
    await Promise.all(sending);
  }

  /** Opens a person's session, and deletes what they may no longer have on this phone. */
  prepare(person: Person) {
    return this.parts.queue.run(async () => {
      if (this.ending.signal.aborted || person.account.isSignedOut) return null;
      const isNew = !person.session;
      const session = await person.open();
      if (person.credentials.unlocked) return session;
      await tolerate('Storing the send token', person.storeSendToken());
      await person.expireConfirmation();
      if (isNew && person !== this.all[0])
        await tolerate('Clearing caches', session.forgetAllButRosters());
      return session;
    });
  }

  /** Tells the server who has signed out, and asks about the sign-ins of those who are locked. It never fails. */
  checkSignIns(): Promise<void> {
    return (this.nextCheck ??= this.checks.run(async () => {
      this.nextCheck = null;
      const { connection, isInDoubt } = this.parts.device.reachability;
      if (connection === 'none' || isInDoubt) return;
      await tolerate('Checking sign-ins', this.askAboutLocked());
      await tolerate(
        'Reporting a sign-out',
        reportEndedSignIns(this.parts.device, this.ending.signal),
      );
    }));
  }

  async stop(): Promise<void> {
    this.unwatch();
    this.ending.abort();
    await Promise.all([...this.byId.values()].map(person => person.stop()));
  }

  private add(account: Account): Person {
    const person = new Person(this.parts.device, account, this.parts);
    this.byId.set(person.id, person);
    return person;
  }

  private async erase(person: Person): Promise<void> {
    await person.erase();
    this.byId.delete(person.id);
  }

  private async askAboutLocked(): Promise<void> {
    const { device, queue, onSignInEnded, onChecked } = this.parts;
    const { signal } = this.ending;
    const signInIds = this.all
      .filter(({ credentials }) => !credentials.unlocked)
      .flatMap(({ account }) => account.signInId ?? [])
      .slice(0, SIGN_INS_PER_CHECK);
    if (signInIds.length === 0) return;
    const live = await accessRoutes(device).checkSignIns(signInIds, signal);

    await queue.run(async () => {
      for (const id of signal.aborted ? [] : signInIds) {
        const person = this.all.find(({ account }) => account.signInId === id);
        const signIn = live.find(({ signInId }) => signInId === id);
        if (!person) continue;
        if (!signIn) onSignInEnded(person);
        else if (!person.credentials.unlocked)
          await person.confirmTerms(signIn.memberships);
      }
      onChecked();
    });
    await queue.idle();
  }
}
