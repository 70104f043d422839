import { careHome } from '../support/care-home';
import { StaffPhone } from '../support/staff-phone';

const home = careHome();
let ada: StaffPhone;
let ben: StaffPhone;
let shown;

beforeEach(async () => {
  const author = await StaffPhone.of(home, 'bo');
  await author.post({ text: 'As written', photos: [10] });
  ada = await StaffPhone.of(home, 'ada');
  ben = await StaffPhone.of(home, 'ben');
  [shown] = (await ada.session.api.messages.awaitingReview('maple')).items;
});

const decide = (phone, verdict) =>
  phone.session.moderation.decide(shown, verdict);
const edit = (phone, text) =>
  phone.session.moderation.edit(shown, text, shown.media);

async function loseReplyTo(action) {
  ada.network.mishap = () => 'lost reply';
  await expect(action()).rejects.toThrow('unreachable');
  ada.network.mishap = () => undefined;
}

describe.each([
  ['approve', 'published'],
  ['reject', 'rejected'],
  ['remove', 'removed'],
])('%s', (verdict, status) => {
  beforeEach(async () => {
    if (verdict === 'remove') await decide(ada, 'approve');
  });
  const done = { outcome: 'done', message: { status } };

  test('is done for a second tap after a lost reply', async () => {
    await loseReplyTo(() => decide(ada, verdict));
    expect(await decide(ada, verdict)).toMatchObject(done);
  });

  test('is done for both of a double tap', async () => {
    const taps = [decide(ada, verdict), decide(ada, verdict)];
    expect(await Promise.all(taps)).toMatchObject([done, done]);
  });

  test('is already handled when a colleague did the same first', async () => {
    await decide(ben, verdict);
    expect(await decide(ada, verdict)).toMatchObject({
      outcome: 'already_handled',
      message: { status, handledBy: 'ben' },
    });
  });
});

test('rejecting is not reported as done after one’s own approval went through', async () => {
  await loseReplyTo(() => decide(ada, 'approve'));
  expect(await decide(ada, 'reject')).toMatchObject({
    outcome: 'already_handled',
    message: { status: 'published', handledBy: 'ada' },
  });
});

test('approval is refused after a colleague’s edit, and brings the new text', async () => {
  await edit(ben, 'Corrected');
  expect(await decide(ada, 'approve')).toMatchObject({
    outcome: 'changed',
    message: { status: 'pending_review', text: 'Corrected' },
  });
});

test.each([
  ['the same text', 'Corrected', 2],
  ['further changes', 'Corrected again', 3],
])('saving %s after a lost reply is done', async (_name, text, version) => {
  await loseReplyTo(() => edit(ada, 'Corrected'));
  expect(await edit(ada, text)).toMatchObject({
    outcome: 'done',
    message: { text, version },
  });
});

test('an edit never overwrites a colleague’s', async () => {
  await edit(ben, 'By a colleague');
  expect(await edit(ada, 'Mine')).toMatchObject({
    outcome: 'changed',
    message: { text: 'By a colleague' },
  });
});

test('an edit never overwrites a colleague’s that lies under a later one of one’s own', async () => {
  const { message } = await edit(ben, 'By a colleague');
  await ada.session.moderation.edit(message, 'Built on it', message.media);
  expect(await edit(ada, 'From the stale card')).toMatchObject({
    outcome: 'changed',
    message: { text: 'Built on it' },
  });
});

test('a demoted administrator is refused, and the app learns the new role', async () => {
  await home.server.setRole('ben', 'maple', 'regular');
  await expect(decide(ben, 'approve')).rejects.toThrow('forbidden');
  await ben.steps.quiet();
  expect(ben.sessions.sessionState.user.memberships).toMatchObject([
    { role: 'regular' },
  ]);
});
