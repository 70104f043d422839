// The ways in which a sheet may lay out people's names.
import { RESIDENT_FIELDS } from '../records/resident-fields';
import type { Column } from './headings';
import { list } from './words';

export const NAME_COLUMNS = {
  firstName: RESIDENT_FIELDS.firstName,
  lastName: RESIDENT_FIELDS.lastName,
  /** Beside a first name it is the last name, as in German, and beside a last name the first. */
  name: { label: 'name', headings: [] },
  wholeName: {
    label: 'full name',
    headings: list(
      'resident, resident name, residents name, name of resident, client, client name, service user, staff name, staff member, employee, employee name, display name, first and last name, first name last name, ' +
        'Bewohner, Bewohner/in, Bewohnername, Name des Bewohners, Mitarbeiter, Mitarbeiter/in, Vor- und Nachname, Vorname Name, Vorname Nachname',
    ),
  },
  reversedName: {
    label: 'last name, first name',
    headings: list(
      'last first, name last first, surname first name, surname forename, Name Vorname, Nachname Vorname',
    ),
  },
} satisfies Record<string, Column>;

export type NameColumn = keyof typeof NAME_COLUMNS;

/** The columns that may hold the name, in order of preference. */
const NAME_LAYOUTS: NameColumn[][] = [
  ['firstName', 'lastName'],
  ['firstName', 'name'],
  ['name', 'lastName'],
  ['reversedName'],
  ['wholeName'],
  ['name'],
];

export const layoutOf = (found: { has(column: NameColumn): boolean }) =>
  NAME_LAYOUTS.find(layout => layout.every(column => found.has(column)));
