import { FrontDesk } from './account/front-desk';
import { device } from './device';

/** The app's one front desk. With the background task on it too, one outbox never runs twice. */
export const desk = new FrontDesk(device);

/** What the background task does. */
export async function sendInBackground(): Promise<void> {
  await desk.restore();
  await desk.shift?.outbox.wake();
}
