import { useShallow } from 'zustand/react/shallow';
import { useOutboxStore } from '../stores/outbox';

/** The families of a setting for which a personal message waits in this user's outbox. */
export function useQueuedFamilyIds(settingId: string): Set<string> {
  return useOutboxStore(
    useShallow(({ items }) => {
      const ids = new Set<string>();
      for (const item of items)
        if (
          item.status === 'queued' &&
          item.recipient &&
          item.settingId === settingId
        )
          ids.add(item.recipient.familyId);
      return ids;
    }),
  );
}
