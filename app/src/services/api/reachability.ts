import { Emitter } from '../../utils/emitter';
import type { Connection, NetworkWatch } from '../device/ports';
import {
  Failure,
  failureCode,
  isRefusal,
  suggestsOutage,
  type FailureCode,
} from '../failure';
import { carries, exchange, type Link } from './request';

const MINUTE = 60_000;

// During an outage, at most 20 requests fail in a minute: 13 probes and 7 others.
const PROBE_INTERVAL = 5000;
const OTHER_REQUESTS_PER_MINUTE = 7;
/** Applies once those are used up, since more of them may have been under way when the outage began. */
const LONG_PROBE_INTERVAL = 10_000;

/**
 * Whether our server answers, for the whole phone. Every request reports here.
 *
 * One failure proves nothing, so a probe follows it. If the probe fails too, there is an outage,
 * and probes follow one at a time until any request is answered.
 */
export class Reachability {
  /** Null until the system has reported. */
  connection: Connection | null = null;
  /** What the probes fail with, or null while there is no outage. */
  outage: FailureCode | null = null;

  /** `connection`, `outage` or `isInDoubt` may have changed. */
  readonly changed = new Emitter();
  /** An outage has ended or a connection has come up, so whatever failed is worth another try. */
  readonly regained = new Emitter();

  private probe: { ending: AbortController; ended: Promise<void> } | null =
    null;
  private cancelNextProbe = () => {};
  /** When each request that counts towards the minute's limit left or failed. */
  private counted: number[] = [];

  constructor(
    private readonly link: Link,
    private readonly network: NetworkWatch,
  ) {
    network.listen(connection => this.observe(connection));
  }

  /** True from a failure until the next answer. Work that can wait should not start meanwhile. */
  get isInDoubt(): boolean {
    return this.outage !== null || this.probe !== null;
  }

  /** Asks the system, since its events can be missed. */
  async checkConnection(): Promise<Connection | null> {
    await this.network.refresh();
    return this.connection;
  }

  /** During an outage, probes now if the minute's limit allows. */
  async checkServer(): Promise<void> {
    if (this.outage && !this.probe && this.hasAllowance()) {
      this.count();
      this.startProbe();
    }
    await this.probed();
  }

  /** Resolves once the probe that is under way, if any, has ended. */
  async probed(): Promise<void> {
    await this.probe?.ended;
  }

  /** Probes, and resolves once the server has answered or the signal has aborted. */
  async untilServerAnswers(signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    if (!this.isInDoubt) this.startProbe();
    await new Promise<void>(resolve => {
      const check = () => {
        if (this.isInDoubt && !signal.aborted) return;
        stopListening();
        resolve();
      };
      const stopListening = this.changed.listen(check);
      signal.addEventListener('abort', check);
      check();
    });
  }

  /** Runs a request and learns from it. Past the minute's limit of an outage, it fails without leaving. */
  async watch<Reply>(send: () => Promise<Reply>): Promise<Reply> {
    const { outage } = this;
    if (outage && !this.hasAllowance()) throw new Failure(outage);
    if (outage) this.count();
    try {
      const reply = await send();
      this.noteAnswer();
      return reply;
    } catch (error) {
      // `signed_out` is neither kind, since a server without its database still notices an expired token.
      const code = failureCode(error);
      if (suggestsOutage(code)) {
        if (!outage) this.count();
        if (!this.isInDoubt) this.startProbe();
      } else if (isRefusal(code)) this.noteAnswer();
      throw error;
    }
  }

  private observe(connection: Connection): void {
    if (connection === this.connection) return;
    this.connection = connection;
    this.stopProbing();
    if (this.outage && connection !== 'none') {
      this.scheduleProbe();
      void this.checkServer();
    }
    if (connection !== 'none' && !this.outage) this.regained.emit();
    this.changed.emit();
  }

  private noteAnswer(): void {
    if (!this.isInDoubt) return;
    const { outage } = this;
    this.stopProbing();
    this.outage = null;
    if (outage) this.regained.emit();
    this.changed.emit();
  }

  private startProbe(): void {
    if (this.connection === 'none') return;
    this.cancelNextProbe();
    const ending = new AbortController();
    const { signal } = ending;
    const ended = exchange(this.link, {
      method: 'GET',
      path: '/health',
      isOurs: carries('status'),
      signal,
    })
      .then(() => null, failureCode)
      .then(code => {
        if (signal.aborted) return;
        if (code && suggestsOutage(code)) this.noteOutage(code);
        else this.noteAnswer();
      });
    this.probe = { ending, ended };
  }

  private noteOutage(code: FailureCode): void {
    this.probe = null;
    this.outage = code;
    this.scheduleProbe();
    this.changed.emit();
  }

  private scheduleProbe(): void {
    const delay = this.hasAllowance() ? PROBE_INTERVAL : LONG_PROBE_INTERVAL;
    this.cancelNextProbe = this.link.clock.after(delay, () =>
      this.startProbe(),
    );
  }

  private stopProbing(): void {
    this.cancelNextProbe();
    this.probe?.ending.abort();
    this.probe = null;
  }

  private count(): void {
    if (this.connection === 'none') return;
    this.counted = [...this.countedLately(), this.link.clock.now()];
  }

  private hasAllowance(): boolean {
    return this.countedLately().length < OTHER_REQUESTS_PER_MINUTE;
  }

  private countedLately(): number[] {
    const now = this.link.clock.now();
    return this.counted.filter(time => Math.abs(now - time) <= MINUTE);
  }
}
