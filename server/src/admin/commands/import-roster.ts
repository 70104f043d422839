import { SetupError } from '../../config/setup-error';
import { withInstallation } from '../installation';
import { notRecordedNotes } from '../records/consent';
import { ImportReport, runImport } from '../records/import-report';
import { storedSetting } from '../records/stored';
import { writeRecords } from '../records/write-records';
import { planRoster } from '../roster/plan';
import { readRoster } from '../roster/read-roster';
import type { SheetFlags } from '../sheets/options';

export async function importRoster(
  file: string,
  flags: SheetFlags,
): Promise<void> {
  const { setting } = flags;
  const report = new ImportReport(flags);
  const rows = await readRoster(file, flags, report);
  report.problems.refuseIfAny();
  if (rows.length === 0)
    throw new SetupError(`${file} has no residents below its headings.`);

  await withInstallation(({ database }) =>
    runImport(database, report, async tx => {
      await storedSetting(tx, setting);
      const { records, summary } = await planRoster(tx, rows, setting, report);
      const { notes } = await writeRecords(tx, records);
      return [summary, ...notes, ...(await notRecordedNotes(tx, [setting]))];
    }),
  );
}
