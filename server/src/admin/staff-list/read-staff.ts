import { canonicalEmail, fullName, type Role } from '@care/contract';
import type { ImportReport } from '../records/import-report';
import type { Column } from '../sheets/headings';
import type { SheetFlags } from '../sheets/options';
import { readPeople } from '../sheets/people-sheet';
import { list, wordReader } from '../sheets/words';

/** A row's values. Those of empty cells are undefined. */
export interface StaffRow {
  place: string;
  displayName: string;
  email: string;
  role?: Role;
  active?: boolean;
}

const COLUMNS = {
  email: {
    label: 'e-mail',
    headings: list(
      'e-mail address, work e-mail, mail, E-Mail-Adresse, Mailadresse',
    ),
    isPersonal: true,
    isRequired: true,
  },
  role: {
    label: 'role',
    headings: list('app role, user role, access level, Rolle, Berechtigung'),
    isRequired: true,
  },
} satisfies Record<string, Column>;

/** The app's own words. A job title is not a role: it does not say who may publish without approval. */
const readRole = wordReader<Role>('role', {
  admin: list('admin, administrator, Administratorin, Administrator/in'),
  regular: list('regular, regular user, Teammitglied'),
  contributor: list(
    'contributor, Mitwirkende Person, Mitwirkende, Mitwirkender',
  ),
});

export async function readStaff(
  file: string,
  flags: SheetFlags,
  report: ImportReport,
): Promise<StaffRow[]> {
  const { people } = await readPeople(file, flags, COLUMNS, report);
  return people.map(({ place, cells, status, ...name }) => ({
    place,
    displayName: fullName(name),
    email: canonicalEmail(cells.email).replace(/^mailto:/, ''),
    // A row without an address is skipped, whatever its role.
    role: cells.email
      ? readRole(cells.role, place, report.problems)
      : undefined,
    active: status && status === 'active',
  }));
}
