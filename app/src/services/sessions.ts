import { SessionManager } from './account/session-manager';
import { device } from './device';

/** The screens and the background task share this one instance, so an outbox never runs twice. */
export const sessions = new SessionManager(device);

/** What the background task does. */
export async function sendInBackground(): Promise<void> {
  await sessions.restore();
  await sessions.session?.outbox.wake();
}
