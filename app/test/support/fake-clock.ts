export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const DAY = 24 * 60 * MINUTE;

export class FakeClock {
  /** What the user has set the clock to, at the start. Timers take no notice of it. */
  setting = Date.UTC(2027, 0, 4, 9);
  timers = [];

  private elapsed = 0;

  now = () => this.setting + this.elapsed;
  uptime = () => this.elapsed;

  after = (milliseconds: number, action: () => void) => {
    const timer = { due: this.elapsed + milliseconds, action };
    this.timers = [...this.timers, timer].sort((a, b) => a.due - b.due);
    return () => void (this.timers = this.timers.filter(t => t !== timer));
  };

  /** Lets time go by, awaiting `react` after each timer. */
  async pass(milliseconds: number, react: () => Promise<void>) {
    const end = this.elapsed + milliseconds;
    while (this.timers[0]?.due <= end) {
      const { due, action } = this.timers.shift();
      this.elapsed = due;
      action();
      await react();
    }
    this.elapsed = end;
  }
}
