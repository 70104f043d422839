import { JwtService } from '@nestjs/jwt';
import { createHash, randomUUID } from 'node:crypto';
import { DAY, timestamp } from '../src/common/time';
import { replacePassword } from '../src/sign-in/account-access';
import { bodyOf, StaffCaller } from './support/caller';
import { STAFF } from './support/fixtures';
import { homeForEachTest, invalid, refused } from './support/suite';

const home = homeForEachTest();

const auth = (action: string, body: object) =>
  home.standIn.anonymous.post(`/auth/${action}`, body);
const sendTokenOf = ({ tokens }: StaffCaller) =>
  createHash('sha256').update(tokens.refreshToken).digest('hex');
const switchUser = (from = home.admin) =>
  auth('switch-user', { sendToken: sendTokenOf(from) });
const sendAccess = () =>
  auth('send-access', { sendToken: sendTokenOf(home.admin) });
const signInIdOf = ({ tokens }: StaffCaller) =>
  new JwtService().decode(tokens.accessToken).sid;
const submit = (caller: StaffCaller) =>
  caller.post('/messages', caller.draft());

const SENDING_ROUTES = new Set(['POST /media', 'POST /messages']);

async function routesThatAdmit(caller: StaffCaller) {
  const { paths } = bodyOf(await home.standIn.anonymous.get('/api-docs-json'));
  const admitted = new Set();
  for (const [path, operations] of Object.entries(paths))
    for (const [verb, { security }] of Object.entries(operations)) {
      if (!security) continue;
      const method = verb.toUpperCase();
      const reply = await caller.call(
        method,
        path.replace(/{.*?}/g, randomUUID()),
      );
      if (reply.status !== 401) admitted.add(`${method} ${path}`);
    }
  return admitted;
}

async function sendOnly(route = 'switch-user'): Promise<StaffCaller> {
  const from = home.admin;
  const tokens = bodyOf(await auth(route, { sendToken: sendTokenOf(from) }));
  return new StaffCaller(from.url, from.userId, from.settingId, tokens);
}

const setExpiry = (fromNow: number) =>
  home.standIn.database.write(tx =>
    tx
      .updateTable('signIns')
      .set({ expiresAt: timestamp(fromNow) })
      .execute(),
  );

describe.each(['send-access', 'switch-user'])(
  'a token from /auth/%s',
  route => {
    test('uploads and submits under its author’s name and present role', async () => {
      const sender = await sendOnly(route);
      const media = [{ path: (await sender.upload()).path, isCollage: false }];
      const submitted = async (draft?) =>
        bodyOf(await sender.post('/messages', sender.draft(draft)));
      await submitted({ media });
      await home.standIn.setRole('ada', 'maple', 'regular');
      await submitted();
      const stored = await home.standIn.storedMessages();
      expect(
        stored.map(({ authorId, status }) => [authorId, status]).sort(),
      ).toEqual([
        ['ada', 'pending_review'],
        ['ada', 'published'],
      ]);
    });

    test('is refused by every other route', async () => {
      expect(await routesThatAdmit(await sendOnly(route))).toEqual(
        SENDING_ROUTES,
      );
    });

    test('is refused once the membership has ended', async () => {
      const sender = await sendOnly(route);
      await home.standIn.setRole('ada', 'maple', null);
      expect(await submit(sender)).toMatchObject(refused('not_member'));
    });
  },
);

test('/auth/send-access leaves the sign-in whole, and does not prolong it', async () => {
  await setExpiry(DAY);
  const rows = () =>
    home.standIn.database.read.selectFrom('signIns').selectAll().execute();
  const before = await rows();
  await sendOnly('send-access');
  expect(await rows()).toEqual(before);
  expect((await home.admin.get('/me')).status).toBe(200);
  expect((await auth('refresh', home.admin.tokens)).status).toBe(200);

  await setExpiry(-1);
  expect(await sendAccess()).toMatchObject(refused('signed_out'));
});

test('/auth/switch-user limits the earlier access token too', async () => {
  await sendOnly();
  expect(await routesThatAdmit(home.admin)).toEqual(SENDING_ROUTES);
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
  expect(await sendAccess()).toMatchObject(refused('signed_out'));
  expect((await home.regular.get('/me')).status).toBe(200);
});

test('no stored value of a sign-in works as a token', async () => {
  await sendOnly();
  const rows = await home.standIn.database.read
    .selectFrom('signIns')
    .selectAll()
    .execute();
  for (const value of rows.flatMap(row => [row.id, row.sendTokenDigest])) {
    for (const route of ['switch-user', 'send-access'])
      expect(await auth(route, { sendToken: value })).toMatchObject(
        refused('signed_out'),
      );
    expect(await auth('refresh', { refreshToken: value })).toMatchObject(
      refused('signed_out'),
    );
  }
});

describe('/auth/check-sign-ins', () => {
  const check = (...callers: StaffCaller[]) =>
    auth('check-sign-ins', { signInIds: callers.map(signInIdOf) });

  test('gives the terms of the sign-ins that hold, and names nobody', async () => {
    await home.standIn.database.write(tx =>
      tx
        .updateTable('careSettings')
        .set({ lockAfterMinutes: 2, contributorSeesCodes: 0 })
        .execute(),
    );
    await home.standIn.endSignIns('ada');
    await home.standIn.setRole('rita', 'maple', null);
    const { signIns } = bodyOf(
      await check(home.admin, home.regular, home.contributor),
    );
    expect(new Set(signIns)).toEqual(
      new Set([
        { signInId: signInIdOf(home.regular), memberships: [] },
        {
          signInId: signInIdOf(home.contributor),
          memberships: [
            {
              settingId: 'maple',
              role: 'contributor',
              seesFamilyCodes: false,
              lockAfterMinutes: 2,
            },
          ],
        },
      ]),
    );
    expect(bodyOf(await home.contributor.get('/me')).memberships).toMatchObject(
      [{ lockAfterMinutes: 2 }],
    );
  });

  test('leaves out an expired sign-in', async () => {
    await setExpiry(-1);
    expect(bodyOf(await check(home.admin))).toEqual({ signIns: [] });
  });

  test('takes nothing but a short list of ids', async () => {
    for (const signInIds of [
      undefined,
      'text',
      [],
      ['\0'],
      [1],
      Array(401).fill(randomUUID()),
    ])
      expect(await auth('check-sign-ins', { signInIds })).toMatchObject(
        invalid('signInIds'),
      );
  });
});

test('a server without any account tells no phone that its sign-in has ended', async () => {
  await home.standIn.database.write(async tx => {
    for (const table of ['signIns', 'memberships', 'users'] as const)
      await tx.deleteFrom(table).execute();
  });
  for (const reply of [
    await auth('refresh', home.admin.tokens),
    await sendAccess(),
    await switchUser(),
    await auth('check-sign-ins', { signInIds: [signInIdOf(home.admin)] }),
  ])
    expect(reply).toMatchObject(refused('unavailable'));
});
