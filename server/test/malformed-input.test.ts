import { LIMITS } from '@care/contract';
import { once } from 'node:events';
import { request } from 'node:http';
import { HttpCaller } from './support/caller';
import { PASSWORD } from './support/fixtures';
import { homeForEachTest, invalid, refused } from './support/suite';

const home = homeForEachTest();

// As JSON text, since some cannot be written as values.
const DEEP = '['.repeat(20_000) + ']'.repeat(20_000);
const NEVER_VALID = [
  '"a\\u0000b"',
  '"\\ud83d"',
  '"x\\udc00"',
  '1e400',
  '-1',
  '1.5',
  '99999999999999999999',
  'true',
  '{"toString": 1, "length": 1}',
  '["a"]',
  DEEP,
  JSON.stringify({ ...Array(5000).fill(0) }),
];
const TOO_LONG = JSON.stringify('a'.repeat(3000));
const NO_PHOTOS = [
  '[null]',
  '[[]]',
  '[{"constructor": 1, "__proto__": null}]',
  '[{"path": 1}]',
  '[{"path": "\\u0000"}]',
  '[{"path": "a", "isCollage": "yes"}]',
];
const NO_TIMES = [
  '"yesterday"',
  '"2026-02-30T10:00:00Z"',
  '"2026-01-01T10:00:00"',
  '"2026-01-01T10Z"',
  '"+275760-09-13T00:00:00.000Z"',
];
const MORE_BAD_VALUES = {
  media: NO_PHOTOS,
  createdAt: NO_TIMES,
  version: ['0', '"1"'],
};

const withField = (body: object, field: string, json: string): string =>
  JSON.stringify({ ...body, [field]: '<value>' }).replace('"<value>"', json);

const ID = crypto.randomUUID();
const BODIES: [string, () => object][] = [
  [
    'POST /auth/sign-in',
    () => ({ email: 'ada@example.org', password: PASSWORD }),
  ],
  ['POST /auth/refresh', () => ({ refreshToken: 'token' })],
  ['POST /auth/sign-out', () => ({ refreshToken: 'token' })],
  ['POST /auth/switch-user', () => ({ sendToken: 'token' })],
  ['POST /auth/end-sign-in', () => ({ signInId: ID })],
  ['POST /auth/check-reset-link', () => ({ token: 'token' })],
  ['POST /auth/forgot-password', () => ({ email: 'ada@example.org' })],
  ['POST /auth/reset-password', () => ({ token: 'token', password: PASSWORD })],
  [
    'POST /messages',
    () =>
      home.admin.draft({
        familyId: 'family-anna',
        replaces: ID,
        alsoReplaces: [],
      }),
  ],
  [`PATCH /messages/${ID}`, () => ({ text: 'Text', media: [], version: 1 })],
  [`POST /messages/${ID}/approve`, () => ({ version: 1 })],
  [`POST /messages/${ID}/reject`, () => ({ reason: 'Reason', version: 1 })],
  [`DELETE /messages/${ID}`, () => ({ reason: 'Reason' })],
];

describe.each(
  BODIES.map(
    ([route, body]) => [route.replace(ID, ':id'), route, body] as const,
  ),
)('%s', (_, route, validBody) => {
  const [method, path] = route.split(' ');

  test('names the field that holds a bad value', async () => {
    for (const field of Object.keys(validBody()))
      for (const json of [
        ...NEVER_VALID,
        TOO_LONG,
        ...(MORE_BAD_VALUES[field] ?? []),
      ]) {
        const reply = await home.admin.call(
          method,
          path,
          withField(validBody(), field, json),
        );
        expect([json.slice(0, 40), reply]).toMatchObject([
          json.slice(0, 40),
          invalid(field),
        ]);
      }
  });

  test('refuses a body that is no JSON object, without repeating it', async () => {
    for (const body of ['{"password": "hush', 'null', '"hush"', '[]', DEEP]) {
      const reply = await home.admin.call(method, path, body);
      expect(reply).toMatchObject(invalid('body'));
      expect(reply.body.message).not.toContain('hush');
    }
  });
});

test('a missing or null field is named', async () => {
  for (const field of Object.keys(home.admin.draft()))
    for (const value of [undefined, null])
      expect(
        await home.admin.post('/messages', {
          ...home.admin.draft(),
          [field]: value,
        }),
      ).toMatchObject(invalid(field));
  expect(await home.admin.post('/auth/refresh')).toMatchObject(
    invalid('refreshToken'),
  );
});

test('unknown fields are ignored, however odd', async () => {
  for (const [field, json] of [
    ['extra', DEEP],
    ['constructor', '1'],
    ['__proto__', '{"kind": 1}'],
  ])
    expect(
      (
        await home.admin.post(
          '/messages',
          withField(home.admin.draft(), field, json),
        )
      ).status,
    ).toBe(201);
});

test('a JSON body may have 64 KB', async () => {
  const ofSize = (bytes: number) =>
    JSON.stringify(home.admin.draft()).padEnd(bytes);
  expect(
    (await home.admin.post('/messages', ofSize(LIMITS.jsonBytes))).status,
  ).toBe(201);
  expect(
    await home.admin.post('/messages', ofSize(LIMITS.jsonBytes + 1)),
  ).toMatchObject(refused('too_large'));
});

test.each([
  [
    'says that it is too large is refused before it is sent',
    { 'Content-Length': 100_000_000 },
    'write',
  ],
  [
    'does not say its size is refused all the same',
    { 'Transfer-Encoding': 'chunked' },
    'end',
  ],
])('a JSON body that %s', async (_, headers, send) => {
  const sending = request(`${home.standIn.url}/auth/sign-in`, {
    method: 'POST',
    headers,
  });
  sending[send](' '.repeat(LIMITS.jsonBytes + 1));
  const [response] = await once(sending, 'response');
  sending.destroy();
  expect(response.statusCode).toBe(413);
});

test('a body is never ignored for its Content-Type', async () => {
  const { id } = await home.regular.send();
  const approveAs = (headers: object) =>
    new HttpCaller(home.standIn.url, {
      ...home.admin.headers,
      ...headers,
    }).post(`/messages/${id}/approve`, { version: 2 });
  expect(await approveAs({ 'Content-Type': 'text/plain' })).toMatchObject(
    refused('changed'),
  );
  for (const headers of [
    { 'Content-Type': 'application/json; charset=latin1' },
    { 'Content-Encoding': 'gzip' },
  ])
    expect(await approveAs(headers)).toMatchObject(invalid('body'));
});

const NUL_CURSOR = Buffer.from(
  `2020-01-01T10:00:00.000Z ${'\0'.repeat(36)}`,
).toString('base64url');

test.each(
  [
    ['/messages/17', 'id'],
    [`/messages/${ID}%00`, 'id'],
    ['/messages/%ED%A0%80', 'path'],
    ['/residents/%', 'path'],
    ['/residents/a%00', 'id'],
    ['/settings/%00', 'id'],
    ['/walls/family/%00', 'familyId'],
    ['/media/%00', 'path'],
    ['/media/a.jpg?size=huge', 'size'],
    ['/residents?status=gone', 'status'],
    ['/residents?q=%00', 'q'],
    ['/residents?q=a&q=b', 'q'],
    ['/messages', 'view'],
    ['/messages?view=review&after=nonsense', 'after'],
    [`/messages?view=mine&before=${NUL_CURSOR}`, 'before'],
    ['/walls/community?before=%00', 'before'],
    ['/walls/community?page=0', 'page'],
    ['/walls/community?page=1.5', 'page'],
    ['/walls/community?page=1e3', 'page'],
    ['/walls/community?page=99999999999999999999', 'page'],
    ['/walls/community?page=1&page=2', 'page'],
  ].map(([path, field]) => ({ name: path.replace(ID, ':id'), path, field })),
)('GET $name names $field', async ({ path, field }) => {
  expect(await home.admin.get(path)).toMatchObject(invalid(field));
});

test('odd headers are refused like any wrong ones', async () => {
  const withHeaders = (headers: object) =>
    new HttpCaller(home.standIn.url, { ...home.admin.headers, ...headers }).get(
      '/residents',
    );
  for (const setting of ["maple' or '1'='1", 'ÿþ', 'a'.repeat(5000)])
    expect(await withHeaders({ 'X-Setting-Id': setting })).toMatchObject(
      refused('not_member'),
    );
  for (const Authorization of [
    'Bearer',
    'Bearer a.b.c',
    'Basic YTpi',
    'Bearer e30.bnVsbA.',
  ])
    expect(await withHeaders({ Authorization })).toMatchObject(
      refused('signed_out'),
    );
});
