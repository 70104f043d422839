// The commands that copy, restore and erase data. Each action loads its own module.
import type { Command } from 'commander';
import { typedPath } from '../input-file';

export function defineStorageCommands(program: Command): void {
  program
    .command('backup')
    .description('copy SQLite and the photos, also while the server runs')
    .argument('<folder>', 'a new or empty folder', typedPath)
    .action(async folder => (await import('./backup')).backUp(folder));
  program
    .command('restore')
    .description('fill a new or empty DATA_DIR from a backup')
    .argument('<folder>', 'made by "backup"', typedPath)
    .option('--allow-missing-photos', 'restore a backup that has lost photos')
    .action(async (folder, flags) =>
      (await import('./backup')).restore(folder, flags),
    );
}
