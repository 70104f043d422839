import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AskForReset } from '../screens/AskForReset';
import { SignIn } from '../screens/SignIn';
import { NavigatorContainer, NO_HEADER } from './NavigatorContainer';
import type { SignedOutRoutes } from './routes';

const { Navigator, Screen } = createNativeStackNavigator<SignedOutRoutes>();

export function SignedOutNavigator() {
  return (
    <NavigatorContainer>
      <Navigator screenOptions={NO_HEADER}>
        <Screen name="SignIn" component={SignIn} />
        <Screen name="AskForReset" component={AskForReset} />
      </Navigator>
    </NavigatorContainer>
  );
}
