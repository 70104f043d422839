import {
  can,
  canonicalEmail,
  contentProblem,
  countCharacters,
  EDITABLE_STATUSES,
  isErrorBody,
  passwordProblem,
  ROLES,
  seesFamilyCodes,
  statusOnSubmit,
  TRANSITIONS,
} from '../src';

describe('approval', () => {
  test.each([
    ['admin', 'published'],
    ['regular', 'pending_review'],
    ['contributor', 'pending_review'],
  ])('a message from a user in the role %s starts as %s', (role, status) => {
    expect(statusOnSubmit(role)).toBe(status);
  });

  test('nothing leads out of rejected or removed, and neither can be edited', () => {
    const live = ['pending_review', 'published'];
    const starts = Object.values(TRANSITIONS).map(({ from }) => from);
    expect([...new Set(starts)]).toEqual(live);
    expect(EDITABLE_STATUSES).toEqual(live);
  });

  test('only approval leads to a wall', () => {
    const toWall = Object.entries(TRANSITIONS).filter(
      ([, { to }]) => to === 'published',
    );
    expect(toWall).toEqual([
      ['approve', { from: 'pending_review', to: 'published' }],
    ]);
  });
});

describe('permissions', () => {
  test.each([
    ['take_part', ['admin', 'regular', 'contributor']],
    ['publish_without_review', ['admin']],
    ['moderate', ['admin']],
    ['view_community_profile', ['admin']],
  ])('%s is for %j', (ability, roles) => {
    expect(ROLES.filter(role => can(role, ability))).toEqual(roles);
  });

  test('a setting can withhold family codes from contributors alone', () => {
    const seeing = flag => ROLES.filter(role => seesFamilyCodes(role, flag));
    expect(seeing(true)).toEqual(ROLES);
    expect(seeing(false)).toEqual(['admin', 'regular']);
  });
});

describe('content', () => {
  test('characters are code points', () => {
    expect(countCharacters('a🌷ü')).toBe(3);
  });

  test.each([
    ['2,000 emoji', '🌷'.repeat(2000), 0, null],
    ['2,001 letters', 'a'.repeat(2001), 0, 'text_too_long'],
    ['2,001 spaces beside a photo', ' '.repeat(2001), 1, 'text_too_long'],
    ['a photo alone', '', 1, null],
    ['six photos', '', 6, null],
    ['seven photos', 'Tea', 7, 'too_many_photos'],
    ['nothing', '', 0, 'empty'],
    ['spaces and line breaks', ' \n\t\u00a0\u3000', 0, 'empty'],
    ['zero-width marks', '\u200b\u200d\ufeff\u0000', 0, 'empty'],
    ['one full stop', '.', 0, null],
  ])('%s', (_name, text, photos, problem) => {
    expect(contentProblem(text, photos)).toBe(problem);
  });
});

describe('credentials', () => {
  test('an e-mail address ignores case and outer spaces', () => {
    expect(canonicalEmail(' Ada@Example.ORG\n')).toBe('ada@example.org');
  });

  test.each([
    ['9 letters', 'a'.repeat(9), 'too_short'],
    ['9 emoji', '🌷'.repeat(9), 'too_short'],
    ['10 letters', 'a'.repeat(10), null],
    ['72 bytes', 'ü'.repeat(36), null],
    ['73 bytes', `${'ü'.repeat(36)}a`, 'too_long'],
  ])('a password of %s', (_name, password, problem) => {
    expect(passwordProblem(password)).toBe(problem);
  });
});

describe('telling our errors from those of others', () => {
  const ours = { code: 'not_member', message: 'No longer a member' };

  test('a known code with its own status is ours', () => {
    expect(isErrorBody(403, ours)).toBe(true);
  });

  test.each([
    ['another status', 401, ours],
    ['an unknown code', 403, { code: 'login_first', message: 'Log in' }],
    ['an inherited name', 403, { code: 'constructor', message: '' }],
    ['no message', 403, { code: 'forbidden' }],
    ['a page', 403, '<html>Log in</html>'],
    ['null', 403, null],
  ])('%s is not', (_name, status, body) => {
    expect(isErrorBody(status, body)).toBe(false);
  });
});
