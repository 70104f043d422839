import { SharedPhone } from './account/shared-phone';
import { device } from './device';

/** The screens and the background task share this one instance, so an outbox never runs twice. */
export const sessions = new SharedPhone(device);

export const sendInBackground = (): Promise<void> => sessions.sendAll();
