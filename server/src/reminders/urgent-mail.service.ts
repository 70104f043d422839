import type { UrgentReply } from '@care/contract';
import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { BackgroundWork } from '../common/background-work';
import { DAY, MINUTE, SECOND, timestamp } from '../common/time';
import { ServerConfig } from '../config/server-config';
import { Database } from '../database/database';
import type { Queries } from '../database/engine';
import { MailQueue } from '../mail/mail-queue';
import { approvers, queueOf } from './approvers';
import { urgentMail } from './reminder-mail';

const PAUSE = 10 * MINUTE;
const CHECK_INTERVAL = 30 * SECOND;
const NEVER = new Date(0).toISOString();

/** E-mails a setting's administrators when a message is marked as urgent, at most once in 10 minutes. */
@Injectable()
export class UrgentMailService implements OnApplicationBootstrap {
  constructor(
    private readonly config: ServerConfig,
    private readonly database: Database,
    private readonly mail: MailQueue,
    private readonly background: BackgroundWork,
  ) {}

  onApplicationBootstrap(): void {
    if (!this.config.smtp) return;
    this.mail.register('urgent_review', async (tx, request) => {
      const queue = await queueOf(tx, request);
      return queue?.urgentCount
        ? urgentMail(queue, this.config.publicUrl)
        : null;
    });
    this.background.repeat('Urgent e-mail', CHECK_INTERVAL, () =>
      this.sendPostponed(),
    );
  }

  /** Call it in the transaction that marks a message, and `sendQueued` after that. */
  async request(tx: Queries, settingId: string): Promise<void> {
    if (!this.config.smtp) return;
    await tx
      .insertInto('urgentMail')
      .values({ settingId, sentAt: NEVER, isDue: 1 })
      .onConflict(known => known.column('settingId').doUpdateSet({ isDue: 1 }))
      .execute();
    await this.queueUnlessRecent(tx, settingId);
  }

  sendQueued(): void {
    this.mail.sendDue();
  }

  /** Whom the e-mail about the setting's latest mark goes to, and when. */
  async describe(
    db: Queries,
    settingId: string,
  ): Promise<Pick<UrgentReply, 'emailTo' | 'emailInMinutes'>> {
    if (!this.config.smtp) return { emailTo: null, emailInMinutes: 0 };
    const readers = await approvers(db)
      .innerJoin('users', 'users.id', 'userId')
      .select('displayName')
      .where('settingId', '=', settingId)
      .execute();
    const last = await postponed(db)
      .where('settingId', '=', settingId)
      .executeTakeFirst();
    const wait = last ? Date.parse(last.sentAt) + PAUSE - Date.now() : 0;
    return {
      emailTo: readers.map(reader => reader.displayName).sort(),
      emailInMinutes: Math.max(0, Math.ceil(wait / MINUTE)),
    };
  }

  async sendPostponed(): Promise<void> {
    for (const { settingId } of await postponed(this.database.read).execute())
      await this.database.write(tx => this.queueUnlessRecent(tx, settingId));
    this.sendQueued();
  }

  /** Of several servers, the conditional statement lets one through. */
  private async queueUnlessRecent(tx: Queries, settingId: string) {
    const now = timestamp();
    const update = tx
      .updateTable('urgentMail')
      .set({ sentAt: now })
      .where('settingId', '=', settingId);
    // A time from a clock that was ahead would make the pause longer.
    await update.where('sentAt', '>', now).execute();
    const isDue = await update
      .set({ isDue: 0 })
      .where('isDue', '=', 1)
      .where('sentAt', '<=', timestamp(-PAUSE))
      .returning('settingId')
      .executeTakeFirst();
    if (!isDue) return;
    const readers = approvers(tx).where('settingId', '=', settingId);
    for (const reader of await readers.execute())
      await this.mail.add(tx, { kind: 'urgent_review', ...reader }, DAY);
  }
}

const postponed = (db: Queries) =>
  db
    .selectFrom('urgentMail')
    .select(['settingId', 'sentAt'])
    .where('isDue', '=', 1);
