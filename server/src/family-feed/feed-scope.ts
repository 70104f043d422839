// What one family code opens. The wall and the photos both go by it.

import {
  expressionBuilder,
  sql,
  type Expression,
  type InferResult,
  type SqlBool,
} from 'kysely';
import type { Queries } from '../database/engine';
import type { Tables } from '../database/tables';
import { NEWEST, type Position } from '../messages/paging';

export interface FamilyPass {
  settingId: string;
  familyCode: string;
}

export const findScope = (db: Queries, { settingId, familyCode }: FamilyPass) =>
  db
    .selectFrom('residents')
    .leftJoin('departures', 'departures.residentId', 'id')
    .leftJoin('codeUses', join =>
      join
        .onRef('codeUses.residentId', '=', 'id')
        .onRef('codeUses.familyCode', '=', 'residents.familyCode'),
    )
    .select(['id as residentId', 'familyId', 'photoConsent', 'usedAt'])
    .select(['deactivatedAt', 'number as departure', 'lastPostAt'])
    .where('settingId', '=', settingId)
    .where('residents.familyCode', '=', familyCode)
    .where('erasedAt', 'is', null);

export type FeedScope = InferResult<ReturnType<typeof findScope>>[number];

const eb = expressionBuilder<Tables, 'messages'>();

/** Holds for a post that was published, and if it is to all also last edited, before the resident left. */
export function isFromTheirStay({
  deactivatedAt,
  departure,
}: FeedScope): Expression<SqlBool> {
  if (deactivatedAt === null) return eb.and([]);
  const byTimes = eb.and([
    eb('publishedAt', '<', deactivatedAt),
    eb.or([
      eb('kind', '=', 'personal'),
      eb('editedAt', 'is', null),
      eb('editedAt', '<', deactivatedAt),
    ]),
  ]);
  if (departure === null) return byTimes;
  // The comparison is null for a post that noted no count.
  return sql`coalesce(${eb('departuresBefore', '<', departure)}, ${byTimes})`;
}

/** Where to start on the community wall, so that the query need not skip each post from after the resident left. */
export function newestReadable({
  deactivatedAt,
  lastPostAt,
}: FeedScope): Position {
  if (deactivatedAt === null) return NEWEST;
  const isLater = lastPostAt !== null && lastPostAt > deactivatedAt;
  return { time: isLater ? lastPostAt : deactivatedAt, id: '~' };
}
