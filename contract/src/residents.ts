import { plainWords, spelledOutWords } from './spelling';
import type { Resident } from './wire';

type Named = Pick<Resident, 'firstName' | 'lastName'>;
type Searchable = Named & Pick<Resident, 'id' | 'room'>;

export const fullName = ({ firstName, lastName }: Named): string =>
  `${firstName} ${lastName}`.trim();

/** Why a personal message cannot go to this resident's family, or null. */
export function recipientProblem(
  resident: Pick<Resident, 'status' | 'familyId'>,
): 'deactivated' | 'no_family' | null {
  if (resident.status !== 'active') return 'deactivated';
  return resident.familyId === null ? 'no_family' : null;
}

/** Keys that two names share when a reader could take one for the other: Müller, Muller and Mueller. */
export function nameKeys(resident: Named): string[] {
  const name = fullName(resident);
  return [
    ...new Set([plainWords(name).join(''), spelledOutWords(name).join('')]),
  ];
}

/** The ids of residents who share their name with another one of the list. */
export function namesakeIds(residents: readonly Searchable[]): Set<string> {
  const firstWithKey = new Map<string, string>();
  const ids = new Set<string>();
  for (const resident of residents) {
    for (const key of nameKeys(resident)) {
      const other = firstWithKey.get(key);
      if (other === undefined) firstWithKey.set(key, resident.id);
      else ids.add(other).add(resident.id);
    }
  }
  return ids;
}
