import Constants from 'expo-constants';
import { CONFIGURED_SERVER_URL } from '../../config/server';

const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');

/** Without a configured address: the machine that runs Expo's development server. */
export const serverUrl =
  CONFIGURED_SERVER_URL ?? `http://${developmentHost ?? 'localhost'}:3000`;
