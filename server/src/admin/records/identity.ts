// An import never turns a stored person into another: their family would read a stranger's wall.
import { fullName, nameKeys } from '@care/contract';
import type { Problems } from '../problems';
import type { ResidentRecord } from './resident-changes';

interface Named {
  firstName: string;
  lastName: string;
}

/** What a file says of someone, and the stored resident whom it means, if any. */
export interface Claim extends Named {
  place: string;
  settingId: string;
  birthDate?: string | null;
  stored?: ResidentRecord;
}

/** Whatever their case and accents. */
export function sameName(one: string, other: string): boolean {
  if (one === other) return true;
  const [keys, otherKeys] = [one, other].map(firstName =>
    nameKeys({ firstName, lastName: '' }),
  );
  return Boolean(keys?.some(key => otherKeys?.includes(key)));
}

/** Returns a look-up of the items that share a key with someone. It keeps two for each key, enough to tell none, one and several. */
export function indexBy<Key, Item extends Key>(
  items: Item[],
  keysOfItem: (item: Key) => string[],
): (wanted: Key) => Item[] {
  const index = new Map<string, Item[]>();
  for (const item of items)
    for (const key of keysOfItem(item))
      index.set(key, [...(index.get(key) ?? []), item].slice(0, 2));
  return wanted => [
    ...new Set(keysOfItem(wanted).flatMap(key => index.get(key) ?? [])),
  ];
}

export const described = (resident: ResidentRecord): string =>
  `${fullName(resident)} (id ${resident.id}, born ${resident.birthDate ?? 'on an unknown date'})`;

const keysInSetting = (person: Named & { settingId: string }): string[] =>
  nameKeys(person).map(key => `${person.settingId} ${key}`);

const keepsAName = (claim: Named, stored: Named): boolean =>
  (['firstName', 'lastName'] as const).some(
    part => stored[part] && sameName(stored[part], claim[part]),
  );

/** `neighbours` are all stored residents of the claims' settings. */
export function checkResidentIdentities(
  claims: Claim[],
  neighbours: ResidentRecord[],
  problems: Problems,
): void {
  const newlyNamed = new Set(
    claims.filter(
      claim =>
        !claim.stored || !sameName(fullName(claim), fullName(claim.stored)),
    ),
  );
  const anyRenamed = [...newlyNamed].some(claim => claim.stored);
  const storedWithName = indexBy(anyRenamed ? neighbours : [], keysInSetting);
  const claimsWithName = indexBy(
    anyRenamed ? [...newlyNamed] : [],
    keysInSetting,
  );

  function causeOfDoubt(
    claim: Claim,
    stored: ResidentRecord,
  ): string | undefined {
    if (
      claim.birthDate &&
      stored.birthDate &&
      claim.birthDate !== stored.birthDate
    )
      return `the birth date would become ${claim.birthDate}`;
    if (!newlyNamed.has(claim)) return undefined;
    const renaming = `the name would become ${fullName(claim)}`;
    const [namesake] = storedWithName(claim);
    if (namesake)
      return `${renaming}, which is that of the resident ${namesake.id}`;
    const [takesOldName] = claimsWithName(stored);
    if (takesOldName)
      return `${renaming}, while ${takesOldName.place} takes the old one`;
    return keepsAName(claim, stored) ? undefined : renaming;
  }

  for (const claim of claims) {
    const { stored, place } = claim;
    const cause = stored && causeOfDoubt(claim, stored);
    if (cause)
      problems.add(
        place,
        `it stands for ${described(stored)}, but describes someone else: ${cause}. ` +
          `Give a new person a new id and family code. To correct this one, use "resident set --id ${stored.id}" first.`,
      );
  }
}
