import type { ResidentInFile } from '../records/identity';
import type { ImportReport } from '../records/import-report';
import {
  RESIDENT_FIELD_NAMES,
  RESIDENT_FIELDS,
  valueOf,
} from '../records/resident-fields';
import type { SheetFlags } from '../sheets/options';
import { readPeople } from '../sheets/people-sheet';
import { list, wordReader } from '../sheets/words';

/** A row's values. Those of empty cells are undefined. */
export interface RosterRow extends ResidentInFile {
  id?: string;
  wholeName?: string;
}

const COLUMNS = {
  id: { label: 'id', headings: list('resident id, Bewohner-ID') },
  ...RESIDENT_FIELDS,
};

export async function readRoster(
  file: string,
  flags: SheetFlags,
  report: ImportReport,
): Promise<RosterRow[]> {
  const { people, dates } = await readPeople(file, flags, COLUMNS, report);
  const readers = RESIDENT_FIELD_NAMES.map(field => {
    const { label, words, isDate } = RESIDENT_FIELDS[field];
    const readWord = words && wordReader(label, words);
    const read = (text: string, place: string) => {
      if (readWord) return readWord(text, place, report.problems);
      return isDate ? dates.birthDate({ place, text }) : valueOf(field, text);
    };
    return { field, read };
  });

  return people.map(({ cells, ...person }) => {
    const values = readers
      .filter(({ field }) => cells[field] && !(field in person))
      .map(({ field, read }) => [field, read(cells[field], person.place)]);
    return {
      ...Object.fromEntries(values),
      ...person,
      id: cells.id || undefined,
    };
  });
}
