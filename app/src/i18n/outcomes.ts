// Says what became of a message, and who did it.
import { isWithdrawn, type StaffMessage } from '@care/contract';
import i18next from 'i18next';

/** Its status, with the author's own withdrawal told apart from a removal. */
export const outcomeOf = (message: StaffMessage) =>
  isWithdrawn(message) ? 'withdrawn' : message.status;

/** "Approved by Ada". */
export function describeOutcome(message: StaffMessage): string {
  const { t } = i18next;
  const { authorName, handledByName: name } = message;
  const outcome = outcomeOf(message);
  if (outcome === 'published' && !name)
    return t('outcome.posted', { name: authorName });
  return name && outcome !== 'pending_review'
    ? t(`outcome.${outcome}`, { name })
    : t(`mine.${outcome}`);
}

/** Says why an action did not go through, and never blames a colleague for the user's own edit. */
export function describeConflict(
  conflict: 'already_handled' | 'changed',
  current: StaffMessage,
  userId: string,
): string {
  const { t } = i18next;
  if (conflict === 'changed')
    return t(
      current.editedBy === userId ? 'review.changedByYou' : 'errors.changed',
    );
  const sentences = [t('errors.already_handled'), describeOutcome(current)];
  if (current.status === 'published') sentences.push(t('outcome.live'));
  return sentences.join('. ');
}
