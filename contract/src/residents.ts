import { plainWords, spellings } from './spelling';
import type { Resident } from './wire';

type Named = Pick<Resident, 'firstName' | 'lastName'>;

/** Works something out once for each array of residents, which therefore must not be changed. */
export function perRoster<Roster extends object, Result>(
  derive: (residents: Roster) => Result,
): (residents: Roster) => Result {
  const results = new WeakMap<Roster, Result>();
  return residents => {
    const result = results.get(residents) ?? derive(residents);
    results.set(residents, result);
    return result;
  };
}

export const fullName = ({ firstName, lastName }: Named): string =>
  `${firstName} ${lastName}`.trim();

/** A name as every screen shows it: "Margaret Thompson (Peggy)". */
export function shownName(
  person: (Named | { name: string }) & Pick<Resident, 'knownAs'>,
): string {
  const name = 'name' in person ? person.name : fullName(person);
  const { knownAs } = person;
  return knownAs && !`${name} `.startsWith(`${knownAs} `)
    ? `${name} (${knownAs})`
    : name;
}

/** Why a personal message cannot go to this resident's family, or null. */
export function recipientProblem(
  resident: Pick<Resident, 'status' | 'familyId'>,
): 'deactivated' | 'no_family' | null {
  if (resident.status !== 'active') return 'deactivated';
  return resident.familyId === null ? 'no_family' : null;
}

const keysOf = (name: string): string[] =>
  spellings(name).map(words => words.join(''));

/** Keys that two names share when a reader could take one for the other: Müller, Muller and Mueller. */
export const nameKeys = (resident: Named): string[] =>
  keysOf(fullName(resident));

/** A known-as name stands for the first name or, if it has several words, may stand for the whole name. */
function knownAsKeys({ knownAs, lastName }: Namesake): string[] {
  if (!knownAs) return [];
  const isWhole = plainWords(knownAs).length > 1;
  return [
    ...nameKeys({ firstName: knownAs, lastName }),
    ...(isWhole ? keysOf(knownAs) : []),
  ];
}

type Namesake = Named & Pick<Resident, 'id' | 'knownAs'>;

/** The ids of residents who share their name, or the name that they are known by, with another one of the list. */
export function namesakeIds(residents: readonly Namesake[]): Set<string> {
  const firstWithKey = new Map<string, string>();
  const ids = new Set<string>();
  for (const resident of residents) {
    const { id } = resident;
    for (const key of [...nameKeys(resident), ...knownAsKeys(resident)]) {
      const other = firstWithKey.get(key);
      if (other === undefined) firstWithKey.set(key, id);
      else if (other !== id) ids.add(other).add(id);
    }
  }
  return ids;
}

/**
 * Who must not be in the photos of a message to this resident's family or, without one, to all. Active residents come first.
 * Of those who have left, it lists only the ones with a recorded restriction, or a home's whole history would swell the count.
 */
export function keptOutOfPhotos<
  Item extends Pick<
    Resident,
    'id' | 'status' | 'photoConsent' | 'photoConsentRecorded'
  >,
>(residents: readonly Item[], recipientId?: string): Item[] {
  return residents
    .filter(
      ({ id, status, photoConsent, photoConsentRecorded }) =>
        (status === 'active' || photoConsentRecorded) &&
        (photoConsent === 'none' ||
          (photoConsent === 'family_only' && id !== recipientId)),
    )
    .sort((a, b) => +(a.status !== 'active') - +(b.status !== 'active'));
}

/** Sorts text by code unit. `Intl`'s order differs between devices. */
export const compareText = (a: string, b: string): number =>
  a < b ? -1 : +(a > b);

/** A key by which "2" sorts before "10". */
export const naturalKey = (text: string): string =>
  plainWords(text)
    .join(' ')
    .replace(/ ?(\d+) ?/g, (_, digits: string) => digits.padStart(12, '0'));

/** By room, with no room last, then by name. */
export function inRoomOrder<Item extends Named & Pick<Resident, 'id' | 'room'>>(
  residents: readonly Item[],
): Item[] {
  const keyOf = ({ room, lastName, firstName, id }: Item) =>
    [
      naturalKey(room ?? '') || '\uffff',
      plainWords(`${lastName} ${firstName}`).join(' '),
      id,
    ].join('\t');
  return residents
    .map(resident => ({ resident, key: keyOf(resident) }))
    .sort((a, b) => compareText(a.key, b.key))
    .map(({ resident }) => resident);
}
