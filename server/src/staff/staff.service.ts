import { can, type Membership, type StaffUser } from '@care/contract';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { ApiError } from '../common/api-error';
import { Database } from '../database/database';
import type { Queries } from '../database/engine';

interface OfUser {
  userId: string;
}

const findUser = (db: Queries, { userId }: OfUser) =>
  db
    .selectFrom('users')
    .select(['id', 'email', 'displayName'])
    .where('id', '=', userId);

const listMemberships = (db: Queries, { userId }: OfUser) =>
  db
    .selectFrom('memberships')
    .innerJoin('careSettings', 'careSettings.id', 'settingId')
    .select(['userId', 'settingId', 'name as settingName', 'role'])
    .select(({ selectFrom, fn }) => {
      const count = fn.countAll<number>();
      const here = selectFrom('messages').whereRef(
        'messages.settingId',
        '=',
        'memberships.settingId',
      );
      const queue = here.where('status', '=', sql.lit('pending_review'));
      // As a filter, not a condition, which could make the planner read all that the user ever wrote.
      const own = count.filterWhere(sql.ref('authorId'), '=', userId);
      const unseen = here
        .where('authorId', '=', userId)
        .where('status', '=', sql.lit('rejected'))
        .where('rejectionSeen', '=', sql.lit(0));
      return [
        queue.select(count.as('n')).$asScalar().$notNull().as('allPending'),
        queue.select(own.as('n')).$asScalar().$notNull().as('ownPending'),
        unseen
          .select(count.as('n'))
          .$asScalar()
          .$notNull()
          .as('unseenRejections'),
      ];
    })
    .where('userId', '=', userId)
    .where('active', '=', sql.lit(1));

@Injectable()
export class StaffService {
  constructor(private readonly database: Database) {}

  async describe(userId: string): Promise<StaffUser> {
    const [user] = await this.database.runPrepared(findUser, { userId });
    if (!user) throw new ApiError('signed_out');
    const rows = await this.database.runPrepared(listMemberships, { userId });
    const memberships = rows
      .map(({ allPending, ownPending, ...row }): Membership => ({
        ...row,
        active: true,
        pendingCount: can(row.role, 'moderate') ? allPending : ownPending,
      }))
      .sort((a, b) => a.settingName.localeCompare(b.settingName));
    return { ...user, memberships };
  }

  async hasAnyAccount(): Promise<boolean> {
    const anyone = this.database.read.selectFrom('users').select('id').limit(1);
    return (await anyone.executeTakeFirst()) !== undefined;
  }
}
