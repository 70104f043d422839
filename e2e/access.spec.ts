import AxeBuilder from '@axe-core/playwright';
import { de, en, type Strings } from '../app/src/i18n/strings';
import type { Home } from './support/home';
import type { Phone } from './support/phone';
import { plainPhotos } from './support/photos';
import { expect, PASSWORD, RESIDENTS, STAFF, test } from './support/test';

/** Works through every screen as an administrator, calling `look` on each. */
async function tour(
  phone: Phone,
  home: Home,
  words: Strings,
  look: (screen: string) => Promise<void>,
) {
  const [author, admin] = [
    await home.api(STAFF.regular),
    await home.api(STAFF.admin),
  ];
  await author.send({
    familyId: RESIDENTS.anna.familyId,
    media: [await author.upload()],
  });
  await author.send();
  await admin.send({ media: [await admin.upload()] });
  const back = async (times = 1) => {
    for (let step = 0; step < times; step++) await phone.tap(words.common.back);
  };
  const show = async (screen: string, shown) => {
    await shown.first().waitFor();
    await look(screen);
  };

  await phone.tap(words.signIn.forgot);
  await show('forgot-password', phone.button(words.reset.askAction));
  await phone.page.goto(`${home.url}/app/#reset=example`);
  await show('new-password', phone.button(words.reset.chooseAction));
  await phone.tap(words.reset.backToSignIn);
  await phone.field(words.signIn.email).fill(STAFF.admin.email);
  await phone.field(words.signIn.password).fill(PASSWORD);
  await look('sign-in');
  await phone.tap(words.signIn.action);
  await show('dashboard', phone.entry(words.wall.community));

  await phone.go(words.pending.title);
  await show('review', phone.card());
  await phone.button(words.common.edit).first().click();
  await show('edit', phone.button(words.composer.save));
  await back();
  await phone.button(words.review.reject).first().click();
  await look('reject');
  await phone.tap(words.review.reject, phone.dialog);
  await expect(phone.card()).toHaveCount(1);
  await phone.tap(words.review.approve);
  await show('empty-review', phone.text(words.pending.nothing));
  await phone.tab(words.pending.mine).click();
  await show('my-messages', phone.card());
  await back();

  await phone.go(words.wall.community);
  await phone.button(words.review.more).first().click();
  await look('wall');
  await back();
  await phone.go(words.community.title);
  await show('community-profile', phone.text(words.community.contact));
  await back();
  await phone.go(words.residents.title);
  await show('residents', phone.entry('Anna Sample'));
  await phone.go('Anna Sample');
  await look('profile');
  await phone.go(words.wall.family);
  await show('family-wall', phone.text(words.wall.empty));
  await back(3);

  await phone.go(words.message.personal);
  await look('picker');
  await phone.go('Anna Sample');
  await phone
    .field(words.composer.field)
    .fill('Donaudampfschifffahrtsgesellschaftskapitän');
  await phone.pick(words.composer.gallery, await plainPhotos('red', 'blue'));
  await phone.tap(words.message.photo.replace('{{number}}', '2'));
  await look('photo');
  await phone.tap(words.common.close);
  await look('composer');
  await phone.tap(words.composer.collage);
  await show('collage', phone.page.getByTestId('collage-board'));
  await phone.tap(words.collage.use);
  await phone.button(words.composer.publish).waitFor();
  await phone.setNetwork('none');
  await phone.tap(words.composer.publish);
  await show('offline-dashboard', phone.text(words.common.offline));
  await phone.go(words.pending.title);
  await show('outbox', phone.card());
  await back();

  await phone.page
    .getByRole('button', { name: words.dashboard.switchSetting })
    .click();
  await look('setting-picker');
  await back();
  await phone.tap(words.preferences.title);
  await look('settings');
  await phone.go(words.preferences.signOut);
  await look('sign-out');
}

/** The text and controls that reach past the side of the screen. */
const cutOff = (phone: Phone) =>
  phone.page.evaluate(() =>
    [
      ...document.querySelectorAll(
        'button, input, textarea, [role=tab], [dir=auto]',
      ),
    ]
      .filter(element => {
        const { left, right } = element.getBoundingClientRect();
        return (
          element.checkVisibility() &&
          (left < -1 || right > window.innerWidth + 1)
        );
      })
      .map(element => element.textContent),
  );

test.describe.configure({ timeout: 240_000 });

test('axe finds no serious fault on any screen, and nothing is cut off at 320 px', async ({
  home,
  phoneOf,
}, info) => {
  const phone = await phoneOf(null, { viewport: { width: 320, height: 568 } });
  await tour(phone, home, en, async screen => {
    await phone.page.screenshot({ path: info.outputPath(`${screen}.png`) });
    const { violations } = await new AxeBuilder({ page: phone.page })
      .setLegacyMode()
      .analyze();
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
    expect.soft([...serious, ...(await cutOff(phone))], screen).toEqual([]);
  });
});

test('in German at 200% text and 320 px, every action can be reached', async ({
  home,
  phoneOf,
}, info) => {
  const phone = await phoneOf(null, {
    viewport: { width: 320, height: 568 },
    locale: 'de-DE',
  });
  await phone.page.addStyleTag({ content: 'html { font-size: 200% }' });
  await expect(phone.field(de.signIn.email)).toHaveCSS('font-size', '32px');
  await tour(phone, home, de, async screen => {
    await phone.page.screenshot({ path: info.outputPath(`${screen}.png`) });
    expect.soft(await cutOff(phone), screen).toEqual([]);
  });
});
