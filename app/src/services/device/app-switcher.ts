import {
  allowScreenCaptureAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import { tolerate } from '../../utils/log';

const FULL_BLUR = 1;

/** Call it whenever the app mounts: on Android it holds for one activity, and blocks screenshots too. */
export function hideFromAppSwitcher(): Promise<void> {
  return tolerate(
    'Hiding from the app switcher',
    Platform.OS === 'ios'
      ? enableAppSwitcherProtectionAsync(FULL_BLUR)
      : // The library ignores a second call unless the first has been taken back.
        allowScreenCaptureAsync().then(() => preventScreenCaptureAsync()),
  );
}
