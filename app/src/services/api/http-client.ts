import { followSignals } from '../../utils/abort';
import { Emitter } from '../../utils/emitter';
import type { Device } from '../device/ports';
import { Failure, failureCode, isRefusal, type FailureCode } from '../failure';
import { request, type ApiRequest, type Send } from './request';

/** Gives access tokens. Either call fails with `signed_out` once the sign-in is over. */
export interface TokenSource {
  /** Asked before every request. Null if there is none yet. */
  stored(): Promise<string | null>;
  renew(signal: AbortSignal): Promise<string>;
}

/** The HTTP client of one sign-in. It adds that user's token to each call and renews it. */
export class HttpClient {
  /** Our server has ended the sign-in, or the device no longer has its tokens. */
  readonly expired = new Emitter();
  /** How each call ended: null for success. */
  readonly outcomes = new Emitter<FailureCode | null>();

  private readonly ending = new AbortController();
  private renewal: Promise<string> | null = null;
  private readonly underWay = new Set<Promise<unknown>>();

  constructor(
    private readonly device: Device,
    private readonly tokens: TokenSource,
  ) {}

  readonly send: Send = async <Reply>(call: ApiRequest) => {
    const work = this.sendUntilAborted<Reply>(call);
    this.underWay.add(work);
    try {
      const reply = await work;
      this.outcomes.emit(null);
      return reply;
    } catch (error) {
      this.outcomes.emit(failureCode(error));
      throw error;
    } finally {
      this.underWay.delete(work);
    }
  };

  /** Aborts every call and awaits it. Later calls fail as cancelled. */
  async close(): Promise<void> {
    this.ending.abort();
    await Promise.allSettled(this.underWay);
  }

  private async sendUntilAborted<Reply>(call: ApiRequest): Promise<Reply> {
    const { signal, release } = followSignals(this.ending.signal, call.signal);
    return this.sendWithToken<Reply>({ ...call, signal }).finally(release);
  }

  private async sendWithToken<Reply>(call: ApiRequest): Promise<Reply> {
    const used = await this.tokenOtherThan(null);
    try {
      return await request<Reply>(this.device, call, used);
    } catch (error) {
      if (failureCode(error) !== 'signed_out') throw error;
      return request<Reply>(this.device, call, await this.tokenOtherThan(used));
    }
  }

  /** Calls that were refused together share one renewal. */
  private async tokenOtherThan(refused: string | null): Promise<string> {
    if (this.ending.signal.aborted) throw new Failure('cancelled');
    const stored = await this.fromSource(this.tokens.stored());
    if (stored && stored !== refused) return stored;
    this.renewal ??= this.fromSource(
      this.tokens.renew(this.ending.signal),
    ).finally(() => (this.renewal = null));
    return this.renewal;
  }

  private fromSource<Token>(asking: Promise<Token>): Promise<Token> {
    return asking.catch((error: unknown) => {
      const code = failureCode(error);
      if (code === 'signed_out') this.expired.emit();
      // A refusal of the renewal is no refusal of the call that waits for it.
      throw isRefusal(code) ? new Failure('unexpected') : error;
    });
  }
}
