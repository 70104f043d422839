import { randomBytes } from 'node:crypto';
import { SharedPhone } from '../../src/services/account/shared-phone';
import { Reachability } from '../../src/services/api/reachability';
import { TriesUnderWay } from '../../src/services/outbox/try';
import { FakeClock } from './fake-clock';
import { FakeDisk } from './fake-disk';
import { FakeKeychain } from './fake-keychain';
import { FakeNetwork } from './fake-network';
import { Steps } from './steps';

let phones = 0;
const digits = (n: number, length: number) => String(n).padStart(length, '0');

/** A phone that runs the app's real services, and can end them at any moment. */
export class FakePhone {
  readonly disk = new FakeDisk();
  readonly clock = new FakeClock();
  readonly keychain = new FakeKeychain();
  readonly network: FakeNetwork;
  serverUrl = 'https://care.example';
  steps = new Steps();
  sessions: SharedPhone;
  reachability: Reachability;
  tries: TriesUnderWay;

  private readonly number = ++phones;
  private uuids = 0;

  constructor(standInUrl?: () => string) {
    this.network = new FakeNetwork(standInUrl, this.clock);
  }

  get session() {
    return this.sessions.session;
  }

  get outbox() {
    return this.session.outbox;
  }

  get items() {
    return this.outbox.view().items;
  }

  /** Kills the app if it runs, and starts it without restoring anything yet. */
  boot() {
    this.steps.kill();
    this.clock.timers = [];
    this.network.listeners = new Set();
    this.steps = new Steps();
    this.sessions = new SharedPhone(this.device());
  }

  async restart() {
    this.boot();
    await this.sessions.restore();
    await this.steps.quiet();
  }

  async join(connection) {
    this.network.change(connection);
    await this.steps.quiet();
  }

  wait(milliseconds: number) {
    return this.clock.pass(milliseconds, () => this.steps.quiet());
  }

  /** The phone as this run of the app sees it. */
  device() {
    const perform = this.steps.perform.bind(this.steps);
    const { disk, network, keychain } = this;
    const link = {
      serverUrl: this.serverUrl,
      transport: network.transport(perform),
      uploadOvercount: 1,
      clock: this.clock,
    };
    this.reachability = new Reachability(link, network.watch(perform));
    this.tries = new TriesUnderWay();
    return {
      ...link,
      reachability: this.reachability,
      tries: this.tries,
      store: disk.store(perform),
      secrets: keychain.store(perform),
      keptPhotos: path => disk.folder(`kept/${path}`, perform),
      cachedPhotos: path => disk.folder(`cached/${path}`, perform),
      randomBytes,
      newUuid: () =>
        `${digits(this.number, 8)}-0000-4000-8000-${digits(++this.uuids, 12)}`,
    };
  }
}
