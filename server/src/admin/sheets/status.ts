// Whether a row's person is still there, by its status and any date of death, discharge or leaving.
import type { ResidentStatus } from '@care/contract';
import { quoted } from '../problems';
import type { ImportReport } from '../records/import-report';
import { RESIDENT_FIELDS } from '../records/resident-fields';
import type { SheetDates } from './dates';
import type { Column } from './headings';
import { glossary, list, wordReader } from './words';

const BETWEEN_CELLS = '\0';

export const LEAVING: Column = {
  label: 'date of leaving',
  headings: list(
    'date of death, death date, DOD, died, died on, deceased, deceased date, date deceased, discharge, discharged, discharged on, discharge date, date of discharge, date discharged, ' +
      'date of discharge/death, date of death/discharge, discharge/death date, leaving date, leave date, date left, left, left on, end date, departure date, date of departure, moved out, move-out date, ' +
      'Sterbedatum, Sterbetag, Todesdatum, Todestag, verstorben, verstorben am, gestorben, gestorben am, Auszug, Auszug am, Auszugsdatum, ausgezogen, ausgezogen am, ' +
      'Entlassung, Entlassungsdatum, Entlassdatum, entlassen, entlassen am, Austritt, Austrittsdatum',
  ),
  joiner: BETWEEN_CELLS,
  isDate: true,
  headingSign:
    /death|died|deceas|discharg|leav(ing|er)|\bleft\b|depart(ed|ure)|\bexit|terminat|sterbe|storben|todes|auszug|ausgezog|entlass|austritt/,
};

/** Such a column may also be a mere tick. */
const answerOf = glossary({
  yes: list('yes, y, x, true, ja, j, wahr'),
  no: list('no, n, false, nein, falsch'),
});
const statusOf = wordReader<ResidentStatus>(
  'status',
  RESIDENT_FIELDS.status.words ?? {},
);

/** The separate cells of a column of dates. */
export const dateTexts = (joined: string): string[] =>
  joined.split(BETWEEN_CELLS).filter(Boolean);

/** Someone who has died or left is deactivated, whatever the status says. */
export function readStatus(
  place: string,
  cells: { status: string; leaving: string },
  dates: SheetDates,
  report: ImportReport,
): ResidentStatus | undefined {
  const status = statusOf(cells.status, place, report.problems);
  const leavings = dateTexts(cells.leaving).filter(
    text => answerOf(text) !== 'no',
  );
  const past = leavings.filter(
    text => answerOf(text) === 'yes' || dates.hasCome({ place, text }),
  );
  if (leavings.length === 0 || status === 'deactivated') return status;
  if (past.length === 0) {
    report.list(
      'Note',
      `${place} leaves on ${leavings[0]}. Import the file again then`,
    );
    return status;
  }
  if (status)
    report.list(
      'Note',
      `${place} says ${quoted(cells.status)}, but is deactivated for its date of leaving, ${quoted(past.join())}`,
    );
  return 'deactivated';
}
