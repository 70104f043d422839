import type { StoredRecord } from '../storage/stored-format';

/** A later release of the app has stored this. It is left as it is, and this release does not start. */
export class NewerRecordError extends Error {
  constructor() {
    super('A later release of the app has stored this record');
  }
}

/** Null for a record that is absent or damaged. */
export function valueUnlessNewer<Value>(
  record: StoredRecord<Value>,
): Value | null {
  if (record.state === 'newer') throw new NewerRecordError();
  return record.value ?? null;
}
