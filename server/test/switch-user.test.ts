import { JwtService } from '@nestjs/jwt';
import { createHash, randomUUID } from 'node:crypto';
import { DAY, timestamp } from '../src/common/time';
import { replacePassword } from '../src/sign-in/account-access';
import { bodyOf, StaffCaller } from './support/caller';
import { STAFF } from './support/fixtures';
import { homeForEachTest, refused } from './support/suite';

const home = homeForEachTest();

const auth = (action: string, body: object) =>
  home.standIn.anonymous.post(`/auth/${action}`, body);
const sendTokenOf = ({ tokens }: StaffCaller) =>
  createHash('sha256').update(tokens.refreshToken).digest('hex');
const switchUser = (from = home.admin) =>
  auth('switch-user', { sendToken: sendTokenOf(from) });
const signInIdOf = ({ tokens }: StaffCaller) =>
  new JwtService().decode(tokens.accessToken).sid;
const submit = (caller: StaffCaller) =>
  caller.post('/messages', caller.draft());

async function sendOnly(from = home.admin): Promise<StaffCaller> {
  const tokens = bodyOf(await switchUser(from));
  return new StaffCaller(from.url, from.userId, from.settingId, tokens);
}

const setExpiry = (fromNow: number) =>
  home.standIn.database.write(tx =>
    tx
      .updateTable('signIns')
      .set({ expiresAt: timestamp(fromNow) })
      .execute(),
  );

test('the send token uploads and submits under its author’s name and present role', async () => {
  const sender = await sendOnly();
  const media = [{ path: (await sender.upload()).path, isCollage: false }];
  await sender.send({ media });
  await home.standIn.setRole('ada', 'maple', 'regular');
  await sender.send();
  const stored = await home.standIn.storedMessages();
  expect(
    stored.map(({ authorId, status }) => [authorId, status]).sort(),
  ).toEqual([
    ['ada', 'pending_review'],
    ['ada', 'published'],
  ]);
});

test('every other route refuses it, and the earlier access token too', async () => {
  const sender = await sendOnly();
  const { paths } = bodyOf(await home.standIn.anonymous.get('/api-docs-json'));
  const admitted = new Set();
  for (const [path, operations] of Object.entries(paths))
    for (const [verb, { security }] of Object.entries(operations))
      for (const caller of security ? [sender, home.admin] : []) {
        const method = verb.toUpperCase();
        const reply = await caller.call(
          method,
          path.replace(/{.*?}/g, randomUUID()),
        );
        if (reply.status !== 401) admitted.add(`${method} ${path}`);
      }
  expect(admitted).toEqual(new Set(['POST /media', 'POST /messages']));
});

test('nothing leads from it back to a full sign-in, and other devices keep theirs', async () => {
  const otherDevice = await home.standIn.signIn(STAFF.admin);
  const refresh = (refreshToken: string) => auth('refresh', { refreshToken });
  expect(await refresh(sendTokenOf(home.admin))).toMatchObject(
    refused('signed_out'),
  );
  await sendOnly();
  for (const token of [sendTokenOf(home.admin), home.admin.tokens.refreshToken])
    expect(await refresh(token)).toMatchObject(refused('signed_out'));
  expect((await otherDevice.get('/me')).status).toBe(200);
});

test('it lasts 7 days, and using it adds none', async () => {
  await sendOnly();
  const expiry = () =>
    home.standIn.database.read
      .selectFrom('signIns')
      .select('expiresAt')
      .where('sendOnly', '=', 1)
      .executeTakeFirst();
  const first = await expiry();
  expect(first.expiresAt > timestamp(6.9 * DAY)).toBe(true);
  expect(first.expiresAt <= timestamp(7 * DAY)).toBe(true);
  const sender = await sendOnly();
  await sender.send();
  expect(await expiry()).toEqual(first);

  await setExpiry(-1);
  expect(await submit(sender)).toMatchObject(refused('signed_out'));
  expect(await switchUser()).toMatchObject(refused('signed_out'));
});

test.each([
  [6, 200],
  [8, 401],
])(
  'first shown %i days after the last refresh, it gets %i',
  async (days, status) => {
    await setExpiry((30 - days) * DAY);
    expect((await switchUser()).status).toBe(status);
  },
);

test.each([
  [
    'a new password',
    () =>
      home.standIn.database.write(tx =>
        replacePassword(tx, 'ada', 'another hash'),
      ),
  ],
  ['--sign-out', () => home.standIn.endSignIns('ada')],
  [
    'the phone’s report',
    () => auth('end-sign-in', { signInId: signInIdOf(home.admin) }),
  ],
])('%s ends it', async (_, end) => {
  const sender = await sendOnly();
  await end();
  expect(await submit(sender)).toMatchObject(refused('signed_out'));
  expect(await switchUser()).toMatchObject(refused('signed_out'));
  expect((await home.regular.get('/me')).status).toBe(200);
});

test('an ended membership refuses its messages', async () => {
  const sender = await sendOnly();
  await home.standIn.setRole('ada', 'maple', null);
  expect(await submit(sender)).toMatchObject(refused('not_member'));
});

test('no stored value of a sign-in works as a token', async () => {
  await sendOnly();
  const rows = await home.standIn.database.read
    .selectFrom('signIns')
    .selectAll()
    .execute();
  for (const value of rows.flatMap(row => [row.id, row.sendTokenDigest])) {
    expect(await auth('switch-user', { sendToken: value })).toMatchObject(
      refused('signed_out'),
    );
    expect(await auth('refresh', { refreshToken: value })).toMatchObject(
      refused('signed_out'),
    );
  }
});
