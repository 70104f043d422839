// Every change to a stored message: each raises its version and is recorded. The caller holds the message's lock.

import {
  isTurnedDown,
  TRANSITIONS,
  type MessageContent,
  type Transition,
} from '@care/contract';
import type { SignedInStaff } from '../access/callers';
import { ApiError } from '../common/api-error';
import { timestamp } from '../common/time';
import type { Queries } from '../database/engine';
import type { MessageRow } from '../database/tables';
import { pathsOnlyIn } from '../media/photo-attachment';
import { recordEvent, type NewEvent } from './message-history';
import { contentColumns, photosOf } from './message-row';

type Columns = Partial<MessageRow>;

async function saveChange(
  tx: Queries,
  row: MessageRow,
  actor: SignedInStaff,
  event: Omit<NewEvent, 'messageId' | 'actorId' | 'actorName'>,
  columns: Columns,
): Promise<MessageRow> {
  const changes = { ...columns, version: row.version + 1 };
  await tx
    .updateTable('messages')
    .set(changes)
    .where('id', '=', row.id)
    .execute();
  await recordEvent(tx, {
    ...event,
    messageId: row.id,
    actorId: actor.userId,
    actorName: actor.displayName,
  });
  return { ...row, ...changes };
}

export function changeContent(
  tx: Queries,
  row: MessageRow,
  editor: SignedInStaff,
  content: MessageContent,
): Promise<MessageRow> {
  const at = timestamp();
  return saveChange(
    tx,
    row,
    editor,
    {
      action: 'edit',
      at,
      textBefore: row.text,
      photosRemoved: pathsOnlyIn(photosOf(row), content.media).length,
      photosAdded: pathsOnlyIn(content.media, photosOf(row)).length,
    },
    {
      ...contentColumns(content),
      editedBy: editor.userId,
      editedByName: editor.displayName,
      editedAt: at,
    },
  );
}

export function changeStatus(
  tx: Queries,
  row: MessageRow,
  actor: SignedInStaff,
  action: Transition,
  reason: string | null = null,
): Promise<MessageRow> {
  const { from, to: status } = TRANSITIONS[action];
  if (row.status !== from) throw new ApiError('already_handled');
  const at = timestamp();
  const handledBy = actor.userId;
  const isNews = isTurnedDown({ status, handledBy, authorId: row.authorId });
  const byStatus = {
    // Colleagues read the walls, and why the original was refused is not for them.
    published: { publishedAt: at, earlierReason: null },
    rejected: { rejectReason: reason, rejectionSeen: 0 },
    removed: { removeReason: reason, rejectionSeen: isNews ? 0 : 1 },
  } satisfies Record<typeof status, Columns>;
  return saveChange(
    tx,
    row,
    actor,
    { action, at },
    {
      ...byStatus[status],
      status,
      statusVersion: row.version + 1,
      handledBy,
      handledByName: actor.displayName,
      handledAt: at,
    },
  );
}
