import { can, type Membership } from '@care/contract';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { useIconBadge } from '../hooks/useIconBadge';
import { useChosenMembership, useSession } from '../stores/signed-in';
import { useMembershipChanges } from '../hooks/useMembershipChanges';
import { QueryProvider } from '../queries/QueryProvider';
import { Colleagues } from '../screens/Colleagues';
import { CommunityProfile } from '../screens/CommunityProfile';
import { Composer } from '../screens/Composer';
import { EditMessage } from '../screens/EditMessage';
import { Dashboard } from '../screens/Dashboard';
import { NoNews } from '../screens/NoNews';
import { Preferences } from '../screens/Preferences';
import { RecipientPicker } from '../screens/RecipientPicker';
import { ResidentProfile } from '../screens/ResidentProfile';
import { Residents } from '../screens/Residents';
import { SetPin } from '../screens/SetPin';
import { SettingPicker } from '../screens/SettingPicker';
import { Wall } from '../screens/Wall';
import { NavigatorContainer, NO_HEADER } from './NavigatorContainer';
import { useOpenScreens, type OpenScreens } from './open-screens';
import { PendingTabs } from './PendingTabs';
import type { StaffRoutes } from './routes';

const { Navigator, Screen, Group } = createNativeStackNavigator<StaffRoutes>();

/** Since iOS 26 a swipe anywhere goes back, which would take the collage's drag. */
const WRITING = { fullScreenGestureEnabled: false };

/** The screens of whoever is unlocked. They begin anew when the setting or role changes, except for what is being written. */
export function SignedInNavigator() {
  const membership = useChosenMembership();
  const scope = JSON.stringify([membership?.settingId, membership?.role]);
  const openScreens = useOpenScreens(useSession());
  useIconBadge();
  useMembershipChanges(membership);
  return (
    <QueryProvider>
      <StaffScreens
        key={scope}
        scope={scope}
        membership={membership}
        openScreens={openScreens}
      />
    </QueryProvider>
  );
}

interface StaffScreensProps {
  scope: string;
  membership: Membership | undefined;
  openScreens: OpenScreens;
}

function StaffScreens({ scope, membership, openScreens }: StaffScreensProps) {
  const [initialState] = useState(() =>
    openScreens.stateFor(scope, membership ? 'Dashboard' : 'SettingPicker'),
  );
  useEffect(
    () => openScreens.note(scope, initialState),
    [initialState, openScreens, scope],
  );

  // With `getComponent`, a browser runs a screen's code only once it is opened.
  return (
    <NavigatorContainer
      initialState={initialState}
      onStateChange={state => openScreens.note(scope, state)}
    >
      <Navigator screenOptions={NO_HEADER}>
        {membership && (
          <Group>
            <Screen name="Dashboard" component={Dashboard} />
            <Screen
              name="RecipientPicker"
              getComponent={() => RecipientPicker}
            />
            <Screen name="Wall" getComponent={() => Wall} />
            <Screen name="Residents" getComponent={() => Residents} />
            <Screen name="Colleagues" getComponent={() => Colleagues} />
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
        <Screen name="SetPin" getComponent={() => SetPin} />
      </Navigator>
    </NavigatorContainer>
  );
}
