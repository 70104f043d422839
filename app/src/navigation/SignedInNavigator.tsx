import { can, type Membership } from '@care/contract';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { useIconBadge } from '../hooks/useIconBadge';
import { useChosenMembership, useSession } from '../hooks/useSignedIn';
import { useAutoSync } from '../hooks/useAutoSync';
import { CommunityProfile } from '../screens/CommunityProfile';
import { Composer } from '../screens/Composer';
import { EditMessage } from '../screens/Composer/EditMessage';
import { Dashboard } from '../screens/Dashboard';
import { Preferences } from '../screens/Preferences';
import { RecipientPicker } from '../screens/RecipientPicker';
import { ResidentProfile } from '../screens/ResidentProfile';
import { Residents } from '../screens/Residents';
import { SettingPicker } from '../screens/SettingPicker';
import { Wall } from '../screens/Wall';
import { NavigatorContainer, NO_HEADER } from './NavigatorContainer';
import { PendingTabs } from './PendingTabs';
import type { StaffRoutes } from './routes';

const { Navigator, Screen, Group } = createNativeStackNavigator<StaffRoutes>();

/** The screens decide when to read again, and our own requests decide whether we are online. */
const newQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        retryOnMount: false,
        staleTime: Infinity,
        gcTime: 0,
        refetchOnWindowFocus: false,
      },
    },
  });

/** The screens of a signed-in user. What they hold in memory goes when the user, setting or role changes. */
export function SignedInNavigator() {
  const membership = useChosenMembership();
  const key = JSON.stringify([membership?.settingId, membership?.role]);
  useIconBadge();
  return <WithOwnLists key={key} membership={membership} />;
}

interface FlowProps {
  membership: Membership | undefined;
}

function WithOwnLists({ membership }: FlowProps) {
  const [client] = useState(newQueryClient);
  return (
    <QueryClientProvider client={client}>
      <StaffScreens membership={membership} />
    </QueryClientProvider>
  );
}

function StaffScreens({ membership }: FlowProps) {
  useAutoSync();
  const { preferences } = useSession();
  const [initialState] = useState(() => {
    const target = preferences.get().pickingFor;
    if (!target || !membership) return undefined;
    const composer = {
      name: 'Composer',
      params: { target, recovering: true },
    };
    return { index: 1, routes: [{ name: 'Dashboard' }, composer] };
  });

  return (
    <NavigatorContainer initialState={initialState}>
      <Navigator screenOptions={NO_HEADER}>
        {membership && (
          <Group>
            <Screen name="Dashboard" component={Dashboard} />
            <Screen name="Wall" component={Wall} />
            <Screen name="Residents" component={Residents} />
            <Screen name="ResidentProfile" component={ResidentProfile} />
          </Group>
        )}
        {membership && can(membership.role, 'moderate') && (
          <Screen name="EditMessage" component={EditMessage} />
        )}
        {membership && can(membership.role, 'view_community_profile') && (
          <Screen name="CommunityProfile" component={CommunityProfile} />
        )}
        {/* These need no active setting: a refused message stays reachable without one. */}
        <Screen name="SettingPicker" component={SettingPicker} />
        <Screen name="Pending" component={PendingTabs} />
        <Screen name="Composer" component={Composer} />
        <Screen name="RecipientPicker" component={RecipientPicker} />
        <Screen name="Preferences" component={Preferences} />
      </Navigator>
    </NavigatorContainer>
  );
}
