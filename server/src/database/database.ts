import type { Compilable, CompiledQuery } from 'kysely';
import type { Engine, Queries, Work } from './engine';

/** Stands where a prepared query takes an argument. */
class Slot {
  constructor(readonly name: string) {}
}

const SLOTS = new Proxy({}, { get: (_, name: string) => new Slot(name) });

/** Gets placeholders for `args`: it may hand them to the query as values, but not compute with them. */
export type QueryTemplate<Args, Row> = (
  db: Queries,
  args: Args,
) => Compilable<Row>;

export class Database {
  /** For reading. Writes go through `write`, and never use this inside it: on SQLite it would wait for ever. */
  readonly read: Queries;
  private readonly compiled = new WeakMap<object, CompiledQuery>();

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

  /** For busy queries. Each template, a module-level constant, is built, compiled and planned once. */
  async runPrepared<Args extends object, Row>(
    template: QueryTemplate<Args, Row>,
    args: NoInfer<Args>,
    tx = this.read,
  ): Promise<Row[]> {
    let query = this.compiled.get(template);
    if (!query) {
      query = template(this.read, SLOTS as Args).compile();
      this.engine.keepPrepared(query.sql);
      this.compiled.set(template, query);
    }
    const parameters = query.parameters.map(value =>
      value instanceof Slot ? args[value.name as keyof Args] : value,
    );
    const { rows } = await tx.executeQuery({ ...query, parameters });
    return rows as Row[];
  }

  close(): Promise<void> {
    return this.engine.close();
  }
}
