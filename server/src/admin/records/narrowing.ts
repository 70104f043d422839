// An import only narrows: last week's file must not undo what has shut someone out since.
import { quoted } from '../problems';
import { CONSENTS } from './consent';
import type { ImportReport } from './import-report';

/** The values of each field, from the one that allows least. */
const ORDERS = {
  status: ['deactivated', 'active'],
  'photo consent': CONSENTS,
  role: ['contributor', 'regular', 'admin'],
  contributorSeesCodes: [false, true],
};

/** The value to store: the file's, unless it gives none or would widen access without `--widen`. */
export function narrowed<Value extends string | boolean>(
  report: ImportReport,
  who: string,
  field: keyof typeof ORDERS,
  stored: Value,
  inFile: Value | null | undefined,
): Value {
  if (inFile == null) return stored;
  const order: readonly unknown[] = ORDERS[field];
  const widens =
    stored !== 'not_recorded' && order.indexOf(inFile) > order.indexOf(stored);
  if (!widens || report.flags.widen) return inFile;
  report.wideningsLeftOut += 1;
  report.list(
    'Keep',
    `${who}: ${field} ${quoted(String(stored))}, though the file says ${quoted(String(inFile))}`,
  );
  return stored;
}
