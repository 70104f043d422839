// Once a resident has left, their family gets nothing new. Clocks can be wrong, so the order of writes decides:
// departures are counted, and each post notes the count at which it was written.

import { sql } from 'kysely';
import { batchesOf } from '../database/batches';
import type { Queries } from '../database/engine';

/** The value for a message's `departuresBefore`, in a write that shares the operator's lock. */
export const DEPARTURES_SO_FAR = sql<number>`(select count from "departureCount")`;

/** Call it with the operator's lock, once these residents are stored as deactivated. Reactivating needs no call. */
export async function recordDepartures(
  tx: Queries,
  residentIds: string[],
): Promise<void> {
  if (residentIds.length === 0) return;
  const { count } = await tx
    .updateTable('departureCount')
    .set(eb => ({ count: eb('count', '+', 1) }))
    .returning('count')
    .executeTakeFirstOrThrow();
  const leaving = tx
    .selectFrom('residents')
    .select(eb => [
      'id',
      sql.lit(count).as('number'),
      eb
        .selectFrom('messages')
        .select('publishedAt')
        .whereRef('messages.settingId', '=', 'residents.settingId')
        .where('messages.status', '=', sql.lit('published'))
        .where('kind', '=', sql.lit('all'))
        .orderBy('publishedAt', 'desc')
        .limit(1)
        .as('lastPostAt'),
    ]);
  for (const batch of batchesOf(residentIds)) {
    await tx
      .deleteFrom('departures')
      .where('residentId', 'in', batch)
      .execute();
    await tx
      .insertInto('departures')
      .columns(['residentId', 'number', 'lastPostAt'])
      .expression(leaving.where('id', 'in', batch))
      .execute();
  }
}
