import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { device } from '../services/device';
import { markPageLanguage } from '../services/device/page';
import { Failure } from '../services/failure';
import { tolerate } from '../utils/log';
import { de, en } from './strings';

/** Each language under its own name. */
export const LANGUAGE_NAMES = { en: 'English', de: 'Deutsch' } as const;
export type Language = keyof typeof LANGUAGE_NAMES;

const CHOICE_KEY = 'care/language';

const isLanguage = (code: string | null): code is Language =>
  code !== null && Object.keys(LANGUAGE_NAMES).includes(code);

const deviceLanguage = (): Language =>
  getLocales()
    .map(locale => locale.languageCode)
    .find(isLanguage) ?? 'en';

let choice: Language | null = null;

i18next.on('languageChanged', markPageLanguage);
void i18next.use(initReactI18next).init({
  resources: { en: { translation: en }, de: { translation: de } },
  lng: deviceLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  // React shows every string as text.
  interpolation: { escapeValue: false },
});

/** Null while the app follows the device. */
export const chosenLanguage = (): Language | null => choice;

export async function restoreLanguage(): Promise<void> {
  const stored = await device.store.getItem(CHOICE_KEY).catch(() => null);
  choice = isLanguage(stored) ? stored : null;
  await i18next.changeLanguage(choice ?? deviceLanguage());
}

export async function chooseLanguage(language: Language | null): Promise<void> {
  choice = language;
  await i18next.changeLanguage(language ?? deviceLanguage());
  await tolerate(
    'Storing the language',
    device.store.setItem(CHOICE_KEY, language ?? ''),
  );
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
