import { setImmediate, setTimeout } from 'node:timers/promises';
import { ApiError } from '../common/api-error';
import { SECOND } from '../common/time';
import type { Queries, Work } from './engine';
import type { SqliteHandle, SqliteStatement } from './sqlite-driver';

/** How long a write waits for another process, such as an import, to give up the write lock. */
const WRITE_LOCK_TIMEOUT = 45 * SECOND;
const RETRY_MS = 5;
/** A read meets a lock only while another process opens or closes the file. */
const READ_LOCK_TIMEOUT = 5 * SECOND;

export const isLockedOut = (error: unknown): boolean =>
  (error as { code?: string }).code?.startsWith('SQLITE_BUSY') ?? false;

interface WaitingWrite {
  work: Work<unknown>;
  giveUpAt: number;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/**
 * Runs all writes of this process. Those that wait together share one commit, and so one fsync:
 * each has a savepoint of its own, and none is answered before the commit.
 */
export class SqliteWriter {
  private waiting: WaitingWrite[] = [];
  private draining: Promise<void> | null = null;
  private readonly savepoint: SqliteStatement;
  private readonly release: SqliteStatement;

  constructor(
    private readonly handle: SqliteHandle,
    private readonly queries: Queries,
    /** Throws to prevent a commit. */
    private readonly beforeCommit: () => void,
  ) {
    this.savepoint = handle.prepare('savepoint work');
    this.release = handle.prepare('release work');
  }

  enqueue<Result>(work: Work<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const giveUpAt = performance.now() + WRITE_LOCK_TIMEOUT;
      this.waiting.push({ work, giveUpAt, resolve, reject });
      this.draining ??= this.drain();
    });
  }

  async idle(): Promise<void> {
    await this.draining;
  }

  private async drain(): Promise<void> {
    while (this.waiting.length > 0) {
      // Lets the requests that have already arrived join in.
      await setImmediate();
      const batch = this.waiting.splice(0);
      try {
        const committed = await this.queries
          .connection()
          .execute(tx => this.commit(batch, tx));
        if (!committed) await this.postpone(batch);
      } catch (error) {
        for (const write of batch) write.reject(error);
      }
    }
    this.draining = null;
  }

  /** False if another process holds the write lock. */
  private async commit(batch: WaitingWrite[], tx: Queries): Promise<boolean> {
    if (!this.tryToBegin()) return false;
    try {
      const answers = [];
      for (const write of batch) answers.push(await this.attempt(write, tx));
      this.beforeCommit();
      this.handle.exec('commit');
      for (const answer of answers) answer();
      return true;
    } finally {
      if (this.handle.inTransaction) this.handle.exec('rollback');
    }
  }

  /** SQLite's own wait for the lock would stop the whole process, reads included. */
  private tryToBegin(): boolean {
    try {
      this.handle.exec('pragma busy_timeout = 0; begin immediate');
      return true;
    } catch (error) {
      if (isLockedOut(error)) return false;
      throw error;
    } finally {
      this.handle.exec(`pragma busy_timeout = ${READ_LOCK_TIMEOUT}`);
    }
  }

  /** Returns how to answer the write once the commit has succeeded. */
  private async attempt(write: WaitingWrite, tx: Queries): Promise<() => void> {
    this.savepoint.run();
    try {
      const result = await write.work(tx);
      this.release.run();
      return () => write.resolve(result);
    } catch (error) {
      // Some errors, a full disk among them, end the whole transaction.
      if (!this.handle.inTransaction) throw error;
      this.handle.exec('rollback to work; release work');
      return () => write.reject(error);
    }
  }

  private async postpone(batch: WaitingWrite[]): Promise<void> {
    await setTimeout(RETRY_MS);
    const now = performance.now();
    const message = 'The database is busy. Please try again shortly';
    for (const write of batch.filter(({ giveUpAt }) => giveUpAt <= now))
      write.reject(new ApiError('unavailable', { message }));
    this.waiting = batch
      .filter(({ giveUpAt }) => giveUpAt > now)
      .concat(this.waiting);
  }
}
