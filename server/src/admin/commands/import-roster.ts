import { SetupError } from '../../config/setup-error';
import { readText } from '../input-file';
import { withInstallation } from '../installation';
import { Problems, quoted } from '../problems';
import { storedResidents, storedSetting } from '../records/stored';
import { commitChange, dryRun, writeRecords } from '../records/write-records';
import type { DateOrder } from '../roster/birth-dates';
import { planRoster } from '../roster/plan';
import { readRoster } from '../roster/read-roster';
import { print, warn } from '../terminal';

const FILE_MEGABYTES = 10;

interface RosterFlags {
  setting: string;
  dryRun?: true;
  dateOrder?: DateOrder;
  encoding?: string;
}

export async function importRoster(
  file: string,
  flags: RosterFlags,
): Promise<void> {
  const text = await readText(file, FILE_MEGABYTES, flags.encoding);
  const problems = new Problems();
  const { rows, ignoredHeadings } = readRoster(text, flags.dateOrder, problems);
  problems.refuseIfAny();
  if (rows.length === 0)
    throw new SetupError(`${file} has no residents below its headings.`);

  const run = flags.dryRun ? dryRun : commitChange;
  const { lines, summary } = await withInstallation(({ database }) =>
    run(database, async tx => {
      await storedSetting(tx, flags.setting);
      const stored = await storedResidents(tx, 'settingId', [flags.setting]);
      const plan = planRoster(rows, flags.setting, stored);
      await writeRecords(tx, plan.records);
      return plan;
    }),
  );

  if (ignoredHeadings.length > 0)
    warn(
      `these columns were not read: ${ignoredHeadings.map(quoted).join(', ')}.`,
    );
  print([...lines, summary].join('\n'));
  if (flags.dryRun) print('This was a dry run. Nothing was changed.');
}
