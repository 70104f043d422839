import type { StaffMessage } from '@care/contract';
import { useMemo, useState } from 'react';
import type { ServerList } from '../../../queries/messages';
import {
  holdList,
  mergeList,
  withLatest,
  without,
  withRead,
  type SteadyList,
  type SteadyMessage,
  type Newcomers,
} from './steady-list';
import { useUserId } from '../../../stores/signed-in';

export interface SteadyListActions {
  /** Takes in a newer state of a message. */
  update(message: StaffMessage): void;
  /** The same, and shows a colleague's edit of it. */
  showChanges(message: StaffMessage): void;
  drop(id: string): void;
  /** Holds what is shown even if that is still the device's old copy. */
  holdNow(): void;
}

/** A list whose cards keep their places, whatever later replies say, until the user refreshes or leaves it. */
export function useSteadyList(
  list: ServerList<StaffMessage>,
  newcomers: Newcomers,
): [ServerList<SteadyMessage>, SteadyListActions] {
  const userId = useUserId();
  const { items, busy } = list;
  const [held, setHeld] = useState<SteadyList>(() => holdList(items, busy));

  // Until its first request has ended, the list is the device's old copy, which is not worth holding.
  if (held.isOpening && (held.source !== items || !busy))
    setHeld(holdList(items, busy));
  else if (items && held.source !== items)
    setHeld(mergeList(held, items, newcomers, userId));

  const actions = useMemo<SteadyListActions>(
    () => ({
      update: message => setHeld(old => withLatest(old, message, userId)),
      showChanges: message => setHeld(old => withRead(old, message, userId)),
      drop: id => setHeld(old => without(old, id)),
      holdNow: () =>
        setHeld(old => (old.isOpening ? { ...old, isOpening: false } : old)),
    }),
    [userId],
  );

  async function reload() {
    await list.reload();
    setHeld(old => ({ ...old, isOpening: true }));
  }

  return [{ ...list, items: items && held.messages, reload }, actions];
}
