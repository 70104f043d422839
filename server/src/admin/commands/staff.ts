import { SetupError } from '../../config/setup-error';
import { withInstallation } from '../installation';
import { ImportReport, runImport } from '../records/import-report';
import { statusOf } from '../records/merge-user';
import { storedMembers, storedSetting } from '../records/stored';
import { writeRecords } from '../records/write-records';
import type { SheetFlags } from '../sheets/options';
import { planStaff } from '../staff-list/plan';
import { readStaff } from '../staff-list/read-staff';
import { print, printColumns } from '../terminal';

export async function importStaff(
  file: string,
  flags: SheetFlags,
): Promise<void> {
  const report = new ImportReport(flags);
  const rows = await readStaff(file, flags, report);
  report.problems.refuseIfAny();
  if (rows.length === 0)
    throw new SetupError(`${file} has no staff below its headings.`);

  await withInstallation(({ database }) =>
    runImport(database, report, async tx => {
      await storedSetting(tx, flags.setting);
      const { records, summary } = await planStaff(
        tx,
        rows,
        flags.setting,
        report,
      );
      await writeRecords(tx, records);
      return [summary];
    }),
  );
}

export async function listStaff({
  setting,
  json,
}: {
  setting: string;
  json?: true;
}): Promise<void> {
  const members = await withInstallation(async ({ database }) => {
    await storedSetting(database.read, setting);
    return storedMembers(database.read, setting);
  });
  if (json) return print(JSON.stringify(members, null, 2));
  printColumns([
    ['Name', 'E-mail', 'Role', 'Status', 'Password', 'Id'],
    ...members.map(({ displayName, email, role, active, hasPassword, id }) => [
      displayName,
      email,
      role,
      statusOf(active),
      hasPassword ? 'set' : 'not yet set',
      id,
    ]),
  ]);
}
