import { SetupError } from '../../config/setup-error';
import { withInstallation } from '../installation';
import { Problems } from '../problems';
import { ImportReport, runImport } from '../records/import-report';
import { storedResidents, storedSetting } from '../records/stored';
import { erasedResidentIds, erasedWarning } from '../records/without-erased';
import { writeRecords } from '../records/write-records';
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
      const erased = await erasedResidentIds(tx);
      for (const { id = '' } of inFile)
        if (erased.has(id)) report.warnings.push(erasedWarning(id));
      const { records, summary } = planRoster(
        inFile.filter(({ id = '' }) => !erased.has(id)),
        flags.setting,
        await storedResidents(tx, 'settingId', [flags.setting]),
        safeguards,
        report,
      );
      await writeRecords(tx, records);
      return summary;
    }),
  );
}
