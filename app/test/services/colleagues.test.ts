import {
  moveToOwnDraft,
  removeDataOf,
} from '../../src/services/account/colleagues';
import { careHome } from '../support/care-home';
import { familyOf } from '../support/cast';
import { StaffPhone } from '../support/staff-phone';

const home = careHome();

/** Bo has left a message and a draft in each of two settings. Ada, who administers Maple, has the phone on mobile data. */
async function leftByBo() {
  const phone = await StaffPhone.of(home, 'bo', 'mobile');
  await phone.post({ to: 'anna', text: 'Tulips', photos: [10] });
  await phone.write({ to: 'bert', text: 'Private thoughts' });
  await phone.post({ to: 'willow', text: 'Concert' });
  await phone.write({ to: 'wilma' });
  await phone.handTo('ada');
  return phone;
}

async function endSignIn(phone: StaffPhone) {
  await home.server.endSignIns('bo');
  await phone.sessions.wake();
}

const move = (phone: StaffPhone, id: string) =>
  phone.sessions.withColleague('bo', (bo, admin) =>
    moveToOwnDraft(bo, admin, id),
  );
const remove = (phone: StaffPhone) =>
  phone.sessions.withColleague('bo', removeDataOf);
const colleaguesOn = (phone: StaffPhone) =>
  phone.sessions.peopleView.colleagues;

test('a message that will go by itself is not shown, and cannot be moved or removed', async () => {
  const phone = await leftByBo();
  expect(colleaguesOn(phone)).toEqual([]);
  const [key] = phone.disk.keysWith('/bo/outbox/');
  await expect(move(phone, key.split('/').at(-1))).rejects.toThrow('not_found');
  await expect(remove(phone)).rejects.toThrow('not_found');
});

test('an administrator sees only the messages of their own settings, and of drafts only the count', async () => {
  const phone = await leftByBo();
  await endSignIn(phone);
  await phone.reopen();
  expect(colleaguesOn(phone)).toMatchObject([
    {
      name: 'Bo Example',
      stuck: [{ content: { text: 'Tulips' } }],
      counts: { messages: 1, drafts: 1 },
    },
  ]);

  await phone.handTo('rita');
  expect(colleaguesOn(phone)).toEqual([]);
  await expect(remove(phone)).rejects.toThrow('not_found');
});

test('a refused message moves into their own draft, and arrives once under their name', async () => {
  const phone = await leftByBo();
  await home.server.setRole('bo', 'maple', null);
  await phone.join('wifi');
  const [
    {
      stuck: [item],
    },
  ] = colleaguesOn(phone);
  const draft = await move(phone, item.id);
  expect(colleaguesOn(phone)).toMatchObject([
    { stuck: [], counts: { drafts: 1 } },
  ]);

  await phone.outbox.publish(draft);
  expect(await home.messages()).toMatchObject([
    { text: 'Concert' },
    {
      authorId: 'ada',
      familyId: familyOf('anna'),
      text: 'Tulips',
      widths: [10],
    },
  ]);
});

test('a move that cannot be stored leaves the message where it was', async () => {
  const phone = await leftByBo();
  await endSignIn(phone);
  const [
    {
      stuck: [item],
    },
  ] = colleaguesOn(phone);
  phone.disk.condition = 'full';
  await expect(move(phone, item.id)).rejects.toThrow('device_storage');
  expect([colleaguesOn(phone)[0].stuck.length, phone.items.length]).toEqual([
    1, 0,
  ]);
});

test('a kill during a move loses nothing, and never leaves a draft beside a message that will go', async () => {
  for (let halves = 0, finished = false; !finished; halves++) {
    await home.server.reset();
    const phone = await leftByBo();
    await endSignIn(phone);
    phone.steps.holdIf = label => /^(set|put|remove)/.test(label);
    void move(phone, colleaguesOn(phone)[0].stuck[0].id);
    await phone.steps.quiet();
    for (let n = 0; n < halves; n++) await phone.steps.advance();
    finished = phone.steps.held.length === 0;
    await phone.reopen();

    const left = [...phone.items, ...colleaguesOn(phone)[0].stuck];
    expect([
      'queued',
      'rejected',
      'draft_local,rejected',
      'draft_local',
    ]).toContain(left.map(item => item.status).join());
  }
});

test('removing spares other settings, and the last removal takes the person off the phone', async () => {
  const phone = await leftByBo();
  await endSignIn(phone);
  await remove(phone);
  expect(phone.person('bo').counts).toMatchObject({ queued: 1, drafts: 1 });

  await phone.handTo('wanda');
  await remove(phone);
  expect(phone.person('bo')).toBeUndefined();
  expect([
    ...phone.disk.keysWith('/bo/'),
    ...phone.disk.pathsUnder('kept/'),
  ]).toEqual([]);
});
