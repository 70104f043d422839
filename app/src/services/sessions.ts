import { SessionManager } from './account/session-manager';
import { device } from './device';

/** The screens and the background task share this one instance, so an outbox never runs twice. */
export const sessions = new SessionManager(device);

export const sendInBackground = (): Promise<void> => sessions.sendAll();
