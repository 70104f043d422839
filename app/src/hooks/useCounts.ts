import { useShallow } from 'zustand/react/shallow';
import { countItems } from '../services/outbox/counts';
import { isCorrection, isDraft } from '../services/outbox/item';
import { useAccountStore } from '../stores/account';
import { useOutboxStore } from '../stores/outbox';

export const useReviewCount = (settingId = ''): number =>
  useAccountStore(state => state.reviewCounts[settingId] ?? 0);

/** What this device holds for the user, in one setting or in all. */
export function useUnsentCounts(settingId?: string) {
  return useOutboxStore(
    useShallow(({ items, unreadable }) =>
      settingId
        ? countItems(items.filter(item => item.settingId === settingId))
        : countItems(items, unreadable.length),
    ),
  );
}

/** The families of a setting for which there is a draft of a new message. Null stands for all families. */
export function useDraftFamilyIds(settingId: string): (string | null)[] {
  return useOutboxStore(
    useShallow(({ items }) =>
      items
        .filter(item => item.settingId === settingId)
        .filter(item => isDraft(item) && !isCorrection(item))
        .map(item => item.recipient?.familyId ?? null),
    ),
  );
}

/** Whether this device holds a correction of this message, as a draft or on its way. */
export const useHasCorrection = (messageId: string): boolean =>
  useOutboxStore(({ items }) =>
    items.some(item => item.replaces.includes(messageId)),
  );
