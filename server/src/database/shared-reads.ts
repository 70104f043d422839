import { setImmediate } from 'node:timers';
import type { Pool } from 'pg';
import { PostgresConnection, type Statement } from './postgres-connection';

/** One PostgreSQL process runs these reads in turn, so with more of them the last would wait too long. */
const MOST_ON_ONE_CONNECTION = 16;

interface WaitingRead {
  statement: Statement;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/**
 * Reads that arrive in one turn of the event loop share a connection and a round trip. Each is a transaction of its own.
 * For quick reads only, since each waits for those before it.
 */
export class SharedReads {
  private waiting: WaitingRead[] = [];

  constructor(private readonly pool: Pool) {}

  run(statement: Statement): Promise<unknown> {
    return new Promise((resolve, reject) => {
      if (this.waiting.push({ statement, resolve, reject }) === 1)
        setImmediate(() => this.sendWaiting());
    });
  }

  private sendWaiting(): void {
    while (this.waiting.length > 0) {
      const reads = this.waiting.splice(0, MOST_ON_ONE_CONNECTION);
      this.send(reads).catch((error: unknown) => {
        for (const read of reads) read.reject(error);
      });
    }
  }

  private async send(reads: WaitingRead[]): Promise<void> {
    const connection = await PostgresConnection.borrow(this.pool);
    await Promise.all(
      reads.map(read =>
        connection.run(read.statement).then(read.resolve, read.reject),
      ),
    );
    connection.release();
  }
}
