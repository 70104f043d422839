import { text } from 'node:stream/consumers';
import { SetupError } from '../config/setup-error';

/** Asks twice, without echo. When standard input is not a terminal, its first line is the password. */
export async function askPassword(): Promise<string> {
  if (!process.stdin.isTTY) {
    const [firstLine] = (await text(process.stdin)).split(/\r?\n/);
    if (firstLine) return firstLine;
    throw new SetupError(
      'No password came on standard input. Pipe one in, or run this in a terminal.',
    );
  }

  const { default: prompt } = await import('@inquirer/password');
  const ask = (message: string): Promise<string> =>
    prompt({ message }, { output: process.stderr }).catch(() => {
      throw new SetupError('Cancelled.');
    });
  const password = await ask('Password:');
  if (password === (await ask('The same again:'))) return password;
  throw new SetupError('The two passwords differ.');
}
