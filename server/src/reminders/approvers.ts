import { can, ROLES } from '@care/contract';
import { sql } from 'kysely';
import type { Queries } from '../database/engine';
import { IS_WAITING } from '../messages/message-queries';
import type { MailRequest } from '../mail/mail-queue';

const APPROVING_ROLES = ROLES.filter(role => can(role, 'moderate'));

/** Each active administrator of each setting. */
export const approvers = (db: Queries) =>
  db
    .selectFrom('memberships')
    .select(['userId', 'settingId'])
    .where('role', 'in', APPROVING_ROLES)
    .where('active', '=', 1);

/** The same, each with their setting's review queue. */
export const approversWithQueue = (db: Queries) =>
  approvers(db)
    .innerJoin('careSettings', 'careSettings.id', 'memberships.settingId')
    .select(['name as settingName', 'remindAfterHours'])
    .select(({ selectFrom }) => {
      const queue = selectFrom('messages')
        .whereRef('messages.settingId', '=', 'memberships.settingId')
        .where(IS_WAITING);
      const count = (column: 'id' | 'urgentAt') =>
        queue
          .select(({ fn }) => fn.count<number>(column).as('n'))
          .$asScalar()
          .$notNull();
      return [
        count('id').as('count'),
        count('urgentAt').as('urgentCount'),
        queue.select(sql<string>`min("submittedAt")`.as('at')).as('oldest'),
      ];
    });

/** Undefined if the e-mail's reader is no administrator there any more. */
export const queueOf = (db: Queries, { userId, settingId }: MailRequest) =>
  approversWithQueue(db)
    .where('userId', '=', userId)
    .where('settingId', '=', settingId)
    .executeTakeFirst();
