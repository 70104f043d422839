// What any import does to one resident.
import { fullName } from '@care/contract';
import { difference, shown } from './import-report';
import type { ResidentChanges, ResidentRecord } from './resident-changes';
import { RESIDENT_FIELD_NAMES, RESIDENT_FIELDS } from './resident-fields';
import type { Safeguards } from './safeguards';

export const GUARDED_RESIDENT_FIELDS = [
  'familyCode',
  'status',
  'photoConsent',
] as const;
type Guarded = (typeof GUARDED_RESIDENT_FIELDS)[number];

/** The values that admit or shut out a family: the file's, unless a safeguard keeps the stored one. */
export function guardedValues(
  safeguards: Safeguards,
  stored: ResidentRecord,
  inFile: { [Field in Guarded]?: ResidentRecord[Field] | null },
): Pick<ResidentRecord, Guarded> {
  const who = { id: stored.id, name: `${fullName(stored)} (id ${stored.id})` };
  const choose = <Field extends Guarded>(field: Field) =>
    safeguards.choose<ResidentRecord[Field]>(
      field,
      who,
      stored[field],
      inFile[field],
    );
  return {
    familyCode: choose('familyCode'),
    status: choose('status'),
    photoConsent: choose('photoConsent'),
  };
}

/** A code is a key, and an import's output may go to a log, so it is never shown. */
export const residentDifferences = (
  stored: ResidentRecord,
  changes: ResidentChanges,
): string[] =>
  RESIDENT_FIELD_NAMES.flatMap(field => {
    const value = changes[field];
    if (value === undefined) return [];
    const found = difference(
      RESIDENT_FIELDS[field].label,
      stored[field],
      value,
    );
    return field === 'familyCode'
      ? found.map(() => 'a new family code')
      : found;
  });

/** What follows a new resident's name in the list of changes. */
export const residentDetails = (resident: ResidentChanges): string[] =>
  [
    resident.room && `room ${resident.room}`,
    resident.unit && `unit ${resident.unit}`,
    resident.knownAs && `known as ${resident.knownAs}`,
    resident.birthDate && `born ${resident.birthDate}`,
    resident.status === 'deactivated' && resident.status,
    resident.photoConsent !== 'all' &&
      resident.photoConsent &&
      `photo consent ${resident.photoConsent}`,
    resident.memberNames?.length &&
      `family members ${shown(resident.memberNames)}`,
  ].filter((detail): detail is string => Boolean(detail));
