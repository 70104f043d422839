import type { Phone } from './support/phone';
import { expect, STAFF, test } from './support/test';

const lines = (title: string, count: number) =>
  [title, ...Array(count).fill('More words.')].join('\n');

/** Opens the queue in a browser that, like a phone, does not correct its own scroll position. */
async function openQueue(phone: Phone) {
  await phone.page.clock.install();
  await phone.page.reload();
  await phone.page.addStyleTag({ content: '* { overflow-anchor: none }' });
  await phone.openPending('Pending review');
}

const nextPoll = (phone: Phone) => phone.page.clock.fastForward(31_000);

const places = (phone: Phone) =>
  phone.card().evaluateAll(cards =>
    cards.map(card => {
      const { top, height } = card.getBoundingClientRect();
      return [Math.round(top), Math.round(height)];
    }),
  );

test('cards that others handle or edit keep their places and say who did what, while the badge follows', async ({
  home,
  phoneOf,
}) => {
  const author = await home.api(STAFF.regular);
  const colleague = await home.api(STAFF.secondAdmin);
  const ids = [];
  for (const text of ['First', 'Second', 'Third', 'Fourth'])
    ids.push((await author.send({ text })).id);
  const phone = await phoneOf(STAFF.admin);
  await openQueue(phone);
  await expect(phone.card()).toHaveCount(4);
  const before = await places(phone);

  await colleague.approve(ids[0]);
  await author.withdraw(ids[1]);
  await colleague.edit(ids[2], { text: lines('Rewritten', 5) });
  await author.send({ text: 'Fifth' });
  await nextPoll(phone);
  await expect(phone.card()).toHaveText([
    /First.*Approved by Ben Example.*Remove$/,
    /Second.*Withdrawn by Rita Example$/,
    /Third.*Edited by Ben Example.*Show changes$/,
    /Fourth.*Approve$/,
    /Fifth/,
  ]);
  await expect(phone.tab('Pending review')).toHaveAccessibleName(/, 3$/);
  expect((await places(phone)).slice(0, 4)).toEqual(before);

  await phone.setNetwork('none');
  await expect(phone.text('Connect to moderate')).toBeVisible();
  expect((await places(phone)).slice(0, 4)).toEqual(before);
  await phone.setNetwork('wifi');

  await phone.tap('Show changes');
  await expect(phone.button('Approve', phone.card('Rewritten'))).toBeEnabled();
  await author.send({ text: 'Sixth' });
  await phone.tap('Refresh');
  await expect(phone.card().first()).toContainText('Rewritten');
  await expect(phone.tab('Pending review')).toHaveAccessibleName(/, 4$/);
});

test('the device’s copy of the queue keeps still too when the server is slow to answer', async ({
  home,
  phoneOf,
}) => {
  const author = await home.api(STAFF.regular);
  const { id } = await author.send({ text: 'First' });
  await author.send({ text: 'Second' });
  const phone = await phoneOf(STAFF.admin);
  await openQueue(phone);
  await expect(phone.card()).toHaveCount(2);
  await phone.back();

  await (await home.api(STAFF.secondAdmin)).reject(id);
  const release = await phone.holdBack('**/messages?view=review*');
  await phone.go('Pending');
  await expect(phone.card()).toHaveCount(2);
  await phone.page.clock.runFor(2000);
  release();
  await expect(phone.card()).toHaveText([/Rejected by Ben Example/, /Second/]);
});

test('after each verdict the next card begins at the top, and the toast covers no button', async ({
  home,
  phoneOf,
}) => {
  const author = await home.api(STAFF.regular);
  const lengths = [0, 50, 45, 0, 60, 1, 0];
  for (const [index, length] of lengths.entries())
    await author.send({ text: lines(`Note ${index}.`, length) });
  const phone = await phoneOf(STAFF.admin);
  await openQueue(phone);

  // The first is left waiting, so the list stays scrolled.
  for (let index = 1; index < lengths.length - 1; index++) {
    await phone.tap('Approve', phone.card(`Note ${index}.`));
    await expect(phone.card(`Note ${index}.`)).toHaveCount(0);
    const gap = await phone
      .card(`Note ${index + 1}.`)
      .evaluate(
        card =>
          card.getBoundingClientRect().top -
          card.closest('[tabindex="0"]').getBoundingClientRect().top,
      );
    expect(gap).toBeCloseTo(10, -1);

    const toast = await phone.toast.boundingBox();
    const list = await phone.page
      .locator('div[tabindex="0"]:has(article)')
      .boundingBox();
    const tabs = await phone.page.getByRole('tablist').boundingBox();
    expect(toast.y).toBeGreaterThanOrEqual(list.y + list.height);
    expect(toast.y + toast.height).toBeLessThanOrEqual(tabs.y);
  }
});

test('a reader who scrolls on while an approval is under way stays where they are', async ({
  home,
  phoneOf,
}) => {
  const author = await home.api(STAFF.regular);
  for (let number = 1; number <= 8; number++)
    await author.send({ text: lines(`Note ${number}.`, 6) });
  const phone = await phoneOf(STAFF.admin);
  await openQueue(phone);
  const release = await phone.holdBack('**/approve');
  await phone.tap('Approve', phone.card('Note 1.'));

  const reading = phone.card('Note 4.');
  await reading.evaluate(card => card.scrollIntoView());
  const { y } = await reading.boundingBox();
  release();
  await expect(phone.card('Note 1.')).toHaveCount(0);
  expect((await reading.boundingBox()).y).toBeCloseTo(y, -1);
});

test('a finger’s tap counts once the card has been there a moment, also straight after scrolling, and a key at once', async ({
  home,
  phoneOf,
}) => {
  const author = await home.api(STAFF.regular);
  for (const text of [lines('Read', 50), 'By key', 'Unread'])
    await author.send({ text });
  const published = async () =>
    (await author.readAll('/walls/community')).map(
      ({ text }) => text.split('\n')[0],
    );
  const phone = await phoneOf(STAFF.admin, { hasTouch: true });
  await openQueue(phone);
  await phone.useFingers();
  await expect(phone.card('More words')).toBeVisible();

  // From here on time passes only where the test says so.
  const { clock } = phone.page;
  await clock.pauseAt((await phone.page.evaluate(() => Date.now())) + 5000);
  const untilGone = (text: string) =>
    expect(async () => {
      await clock.runFor(1);
      await expect(phone.card(text)).toHaveCount(0, { timeout: 100 });
    }).toPass({ intervals: [100], timeout: 20_000 });
  await clock.runFor(800);
  await phone.button('Approve').first().tap();
  await untilGone('More words');

  await clock.runFor(200);
  await phone.button('Approve', phone.card('Unread')).tap();
  await phone.button('Approve', phone.card('Unread')).click();
  await phone.button('Approve', phone.card('By key')).press('Enter');
  await untilGone('By key');
  expect(await published()).toEqual(['By key', 'Read']);
});
