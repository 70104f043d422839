import type { StaffMessage } from '@care/contract';
import { useCallback, useLayoutEffect, useState } from 'react';
import { restartTapGuards } from '../../../hooks/tap-guard/tap-guard';
import { useKnownMessages } from '../../../queries/known-messages';
import type { MessageList, ServerList } from '../../../queries/messages';
import { withNewcomers, type TimeOf } from './steady-list';

export interface SteadyMessage {
  id: string;
  /** As it was first shown, or last given to `markRead`. */
  read: StaffMessage;
  latest: StaffMessage;
  /** The server's list still has it. */
  isListed: boolean;
}

export interface SteadyList extends ServerList<SteadyMessage> {
  /** Makes the list steady even if it is still the cached one. */
  keepStill(): void;
  /** Notes that the reader has been shown this version. */
  markRead(message: StaffMessage): void;
  /** Puts the cards in the server's order again. */
  reorder(): void;
}

/** From the server's first reply, the cards keep their places until the user refreshes the list or leaves it. */
export function useSteadyList(
  settingId: string,
  list: MessageList,
  timeOf?: TimeOf,
): SteadyList {
  const { name, items: listed, isCached } = list;
  const known = useKnownMessages(settingId);
  const [steady, setSteady] = useState<{
    name: string;
    shown: StaffMessage[];
  }>();

  const before = steady?.name === name ? steady.shown : undefined;
  const shown =
    before && listed ? withNewcomers(before, listed, timeOf) : listed;
  const keepStill = () => setSteady(shown && { name, shown });
  if (shown !== before && (before || !isCached)) keepStill();

  // Another card may now lie under the finger.
  const firstId = shown?.[0]?.id;
  useLayoutEffect(restartTapGuards, [firstId]);

  const markRead = useCallback(
    (message: StaffMessage) =>
      setSteady(
        old =>
          old && {
            ...old,
            shown: old.shown.map(one =>
              one.id === message.id ? message : one,
            ),
          },
      ),
    [],
  );

  function reorder() {
    setSteady(undefined);
    restartTapGuards();
  }

  const listedIds = new Set(listed?.map(({ id }) => id));
  const items = shown?.map(read => {
    const { id, version } = read;
    const stored = known?.byId[id];
    const latest = stored && stored.version >= version ? stored : read;
    return { id, read, latest, isListed: listedIds.has(id) };
  });
  const reload = () => list.reload().then(reorder);
  return { ...list, items, reload, keepStill, markRead, reorder };
}
