import type { StaffMessage } from '@care/contract';
import { useQuery } from '@tanstack/react-query';
import { useSession } from '../stores/signed-in';
import { messageKeys } from './messages';

const keyOf = ({ settingId, id }: StaffMessage, part: 'state' | 'history') =>
  [...messageKeys.all, settingId, id, part] as const;

/** A message as the server has it now, for one that no list holds any longer. */
export function useCurrentMessage(message: StaffMessage) {
  const { api } = useSession();
  return useQuery({
    queryKey: keyOf(message, 'state'),
    queryFn: () => api.messages.read(message),
  }).data;
}

export function useMessageHistory(message: StaffMessage) {
  const { api } = useSession();
  return useQuery({
    queryKey: keyOf(message, 'history'),
    queryFn: () => api.messages.history(message),
  });
}
