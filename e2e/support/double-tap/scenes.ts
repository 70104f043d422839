// Each screen and dialog, and the way there. Their controls are found by the test.
import type { TestUser } from '../../../server/test/support/fixtures';
import type { Home } from '../home';
import { PIN, type Phone } from '../phone';
import { plainPhotos } from '../photos';
import { PASSWORD, RESIDENTS, STAFF } from '../test';

export interface Scene {
  /** An administrator, if not given. */
  user?: TestUser;
  /** A screen so short that this scene's controls lie where the next screen's main action will. */
  height?: number;
  /** Controls whose single tap must be seen to publish or delete. */
  effective?: string[];
  /** Leaves on the phone what the scene needs. */
  arrange?(phone: Phone, home: Home): Promise<unknown>;
  /** From the dashboard to the screen. */
  open(phone: Phone): Promise<unknown>;
}

/** Short messages, so that the buttons of each card lie where those of other screens do. */
export async function fillServer(home: Home): Promise<void> {
  const [author, admin] = [
    await home.api(STAFF.regular),
    await home.api(STAFF.admin),
  ];
  const { familyId } = RESIDENTS.anna;
  const { id } = await author.send({ text: 'Rejected note' });
  await admin.reject(id);
  await author.post(`/messages/${id}/seen`);
  for (const text of ['First post', 'Second post']) await admin.send({ text });
  await admin.send({ text: 'Family post', familyId });
  await author.send({ text: 'First waiting' });
  await author.send({ text: 'Second waiting', familyId });
}

const draftTo = (to?: string) => async (phone: Phone) => {
  await phone.write('Half written', { to });
  await phone.back(to ? 2 : 1);
};

async function draftWithPhotos(phone: Phone) {
  await phone.write('With photos', {
    photos: await plainPhotos('red', 'green', 'blue'),
  });
  await phone.button('Remove photo 3').waitFor();
}

async function queueTwo(phone: Phone) {
  for (const text of ['First queued', 'Second queued']) await phone.send(text);
}

async function leaveMessageBehind(phone: Phone, home: Home) {
  await phone.send('Left behind');
  await phone.tap('Rita Example, Switch user');
  await home.admin('user', 'set', '--email', STAFF.regular.email, '--sign-out');
  await phone.signIn(STAFF.admin.email, PASSWORD);
  await phone.entry('Left by colleagues').waitFor();
}

/** Opens a tile or row, and then presses the first button of each label. */
const via =
  (entry: string, ...labels: string[]) =>
  async (phone: Phone) => {
    await phone.go(entry);
    for (const label of labels) await phone.button(label).first().click();
  };

async function editWaiting(phone: Phone) {
  await via('Pending', 'Edit')(phone);
  await phone.field('Message').fill('Corrected');
}

export const SCENES: Record<string, Scene> = {
  dashboard: { arrange: draftTo(), open: async () => {} },
  'recipient picker': {
    height: 340,
    arrange: draftTo('Bert Sample'),
    open: via('Personal message'),
  },
  composer: {
    effective: ['Publish'],
    arrange: draftWithPhotos,
    open: via('Message to all'),
  },
  'photo viewer': {
    arrange: draftWithPhotos,
    open: via('Message to all', 'Photo 2'),
  },
  'question before discarding': {
    arrange: draftTo(),
    open: via('Message to all', 'Discard draft'),
  },
  'change of recipient': {
    arrange: draftTo(),
    open: via('Message to all', 'Change recipient'),
  },
  'cover a face': {
    arrange: draftWithPhotos,
    open: via('Message to all', 'Photo 2', 'Cover', 'Add'),
  },
  'question about a name': {
    effective: ['Send anyway'],
    async arrange(phone) {
      await phone.write('Anna had a fall', { to: 'Bert Sample' });
      await phone.back(2);
    },
    async open(phone) {
      await phone.go('Personal message', 'Bert Sample');
      await phone.tap('Publish');
    },
  },
  collage: { arrange: draftWithPhotos, open: via('Message to all', 'Collage') },
  waiting: { effective: ['Approve'], open: via('Pending') },
  'question before rejecting': { open: via('Pending', 'Reject') },
  'edit message': { open: editWaiting },
  'question before leaving an edit': {
    height: 568,
    open: phone => editWaiting(phone).then(() => phone.back()),
  },
  handled: { open: via('Pending', 'Handled') },
  'question before removing': {
    effective: ['Remove'],
    open: via('Pending', 'Handled', 'Remove'),
  },
  'my messages': {
    effective: ['Withdraw'],
    user: STAFF.regular,
    open: phone => phone.openPending('My messages'),
  },
  'choice of another family': {
    user: STAFF.regular,
    async open(phone) {
      await phone.openPending('My messages');
      await phone.tap('Send to another family');
    },
  },
  'awaiting connection': { arrange: queueTwo, open: via('Pending') },
  'question before deleting': {
    effective: ['Delete'],
    arrange: queueTwo,
    open: via('Pending', 'Delete'),
  },
  'question before using mobile data': {
    arrange: queueTwo,
    open: via('Pending', 'Retry'),
  },
  wall: { open: via('Community wall', 'More actions') },
  residents: { open: via('Residents') },
  'resident profile': {
    arrange: draftTo('Anna Sample'),
    open: phone => phone.go('Residents', 'Anna Sample'),
  },
  'families without news': {
    open: phone =>
      phone.page
        .getByRole('button', { name: /no personal message for/ })
        .click(),
  },
  'community profile': { open: via('Community profile') },
  'setting picker': {
    user: STAFF.inBoth,
    arrange: phone => phone.go('Maple'),
    open: phone =>
      phone.page.getByRole('button', { name: 'Switch care setting' }).click(),
  },
  'last digit of a PIN': {
    async arrange(phone) {
      await draftTo()(phone);
      await phone.go('Set a PIN');
      await phone.typePin(PIN + PIN);
      await phone.tap('Ada Example, Switch user');
    },
    async open(phone) {
      await phone.go('Ada Example');
      await phone.typePin(PIN.slice(0, -1));
    },
  },
  'left by colleagues': {
    user: STAFF.regular,
    arrange: leaveMessageBehind,
    open: via('Left by colleagues'),
  },
  'question before removing a colleague': {
    effective: ['Remove'],
    user: STAFF.regular,
    arrange: leaveMessageBehind,
    open: phone => phone.go('Left by colleagues', 'Remove the data'),
  },
  settings: { arrange: draftTo(), open: via('Settings') },
  'question before signing out': {
    arrange: draftTo(),
    open: phone => phone.go('Settings', 'Sign out'),
  },
};
