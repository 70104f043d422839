import {
  EDITABLE_STATUSES,
  isBlank,
  TRANSITIONS,
  type MessageStatus,
  type StaffMessage,
} from '@care/contract';
import { Injectable } from '@nestjs/common';
import type { SettingMember } from '../access/callers';
import { invalidField, ApiError } from '../common/api-error';
import { timestamp } from '../common/time';
import { Database } from '../database/database';
import type { Queries } from '../database/engine';
import type { MessageEventRow, MessageRow } from '../database/tables';
import { claimPhotos, linkPhotos } from '../media/photo-attachment';
import type {
  ApprovalDto,
  EditDto,
  RejectionDto,
} from './dto/message-requests.dto';
import { refuseIfEmpty } from './message-content';
import { MessageHistoryService } from './message-history.service';
import { findMessage } from './message-queries';
import { photosOf } from './message-view';
import { RecipientsService } from './recipients.service';

type Changes = Partial<MessageRow>;

interface Moderation {
  action: MessageEventRow['action'];
  /** The version that the administrator read, if they say. */
  version?: number | null;
  /** Beside the status. It may refuse. */
  changes?(row: MessageRow, now: string, tx: Queries): Promise<Changes>;
}

const allowedStatuses = ({ action }: Moderation): readonly MessageStatus[] =>
  action === 'edit' ? EDITABLE_STATUSES : [TRANSITIONS[action].from];

/** An approval that names no version must not publish a colleague's edit unread. */
function hasRead(
  admin: SettingMember,
  row: MessageRow,
  { action, version }: Moderation,
): boolean {
  if (typeof version === 'number') return version === row.version;
  return (
    action !== 'approve' ||
    row.editedBy === null ||
    row.editedBy === admin.userId
  );
}

/** What administrators do to stored messages. */
@Injectable()
export class ModerationService {
  constructor(
    private readonly database: Database,
    private readonly recipients: RecipientsService,
    private readonly history: MessageHistoryService,
  ) {}

  approve(admin: SettingMember, id: string, { version }: ApprovalDto) {
    return this.moderate(admin, id, {
      action: 'approve',
      version,
      changes: async ({ settingId, familyId }, now, tx) => {
        if (familyId !== null)
          await this.recipients.reachable(settingId, familyId, tx);
        return { publishedAt: now };
      },
    });
  }

  reject(admin: SettingMember, id: string, { version, reason }: RejectionDto) {
    const rejectReason = reason && !isBlank(reason) ? reason : null;
    return this.moderate(admin, id, {
      action: 'reject',
      version,
      changes: async () => ({ rejectReason, rejectionSeen: 0 }),
    });
  }

  remove(admin: SettingMember, id: string) {
    return this.moderate(admin, id, { action: 'remove' });
  }

  edit(admin: SettingMember, id: string, edit: EditDto) {
    if ((edit.text ?? edit.media ?? null) === null)
      throw invalidField('text', 'or media is required');
    return this.moderate(admin, id, {
      action: 'edit',
      version: edit.version,
      changes: async (row, now, tx) => {
        const text = edit.text ?? row.text;
        let photos = photosOf(row);
        refuseIfEmpty(text, edit.media ?? photos);
        if (edit.media) {
          photos = await claimPhotos(tx, admin, row.id, edit.media);
          await linkPhotos(tx, row.id, photos, photosOf(row));
        }
        return {
          text,
          media: JSON.stringify(photos),
          version: row.version + 1,
          editedBy: admin.userId,
          editedAt: now,
        };
      },
    });
  }

  /** Reads, judges, changes and records under the message's lock, so each race has one winner. */
  private async moderate(
    admin: SettingMember,
    typedId: string,
    moderation: Moderation,
  ): Promise<StaffMessage> {
    const id = typedId.toLowerCase();
    const { action } = moderation;
    const after = await this.database.writeLocked(`message ${id}`, async tx => {
      const [row] = await this.database.runPrepared(findMessage, { id }, tx);
      if (row?.settingId !== admin.settingId) throw new ApiError('not_found');
      if (!allowedStatuses(moderation).includes(row.status))
        throw new ApiError('already_handled');
      if (!hasRead(admin, row, moderation)) throw new ApiError('changed');

      const now = timestamp();
      const changes: Changes = {
        ...(await moderation.changes?.(row, now, tx)),
        ...(action !== 'edit' && {
          status: TRANSITIONS[action].to,
          handledBy: admin.userId,
        }),
      };
      await tx
        .updateTable('messages')
        .set(changes)
        .where('id', '=', id)
        .execute();
      await this.history.record(tx, {
        messageId: id,
        action,
        actorId: admin.userId,
        actorName: admin.displayName,
        at: now,
        textBefore: action === 'edit' ? row.text : null,
      });
      return { ...row, ...changes };
    });
    return this.recipients.presentOne(after);
  }
}
