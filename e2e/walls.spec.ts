import { expect, STAFF, test } from './support/test';

async function scrollTo(phone, text: string, step = 1500) {
  await phone.page.mouse.move(200, 500);
  await expect(async () => {
    await phone.page.mouse.wheel(0, step);
    await expect(phone.card(text)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50], timeout: 30_000 });
}

/** The community wall, open at the newest of this many posts. */
async function openWall(home, phoneOf, posts: number) {
  const api = await home.api(STAFF.admin);
  for (let number = 1; number <= posts; number++)
    await api.send({ text: `Post ${number}.` });
  const phone = await phoneOf(STAFF.regular);
  // As on a busy device, which is never idle.
  await phone.context.addInitScript('window.requestIdleCallback = () => 1');
  await phone.page.clock.install();
  await phone.page.reload();
  await phone.go('Community wall');
  await expect(phone.card(`Post ${posts}.`)).toBeInViewport();
  return phone;
}

test('a wall pages to its end, and holds only the posts near the screen', async ({
  home,
  phoneOf,
}) => {
  const phone = await openWall(home, phoneOf, 65);
  await expect(phone.button('More actions')).toHaveCount(0);

  await scrollTo(phone, 'Post 1.');
  expect(await phone.card().count()).toBeLessThan(45);
});

test('reaching the end while the wall is being refreshed still loads the next page', async ({
  home,
  phoneOf,
}) => {
  const phone = await openWall(home, phoneOf, 25);

  const release = await phone.holdBack('**/walls/community');
  await phone.tap('Refresh');
  await scrollTo(phone, 'Post 6.');
  release();
  await scrollTo(phone, 'Post 1.');
});

test('a wall goes on by itself after a page has failed', async ({
  home,
  phoneOf,
}) => {
  const phone = await openWall(home, phoneOf, 25);
  // An error of the server's own, after which the app still counts as online.
  await phone.route(
    /walls\/community\?before/,
    async route =>
      route.fulfill({
        response: await route.fetch(),
        status: 500,
        json: { code: 'internal', message: 'A fault' },
      }),
    { times: 1 },
  );
  await scrollTo(phone, 'Post 6.');
  await expect(phone.text('The server had a problem.').last()).toBeVisible();
  await phone.page.clock.fastForward(31_000);
  await scrollTo(phone, 'Post 1.');
});

test('Refresh keeps the loaded pages while offline, and starts again from the first online', async ({
  home,
  phoneOf,
}) => {
  const phone = await openWall(home, phoneOf, 45);
  await scrollTo(phone, 'Post 1.');
  await scrollTo(phone, 'Post 45.', -1500);
  await phone.setNetwork('none');
  await phone.tap('Refresh');
  await expect(phone.text(/cannot be reached/)).toBeVisible();
  await scrollTo(phone, 'Post 1.');

  await scrollTo(phone, 'Post 45.', -1500);
  const lastPage = phone.page.waitForResponse(
    async response =>
      response.url().includes('/walls/') &&
      (await response.text()).includes('Post 1.'),
  );
  await phone.setNetwork('wifi');
  await lastPage;
  await phone.tap('Refresh');
  await expect(phone.button('Show more')).toBeAttached();
});

test('offline, a wall shows its last page with photos and says how old it is', async ({
  home,
  phoneOf,
}) => {
  const api = await home.api(STAFF.admin);
  await api.send({ text: 'From this morning', media: [await api.upload()] });
  const phone = await phoneOf(STAFF.admin);
  await phone.go('Community wall');
  await expect(
    phone.card().getByRole('img', { name: 'Photo 1' }),
  ).toBeAttached();
  await phone.installed();
  await phone.setNetwork('none');
  await phone.reopen();

  await phone.go('Community wall');
  await expect(
    phone.card('From this morning').getByRole('img', { name: 'Photo 1' }),
  ).toBeAttached();
  await expect(phone.text('Last updated')).toBeVisible();
  await phone.tap('More actions');
  await expect(phone.text('Connect to moderate')).toBeVisible();
  await expect(phone.button('Remove')).toBeDisabled();

  await phone.back();
  await phone.go('Residents', 'Anna Sample', 'Family wall');
  await expect(phone.text('This could not be loaded')).toBeVisible();
  await phone.setNetwork('wifi');
  await expect(phone.text('No messages yet')).toBeVisible();
});
