import {
  contentOf,
  EDITABLE_STATUSES,
  editProblem,
  isBlank,
  sendProblem,
  TRANSITIONS,
  type MessageStatus,
  type StaffMessage,
  type Verdict,
} from '@care/contract';
import { Injectable } from '@nestjs/common';
import type { SettingMember } from '../access/callers';
import { invalidField, ApiError } from '../common/api-error';
import type { Queries } from '../database/engine';
import type { MessageRow } from '../database/tables';
import { claimPhotos } from '../media/photo-attachment';
import { PhotoFiles } from '../media/photo-files';
import { refuseIf, refuseIfEmpty } from './content-rules';
import { coverInOtherMessages } from './covered-photos';
import type { EditDto, RejectionDto } from './dto/message-requests.dto';
import { changeContent, changeStatus } from './message-changes';
import { photosOf, toStaffMessage } from './message-row';
import { MessageTransactions } from './message-transactions.service';
import { RecipientsService } from './recipients.service';

interface Attempt {
  action: 'edit' | Verdict;
  /** The version that the administrator read, if they say. */
  version?: number | null;
  /** Such an edit may change other messages too. */
  coversFace?: boolean;
}

const allowedStatuses = ({ action }: Attempt): readonly MessageStatus[] =>
  action === 'edit' ? EDITABLE_STATUSES : [TRANSITIONS[action].from];

/** Why the message is no longer what the administrator read, or null. */
function conflictOf(
  admin: SettingMember,
  row: MessageRow,
  attempt: Attempt,
): 'already_handled' | 'changed' | null {
  const { action, version } = attempt;
  if (!allowedStatuses(attempt).includes(row.status)) return 'already_handled';
  if (typeof version === 'number') {
    // After a change of status the answer must not be `changed`, to which a client may react by saving again.
    if (version < row.statusVersion) return 'already_handled';
    return version === row.version ? null : 'changed';
  }
  // An approval that names no version must not publish a colleague's edit unread.
  const editedByColleague = (row.editedBy ?? admin.userId) !== admin.userId;
  return action === 'approve' && editedByColleague ? 'changed' : null;
}

/** What administrators do to stored messages. */
@Injectable()
export class ModerationService {
  constructor(
    private readonly transactions: MessageTransactions,
    private readonly recipients: RecipientsService,
    private readonly files: PhotoFiles,
  ) {}

  decide(
    caller: SettingMember,
    id: string,
    action: Verdict,
    { version, reason }: RejectionDto,
  ): Promise<StaffMessage> {
    const given = reason && !isBlank(reason) ? reason : null;
    const attempt = { action, version };
    return this.moderate(caller, id, attempt, async (tx, admin, row) => {
      if (action === 'approve') await this.refuseUnlessDeliverable(tx, row);
      return changeStatus(tx, row, admin, action, given);
    });
  }

  /** Fields that the edit leaves out stay as they are. */
  edit(
    caller: SettingMember,
    id: string,
    { version, ...fields }: EditDto,
  ): Promise<StaffMessage> {
    const changes = Object.entries(fields).filter(
      ([, value]) => (value ?? null) !== null,
    );
    if (changes.length === 0)
      throw invalidField('text', 'or media is required');
    const choices = fields.media ?? [];
    const coversFace = choices.some(photo => photo.covers);
    const attempt = { action: 'edit', version, coversFace } as const;
    return this.moderate(caller, id, attempt, async (tx, admin, row) => {
      const before = toStaffMessage(row);
      const wanted = { ...contentOf(before), ...Object.fromEntries(changes) };
      refuseIfEmpty(wanted);
      const recipient = await this.recipients.of(tx, row);
      refuseIf(editProblem(wanted.media.length, recipient));
      const media = fields.media
        ? await claimPhotos(tx, admin, id, choices, this.files)
        : before.media;
      const after = await changeContent(tx, row, admin, { ...wanted, media });
      await coverInOtherMessages(tx, admin, { before: row, after, choices });
      return after;
    });
  }

  private async refuseUnlessDeliverable(tx: Queries, row: MessageRow) {
    const recipient = await this.recipients.of(tx, row);
    if (recipient?.unlinked) throw new ApiError('family_unlinked');
    const photos = photosOf(row);
    refuseIf(sendProblem(photos.length, recipient));
    if (!photos.every(({ path }) => this.files.has(path)))
      throw new ApiError('media_missing', {
        message:
          "A photo's file is missing on the server. Edit the photo out, or reject the message",
      });
  }

  /** Reads, judges and changes under the message's lock, so each race has one winner. */
  private async moderate(
    caller: SettingMember,
    id: string,
    attempt: Attempt,
    change: (
      tx: Queries,
      admin: SettingMember,
      row: MessageRow,
    ) => Promise<MessageRow>,
  ): Promise<StaffMessage> {
    const after = await this.transactions.withMessage(
      caller,
      'moderate',
      id,
      (tx, admin, row) => {
        const conflict = conflictOf(admin, row, attempt);
        if (conflict) throw new ApiError(conflict);
        return change(tx, admin, row);
      },
      { alone: attempt.coversFace },
    );
    return this.recipients.presentOne(after);
  }
}
