import {
  sendProblem,
  statusOnSubmit,
  type MessageReceipt,
  type NewMessage,
  type StaffMessage,
} from '@care/contract';
import { Injectable } from '@nestjs/common';
import {
  isMember,
  type SettingMember,
  type SettingVisitor,
} from '../access/callers';
import { invalidField, ApiError } from '../common/api-error';
import { timestamp } from '../common/time';
import { Database } from '../database/database';
import type { Queries } from '../database/engine';
import type { MessageRow } from '../database/tables';
import { claimPhotos, linkPhotos } from '../media/photo-attachment';
import { PhotoFiles } from '../media/photo-files';
import { DEPARTURES_SO_FAR } from '../residents/departures';
import { refuseIf, refuseIfEmpty } from './content-rules';
import { firstOfNote } from './copies';
import { earlierIdsOf, extendChain, replaceEarlier } from './corrections';
import { findMessage } from './message-queries';
import {
  MESSAGE_COLUMNS,
  newMessageRow,
  toStaffMessage,
  type NewMessageRow,
} from './message-row';
import { MessageTransactions } from './message-transactions.service';
import { RecipientsService } from './recipients.service';

export interface SubmissionResult {
  isNew: boolean;
  message: StaffMessage | MessageReceipt;
}

const insertUnlessKnown = (db: Queries, row: NewMessageRow) =>
  db
    .insertInto('messages')
    .values({
      ...(Object.fromEntries(
        MESSAGE_COLUMNS.map(column => [column, row[column]]),
      ) as unknown as NewMessageRow),
      departuresBefore: DEPARTURES_SO_FAR,
    })
    .onConflict(known => known.column('id').doNothing())
    .returning('id');

function checkFields(author: SettingMember, sent: NewMessage): void {
  if (sent.authorId !== author.userId)
    throw invalidField('authorId', 'must be the signed-in user');
  if (sent.settingId !== author.settingId)
    throw invalidField('settingId', 'must be the setting in the header');
  const hasFamily = typeof sent.familyId === 'string';
  if (sent.kind === 'all' && hasFamily)
    throw invalidField('familyId', 'must not be set on a message to all');
  if (sent.kind === 'personal' && !hasFamily)
    throw invalidField('familyId', 'is required on a personal message');
  if (sent.alsoReplaces?.length && !sent.replaces)
    throw invalidField('replaces', 'is required beside alsoReplaces');
  if (earlierIdsOf(sent).includes(sent.id))
    throw invalidField('replaces', 'must name other messages than this one');
  refuseIfEmpty(sent);
}

@Injectable()
export class SubmissionService {
  constructor(
    private readonly database: Database,
    private readonly transactions: MessageTransactions,
    private readonly recipients: RecipientsService,
    private readonly files: PhotoFiles,
  ) {}

  /** A repeat gets the stored message, even where a new one would now be refused. */
  async submit(
    visitor: SettingVisitor,
    sent: NewMessage,
  ): Promise<SubmissionResult> {
    const { id } = sent;
    try {
      const message = await this.transactions.withIds(
        visitor,
        'take_part',
        [id, ...earlierIdsOf(sent)],
        (tx, author) => this.create(tx, author, sent),
      );
      if (message instanceof ApiError) throw message;
      return { isNew: true, message };
    } catch (obstacle) {
      const [stored] = await this.database.runPrepared(findMessage, { id });
      if (stored?.authorId !== visitor.userId) throw obstacle;
      const message = await this.answerRepeat(visitor, sent, stored);
      return { isNew: false, message };
    }
  }

  /** The server alone decides the status, the author's name and the times that order lists. */
  private async create(
    tx: Queries,
    author: SettingMember,
    sent: NewMessage,
  ): Promise<StaffMessage | ApiError> {
    checkFields(author, sent);
    const { id, settingId, familyId = null } = sent;
    const earlier = sent.replaces
      ? await replaceEarlier(tx, author, id, earlierIdsOf(sent))
      : null;
    if (earlier instanceof ApiError) return earlier;
    const recipient = await this.recipients.of(tx, { settingId, familyId });
    if (recipient?.unlinked)
      throw new ApiError('not_found', {
        message: 'This family is no longer linked to the resident',
      });
    refuseIf(sendProblem(sent.media.length, recipient));
    const media = await claimPhotos(tx, author, id, sent.media, this.files);

    const status = statusOnSubmit(author.role);
    const now = timestamp();
    const row = newMessageRow({
      id,
      settingId,
      familyId,
      authorId: author.userId,
      authorName: author.displayName,
      status,
      replaces: sent.replaces,
      earlierReason: status === 'published' ? null : earlier?.reason,
      urgentAt: earlier?.isUrgent ? now : null,
      copyOf: sent.copyOf
        ? await firstOfNote(tx, settingId, sent.copyOf)
        : earlier?.copyOf,
      createdAt: sent.createdAt,
      submittedAt: now,
      publishedAt: status === 'published' ? now : null,
      text: sent.text,
      media,
    });
    const added = await this.database.runPrepared(insertUnlessKnown, row, tx);
    if (added.length === 0) throw new ApiError('id_taken');
    await linkPhotos(tx, id, media);
    return toStaffMessage(row, recipient);
  }

  private async answerRepeat(
    visitor: SettingVisitor,
    sent: NewMessage,
    stored: MessageRow,
  ): Promise<StaffMessage | MessageReceipt> {
    const { id, status, replacedBy } = stored;
    if (!isMember(visitor) || visitor.settingId !== stored.settingId)
      return { id, status };
    if (stored.idOnly === 0 && !visitor.sendOnly)
      return this.recipients.presentOne(stored);

    const earlierIds = earlierIdsOf(sent);
    if (stored.idOnly === 1 && replacedBy !== null && earlierIds.length > 0)
      await this.transactions.withIds(
        visitor,
        'take_part',
        earlierIds,
        (tx, author) => extendChain(tx, author, replacedBy, earlierIds),
      );
    return { id, status };
  }
}
