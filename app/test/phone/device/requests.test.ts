import {
  installAppForEachTest,
  postPhoto,
  server,
  settle,
  signIn,
} from '../support/installed-app';
import { File } from 'expo-file-system';
import { readFileSync } from 'node:fs';
import { thisPhone } from '../../../src/services/account/this-phone';
import { nativeHttp } from '../support/native-http';

installAppForEachTest();
beforeEach(signIn);

const download = (photoUrl = '/media/a.jpg') =>
  thisPhone.session.photos.uri('maple', photoUrl, 'thumb');

test('a photo goes as a file part, and the native side is left to set the multipart type', async () => {
  const [{ file }] = (await postPhoto('tulips')).content.photos;
  const [, upload, submission] = server.requests;

  expect(upload.headers).toEqual({
    accept: expect.any(String),
    authorization: 'Bearer access',
    'x-setting-id': 'maple',
  });
  expect(upload.parts).toEqual([
    {
      content: 'tulips',
      headers: {
        'content-disposition': `form-data; name="file"; filename="${file}"`,
        'content-type': 'image/jpeg',
      },
    },
  ]);
  expect(submission.headers['content-type']).toBe('application/json');
  expect(submission.body.id).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f-]{21}$/);
});

test('a fetched photo is stored byte for byte', async () => {
  const body = Uint8Array.from({ length: 256 }, (_, byte) => byte);
  nativeHttp.serve = () => ({ status: 200, type: 'image/jpeg', body });
  expect(new File(await download()).bytesSync()).toEqual(body);
});

test('the native side’s progress reaches the caller, and its own time limit is out of the way', async () => {
  const { media } = thisPhone.session.api;
  const sent = jest.fn();
  nativeHttp.serve = jest.fn(async ({ method, reportSent }) => {
    await settle();
    if (method === 'GET')
      return { status: 200, type: 'image/jpeg', body: 'jpeg' };
    reportSent(1, 4);
    return { status: 201, body: { path: 'a.jpg', width: 1, height: 1 } };
  });
  const uri = await download();
  await media.upload(
    'maple',
    { uri, name: 'a.jpg', type: 'image/jpeg' },
    { onProgress: sent },
  );

  expect(sent).toHaveBeenCalledWith(0.25);
  expect(nativeHttp.serve.mock.lastCall[0].timeout).toBeGreaterThan(
    60 * 60_000,
  );
});

test('React Native still counts each uploaded byte twice on Android, or else `uploadOvercount` must go', () => {
  const source = readFileSync(
    require
      .resolve('react-native/package.json')
      .replace(
        'package.json',
        'ReactAndroid/src/main/java/com/facebook/react/modules/network/ProgressRequestBody.kt',
      ),
    'utf8',
  );
  expect(source).toMatch(/super\.write\(data, offset, byteCount\)\s+count \+=/);
});

test.each([
  ['our refusal', 'not_found', 404, { code: 'not_found', message: 'Föto' }],
  ['a login page', 'login_page', 200, '<html>', 'text/html'],
  ['an empty reply', 'unreachable', 502, '', 'text/plain'],
])('%s in place of a photo is %s', async (...row) => {
  const [, code, status, body, type] = row;
  nativeHttp.serve = () => ({ status, body, type, foreign: !!type });
  await expect(download()).rejects.toThrow(code);
});

test('a photo’s address cannot take the token to another host', async () => {
  nativeHttp.serve = jest.fn(() => ({ status: 502, body: {} }));
  await expect(download('https://other.example/a.jpg')).rejects.toThrow();
  for (const [{ url }] of nativeHttp.serve.mock.calls)
    expect(new URL(url).host).toBe('care.example');
});
