import type { Kysely, RawBuilder } from 'kysely';
import type { Tables } from './tables';

/** Runs queries, inside a transaction or outside one. */
export type Queries = Kysely<Tables>;

export type Work<Result> = (tx: Queries) => Promise<Result>;

/** Names of locks. Any number of transactions may hold one `shared`, while none holds it `exclusive`. */
export interface Locks {
  shared?: string;
  exclusive: string[];
}

/** All that differs between SQLite and PostgreSQL. */
export interface Engine {
  readonly name: 'sqlite' | 'postgres';
  readonly queries: Queries;
  /** The column type of text that is compared and sorted byte by byte. */
  readonly keyType: RawBuilder<unknown>;
  /** An SQL expression that has a different value in a restored copy of this database. */
  readonly copyId: RawBuilder<string | null>;
  /** `check` runs once the locks are held, and throws to prevent the work. */
  transact<Result>(
    work: Work<Result>,
    locks?: Locks,
    check?: Work<void>,
  ): Promise<Result>;
  /** From now on this SQL is parsed and planned once per connection. */
  keepPrepared(sql: string): void;
  hasTable(name: string): Promise<boolean>;
  close(): Promise<void>;
}
