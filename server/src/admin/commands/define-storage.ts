// The commands that copy, restore and erase data. Each action loads its own module.
import type { Command } from 'commander';
import { PAGE_LANGUAGES } from '../family-rights/export-page';
import { choice, commandGroup } from '../flags';
import { typedPath } from '../input-file';

const NEW_FOLDER = ['<folder>', 'a new or empty folder', typedPath] as const;
const RESIDENT = ['--id <id>', 'as "residents list" shows it'] as const;
const ALLOW_MISSING = [
  '--allow-missing-photos',
  'only warn of photos that are lost',
] as const;
const YES = ['--yes', 'do it; otherwise only say what would happen'] as const;

function defineBackup(program: Command): void {
  const actions = () => import('./backup');
  program
    .command('backup')
    .description('copy SQLite and the photos, also while the server runs')
    .argument(...NEW_FOLDER)
    .option(...ALLOW_MISSING)
    .action(async (folder, flags) => (await actions()).backUp(folder, flags));
  program
    .command('restore')
    .description('fill a new or empty DATA_DIR from a backup')
    .argument('<folder>', 'made by "backup"', typedPath)
    .option(...ALLOW_MISSING)
    .action(async (folder, flags) => (await actions()).restore(folder, flags));
  program
    .command('after-restore')
    .description(
      'after a restore by other tools: sign everyone out, pause the family feed and check the photos',
    )
    .option(...ALLOW_MISSING)
    .action(async flags => (await actions()).afterRestore(flags));
  program
    .command('feed')
    .description('open the family feed again after a restore')
    .command('resume')
    .description('let families read their walls again')
    .action(async () => (await actions()).resumeFeed());
  program
    .command('data-dir')
    .description('mend a DATA_DIR that is refused')
    .command('adopt')
    .description(
      "make DATA_DIR this database's folder, even if photos are missing",
    )
    .option(...YES)
    .action(async flags => (await import('./data-dir')).adoptDataDir(flags));
}

function defineFamilyRights(program: Command): void {
  commandGroup(program, 'resident')
    .command('export')
    .description("save a family's published messages and photos as a page")
    .argument(...NEW_FOLDER)
    .requiredOption(...RESIDENT)
    .addOption(
      choice(
        '--language <code>',
        "for the page's dates",
        PAGE_LANGUAGES,
      ).default('en'),
    )
    .action(async (folder, flags) =>
      (await import('./export-resident')).exportResident(folder, flags),
    );
  commandGroup(program, 'resident')
    .command('erase')
    .description(
      "erase a resident, their family and the family's messages for good",
    )
    .requiredOption(...RESIDENT)
    .option(...YES)
    .action(async flags => (await import('./erase')).eraseResident(flags));
  commandGroup(program, 'messages')
    .command('erase')
    .description('erase a message and its photos for good')
    .argument('<id>', "the message's id")
    .option(...YES)
    .action(async (id, flags) =>
      (await import('./erase')).eraseMessage(id, flags),
    );
}

export function defineStorageCommands(program: Command): void {
  defineBackup(program);
  defineFamilyRights(program);
}
