import * as v from 'valibot';
import { SetupError } from '../../config/setup-error';
import { readText } from '../input-file';
import { withInstallation } from '../installation';
import {
  checkRecords,
  RECORD_KINDS,
  type CheckedRecords,
  type Locator,
} from '../records/check-records';
import { preparePasswords } from '../records/passwords';
import { storedResidents } from '../records/stored';
import { commitChange, writeRecords } from '../records/write-records';
import { counted, print, warn } from '../terminal';

// On SQLite the server's writes wait for an import, and these keep the wait within their patience.
const FILE_MEGABYTES = 250;
const RECORDS_A_FILE = 500_000;

const recordLists = v.pipe(
  v.custom(data => !Array.isArray(data)),
  v.strictObject(
    v.entriesFromList(RECORD_KINDS, v.optional(v.array(v.unknown()))),
  ),
);

const placeInFile: Locator = (kind, index, field) =>
  `${kind}[${index}]${field ? `.${field}` : ''}`;

function parseJson(text: string, file: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    // The parser's own message may quote the file, passwords and all.
    const position = /position (\d+)/.exec(String(error))?.[1];
    const line = text.slice(0, Number(position)).split('\n').length;
    throw new SetupError(
      `${file} is not valid JSON${position ? `, at line ${line}` : ''}.`,
    );
  }
}

async function readRecords(file: string): Promise<CheckedRecords> {
  const data = parseJson(await readText(file, FILE_MEGABYTES), file);
  const { success, output, issues } = v.safeParse(recordLists, data);
  if (!success) {
    const key = v.getDotPath(issues[0]);
    throw new SetupError(
      `${file} must hold one object with any of the lists ${RECORD_KINDS.join(', ')}${key ? `; "${key}" is not such a list` : ''}.`,
    );
  }
  const total = RECORD_KINDS.reduce(
    (sum, kind) => sum + (output[kind]?.length ?? 0),
    0,
  );
  if (total > RECORDS_A_FILE)
    throw new SetupError(
      `${file} has more than ${counted(RECORDS_A_FILE, 'record')}. Split it into several files.`,
    );
  return checkRecords(output, placeInFile);
}

export async function importRecords(file: string): Promise<void> {
  const records = await readRecords(file);
  const { newMessages } = await withInstallation(
    async ({ database }) => {
      const storePasswords = await preparePasswords(
        database.read,
        records.users,
      );
      return commitChange(database, async tx => {
        const stored = await storedResidents(
          tx,
          'id',
          records.residents.map(({ id }) => id),
        );
        const earlier = new Map(stored.map(row => [row.id, row]));
        for (const resident of records.residents) {
          const before = earlier.get(resident.id);
          resident.knownAs ??= before?.knownAs ?? null;
          resident.unit ??= before?.unit ?? null;
          resident.photoConsent ??= before?.photoConsent ?? null;
        }
        const written = await writeRecords(tx, records);
        await storePasswords(tx);
        return written;
      });
    },
    { mayBeNew: true },
  );

  const { settings, users, residents, families, messages } = records;
  const counts = [
    counted(settings.length, 'setting'),
    counted(users.length, 'user'),
    counted(residents.length, 'resident'),
    counted(families.length, 'family', 'families'),
    counted(newMessages, 'message'),
  ];
  print(`Imported ${counts.join(', ')}.`);
  if (newMessages < messages.length)
    print(
      `Left ${counted(messages.length - newMessages, 'message')} that existed already.`,
    );
  if ([...settings, ...residents].some(record => record.photoUrl))
    warn('photoUrl is not imported. Set photos with --photo.');
}
