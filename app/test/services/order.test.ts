import { careHome } from '../support/care-home';
import { DAY, MINUTE, SECOND } from '../support/fake-clock';
import { StaffPhone } from '../support/staff-phone';
import { typing } from '../support/typing';

const home = careHome();
let phone: StaffPhone;
beforeEach(async () => void (phone = await StaffPhone.of(home, 'ada', 'none')));

/** In the order in which the server took them. */
const arrived = () =>
  phone.network
    .sent('POST /messages')
    .filter(({ reply }) => reply?.status === 201)
    .map(({ body }) => body.text);

const failWhile = (text: string) =>
  (phone.network.mishap = ({ body }) =>
    body?.text === text ? 'server 500' : undefined);

describe('messages to one recipient', () => {
  test('go in the order they were published, whatever the clock said', async () => {
    const begunFirst = await phone.write({ to: 'bert', text: 'Three' });
    for (const text of ['One', 'Two']) {
      await phone.post({ text, photos: text === 'One' ? [10, 11] : [] });
      phone.clock.setting -= DAY;
    }
    await begunFirst.changeRecipient(null);
    await phone.outbox.publish(begunFirst);
    await phone.restart();
    await phone.join('wifi');
    expect(arrived()).toEqual(['One', 'Two', 'Three']);
  });

  test('keep their order when the first request fails once', async () => {
    await phone.post({ text: 'Concert at 3' });
    await phone.post({ text: 'Correction: concert at 4' });
    phone.network.spoilNext('POST /messages', 'server 500');
    await phone.join('wifi');
    expect(arrived()).toEqual([]);

    await phone.wait(30 * SECOND);
    expect(arrived()).toEqual(['Concert at 3', 'Correction: concert at 4']);
  });

  test('are due at once when a new one is published', async () => {
    await phone.join('wifi');
    phone.network.spoilNext('POST /messages', 'server 500');
    await phone.post({ to: 'anna', text: 'Had a fall' });
    const { outcome } = await phone.post({ to: 'anna', text: 'Is fine now' });
    expect(outcome).toBe('delivered');
    expect(arrived()).toEqual(['Had a fall', 'Is fine now']);
  });

  test('let a new one that must still wait say so at once, and be sent first', async () => {
    await phone.join('wifi');
    failWhile('Stuck');
    await phone.post({ text: 'Stuck' });
    const { id, outcome } = await phone.post({ text: 'Urgent' });
    expect(outcome).toBe('held_back');

    await phone.outbox.sendFirst(id);
    expect(arrived()).toEqual(['Urgent']);
  });

  test('let a new one pass six photos that are on their way, if its author asks', async () => {
    await phone.post({ text: 'Album', photos: [10, 11, 12, 13, 14, 15] });
    phone.hold('POST /media');
    await phone.join('wifi');
    const draft = await phone.write({ text: 'Urgent' });
    const told = phone.outbox.publish(draft);
    await phone.steps.quiet();
    await phone.wait(1.5 * SECOND);
    expect(await told).toEqual({ outcome: 'held_back' });

    void phone.outbox.sendFirst(draft.item.id);
    await phone.steps.quiet();
    expect(arrived()).toEqual(['Urgent']);
    await phone.steps.letGo();
    expect(arrived()).toEqual(['Urgent', 'Album']);
    expect(phone.network.sent('POST /media')).toHaveLength(6);
  });

  test('are not held back by one that is refused', async () => {
    await phone.post({ text: 'Refused' });
    await phone.post({ text: 'Next' });
    phone.network.spoilNext('POST /messages', 'unknown refusal');
    await phone.join('wifi');
    expect(arrived()).toEqual(['Next']);
  });

  test('wait for one that is being edited, which keeps its place', async () => {
    const { id } = await phone.post({ text: 'Concert at 3' });
    await phone.post({ text: 'Bring a chair' });
    const draft = await phone.outbox.drafts.edit(id);
    await phone.join('wifi');
    await draft.change(typing('Concert at 4'));
    await phone.wait(10 * MINUTE);
    expect(arrived()).toEqual([]);

    await phone.outbox.publish(draft);
    await phone.steps.quiet();
    expect(arrived()).toEqual(['Concert at 4', 'Bring a chair']);
  });

  test('do not wait for an edit that was left unfinished', async () => {
    const { id } = await phone.post({ text: 'Concert at 3' });
    await phone.post({ text: 'Bring a chair' });
    const draft = await phone.outbox.drafts.edit(id);
    await phone.join('wifi');
    await draft.change(typing('Concert at'));
    await draft.leave();
    await phone.steps.quiet();
    expect(arrived()).toEqual(['Bring a chair']);
  });
});

test('a failing message holds back none to another family, to all, or in another setting', async () => {
  phone = await StaffPhone.of(home, 'bo', 'none');
  for (const to of ['maple', 'anna', 'bert', 'willow'])
    await phone.post({ to, text: to });
  failWhile('maple');
  await phone.join('wifi');
  expect(arrived().sort()).toEqual(['anna', 'bert', 'willow']);
});

describe('behind uploads that hang', () => {
  /** Queues a photo for each, and lets the first `hung` uploads hang. */
  async function hang(hung: number, recipients: string[]) {
    for (const to of recipients)
      await phone.post({ to, text: to, photos: [10] });
    let uploads = 0;
    phone.steps.holdIf = label => label === 'POST /media' && uploads++ < hung;
    await phone.join('wifi');
  }

  test('a text and a photo to other recipients pass', async () => {
    await hang(2, ['anna', 'anna', 'anna', 'bert']);
    const { outcome } = await phone.post({ text: 'Text' });
    expect(outcome).toBe('delivered');
    expect(arrived()).toEqual(['bert', 'Text']);
  });

  test('Retry sends a message for which there was no room', async () => {
    phone = await StaffPhone.of(home, 'bo', 'none');
    await hang(3, ['anna', 'bert', 'maple', 'willow']);
    expect(arrived()).toEqual([]);
    void phone.outbox.retry(phone.items[3].id);
    await phone.steps.quiet();
    expect(arrived()).toEqual(['willow']);
  });

  test('Retry starts over an upload that has stalled, but not one that moves', async () => {
    await hang(1, ['anna']);
    const retry = () => {
      void phone.outbox.retry(phone.items[0].id);
      return phone.steps.quiet();
    };
    await phone.wait(15 * SECOND);
    phone.network.sent('POST /media')[0].report(0.1);
    await phone.wait(15 * SECOND);
    await retry();
    expect(phone.network.sent('POST /media')).toHaveLength(1);

    phone.hold('GET /health');
    await phone.wait(10 * SECOND);
    await retry();
    await phone.steps.letGo();
    expect(phone.network.sent('POST /media')[0].signal.aborted).toBe(true);
    expect(arrived()).toEqual(['anna']);
  });
});

test('a slow upload shows its progress, and arrives at the first try', async () => {
  const { id } = await phone.post({ photos: [10, 11] });
  phone.hold('POST /media');
  await phone.join('wifi');
  await phone.steps.advance();
  await phone.steps.advance();
  for (let tenth = 1; tenth <= 5; tenth++) {
    await phone.wait(24 * SECOND);
    phone.network.sent('POST /media')[1].report(tenth / 10);
  }
  expect(phone.outbox.view().tries.get(id).upload).toEqual({
    photo: 2,
    photos: 2,
    fraction: 0.75,
  });

  await phone.steps.letGo();
  expect(await home.messages()).toMatchObject([{ widths: [10, 11] }]);
  expect(phone.network.sent('POST /media')).toHaveLength(2);
});

test('the next photo is uploaded while a message waits for its answer', async () => {
  for (const text of ['One', 'Two', 'Three'])
    await phone.post({ text, photos: [10] });
  phone.hold('POST /messages');
  await phone.join('wifi');
  expect(phone.network.sent('POST /media')).toHaveLength(3);
  expect(phone.network.sent('POST /messages')).toHaveLength(1);
});
