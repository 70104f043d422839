import { exchange } from '../../src/services/api/request';
import { isRefusal } from '../../src/services/failure';
import { FakeClock, SECOND } from '../support/fake-clock';

const OURS = { 'x-care-server': '1' };
const PHOTO_BYTES = 500_000;
const AT_28_KBIT = 3500;

/** A request whose link the test works by hand. */
async function begin(call = {}) {
  const clock = new FakeClock();
  const link = { config: null, answer: null, outcome: undefined };
  const transport = config =>
    new Promise((resolve, reject) => {
      Object.assign(link, { config, answer: resolve });
      config.signal.addEventListener('abort', reject);
    });
  exchange(
    { serverUrl: 'https://care.example', transport, uploadOvercount: 1, clock },
    { method: 'POST', path: '/', isOurs: () => true, ...call },
  ).then(
    () => (link.outcome = 'arrived'),
    failure => (link.outcome = failure),
  );
  const settle = () => new Promise<void>(setImmediate);
  await settle();
  const progress = loaded => ({
    progress: loaded / PHOTO_BYTES,
    total: PHOTO_BYTES,
    event: { loaded },
  });
  return {
    clock,
    outcome: () => link.outcome?.code ?? link.outcome,
    pass: (time: number) => clock.pass(time, settle),
    sent: (bytes: number) => link.config.onUploadProgress(progress(bytes)),
    received: (bytes: number) =>
      link.config.onDownloadProgress(progress(bytes)),
    async reply(status = 200, headers: object = OURS, data: unknown = {}) {
      link.answer({ status, headers, data });
      await settle();
      return link.outcome;
    },
  };
}

describe('a reply without our header', () => {
  test.each([
    [200, 'login_page'],
    [302, 'login_page'],
    [403, 'login_page'],
    [511, 'login_page'],
    [404, 'unreachable'],
    [413, 'too_large_for_network'],
    [502, 'unreachable'],
    [504, 'unreachable'],
  ])('with status %i is %s, whatever it says', async (status, code) => {
    const body = { code: 'forbidden', message: 'No' };
    expect(await (await begin()).reply(status, {}, body)).toMatchObject({
      code,
    });
  });
});

describe('a code of our server that the app does not know', () => {
  const body = { code: 'from_the_future', message: 'No posts after 10 pm.' };

  test.each([400, 401, 403, 410, 422])(
    'with status %i is a refusal, in the server’s words',
    async status => {
      const failure = await (await begin()).reply(status, OURS, body);
      expect(isRefusal(failure.code)).toBe(true);
      expect(failure.serverMessage).toBe(body.message);
    },
  );

  test.each([408, 429, 500, 503])(
    'with status %i is tried again',
    async status => {
      const failure = await (await begin()).reply(status, OURS, body);
      expect(isRefusal(failure.code)).toBe(false);
    },
  );
});

describe('a slow link', () => {
  const upload = (more = {}) => begin({ body: new FormData(), ...more });

  test.each([
    ['an upload', upload, 'sent'],
    ['a download', more => begin({ binary: true, ...more }), 'received'],
  ])('carries %s for as long as bytes move', async (_, start, moved) => {
    const onProgress = jest.fn();
    const call = await start({ onProgress });
    for (let bytes = 10_000; bytes <= PHOTO_BYTES; bytes += 10_000) {
      await call.pass(25 * SECOND);
      call[moved](bytes);
    }
    expect(await call.reply()).toBe('arrived');
    expect(onProgress.mock.calls.slice(-2)).toEqual(
      moved === 'sent' ? [[0.98], [1]] : [],
    );
  });

  test('may take its time to empty a buffer that took the whole photo at once', async () => {
    const call = await upload();
    call.sent(PHOTO_BYTES);
    await call.pass(4 * (PHOTO_BYTES / AT_28_KBIT) * SECOND);
    expect(await call.reply()).toBe('arrived');
  });

  test.each([
    ['JSON', 15 * SECOND, begin, () => {}],
    ['an upload that never starts', 30 * SECOND, upload, () => {}],
    ['an upload that stalls', 105 * SECOND, upload, call => call.sent(60_000)],
    [
      'a download that stalls',
      30 * SECOND,
      () => begin({ binary: true }),
      call => call.received(60_000),
    ],
  ])('gives up %s after %i ms of silence', async (_, silence, start, move) => {
    const call = await start();
    move(call);
    await call.pass(silence - 1);
    expect(call.outcome()).toBeUndefined();
    await call.pass(1);
    expect(call.outcome()).toBe('unreachable');
  });

  test('leaves no timer behind, even after a late progress event', async () => {
    const call = await upload();
    await call.reply();
    call.sent(PHOTO_BYTES);
    expect(call.clock.timers).toEqual([]);
  });
});
