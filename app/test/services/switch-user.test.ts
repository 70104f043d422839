import { careHome } from '../support/care-home';
import { MINUTE, SECOND } from '../support/fake-clock';
import { StaffPhone } from '../support/staff-phone';

const home = careHome();

/** Bo has queued a message in the garden, and handed the phone on there. */
async function handedOnOffline() {
  const phone = await StaffPhone.of(home, 'bo', 'none');
  await phone.post({ to: 'anna', text: 'Tulips', photos: [10] });
  await phone.sessions.leave('switch_user');
  return phone;
}

const TULIPS = {
  authorId: 'bo',
  status: 'pending_review',
  text: 'Tulips',
  widths: [10],
};
const left = counts => [
  {
    authorId: 'bo',
    authorName: 'Bo Example',
    sending: 0,
    waiting: 0,
    refused: 0,
    ...counts,
  },
];
const signInsOf = (userId: string) =>
  home.server.database.read
    .selectFrom('signIns')
    .select('sendOnly')
    .where('userId', '=', userId)
    .execute();

test('it sends from the sign-in screen, and the token is then revoked and dropped', async () => {
  const phone = await handedOnOffline();
  expect(phone.sessions.leftBehind).toEqual(left({ sending: 1 }));

  await phone.join('wifi');
  expect(await home.messages()).toMatchObject([TULIPS]);
  expect(phone.sessions.leftBehind).toEqual([]);
  expect(await signInsOf('bo')).toEqual([]);
  expect(phone.keychain.secret).toBeNull();
  expect(phone.clock.timers).toEqual([]);
});

test('neither full token stays on the phone', async () => {
  const phone = await StaffPhone.of(home, 'bo', 'none');
  const { accessToken, refreshToken } = JSON.parse(
    phone.keychain.secret,
  ).signedIn;
  await phone.post();
  await phone.sessions.leave('switch_user');
  const stored = JSON.stringify([phone.keychain.secret, ...phone.disk.values]);
  for (const token of [accessToken, refreshToken])
    expect(stored).not.toContain(token);
});

test('with nothing queued, no send token stays', async () => {
  const phone = await StaffPhone.of(home, 'bo', 'none');
  await phone.write();
  await phone.sessions.leave('switch_user');
  expect(phone.keychain.secret).not.toContain('sendToken');
  expect(phone.sessions.leftBehind).toEqual([]);
});

test('on mobile data the server is told, and the message waits for Wi-Fi', async () => {
  const phone = await handedOnOffline();
  await phone.join('mobile');
  expect(await signInsOf('bo')).toEqual([{ sendOnly: 1 }]);
  expect(await home.messages()).toEqual([]);
});

test('it sends while an administrator is signed in, who hears nothing of it and lends it no rights', async () => {
  const phone = await handedOnOffline();
  await phone.join('mobile');
  await phone.signIn('ada');
  const heard = jest.fn();
  phone.outbox.onTried(heard);
  expect(phone.sessions.leftBehind).toEqual(left({ sending: 1 }));

  await phone.join('wifi');
  expect(await home.messages()).toMatchObject([TULIPS]);
  expect(heard).not.toHaveBeenCalled();
  await phone.sessions.refreshUser();
  expect(phone.sessions.sessionState.user.id).toBe('ada');
});

test('the background task has sent for several authors by the time it ends', async () => {
  const phone = await handedOnOffline();
  await phone.join('mobile');
  await phone.signIn('ada');
  await phone.post({ text: 'Concert' });
  await phone.sessions.leave('switch_user');
  phone.boot();
  phone.network.change('wifi');

  await phone.sessions.sendAll();
  const authors = (await home.messages()).map(message => message.authorId);
  expect(authors.sort()).toEqual(['ada', 'bo']);
  expect(phone.keychain.secret).toBeNull();
});

test('an upload that was running starts again at once', async () => {
  const phone = await StaffPhone.of(home, 'bo');
  phone.hold('POST /media');
  void phone.post({ to: 'anna', text: 'Tulips', photos: [10] });
  while (phone.steps.held.length === 0) await phone.steps.quiet();
  await phone.sessions.leave('switch_user');
  expect(phone.sessions.leftBehind).toEqual(left({ sending: 1 }));
  await phone.steps.letGo();
  expect(await home.messages()).toMatchObject([TULIPS]);
});

test('an author who comes back takes over, and the send token ends', async () => {
  const phone = await handedOnOffline();
  phone.hold('POST /messages');
  await phone.join('wifi');
  let stillRunning: number;
  phone.sessions.changed.listen(
    () => (stillRunning ??= phone.steps.held.length),
  );
  await phone.signIn('bo');
  expect(stillRunning).toBe(0);
  expect(phone.sessions.leftBehind).toEqual([]);
  expect(phone.steps.held).toHaveLength(1);

  await phone.steps.letGo();
  expect(await home.messages()).toMatchObject([TULIPS]);
  expect(await signInsOf('bo')).toEqual([{ sendOnly: 0 }]);
});

test.each(['mobile', 'wifi'])(
  'after --sign-out, which the phone learns on %s, the message waits for its author',
  async connection => {
    const phone = await handedOnOffline();
    await home.server.endSignIns('bo');
    await phone.join(connection);
    expect(phone.sessions.leftBehind).toEqual(left({ waiting: 1 }));
    expect(phone.keychain.secret).toBeNull();

    await phone.join('wifi');
    await phone.signIn('bo');
    expect(await home.messages()).toMatchObject([TULIPS]);
  },
);

test('a refused message is kept and counted as refused, without a token', async () => {
  const phone = await handedOnOffline();
  await home.server.setRole('bo', 'maple', null);
  await phone.join('wifi');
  expect(phone.sessions.leftBehind).toEqual(left({ refused: 1 }));
  expect(phone.keychain.secret).toBeNull();
});

test('a login page ends nothing, and a colleague’s sign-in ends the wait', async () => {
  const phone = await handedOnOffline();
  phone.network.mishap = () => 'portal JSON 401';
  await phone.join('wifi');
  await phone.wait(20 * MINUTE + SECOND);
  expect(phone.sessions.leftBehind).toEqual(left({ sending: 1 }));

  phone.network.mishap = () => undefined;
  await phone.signIn('ada');
  expect(await home.messages()).toMatchObject([TULIPS]);
});

test('a tab that another has displaced sends nothing', async () => {
  const phone = await handedOnOffline();
  await phone.sessions.suspend();
  const requests = phone.network.requests.length;
  await phone.join('wifi');
  expect(phone.network.requests).toHaveLength(requests);

  await phone.sessions.sendAll();
  expect(await home.messages()).toMatchObject([TULIPS]);
});

test('another server is shown no token', async () => {
  const phone = await handedOnOffline();
  phone.serverUrl = 'https://other.example';
  await phone.restart();
  const requests = phone.network.requests.length;
  await phone.join('wifi');
  expect(phone.network.requests).toHaveLength(requests);
});

test('it works offline for a sign-in that release 1.0.0 stored', async () => {
  const phone = await StaffPhone.of(home, 'bo', 'none');
  const { signedIn } = JSON.parse(phone.keychain.secret);
  phone.keychain.secret = JSON.stringify({ format: 1, ...signedIn });
  await phone.restart();
  await phone.post({ to: 'anna', text: 'Tulips', photos: [10] });
  await phone.sessions.leave('switch_user');
  await phone.join('wifi');
  expect(await home.messages()).toMatchObject([TULIPS]);
});
