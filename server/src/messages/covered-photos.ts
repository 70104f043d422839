import { EDITABLE_STATUSES, type MediaChoice } from '@care/contract';
import type { SignedInStaff } from '../access/callers';
import type { Queries } from '../database/engine';
import type { MessageRow } from '../database/tables';
import { pathsOnlyIn } from '../media/photo-attachment';
import { changeContent } from './message-changes';
import { selectMessages } from './message-queries';
import { photosOf } from './message-row';

/**
 * After an edit has covered a face, does the same edit to each other waiting or live message that shows that photo.
 * Their ids are not known beforehand, so the caller must keep out all other writes to messages.
 */
export async function coverInOtherMessages(
  tx: Queries,
  editor: SignedInStaff,
  edit: { before: MessageRow; after: MessageRow; choices: MediaChoice[] },
): Promise<void> {
  const shown = photosOf(edit.after);
  const coveredOf = (path: string) =>
    shown[edit.choices.findIndex(({ covers }) => covers === path)];
  const uncovered = pathsOnlyIn(photosOf(edit.before), shown).filter(coveredOf);
  if (uncovered.length === 0) return;

  const showing = tx
    .selectFrom('messagePhotos')
    .select('messageId')
    .where('path', 'in', uncovered);
  const others = await selectMessages(tx)
    .where('id', 'in', showing)
    .where('status', 'in', EDITABLE_STATUSES)
    .execute();
  for (const row of others) {
    const media = photosOf(row).map(
      photo =>
        (uncovered.includes(photo.path) && coveredOf(photo.path)) || photo,
    );
    await changeContent(tx, row, editor, { text: row.text, media });
  }
}
