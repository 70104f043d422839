import type { Page, StaffMessage } from '@care/contract';
import { useServerList, type ServerList } from './useServerList';
import { useWhileShown } from './useWhileShown';

/** A wall or a queue, read again whenever its screen is shown. */
export function useMessageList(
  settingId: string,
  name: string,
  fetchPage: (cursor?: string) => Promise<Page<StaffMessage>>,
  { poll = false } = {},
): ServerList<StaffMessage> {
  const list = useServerList({ settingId, group: 'messages', name, fetchPage });
  useWhileShown(list.refetch, poll);
  return list;
}
