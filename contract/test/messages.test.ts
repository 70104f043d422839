import {
  contentChanges,
  editProblem,
  isTurnedDown,
  isWithdrawn,
  sendProblem,
  writtenEarlier,
} from '../src';

test.each([
  ['removed', 'rita', null, true, false],
  ['removed', 'rita', 'a time', false, false],
  ['removed', 'ada', 'a time', false, true],
  ['rejected', 'ada', null, false, true],
  ['published', 'ada', 'a time', false, false],
  ['pending_review', null, null, false, false],
])(
  "Rita's message, %s by %s and published at %s: withdrawn %s, bad news %s",
  (status, handledBy, publishedAt, withdrawn, badNews) => {
    const message = { authorId: 'rita', status, handledBy, publishedAt };
    expect([isWithdrawn(message), isTurnedDown(message)]).toEqual([
      withdrawn,
      badNews,
    ]);
  },
);

test.each([
  [1, 'active', 'family_only', null, null],
  [0, 'active', 'none', null, null],
  [1, 'active', 'none', 'photos_not_allowed', 'photos_not_allowed'],
  [0, 'deactivated', 'all', 'resident_deactivated', null],
  [1, 'deactivated', 'none', 'resident_deactivated', 'photos_not_allowed'],
])(
  '%d photos to a resident who is %s, with the consent %s: sending %s, editing %s',
  (photos, status, photoConsent, onSending, onEditing) => {
    expect(sendProblem(photos, { status, photoConsent })).toBe(onSending);
    expect(editProblem(photos, { status, photoConsent })).toBe(onEditing);
  },
);

test('the changes of an edit are only the fields that differ', () => {
  const [a, b] = ['a', 'b'].map(path => ({ path, width: 9, isCollage: false }));
  const before = { text: 'Tea', media: [a, b] };
  const samePhotos = [{ path: 'a' }, { path: 'b' }];
  expect(contentChanges(before, { text: '', media: samePhotos })).toEqual({
    text: '',
  });
  expect(contentChanges(before, { text: 'Tea', media: [b, a] })).toEqual({
    media: ['b', 'a'].map(path => ({ path, isCollage: false })),
  });
});

describe('late news', () => {
  const at = (day: string, time = '10:00') => `${day}T${time}:00.000Z`;
  const dayOf = (time: string) => time.slice(0, 10);
  const [FIRST, THIRD, FIFTH] = ['01', '03', '05'].map(day =>
    at(`2027-01-${day}`),
  );

  test.each([
    [
      'written and published on one day',
      at('2027-01-03', '00:01'),
      THIRD,
      null,
    ],
    ['queued for two days', FIRST, THIRD, FIRST],
    ['approved two days later', THIRD, FIFTH, THIRD],
    ['from a clock in 1970', at('1970-01-01'), THIRD, null],
    ['from a clock in the future', at('2027-01-04'), THIRD, null],
    ['from a wrong clock, and approved later', at('1970-01-01'), FIFTH, THIRD],
    ['still waiting two days later', THIRD, null, THIRD],
  ])('%s', (_, createdAt, publishedAt, expected) => {
    const message = { createdAt, submittedAt: THIRD, publishedAt };
    expect(writtenEarlier(message, dayOf, FIFTH)).toBe(expected);
  });

  test("goes by the reader's days", () => {
    const createdAt = at('2027-01-02', '23:30');
    const message = { createdAt, submittedAt: THIRD, publishedAt: THIRD };
    const anHourEast = (time: string) =>
      new Date(Date.parse(time) + 3_600_000).getUTCDate();
    expect(writtenEarlier(message, dayOf)).toBe(createdAt);
    expect(writtenEarlier(message, anHourEast)).toBeNull();
  });
});
