// What any import does to one resident.
import { fullName } from '@care/contract';
import { checkSameResident, type ResidentInFile } from './identity';
import { difference, shown, type ImportReport } from './import-report';
import { sameName } from './names';
import { narrowed } from './narrowing';
import type { ResidentChanges, ResidentRecord } from './resident-changes';
import { RESIDENT_FIELD_NAMES, RESIDENT_FIELDS } from './resident-fields';

/** The file's spelling counts, but it takes away neither a name nor a split that someone has corrected. */
function nameAfter(stored: ResidentRecord, inFile: ResidentInFile) {
  const { firstName, lastName } =
    fullName(stored) === fullName(inFile) ? stored : inFile;
  return sameName(fullName(stored), fullName(inFile))
    ? { firstName, lastName }
    : {
        firstName: firstName || stored.firstName,
        lastName: lastName || stored.lastName,
      };
}

/** What an import may apply to a stored resident, whom the report calls `who`. */
export function allowedChanges(
  stored: ResidentRecord,
  inFile: ResidentInFile,
  who: string,
  report: ImportReport,
) {
  checkSameResident(stored, inFile, report.problems);
  if (inFile.familyCode && inFile.familyCode !== stored.familyCode)
    report.list(
      'Keep',
      `${who}: the family code, which is not the one in ${inFile.place}`,
    );
  return {
    ...nameAfter(stored, inFile),
    birthDate: stored.birthDate ?? inFile.birthDate ?? null,
    knownAs: inFile.knownAs ?? stored.knownAs,
    unit: inFile.unit ?? stored.unit,
    room: inFile.room === undefined ? stored.room : inFile.room,
    memberNames: inFile.memberNames,
    familyCode: stored.familyCode,
    status: narrowed(report, who, 'status', stored.status, inFile.status),
    photoConsent: narrowed(
      report,
      who,
      'photo consent',
      stored.photoConsent,
      inFile.photoConsent,
    ),
  };
}

export const residentDifferences = (
  stored: ResidentRecord,
  changes: ResidentChanges,
): string[] =>
  RESIDENT_FIELD_NAMES.flatMap(field =>
    changes[field] === undefined
      ? []
      : difference(RESIDENT_FIELDS[field].label, stored[field], changes[field]),
  );

/** What follows a new resident's name in the list of changes. A code is a key and the list may go to a log, so it is never shown. */
export const residentDetails = (resident: ResidentChanges): string[] =>
  [
    resident.room && `room ${resident.room}`,
    resident.unit && `unit ${resident.unit}`,
    resident.knownAs && `known as ${resident.knownAs}`,
    resident.birthDate && `born ${resident.birthDate}`,
    resident.status === 'deactivated' && resident.status,
    resident.photoConsent !== 'not_recorded' &&
      resident.photoConsent &&
      `photo consent ${resident.photoConsent}`,
    resident.memberNames?.length &&
      `family members ${shown(resident.memberNames)}`,
  ].filter((detail): detail is string => Boolean(detail));
