import { InteractionManager } from 'react-native';

const ONE_FRAME = 16;

/**
 * In a browser, FlatList draws its next cards in an idle callback, which Chromium can withhold for many seconds
 * on a busy device: the list then seems to have ended. With a deadline, it uses a timer instead.
 */
export function drawListsWithoutIdleWait(): void {
  InteractionManager.setDeadline(ONE_FRAME);
}
