// What is on a wall, for staff and for the family feed alike. Each narrows a selection from `messages`.
// Status and kind are literals: only then can a prepared statement use the walls' partial indexes.

import { sql } from 'kysely';
import { pageFrom, type Messages, type Position } from '../messages/paging';

const published = <Row>(messages: Messages<Row>, start: Position) =>
  pageFrom(messages, 'publishedAt', 'desc', start).where(
    'status',
    '=',
    sql.lit('published'),
  );

export type CommunityWallArgs = Position & { settingId: string };

export const onCommunityWall = <Row>(
  messages: Messages<Row>,
  args: CommunityWallArgs,
) =>
  published(messages, args)
    .where('kind', '=', sql.lit('all'))
    .where('settingId', '=', args.settingId);

export type FamilyWallArgs = Position & { familyId: string };

/** The caller has checked that the family is in the reader's setting. */
export const onFamilyWall = <Row>(
  messages: Messages<Row>,
  args: FamilyWallArgs,
) =>
  published(messages, args)
    .where('kind', '=', sql.lit('personal'))
    .where('familyId', '=', args.familyId);
