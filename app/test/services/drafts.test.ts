import { withoutPhoto, withPhoto } from '../../src/services/outbox/content';
import { countItems } from '../../src/services/outbox/counts';
import { careHome } from '../support/care-home';
import { familyOf, targetFor } from '../support/cast';
import { SECOND } from '../support/fake-clock';
import { attach, picture } from '../support/pictures';
import { StaffPhone } from '../support/staff-phone';
import { typing } from '../support/typing';

const home = careHome();
let phone: StaffPhone;
beforeEach(async () => void (phone = await StaffPhone.of(home, 'bo')));

test('there is one for each user, setting and recipient, and each survives a crash', async () => {
  const recipients = ['anna', 'bert', 'maple', 'willow'];
  for (const to of recipients)
    await phone.write({ to, text: `For ${to}`, photos: [10] });
  await phone.handTo('ada');
  for (const to of recipients)
    expect(phone.draftFor(to).item.content).toMatchObject({
      text: '',
      photos: [],
    });

  await phone.handTo('bo');
  await phone.restart();
  for (const to of recipients) {
    const { text, photos } = phone.draftFor(to).item.content;
    expect(text).toBe(`For ${to}`);
    expect(await phone.outbox.photoUri(photos[0].file)).not.toBeNull();
  }
  expect(await home.messages()).toEqual([]);
});

describe('changing the recipient', () => {
  const recipient = (to: string) => targetFor(to).recipient;

  test.each([
    ['anna', 'bert'],
    ['anna', 'maple'],
    ['maple', 'anna'],
  ])(
    'from %s to %s takes text and photos along, and leaves nothing',
    async (from, to) => {
      const draft = await phone.write({ to: from, text: 'Tea', photos: [10] });
      await draft.changeRecipient(recipient(to));
      await phone.restart();
      expect(phone.draftFor(from).item.content.text).toBe('');

      await phone.outbox.publish(phone.draftFor(to));
      expect(await home.messages()).toMatchObject([
        {
          familyId: recipient(to)?.familyId ?? null,
          text: 'Tea',
          widths: [10],
        },
      ]);
    },
  );

  test('to one that has a draft keeps both, and each leads to the other', async () => {
    const moved = await phone.write({ to: 'anna', text: 'Moved' });
    await phone.write({ to: 'bert', text: 'There before' });
    await phone.wait(SECOND);
    await moved.changeRecipient(recipient('bert'));
    await phone.restart();

    const { drafts } = phone.outbox;
    const other = drafts.nextBeside(phone.draftFor('bert'));
    expect(other.content.text).toBe('There before');
    expect(drafts.nextBeside(drafts.get(other.id)).id).toBe(moved.item.id);
    await phone.outbox.publish(phone.draftFor('bert'));
    expect(await home.texts()).toEqual(['Moved']);
    expect(drafts.nextBeside(phone.draftFor('bert'))).toBeUndefined();
    expect(phone.draftFor('bert').item.content.text).toBe('There before');
  });
});

describe('a copy for another family', () => {
  async function copyForBert() {
    const { id } = await phone.post({
      to: 'anna',
      text: 'Concert',
      photos: [10, 11],
    });
    const message = await phone.read(id);
    return () => phone.outbox.drafts.copyTo(message, targetFor('bert'));
  }

  test('is one draft after two taps, and goes as a message of its own', async () => {
    const copy = await copyForBert();
    await phone.write({ to: 'bert', text: 'Another matter' });
    const [draft, again] = await Promise.all([copy(), copy()]);
    expect(again).toBe(draft);
    await phone.outbox.publish(draft);

    const same = {
      status: 'pending_review',
      text: 'Concert',
      widths: [10, 11],
    };
    expect(await home.messages()).toMatchObject([
      { ...same, familyId: familyOf('anna') },
      { ...same, familyId: familyOf('bert') },
    ]);
    expect(phone.draftFor('bert').item.content.text).toBe('Another matter');
  });

  test('goes again if it is left untouched, and stays if it was adapted', async () => {
    const copy = await copyForBert();
    await (await copy()).leave();
    expect(phone.items).toEqual([]);
    expect(phone.disk.pathsUnder('kept/')).toEqual([]);

    const adapted = await copy();
    await adapted.change(typing('Bert sang along'));
    await adapted.leave();
    expect(countItems(phone.items)).toMatchObject({
      drafts: 1,
      unfinished: 0,
      queued: 0,
    });
  });

  test('is found again after a crash, and says whom it was about', async () => {
    const copy = await copyForBert();
    await (await copy()).change(typing('Bert sang along'));
    await phone.write({ to: 'maple' });
    await phone.restart();
    const [{ id }] = await home.messages();
    const message = await phone.read(id);
    const begunFor = to =>
      phone.outbox.drafts.copyBegunFor(message, targetFor(to));
    expect(begunFor('bert').item).toMatchObject({
      content: { text: 'Bert sang along' },
      copyOf: { id, about: expect.stringContaining('Anna') },
    });
    expect(begunFor('maple')).toBeUndefined();
  });

  test('is not made without all its photos', async () => {
    const copy = await copyForBert();
    const put = phone.disk.files.set.bind(phone.disk.files);
    jest.spyOn(phone.disk.files, 'set').mockImplementation((...file) => {
      phone.disk.condition = 'full';
      return put(...file);
    });
    await expect(copy()).rejects.toThrow('device_storage');
    expect(phone.items).toEqual([]);
    expect(phone.disk.pathsUnder('kept/')).toEqual([]);
  });
});

test('quick typing shares saves, and the last text is the one stored', async () => {
  const draft = phone.draftFor('maple');
  const writes = jest.spyOn(phone.disk.values, 'set');
  await Promise.all(['T', 'Te', 'Tea'].map(text => draft.change(typing(text))));
  expect(writes).toHaveBeenCalledTimes(1);
  await phone.restart();
  expect(phone.draftFor('maple').item.content.text).toBe('Tea');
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
  await draft.change(typing('Too late'));
  await expect(attach(draft, await picture(10))).rejects.toThrow('cancelled');
  await draft.discard();

  expect(phone.items).toMatchObject([
    { status: 'queued', content: { text: 'Final' } },
  ]);
  expect(phone.disk.pathsUnder('kept/')).toEqual([]);
  expect(phone.draftFor('maple').item.content.text).toBe('');
});

test('reopening the composer while Publish is being stored never unpublishes the message', async () => {
  await phone.join('none');
  const first = await phone.write({ text: 'First' });
  phone.hold('set');
  void phone.outbox.publish(first);
  await phone.steps.quiet();
  void phone.draftFor('maple').discard();
  void phone.draftFor('maple').change(typing('Second'));
  await phone.steps.letGo();

  expect(phone.items).toMatchObject([
    { status: 'draft_local', content: { text: 'Second' } },
    { status: 'queued', content: { text: 'First' } },
  ]);
});

test('overlong text is kept but not published', async () => {
  const text = 'a'.repeat(2001);
  const draft = await phone.write({ text });
  await expect(phone.outbox.publish(draft)).rejects.toThrow('invalid');
  expect(phone.items).toMatchObject([
    { status: 'draft_local', content: { text } },
  ]);
});

const removePhoto = draft =>
  draft.change(content => withoutPhoto(content, content.photos[0].file));

test.each([
  ['discarded', draft => draft.discard()],
  [
    'left with blank text',
    async draft => {
      await draft.change(typing(' \n\u200b'));
      await removePhoto(draft);
      await draft.leave();
    },
  ],
])('a draft that is %s leaves nothing behind', async (_name, end) => {
  await end(await phone.write({ photos: [10] }));
  expect(phone.disk.keysWith('/outbox/')).toEqual([]);
  expect(phone.disk.pathsUnder('kept/')).toEqual([]);
});

test('a removed photo can be put back while the composer is open', async () => {
  const draft = await phone.write({ photos: [10] });
  const [photo] = draft.item.content.photos;
  await removePhoto(draft);
  await draft.change(content => withPhoto(content, photo));
  await phone.outbox.publish(draft);
  expect(await home.messages()).toMatchObject([{ widths: [10] }]);
});

test('a photo removed while the disk is full goes once the draft is stored again', async () => {
  const draft = await phone.write({ photos: [10] });
  phone.disk.condition = 'full';
  await removePhoto(draft);
  await draft.leave();
  expect(phone.disk.pathsUnder('kept/')).toHaveLength(1);

  phone.disk.condition = 'sound';
  await draft.change(typing('Room again'));
  expect(phone.disk.pathsUnder('kept/')).toEqual([]);
});
