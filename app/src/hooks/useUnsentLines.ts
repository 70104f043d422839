import { useEffect, useMemo } from 'react';
import { unsentBySetting, type SettingCounts } from '../services/outbox/counts';
import { activateSetting } from '../stores/active-setting';
import { useOutboxStore } from '../stores/outbox';
import { useChosenMembership, useSignedIn } from '../stores/signed-in';

export type OpenPendingTab = (tab: 'Outbox' | 'Mine') => void;

/** What is unsent or not delivered in each setting, and the way to its cards. */
export function useUnsentLines(openTab: OpenPendingTab) {
  const { memberships } = useSignedIn().user;
  const activeId = useChosenMembership()?.settingId;
  const items = useOutboxStore(state => state.items);
  const unreadable = useOutboxStore(state => state.unreadable.length);
  const lines = useMemo(
    () => unsentBySetting({ items, unreadable }, memberships, activeId),
    [items, unreadable, memberships, activeId],
  );

  useEffect(() => {
    if (useOutboxStore.getState().opensMineIn !== activeId) return;
    useOutboxStore.setState({ opensMineIn: null });
    openTab('Mine');
  }, [activeId, openTab]);

  /** Leads first to what needs its author, then to what was turned down, and last to what only waits. */
  function open({ settingId, needsAuthor, unseenRejections }: SettingCounts) {
    if (needsAuthor > 0 || unseenRejections === 0) return openTab('Outbox');
    if (settingId === activeId) return openTab('Mine');
    useOutboxStore.setState({ opensMineIn: settingId });
    activateSetting(settingId);
  }

  return { lines, open };
}

/** The first try that is uploading a photo for this setting. */
export const useUploadIn = (settingId: string) =>
  useOutboxStore(({ items, tries }) =>
    items
      .filter(item => tries.has(item.id) && item.settingId === settingId)
      .map(item => tries.get(item.id))
      .find(underWay => underWay?.upload),
  );
