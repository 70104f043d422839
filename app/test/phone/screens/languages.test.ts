import { de, en } from '../../../src/i18n/strings';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'pl' }, { languageCode: 'de' }],
}));

/** Each key with its placeholders. */
const outline = (strings: object) =>
  Object.fromEntries(
    Object.entries(strings).map(([key, value]) => [
      key,
      typeof value === 'string'
        ? (value.match(/\{\{.*?\}\}/g) ?? []).sort()
        : outline(value),
    ]),
  );

test('German has the keys and placeholders of English', () => {
  expect(outline(de)).toEqual(outline(en));
});

describe('on a German phone, with only the Intl that Hermes has', () => {
  let i18next;
  let dates;
  beforeAll(() => {
    for (const name of [
      'RelativeTimeFormat',
      'PluralRules',
      'ListFormat',
      'Locale',
    ])
      delete Intl[name];
    i18next = jest.requireActual('i18next');
    jest.requireActual('../../../src/i18n');
    dates = jest.requireActual('../../../src/i18n/dates');
  });

  test.each([
    [-5, 'gerade eben'],
    [0.9, 'gerade eben'],
    [59, 'vor 59 Min.'],
    [60, 'vor 1 Std.'],
    [24 * 60, 'vor 1 Tag'],
    [48 * 60, 'vor 2 Tagen'],
  ])('%d minutes ago is "%s"', (minutes, words) => {
    const then = '2020-01-01T10:00:00Z';
    const now = Date.parse(then) + minutes * 60_000;
    expect(dates.formatAgo(then, now)).toBe(words);
  });

  test.each([
    [0, '0 Entwürfe werden gelöscht.'],
    [1, '1 Entwurf wird gelöscht.'],
    [2, '2 Entwürfe werden gelöscht.'],
  ])('a count of %d has its plural form', (count, words) => {
    expect(i18next.t('preferences.drafts', { count })).toBe(words);
  });

  test('a birth date has its month in words', () => {
    expect(dates.formatDay('1938-03-01')).toBe('1. März 1938');
  });
});
