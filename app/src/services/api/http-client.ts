import { followSignals } from '../../utils/abort';
import { Emitter } from '../../utils/emitter';
import { tolerate } from '../../utils/log';
import type { Device } from '../device/ports';
import { Failure, failureCode, isRefusal, type FailureCode } from '../failure';
import { accessRoutes } from './access';
import { request, type ApiRequest, type Send } from './request';
import { readTokens, writeTokens, type Tokens } from './tokens';

/** The HTTP client of one sign-in. It adds that user's token to each call and renews it. */
export class HttpClient {
  /** Our server has refused the refresh token, or the device no longer has it. */
  readonly expired = new Emitter();
  /** How each call ended: null for success. */
  readonly outcomes = new Emitter<FailureCode | null>();

  private readonly ending = new AbortController();
  private tokens: Tokens | null = null;
  private renewal: Promise<Tokens> | null = null;
  private readonly underWay = new Set<Promise<unknown>>();

  constructor(
    private readonly device: Device,
    private readonly owner: string,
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
    const used = await this.currentTokens();
    try {
      return await request<Reply>(this.device, call, used.accessToken);
    } catch (error) {
      if (failureCode(error) !== 'signed_out') throw error;
      const renewed = await this.renewedTokens(used);
      return request<Reply>(this.device, call, renewed.accessToken);
    }
  }

  private async currentTokens(): Promise<Tokens> {
    if (this.ending.signal.aborted) throw new Failure('cancelled');
    this.tokens ??= await readTokens(this.device.secrets, this.owner);
    if (this.tokens) return this.tokens;
    this.expired.emit();
    throw new Failure('signed_out');
  }

  /** Calls that were refused together share one renewal. */
  private async renewedTokens(refused: Tokens): Promise<Tokens> {
    if (this.tokens && this.tokens.accessToken !== refused.accessToken)
      return this.tokens;
    this.renewal ??= this.renew(refused).finally(() => (this.renewal = null));
    return this.renewal;
  }

  private async renew(old: Tokens): Promise<Tokens> {
    const { accessToken } = await accessRoutes(this.device)
      .renew(old.refreshToken, this.ending.signal)
      .catch((error: unknown) => {
        const code = failureCode(error);
        if (code === 'signed_out') this.expired.emit();
        // A refusal of the renewal is no refusal of the call that waits for it.
        throw isRefusal(code) ? new Failure('unexpected') : error;
      });
    const tokens = (this.tokens = { ...old, accessToken });
    await tolerate('Storing tokens', writeTokens(this.device.secrets, tokens));
    return tokens;
  }
}
