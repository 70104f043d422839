import { fullName } from '@care/contract';
import type { Queries } from '../../database/engine';
import { quoted } from '../problems';
import {
  checkRecords,
  type CheckedRecords,
  type Locator,
} from '../records/check-records';
import { tally, type ImportReport } from '../records/import-report';
import {
  allowedChanges,
  residentDetails,
  residentDifferences,
} from '../records/merge-resident';
import {
  applyChanges,
  newcomer,
  type ResidentRecord,
} from '../records/resident-changes';
import {
  RESIDENT_FIELDS,
  type ResidentFieldName,
} from '../records/resident-fields';
import { storedResidents } from '../records/stored';
import { erasedResidentIds, erasedWarning } from '../records/without-erased';
import { erasedRowTest } from './erased-rows';
import {
  checkNewRows,
  matchRows,
  refuseOtherSettingsRoster,
} from './match-rows';
import type { RosterRow } from './read-roster';

/** A resident to be written, and the row that asks for it. */
type Entry = { place: string } & ReturnType<typeof applyChanges>;

function addition(row: RosterRow, settingId: string, report: ImportReport) {
  const { place, id, wholeName, ...values } = row;
  const split =
    wholeName === undefined
      ? ''
      : ` (first name ${quoted(row.firstName)}, last name ${quoted(row.lastName)})`;
  report.list(
    'Add',
    [fullName(row) + split, ...residentDetails(row)].join(', '),
  );
  return { place, ...applyChanges(newcomer(settingId, id), values) };
}

/** Null if the row changes nothing. */
function change(row: RosterRow, stored: ResidentRecord, report: ImportReport) {
  const name = fullName(stored);
  const changes = allowedChanges(stored, row, name, report);
  return report.listChange(name, residentDifferences(stored, changes))
    ? { place: row.place, ...applyChanges(stored, changes) }
    : null;
}

const columnName = (field: string): string =>
  field in RESIDENT_FIELDS
    ? RESIDENT_FIELDS[field as ResidentFieldName].label
    : 'id';

function checkEntries(entries: Entry[], report: ImportReport): CheckedRecords {
  const withFamily = entries.filter(entry => entry.family);
  const locate: Locator = (kind, index, path) => {
    const place =
      (kind === 'families' ? withFamily : entries)[index]?.place ?? '';
    return path ? `${place}, ${columnName(path.replace(/\..*/, ''))}` : place;
  };
  return checkRecords(
    {
      residents: entries.map(entry => entry.resident),
      families: withFamily.map(entry => entry.family),
    },
    locate,
    report.problems,
  );
}

/** What a roster would change in a setting. It refuses if any row is wrong or in doubt. */
export async function planRoster(
  tx: Queries,
  rows: RosterRow[],
  settingId: string,
  report: ImportReport,
): Promise<{ records: CheckedRecords; summary: string }> {
  const stored = await storedResidents(tx, 'settingId', [settingId]);
  const erasedIds = await erasedResidentIds(tx);
  const describesErased = await erasedRowTest(tx, settingId);
  const matches = matchRows(rows, stored, report.problems);
  const matched = new Set(matches.values());
  const absent = stored.filter(resident => !matched.has(resident));
  const newRows = rows.filter(
    row => !matches.has(row) && !erasedIds.has(row.id ?? ''),
  );
  await refuseOtherSettingsRoster(tx, newRows, rows.length, settingId);
  checkNewRows(newRows, rows, absent, report.problems);

  const [added, changed]: [Entry[], Entry[]] = [[], []];
  for (const row of rows) {
    const before = matches.get(row);
    if (before) {
      const entry = change(row, before, report);
      if (entry) changed.push(entry);
    } else if (row.id && erasedIds.has(row.id))
      report.warnings.push(erasedWarning(row.id));
    else if (describesErased(row))
      report.warnings.push(
        `${row.place} describes a resident who was erased, so it was skipped. Remove it from the file. If it is a newcomer, use "resident add" first.`,
      );
    else added.push(addition(row, settingId, report));
  }
  for (const { room, ...resident } of absent)
    report.list(
      'Keep',
      `${fullName(resident)}${room ? `, room ${room}` : ''}, who is not in the file`,
    );

  const counts = {
    rows: matches.size + added.length,
    added: added.length,
    changed: changed.length,
    absent: absent.length,
  };
  return {
    records: checkEntries([...changed, ...added], report),
    summary: tally(counts, 'resident'),
  };
}
