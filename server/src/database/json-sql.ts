// Lets a query write JSON, which each database spells in its own way.

import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Engine } from './engine';

type Value = Expression<unknown>;

export interface JsonSql {
  /** The text of an object with these fields. */
  object(fields: Record<string, Value>): RawBuilder<string>;
  /** For a field whose value is JSON text already. */
  embedded(text: Value | string): Value;
  /** For a field whose value is a `Flag`. */
  boolean(flag: Value): Value;
}

const each = (
  fields: Record<string, Value>,
  spell: (name: string, value: Value) => Value,
) =>
  sql.join(Object.entries(fields).map(([name, value]) => spell(name, value)));

export const JSON_SQL: Record<Engine['name'], JsonSql> = {
  sqlite: {
    object: fields =>
      sql`json_object(${each(fields, (name, value) => sql`${sql.lit(name)}, ${value}`)})`,
    embedded: text => sql`json(${text})`,
    boolean: flag => sql`json(iif(${flag}, 'true', 'false'))`,
  },
  postgres: {
    object: fields =>
      sql`(select row_to_json(fields)::text from (select ${each(fields, (name, value) => sql`${value} as ${sql.id(name)}`)}) as fields)`,
    embedded: text => sql`${text}::json`,
    boolean: flag => sql`${flag} = 1`,
  },
};
