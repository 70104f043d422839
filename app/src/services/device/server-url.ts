import Constants from 'expo-constants';

function findServer(): string {
  const configured = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');
  if (__DEV__) {
    const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
    return configured || `http://${host ?? 'localhost'}:3000`;
  }
  if (configured?.startsWith('https://')) return configured;
  throw new Error(
    'A release build needs EXPO_PUBLIC_API_URL, an https address. See docs/phone.md.',
  );
}

/** Set when the app is bundled. In development it defaults to the machine that runs Expo's server. */
export const serverUrl: string = findServer();
