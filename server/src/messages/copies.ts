// A note is a message with its corrections and its copies to other families. `copyOf` names its first message.

import type { NoteRecipients } from '@care/contract';
import type { Queries } from '../database/engine';

/** The id may be that of any message of the note, or of one that has not arrived. */
export async function firstOfNote(
  db: Queries,
  settingId: string,
  id: string,
): Promise<string> {
  const stored = await db
    .selectFrom('messages')
    .select('copyOf')
    .where('id', '=', id)
    .where('settingId', '=', settingId)
    .executeTakeFirst();
  return stored?.copyOf ?? id;
}

export async function recipientsOfNote(
  db: Queries,
  settingId: string,
  id: string,
): Promise<NoteRecipients> {
  const first = await firstOfNote(db, settingId, id);
  const rows = await db
    .selectFrom('messages')
    .select('familyId')
    .distinct()
    // A copy that arrived before the message that it copies may name that one in place of the first.
    .where(eb => eb('id', '=', first).or('copyOf', 'in', [first, id]))
    .where('settingId', '=', settingId)
    .where('status', 'in', ['pending_review', 'published'])
    .execute();
  return { familyIds: rows.flatMap(row => row.familyId ?? []) };
}
