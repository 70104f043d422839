import { SetupError } from '../../config/setup-error';
import { withInstallation } from '../installation';
import { Problems } from '../problems';
import { ImportReport, runImport } from '../records/import-report';
import { storedResidents, storedSetting } from '../records/stored';
import { writeRecords } from '../records/write-records';
import { withoutErasedRows } from '../roster/erased-rows';
import { planRoster } from '../roster/plan';
import { readRoster } from '../roster/read-roster';
import type { SheetFlags } from '../sheets/options';

export async function importRoster(
  file: string,
  flags: SheetFlags,
): Promise<void> {
  const [report, problems] = [new ImportReport(), new Problems()];
  const inFile = await readRoster(file, flags, report, problems);
  problems.refuseIfAny();
  if (inFile.length === 0)
    throw new SetupError(`${file} has no residents below its headings.`);

  await withInstallation(({ database }) =>
    runImport(database, flags, report, async (tx, safeguards) => {
      await storedSetting(tx, flags.setting);
      const stored = await storedResidents(tx, 'settingId', [flags.setting]);
      const { records, summary } = planRoster(
        await withoutErasedRows(tx, inFile, flags.setting, stored, report),
        flags.setting,
        stored,
        safeguards,
        report,
      );
      await writeRecords(tx, records);
      return summary;
    }),
  );
}
