import { fullName } from '@care/contract';
import { Problems, quoted } from '../problems';
import {
  checkRecords,
  type CheckedRecords,
  type Locator,
} from '../records/check-records';
import type { ImportReport } from '../records/import-report';
import {
  guardedValues,
  residentDetails,
  residentDifferences,
} from '../records/merge-resident';
import {
  applyChanges,
  newcomer,
  type ResidentChanges,
  type ResidentRecord,
} from '../records/resident-changes';
import {
  RESIDENT_FIELDS,
  type ResidentFieldName,
} from '../records/resident-fields';
import type { Safeguards } from '../records/safeguards';
import { tally } from '../sheets/tally';
import { matchRows } from './match-rows';
import type { RosterRow } from './read-roster';

const columnName = (field: string): string =>
  field in RESIDENT_FIELDS
    ? RESIDENT_FIELDS[field as ResidentFieldName].label
    : 'id';

const splitOf = ({ wholeName, firstName, lastName }: RosterRow): string =>
  wholeName === undefined
    ? ''
    : ` (first name ${quoted(firstName)}, last name ${quoted(lastName)})`;

/** A roster never changes a code. Nor does an empty cell take a name away, or one column for both names split them anew. */
function changesTo(
  stored: ResidentRecord,
  row: RosterRow,
  safeguards: Safeguards,
): ResidentChanges {
  const {
    place: _place,
    id: _id,
    wholeName,
    firstName,
    lastName,
    ...values
  } = row;
  const isSameName = fullName(row) === fullName(stored);
  const names =
    wholeName === undefined
      ? { firstName: firstName || undefined, lastName: lastName || undefined }
      : { firstName, lastName };
  return {
    ...values,
    ...(!isSameName && names),
    ...guardedValues(safeguards, stored, { ...values, familyCode: undefined }),
  };
}

/** What a roster would change in a setting. It refuses if any row is wrong or in doubt. */
export function planRoster(
  rows: RosterRow[],
  settingId: string,
  stored: ResidentRecord[],
  safeguards: Safeguards,
  report: ImportReport,
): { records: CheckedRecords; summary: string } {
  const problems = new Problems();
  const matches = matchRows(rows, settingId, stored, problems);
  const entries: ({ place: string } & ReturnType<typeof applyChanges>)[] = [];

  for (const row of rows) {
    const { place, id, wholeName: _split, ...values } = row;
    const before = matches.get(row);
    if (!before) {
      entries.push({ place, ...applyChanges(newcomer(settingId, id), values) });
      report.list(
        'Add',
        [fullName(row) + splitOf(row), ...residentDetails(row)].join(', '),
      );
      continue;
    }
    const changes = changesTo(before, row, safeguards);
    if (
      report.listChange(fullName(before), residentDifferences(before, changes))
    )
      entries.push({ place, ...applyChanges(before, changes) });
    if (row.familyCode && row.familyCode !== before.familyCode)
      report.list(
        'Keep',
        `${fullName(before)}'s family code, which is not the one in ${place}`,
      );
  }

  const matched = new Set(matches.values());
  const absent = stored.filter(resident => !matched.has(resident));
  for (const { room, ...resident } of absent)
    report.list(
      'Keep',
      `${fullName(resident)}${room ? `, room ${room}` : ''}, who is not in the file`,
    );

  const withFamily = entries.filter(entry => entry.family);
  const locate: Locator = (kind, index, path) => {
    const place =
      (kind === 'families' ? withFamily : entries)[index]?.place ?? '';
    return path ? `${place}, ${columnName(path.replace(/\..*/, ''))}` : place;
  };
  const added = rows.length - matches.size;
  return {
    records: checkRecords(
      {
        residents: entries.map(entry => entry.resident),
        families: withFamily.map(entry => entry.family),
      },
      locate,
      problems,
    ),
    summary: tally(
      {
        rows: rows.length,
        added,
        changed: entries.length - added,
        absent: absent.length,
      },
      'resident',
    ),
  };
}
