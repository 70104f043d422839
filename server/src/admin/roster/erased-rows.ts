// A roster need not have ids. So an erasure also marks the other things by which a row finds a resident.
import { fullName } from '@care/contract';
import type { Queries } from '../../database/engine';
import type { ResidentInFile } from '../records/identity';
import { addMarks, markOf, storedMarks } from '../records/marks';
import { keysOfName } from '../records/names';

type Person = Pick<
  ResidentInFile,
  'firstName' | 'lastName' | 'birthDate' | 'familyCode'
>;

/** Stands for the birth date of a resident who had none. */
const NO_DATE = '';
/** Marked for every resident, for the rows that give no birth date. */
const ANY_DATE = '*';

function marksOf(settingId: string, person: Person, dates: string[]): string[] {
  const keys = keysOfName(fullName(person)).flatMap(name =>
    dates.map(date => `${name} ${date}`),
  );
  if (person.familyCode) keys.push(person.familyCode);
  return keys.map(key => markOf(settingId, key));
}

export const rememberErased = (
  tx: Queries,
  resident: Person & { settingId: string },
): Promise<void> =>
  addMarks(
    tx,
    'erased',
    marksOf(resident.settingId, resident, [
      resident.birthDate ?? NO_DATE,
      ANY_DATE,
    ]),
  );

/** Returns a test for an erased resident's family code, or for their name unless the birth dates differ. */
export async function erasedRowTest(
  tx: Queries,
  settingId: string,
): Promise<(row: Person) => boolean> {
  const erased = await storedMarks(tx, ['erased']);
  return row =>
    erased.size > 0 &&
    marksOf(settingId, row, [row.birthDate ?? ANY_DATE, NO_DATE]).some(mark =>
      erased.has(mark),
    );
}
