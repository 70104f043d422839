/** expo-localization would also work out each language's number formats, which is slow at start. */
export const deviceLanguages = (): (string | null)[] =>
  navigator.languages.map(tag => tag.split('-')[0] ?? null);
