import pino from 'pino';
import type { LogLevel } from '../config/server-config';

type LogLine = (fields: object, message: string) => void;

/** JSON lines. Give it no token, password, family code or message text. A class, so that Nest can inject it. */
export abstract class ServerLog {
  abstract info: LogLine;
  abstract warn: LogLine;
  abstract error: LogLine;
}

/** Leaves out an error's other fields: a database driver puts whole rows there. */
function describeError({ code, message, stack }: NodeJS.ErrnoException) {
  return { code, message, stack };
}

/** When its disk is full, lines are dropped and the server carries on. */
function standardOutput(): pino.DestinationStream {
  const output = pino.destination({ sync: true, maxLength: 1024 * 1024 });
  return output.on('error', () => {});
}

export function openServerLog(
  level: LogLevel,
  destination = standardOutput(),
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
