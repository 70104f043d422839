import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { BackgroundWork } from '../common/background-work';
import { DAY, MINUTE, SECOND, timestamp } from '../common/time';
import { Database } from '../database/database';
import type { Queries } from '../database/engine';
import type { QueuedMailRow } from '../database/tables';
import { ServerLog } from '../logging/server-log';
import { describeMailFailure, isPermanentFailure } from './mail-failure';
import { Mailer, type MailContent } from './mailer';

type MailKind = QueuedMailRow['kind'];
export type MailRequest = Pick<QueuedMailRow, 'kind' | 'userId' | 'settingId'>;

/** Makes an e-mail's text just before each try. Null means that it is no longer needed. */
export type MailWriter = (
  tx: Queries,
  request: MailRequest,
) => Promise<MailContent | null>;

const POLL_INTERVAL = 30 * SECOND;
const LONGEST_TRY = 15 * MINUTE;
/** How long a try may go on once the server is stopping. */
const STOP_TIMEOUT = 8 * SECOND;
/** Other servers leave an e-mail alone for this long after one has taken it. */
const CLAIM_DURATION = LONGEST_TRY + MINUTE;
/** A try that lies further ahead was planned by a clock that was wrong. The minute allows for servers' clocks to differ. */
const LONGEST_WAIT = CLAIM_DURATION + MINUTE;
/** No e-mail is tried for longer, whatever the clock said when it was added. */
const LONGEST_LIFE = DAY;

const retryDelay = (tries: number): number =>
  Math.min(2 ** (tries - 1), 10) * MINUTE;

/** Stored e-mails, tried until the mail server takes them or they expire. Several servers may share the work. */
@Injectable()
export class MailQueue implements OnApplicationBootstrap {
  private readonly writers = new Map<MailKind, MailWriter>();
  private isSending = false;
  private lookAgain = false;

  constructor(
    private readonly database: Database,
    private readonly mailer: Mailer,
    private readonly background: BackgroundWork,
    private readonly log: ServerLog,
  ) {}

  onApplicationBootstrap(): void {
    this.background.repeat('Sending e-mail', POLL_INTERVAL, async () =>
      this.sendDue(),
    );
  }

  register(kind: MailKind, writer: MailWriter): void {
    this.writers.set(kind, writer);
  }

  /** Takes the place of the same e-mail if that still waits. Call `sendDue` once `tx` has been committed. */
  async add(tx: Queries, request: MailRequest, tryFor: number): Promise<void> {
    const { kind, userId, settingId } = request;
    await tx
      .deleteFrom('queuedMail')
      .where('kind', '=', kind)
      .where('userId', '=', userId)
      .where('settingId', settingId === null ? 'is' : '=', settingId)
      .execute();
    await tx
      .insertInto('queuedMail')
      .values({
        id: randomUUID(),
        ...request,
        tries: 0,
        nextTryAt: timestamp(),
        expiresAt: timestamp(tryFor),
      })
      .execute();
  }

  /** Sends in the background, one e-mail at a time. */
  sendDue(): void {
    this.lookAgain = true;
    if (this.isSending) return;
    this.isSending = true;
    this.background.start('Sending e-mail', async stopping => {
      try {
        while (this.lookAgain && !stopping.aborted) {
          this.lookAgain = false;
          if (await this.tryNext(stopping)) this.lookAgain = true;
        }
      } finally {
        this.isSending = false;
      }
    });
  }

  /** False if nothing is due. */
  private async tryNext(stopping: AbortSignal): Promise<boolean> {
    const due = await this.database.read
      .selectFrom('queuedMail')
      .innerJoin('users', 'users.id', 'userId')
      .selectAll('queuedMail')
      .select('email')
      .where(eb =>
        eb('nextTryAt', '<=', timestamp()).or(
          'nextTryAt',
          '>',
          timestamp(LONGEST_WAIT),
        ),
      )
      .orderBy('nextTryAt')
      .limit(1)
      .executeTakeFirst();
    if (!due) return false;

    const content = await this.database.write(tx => this.claim(tx, due));
    if (!content) return true;
    try {
      await withinTimeLimit(stopping, signal =>
        this.mailer.send({ id: due.id, to: due.email }, content, signal),
      );
    } catch (error) {
      await this.recordFailure(due, error);
      return true;
    }
    await this.database.write(tx => remove(tx, due));
    return true;
  }

  /** Null if another server was quicker, or the e-mail is not to be sent any more. */
  private async claim(
    tx: Queries,
    mail: QueuedMailRow,
  ): Promise<MailContent | null> {
    const latest = timestamp(LONGEST_LIFE);
    const { numUpdatedRows } = await tx
      .updateTable('queuedMail')
      .set({
        tries: mail.tries + 1,
        nextTryAt: timestamp(CLAIM_DURATION),
        expiresAt: mail.expiresAt < latest ? mail.expiresAt : latest,
      })
      .where('id', '=', mail.id)
      .where('tries', '=', mail.tries)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) return null;

    const hasExpired = mail.expiresAt <= timestamp();
    if (hasExpired) this.log.error(logFields(mail), 'An e-mail was given up');
    const content =
      !hasExpired && (await this.writers.get(mail.kind)?.(tx, mail));
    if (!content) await remove(tx, mail);
    return content || null;
  }

  private async recordFailure(mail: QueuedMailRow, error: unknown) {
    const fields = { ...logFields(mail), failure: describeMailFailure(error) };
    if (isPermanentFailure(error)) {
      this.log.error(fields, 'The mail server refused an e-mail');
      return this.database.write(tx => remove(tx, mail));
    }
    this.log.warn(
      fields,
      'An e-mail could not be sent, and will be tried again',
    );
    await this.database.write(tx =>
      tx
        .updateTable('queuedMail')
        .set({ nextTryAt: timestamp(retryDelay(mail.tries + 1)) })
        .where('id', '=', mail.id)
        .execute(),
    );
  }
}

/** Ends a try before its claim runs out, and soon after the server begins to stop. */
async function withinTimeLimit(
  stopping: AbortSignal,
  send: (signal: AbortSignal) => Promise<void>,
): Promise<void> {
  const limit = new AbortController();
  const abortAfter = (delay: number) =>
    setTimeout(() => limit.abort(), delay).unref();
  const timer = abortAfter(LONGEST_TRY);
  const abortSoon = () => abortAfter(STOP_TIMEOUT);
  if (stopping.aborted) abortSoon();
  stopping.addEventListener('abort', abortSoon);
  try {
    await send(limit.signal);
  } finally {
    clearTimeout(timer);
    stopping.removeEventListener('abort', abortSoon);
  }
}

const logFields = ({ kind, userId }: QueuedMailRow) => ({ kind, userId });

async function remove(tx: Queries, { id }: QueuedMailRow): Promise<void> {
  await tx.deleteFrom('queuedMail').where('id', '=', id).execute();
}
