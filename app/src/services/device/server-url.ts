import Constants from 'expo-constants';

const configured = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');
const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');

/** Set when the app is bundled. Otherwise, the machine that runs Expo's development server. */
export const serverUrl: string =
  configured || `http://${developmentHost ?? 'localhost'}:3000`;
