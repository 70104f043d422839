import * as v from 'valibot';
import { SetupError } from '../../config/setup-error';
import { readText } from '../input-file';
import { openWithoutCreating, withInstallation } from '../installation';
import {
  checkRecords,
  RECORD_KINDS,
  type CheckedRecords,
  type Locator,
} from '../records/check-records';
import { notRecordedNotes } from '../records/consent';
import {
  ImportReport,
  runImport,
  type ImportFlags,
} from '../records/import-report';
import { mergeRecords } from '../records/merge-records';
import { preparePasswords } from '../records/passwords';
import { writeRecords } from '../records/write-records';
import { counted } from '../terminal';

// On SQLite the server's writes wait for an import. These limits end the import before those writes time out.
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

function summaryOf(
  { settings, users, residents, families, messages }: CheckedRecords,
  newMessages: number,
): string {
  const counts = [
    counted(settings.length, 'setting'),
    counted(users.length, 'user'),
    counted(residents.length, 'resident'),
    counted(families.length, 'family', 'families'),
    counted(newMessages, 'message'),
  ];
  const known = messages.length - newMessages;
  const rest =
    known > 0
      ? `\nLeft ${counted(known, 'message')} that existed already.`
      : '';
  return `Imported ${counts.join(', ')}.${rest}`;
}

export async function importRecords(
  file: string,
  flags: ImportFlags,
): Promise<void> {
  const inFile = await readRecords(file);
  const report = new ImportReport(flags);
  if ([...inFile.settings, ...inFile.residents].some(record => record.photoUrl))
    report.warnings.push('photoUrl is not imported. Set photos with --photo.');
  await withInstallation(
    async ({ database }) => {
      const storePasswords = await preparePasswords(
        database.read,
        inFile.users,
        report,
      );
      await runImport(database, report, async tx => {
        const records = await mergeRecords(tx, inFile, report);
        const { newMessages, notes } = await writeRecords(tx, records);
        await storePasswords(tx);
        const settingIds = records.residents.map(each => each.settingId);
        return [
          summaryOf(records, newMessages),
          ...notes,
          ...(await notRecordedNotes(tx, settingIds)),
        ];
      });
    },
    { mayBeNew: true, open: flags.dryRun && openWithoutCreating },
  );
}
