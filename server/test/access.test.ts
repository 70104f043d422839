import { Reflector } from '@nestjs/core';
import { AccessGuard } from '../src/access/access.guard';
import { FeedKeyService } from '../src/access/feed-key.service';
import { HttpCaller, photoForm, type Reply } from './support/caller';
import { PASSWORD, RESIDENTS, STAFF } from './support/fixtures';
import { plainJpeg } from './support/pictures';
import { homeForEachTest, invalid, refused } from './support/suite';

const home = homeForEachTest();

/** Each names Maple as its setting, and asks for Maple's things. */
const CALLERS = {
  'signed out': async () => new HttpCaller(home.standIn.url),
  contributor: async () => home.contributor,
  'regular user': async () => home.regular,
  administrator: async () => home.admin,
  'ended membership': async () => home.former,
  'administrator of another setting': () =>
    home.standIn.signIn(STAFF.willowAdmin, 'maple'),
  'administrator elsewhere, regular user here': async () => home.inBoth,
  'family product': () => feedReader('maple'),
};

async function feedReader(settingId: string) {
  const key = await home.standIn.app.get(FeedKeyService).create(settingId);
  return new HttpCaller(home.standIn.url, {
    Authorization: `Bearer ${key}`,
    'X-Setting-Id': settingId,
    'X-Family-Code': RESIDENTS.anna.familyCode,
  });
}

const OK = 'ok';
const OUT = 'signed_out';
const ALIEN = 'not_member';
const ROLE = 'forbidden';
const HIDDEN = 'not_found';

// One outcome for each of CALLERS, in their order.
const ANYONE = [OK, OK, OK, OK, OK, OK, OK, OK];
const SIGNED_IN = [OUT, OK, OK, OK, OK, OK, OK, OUT];
const MEMBERS = [OUT, OK, OK, OK, ALIEN, ALIEN, OK, OUT];
const ADMINS = [OUT, ROLE, ROLE, OK, ALIEN, ALIEN, ROLE, OUT];
const AUTHOR_OR_ADMIN = [OUT, HIDDEN, OK, OK, ALIEN, ALIEN, HIDDEN, OUT];
const AUTHOR = [OUT, HIDDEN, OK, ROLE, ALIEN, ALIEN, HIDDEN, OUT];
const FEED = [OUT, OUT, OUT, OUT, OUT, OUT, OUT, OK];

const pendingId = async () => (await home.regular.send()).id;
const publishedId = async () => (await home.admin.send()).id;
async function photoPathOf(author = home.admin) {
  const photo = await author.upload();
  await author.send({ media: [photo] });
  return photo.path;
}

type Call = (caller: HttpCaller) => Promise<Reply>;
const get =
  (path: string, tail = async () => ''): Call =>
  async caller =>
    caller.get(path + (await tail()));
const post =
  (path: string, body: object): Call =>
  caller =>
    caller.post(path, body);
const withNewSignIn =
  (path: string): Call =>
  async caller =>
    caller.post(path, (await home.standIn.signIn(STAFF.regular)).tokens);
const onPending =
  (action: string): Call =>
  async caller =>
    caller.post(`/messages/${await pendingId()}/${action}`);

/** Routes whose target belongs to one setting. */
const TARGETED: [string, string[], Call][] = [
  ['GET /settings/:id', ADMINS, get('/settings/maple')],
  ['GET /residents/:id', MEMBERS, get('/residents/anna')],
  ['GET /walls/family/:familyId', MEMBERS, get('/walls/family/family-anna')],
  ['GET /messages/:id', MEMBERS, get('/messages/', publishedId)],
  [
    'GET /messages/:id (pending)',
    AUTHOR_OR_ADMIN,
    get('/messages/', pendingId),
  ],
  ['POST /messages/:id/seen', AUTHOR, onPending('seen')],
  ['POST /messages/:id/withdraw', AUTHOR, onPending('withdraw')],
  ['POST /messages/:id/urgent', AUTHOR, onPending('urgent')],
  [
    'GET /messages/:id/history',
    ADMINS,
    get('/messages/', async () => `${await publishedId()}/history`),
  ],
  ['POST /messages/:id/approve', ADMINS, onPending('approve')],
  ['POST /messages/:id/reject', ADMINS, onPending('reject')],
  [
    'PATCH /messages/:id',
    ADMINS,
    async caller =>
      caller.call('PATCH', `/messages/${await pendingId()}`, { text: 'New' }),
  ],
  [
    'DELETE /messages/:id',
    ADMINS,
    async caller => caller.call('DELETE', `/messages/${await publishedId()}`),
  ],
  ['GET /media/:path', MEMBERS, get('/media/', photoPathOf)],
  [
    'GET /media/:path (pending)',
    AUTHOR_OR_ADMIN,
    get('/media/', () => photoPathOf(home.regular)),
  ],
];

const ROUTES: typeof TARGETED = [
  ...TARGETED,
  ['GET /health', ANYONE, get('/health')],
  [
    'POST /auth/sign-in',
    ANYONE,
    post('/auth/sign-in', { email: STAFF.regular.email, password: PASSWORD }),
  ],
  ['POST /auth/refresh', ANYONE, withNewSignIn('/auth/refresh')],
  ['POST /auth/sign-out', ANYONE, withNewSignIn('/auth/sign-out')],
  [
    'POST /auth/forgot-password',
    ANYONE,
    caller =>
      caller.post('/auth/forgot-password', {
        email: `${crypto.randomUUID()}@example.org`,
      }),
  ],
  [
    'POST /auth/reset-password',
    ANYONE.map(() => 'invalid'),
    post('/auth/reset-password', { token: 'unknown', password: PASSWORD }),
  ],
  [
    'POST /auth/end-sign-in',
    ANYONE,
    post('/auth/end-sign-in', { signInId: crypto.randomUUID() }),
  ],
  [
    'POST /auth/check-sign-ins',
    ANYONE,
    post('/auth/check-sign-ins', { signInIds: [crypto.randomUUID()] }),
  ],
  [
    'POST /auth/send-access',
    ANYONE.map(() => OUT),
    post('/auth/send-access', { sendToken: 'unknown' }),
  ],
  [
    'POST /auth/switch-user',
    ANYONE.map(() => OUT),
    post('/auth/switch-user', { sendToken: 'unknown' }),
  ],
  [
    'POST /auth/check-reset-link',
    ANYONE.map(() => 'invalid'),
    post('/auth/check-reset-link', { token: 'unknown' }),
  ],
  ['GET /me', SIGNED_IN, get('/me')],
  ['GET /residents', MEMBERS, get('/residents')],
  ['GET /walls/community', MEMBERS, get('/walls/community')],
  ['GET /messages (mine)', MEMBERS, get('/messages?view=mine')],
  [
    'GET /messages/:id/copies',
    MEMBERS,
    get('/messages/', async () => `${await publishedId()}/copies`),
  ],
  ['GET /messages (unseen)', MEMBERS, get('/messages?view=unseen')],
  ['GET /messages (handled)', ADMINS, get('/messages?view=handled')],
  ['GET /messages (review)', ADMINS, get('/messages?view=review')],
  [
    'POST /messages',
    MEMBERS,
    caller => {
      const { userId = 'nobody' } = caller as { userId?: string };
      return caller.post('/messages', home.admin.draft({ authorId: userId }));
    },
  ],
  [
    'POST /media',
    MEMBERS,
    async caller => caller.post('/media', photoForm(await plainJpeg())),
  ],
  ['GET /family/wall', FEED, get('/family/wall')],
  ['GET /family/media/:path', FEED, get('/family/media/', photoPathOf)],
];

const outcomeOf = ({ status, body }: Reply) => (status < 300 ? OK : body.code);

test('the table has every route of the running server', () => {
  const { stack } = home.standIn.app.getHttpAdapter().getInstance().router;
  const served = stack
    .flatMap(({ route }) =>
      route ? [`${route.stack[0].method.toUpperCase()} ${route.path}`] : [],
    )
    .filter(route => !route.startsWith('GET /api-docs'));
  const listed = ROUTES.map(([name]) => name.replace(/ \(.*/, ''));
  expect(new Set(served)).toEqual(new Set(listed));
});

test.each(ROUTES)('%s, by every caller', async (_, outcomes, call) => {
  const seen: Record<string, string> = {};
  for (const [name, makeCaller] of Object.entries(CALLERS)) {
    const reply = await call(await makeCaller());
    expect(reply.headers.get('cache-control')).toBe('no-store');
    seen[name] = outcomeOf(reply);
  }
  const names = Object.keys(CALLERS);
  expect(seen).toEqual(
    Object.fromEntries(names.map((name, index) => [name, outcomes[index]])),
  );
});

test.each(TARGETED)(
  '%s is not found through another setting, even by its administrator',
  async (_, __, call) => {
    const viaWillow = await home.standIn.signIn(STAFF.inBoth, 'willow');
    expect(await call(viaWillow)).toMatchObject(refused('not_found'));
  },
);

test('a route that names no audience is closed', async () => {
  const none = undefined as never;
  const guard = new AccessGuard(new Reflector(), none, none, none);
  await expect(
    guard.canActivate({ getHandler: () => () => {} } as never),
  ).rejects.toMatchObject({ code: 'forbidden' });
});

test('a change of role or membership holds from the very next call', async () => {
  const review = () => home.admin.get('/messages?view=review');
  expect((await review()).status).toBe(200);
  await home.standIn.setRole(STAFF.admin.id, 'maple', 'regular');
  expect(await review()).toMatchObject(refused('forbidden'));
  await home.standIn.setRole(STAFF.admin.id, 'maple', null);
  expect((await review()).body).toEqual({
    code: 'not_member',
    message: 'No longer a member',
  });
});

test('a call without a setting says so', async () => {
  const { Authorization } = home.admin.headers;
  const caller = new HttpCaller(home.standIn.url, { Authorization });
  expect(await caller.get('/residents')).toMatchObject(invalid('X-Setting-Id'));
  expect((await caller.get('/me')).status).toBe(200);
});
