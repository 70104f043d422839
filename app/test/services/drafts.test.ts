import { careHome } from '../support/care-home';
import { targetFor } from '../support/cast';
import { picture } from '../support/pictures';
import { StaffPhone } from '../support/staff-phone';

const home = careHome();
let phone: StaffPhone;
beforeEach(async () => void (phone = await StaffPhone.of(home, 'bo')));

test('there is one for each user, setting and recipient, and each survives a crash', async () => {
  const recipients = ['anna', 'bert', 'maple', 'willow'];
  for (const to of recipients)
    await phone.write({ to, text: `For ${to}`, photos: [10] });
  await phone.handTo('ada');
  for (const to of recipients)
    expect(phone.draftFor(to).item).toMatchObject({ text: '', photos: [] });

  await phone.handTo('bo');
  await phone.restart();
  for (const to of recipients) {
    const { text, photos } = phone.draftFor(to).item;
    expect(text).toBe(`For ${to}`);
    expect(await phone.outbox.photoUri(photos[0].file)).not.toBeNull();
  }
  expect(await home.messages()).toEqual([]);
});

test('a draft cannot be turned to another family', async () => {
  const draft = await phone.write({ to: 'anna' });
  expect(() => draft.readdress(targetFor('bert').recipient)).toThrow('invalid');
});

test('quick typing shares saves, and the last text is the one stored', async () => {
  const draft = phone.draftFor('maple');
  const writes = jest.spyOn(phone.disk.values, 'set');
  await Promise.all(['T', 'Te', 'Tea'].map(text => draft.setText(text)));
  expect(writes).toHaveBeenCalledTimes(1);
  await phone.restart();
  expect(phone.draftFor('maple').item.text).toBe('Tea');
});

test('a double tap on Publish makes one message, and both taps hear the answer', async () => {
  const draft = await phone.write();
  const tap = () => phone.outbox.publish(draft);
  const answer = { outcome: 'delivered', status: 'pending_review' };
  expect(await Promise.all([tap(), tap()])).toEqual([answer, answer]);
  await tap();
  expect(phone.network.sent('POST /messages')).toHaveLength(1);
});

test('a published draft takes no more changes, and the next one starts empty', async () => {
  await phone.join('none');
  const draft = await phone.write({ text: 'Final' });
  await phone.outbox.publish(draft);
  await draft.setText('Too late');
  await expect(draft.addPhoto(await picture(10))).rejects.toThrow('cancelled');
  await draft.discard();

  expect(phone.items).toMatchObject([{ status: 'queued', text: 'Final' }]);
  expect(phone.disk.pathsUnder('kept/')).toEqual([]);
  expect(phone.draftFor('maple').item.text).toBe('');
});

test('reopening the composer while Publish is being stored never unpublishes the message', async () => {
  await phone.join('none');
  const first = await phone.write({ text: 'First' });
  phone.hold('set');
  void phone.outbox.publish(first);
  await phone.steps.quiet();
  void phone.draftFor('maple').discard();
  void phone.draftFor('maple').setText('Second');
  await phone.steps.letGo();

  expect(phone.items).toMatchObject([
    { status: 'draft_local', text: 'Second' },
    { status: 'queued', text: 'First' },
  ]);
});

test.each([' \n', 'a'.repeat(2001)])(
  'blank or overlong text is kept but not published (%#)',
  async text => {
    const draft = await phone.write({ text });
    await expect(phone.outbox.publish(draft)).rejects.toThrow('invalid');
    expect(phone.items).toMatchObject([{ status: 'draft_local', text }]);
  },
);

test('a seventh photo is refused, and a collage takes the place of its parts', async () => {
  const draft = await phone.write({ photos: [10, 11, 12, 13, 14, 15] });
  await expect(draft.addPhoto(await picture(16))).rejects.toThrow('invalid');
  const parts = draft.item.photos.slice(1).map(({ file }) => file);
  await draft.addPhoto({ ...(await picture(17)), isCollage: true }, parts);

  expect(draft.item.photos).toMatchObject([
    { width: 10 },
    { width: 17, isCollage: true },
  ]);
  expect(phone.disk.pathsUnder('kept/')).toHaveLength(2);
});

test.each([
  ['discarded', draft => draft.discard()],
  [
    'emptied',
    async draft => {
      await draft.setText('');
      await draft.removePhoto(draft.item.photos[0].file);
    },
  ],
])('a draft that is %s leaves nothing behind', async (_name, end) => {
  await end(await phone.write({ photos: [10] }));
  expect(phone.disk.keysWith('/outbox/')).toEqual([]);
  expect(phone.disk.pathsUnder('kept/')).toEqual([]);
});

test('a photo removed while the disk is full goes once the draft is stored again', async () => {
  const draft = await phone.write({ photos: [10] });
  phone.disk.condition = 'full';
  await draft.removePhoto(draft.item.photos[0].file);
  expect(phone.disk.pathsUnder('kept/')).toHaveLength(1);

  phone.disk.condition = 'sound';
  await draft.setText('Room again');
  expect(phone.disk.pathsUnder('kept/')).toEqual([]);
});
