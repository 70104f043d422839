import * as v from 'valibot';
import { parseJson } from '../../utils/json';

type StoredFields = Record<string, unknown>;

/** Takes a record from one format to the next. It must not read or write anything else. */
export type FormatStep = (record: StoredFields) => StoredFields;

export type StoredRecord<Value> =
  | { state: 'read'; value: Value }
  /** `newer`: a later release wrote it. Like a damaged one, it must be left as it is. */
  | { state: 'absent' | 'damaged' | 'newer'; value?: undefined };

const NumberedSchema = v.looseObject({
  format: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

/**
 * Reads and writes one kind of stored record. `steps[0]` takes format 1 to 2, and so on; only ever append.
 * Steps run in memory at each reading. The stored text changes only when the record is next
 * written, in one write, so a crash leaves it whole in the old format or the new.
 */
export function storedFormat<Value extends object>(
  schema: v.GenericSchema<unknown, Value>,
  steps: readonly FormatStep[] = [],
) {
  const current = steps.length + 1;

  function parse(text: string | null): StoredRecord<Value> {
    if (text === null) return { state: 'absent' };
    const stored = parseJson(text);
    if (!v.is(NumberedSchema, stored)) return { state: 'damaged' };
    if (stored.format > current) return { state: 'newer' };
    try {
      const upgraded = steps
        .slice(stored.format - 1)
        .reduce<StoredFields>((record, step) => step(record), stored);
      return { state: 'read', value: v.parse(schema, upgraded) };
    } catch {
      return { state: 'damaged' };
    }
  }

  return {
    parse,
    stringify: (value: Value): string =>
      JSON.stringify({ ...value, format: current }),
  };
}
