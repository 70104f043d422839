import { getLocales } from 'expo-localization';

/** The user's languages, preferred first, as codes such as `de`. */
export const deviceLanguages = (): (string | null)[] =>
  getLocales().map(locale => locale.languageCode);
