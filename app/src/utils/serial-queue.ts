/** Runs jobs one at a time, in the order given. A failed job does not stop the next. */
export class SerialQueue {
  private last: Promise<unknown> = Promise.resolve();

  run<Result>(job: () => Promise<Result>): Promise<Result> {
    const result = this.last.then(job);
    this.last = result.catch(() => undefined);
    return result;
  }

  /** Resolves once every job given so far has ended. */
  async idle(): Promise<void> {
    await this.last;
  }
}
