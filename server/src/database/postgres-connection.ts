import { setImmediate } from 'node:timers';
import { DatabaseError, type Pool, type PoolClient } from 'pg';
import { ApiError } from '../common/api-error';

/** The SQLSTATEs of temporary trouble: a lost connection, a deadlock, too little memory or too many connections, a shutdown, a read-only standby, a time limit. */
const PASSING_TROUBLE = /^(08|40|53[2-4]|57|25006|25P03|55P03)/;

/** An error without an SQLSTATE comes from the connection. */
const meansUnavailable = (error: unknown): boolean =>
  !(error instanceof DatabaseError) || PASSING_TROUBLE.test(error.code ?? '');

/** A query as pg takes it. One with a name is parsed and planned once per connection. */
export type Statement =
  string | { name?: string; text: string; values: unknown[] };

/**
 * A connection borrowed from a pool in pipeline mode: a statement is sent without waiting for the replies to earlier ones.
 * PostgreSQL runs them in order.
 */
export class PostgresConnection {
  private failure?: ApiError;
  private isGathering = false;

  private constructor(private readonly client: PoolClient) {}

  static async borrow(pool: Pool): Promise<PostgresConnection> {
    try {
      return new PostgresConnection(await pool.connect());
    } catch (cause) {
      throw new ApiError('unavailable', { cause });
    }
  }

  async run(statement: Statement): Promise<unknown> {
    // After a failure nothing more is sent, not even a rollback, which could hang as well. `release` drops the connection, and that rolls back.
    if (this.failure) throw this.failure;
    this.gatherWrites();
    try {
      return await this.client.query(statement);
    } catch (cause) {
      if (!meansUnavailable(cause)) throw cause;
      this.failure = new ApiError('unavailable', { cause });
      throw this.failure;
    }
  }

  release(discard?: boolean): void {
    this.client.release(this.failure ?? discard);
  }

  /** Sends all statements of one turn of the event loop in a single write to the socket. That write is the most costly part of a query. */
  private gatherWrites(): void {
    if (this.isGathering) return;
    const { stream } = this.client.connection;
    this.isGathering = true;
    stream.cork();
    setImmediate(() => {
      this.isGathering = false;
      stream.uncork();
    });
  }
}
