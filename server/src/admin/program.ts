// The commands and their flags. Each action loads its own module, so that a command waits only for the libraries it uses.
import { LIMITS, ROLES } from '@care/contract';
import { normalizeEncoding } from '@exodus/bytes/encoding.js';
import { Command, InvalidArgumentError, Option } from 'commander';
import { version } from '../../package.json';
import { defineStorageCommands } from './commands/define-storage';
import { choice, setCommand, SETTING } from './flags';
import { typedPath } from './input-file';
import {
  flagOf,
  RESIDENT_FIELD_NAMES,
  RESIDENT_FIELDS,
} from './records/resident-fields';
import { DATE_ORDERS } from './sheets/options';

const EMAIL = [
  '--email <address>',
  'the address the user signs in with',
] as const;

const withImportFlags = (command: Command): Command =>
  command
    .option('--dry-run', 'list what would change, and change nothing')
    .option(
      '--widen',
      'also reactivate people, raise roles, widen consent and show hidden codes; for a file that you have checked',
    );

const withPhoto = (command: Command): Command =>
  command
    .option('--photo <file>', 'a picture for the profile', typedPath)
    .option('--no-photo', 'take the picture away');

function knownEncoding(label: string): string {
  const encoding = normalizeEncoding(label);
  if (encoding && encoding !== 'replacement') return encoding;
  throw new InvalidArgumentError(
    'Use a name such as windows-1252, windows-1250, macintosh or utf-16le.',
  );
}

const wholeNumber = (least: number, most: number) => (text: string) => {
  const number = Number(text);
  if (/^\d+$/.test(text) && number >= least && number <= most) return number;
  throw new InvalidArgumentError(
    `Use a whole number from ${least} to ${most}.`,
  );
};

const sheetImport = (group: Command, people: string): Command =>
  withImportFlags(group.command('import'))
    .description(`add and update ${people} from a spreadsheet, all or nothing`)
    .argument('<file>', '.xlsx or CSV; see docs/spreadsheets.md', typedPath)
    .requiredOption(...SETTING)
    .addOption(
      choice(
        '--date-order <order>',
        'day or month first, in dates such as 01/02/1938',
        DATE_ORDERS,
      ),
    )
    .option(
      '--encoding <name>',
      'for a CSV file that is not Unicode, such as windows-1252',
      knownEncoding,
    )
    .option(
      '--sheet <name>',
      'for a workbook with several lists, or a hidden one',
    )
    .option(
      '--skip-column <heading>',
      'leave out a column that stops the import; may be repeated',
      (heading, earlier: string[] = []) => [...earlier, heading],
    );

function defineSetting(program: Command): void {
  const actions = () => import('./commands/setting');
  const group = program
    .command('setting')
    .description('add or change a care setting');
  const add = group
    .command('add')
    .description('add a care setting')
    .requiredOption('--id <id>', 'a short id of your choice, such as linden')
    .requiredOption('--name <name>', 'the name that staff and families see')
    .action(async flags => (await actions()).addSetting(flags));
  const set = setCommand(group, 'change a care setting')
    .requiredOption('--id <id>', "the care setting's id")
    .option('--name <name>', 'a new name')
    .action(async flags => (await actions()).changeSetting(flags));
  for (const command of [add, set])
    withPhoto(command)
      .option('--description <text>', 'for the community profile')
      .option('--visiting-hours <text>', 'for the community profile')
      .option('--family-contact <text>', 'for the community profile')
      .option(
        '--remind-after <hours>',
        'e-mail the administrators when a message has awaited review this long; 4 at first, 0 for never',
        wholeNumber(0, 9999),
      )
      .option(
        '--lock-after <minutes>',
        'lock the app when a phone has not been touched this long; 5 at first',
        wholeNumber(LIMITS.lockAfterMinutesMin, LIMITS.lockAfterMinutesMax),
      )
      .addOption(
        choice(
          '--contributor-sees-codes <answer>',
          'whether contributors see family codes; yes at first',
          ['yes', 'no'],
        ),
      );
}

function defineUser(program: Command): void {
  const actions = () => import('./commands/user');
  const group = program
    .command('user')
    .description("add or change a staff member's account");
  group
    .command('add')
    .description('add an account; asks for its password')
    .requiredOption(...EMAIL)
    .requiredOption('--name <name>', 'the name shown on their messages')
    .option('--id <id>', 'an id of your choice; random otherwise')
    .option(
      '--no-password',
      'let the user choose one through "Forgot password"',
    )
    .action(async flags => (await actions()).addUser(flags));
  setCommand(group, 'change an account')
    .requiredOption(...EMAIL)
    .option('--new-email <address>', 'a new address')
    .option('--name <name>', 'a new name')
    .option('--new-password', 'ask for a new password, and sign the user out')
    .option(
      '--sign-out',
      'sign the user out on every device, and end their reset links',
    )
    .action(async flags => (await actions()).changeUser(flags));

  const members = program
    .command('member')
    .description("set a user's role in a care setting");
  setCommand(members, 'begin, change or end a membership')
    .requiredOption(...EMAIL)
    .requiredOption(...SETTING)
    .addOption(choice('--role <role>', 'what the user may do there', ROLES))
    .addOption(
      choice('--status <status>', 'deactivated ends their access', [
        'active',
        'deactivated',
      ]),
    )
    .action(async flags => (await actions()).setMember(flags));
}

function defineStaff(program: Command): void {
  const actions = () => import('./commands/staff');
  const group = program
    .command('staff')
    .description("import or list a care setting's staff");
  sheetImport(group, 'accounts and roles').action(async (file, flags) =>
    (await actions()).importStaff(file, flags),
  );
  group
    .command('list')
    .description('list the members with their roles')
    .requiredOption(...SETTING)
    .option('--json', 'print an array')
    .action(async flags => (await actions()).listStaff(flags));
}

function defineResident(program: Command): void {
  const actions = () => import('./commands/resident');
  const group = program
    .command('resident')
    .description('add, change, export or erase one resident');
  const add = group
    .command('add')
    .description('add a resident, with a family and a family code')
    .requiredOption(...SETTING)
    .option('--id <id>', 'an id of your choice; random otherwise')
    .action(async flags => (await actions()).addResident(flags));
  const set = setCommand(group, 'change a resident')
    .requiredOption('--id <id>', 'as "residents list" shows it')
    .addOption(
      new Option(
        '--new-code',
        'replace the family code; the old one stops working',
      ).conflicts('familyCode'),
    )
    .action(async flags => (await actions()).changeResident(flags));
  for (const command of [add, set]) {
    for (const field of RESIDENT_FIELD_NAMES) {
      const { help, choices } = RESIDENT_FIELDS[field];
      const option = new Option(`${flagOf(field)} <value>`, help);
      command.addOption(choices ? option.choices(choices) : option);
    }
    withPhoto(command);
  }

  const roster = program
    .command('residents')
    .description("import or list a care setting's residents");
  sheetImport(roster, 'residents').action(async (file, flags) =>
    (await import('./commands/import-roster')).importRoster(file, flags),
  );
  roster
    .command('list')
    .description('list residents with their ids and family codes')
    .requiredOption(...SETTING)
    .option('--json', 'print an array of Residents')
    .action(async flags => (await actions()).listResidents(flags));
}

function defineFeedKey(program: Command): void {
  const actions = () => import('./commands/feed-key');
  const group = program
    .command('feed-key')
    .description('let the family product read the walls');
  group
    .command('create')
    .description('print a new key; it cannot be shown again')
    .requiredOption(...SETTING)
    .action(async flags => (await actions()).createFeedKey(flags));
  group
    .command('revoke')
    .description("end all of a care setting's keys")
    .requiredOption(...SETTING)
    .action(async flags => (await actions()).revokeFeedKeys(flags));
}

function defineData(program: Command): void {
  program
    .command('messages')
    .description("show a message's history, or erase it")
    .command('history')
    .description(
      'who submitted, edited, approved, rejected or removed it, and when',
    )
    .argument('<id>', "the message's id")
    .action(async id => (await import('./commands/history')).printHistory(id));
  withImportFlags(program.command('import'))
    .description("load or update the platform's records, all or nothing")
    .argument('<file.json>', 'see docs/command-line.md', typedPath)
    .action(async (file, flags) =>
      (await import('./commands/import-records')).importRecords(file, flags),
    );
}

export function operatorProgram(): Command {
  const program = new Command('npm run -s admin --')
    .description(
      'Manages care settings, staff and residents. Give it the same DATA_DIR and DATABASE_URL as the server.',
    )
    .version(version)
    .showHelpAfterError('Add --help to see the flags.');
  for (const define of [
    defineSetting,
    defineUser,
    defineStaff,
    defineResident,
    defineFeedKey,
    defineData,
    defineStorageCommands,
  ])
    define(program);
  return program;
}
