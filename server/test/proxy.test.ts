// Slow and stalled uploads, at the server itself and through nginx as docs/proxy.md sets it up.
import { LIMITS, SERVER_HEADER } from '@care/contract';
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { request, type Server } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { SECOND } from '../src/common/time';
import { photoForm } from './support/caller';
import { plainJpeg } from './support/pictures';
import { homeForEachTest, refused } from './support/suite';
import { eventually, freePort } from './support/waiting';

/** Stands for the 120 s of real use. */
const STALL_SECONDS = 3;
const PIECES = 50;

const home = homeForEachTest();
const httpServer = (): Server => home.standIn.app.getHttpServer();
let nginx: ChildProcess;
let folder: string;
let proxyUrl: string;

function documentedConfig(port: number): string {
  const page = readFileSync(join(__dirname, '../../docs/proxy.md'), 'utf8');
  const block = /```nginx\n([^`]+)```/
    .exec(page)[1]
    .replace('443 ssl', `127.0.0.1:${port}`)
    .replace(/ssl_certificate.*/g, '')
    .replace('http://127.0.0.1:3000', home.standIn.url)
    .replace(
      /(client_body_timeout|send_timeout) 120s/g,
      `$1 ${STALL_SECONDS}s`,
    );
  const tempPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    kind => `${kind}_temp_path ${kind};`,
  );
  return `daemon off; master_process off; pid nginx.pid; events {}
    http { access_log off; ${tempPaths.join(' ')} ${block} }`;
}

beforeAll(async () => {
  const port = await freePort();
  proxyUrl = `http://127.0.0.1:${port}`;
  folder = mkdtempSync(join(tmpdir(), 'care-nginx-'));
  writeFileSync(join(folder, 'nginx.conf'), documentedConfig(port));
  nginx = spawn(
    'nginx',
    ['-p', folder, '-c', 'nginx.conf', '-e', 'error.log'],
    {
      env: { PATH: `${process.env.PATH}:/usr/sbin` },
      stdio: 'inherit',
    },
  );
  await once(nginx, 'spawn');
  await eventually(() => fetch(`${proxyUrl}/health`).catch(() => null));
});
afterAll(async () => {
  if (nginx.kill()) await once(nginx, 'exit');
  rmSync(folder, { recursive: true });
});

/** Sends so many fiftieths of an upload, over twice the stall time for all of them. Resolves to the status. */
async function trickle(
  url: string,
  pieces: number,
): Promise<number | 'cut off'> {
  const form = new Response(photoForm(await plainJpeg()));
  const body = Buffer.from(await form.arrayBuffer());
  const upload = request(`${url}/media`, {
    method: 'POST',
    agent: false,
    headers: {
      ...home.regular.headers,
      'Content-Type': form.headers.get('content-type'),
      'Content-Length': body.length,
    },
  });
  const outcome = once(upload, 'response').then(
    ([reply]) => reply.resume().statusCode,
    () => 'cut off',
  );
  const offset = (piece: number) => Math.ceil((piece * body.length) / PIECES);
  for (let piece = 0; piece < pieces; piece++) {
    upload.write(body.subarray(offset(piece), offset(piece + 1)));
    await setTimeout((2 * STALL_SECONDS * SECOND) / PIECES);
  }
  return outcome;
}

const slowAndStalled = (url: string) =>
  Promise.all([trickle(url, PIECES), trickle(url, 5)]);

test('the server, and nginx too, limits silence and never a whole request', async () => {
  const { timeout, requestTimeout, headersTimeout } = httpServer();
  expect([timeout, requestTimeout, headersTimeout]).toEqual([
    120 * SECOND,
    0,
    60 * SECOND,
  ]);
  httpServer().timeout = STALL_SECONDS * SECOND;
  const outcomes = await Promise.all(
    [home.standIn.url, proxyUrl].map(slowAndStalled),
  );
  httpServer().timeout = timeout;
  expect(outcomes).toEqual(Array(2).fill([201, 'cut off']));
});

test('nginx passes on the largest photo, our header and our refusals', async () => {
  const caller = home.regular.at(proxyUrl);
  const jpeg = await plainJpeg();
  const padded = Buffer.concat([jpeg], LIMITS.photoBytes);
  const uploaded = await caller.post('/media', photoForm(padded));
  const refusal = await caller.get('/messages?view=review');
  expect(uploaded.status).toBe(201);
  expect(refusal).toMatchObject(refused('forbidden'));
  for (const { headers } of [uploaded, refusal])
    expect(headers.get(SERVER_HEADER)).toBe('1');
});

test('nginx’s own error is a 502 without our header', async () => {
  home.standIn.faults.next('GET /me', { kind: 'lost_request' });
  const { status, headers } = await home.regular.at(proxyUrl).get('/me');
  expect([status, headers.get(SERVER_HEADER)]).toEqual([502, null]);
});
