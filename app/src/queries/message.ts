import type { StaffMessage } from '@care/contract';
import { useQuery } from '@tanstack/react-query';
import { withMessages } from '../services/messages/known-messages';
import { useSession } from '../stores/signed-in';
import { POLL_INTERVAL } from './client';
import { changeKnown } from './known-messages';
import { messageKeys } from './messages';

const keyOf = ({ settingId, id }: StaffMessage, part: 'state' | 'history') =>
  [...messageKeys.all, settingId, id, part] as const;

/** Follows a message that no list reads, and shows what becomes of it everywhere. */
export function useCurrentMessage(message: StaffMessage, enabled = true) {
  const { api, lists } = useSession();
  return useQuery({
    queryKey: keyOf(message, 'state'),
    async queryFn({ client, signal }) {
      const current = await api.messages.read(message);
      if (!signal.aborted)
        await changeKnown(client, lists, message.settingId, known =>
          withMessages(known, [current]),
        );
      return current;
    },
    enabled,
    refetchInterval: POLL_INTERVAL,
  });
}

export function useMessageHistory(message: StaffMessage) {
  const { api } = useSession();
  return useQuery({
    queryKey: keyOf(message, 'history'),
    queryFn: () => api.messages.history(message),
  });
}
