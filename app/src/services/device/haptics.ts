import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { tolerate } from '../../utils/log';

export function vibrate(kind: keyof typeof NotificationFeedbackType): void {
  void tolerate('Haptics', notificationAsync(NotificationFeedbackType[kind]));
}
