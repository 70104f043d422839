// What can change under a program that is already running.
import { ApiError } from '../common/api-error';
import { SetupError } from '../config/setup-error';
import { hasMarker } from './data-dir-marker';
import type { Engine, Work } from './engine';
import { SCHEMA_VERSION } from './migrate';

const unusable = (reason: string) =>
  new ApiError('unavailable', { cause: new SetupError(reason) });

/** Returns a check that throws once the database has been upgraded or restored, or has lost its folder. */
export function usableCheck(engine: Engine, dataDir: string): Work<void> {
  const query = engine.queries
    .selectFrom('installation')
    .select(eb => [
      'id',
      'copyId',
      engine.copyId.as('actualCopyId'),
      eb
        .selectFrom('migrations')
        .select(({ fn }) => fn.max('version').as('version'))
        .as('version'),
    ])
    .compile();
  engine.keepPrepared(query.sql);

  return async db => {
    const [now] = (await db.executeQuery(query)).rows;
    if (now?.version !== SCHEMA_VERSION)
      throw unusable(
        'Another release has changed the database while this program ran, so nothing is written. Stop this one, and run the newest.',
      );
    if (now.copyId !== now.actualCopyId)
      throw unusable(
        'The database was restored while this program ran, so nothing is written. Restart the program.',
      );
    if (!hasMarker(dataDir, now.id))
      throw unusable(
        `DATA_DIR, ${dataDir}, was moved, unmounted or restored while this program ran, so nothing is written. Mount it again, or restart the program.`,
      );
  };
}
