// What a browser does differently from a phone: its Back button, its keyboard and its text.
import { expect, STAFF, test } from './support/test';

test('Back closes only the photo or the question that is open', async ({
  home,
  phoneOf,
}) => {
  const admin = await home.api(STAFF.admin);
  await admin.send({ text: 'Garden party', media: [await admin.upload()] });
  const phone = await phoneOf(STAFF.admin);
  const back = async () => {
    const entry = await phone.page.evaluate(() => history.state.id);
    await expect(phone.dialog).toBeVisible();
    await phone.page.goBack();
    await expect(phone.dialog).toHaveCount(0);
    await phone.page.waitForFunction(id => history.state.id === id, entry);
  };

  await phone.go('Community wall');
  await phone.tap('Photo 1');
  await back();
  await expect(phone.card('Garden party')).toBeVisible();
  await phone.page.goBack();

  await phone.write('Half written');
  await phone.tap('Discard draft');
  await back();
  await expect(phone.field('Message')).toHaveValue('Half written');
  await phone.page.goBack();
  await expect(phone.entry('Message to all, Draft')).toBeVisible();
});

test('each paragraph runs and aligns its own way', async ({
  home,
  phoneOf,
}) => {
  await (
    await home.api(STAFF.admin)
  ).send({ text: 'صباح الخير\nGood morning!' });
  const phone = await phoneOf(STAFF.regular);
  await phone.go('Community wall');
  const gapAtLeft = (text: string) =>
    phone.text(text).evaluate(element => {
      const range = new Range();
      range.selectNodeContents(element);
      return (
        range.getBoundingClientRect().left -
        element.getBoundingClientRect().left
      );
    });
  expect(await gapAtLeft('صباح الخير')).toBeGreaterThan(150);
  expect(await gapAtLeft('Good morning!')).toBe(0);
  await expect(phone.text('Good morning!')).toHaveCSS('direction', 'ltr');
});

test('the button stays above a keyboard that covers the page, as in Safari', async ({
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.admin);
  await phone.write('Typing');
  await phone.page.evaluate(() => {
    Object.defineProperty(visualViewport, 'height', { value: 450 });
    visualViewport.dispatchEvent(new Event('resize'));
  });
  const { y, height } = await phone.sendButton.boundingBox();
  expect(y + height).toBeLessThanOrEqual(450);
});

test('a double tap chooses no resident', async ({ phoneOf }) => {
  const phone = await phoneOf(STAFF.regular);
  await phone.installed();
  const { x, y, width, height } = await phone
    .entry('Personal message')
    .boundingBox();
  await phone.useFingers();
  // One command, so that a slow machine cannot stretch the gap.
  await phone.page.mouse.dblclick(x + width / 2, y + height / 2, { delay: 60 });
  await expect(phone.field('Search residents')).toBeVisible();
  await expect(phone.field('Message')).toHaveCount(0);
});
