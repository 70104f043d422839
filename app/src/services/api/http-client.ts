import { followSignals } from '../../utils/abort';
import type { Device } from '../device/ports';
import { Failure, failureCode, isRefusal } from '../failure';
import { request, type ApiRequest, type Send } from './request';

/** Gives access tokens. Either call fails with `signed_out` once the sign-in is over. */
export interface TokenSource {
  /** Asked before every request. Null if there is none yet. */
  stored(): Promise<string | null>;
  renew(signal: AbortSignal): Promise<string>;
}

/** The HTTP client of one person. It adds their token to each call and renews it. */
export class HttpClient {
  private readonly ending = new AbortController();
  private renewal: Promise<string> | null = null;
  private readonly underWay = new Set<Promise<unknown>>();

  constructor(
    private readonly device: Device,
    private readonly tokens: TokenSource,
  ) {}

  readonly send: Send = <Reply>(call: ApiRequest) => {
    const { signal, release } = followSignals(this.ending.signal, call.signal);
    const work = this.sendWithToken<Reply>({ ...call, signal });
    this.underWay.add(work);
    return work.finally(() => {
      release();
      this.underWay.delete(work);
    });
  };

  /** Aborts every call and awaits it. Later calls fail as cancelled. */
  async close(): Promise<void> {
    this.ending.abort();
    await Promise.allSettled(this.underWay);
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

  /** Calls whose token expired together share one renewal. */
  private async tokenOtherThan(expired: string | null): Promise<string> {
    if (this.ending.signal.aborted) throw new Failure('cancelled');
    const stored = await this.tokens.stored();
    if (stored && stored !== expired) return stored;
    this.renewal ??= this.tokens
      .renew(this.ending.signal)
      .catch((error: unknown) => {
        // A refusal of the renewal is no refusal of the call that waits for it.
        throw isRefusal(failureCode(error)) ? new Failure('unexpected') : error;
      })
      .finally(() => (this.renewal = null));
    return this.renewal;
  }
}
