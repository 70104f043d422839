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
import { PrivacyCover } from './src/components/layout/PrivacyCover';
import { ActivityWatch } from './src/components/lock/ActivityWatch';
import { QuestionDialog } from './src/components/overlays/QuestionDialog';
import { DefaultToastSlot } from './src/components/overlays/ToastSlot';
import { RootNavigator } from './src/navigation/RootNavigator';
import { thisPhone } from './src/services/account/this-phone';
import {
  localPushGateway,
  type PushGateway,
} from './src/services/account/push-gateway';
import { hideFromAppSwitcher } from './src/services/device/app-switcher';
import { reloadIfPickerIsStuck } from './src/services/device/photo-picker';
import { useAccountStore } from './src/stores/account';
import { useOverlayStore } from './src/stores/overlays';
import { startUp, wireStores } from './src/startup/wiring';
import { colors, sizes } from './src/theme';

const LOCAL_PUSH = localPushGateway(thisPhone);

const noteActivity = () => thisPhone.noteActivity();

interface CareAppProps {
  push?: PushGateway;
}

export function CareApp({ push = LOCAL_PUSH }: CareAppProps) {
  useEffect(() => {
    const unwire = wireStores(push);
    void startUp();
    return unwire;
  }, [push]);

  // Android mounts the app anew for each activity.
  useEffect(() => {
    void hideFromAppSwitcher();
    void reloadIfPickerIsStuck();
  }, []);

  return (
    <SafeAreaProvider
      initialMetrics={initialWindowMetrics}
      style={styles.window}
    >
      <StatusBar style="dark" />
      <View role="main" style={styles.column}>
        <ActivityWatch onActivity={noteActivity}>
          <ErrorBoundary>
            <RootNavigator />
          </ErrorBoundary>
          <Overlays />
        </ActivityWatch>
      </View>
      <PrivacyCover />
    </SafeAreaProvider>
  );
}

/** Work that outlasts the lock can still raise a toast or a question, so a locked phone shows neither. */
function Overlays() {
  const dialog = useOverlayStore(state => state.dialog);
  const isUnlocked = useAccountStore(
    ({ sessionState }) => sessionState.phase === 'signed_in',
  );
  if (!isUnlocked) return null;
  return (
    <>
      <DefaultToastSlot />
      {dialog && <QuestionDialog key={dialog.question.title} {...dialog} />}
    </>
  );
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
