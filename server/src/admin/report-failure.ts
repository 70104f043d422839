import { SetupError } from '../config/setup-error';
import { printAside } from './terminal';

/** Gives the cause alone when it lies with the input, the disk or the database, and the stack when it lies with us. */
export function reportFailure(error: Error): void {
  const cause = error.cause instanceof Error ? ` (${error.cause.message})` : '';
  const isExpected = error instanceof SetupError || 'code' in error;
  printAside(isExpected ? error.message + cause : String(error.stack));
  process.exitCode = 1;
}
