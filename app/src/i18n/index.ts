import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { deviceLanguages } from '../services/device/languages';
import { markPageLanguage } from '../services/device/page';
import { Failure } from '../services/failure';
import { de, en } from './strings';

/** Each language under its own name. */
export const LANGUAGE_NAMES = { en: 'English', de: 'Deutsch' } as const;
export type Language = keyof typeof LANGUAGE_NAMES;

const isLanguage = (code?: string | null): code is Language =>
  !!code && Object.keys(LANGUAGE_NAMES).includes(code);

const deviceLanguage = (): Language =>
  deviceLanguages().find(isLanguage) ?? 'en';

i18next.on('languageChanged', markPageLanguage);
void i18next.use(initReactI18next).init({
  resources: { en: { translation: en }, de: { translation: de } },
  lng: deviceLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  // React shows every string as text.
  interpolation: { escapeValue: false },
});

/** Without a choice, the app follows the device. */
export function showLanguage(choice?: string): void {
  const language = isLanguage(choice) ? choice : deviceLanguage();
  if (language !== i18next.language) void i18next.changeLanguage(language);
}

export function describeFailure(error: unknown): string {
  if (!(error instanceof Failure)) return i18next.t('errors.unexpected');
  const { code, serverMessage, retryAfterSeconds } = error;
  if (code === 'refused' && serverMessage) return serverMessage;
  if (code !== 'slow_down' || retryAfterSeconds === undefined)
    return i18next.t(`errors.${code}`);
  return retryAfterSeconds < 60
    ? i18next.t('wait.seconds')
    : i18next.t('wait.minutes', { count: Math.ceil(retryAfterSeconds / 60) });
}
