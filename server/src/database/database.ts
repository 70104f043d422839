import type { Compilable, CompiledQuery } from 'kysely';
import type { Engine, Queries, Work } from './engine';

/** Stands where a prepared query takes an argument. */
class Slot {
  constructor(readonly name: string) {}
}

const SLOTS = new Proxy({}, { get: (_, name: string) => new Slot(name) });

export type PreparedQuery<Args, Row> = (
  args: Args,
  tx?: Queries,
) => Promise<Row[]>;

export class Database {
  /** For reading. Writes go through `write`, and never use this inside it: on SQLite it would wait for ever. */
  readonly read: Queries;

  constructor(private readonly engine: Engine) {
    this.read = engine.queries;
  }

  get engineName(): Engine['name'] {
    return this.engine.name;
  }

  /** One transaction, on disk when it resolves. By itself it stops no race: use a conditional statement or `writeLocked`. */
  write<Result>(work: Work<Result>): Promise<Result> {
    return this.engine.transact(work);
  }

  /** A transaction that first waits for all others with the same lock name, in any process. */
  writeLocked<Result>(lock: string, work: Work<Result>): Promise<Result> {
    return this.engine.transact(work, lock);
  }

  /** Like `write` for work of exactly one statement, without PostgreSQL's round trips to begin and commit. */
  writeStatement<Result>(work: Work<Result>): Promise<Result> {
    return this.engine.runStatement(work);
  }

  /**
   * Builds, compiles and plans a busy query once, at its first use.
   * `build` gets placeholders for `args`: it may pass them to the query as values, but not compute with them.
   */
  prepare<Args extends object, Row>(
    build: (db: Queries, args: Args) => Compilable<Row>,
  ): PreparedQuery<Args, Row> {
    let compiled: CompiledQuery<Row> | undefined;
    return async (args, tx = this.read) => {
      if (!compiled) {
        const query = build(this.read, SLOTS as Args).compile();
        this.engine.keepPrepared(query.sql);
        compiled = query;
      }
      const parameters = compiled.parameters.map(value =>
        value instanceof Slot ? args[value.name as keyof Args] : value,
      );
      return (await tx.executeQuery<Row>({ ...compiled, parameters })).rows;
    };
  }

  close(): Promise<void> {
    return this.engine.close();
  }
}
