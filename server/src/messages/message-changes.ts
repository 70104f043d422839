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
import { linkPhotos, pathsOnlyIn } from '../media/photo-attachment';
import { DEPARTURES_SO_FAR } from '../residents/departures';
import { recordEvent, type NewEvent } from './message-history';
import { photosOf } from './message-row';
import { searchTextOf } from './search-text';

type Columns = Partial<MessageRow> & { searchText?: string };

async function saveChange(
  tx: Queries,
  row: MessageRow,
  actor: SignedInStaff,
  event: Omit<NewEvent, 'messageId' | 'actorId' | 'actorName'>,
  columns: Columns,
): Promise<MessageRow> {
  const changes = { ...columns, version: row.version + 1 };
  // A family that has left still gets the edits of its own posts.
  const isNewToFamilies =
    event.action === 'approve' ||
    (event.action === 'edit' && row.kind === 'all');
  await tx
    .updateTable('messages')
    .set(changes)
    .$if(isNewToFamilies, it => it.set({ departuresBefore: DEPARTURES_SO_FAR }))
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

export async function changeContent(
  tx: Queries,
  row: MessageRow,
  editor: SignedInStaff,
  { text, media }: MessageContent,
): Promise<MessageRow> {
  const at = timestamp();
  const before = photosOf(row);
  await linkPhotos(tx, row.id, media, before);
  return saveChange(
    tx,
    row,
    editor,
    {
      action: 'edit',
      at,
      textBefore: row.text,
      photosRemoved: pathsOnlyIn(before, media).length,
      photosAdded: pathsOnlyIn(media, before).length,
    },
    {
      text,
      searchText: searchTextOf({ text, authorName: row.authorName }),
      media: JSON.stringify(media),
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
  const mustBeTold = isTurnedDown({
    status,
    handledBy,
    authorId: row.authorId,
  });
  const byStatus = {
    // Colleagues read the walls, and why the original was turned down is not for them.
    published: { publishedAt: at, earlierReason: null },
    rejected: { rejectReason: reason, rejectionSeen: 0 },
    removed: { removeReason: reason, rejectionSeen: mustBeTold ? 0 : 1 },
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
