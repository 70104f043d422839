import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { accountKeys } from '../../queries/account';
import { messageKeys } from '../../queries/messages';

interface Counts {
  badge: number;
  /** How many of the messages that the badge counts are in the list, once that has loaded. */
  loaded: number | undefined;
  /** Further pages may have more of them. */
  hasMore?: boolean;
}

/** A tab's badge and its list come in separate replies. When they disagree, one is out of date, so both are read again. */
export function useBadgeAgreement(
  settingId: string,
  { badge, loaded, hasMore }: Counts,
): void {
  const client = useQueryClient();
  useEffect(() => {
    if (loaded === undefined || (hasMore ? badge > loaded : badge === loaded))
      return;
    for (const queryKey of [accountKeys.all, messageKeys.lists(settingId)])
      void client.invalidateQueries({ queryKey }, { cancelRefetch: false });
  }, [badge, client, hasMore, loaded, settingId]);
}
