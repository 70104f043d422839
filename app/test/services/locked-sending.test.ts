import { careHome } from '../support/care-home';
import { PASSWORD } from '../support/cast';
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
const signInsOf = (userId: string) =>
  home.server.database.read
    .selectFrom('signIns')
    .select('sendOnly')
    .where('userId', '=', userId)
    .execute();

test('it sends while locked, leaves the sign-in whole, and then drops the send token', async () => {
  const phone = await handedOnOffline();
  expect(phone.person('bo')).toMatchObject({
    maySend: true,
    counts: { queued: 1 },
  });
  expect(phone.keychain.sendTokens).toBe(1);

  await phone.join('wifi');
  expect(await home.messages()).toMatchObject([TULIPS]);
  expect(phone.person('bo').counts.queued).toBe(0);
  expect(await signInsOf('bo')).toEqual([{ sendOnly: 0 }]);
  expect(phone.keychain.sendTokens).toBe(0);
  expect(phone.clock.timers).toEqual([]);
});

test('nothing that is stored, and nothing that the session still has, can read from the server', async () => {
  const phone = await StaffPhone.of(home, 'ada', 'mobile');
  const [{ reply }] = phone.network.sent('POST /auth/sign-in');
  const { accessToken, refreshToken } = JSON.parse(reply.data);
  const { key } = JSON.parse(phone.keychain.secrets.get('open-key'));
  const { api } = phone.session;
  await phone.post();
  await phone.lock();

  const stored = JSON.stringify([phone.keychain.text, ...phone.disk.values]);
  for (const secret of [accessToken, refreshToken, key, PASSWORD])
    expect(stored).not.toContain(secret);
  await expect(api.directory.residents('maple')).rejects.toThrow('signed_out');
  expect(phone.person('ada').signIn).toBe('confirmed');
});

test('with nothing queued, no send token is stored', async () => {
  const phone = await StaffPhone.of(home, 'bo', 'none');
  await phone.write();
  await phone.lock();
  expect(phone.keychain.sendTokens).toBe(0);
});

test('on mobile data the message waits for Wi-Fi', async () => {
  const phone = await handedOnOffline();
  await phone.join('mobile');
  expect(await home.messages()).toEqual([]);
});

test('a queued message that was open, and not changed, is sent', async () => {
  const phone = await StaffPhone.of(home, 'bo', 'none');
  const { id } = await phone.post({ to: 'anna', text: 'Tulips', photos: [10] });
  await phone.outbox.drafts.edit(id);
  await phone.lock();
  await phone.join('wifi');
  expect(await home.messages()).toMatchObject([TULIPS]);
});

test('it sends while an administrator is signed in, who hears nothing of it and lends it no rights', async () => {
  const phone = await handedOnOffline();
  await phone.join('mobile');
  await phone.signIn('ada');
  const heard = jest.fn();
  phone.outbox.onTried(heard);
  expect(phone.person('bo')).toMatchObject({
    maySend: true,
    counts: { queued: 1 },
  });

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
  expect(phone.keychain.sendTokens).toBe(0);
});

test('an upload goes on through a lock and an unlock', async () => {
  const phone = await StaffPhone.of(home, 'bo');
  phone.hold('POST /media');
  void phone.post({ to: 'anna', text: 'Tulips', photos: [10] });
  while (phone.steps.held.length === 0) await phone.steps.quiet();
  await phone.lock();
  await phone.unlock('bo');
  await phone.steps.letGo();
  expect(await home.messages()).toMatchObject([TULIPS]);
  expect(phone.network.sent('POST /media')).toHaveLength(1);
});

test.each(['mobile', 'wifi'])(
  'after --sign-out, which the phone learns on %s, the message waits for its author',
  async connection => {
    const phone = await handedOnOffline();
    await home.server.endSignIns('bo');
    await phone.join(connection);
    expect(phone.person('bo')).toMatchObject({
      maySend: false,
      counts: { queued: 1 },
    });
    expect(phone.keychain.sendTokens).toBe(0);

    await phone.join('wifi');
    await phone.signIn('bo');
    expect(await home.messages()).toMatchObject([TULIPS]);
  },
);

test('a refused message is kept and counted as refused, without a token', async () => {
  const phone = await handedOnOffline();
  await home.server.setRole('bo', 'maple', null);
  await phone.join('wifi');
  expect(phone.person('bo').counts).toMatchObject({
    queued: 0,
    needsAuthor: 1,
  });
  expect(phone.keychain.sendTokens).toBe(0);
});

test('a login page ends nothing, and a colleague’s sign-in ends the wait', async () => {
  const phone = await handedOnOffline();
  phone.network.mishap = () => 'portal JSON 401';
  await phone.join('wifi');
  await phone.wait(20 * MINUTE + SECOND);
  expect(phone.person('bo')).toMatchObject({
    maySend: true,
    counts: { queued: 1 },
  });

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
  await phone.reopen();
  const requests = phone.network.requests.length;
  await phone.join('wifi');
  expect(phone.network.requests).toHaveLength(requests);
});
