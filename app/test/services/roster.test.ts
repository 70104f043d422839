import {
  unitsOf,
  withoutRecentNews,
} from '../../src/services/residents/roster';
import { avatarColors } from '../../src/theme/colors';

const NOW = Date.UTC(2027, 0, 20, 12);
const daysAgo = (days: number) => new Date(NOW - days * 864e5).toISOString();
const resident = (fields = {}) => ({
  status: 'active',
  familyId: 'family',
  lastMessageAt: null,
  addedAt: daysAgo(100),
  ...fields,
});

test.each([
  ['who never had a message', {}, true],
  ['last written about 14 days ago', { lastMessageAt: daysAgo(14) }, true],
  ['last written about since', { lastMessageAt: daysAgo(13.9) }, false],
  ['whose message only awaits review', { awaitsReview: true }, true],
  ['added 13 days ago', { addedAt: daysAgo(13) }, false],
  ['stored by release 1.0.0', { addedAt: null }, true],
  ['who is deactivated', { status: 'deactivated' }, false],
  ['without a family', { familyId: null }, false],
])('a resident %s (%j) counts as without news: %s', (_who, fields, counts) => {
  expect(withoutRecentNews([resident(fields)], NOW)).toHaveLength(+counts);
});

test('those who have waited longest come first', () => {
  const ordered = [null, daysAgo(40), daysAgo(20)].map(lastMessageAt =>
    resident({ lastMessageAt }),
  );
  expect(withoutRecentNews(ordered.toReversed(), NOW)).toEqual(ordered);
});

test('units are listed once each, in natural order', () => {
  const roster = ['WB 10', null, 'WB 2', 'Annex', 'WB 2'].map(unit =>
    resident({ unit }),
  );
  expect(unitsOf(roster)).toEqual(['Annex', 'WB 2', 'WB 10']);
});

/** WCAG's relative luminance of `#RRGGBB`. */
function luminance(color: string): number {
  const [red, green, blue] = [...Buffer.from(color.slice(1), 'hex')]
    .map(byte => byte / 255)
    .map(c => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each(avatarColors)(
  'initials in $text can be read on $background',
  pair => {
    const contrast =
      (luminance(pair.background) + 0.05) / (luminance(pair.text) + 0.05);
    expect(contrast).toBeGreaterThanOrEqual(4.5);
  },
);
