import { can, type Membership } from '@care/contract';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useIconBadge } from '../hooks/useIconBadge';
import { useChosenMembership, useSession } from '../stores/signed-in';
import { useAutoSync } from '../hooks/useAutoSync';
import { useMembershipChanges } from '../hooks/useMembershipChanges';
import { QueryProvider } from '../queries/QueryProvider';
import { CommunityProfile } from '../screens/CommunityProfile';
import { Composer } from '../screens/Composer';
import { EditMessage } from '../screens/EditMessage';
import { Dashboard } from '../screens/Dashboard';
import { NoNews } from '../screens/NoNews';
import { Preferences } from '../screens/Preferences';
import { RecipientPicker } from '../screens/RecipientPicker';
import { ResidentProfile } from '../screens/ResidentProfile';
import { Residents } from '../screens/Residents';
import { SettingPicker } from '../screens/SettingPicker';
import { Wall } from '../screens/Wall';
import { NavigatorContainer, NO_HEADER } from './NavigatorContainer';
import { PendingTabs } from './PendingTabs';
import type { StaffRoutes } from './routes';
import { interruptedPick, useWritingRoute } from './writing-route';

const { Navigator, Screen, Group } = createNativeStackNavigator<StaffRoutes>();

/** Since iOS 26 a swipe anywhere goes back, which would take the collage's drag. */
const WRITING = { fullScreenGestureEnabled: false };

/** The screens of a signed-in user. They begin anew when the setting or role changes, but for what is being written. */
export function SignedInNavigator() {
  const membership = useChosenMembership();
  const key = JSON.stringify([membership?.settingId, membership?.role]);
  const { writingRoute, listeners } = useWritingRoute();
  useIconBadge();
  useMembershipChanges(membership);
  return (
    <QueryProvider>
      <StaffScreens
        key={key}
        membership={membership}
        writingRoute={writingRoute}
        listeners={listeners}
      />
    </QueryProvider>
  );
}

interface StaffScreensProps extends ReturnType<typeof useWritingRoute> {
  membership: Membership | undefined;
}

function StaffScreens({
  membership,
  writingRoute,
  listeners,
}: StaffScreensProps) {
  useAutoSync();
  const session = useSession();
  const [initialState] = useState(() => {
    const resumed = writingRoute ?? interruptedPick(session);
    const first = { name: membership ? 'Dashboard' : 'SettingPicker' };
    return resumed && { index: 1, routes: [first, resumed] };
  });

  // With `getComponent`, a browser runs a screen's code only once it is opened.
  return (
    <NavigatorContainer initialState={initialState}>
      <Navigator screenOptions={NO_HEADER} screenListeners={listeners}>
        {membership && (
          <Group>
            <Screen name="Dashboard" component={Dashboard} />
            <Screen
              name="RecipientPicker"
              getComponent={() => RecipientPicker}
            />
            <Screen name="Wall" getComponent={() => Wall} />
            <Screen name="Residents" getComponent={() => Residents} />
            <Screen name="NoNews" getComponent={() => NoNews} />
            <Screen
              name="ResidentProfile"
              getComponent={() => ResidentProfile}
            />
          </Group>
        )}
        {membership && can(membership.role, 'view_community_profile') && (
          <Screen
            name="CommunityProfile"
            getComponent={() => CommunityProfile}
          />
        )}
        {/* These need no active setting: what the user has written stays reachable without one. */}
        <Screen name="SettingPicker" getComponent={() => SettingPicker} />
        <Screen name="Pending" getComponent={() => PendingTabs} />
        <Group screenOptions={WRITING}>
          <Screen name="Composer" getComponent={() => Composer} />
          <Screen name="EditMessage" getComponent={() => EditMessage} />
        </Group>
        <Screen name="Preferences" getComponent={() => Preferences} />
      </Navigator>
    </NavigatorContainer>
  );
}
