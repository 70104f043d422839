import {
  can,
  seesFamilyCodes,
  type Membership,
  type StaffUser,
} from '@care/contract';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { ApiError } from '../common/api-error';
import { Database } from '../database/database';
import type { Queries } from '../database/engine';
import { isFeedPaused } from '../database/feed-pause';
import { IS_TURNED_DOWN_UNSEEN } from '../messages/message-queries';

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
    .select([
      'userId',
      'settingId',
      'name as settingName',
      'role',
      'contributorSeesCodes',
      'lockAfterMinutes',
    ])
    .select(({ selectFrom, fn }) => {
      const count = fn.countAll<number>();
      const here = selectFrom('messages').whereRef(
        'messages.settingId',
        '=',
        'memberships.settingId',
      );
      const queue = here.where('status', '=', sql.lit('pending_review'));
      // These two are filters on a count. As conditions they could make the database read all that the user ever wrote.
      const own = count.filterWhere(sql.ref('authorId'), '=', userId);
      const removed = count.filterWhere(
        sql.ref('status'),
        '=',
        sql.lit('removed'),
      );
      const unseen = here
        .where('authorId', '=', userId)
        .where(IS_TURNED_DOWN_UNSEEN);
      return [
        queue.select(count.as('n')).$asScalar().$notNull().as('allPending'),
        queue.select(own.as('n')).$asScalar().$notNull().as('ownPending'),
        unseen
          .select(count.as('n'))
          .$asScalar()
          .$notNull()
          .as('unseenRejections'),
        unseen
          .select(removed.as('n'))
          .$asScalar()
          .$notNull()
          .as('unseenRemovals'),
      ];
    })
    .where('userId', '=', userId)
    .where('active', '=', sql.lit(1));

const listApprovers = (db: Queries, { userId }: OfUser) =>
  db
    .selectFrom('memberships as own')
    .innerJoin('memberships as theirs', 'theirs.settingId', 'own.settingId')
    .innerJoin('users', 'users.id', 'theirs.userId')
    .select(['own.settingId', 'displayName'])
    .where('own.userId', '=', userId)
    .where('theirs.role', '=', sql.lit('admin'))
    .where('theirs.active', '=', sql.lit(1));

@Injectable()
export class StaffService {
  constructor(private readonly database: Database) {}

  async describe(userId: string): Promise<StaffUser> {
    const [user] = await this.database.runPrepared(findUser, { userId });
    if (!user) throw new ApiError('signed_out');
    const rows = await this.database.runPrepared(listMemberships, { userId });
    const approvers = await this.database.runPrepared(listApprovers, {
      userId,
    });
    const feedPaused = await isFeedPaused(this.database.read);
    const memberships = rows
      .map(
        ({
          allPending,
          ownPending,
          contributorSeesCodes,
          ...row
        }): Membership => ({
          ...row,
          active: true,
          pendingCount: can(row.role, 'moderate') ? allPending : ownPending,
          approverNames: approvers
            .filter(({ settingId }) => settingId === row.settingId)
            .map(({ displayName }) => displayName)
            .sort((a, b) => a.localeCompare(b)),
          seesFamilyCodes: seesFamilyCodes(
            row.role,
            contributorSeesCodes === 1,
          ),
          feedPaused,
        }),
      )
      .sort((a, b) => a.settingName.localeCompare(b.settingName));
    return { ...user, memberships };
  }

  async hasAnyAccount(): Promise<boolean> {
    const anyone = this.database.read.selectFrom('users').select('id').limit(1);
    return (await anyone.executeTakeFirst()) !== undefined;
  }
}
