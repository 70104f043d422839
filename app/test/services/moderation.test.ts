import { careHome } from '../support/care-home';
import { StaffPhone } from '../support/staff-phone';

const home = careHome();
let author: StaffPhone;
let ada: StaffPhone;
let ben: StaffPhone;
let shown;

beforeEach(async () => {
  author = await StaffPhone.of(home, 'bo');
  await author.post({ text: 'As written', photos: [10] });
  ada = await StaffPhone.of(home, 'ada');
  ben = await StaffPhone.of(home, 'ben');
  [shown] = (await ada.session.api.messages.awaitingReview('maple')).items;
});

const decide = (phone, verdict) =>
  phone.session.moderation.decide(shown, verdict);
const edit = (phone, text) =>
  phone.session.moderation.edit(shown, { text, media: shown.media });

/** The reply is lost, and so is the reply to the question whether the action stood. */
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
    if (verdict === 'remove') shown = (await decide(ada, 'approve')).message;
  });
  const done = { outcome: 'done', message: { status } };

  test('is found to be done when its reply is lost', async () => {
    const mishaps = ['lost reply'];
    ada.network.mishap = () => mishaps.pop();
    expect(await decide(ada, verdict)).toMatchObject(done);
  });

  test('fails when its request is lost', async () => {
    const mishaps = ['lost request'];
    ada.network.mishap = () => mishaps.pop();
    await expect(decide(ada, verdict)).rejects.toThrow('unreachable');
  });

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
  ['the first text again', 'As written', 3],
])('saving %s after a lost reply is done', async (_name, text, version) => {
  await loseReplyTo(() => edit(ada, 'Corrected'));
  expect(await edit(ada, text)).toMatchObject({
    outcome: 'done',
    message: { text, version },
  });
});

test('covering a face is found to be done when its reply is lost', async () => {
  await ada.post({ text: 'For its photo', photos: [11] });
  const [{ media }] = (await ada.session.api.messages.mine('maple')).items;
  const covered = { path: media[0].path, covers: shown.media[0].path };
  const mishaps = ['lost reply'];
  ada.network.mishap = () => mishaps.pop();
  expect(
    await ada.session.moderation.edit(shown, { ...shown, media: [covered] }),
  ).toMatchObject({ outcome: 'done', message: { media } });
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
  await ada.session.moderation.edit(message, {
    ...message,
    text: 'Built on it',
  });
  expect(await edit(ada, 'From the stale card')).toMatchObject({
    outcome: 'changed',
    message: { text: 'Built on it' },
  });
});

test('an edit of the text leaves the photos alone', async () => {
  const sent = jest.spyOn(ada.session.api.messages, 'edit');
  await edit(ada, 'Mine');
  expect(sent.mock.calls[0][1]).toEqual({ text: 'Mine', version: 1 });
});

test('an edit that began before a colleague’s approval is not saved', async () => {
  await decide(ben, 'approve');
  expect(await edit(ada, 'Unfinished')).toMatchObject({
    outcome: 'already_handled',
    message: { text: 'As written', handledByName: 'Ben Example' },
  });
});

test('a removal names its version, and carries its reason', async () => {
  shown = (await decide(ada, 'approve')).message;
  const { message } = await edit(ben, 'Corrected');
  expect(await decide(ada, 'remove')).toMatchObject({ outcome: 'changed' });
  expect(
    await ada.session.moderation.decide(message, 'remove', 'Wrong family'),
  ).toMatchObject({ message: { removeReason: 'Wrong family' } });
});

describe('withdrawing', () => {
  const withdraw = () => author.session.moderation.withdraw(shown);

  test('is done for both of a double tap', async () => {
    const done = { outcome: 'done', message: { status: 'removed' } };
    expect(await Promise.all([withdraw(), withdraw()])).toMatchObject([
      done,
      done,
    ]);
  });

  test('tells the author when the message is live', async () => {
    await decide(ada, 'approve');
    expect(await withdraw()).toMatchObject({
      outcome: 'already_handled',
      message: { status: 'published' },
    });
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
