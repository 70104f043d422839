import { Emitter } from '../../utils/emitter';
import { logProblem } from '../../utils/log';
import { SerialQueue } from '../../utils/serial-queue';
import { accessRoutes } from '../api/access';
import type { Device } from '../device/ports';
import { failureCode } from '../failure';
import type { FormerSignIn, TokenStore } from './token-store';

const RETRY_DELAY = 60_000;

/** Tells the server of each Sign out and Switch user, as soon as any connection allows. */
export class SignOutReports {
  /** The server has refused a send token. */
  readonly sendTokenRefused = new Emitter();

  private readonly queue = new SerialQueue();
  private readonly ending = new AbortController();
  /** The send-only sign-ins that the server knows to be so. */
  private readonly switched = new Set<string>();
  private nextRun: Promise<void> | null = null;
  private cancelRetry = () => {};
  private readonly unwatch: () => void;

  constructor(
    private readonly device: Device,
    private readonly tokens: TokenStore,
  ) {
    this.unwatch = device.network.listen(connection => {
      if (connection !== 'none') void this.send();
    });
  }

  /** It never fails: what could not be told is tried again later. */
  send(): Promise<void> {
    return (this.nextRun ??= this.queue.run(async () => {
      this.nextRun = null;
      this.cancelRetry();
      try {
        await this.reportAll();
      } catch (cause) {
        if (this.ending.signal.aborted) return;
        logProblem('Signing out on the server', cause);
        this.cancelRetry = this.device.clock.after(
          RETRY_DELAY,
          () => void this.send(),
        );
      }
    }));
  }

  async close(): Promise<void> {
    this.unwatch();
    this.ending.abort();
    await this.queue.idle();
    this.cancelRetry();
  }

  private async reportAll(): Promise<void> {
    const { former } = await this.tokens.read();
    for (const signIn of former) {
      if (signIn.sendOnly && this.switched.has(signIn.signInId)) continue;
      if ((await this.device.network.current()) === 'none') return;
      await this.report(signIn);
    }
  }

  private async report({ signInId, sendOnly }: FormerSignIn): Promise<void> {
    const routes = accessRoutes(this.device);
    const { signal } = this.ending;
    if (!sendOnly) {
      await routes.endSignIn(signInId, signal);
      return this.tokens.forget(signInId);
    }
    try {
      await routes.switchUser(sendOnly.sendToken, signal);
      this.switched.add(signInId);
    } catch (error) {
      if (failureCode(error) !== 'signed_out') throw error;
      await this.tokens.forget(signInId);
      this.sendTokenRefused.emit();
    }
  }
}
