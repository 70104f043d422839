import { keptOutOfPhotos, searchResidents } from '@care/contract';
import { ListCache, ROSTER_LIST } from '../../src/services/cache/lists';
import { changeCachedCodes, readRoster } from '../../src/services/cache/roster';
import {
  countWithoutNews,
  inWaitingOrder,
} from '../../src/services/residents/no-news';
import {
  isConsentUnrecorded,
  unitsOf,
} from '../../src/services/residents/roster';
import { avatarColors } from '../../src/theme/colors';
import { FakePhone } from '../support/fake-phone';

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
  [
    'imported today with an old message',
    { addedAt: daysAgo(0), lastMessageAt: daysAgo(200) },
    true,
  ],
  ['stored by release 1.0.0', { addedAt: null }, true],
  ['who is deactivated', { status: 'deactivated' }, false],
  ['without a family', { familyId: null }, false],
])('a resident %s (%j) counts as without news: %s', (_who, fields, counts) => {
  expect(countWithoutNews([resident(fields)], NOW)).toBe(+counts);
});

test('those who have waited longest come first', () => {
  const ordered = [
    { addedAt: null },
    { lastMessageAt: daysAgo(200) },
    { addedAt: daysAgo(40) },
    { lastMessageAt: daysAgo(20) },
    { addedAt: daysAgo(15) },
    { lastMessageAt: daysAgo(2) },
    { addedAt: daysAgo(0) },
  ].map(resident);
  expect(inWaitingOrder(ordered.toReversed())).toEqual(ordered);
  expect(countWithoutNews(ordered.toReversed(), NOW)).toBe(5);
});

test.each([
  [[false, false], true],
  [[false, true], false],
  [[], false],
])('consent recorded %j: the home has recorded none: %s', (flags, expected) => {
  const roster = flags.map(photoConsentRecorded =>
    resident({ photoConsentRecorded }),
  );
  expect(isConsentUnrecorded(roster)).toBe(expected);
});

describe('the cached roster', () => {
  const CODE = 'K7M2PQ4X';
  /** As release 1.0.0 cached her. */
  const ANNA = {
    id: 'anna',
    settingId: 'maple',
    firstName: 'Anna',
    lastName: 'Sample',
    room: '2',
    birthDate: null,
    photoUrl: null,
    status: 'active',
    familyCode: CODE,
    familyId: 'family-anna',
    memberNames: [],
  };
  let phone: FakePhone;
  let lists: ListCache;
  beforeEach(() => {
    phone = new FakePhone();
    lists = new ListCache(phone.device(), 'owner/');
  });
  const cache = (items: object[]) => lists.write('maple', ROSTER_LIST, items);
  const cached = async () => (await readRoster(lists, 'maple')).items;
  const dropCodes = () => changeCachedCodes(lists, 'maple', () => undefined);
  const onDisk = () => [...phone.disk.values.values()].join();

  test('of release 1.0.0 can be searched, and claims nothing about consent, news or the code', async () => {
    await cache([ANNA]);
    const roster = await cached();
    expect(roster).toMatchObject([
      {
        ...ANNA,
        photoConsent: 'family_only',
        photoConsentRecorded: false,
        codeLastUsedAt: null,
        codeNotUsedYet: false,
      },
    ]);
    expect(searchResidents(roster, 'Ana')).toHaveLength(1);
    expect(countWithoutNews(roster, NOW)).toBe(0);
  });

  test('of release 1.1.0 keeps its restrictions and news, but not an `all` that may have been the default', async () => {
    await cache(
      ['all', 'family_only', 'none'].map(photoConsent => ({
        ...ANNA,
        ...resident({
          photoConsent,
          knownAs: 'Nan',
          unit: null,
          awaitsReview: false,
        }),
      })),
    );
    const roster = await cached();
    expect(roster).toMatchObject([
      {
        photoConsent: 'family_only',
        photoConsentRecorded: false,
        knownAs: 'Nan',
      },
      { photoConsent: 'family_only', photoConsentRecorded: true },
      { photoConsent: 'none', photoConsentRecorded: true },
    ]);
    expect(keptOutOfPhotos(roster)).toHaveLength(3);
    expect(countWithoutNews(roster, NOW)).toBe(3);
  });

  test('of this release is read as it was written', async () => {
    const anna = { ...ANNA, photoConsent: 'all', photoConsentRecorded: true };
    await cache([anna]);
    expect(await cached()).toEqual([anna]);
  });

  test('keeps its residents and its age when codes are dropped', async () => {
    await cache(Array(900).fill(ANNA));
    const savedAt = phone.clock.now();
    await phone.clock.pass(60_000, async () => {});
    await dropCodes();
    expect(await lists.read('maple', ROSTER_LIST)).toEqual({
      items: Array(900).fill({ ...ANNA, familyCode: undefined }),
      savedAt,
    });
    expect(onDisk()).not.toContain(CODE);
  });

  test('goes with its codes on a full phone', async () => {
    await cache(Array(900).fill(ANNA));
    phone.disk.valueCapacity = phone.disk.valueBytes;
    await dropCodes();
    expect(phone.disk.values.size).toBe(0);
  });

  test('takes a replaced code, but none after its codes were dropped', async () => {
    const replace = () => changeCachedCodes(lists, 'maple', () => 'NEWC0DE7');
    await cache([ANNA]);
    await replace();
    expect(await cached()).toMatchObject([{ familyCode: 'NEWC0DE7' }]);
    expect(onDisk()).not.toContain(CODE);
    await dropCodes();
    await replace();
    expect(onDisk()).not.toContain('NEWC0DE7');
  });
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
