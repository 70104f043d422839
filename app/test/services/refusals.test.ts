import { countItems } from '../../src/services/outbox/counts';
import { careHome } from '../support/care-home';
import { familyOf, targetFor } from '../support/cast';
import { DAY } from '../support/fake-clock';
import { StaffPhone } from '../support/staff-phone';
import { typing } from '../support/typing';

const home = careHome();

/** A phone with a message for Anna queued, who has been deactivated since. */
async function aboutToBeRefused() {
  const phone = await StaffPhone.of(home, 'bo', 'none');
  await phone.post({ to: 'anna', photos: [10] });
  await home.server.setResidentStatus('anna', 'deactivated');
  return phone;
}

async function withRefusedMessage() {
  const phone = await aboutToBeRefused();
  await phone.join('wifi');
  return phone;
}

const resendOf = phone => phone.outbox.drafts.edit(phone.items[0].id);

test('a message for a deactivated resident is kept with the reason, and never tried again', async () => {
  const phone = await withRefusedMessage();
  await home.server.setResidentStatus('anna', 'active');
  await phone.restart();
  await phone.outbox.retry(phone.items[0].id);
  await phone.wait(DAY);

  expect(phone.items).toMatchObject([
    {
      status: 'rejected',
      lastError: 'resident_deactivated',
      mayHaveArrived: false,
      recipient: { name: 'Anna Sample' },
    },
  ]);
  expect(await home.messages()).toEqual([]);
});

test('a message stays reachable when its author’s last membership is gone', async () => {
  const phone = await StaffPhone.of(home, 'ben', 'none');
  await phone.post({ text: 'Goodbye' });
  await home.server.setRole('ben', 'maple', null);
  await phone.join('wifi');
  await phone.restart();

  expect(phone.sessions.sessionState.user.memberships).toEqual([]);
  expect(phone.items).toMatchObject([{ lastError: 'not_member' }]);
  expect((await resendOf(phone)).item.content.text).toBe('Goodbye');
});

test('a refusal that this release does not know stops the message, and keeps the server’s words', async () => {
  const phone = await StaffPhone.of(home, 'bo');
  phone.network.mishap = () => 'unknown refusal';
  const serverMessage = 'No posts after 10 pm.';
  expect(await phone.post()).toMatchObject({
    outcome: 'refused',
    serverMessage,
  });
  await phone.restart();
  await phone.wait(DAY);

  expect(phone.items).toMatchObject([
    { status: 'rejected', lastError: 'refused', serverMessage },
  ]);
  expect(phone.network.sent('POST /messages')).toHaveLength(1);
});

describe('editing a refused message', () => {
  test('sends its photos to the new recipient under a new id', async () => {
    const phone = await withRefusedMessage();
    const [refused] = phone.items;
    const draft = await resendOf(phone);
    await draft.changeRecipient(targetFor('bert').recipient);
    await phone.outbox.publish(draft);

    const { messageId } = draft.item;
    expect(messageId).not.toBe(refused.messageId);
    expect(await home.messages()).toMatchObject([
      { id: messageId, familyId: familyOf('bert'), widths: [10] },
    ]);
    expect(phone.items).toEqual([]);
    expect(phone.disk.pathsUnder('kept/')).toEqual([]);
  });

  test('and leaving it unchanged leaves it refused', async () => {
    const phone = await withRefusedMessage();
    const before = phone.items;
    await (await resendOf(phone)).leave();
    await phone.restart();
    expect(phone.items).toEqual(before);
  });

  test('and leaving it changed makes it an unsent draft that keeps the reason', async () => {
    const phone = await withRefusedMessage();
    const draft = await resendOf(phone);
    await draft.change(typing('Second thoughts'));
    await draft.leave();
    await phone.restart();

    expect(countItems(phone.items)).toMatchObject({
      unfinished: 1,
      refused: 0,
    });
    expect(phone.items).toMatchObject([{ lastError: 'resident_deactivated' }]);
    expect(phone.draftFor('anna').item.content.text).toBe('');
  });

  test('makes no second copy when a full disk had kept the refusal from being stored', async () => {
    const phone = await aboutToBeRefused();
    phone.hold('POST /messages');
    await phone.join('wifi');
    phone.disk.condition = 'full';
    await phone.steps.letGo();
    phone.disk.condition = 'sound';
    await (await resendOf(phone)).change(typing('Second thoughts'));

    await home.server.setResidentStatus('anna', 'active');
    await phone.restart();
    await phone.outbox.publish(await resendOf(phone));
    expect(await home.texts()).toEqual(['Second thoughts']);
  });
});
