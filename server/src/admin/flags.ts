// What the definitions of commands share.
import { Option, type Command } from 'commander';

export const SETTING = ['--setting <id>', "the care setting's id"] as const;

export const choice = (
  flags: string,
  description: string,
  choices: readonly string[],
): Option => new Option(flags, description).choices(choices);

/** A group of commands that is already defined, such as `resident`. */
export function commandGroup(program: Command, name: string): Command {
  const group = program.commands.find(command => command.name() === name);
  if (!group) throw new Error(`The command group ${name} is not defined yet.`);
  return group;
}

/** A command that changes a record, and so needs a flag besides those that name the record. */
export function setCommand(group: Command, description: string): Command {
  return group
    .command('set')
    .description(description)
    .hook('preAction', command => {
      const naming = command.options.filter(option => option.mandatory);
      if (Object.keys(command.opts()).length === naming.length)
        command.error('error: give at least one thing to change');
    });
}
