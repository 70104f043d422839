import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AskForReset } from '../screens/AskForReset';
import { SignIn } from '../screens/SignIn';
import { FlowContainer, NO_HEADER } from './FlowContainer';
import type { EntranceRoutes } from './routes';

const { Navigator, Screen } = createNativeStackNavigator<EntranceRoutes>();

export function EntranceFlow() {
  return (
    <FlowContainer>
      <Navigator screenOptions={NO_HEADER}>
        <Screen name="SignIn" component={SignIn} />
        <Screen name="AskForReset" component={AskForReset} />
      </Navigator>
    </FlowContainer>
  );
}
