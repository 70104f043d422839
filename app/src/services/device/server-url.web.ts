import { CONFIGURED_SERVER_URL } from '../../config/server';

export const serverUrl = CONFIGURED_SERVER_URL ?? window.location.origin;
