import pino from 'pino';
import type { LogLevel } from '../config/server-config';
import { droppingWhenFull } from './log-output';

type LogLine = (fields: object, message: string) => void;

/** JSON lines. Give it no token, password, e-mail address, family code or message text. A class, so that Nest can inject it. */
export abstract class ServerLog {
  abstract info: LogLine;
  abstract warn: LogLine;
  abstract error: LogLine;
}

/** Leaves out an error's other fields: a database driver puts whole rows there. */
function describeError({ code, message, stack }: NodeJS.ErrnoException) {
  return { code, message, stack };
}

let standardOutput: pino.DestinationStream | undefined;

export function openServerLog(
  level: LogLevel,
  destination = (standardOutput ??= droppingWhenFull(process.stdout)),
): ServerLog {
  return pino(
    {
      level,
      base: null,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: label => ({ level: label }) },
      serializers: { error: describeError },
    },
    destination,
  );
}
