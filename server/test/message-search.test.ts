import { eraseMessages } from '../src/messages/erase-messages';
import { messageRow, RESIDENTS } from './support/fixtures';
import { homeForEachTest, idsOf, invalid, refused } from './support/suite';

const home = homeForEachTest();
const search = (q: string) =>
  `/messages?view=handled&q=${encodeURIComponent(q)}`;
const found = async (q: string) => idsOf(await home.admin.readAll(search(q)));

test('Handled is searched by words of the text, the author and the resident', async () => {
  const rows = {
    cake: messageRow({ text: 'Äpfel für den GEBURTSTAGSKUCHEN, 100%' }),
    choir: messageRow({
      text: 'The choir sang at the café. Καλημέρα',
      authorName: 'Siobhán O’Brien',
      familyId: RESIDENTS.anna.familyId,
      status: 'rejected',
    }),
    waiting: messageRow({ text: 'choir', status: 'pending_review' }),
    elsewhere: messageRow({ text: 'choir', settingId: 'willow' }),
  };
  await home.standIn.addMessages(Object.values(rows));
  await home.standIn.changeResident('anna', {
    lastName: 'Müller',
    knownAs: 'Nan',
  });
  const queries = {
    cake: ['apfel', 'AEPFEL', 'äpfel', 'kuchen', 'ada fur', '100%'],
    choir: [
      'choir',
      'CAFE',
      'καλημερα',
      'obrien',
      'siobhan sang',
      'mueller',
      'Muller choir',
      'nan',
    ],
    nothing: [
      'zebra',
      'choir kuchen',
      'anna kuchen',
      'bert',
      'wilma',
      '%',
      "'; --",
      '🎂',
    ],
  };
  for (const [name, list] of Object.entries(queries))
    for (const q of list)
      expect([q, await found(q)]).toEqual([
        q,
        name in rows ? [rows[name].id] : [],
      ]);
  expect(await found(' ')).toHaveLength(2);
});

test('its results come in pages, latest first', async () => {
  const rows = Array.from({ length: 90 }, (_, day) =>
    messageRow({
      text: day % 2 ? 'Bingo' : 'Quiz',
      publishedAt: new Date(Date.UTC(2020, 0, 1 + day)).toISOString(),
    }),
  );
  await home.standIn.addMessages(rows);
  expect(await found('bingo')).toEqual(
    idsOf(rows.filter(row => row.text === 'Bingo')).reverse(),
  );
});

test('what an edit or an erasure took out is neither found nor kept for searching', async () => {
  const { database } = home.standIn;
  const stored = () =>
    database.read.selectFrom('messages').select('searchText').execute();
  const { id } = await home.admin.send({ text: 'Diagnosis' });
  expect(await found('diagnosis')).toEqual([id]);
  await home.admin.edit(id, { text: 'Picnic' });
  expect([await found('diagnosis'), await found('picnic ada')]).toEqual([
    [],
    [id],
  ]);
  expect(await stored()).toEqual([{ searchText: 'picnic ada example' }]);
  await database.write(tx => eraseMessages(tx, [id]));
  expect(await found('picnic')).toEqual([]);
  expect(await stored()).toEqual([{ searchText: '' }]);
});

test('only administrators search, with at most 200 characters', async () => {
  expect(await home.regular.get(search('tea'))).toMatchObject(
    refused('forbidden'),
  );
  for (const q of ['a'.repeat(201), '\0'])
    expect(await home.admin.get(search(q))).toMatchObject(invalid('q'));
});
