import { can, ROLES } from '@care/contract';
import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { sql } from 'kysely';
import { BackgroundWork } from '../common/background-work';
import { DAY, HOUR, MINUTE, timestamp } from '../common/time';
import { ServerConfig } from '../config/server-config';
import { Database } from '../database/database';
import type { Queries } from '../database/engine';
import { MailQueue, type MailRequest } from '../mail/mail-queue';
import type { MailContent } from '../mail/mailer';
import { reminderMail } from './reminder-mail';

const CHECK_INTERVAL = 5 * MINUTE;
const APPROVING_ROLES = ROLES.filter(role => can(role, 'moderate'));

/** Each active administrator of each setting that wants reminders, with that setting's review queue. */
const approvers = (db: Queries) =>
  db
    .selectFrom('memberships')
    .innerJoin('careSettings', 'careSettings.id', 'memberships.settingId')
    .select(['userId', 'settingId', 'name as settingName', 'remindAfterHours'])
    .select(({ selectFrom, fn }) => {
      const queue = selectFrom('messages')
        .whereRef('messages.settingId', '=', 'memberships.settingId')
        .where('status', '=', sql.lit('pending_review'));
      return [
        queue
          .select(fn.countAll<number>().as('n'))
          .$asScalar()
          .$notNull()
          .as('count'),
        queue.select(sql<string>`min("submittedAt")`.as('at')).as('oldest'),
      ];
    })
    .where('role', 'in', APPROVING_ROLES)
    .where('active', '=', 1)
    .where('remindAfterHours', '>', 0);

/** How long the oldest message has waited, or null unless that is too long. */
function overdueAge(queue: {
  oldest: string | null;
  remindAfterHours: number;
}) {
  const age = queue.oldest === null ? 0 : Date.now() - Date.parse(queue.oldest);
  return age >= queue.remindAfterHours * HOUR ? age : null;
}

/** E-mails administrators when messages have awaited review for too long, at most once a day for each setting. */
@Injectable()
export class RemindersService implements OnApplicationBootstrap {
  constructor(
    private readonly config: ServerConfig,
    private readonly database: Database,
    private readonly mail: MailQueue,
    private readonly background: BackgroundWork,
  ) {}

  onApplicationBootstrap(): void {
    if (!this.config.smtp) return;
    this.mail.register('review_reminder', (tx, request) =>
      this.write(tx, request),
    );
    this.background.repeat('Reminding', CHECK_INTERVAL, () => this.remind());
  }

  async remind(): Promise<void> {
    for (const approver of await approvers(this.database.read).execute())
      if (overdueAge(approver) !== null)
        await this.queueUnlessRecent(approver.userId, approver.settingId);
    this.mail.sendDue();
  }

  /** Of several servers, the conditional statement lets one through. */
  private queueUnlessRecent(userId: string, settingId: string): Promise<void> {
    const remindedAt = timestamp();
    return this.database.write(async tx => {
      const isDue = await tx
        .insertInto('reminders')
        .values({ settingId, userId, remindedAt })
        .onConflict(earlier =>
          earlier
            .columns(['settingId', 'userId'])
            .doUpdateSet({ remindedAt })
            .where('reminders.remindedAt', '<=', timestamp(-DAY)),
        )
        .returning('userId')
        .executeTakeFirst();
      if (isDue)
        await this.mail.add(
          tx,
          { kind: 'review_reminder', userId, settingId },
          DAY,
        );
    });
  }

  private async write(
    tx: Queries,
    { userId, settingId }: MailRequest,
  ): Promise<MailContent | null> {
    const approver = await approvers(tx)
      .where('userId', '=', userId)
      .where('settingId', '=', settingId)
      .executeTakeFirst();
    const age = approver && overdueAge(approver);
    if (!approver || !age) return null;
    // The day until the next reminder counts from this try, which may be a late one.
    await tx
      .updateTable('reminders')
      .set({ remindedAt: timestamp() })
      .where('userId', '=', userId)
      .where('settingId', '=', settingId)
      .execute();
    return reminderMail({ ...approver, age }, this.config.publicUrl);
  }
}
