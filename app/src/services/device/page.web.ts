import { RESET_LINK_PREFIX } from '@care/contract';
import type { LinkingOptions } from '@react-navigation/native';

export function markPageLanguage(language: string): void {
  document.documentElement.lang = language;
}

const RESET_KEY = 'care/reset-token';

/** Reports the token of a password-reset link. It is moved out of the address bar and the history, to where it outlives a reload of this tab. */
export function onResetLink(listener: (token: string) => void): void {
  const marker = RESET_LINK_PREFIX.slice(RESET_LINK_PREFIX.indexOf('#'));
  const look = () => {
    const { hash, pathname } = window.location;
    if (hash.startsWith(marker)) {
      sessionStorage.setItem(RESET_KEY, hash.slice(marker.length));
      window.history.replaceState(null, '', pathname);
    }
    const token = sessionStorage.getItem(RESET_KEY);
    if (token !== null) listener(token);
  };
  look();
  window.addEventListener('hashchange', look);
}

export function forgetResetLink(): void {
  sessionStorage.removeItem(RESET_KEY);
}

/** Safari, and every other browser on an iPhone, empties a site's storage after a week without use, unless it is on the home screen. */
export const storageMayExpire =
  navigator.vendor.startsWith('Apple') &&
  !window.matchMedia('(display-mode: standalone)').matches;

/** Makes the browser's Back button go back a screen, while the address stays the same and names nobody. */
export const browserHistory: LinkingOptions<object> | undefined = {
  prefixes: [],
  getPathFromState: () => window.location.pathname,
  getStateFromPath: () => undefined,
};
