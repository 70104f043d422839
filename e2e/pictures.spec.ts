import type { Phone } from './support/phone';
import { canvas } from './support/photos';
import { expect, STAFF, test } from './support/test';

const DENSE_SCREEN = { deviceScaleFactor: 3 };

async function postWith(api, text: string, ...shapes: number[][]) {
  const media = [];
  for (const [index, [width, height]] of shapes.entries())
    media.push(
      await api.upload(
        await canvas('red', width - index, height)
          .jpeg()
          .toBuffer(),
      ),
    );
  await api.send({ text, media });
}

/** For each picture of a card: how many times its pixels it is drawn at, and its frame's shape. */
const pictures = (phone: Phone, text: string) =>
  phone
    .card(text)
    .locator('img')
    .evaluateAll(images =>
      images.map(({ naturalWidth, naturalHeight, parentElement }) => {
        const { width, height } = parentElement.getBoundingClientRect();
        const stretch =
          devicePixelRatio *
          Math.max(width / naturalWidth, height / naturalHeight);
        return {
          isSharp: stretch < 1.301,
          pixels: Math.max(naturalWidth, naturalHeight),
          shape: width / height,
        };
      }),
    );

test('on a 3× screen each picture loads the smallest sharp size, and a single one keeps its shape', async ({
  home,
  phoneOf,
}) => {
  const admin = await home.api(STAFF.admin);
  await postWith(admin, 'Small', [400, 300]);
  await postWith(admin, 'Three', [2048, 1536], [1536, 2048], [2048, 500]);
  await postWith(admin, 'Upright', [1536, 2048]);
  const phone = await phoneOf(STAFF.regular, DENSE_SCREEN);
  const sendSharpOnes = await phone.holdBack('**/media/*size=medium');
  await phone.go('Community wall');
  await expect
    .poll(() => pictures(phone, 'Upright'))
    .toMatchObject([{ pixels: 512 }]);

  sendSharpOnes();
  await expect
    .poll(() => pictures(phone, 'Upright'))
    .toEqual([{ isSharp: true, pixels: 1200, shape: expect.closeTo(0.75) }]);
  await expect
    .poll(() => pictures(phone, 'Three'))
    .toMatchObject([512, 512, 1200].map(pixels => ({ isSharp: true, pixels })));
  await expect
    .poll(() => pictures(phone, 'Small'))
    .toMatchObject([{ isSharp: true }]);
});

test('offline, the whole first page has its thumbnails, and the viewer says that it shows a small copy', async ({
  home,
  phoneOf,
}) => {
  const admin = await home.api(STAFF.admin);
  for (let post = 0; post < 16; post++)
    await postWith(admin, `Post ${post}.`, [1600 - post, 1200]);
  const phone = await phoneOf(STAFF.regular);
  await phone.installed();
  const thumbnails = new Set();
  phone.page.on(
    'requestfinished',
    request =>
      request.url().endsWith('size=thumb') && thumbnails.add(request.url()),
  );
  await phone.go('Community wall');
  await expect.poll(() => thumbnails.size).toBe(16);
  await phone.back();
  await phone.setNetwork('none');
  await phone.reopen();

  await phone.go('Community wall');
  const last = phone.card('Post 0.');
  await expect(async () => {
    await phone.card().last().scrollIntoViewIfNeeded();
    await expect(last.locator('img')).toHaveCount(1, { timeout: 500 });
  }).toPass();
  await phone.tap('Photo 1', last);
  await expect(phone.dialog.locator('img')).toHaveCount(1);
  await expect(phone.dialog.getByRole('alert')).toContainText(
    'This is a small copy',
  );
});
