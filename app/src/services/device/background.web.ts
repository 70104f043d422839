import { tolerate } from '../../utils/log';

/**
 * A closed page sends nothing. What a browser can do is keep the app's files, so that it
 * opens offline, and promise not to evict the outbox. Both exist on https and localhost only.
 */
export function keepWorkingInBackground(_work: () => Promise<void>): void {
  if (__DEV__ || !window.isSecureContext) return;
  void tolerate('Asking for lasting storage', navigator.storage.persist());
  if ('serviceWorker' in navigator)
    void tolerate('Keeping the app', navigator.serviceWorker.register('sw.js'));
}
