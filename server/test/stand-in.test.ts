import { isErrorBody } from '@care/contract';
import { HttpCaller } from './support/caller';
import { STAFF } from './support/fixtures';
import { homeForEachTest, refused } from './support/suite';

const home = homeForEachTest();
const submit = () => home.regular.post('/messages', home.regular.draft());

test.each([
  ['lost_request', 0],
  ['lost_reply', 1],
] as const)('%s breaks the connection once', async (kind, stored) => {
  home.standIn.faults.next('POST /messages', { kind });
  await expect(submit()).rejects.toThrow('fetch failed');
  expect(await home.standIn.storedMessages()).toHaveLength(stored);
  expect((await submit()).status).toBe(201);
});

test("an injected refusal looks like the server's, and a portal's reply does not", async () => {
  const { faults } = home.standIn;
  faults.next('POST /messages', { kind: 'refusal', code: 'signed_out' });
  faults.next('POST /messages', { kind: 'foreign_reply', status: 401 });
  const replies = [await submit(), await submit()];
  expect(
    replies.map(({ status, body }) => [status, isErrorBody(status, body)]),
  ).toEqual([
    [401, true],
    [401, false],
  ]);
  expect(await home.standIn.storedMessages()).toEqual([]);
});

test('a delayed request is overtaken by a later one', async () => {
  let release!: () => void;
  const until = new Promise<void>(resolve => (release = resolve));
  home.standIn.faults.follow(request =>
    request === 'GET /me' ? { kind: 'delay', until } : null,
  );
  const late = home.regular.get('/me');
  await submit();
  release();
  expect((await late).body.memberships[0].pendingCount).toBe(1);
});

test('expired access tokens need a refresh, and ended sign-ins cannot get one', async () => {
  const { standIn, regular } = home;
  const refresh = () => standIn.anonymous.post('/auth/refresh', regular.tokens);
  standIn.expireAccessTokens();
  expect(await regular.get('/me')).toMatchObject(refused('signed_out'));

  const Authorization = `Bearer ${(await refresh()).body.accessToken}`;
  const renewed = new HttpCaller(standIn.url, { Authorization });
  expect((await renewed.get('/me')).status).toBe(200);

  await standIn.endSignIns(STAFF.regular.id);
  expect(await refresh()).toMatchObject(refused('signed_out'));
});

test('a forgotten upload is missing, and a used one stays', async () => {
  const { standIn, regular } = home;
  const [used, unused] = [await regular.upload(), await regular.upload()];
  await regular.send({ media: [used] });
  await standIn.forgetUnusedUploads();
  expect(
    await regular.post('/messages', regular.draft({ media: [unused] })),
  ).toMatchObject(refused('media_missing'));
  expect((await regular.get(`/media/${used.path}`)).body).toEqual(
    await standIn.storedPhoto(used.path),
  );
});
