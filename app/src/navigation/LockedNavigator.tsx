import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { AskForReset } from '../screens/AskForReset';
import { Lock } from '../screens/Lock';
import { SignIn } from '../screens/SignIn';
import { Unlock } from '../screens/Unlock';
import { useAccountStore } from '../stores/account';
import { NavigatorContainer, NO_HEADER } from './NavigatorContainer';
import type { LockedRoutes } from './routes';

const { Navigator, Screen } = createNativeStackNavigator<LockedRoutes>();

/** The lock screen if anyone has used this phone. The sign-in form lies on top if someone has been sent there. */
function firstRoutes() {
  const { people, sessionState, hasNewPassword } = useAccountStore.getState();
  const expired = people.find(
    ({ id }) =>
      sessionState.phase === 'locked' && id === sessionState.expiredId,
  );
  const params: LockedRoutes['SignIn'] = expired
    ? { email: expired.email, reason: 'expired' }
    : hasNewPassword
      ? { reason: 'new_password' }
      : undefined;
  const lock = people.length > 0 ? [{ name: 'Lock' }] : [];
  return params || lock.length === 0
    ? [...lock, { name: 'SignIn', params }]
    : lock;
}

/** The screens while nobody is unlocked. */
export function LockedNavigator() {
  const [initialState] = useState(() => ({ routes: firstRoutes() }));
  const hasLockScreen = initialState.routes[0]?.name === 'Lock';
  return (
    <NavigatorContainer initialState={initialState}>
      <Navigator screenOptions={NO_HEADER}>
        {hasLockScreen && <Screen name="Lock" getComponent={() => Lock} />}
        <Screen name="SignIn" getComponent={() => SignIn} />
        <Screen name="Unlock" getComponent={() => Unlock} />
        <Screen name="AskForReset" getComponent={() => AskForReset} />
      </Navigator>
    </NavigatorContainer>
  );
}
