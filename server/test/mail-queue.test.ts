// Slow, strict and silent mail servers, and a clock that was wrong.
import { Socket } from 'node:net';
import { BackgroundWork } from '../src/common/background-work';
import { DAY, MINUTE, SECOND, timestamp } from '../src/common/time';
import { MailQueue } from '../src/mail/mail-queue';
import { STAFF } from './support/fixtures';
import {
  mailServerForEachTest,
  mailTried,
  makeMailDue,
} from './support/mail-server';
import { startStandIn, type StandIn } from './support/stand-in';
import { homeForEachTest } from './support/suite';
import { eventually } from './support/waiting';

const mail = mailServerForEachTest();
const home = homeForEachTest(() => ({ smtp: mail.smtp() }));

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** Only `setTimeout`, which goes on running and can also be moved ahead. */
const controlTimeouts = () =>
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: [
      'Date',
      'hrtime',
      'performance',
      'nextTick',
      'queueMicrotask',
      'setImmediate',
      'clearImmediate',
      'setInterval',
      'clearInterval',
    ],
  });

function queueLink({ database, app }: StandIn = home.standIn) {
  const request = {
    kind: 'reset_link',
    userId: STAFF.regular.id,
    settingId: null,
  } as const;
  return database.write(tx => app.get(MailQueue).add(tx, request, DAY));
}

const queued = () =>
  home.standIn.database.read.selectFrom('queuedMail').selectAll().execute();

test('a greeting after four minutes is waited for, and an acknowledgement for ten', async () => {
  controlTimeouts();
  const silenceLimits = jest.spyOn(Socket.prototype, 'setTimeout');
  mail.beforeGreeting = () => jest.advanceTimersByTime(4 * MINUTE);
  await queueLink();
  await mailTried(home.standIn);
  expect(mail.inbox).toHaveLength(1);
  expect(silenceLimits).toHaveBeenCalledWith(10 * MINUTE);
});

test('a try ends before another server may take the e-mail, and the next has the same Message-ID', async () => {
  controlTimeouts();
  mail.accepting = new Promise(() => {});
  await queueLink();
  const trying = mailTried(home.standIn);
  await eventually(() => mail.received.length === 1);
  const [{ nextTryAt }] = await queued();
  jest.advanceTimersByTime(Date.parse(nextTryAt) - Date.now());
  await trying;

  mail.accepting = undefined;
  await makeMailDue(home.standIn.database);
  await mailTried(home.standIn);
  const [first, second] = mail.received.map(
    raw => /^Message-ID: (<.+@example\.org>)/m.exec(raw)[1],
  );
  expect(second).toBe(first);
  expect(await queued()).toEqual([]);
});

test('a silent mail server holds up a stop for seconds only', async () => {
  const standIn = await startStandIn({ smtp: mail.smtp() });
  controlTimeouts();
  mail.accepting = new Promise(() => {});
  await queueLink(standIn);
  void mailTried(standIn);
  await eventually(() => mail.received.length === 1);
  const stopped = standIn.app.get(BackgroundWork).onApplicationShutdown();
  jest.advanceTimersByTime(10 * SECOND);
  await stopped;
  expect(standIn.logLines.join()).toContain('will be tried again');
  await standIn.stop();
});

test.each([
  ['a missing login', { refusal: 530 }],
  ['a sender that is not allowed', { senderRefusal: 553 }],
])('%s can be mended, so the e-mail is tried again', async (_, trouble) => {
  Object.assign(mail, trouble);
  await queueLink();
  await mailTried(home.standIn);
  expect(mail.inbox).toEqual([]);
  Object.assign(mail, { refusal: null, senderRefusal: null });
  await makeMailDue(home.standIn.database);
  await mailTried(home.standIn);
  expect(mail.inbox).toHaveLength(1);
});

test('an e-mail from a clock that was a year ahead is tried now, and for a day at most', async () => {
  await queueLink();
  await makeMailDue(home.standIn.database, {
    nextTryAt: timestamp(365 * DAY),
    expiresAt: timestamp(366 * DAY),
  });
  mail.refusal = 451;
  await mailTried(home.standIn);
  const [{ tries, nextTryAt, expiresAt }] = await queued();
  expect(tries).toBe(1);
  expect(nextTryAt <= timestamp(MINUTE)).toBe(true);
  expect(expiresAt <= timestamp(DAY)).toBe(true);
});
