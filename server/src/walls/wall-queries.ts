// A page of a wall, for staff and for the family feed alike.
// Status and kind are literals: only then can a prepared statement use the walls' partial indexes.

import { sql } from 'kysely';
import type { Queries } from '../database/engine';
import { selectMessages } from '../messages/message-queries';
import { pageFrom, type Position } from '../messages/paging';

const published = (db: Queries, start: Position) =>
  pageFrom(selectMessages(db), 'publishedAt', start).where(
    'status',
    '=',
    sql.lit('published'),
  );

export const communityWall = (
  db: Queries,
  args: Position & { settingId: string },
) =>
  published(db, args)
    .where('kind', '=', sql.lit('all'))
    .where('settingId', '=', args.settingId);

/** The caller has checked that the family is in the reader's setting. */
export const familyWall = (
  db: Queries,
  args: Position & { familyId: string },
) =>
  published(db, args)
    .where('kind', '=', sql.lit('personal'))
    .where('familyId', '=', args.familyId);
