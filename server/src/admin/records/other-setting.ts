import { SetupError } from '../../config/setup-error';

/**
 * Catches a file that was given the wrong `--setting`.
 * `settingsOfNewcomers` has, for each row that is new here, the other settings in which that person is active.
 */
export function refuseOtherSettingsFile(
  rowCount: number,
  settingsOfNewcomers: string[][],
  remedy: string,
): void {
  const counts = new Map<string, number>();
  for (const settingIds of settingsOfNewcomers)
    for (const id of new Set(settingIds))
      counts.set(id, (counts.get(id) ?? 0) + 1);
  for (const [id, count] of counts)
    if (count > rowCount / 2)
      throw new SetupError(
        `The people in this file are those of the setting ${id} (${count} of ${rowCount}). Check --setting. ${remedy}`,
      );
}
