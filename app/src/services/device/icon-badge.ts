// expo-notifications serves the icon badge only. No push token is ever requested.
import {
  requestPermissionsAsync,
  setBadgeCountAsync,
} from 'expo-notifications';
import { tolerate } from '../../utils/log';

export const askToShowIconBadge = (): Promise<void> =>
  tolerate(
    'Asking about the badge',
    requestPermissionsAsync({ ios: { allowBadge: true } }),
  );

export const showIconBadge = (count: number): Promise<void> =>
  tolerate('Setting the badge', setBadgeCountAsync(count));
