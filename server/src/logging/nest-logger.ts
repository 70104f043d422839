import type { LoggerService } from '@nestjs/common';
import type { ServerLog } from './server-log';

/** Puts Nest's own warnings and errors into the log, without its list of modules and routes at each start. */
export function nestLogger(log: ServerLog): LoggerService {
  const at =
    (level: 'warn' | 'error') =>
    (message: unknown, ...details: unknown[]) => {
      // Nest passes the name of the reporting class last.
      const context = details.at(-1);
      if (message instanceof Error)
        log[level]({ context, error: message }, message.message);
      else log[level]({ context }, String(message));
    };
  return { log() {}, warn: at('warn'), error: at('error'), fatal: at('error') };
}
