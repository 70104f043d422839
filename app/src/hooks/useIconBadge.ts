import { can } from '@care/contract';
import { useEffect } from 'react';
import {
  askToShowIconBadge,
  showIconBadge,
} from '../services/device/icon-badge';
import { useAccountStore } from '../stores/account';
import { useSignedIn } from '../stores/signed-in';

/** Shows on the app's icon how many messages await this user's review. An administrator is asked once. */
export function useIconBadge(): void {
  const { session, user } = useSignedIn();
  const counts = useAccountStore(state => state.reviewCounts);
  const moderated = user.memberships.filter(({ role }) =>
    can(role, 'moderate'),
  );
  const moderates = moderated.length > 0;
  const total = moderated.reduce(
    (sum, m) => sum + (counts[m.settingId] ?? 0),
    0,
  );

  useEffect(() => {
    let isCurrent = true;
    void (async () => {
      if (moderates && !session.preferences.get().askedAboutBadge) {
        await session.preferences.set({ askedAboutBadge: true });
        await askToShowIconBadge();
      }
      if (isCurrent) await showIconBadge(total);
    })();
    return () => {
      isCurrent = false;
    };
  }, [moderates, session, total]);

  useEffect(() => () => void showIconBadge(0), []);
}
