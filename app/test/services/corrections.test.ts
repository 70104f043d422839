import { countItems } from '../../src/services/outbox/counts';
import { anyVersionMayHaveArrived } from '../../src/services/outbox/item';
import { careHome } from '../support/care-home';
import { familyOf, targetFor } from '../support/cast';
import { DAY } from '../support/fake-clock';
import { StaffPhone } from '../support/staff-phone';
import { typing } from '../support/typing';

const home = careHome();
let phone: StaffPhone;
beforeEach(async () => void (phone = await StaffPhone.of(home, 'bo')));

const waitingOrLive = async () =>
  (await home.messages()).filter(({ status }) =>
    ['pending_review', 'published'].includes(status),
  );

describe('editing a queued message', () => {
  let id: string;
  beforeEach(async () => {
    await phone.join('none');
    ({ id } = await phone.post({ to: 'anna', text: 'Tea', photos: [10] }));
  });

  test('works offline, and only the new version goes', async () => {
    const draft = await phone.outbox.drafts.edit(id);
    await draft.changeRecipient(targetFor('bert').recipient);
    await phone.outbox.publish(draft);
    await phone.join('wifi');
    expect(await home.messages()).toMatchObject([
      { id, familyId: familyOf('bert'), text: 'Tea', widths: [10] },
    ]);
  });

  test('keeps it from sending; left as it was, it is queued again', async () => {
    const draft = await phone.outbox.drafts.edit(id);
    await phone.join('wifi');
    await draft.change(typing('Teas'));
    await draft.change(typing('Tea'));
    await phone.wait(DAY);
    expect(await home.messages()).toEqual([]);

    await draft.leave();
    await phone.steps.quiet();
    expect(await home.messages()).toMatchObject([{ id, widths: [10] }]);
  });

  test.each([
    ['left', draft => draft.leave()],
    ['cut off by a crash', () => phone.restart()],
  ])(
    'changed and %s leaves a draft that counts as unsent',
    async (_name, end) => {
      const draft = await phone.outbox.drafts.edit(id);
      await draft.change(typing('Coffee'));
      await end(draft);
      await phone.join('wifi');
      expect(await home.messages()).toEqual([]);
      expect(countItems(phone.items)).toMatchObject({
        unfinished: 1,
        queued: 0,
      });
    },
  );

  test.each([
    ['only opened', []],
    ['changed back', ['Teas', 'Tea']],
  ])('%s is still sent after a crash', async (_name, texts) => {
    const draft = await phone.outbox.drafts.edit(id);
    for (const text of texts) await draft.change(typing(text));
    await phone.restart();
    await phone.join('wifi');
    expect(await home.messages()).toMatchObject([{ id, text: 'Tea' }]);
  });

  test('unchanged, goes on sending when the phone locks, unless its camera is open', async () => {
    const { drafts } = phone.outbox;
    await drafts.edit(id);
    await drafts.leaveUnchangedQueued(id);
    await phone.join('wifi');
    expect(await home.messages()).toEqual([]);
    await drafts.leaveUnchangedQueued();
    await phone.steps.quiet();
    expect(await home.texts()).toEqual(['Tea']);
  });

  test('would be overtaken only once it is changed, and only by a later message to its family', async () => {
    await phone.post({ to: 'bert' });
    const draft = await phone.outbox.drafts.edit(id);
    await draft.change(typing('Coffee'));
    expect(draft.wouldBeOvertaken).toBe(false);
    await phone.post({ to: 'anna' });
    expect(draft.wouldBeOvertaken).toBe(true);
    await draft.change(typing('Tea'));
    expect(draft.wouldBeOvertaken).toBe(false);
  });

  test('gives two taps one draft', async () => {
    const edit = () => phone.outbox.drafts.edit(id);
    const [draft, again] = await Promise.all([edit(), edit()]);
    expect(again).toBe(draft);
  });

  test('on a full disk and then left, goes as it was, and the lost change does not return', async () => {
    phone.disk.condition = 'full';
    const draft = await phone.outbox.drafts.edit(id);
    await draft.change(typing('Coffee'));
    expect(draft.state().unsaved).toBe(true);
    await draft.leave();
    expect(phone.outbox.drafts.get(id)).toBeUndefined();
    phone.disk.condition = 'sound';
    await phone.join('wifi');
    expect(await home.texts()).toEqual(['Tea']);
  });

  test('on a full disk goes as changed, if it is published once there is room', async () => {
    const draft = await phone.outbox.drafts.edit(id);
    phone.disk.condition = 'full';
    await draft.change(typing('Coffee'));
    await phone.join('wifi');
    await expect(phone.outbox.publish(draft)).rejects.toThrow('device_storage');
    expect(await home.messages()).toEqual([]);
    phone.disk.condition = 'sound';
    await phone.outbox.publish(draft);
    expect(await home.texts()).toEqual(['Coffee']);
  });

  test('that has just been sent says so', async () => {
    await phone.join('wifi');
    await expect(phone.outbox.drafts.edit(id)).rejects.toThrow('not_found');
  });

  test('after any step of its sending, leaves one version waiting', async () => {
    for (let halves = 0; ; halves++) {
      await home.server.reset();
      phone = await StaffPhone.of(home, 'bo', 'none');
      ({ id } = await phone.post({ text: 'Old', photos: [10] }));
      phone.steps.holdIf = label => label !== 'read';
      await phone.join('wifi');
      for (let n = 0; n < halves; n++) await phone.steps.advance();

      const correcting = phone.correct(id, 'New').catch(error => error.code);
      await phone.steps.letGo();
      const isTooLate = (await correcting) === 'not_found';
      expect(await waitingOrLive()).toMatchObject([
        { text: isTooLate ? 'Old' : 'New', widths: [10] },
      ]);
      if (isTooLate) return expect(halves).toBe(8);
    }
  });
});

describe('editing a message whose request may have left', () => {
  async function postWith(mishap: string) {
    phone.network.spoilNext('POST /messages', mishap);
    return (await phone.post({ to: 'anna', text: 'A', photos: [10] })).id;
  }

  test('withdraws the original if it arrived', async () => {
    await phone.correct(await postWith('lost reply'), 'B');
    expect(await home.messages()).toMatchObject([
      { text: 'A', status: 'removed' },
      { text: 'B', status: 'pending_review', widths: [10] },
    ]);
  });

  test('holds when the first correction is lost on the way', async () => {
    const id = await postWith('lost reply');
    phone.network.spoilNext('POST /messages', 'lost request');
    await phone.correct(id, 'B');
    await phone.correct(id, 'C');
    expect(await waitingOrLive()).toMatchObject([{ text: 'C' }]);
  });

  test('holds when the original arrives last', async () => {
    await phone.correct(await postWith('late request'), 'B');
    await phone.network.deliverLate();
    expect(await waitingOrLive()).toMatchObject([{ text: 'B' }]);
  });

  test('holds when the original is refused, corrected, and then arrives after all', async () => {
    const id = await postWith('late request');
    await home.server.setResidentStatus('anna', 'deactivated');
    await phone.outbox.retry(id);
    await home.server.setResidentStatus('anna', 'active');
    await phone.correct(id, 'B');
    await phone.network.deliverLate();
    expect(await waitingOrLive()).toMatchObject([{ text: 'B' }]);
  });

  test('and publishing it unchanged is no correction', async () => {
    phone = await StaffPhone.of(home, 'ada');
    const result = await phone.correct(await postWith('lost reply'), 'A');
    expect(result).toEqual({ outcome: 'delivered', status: 'published' });
    expect(await home.texts()).toEqual(['A']);
  });

  test('tells the author if the original is live, and keeps their text for a new message', async () => {
    phone = await StaffPhone.of(home, 'ada');
    const id = await postWith('lost reply');
    expect(await phone.correct(id, 'B')).toMatchObject({
      reason: 'original_published',
    });
    expect(await home.texts()).toEqual(['A']);
    expect(phone.items).toMatchObject([
      { status: 'rejected', content: { text: 'B' } },
    ]);

    await phone.correct(id, 'B, as a follow-up');
    expect(await home.texts()).toEqual(['A', 'B, as a follow-up']);
  });

  test.each([0, 1])(
    'does not publish over a removal until its reason has been shown, with %d refusals lost',
    async lostRefusals => {
      phone = await StaffPhone.of(home, 'ada');
      const id = await postWith('lost reply');
      const colleague = await StaffPhone.of(home, 'ben');
      await colleague.decide(id, 'remove', 'Wrong resident');
      if (lostRefusals) phone.network.spoilNext('POST /messages', 'lost reply');
      await phone.correct(id, 'B');
      await phone.outbox.retry(id);
      expect(await waitingOrLive()).toEqual([]);

      const draft = await phone.outbox.drafts.edit(id);
      expect(draft.item).toMatchObject({
        lastError: 'original_removed',
        earlierReason: 'Wrong resident',
      });
      await phone.outbox.publish(draft);
      expect(await waitingOrLive()).toMatchObject([{ text: 'B' }]);
    },
  );

  test('keeps the warning about the original, even when the draft is emptied', async () => {
    const draft = await phone.outbox.drafts.edit(await postWith('lost reply'));
    await draft.change(() => ({ text: '', photos: [] }));
    await draft.leave();
    await phone.restart();
    expect(phone.items.map(anyVersionMayHaveArrived)).toEqual([true]);
  });
});

describe('a refused message', () => {
  let id: string;
  beforeEach(async () => {
    await home.server.setResidentStatus('anna', 'deactivated');
    ({ id } = await phone.post({ to: 'anna', text: 'Tea', photos: [10] }));
  });

  test('loses its refusal once that no longer applies, and still counts as unsent', async () => {
    const draft = await phone.outbox.drafts.edit(id);
    await draft.change(typing('Coffee'));
    expect(draft.item.lastError).toBe('resident_deactivated');
    await draft.changeRecipient(targetFor('bert').recipient);
    await phone.restart();
    expect(phone.items).toMatchObject([{ lastError: null }]);
    expect(countItems(phone.items)).toMatchObject({ unfinished: 1, drafts: 0 });
  });

  test('is taken over by an administrator as a message of their own', async () => {
    const [item] = phone.items;
    const uri = await phone.outbox.photoUri(item.content.photos[0].file);
    await phone.handTo('ada');
    const draft = await phone.outbox.drafts.takeOver(
      item,
      async () => phone.disk.files.get(uri).bytes,
    );
    await draft.leave();
    await phone.restart();
    await home.server.setResidentStatus('anna', 'active');
    await phone.outbox.publish(await phone.outbox.drafts.edit(draft.item.id));
    expect(await home.messages()).toMatchObject([
      {
        authorId: 'ada',
        familyId: familyOf('anna'),
        text: 'Tea',
        widths: [10],
      },
    ]);
  });

  test('that is taken over without its photo says so', async () => {
    const { item } = await phone.outbox.drafts.takeOver(
      phone.items[0],
      async () => null,
    );
    expect(item).toMatchObject({ lastError: 'photo_lost' });
  });
});

describe('correcting a message that the server has', () => {
  async function rejected() {
    const { id } = await phone.post({
      to: 'anna',
      text: 'Tea',
      photos: [10, 11],
    });
    return (await StaffPhone.of(home, 'ada')).decide(id, 'reject', 'Blurred');
  }
  const correct = (message, options?) =>
    phone.outbox.drafts.correctSent(message, 'Maple', options);

  test('copies its photos, keeps the reason in view, and is reviewed again', async () => {
    const message = await rejected();
    const [draft, again] = await Promise.all([
      correct(message),
      correct(message),
    ]);
    expect(again).toBe(draft);
    expect(draft.item.earlierReason).toBe('Blurred');
    await phone.outbox.publish(draft);

    const same = { familyId: familyOf('anna'), text: 'Tea', widths: [10, 11] };
    expect(await home.messages()).toMatchObject([
      { ...same, status: 'rejected' },
      { ...same, status: 'pending_review' },
    ]);
    expect((await phone.read(message.id)).replacedBy).toBe(
      draft.item.messageId,
    );
  });

  test('a second time opens the correction that is already queued', async () => {
    const message = await rejected();
    const draft = await correct(message);
    await draft.change(typing('Sharper'));
    await phone.join('none');
    await phone.outbox.publish(draft);
    await phone.restart();

    expect((await correct(message)).item.content.text).toBe('Sharper');
    expect(phone.items).toHaveLength(1);
  });

  test('after a correction from another phone is refused, and the text is kept', async () => {
    const message = await rejected();
    const draft = await correct(message);
    const { outbox } = await StaffPhone.of(home, 'bo');
    await outbox.publish(await outbox.drafts.correctSent(message, 'Maple'));
    await draft.change(typing('Mine'));

    expect(await phone.outbox.publish(draft)).toMatchObject({
      reason: 'already_replaced',
    });
    expect(phone.items).toMatchObject([{ content: { text: 'Mine' } }]);
    expect(await waitingOrLive()).toMatchObject([{ text: 'Tea' }]);
  });

  test('and leaving it unchanged leaves nothing, unless it was withdrawn for this', async () => {
    await (await correct(await rejected())).leave();
    expect(phone.items).toEqual([]);

    const { id } = await phone.post();
    const withdrawn = await phone.session.api.messages.withdraw(
      await phone.read(id),
    );
    await (await correct(withdrawn, { justWithdrawn: true })).leave();
    expect(countItems(phone.items)).toMatchObject({ unfinished: 1 });
  });
});
