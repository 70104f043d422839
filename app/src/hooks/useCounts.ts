import { useShallow } from 'zustand/react/shallow';
import { isDraft } from '../services/outbox/item';
import { useAccountStore } from '../stores/account';
import { useOutboxStore } from '../stores/outbox';

export const useReviewCount = (settingId = ''): number =>
  useAccountStore(state => state.reviewCounts[settingId] ?? 0);

/** What this device holds for the user, in one setting or in all. */
export function useUnsentCounts(settingId?: string) {
  return useOutboxStore(
    useShallow(({ items, unreadableIds }) => {
      const counts = { draft_local: 0, queued: 0, rejected: 0 };
      for (const item of items)
        if (!settingId || item.settingId === settingId) counts[item.status]++;
      return {
        drafts: counts.draft_local,
        unsent: counts.queued,
        refused: counts.rejected + (settingId ? 0 : unreadableIds.length),
      };
    }),
  );
}

/** The families of a setting for which there is a draft. Null stands for all families. */
export function useDraftFamilyIds(settingId: string): (string | null)[] {
  return useOutboxStore(
    useShallow(({ items }) =>
      items
        .filter(
          item =>
            isDraft(item) && !item.resendOf && item.settingId === settingId,
        )
        .map(item => item.recipient?.familyId ?? null),
    ),
  );
}
