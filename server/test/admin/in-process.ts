// Runs a command without starting a process, which takes many times as long as the command itself.
import { CommanderError, type Command } from 'commander';
import { Readable } from 'node:stream';
import pLimit from 'p-limit';
import { operatorProgram } from '../../src/admin/program';
import { reportFailure } from '../../src/admin/report-failure';
import { Sqlite } from '../../src/database/sqlite-driver';

// Jest cannot load this ES module, so Node does.
jest.mock('@exodus/bytes/encoding.js', () =>
  process.getBuiltinModule('module').createRequire(__filename)(
    '@exodus/bytes/encoding.js',
  ),
);

// Each test file gets its own copy of this class, but the native driver keeps throwing the first file's.
Object.defineProperty(Sqlite.SqliteError, Symbol.hasInstance, {
  value: error => error?.name === 'SqliteError',
});

function throwInsteadOfExiting(command: Command): Command {
  command.commands.forEach(throwInsteadOfExiting);
  return command.exitOverride();
}

async function run(args: string[], env: NodeJS.ProcessEnv, input = '') {
  const printed = { stdout: '', stderr: '' };
  const replaced = [
    jest.replaceProperty(process, 'env', env).restore,
    jest
      .spyOn(process, 'stdin', 'get')
      .mockReturnValue(Readable.from([input]) as typeof process.stdin)
      .mockRestore,
    ...(['stdout', 'stderr'] as const).map(
      stream =>
        jest.spyOn(process[stream], 'write').mockImplementation(text => {
          printed[stream] += text;
          return true;
        }).mockRestore,
    ),
  ];
  try {
    await throwInsteadOfExiting(operatorProgram())
      .parseAsync(args, { from: 'user' })
      .catch(error => {
        if (error instanceof CommanderError) process.exitCode = error.exitCode;
        else reportFailure(error);
      });
    return { status: process.exitCode ?? 0, ...printed };
  } finally {
    process.exitCode = undefined;
    replaced.forEach(restore => restore());
  }
}

// The environment and the streams belong to the whole process.
const oneAtATime = pLimit(1);

export const runInProcess = (...command: Parameters<typeof run>) =>
  oneAtATime(run, ...command);
