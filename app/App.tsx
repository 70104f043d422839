// Every screen needs the translations, but none imports them.
import './src/i18n';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/layout/ErrorBoundary';
import { QuestionDialog } from './src/components/overlays/QuestionDialog';
import { DefaultToastSlot } from './src/components/overlays/ToastSlot';
import { RootNavigator } from './src/navigation/RootNavigator';
import { sessions } from './src/services/sessions';
import {
  localPushGateway,
  type PushGateway,
} from './src/services/account/push-gateway';
import { useOverlayStore } from './src/stores/overlays';
import { startUp, wireStores } from './src/startup/wiring';
import { colors, sizes } from './src/theme';

const LOCAL_PUSH = localPushGateway(sessions);

interface CareAppProps {
  push?: PushGateway;
}

export function CareApp({ push = LOCAL_PUSH }: CareAppProps) {
  useEffect(() => {
    const unwire = wireStores(push);
    void startUp();
    return unwire;
  }, [push]);

  return (
    <SafeAreaProvider
      initialMetrics={initialWindowMetrics}
      style={styles.window}
    >
      <StatusBar style="dark" />
      <View role="main" style={styles.column}>
        <ErrorBoundary>
          <RootNavigator />
        </ErrorBoundary>
        <DefaultToastSlot />
        <OpenDialog />
      </View>
    </SafeAreaProvider>
  );
}

function OpenDialog() {
  const dialog = useOverlayStore(state => state.dialog);
  return dialog && <QuestionDialog key={dialog.question.title} {...dialog} />;
}

const styles = StyleSheet.create({
  window: { backgroundColor: colors.hairline },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    overflow: 'hidden',
  },
});
