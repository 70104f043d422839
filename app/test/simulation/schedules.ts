import fc from 'fast-check';
import { SETTINGS } from '../support/cast';
import { DAY, MINUTE, SECOND } from '../support/fake-clock';
import { MISHAPS } from '../support/fake-network';

export const USERS = ['ada', 'bo'];

const oneOf = (...values) => fc.constantFrom(...values);
const sometimes = oneOf(false, false, false, true);
const user = oneOf(...USERS);
const setting = oneOf(...Object.keys(SETTINGS));
const resident = oneOf('anna', 'bert', 'wilma');
/** Chooses among whatever there is at that moment. */
const pick = fc.nat(5);

export const chosen = (list, picked: number) => list[picked % list.length];

const recipient = fc.oneof(
  oneOf('anna', 'anna', 'anna', 'maple'),
  resident,
  setting,
);

/** What someone does in the composer, and how they leave it. With `linger`, the next events come first. */
const inComposer = (photos = oneOf(0, 0, 0, 1)) => ({
  types: oneOf(true, true, false),
  photos,
  removesPhoto: sometimes,
  movesTo: fc.oneof(oneOf(null), oneOf(null), recipient),
  ending: oneOf(
    'publish',
    'publish',
    'publish',
    'publish',
    'tap twice',
    'back',
    'back',
    'discard',
  ),
  linger: sometimes,
  /** What becomes of the next `POST /messages`. */
  fate: oneOf(
    null,
    null,
    null,
    null,
    'lost reply',
    'lost reply',
    'late request',
    'server 500',
  ),
});

/** Each thing that can happen, with how often it does and its details. `Carer` or `World` has a method for each. */
const EVENTS = {
  compose: [
    16,
    {
      to: recipient,
      doomed: oneOf(false, false, false, false, false, true),
      ...inComposer(oneOf(0, 0, 1, 2)),
      types: oneOf(true),
      ending: oneOf('publish', 'publish', 'publish', 'tap twice', 'back'),
    },
  ],
  edit: [
    14,
    {
      pick,
      mended: oneOf(true, true, false),
      isApproved: sometimes,
      ...inComposer(),
    },
  ],
  readQueued: [
    3,
    { pick, ending: oneOf('back', 'back', 'publish'), linger: fc.boolean() },
  ],
  correctSent: [4, { pick, isRejected: fc.boolean(), ...inComposer() }],
  copy: [3, { pick, to: recipient, ...inComposer() }],
  withdraw: [1, { pick }],
  sendFirst: [4, { pick }],
  judge: [1, { pick, status: oneOf('published', 'rejected') }],
  deleteItem: [4, { pick }],
  retry: [4, { pick, onMobileData: fc.boolean(), leavesWifi: fc.boolean() }],
  reopen: [2, {}],
  crash: [2, {}],
  leave: [
    7,
    {
      how: oneOf('switch_user', 'switch_user', 'sleep', 'sleep', 'sign_out'),
      user,
    },
  ],
  guessPin: [1, {}],
  connect: [
    8,
    {
      connection: oneOf('wifi', 'wifi', 'mobile', 'none'),
      silently: sometimes,
    },
  ],
  spoilRequests: [
    9,
    {
      after: fc.nat(2),
      mishaps: fc.array(
        fc.oneof(
          oneOf('lost reply', 'late request'),
          oneOf(...Object.keys(MISHAPS), 'unknown refusal'),
        ),
        { minLength: 1, maxLength: 3 },
      ),
    },
  ],
  slowLink: [
    4,
    {
      paces: fc.array(oneOf('slow', 'slow', 'stalls', undefined), {
        minLength: 1,
        maxLength: 4,
      }),
    },
  ],
  deliverLate: [1, {}],
  expireAccessTokens: [2, {}],
  endSignIns: [1, {}],
  lockPhone: [1, { locked: fc.boolean() }],
  setDisk: [4, { condition: oneOf('sound', 'sound', 'full', 'failing') }],
  wait: [5, { time: oneOf(5 * SECOND, 30 * SECOND, 3 * MINUTE, 3 * MINUTE) }],
  setClock: [1, { by: oneOf(-400 * DAY, -60 * MINUTE, DAY, 8 * DAY) }],
  setRole: [
    4,
    {
      user,
      setting,
      role: oneOf('admin', 'regular', 'contributor', null, null),
    },
  ],
  setResident: [4, { resident, status: oneOf('deactivated', 'active') }],
  forgetUploads: [1, {}],
};

/** An event of this kind, with some of its details fixed. */
const eventOf = (kind: string, fixed = {}) =>
  fc
    .record({
      kind: fc.constant(kind),
      ...EVENTS[kind][1],
      /** How many halves of writes and requests happen before the next event. */
      ticks: fc.noBias(fc.oneof(fc.nat(3), fc.nat(12), fc.nat(30))),
      /** Which goes first when several are under way. */
      turn: fc.nat(2),
      /** The app is then killed, if it is in the middle of something. */
      cutShort: sometimes,
    })
    .map(event => ({ ...event, ...fixed }));

/** Published to one family, and left alone until its try has ended. */
const tried = (fate: string | null) => ({
  to: 'anna',
  movesTo: null,
  doomed: false,
  types: true,
  ending: 'publish',
  linger: false,
  fate,
  ticks: 30,
});

/** Runs of events that chance alone brings about too rarely. */
const RUNS = [
  // Two wait for one family, and then one is edited or sent first.
  fc.tuple(
    eventOf('compose', tried('server 500')),
    eventOf('compose', tried('server 500')),
    fc.oneof(eventOf('edit', { pick: 0 }), eventOf('sendFirst')),
  ),
  // A is stored, B is lost, C corrects B.
  fc.tuple(
    eventOf('compose', tried('lost reply')),
    eventOf('edit', { ...tried('lost request'), pick: 0 }),
    eventOf('edit', { pick: 0 }),
  ),
  // A sent message is opened for a correction, and left as it is.
  fc.tuple(
    eventOf('compose', tried(null)),
    eventOf('correctSent', {
      types: false,
      photos: 0,
      movesTo: null,
      ending: 'back',
    }),
  ),
];

const part = fc.oneof(
  ...Object.entries(EVENTS).map(([kind, [weight]]) => ({
    weight,
    arbitrary: fc.tuple(eventOf(kind)),
  })),
  ...RUNS.map(arbitrary => ({ weight: 2, arbitrary })),
);

export const schedules = fc
  .array(part, { maxLength: 32, size: 'max' })
  .map(parts => parts.flat());
