// A way through every screen, in a home with long names and a large family.
import type { Strings } from '../../app/src/i18n/strings';
import type { Home } from './home';
import { PIN, type Phone } from './phone';
import { plainPhotos } from './photos';
import { expect, PASSWORD, RESIDENTS, SETTINGS, STAFF } from './test';

const NAME = 'Annemarie Hohenberg-Lindenau';
const RELATIVES = [
  'Maximilian',
  'Friederike',
  'Konstantin',
  'Wilhelmine',
  'Bartholomew',
  'Alexandra',
].map(name => `${name} Hohenberg`);
/** At 200% text it fits on no line of a small phone. */
export const LONGEST_WORD = 'Donaudampfschifffahrtsgesellschaftskapitän';

async function fillHome(home: Home) {
  const namesake = [
    '--first-name',
    'Annemarie',
    '--last-name',
    'Hohenberg-Lindenau',
  ];
  const setResident = (id: string, ...flags: string[]) =>
    home.admin('resident', 'set', '--id', id, ...flags);
  await setResident(
    'anna',
    ...namesake,
    '--known-as',
    'Annie',
    '--unit',
    'Garden wing',
    '--family-members',
    RELATIVES.join(';'),
  );
  await setResident(
    'bert',
    ...namesake,
    '--unit',
    'Demenzwohngemeinschaft',
    '--photo-consent',
    'family-only',
  );
  await home.admin(
    'user',
    'set',
    '--email',
    STAFF.admin.email,
    '--name',
    'Adelheid Example-Winterberg',
  );
  await home.admin(
    'member',
    'set',
    '--email',
    STAFF.admin.email,
    '--setting',
    SETTINGS.willow.id,
    '--role',
    'regular',
  );

  await home.admin(
    'setting',
    'set',
    '--id',
    SETTINGS.maple.id,
    '--name',
    'Seniorenresidenz am See',
  );

  const author = await home.api(STAFF.regular);
  const admin = await home.api(STAFF.admin);
  const { familyId } = RESIDENTS.anna;
  await author.send({ familyId, media: [await author.upload()] });
  await author.send();
  await admin.send({ media: [await admin.upload()] });
}

/** Works through every screen as an administrator, calling `look` on each. */
export async function tour(
  phone: Phone,
  home: Home,
  words: Strings,
  look: (screen: string) => Promise<void>,
) {
  await fillHome(home);
  const back = async (times = 1) => {
    for (let step = 0; step < times; step++) await phone.tap(words.common.back);
  };
  const show = async (screen: string, shown) => {
    await shown.first().waitFor();
    await look(screen);
  };
  const openFirst = (label: string) => phone.entry(label).first().click();
  const numbered = (label: string, number: number) =>
    label.replace('{{number}}', String(number));

  await phone.tap(words.signIn.forgot);
  await show('forgot-password', phone.button(words.reset.askAction));
  await phone.page.goto(`${home.url}/app/#reset=example`);
  await show('used-link', phone.text(words.reset.badLink));
  await phone.tap(words.reset.backToSignIn);
  const answerCheck = await phone.holdBack('**/auth/*reset*');
  await phone.page.goto(`${home.url}/app/#reset=another`);
  await show('new-password', phone.button(words.reset.chooseAction));
  await phone.tap(words.reset.backToSignIn);
  answerCheck();
  await phone.field(words.signIn.email).fill(STAFF.admin.email);
  await phone.field(words.signIn.password).fill(PASSWORD);
  await look('sign-in');
  await phone.tap(words.signIn.action);
  await show('setting-picker', phone.text(words.settingPicker.title));
  await phone.go('Seniorenresidenz');
  const noNews = phone.page.getByRole('button', { name: /14/ });
  await show('dashboard', noNews);
  await noNews.click();
  await show('no-news', phone.entry(NAME));
  await back();

  await phone.go(words.pending.title);
  await show('review', phone.card());
  await phone.button(words.common.edit).first().click();
  await show('edit', phone.button(words.composer.save));
  await back();
  await phone.button(words.review.approve).first().click();
  await expect(phone.card()).toHaveCount(1);
  await phone.tap(words.review.reject);
  await show('reject', phone.dialog);
  await phone.tap(words.review.reject, phone.dialog);
  await show('empty-review', phone.text(words.pending.nothing));
  await phone.tap(words.review.handled);
  await show('handled', phone.card());
  await phone.page
    .getByRole('button', { name: words.history.title })
    .first()
    .click();
  await show('history', phone.text(words.history.id));
  await phone.tab(words.pending.mine).click();
  await show('my-messages', phone.card());
  await back();

  await phone.go(words.wall.community);
  await phone.button(words.review.more).first().click();
  await look('wall');
  await phone.tap(words.review.remove);
  await show('remove', phone.dialog);
  await phone.tap(words.common.cancel, phone.dialog);
  await back();
  await phone.go(words.community.title);
  await show('community-profile', phone.text(words.community.contact));
  await back();
  await phone.go(words.residents.title);
  await show('residents', phone.entry(NAME));
  await phone.tap(words.residents.arrange);
  await show('sort-and-filter', phone.text(words.residents.byNews));
  await phone.tap(words.residents.arrange);
  await phone.field(words.residents.search).fill('Annemrie');
  await show('near-match', phone.text(words.match.near));
  await openFirst(NAME);
  await show('profile', phone.button(words.profile.share));
  await phone.go(words.wall.family);
  await show('family-wall', phone.card());
  await back(3);

  await phone.go(words.message.personal);
  await show('picker', phone.entry(NAME));
  await openFirst(NAME);
  await phone.field(words.composer.field).fill(LONGEST_WORD);
  await phone.pick(words.composer.gallery, await plainPhotos('red', 'blue'));
  await phone.tap(numbered(words.message.photo, 2));
  await look('photo');
  await phone.tap(words.cover.action);
  await phone.tap(words.cover.add);
  await look('cover');
  await phone.tap(words.composer.done);
  await show('composer', phone.field(words.composer.field));
  await expect(phone.text(words.residents.namesake)).toBeInViewport({
    ratio: 1,
  });
  await phone.tap(words.composer.changeRecipient);
  await show('change-recipient', phone.field(words.residents.search));
  await back();
  await phone.tap(words.composer.collage);
  await show('collage', phone.page.getByTestId('collage-board'));
  await phone.tap(words.collage.use);
  await phone.button(words.composer.publish).waitFor();
  await phone.setNetwork('none');
  await phone.tap(words.composer.publish);
  await show('offline-dashboard', phone.text(words.common.offline));
  await phone.go(words.pending.title);
  await show('outbox', phone.card());
  await phone.tab(words.pending.mine).click();
  await show('my-messages-offline', phone.card());
  await back();

  await phone.go(words.pin.set);
  await show('set-pin', phone.button('0'));
  await phone.typePin(PIN + PIN);
  await phone.tap(words.preferences.title);
  await look('settings');
  await phone.go(words.preferences.signOut);
  await show('sign-out', phone.dialog);
  await phone.tap(words.common.cancel, phone.dialog);
  await phone.go(words.preferences.switchUser);
  await show('lock', phone.button(words.lock.someoneElse));
  await phone.go('Adelheid');
  await show('pin', phone.button('0'));
  await phone.tap(words.lock.usePassword);
  await show('password', phone.field(words.signIn.password));
}
