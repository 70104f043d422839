import { resolve } from 'node:path';
import { SetupError } from './setup-error';

const LOG_LEVELS = ['info', 'warn', 'error', 'silent'] as const;
export type LogLevel = (typeof LOG_LEVELS)[number];

/** A class, so that Nest can inject it. */
export abstract class ServerConfig {
  abstract host: string;
  /** 0 takes any free port. */
  abstract port: number;
  abstract dataDir: string;
  /** Null means SQLite in `dataDir`. */
  abstract databaseUrl: string | null;
  /** Without a closing slash. Null means the listening address. */
  abstract publicUrl: string | null;
  /** Null writes e-mails to files. */
  abstract smtp: { url: string; from: string } | null;
  /** Null means where the build puts the browser app. */
  abstract appDir: string | null;
  abstract logLevel: LogLevel;
}

type Environment = Record<string, string | undefined>;

const valueOf = (env: Environment, name: string): string | null =>
  env[name]?.trim() || null;

function readPort(env: Environment): number {
  const port = valueOf(env, 'PORT') ?? '3000';
  if (/^\d{1,5}$/.test(port) && Number(port) <= 65535) return Number(port);
  throw new SetupError(`PORT must be a number up to 65535, not "${port}".`);
}

/** The value stays out of the message, because it may hold a password. */
function readUrl(
  env: Environment,
  name: string,
  schemes: string[],
): string | null {
  const url = valueOf(env, name);
  if (url === null) return null;
  const starts = schemes.map(scheme => `${scheme}://`);
  if (URL.canParse(url) && starts.some(start => url.startsWith(start)))
    return url;
  throw new SetupError(
    `${name} must be a URL that starts with ${starts.join(' or ')}`,
  );
}

function readPublicUrl(env: Environment): string | null {
  const url = readUrl(env, 'PUBLIC_URL', ['https', 'http']);
  if (url === null) return null;
  const { origin, href } = new URL(url);
  if (href === `${origin}/`) return origin;
  throw new SetupError(
    'PUBLIC_URL must be an address without a path, such as https://messages.example.org',
  );
}

function readSmtp(env: Environment): ServerConfig['smtp'] {
  const url = readUrl(env, 'SMTP_URL', ['smtps', 'smtp']);
  const from = valueOf(env, 'MAIL_FROM');
  if (url === null && from === null) return null;
  if (url === null || from === null)
    throw new SetupError('Set both SMTP_URL and MAIL_FROM, or neither.');
  if (!/^.+@.+$/.test(from))
    throw new SetupError(`MAIL_FROM must be an e-mail address, not "${from}".`);
  return { url, from };
}

function readLogLevel(env: Environment): LogLevel {
  const wanted = valueOf(env, 'LOG_LEVEL') ?? 'info';
  const level = LOG_LEVELS.find(known => known === wanted);
  if (level) return level;
  throw new SetupError(`LOG_LEVEL must be one of ${LOG_LEVELS.join(', ')}.`);
}

/** Throws a `SetupError` that names the variable at fault. */
export function readServerConfig(env: Environment = process.env): ServerConfig {
  const appDir = valueOf(env, 'APP_DIR');
  return {
    host: valueOf(env, 'HOST') ?? '127.0.0.1',
    port: readPort(env),
    dataDir: resolve(valueOf(env, 'DATA_DIR') ?? 'data'),
    databaseUrl: readUrl(env, 'DATABASE_URL', ['postgres', 'postgresql']),
    publicUrl: readPublicUrl(env),
    smtp: readSmtp(env),
    appDir: appDir && resolve(appDir),
    logLevel: readLogLevel(env),
  };
}
