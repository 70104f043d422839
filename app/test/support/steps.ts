import { setImmediate } from 'node:timers/promises';

/**
 * The writes and requests of one run of the app. A test can hold them back and move each on in two
 * halves, first its effect and then its answer, so that anything can happen before or after either.
 */
export class Steps {
  held = [];
  holdIf = (_label: string) => false;

  private readonly running = new Set();
  private alive = true;

  perform(label: string, effect: () => unknown, signal?: AbortSignal) {
    return new Promise((resolve, reject) => {
      if (!this.alive) return;
      const step = { label, effect, resolve, outcome: null };
      signal?.addEventListener('abort', () => {
        this.release(step);
        if (this.alive) reject(new Error('Aborted'));
      });
      if (this.holdIf(label)) this.held.push(step);
      else void this.apply(step).then(() => this.answer(step));
    });
  }

  /** Moves a held step on by one half, and lets the app react. */
  async advance(step = this.held[0]) {
    if (step.outcome) this.answer(step);
    else await this.apply(step);
    await this.quiet();
  }

  /** Finishes what is held, and holds nothing further. */
  async letGo() {
    this.holdIf = () => false;
    await this.quiet();
    while (this.held.length > 0) await this.advance();
  }

  /** Resolves once the app can get no further by itself. */
  async quiet() {
    do {
      await Promise.all(this.running);
      await setImmediate();
    } while (this.running.size > 0);
  }

  /** The app never hears of anything again, and nothing that it asks for happens. */
  kill() {
    this.alive = false;
    this.held = [];
  }

  private async apply(step) {
    step.outcome = (async () => step.effect())();
    const ended = step.outcome.catch(() => {});
    this.running.add(ended);
    await ended;
    this.running.delete(ended);
  }

  private answer(step) {
    this.release(step);
    if (this.alive) step.resolve(step.outcome);
  }

  private release(step) {
    this.held = this.held.filter(other => other !== step);
  }
}
