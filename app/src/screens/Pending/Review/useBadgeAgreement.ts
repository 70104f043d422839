import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useReviewCount } from '../../../hooks/useCounts';
import { accountKeys } from '../../../queries/account';
import { messageKeys, type ServerList } from '../../../queries/messages';

/** The badge and the queue come in separate replies. When they disagree, one is out of date, so both are read again. */
export function useBadgeAgreement(
  settingId: string,
  { items, hasMore }: ServerList<unknown>,
): void {
  const client = useQueryClient();
  const badge = useReviewCount(settingId);
  const loaded = items?.length;

  useEffect(() => {
    if (loaded === undefined || (hasMore ? badge > loaded : badge === loaded))
      return;
    for (const queryKey of [accountKeys.all, messageKeys.lists(settingId)])
      void client.invalidateQueries({ queryKey }, { cancelRefetch: false });
  }, [badge, client, hasMore, loaded, settingId]);
}
