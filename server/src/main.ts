import { inspect } from 'node:util';
import { SECOND } from './common/time';
import { readServerConfig } from './config/server-config';
import { SetupError } from './config/setup-error';
import { isFeedPaused } from './database/feed-pause';
import { openDatabase } from './database/open-database';
import { REQUEST_LIMITS } from './database/postgres-engine';
import { openServerLog } from './logging/server-log';
import { StaffService } from './staff/staff.service';
import { startServer } from './start-server';

const firstSteps = (
  dataDir: string,
) => `Nobody can sign in yet. In another terminal, add a care setting and its first administrator:

  npm run -s admin -- setting add --id ID --name NAME
  npm run -s admin -- user add --email EMAIL --name NAME
  npm run -s admin -- member set --email EMAIL --setting ID --role admin

If this installation is not new, stop the server. Check DATABASE_URL and DATA_DIR, ${dataDir}, and that its volume is mounted.
`;

const FEED_PAUSED =
  'The family feed is paused after a restore, and families see nothing until the operator runs "feed resume"';

/** Words for a person go to standard error, so that standard output is JSON lines alone. */
const tell = (text: string) => process.stderr.write(`${text}\n`);

/** The listeners stay: a terminal and npm may each pass on the same signal, and the second must not cut the stop short. */
const stopSignal = () =>
  new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));

async function serve(): Promise<void> {
  const config = readServerConfig();
  const log = openServerLog(config.logLevel);
  const database = await openDatabase(config, REQUEST_LIMITS);
  try {
    const { url, app, stop } = await startServer({ config, database, log });
    const stopping = stopSignal();
    if (!(await app.get(StaffService).hasAnyAccount()))
      tell(firstSteps(config.dataDir));
    if (await isFeedPaused(database.read)) log.warn({}, FEED_PAUSED);
    log.info(
      {
        url,
        database: database.engineName,
        mail: config.smtp ? 'smtp' : 'files in DATA_DIR/mail',
      },
      'Listening',
    );
    await stopping;
    await stop();
  } finally {
    await database.close();
  }
  log.info({}, 'Stopped');
  // Log lines that a stalled reader has not taken must not hold up the exit.
  setTimeout(() => process.exit(), SECOND).unref();
}

serve().catch((error: unknown) => {
  tell(error instanceof SetupError ? error.message : inspect(error));
  process.exit(1);
});
