import type { Engine, Locks, Queries, Work } from './engine';
import { PreparedQuery, type QueryTemplate } from './prepared-query';

/** A command takes this lock exclusively, and writes to messages share it. So no message is written while a command runs. */
export const OPERATOR_LOCK = 'operator';

export class Database {
  private readonly prepared = new WeakMap<object, unknown>();

  constructor(
    private readonly engine: Engine,
    private readonly checkUsable?: Work<void>,
  ) {}

  /** For reading outside a write. Inside one, use its `tx`: the tests throw if you forget. */
  get read(): Queries {
    return this.engine.queries;
  }

  get engineName(): Engine['name'] {
    return this.engine.name;
  }

  /**
   * One transaction, on disk when it resolves. It first waits for its locks, which hold across processes.
   * Without locks, other writes may run at the same time: put the condition into the statement that makes the change.
   */
  write<Result>(work: Work<Result>, locks?: Locks): Promise<Result> {
    return this.engine.transact(work, locks, this.checkUsable);
  }

  /** Throws if the database or its folder is no longer the one that was opened. Every write checks this by itself. */
  async requireUsable(): Promise<void> {
    await this.checkUsable?.(this.read);
  }

  /** For frequent queries. The template must be a module-level constant, so that its SQL is built and planned only once. */
  async runPrepared<Args extends object, Row>(
    template: QueryTemplate<Args, Row>,
    args: NoInfer<Args>,
    tx = this.read,
  ): Promise<Row[]> {
    const query = this.prepare(template).withArgs(args);
    return (await tx.executeQuery(query)).rows;
  }

  close(): Promise<void> {
    return this.engine.close();
  }

  private prepare<Args extends object, Row>(
    template: QueryTemplate<Args, Row>,
  ): PreparedQuery<Args, Row> {
    const known = this.prepared.get(template);
    if (known) return known as PreparedQuery<Args, Row>;
    const query = new PreparedQuery(this.engine.queries, template);
    this.engine.keepPrepared(query.compiled.sql);
    this.prepared.set(template, query);
    return query;
  }
}
