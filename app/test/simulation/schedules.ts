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

/** Each thing that can happen, with how often it does and its details. `World` has a method for each. */
const EVENTS = {
  compose: [
    14,
    {
      to: fc.oneof(resident, setting),
      photos: oneOf(0, 0, 1, 2),
      doomed: sometimes,
      ending: oneOf('publish', 'publish', 'publish', 'tap twice', 'walk away'),
    },
  ],
  resend: [
    9,
    {
      pick,
      to: fc.option(resident),
      walkAway: sometimes,
      mended: oneOf(true, true, false),
    },
  ],
  deleteItem: [4, { pick }],
  retry: [3, { pick, onMobileData: fc.boolean() }],
  reopen: [2, {}],
  crash: [2, {}],
  leave: [2, { how: oneOf('switch_user', 'switch_user', 'sign_out'), user }],
  connect: [
    8,
    {
      connection: oneOf('wifi', 'wifi', 'mobile', 'none'),
      silently: sometimes,
    },
  ],
  spoilRequests: [
    7,
    {
      after: fc.nat(2),
      mishaps: fc.array(
        fc.oneof(oneOf('lost reply'), oneOf(...Object.keys(MISHAPS))),
        { minLength: 1, maxLength: 3 },
      ),
    },
  ],
  expireAccessTokens: [2, {}],
  endSignIns: [1, {}],
  lockPhone: [1, { locked: fc.boolean() }],
  setDisk: [4, { condition: oneOf('sound', 'sound', 'full', 'failing') }],
  wait: [4, { time: oneOf(5 * SECOND, 30 * SECOND, 2 * MINUTE) }],
  setClock: [1, { by: oneOf(-400 * DAY, -60 * MINUTE, DAY) }],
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

const event = fc.oneof(
  ...Object.entries(EVENTS).map(([kind, [weight, details]]) => ({
    weight,
    arbitrary: fc.record({
      kind: fc.constant(kind),
      ...details,
      /** How many halves of writes and requests happen before the next event. */
      ticks: fc.noBias(fc.oneof(fc.nat(3), fc.nat(12), fc.nat(30))),
      /** Which goes first when several are under way. */
      turn: fc.nat(2),
      /** The app is then killed, if it is in the middle of something. */
      cutShort: sometimes,
    }),
  })),
);

export const schedules = fc.array(event, { maxLength: 40, size: 'max' });
