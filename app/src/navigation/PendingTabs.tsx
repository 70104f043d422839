import { can } from '@care/contract';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import { ToastSlot } from '../components/overlays/ToastSlot';
import { useChosenMembership } from '../stores/signed-in';
import { useReviewCount, useUnsentCounts } from '../hooks/useCounts';
import { useCountsOnFocus } from '../queries/account';
import { AwaitingConnection } from '../screens/Pending/Outbox';
import { MyMessages } from '../screens/Pending/Mine';
import { PendingReview } from '../screens/Pending/Review';
import { FloatingTabs, type TabLook } from './FloatingTabs';
import { NO_HEADER } from './NavigatorContainer';
import type { PendingRoutes } from './routes';

const { Navigator, Screen } = createBottomTabNavigator<PendingRoutes>();

export function PendingTabs() {
  const { t } = useTranslation();
  const membership = useChosenMembership();
  const { queued, needsAuthor } = useUnsentCounts();
  const reviewCount = useReviewCount(membership?.settingId);
  const moderates = !!membership && can(membership.role, 'moderate');
  useCountsOnFocus();

  const looks: Record<keyof PendingRoutes, TabLook> = {
    Outbox: {
      label: t('pending.outbox'),
      icon: 'cloud-upload-outline',
      count: queued + needsAuthor,
    },
    Review: {
      label: t('pending.review'),
      icon: 'clipboard-check-outline',
      count: reviewCount,
    },
    Mine: {
      label: t('pending.mine'),
      icon: 'message-text-outline',
      count: membership?.unseenRejections ?? 0,
    },
  };

  /** The tab that has something to deal with, or else the one that the user's work ends up in. */
  function firstTab(): keyof PendingRoutes {
    if (!membership || looks.Outbox.count > 0) return 'Outbox';
    if (!moderates) return 'Mine';
    return reviewCount === 0 && looks.Mine.count > 0 ? 'Mine' : 'Review';
  }

  return (
    <ScreenFrame title={t('pending.title')}>
      <Navigator
        initialRouteName={firstTab()}
        backBehavior="none"
        screenOptions={NO_HEADER}
        screenLayout={({ route, children }) => (
          <WhileChosen tabKey={route.key}>{children}</WhileChosen>
        )}
        tabBar={props => (
          <>
            <ToastSlot />
            <FloatingTabs {...props} looks={looks} />
          </>
        )}
      >
        <Screen name="Outbox" component={AwaitingConnection} />
        {moderates && <Screen name="Review" component={PendingReview} />}
        {membership && <Screen name="Mine" component={MyMessages} />}
      </Navigator>
    </ScreenFrame>
  );
}

/** In a browser a tab that is left would stay behind the chosen one, where a keyboard can still press Approve. */
function WhileChosen({
  tabKey,
  children,
}: PropsWithChildren<{ tabKey: string }>) {
  const isChosen = useNavigationState(
    ({ routes, index }) => routes[index]?.key === tabKey,
  );
  return isChosen ? children : null;
}
