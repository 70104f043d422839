import { SharedPhone } from './shared-phone';
import { device } from '../device';

/** The screens and the background task share this one instance, so an outbox never runs twice. */
export const thisPhone = new SharedPhone(device);

export const sendInBackground = (): Promise<void> => thisPhone.sendAll();
