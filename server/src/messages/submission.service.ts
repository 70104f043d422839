import {
  statusOnSubmit,
  type MediaChoice,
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
import { refuseIfEmpty } from './message-content';
import { findMessage, MESSAGE_COLUMNS } from './message-queries';
import { toStaffMessage } from './message-view';
import { RecipientsService } from './recipients.service';

export interface SubmissionResult {
  isNew: boolean;
  message: StaffMessage | MessageReceipt;
}

const insertUnlessKnown = (db: Queries, row: MessageRow) =>
  db
    .insertInto('messages')
    .values(
      Object.fromEntries(
        MESSAGE_COLUMNS.map(column => [column, row[column]]),
      ) as unknown as MessageRow,
    )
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
  refuseIfEmpty(sent.text, sent.media);
}

/** The server alone decides the status, the author's name and the times that order lists. */
function newRow(
  id: string,
  author: SettingMember,
  sent: NewMessage,
): MessageRow {
  const status = statusOnSubmit(author.role);
  const now = timestamp();
  return {
    id,
    settingId: author.settingId,
    authorId: author.userId,
    authorName: author.displayName,
    kind: sent.kind,
    familyId: sent.familyId ?? null,
    text: sent.text,
    media: '[]',
    status,
    rejectReason: null,
    version: 1,
    createdAt: new Date(sent.createdAt).toISOString(),
    submittedAt: now,
    publishedAt: status === 'published' ? now : null,
    editedBy: null,
    editedAt: null,
    handledBy: null,
    rejectionSeen: 0,
  };
}

@Injectable()
export class SubmissionService {
  constructor(
    private readonly database: Database,
    private readonly recipients: RecipientsService,
  ) {}

  /** Only ever inserts. Whatever stands against a new message, one that this author has stored already is answered as it stands. */
  async submit(
    visitor: SettingVisitor,
    sent: NewMessage,
  ): Promise<SubmissionResult> {
    const id = sent.id.toLowerCase();
    try {
      return { isNew: true, message: await this.create(id, visitor, sent) };
    } catch (obstacle) {
      const [stored] = await this.database.runPrepared(findMessage, { id });
      if (stored?.authorId !== visitor.userId) throw obstacle;
      const message =
        isMember(visitor) && visitor.settingId === stored.settingId
          ? await this.recipients.presentOne(stored)
          : { id, status: stored.status };
      return { isNew: false, message };
    }
  }

  private async create(
    id: string,
    author: SettingVisitor,
    sent: NewMessage,
  ): Promise<StaffMessage> {
    if (!isMember(author)) throw new ApiError('not_member');
    checkFields(author, sent);
    const row = newRow(id, author, sent);
    const recipient =
      row.familyId === null
        ? undefined
        : await this.recipients.reachable(row.settingId, row.familyId);
    const stored = await (sent.media.length === 0
      ? this.database.writeStatement(tx => this.insert(tx, row))
      : this.insertWithPhotos(author, row, sent.media));
    return toStaffMessage(stored, recipient);
  }

  private insertWithPhotos(
    author: SettingMember,
    row: MessageRow,
    choices: MediaChoice[],
  ): Promise<MessageRow> {
    return this.database.write(async tx => {
      const photos = await claimPhotos(tx, author, row.id, choices);
      const media = JSON.stringify(photos);
      const stored = await this.insert(tx, { ...row, media });
      await linkPhotos(tx, row.id, photos);
      return stored;
    });
  }

  private async insert(tx: Queries, row: MessageRow): Promise<MessageRow> {
    const added = await this.database.runPrepared(insertUnlessKnown, row, tx);
    if (added.length === 0) throw new ApiError('id_taken');
    return row;
  }
}
