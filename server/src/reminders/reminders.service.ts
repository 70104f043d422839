import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { BackgroundWork } from '../common/background-work';
import { DAY, HOUR, MINUTE, timestamp } from '../common/time';
import { ServerConfig } from '../config/server-config';
import { Database } from '../database/database';
import type { Queries } from '../database/engine';
import { MailQueue, type MailRequest } from '../mail/mail-queue';
import type { MailContent } from '../mail/mailer';
import { approversWithQueue, queueOf } from './approvers';
import { reminderMail } from './reminder-mail';

const CHECK_INTERVAL = 5 * MINUTE;
/** The clocks of several servers may differ by this much. */
const CLOCK_TOLERANCE = 5 * MINUTE;

interface Queue {
  oldest: string | null;
  remindAfterHours: number;
}

/**
 * How long the oldest message has waited, or null unless that is too long.
 * One that a wrong clock has dated in the future may have waited for any time, and has a negative age.
 */
function overdueAge({ oldest, remindAfterHours }: Queue): number | null {
  if (oldest === null || remindAfterHours === 0) return null;
  const age = Date.now() - Date.parse(oldest);
  return age >= remindAfterHours * HOUR || age < -CLOCK_TOLERANCE ? age : null;
}

/** E-mails administrators when messages have awaited review for too long, and again each day while one of those still waits. */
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
    const now = timestamp();
    // A time from a clock that was ahead would make the wait longer than a day.
    await this.database.write(tx =>
      tx
        .updateTable('reminders')
        .set({ remindedAt: now })
        .where('remindedAt', '>', now)
        .execute(),
    );
    for (const approver of await approversWithQueue(
      this.database.read,
    ).execute()) {
      const age = overdueAge(approver);
      // An earlier reminder does not count if all that waits now arrived after it.
      if (age !== null)
        await this.queueUnlessRemindedWithin(
          age > 0 ? Math.min(age, DAY) : DAY,
          approver,
        );
    }
    this.mail.sendDue();
  }

  /** Of several servers, the conditional statement lets one through. */
  private queueUnlessRemindedWithin(
    period: number,
    { userId, settingId }: { userId: string; settingId: string },
  ): Promise<void> {
    const remindedAt = timestamp();
    return this.database.write(async tx => {
      const isDue = await tx
        .insertInto('reminders')
        .values({ settingId, userId, remindedAt })
        .onConflict(earlier =>
          earlier
            .columns(['settingId', 'userId'])
            .doUpdateSet({ remindedAt })
            .where('reminders.remindedAt', '<=', timestamp(-period)),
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
    request: MailRequest,
  ): Promise<MailContent | null> {
    const approver = await queueOf(tx, request);
    const age = approver && overdueAge(approver);
    if (!approver || !age) return null;
    // The day until the next reminder counts from this try, which may be a late one.
    await tx
      .updateTable('reminders')
      .set({ remindedAt: timestamp() })
      .where('userId', '=', approver.userId)
      .where('settingId', '=', approver.settingId)
      .execute();
    return reminderMail({ ...approver, age }, this.config.publicUrl);
  }
}
