import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { boundedQueue } from '../src/common/bounded-queue';
import { HttpCaller } from './support/caller';
import { PASSWORD, RESIDENTS } from './support/fixtures';
import { homeForEachTest, refused } from './support/suite';

const appDir = mkdtempSync(join(tmpdir(), 'care-app-'));
const BUNDLE = '_expo/static/js/index-0123abcd.js';
for (const [name, content] of Object.entries({
  'index.html': 'page',
  'sw.js': 'worker',
  'assets/icon.0123abcd.png': 'icon',
  [BUNDLE]: 'plain',
  [`${BUNDLE}.gz`]: gzipSync('gzip'),
  [`${BUNDLE}.br`]: brotliCompressSync('brotli'),
})) {
  mkdirSync(dirname(join(appDir, name)), { recursive: true });
  writeFileSync(join(appDir, name), content);
}
afterAll(() => rmSync(appDir, { recursive: true }));

const home = homeForEachTest(() => ({ appDir }));
const get = (path: string, headers = {}) =>
  new HttpCaller(home.standIn.url, headers).get(path);
const logged = () => home.standIn.logLines.map(line => JSON.parse(line));

afterEach(() => jest.restoreAllMocks());

describe('the browser app', () => {
  test.each(['/', '/app'])('%s leads to /app/', async path => {
    expect((await get(path)).headers.get('location')).toBe('/app/');
  });

  test.each([
    ['', 'no-cache'],
    ['sw.js', 'no-cache'],
    [BUNDLE, 'public, max-age=31536000, immutable'],
    ['assets/icon.0123abcd.png', 'public, max-age=31536000, immutable'],
  ])('/app/%s is cached as %s', async (name, caching) => {
    const { status, headers } = await get(`/app/${name}`);
    expect([status, headers.get('cache-control')]).toEqual([200, caching]);
    expect(headers.get('etag')).toBeTruthy();
  });

  test.each([
    ['gzip, br', 'brotli'],
    ['gzip', 'gzip'],
    ['identity', 'plain'],
  ])(
    'a browser that accepts %s gets the %s file',
    async (accepted, content) => {
      const { body, headers } = await get(`/app/${BUNDLE}`, {
        'Accept-Encoding': accepted,
      });
      expect(`${body}`).toBe(content);
      expect(headers.get('content-type')).toContain('javascript');
    },
  );

  test.each(['/app/_expo/gone.js', '/app/..%2F..%2Fetc%2Fpasswd', '/nowhere'])(
    '%s is not found, and that is not cached',
    async path => {
      const reply = await get(path);
      expect(reply).toMatchObject(refused('not_found'));
      expect(reply.headers.get('cache-control')).toBe('no-store');
    },
  );

  test('a request that the file server refuses is no server error', async () => {
    const reply = await get(`/app/${BUNDLE}`, { 'If-Match': '"other"' });
    expect(reply).toMatchObject(refused('not_found'));
  });
});

describe('headers', () => {
  test.each(['/app/', '/api-docs', '/health', '/nowhere'])(
    '%s has the security headers',
    async path => {
      const headers = Object.fromEntries((await get(path)).headers);
      expect(headers).toMatchObject({
        'x-content-type-options': 'nosniff',
        'x-frame-options': 'DENY',
        'referrer-policy': 'no-referrer',
        'strict-transport-security': expect.stringContaining('max-age='),
        'content-security-policy': expect.stringContaining(
          "frame-ancestors 'none'",
        ),
      });
      expect(headers).not.toHaveProperty('x-powered-by');
    },
  );

  test('the app may use its own photos and styles, no other host, and plain http', async () => {
    const policy = (await get('/app/')).headers.get('content-security-policy');
    expect(policy.split(';')).toEqual(
      expect.arrayContaining([
        "default-src 'self'",
        "style-src 'self' 'unsafe-inline'",
        "img-src 'self' blob: data:",
        "connect-src 'self' blob: data:",
      ]),
    );
    expect(policy).not.toMatch(/http|\*|upgrade|script-src/);
  });

  test.each(['GET', 'OPTIONS'])(
    '%s from another origin gets no CORS header',
    async method => {
      const { headers } = await new HttpCaller(home.standIn.url, {
        Origin: 'https://elsewhere.example',
        'Access-Control-Request-Method': 'GET',
      }).call(method, '/health');
      expect(
        [...headers.keys()].filter(name => name.startsWith('access-control')),
      ).toEqual([]);
    },
  );
});

describe('/api-docs', () => {
  test('loads only its own files', async () => {
    const page = `${(await get('/api-docs')).body}`;
    const files = [...page.matchAll(/(?:src|href)=["']([^"']+)/g)].map(
      ([, url]) => url,
    );
    expect(files.length).toBeGreaterThan(2);
    for (const file of files) {
      expect(file).toMatch(/^\.\/api-docs\//);
      expect((await get(file.slice(1))).status).toBe(200);
    }
    expect(`${(await get('/api-docs/swagger-ui-init.js')).body}`).toContain(
      '"validatorUrl": null',
    );
  });

  test('describes a message as it really is, and every route', async () => {
    const { paths, components } = (await get('/api-docs-json')).body;
    const message = await home.admin.send({
      familyId: RESIDENTS.anna.familyId,
    });
    expect(
      Object.keys(components.schemas.StaffMessageDto.properties).sort(),
    ).toEqual(Object.keys(message).sort());
    expect(paths['/messages'].post.security).toEqual([
      { accessToken: [], 'X-Setting-Id': [] },
    ]);
    for (const methods of Object.values(paths))
      for (const operation of Object.values(methods))
        expect(operation.summary).toBeTruthy();
  });
});

describe('the log', () => {
  test('has a line for each request, without secrets, names or text', async () => {
    await home.regular.get('/residents?q=hidden-name');
    await home.regular.send({ text: 'hidden-text' });
    await home.regular.post('/messages', '{"text": "hidden-text');
    await get('/family/wall', {
      Authorization: 'Bearer hidden-key',
      'X-Family-Code': 'hidden-code',
    });
    await get('/hidden-path');

    expect(logged()).toContainEqual({
      level: 'info',
      time: expect.any(String),
      msg: 'request',
      method: 'POST',
      route: '/messages',
      status: 201,
      ms: expect.any(Number),
      userId: 'rita',
    });
    for (const secret of [
      'hidden',
      PASSWORD,
      home.regular.tokens.accessToken,
      home.regular.tokens.refreshToken,
    ])
      expect(home.standIn.logLines.join()).not.toContain(secret);
  });

  test('has the cause of a 500, which the reply has not, but no row that came with it', async () => {
    const failure = Object.assign(new Error('Broken index'), {
      detail: 'hidden-row',
    });
    jest.spyOn(home.standIn.database, 'write').mockRejectedValue(failure);
    const reply = await home.regular.post('/messages', home.regular.draft());
    expect(reply).toMatchObject(refused('internal'));
    expect(reply.body.message).not.toContain('Broken');
    expect(logged()).toContainEqual(
      expect.objectContaining({
        level: 'error',
        error: { message: 'Broken index', stack: expect.any(String) },
      }),
    );
    expect(home.standIn.logLines.join()).not.toContain('hidden-row');
  });
});

test('costly work waits its turn, and a full line is refused at once', async () => {
  const queue = boundedQueue({ running: 1, waiting: 2 });
  let finishFirst: (result: string) => void;
  const jobs = [queue(() => new Promise(resolve => (finishFirst = resolve)))];
  await new Promise(setImmediate);
  const waiting = jest.fn(async () => 'later');
  jobs.push(queue(waiting), queue(waiting));

  await expect(queue(waiting)).rejects.toMatchObject({
    code: 'slow_down',
    retryAfterSeconds: 5,
  });
  expect(waiting).not.toHaveBeenCalled();
  finishFirst('first');
  expect(await Promise.all(jobs)).toEqual(['first', 'later', 'later']);
});
