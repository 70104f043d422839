import type { Phone } from './support/phone';
import { coloursAt, newestWallPhotos, plainPhotos } from './support/photos';
import { expect, STAFF, test } from './support/test';

/** Points on a cover that lies in the middle of the top left quarter: its heart, a petal and its rim. */
const ON_COVER = [
  [0.25, 0.25],
  [0.25, 0.3],
  [0.32, 0.25],
];

/** Puts a cover on the bottom right quarter, and drags it to the top left one. */
async function coverFirstPhoto(phone: Phone) {
  await phone.tap('Photo 1');
  await phone.tap('Cover');
  const photo = phone.page.getByTestId('cover-photo');
  await photo.click({ trial: true });
  const { x, y, width, height } = await photo.boundingBox();
  const at = (share: number) =>
    [x + width * share, y + height * share] as const;
  const { mouse } = phone.page;
  await mouse.click(...at(0.75));
  await expect(phone.button('Larger')).toBeEnabled();
  await mouse.down();
  await mouse.move(...at(0.25), { steps: 10 });
  await mouse.up();
  await phone.tap('Done');
}

async function expectCovered(jpeg: Buffer) {
  expect(await coloursAt(jpeg, ON_COVER)).not.toContain('red');
  expect(await coloursAt(jpeg, [[0.75, 0.75]])).toEqual(['red']);
}

test('a cover goes into the pixels, outlasts a crash, and the uncovered photo is never uploaded', async ({
  home,
  phoneOf,
}) => {
  const phone = await phoneOf(STAFF.admin);
  await phone.write('All of us', { photos: await plainPhotos('red') });
  await coverFirstPhoto(phone);
  await phone.page.waitForFunction(() =>
    Object.values(localStorage).some(value => value.includes('"covers"')),
  );
  await phone.reopen();
  let uploads = 0;
  phone.page.on('request', request => {
    if (request.url().endsWith('/media')) uploads++;
  });
  await phone.go('Message to all');
  await phone.sendButton.click();
  await expect(phone.toast).toHaveText(/Published/);

  const [photo] = await newestWallPhotos(await home.api(STAFF.admin));
  expect(photo).toMatchObject({ width: 800, height: 600 });
  await expectCovered(photo.jpeg);
  expect(uploads).toBe(1);
});

test('an administrator covers a face in a waiting message, and its author can no longer fetch the uncovered photo', async ({
  home,
  phoneOf,
}) => {
  const author = await home.api(STAFF.regular);
  const uncovered = await author.upload((await plainPhotos('red'))[0].buffer);
  await author.send({ media: [uncovered] });
  const phone = await phoneOf(STAFF.admin);
  await phone.openPending('Pending review');
  await phone.tap('Edit');
  await coverFirstPhoto(phone);
  await phone.tap('Save changes');
  await expect(phone.toast).toHaveText(/Changes saved/);

  const [{ media }] = await author.readAll('/messages?view=mine');
  await expectCovered((await author.get(`/media/${media[0].path}`)).body);
  expect((await author.get(`/media/${uncovered.path}`)).status).toBe(404);
});
