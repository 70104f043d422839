import { tolerate } from '../../utils/log';
import { keepAppFiles } from './releases.web';

/**
 * A closed page sends nothing. What a browser can do is keep the app's files, so that it opens offline,
 * and promise not to evict the outbox. Both exist on https and localhost only, and not in every browser.
 */
export function keepWorkingInBackground(_work: () => Promise<void>): void {
  if (__DEV__) return;
  if (navigator.storage?.persist)
    void tolerate('Asking for lasting storage', navigator.storage.persist());
  if ('serviceWorker' in navigator)
    void tolerate('Keeping the app', keepAppFiles());
}
