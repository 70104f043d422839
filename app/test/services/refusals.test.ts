import { careHome } from '../support/care-home';
import { familyOf, targetFor } from '../support/cast';
import { DAY } from '../support/fake-clock';
import { StaffPhone } from '../support/staff-phone';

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

const resendOf = phone => phone.outbox.drafts.resendRefused(phone.items[0]);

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
  expect(resendOf(phone).item.text).toBe('Goodbye');
});

describe('resending a refused message', () => {
  test('sends its photos to the new recipient under a new id, and drops the old one', async () => {
    const phone = await withRefusedMessage();
    const [refused] = phone.items;
    const draft = resendOf(phone);
    await draft.readdress(targetFor('bert').recipient);
    await phone.outbox.publish(draft);

    expect(draft.item.id).not.toBe(refused.id);
    expect(await home.messages()).toMatchObject([
      { id: draft.item.id, familyId: familyOf('bert'), widths: [10] },
    ]);
    expect(phone.items).toEqual([]);
    expect(phone.disk.pathsUnder('kept/')).toEqual([]);
  });

  test('discarding the new draft leaves the old message its photos', async () => {
    const phone = await withRefusedMessage();
    const draft = resendOf(phone);
    await draft.setText('Second thoughts');
    await draft.discard();
    expect(phone.items).toMatchObject([{ status: 'rejected' }]);
    expect(phone.disk.pathsUnder('kept/')).toHaveLength(1);
  });

  test('deleting the old message takes the new draft with it', async () => {
    const phone = await withRefusedMessage();
    const [{ id }] = phone.items;
    await resendOf(phone).setText('Second thoughts');
    await phone.outbox.delete(id);
    expect(phone.items).toEqual([]);
    expect(phone.disk.pathsUnder('kept/')).toEqual([]);
  });

  test('makes no second copy when a full disk had kept the refusal from being stored', async () => {
    const phone = await aboutToBeRefused();
    phone.hold('POST /messages');
    await phone.join('wifi');
    phone.disk.condition = 'full';
    await phone.steps.letGo();
    phone.disk.condition = 'sound';
    const [refused] = phone.items;
    await resendOf(phone).setText('Second thoughts');

    await home.server.setResidentStatus('anna', 'active');
    await phone.restart();
    await phone.outbox.publish(phone.outbox.drafts.resendRefused(refused));
    expect(await home.messages()).toMatchObject([{ text: 'Second thoughts' }]);
  });

  describe('while the old message cannot be removed', () => {
    let phone: StaffPhone;
    let oldKey: string;
    beforeEach(async () => {
      phone = await withRefusedMessage();
      [oldKey] = phone.disk.keysWith('/outbox/');
      await home.server.setResidentStatus('anna', 'active');
      await phone.join('none');
      phone.hold('remove');
      void phone.outbox.publish(resendOf(phone));
      await phone.steps.quiet();
      phone.disk.condition = 'failing';
      await phone.steps.letGo();
      phone.disk.condition = 'sound';
    });

    test('it is not offered again, before or after the new one has gone', async () => {
      expect(phone.disk.values.has(oldKey)).toBe(true);
      expect(phone.items).toMatchObject([{ status: 'queued' }]);
      await phone.join('wifi');
      expect(phone.items).toEqual([]);
    });

    test('it does not come back from having been unreadable', async () => {
      phone.disk.unreadableKeys.add(oldKey);
      await phone.restart();
      await phone.join('wifi');
      expect(phone.disk.keysWith('/outbox/')).toEqual([]);
      expect(await home.messages()).toHaveLength(1);
    });
  });
});

test('a message that an administrator rejected is resent with copies of its photos, and is reviewed again', async () => {
  const phone = await StaffPhone.of(home, 'bo');
  const { id } = await phone.post({
    to: 'anna',
    text: 'Tea',
    photos: [10, 11],
  });
  const { session } = await StaffPhone.of(home, 'ada');
  const shown = await session.api.messages.read({ id, settingId: 'maple' });
  const { message } = await session.moderation.decide(
    shown,
    'reject',
    'Blurred',
  );

  const begin = () => phone.outbox.drafts.resendRejected(message, 'Maple');
  const [draft, again] = await Promise.all([begin(), begin()]);
  expect(again).toBe(draft);
  await phone.outbox.publish(draft);

  const same = { familyId: familyOf('anna'), text: 'Tea', widths: [10, 11] };
  expect(await home.messages()).toMatchObject([
    { ...same, id, status: 'rejected' },
    { ...same, status: 'pending_review' },
  ]);
});
