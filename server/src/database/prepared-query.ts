import type { Compilable, CompiledQuery } from 'kysely';
import type { Queries } from './engine';

/** Builds a query. It is called with placeholders in place of real `args`, so it may only pass them on as values, never compute or branch with them. */
export type QueryTemplate<Args, Row> = (
  db: Queries,
  args: Args,
) => Compilable<Row>;

/** Stands where a prepared query takes an argument. */
class Placeholder {
  constructor(readonly name: string) {}
}

/** A template's query, built once. It throws if the template's SQL depends on its arguments. */
export class PreparedQuery<Args extends object, Row> {
  readonly compiled: CompiledQuery<Row>;
  private readonly argNames: (keyof Args)[];
  private readonly checkedCases = new Set<string>();

  constructor(
    private readonly db: Queries,
    private readonly template: QueryTemplate<Args, Row>,
  ) {
    const read = new Set<string>();
    const placeholders = new Proxy({} as Args, {
      get(_, name: string) {
        read.add(name);
        return new Placeholder(name);
      },
    });
    this.compiled = template(db, placeholders).compile();
    this.argNames = [...read] as (keyof Args)[];

    for (const value of this.compiled.parameters)
      if (value instanceof Placeholder) read.delete(value.name);
    if (read.size > 0) throw this.misuse([...read].join(', '));
  }

  withArgs(args: Args): CompiledQuery<Row> {
    this.checkCase(args);
    const parameters = this.compiled.parameters.map(value =>
      value instanceof Placeholder ? args[value.name as keyof Args] : value,
    );
    const { sql, query, queryId } = this.compiled;
    return { sql, query, queryId, parameters };
  }

  /** Catches a template that branches on a null or empty argument, which placeholders cannot show. Each new combination is built once with its real values, and must give the same SQL. */
  private checkCase(args: Args): void {
    let key = '';
    for (const name of this.argNames)
      key += args[name] ? ',' : `${String(args[name])},`;
    if (this.checkedCases.has(key)) return;
    if (this.template(this.db, args).compile().sql !== this.compiled.sql)
      throw this.misuse('an argument');
    this.checkedCases.add(key);
  }

  private misuse(what: string): Error {
    return new Error(
      `The prepared query ${this.template.name} computes or branches with ${what}. Write one template for each case, or an ordinary query.`,
    );
  }
}
