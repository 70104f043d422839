// An import never changes who someone is: one family would read another's wall, or one colleague get another's rights.
import { fullName } from '@care/contract';
import type { Problems } from '../problems';
import { keysOfName, sameName, wordsOfName } from './names';
import type { ResidentChanges, ResidentRecord } from './resident-changes';

/** What a row or a record says of a resident, and where in the file it stands. */
export interface ResidentInFile extends ResidentChanges {
  place: string;
  firstName: string;
  lastName: string;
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
  return wanted =>
    index.size === 0
      ? []
      : [...new Set(keysOfItem(wanted).flatMap(key => index.get(key) ?? []))];
}

export const described = (resident: ResidentRecord): string =>
  `${fullName(resident)} (id ${resident.id}, born ${resident.birthDate ?? 'on an unknown date'})`;

/** Quotes a value so that the command can be pasted into a shell, whatever the file holds. */
const shellWord = (value: string): string =>
  /^[\w.:@-]+$/.test(value) ? value : `'${value.replaceAll("'", "'\\''")}'`;

/** `changes` holds the file's value for each flag of `command` that would make the correction. */
function refuseChanges(
  { place, stored, command }: Record<'place' | 'stored' | 'command', string>,
  changes: Record<string, string | false | null | undefined>,
  problems: Problems,
): void {
  const flags = Object.entries(changes).flatMap(([flag, value]) =>
    typeof value === 'string' ? `${flag} ${shellWord(value)}` : [],
  );
  if (flags.length > 0)
    problems.add(
      place,
      `it stands for ${stored}, but describes someone else. A new person needs an id, code and address of their own. ` +
        `If it is the same person, correct them first: ${command} ${flags.join(' ')}`,
    );
}

/** One of the two names may be empty on either side. */
function hasSameName(stored: ResidentRecord, inFile: ResidentInFile): boolean {
  const onBothSides = (['firstName', 'lastName'] as const).filter(
    part => stored[part] && inFile[part],
  );
  return (
    sameName(fullName(stored), fullName(inFile)) ||
    (onBothSides.length > 0 &&
      onBothSides.every(part => sameName(stored[part], inFile[part])))
  );
}

export function checkSameResident(
  stored: ResidentRecord,
  inFile: ResidentInFile,
  problems: Problems,
): void {
  const { place, firstName, lastName, birthDate } = inFile;
  const isRenamed = !hasSameName(stored, inFile);
  refuseChanges(
    {
      place,
      stored: described(stored),
      command: `resident set --id ${stored.id}`,
    },
    {
      '--first-name': isRenamed && firstName,
      '--last-name': isRenamed && lastName,
      '--birth-date':
        stored.birthDate !== null &&
        stored.birthDate !== birthDate &&
        birthDate,
    },
    problems,
  );
}

type Account = Record<'displayName' | 'email', string>;

export function checkSameUser(
  stored: Account,
  { displayName, email }: Account,
  place: string,
  problems: Problems,
): void {
  refuseChanges(
    {
      place,
      stored: `${stored.displayName} (${stored.email})`,
      command: `user set --email ${shellWord(stored.email)}`,
    },
    {
      '--name': !sameName(stored.displayName, displayName) && displayName,
      '--new-email': stored.email !== email && email,
    },
    problems,
  );
}

/** The birth date together with each name, the room and each relative. */
function traitsOf(person: Omit<ResidentInFile, 'place'>): string[] {
  const { birthDate, room, memberNames = [] } = person;
  if (!birthDate) return [];
  return [
    ...wordsOfName(fullName(person)).map(word => `name ${word}`),
    ...(room ? keysOfName(room) : []).map(key => `room ${key}`),
    ...memberNames.flatMap(keysOfName).map(key => `relative ${key}`),
  ].map(trait => `${birthDate} ${trait}`);
}

/** Returns a look-up of the residents who could be a newcomer under another name, as after a marriage. */
export const indexByTraits = (residents: ResidentRecord[]) =>
  indexBy(residents, traitsOf);

export const mayBeResident = (resident: ResidentRecord): string =>
  `it may or may not be ${described(resident)}, who is not in the file. If it is, give it that id, and correct a name or birth date with "resident set --id ${resident.id}". If not, add the new resident with "resident add" first.`;
