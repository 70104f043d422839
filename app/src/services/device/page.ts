// What only a web page has. On a phone, reset links open in the browser.
import type { LinkingOptions } from '@react-navigation/native';

export function markPageLanguage(_language: string): void {}

export function onResetLink(_listener: (token: string) => void): void {}

export function forgetResetLink(): void {}

export const storageMayExpire = false;

export const browserHistory: LinkingOptions<object> | undefined = undefined;
