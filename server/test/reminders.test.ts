import { BackgroundWork } from '../src/common/background-work';
import { DAY, HOUR, MINUTE, timestamp } from '../src/common/time';
import { ServerConfig } from '../src/config/server-config';
import { openServerLog } from '../src/logging/server-log';
import { RemindersService } from '../src/reminders/reminders.service';
import { startServer } from '../src/start-server';
import { messageRow, RESIDENTS, STAFF } from './support/fixtures';
import {
  mailServerForEachTest,
  mailTried,
  makeMailDue,
} from './support/mail-server';
import { homeForEachTest } from './support/suite';

const mail = mailServerForEachTest();
const home = homeForEachTest(() => ({
  publicUrl: 'https://messages.example.org',
  smtp: mail.smtp(),
}));

/** Maple's two administrators. */
const ADMINS = ['ada@example.org', 'ben@example.org'];

async function waitingFor(age: number) {
  const row = messageRow({
    status: 'pending_review',
    familyId: RESIDENTS.anna.familyId,
    text: 'Anna had a fall',
    submittedAt: timestamp(-age),
    publishedAt: null,
  });
  await home.standIn.addMessages([row]);
  return row.id;
}

async function remind(server = home.standIn) {
  await server.app.get(RemindersService).remind();
  await mailTried(server);
}

const recipients = () => mail.inbox.flatMap(({ to }) => to).sort();
const set = (table, change) =>
  home.standIn.database.write(tx =>
    tx.updateTable(table).set(change).execute(),
  );

function anotherServer(settings = {}) {
  const { app, database } = home.standIn;
  const config = { ...app.get(ServerConfig), ...settings };
  return startServer({ config, database, log: openServerLog('silent') });
}

test('after 4 hours each administrator gets the count and the age, and nothing about residents', async () => {
  await waitingFor(4 * HOUR - 10 * MINUTE);
  await remind();
  expect(recipients()).toEqual([]);

  await set('careSettings', { name: 'Haus Süd <b>' });
  await waitingFor(5 * HOUR);
  await remind();
  expect(recipients()).toEqual(ADMINS);
  const { text } = mail.inbox[0];
  expect(text).toContain(
    'Haus Süd <b>: 2 messages await approval. Longest wait: 5 hours.',
  );
  expect(text).toContain('Wartezeit: 5 Stunden');
  expect(text).toContain('https://messages.example.org');
  expect(text).not.toMatch(/Anna|fall/);
});

test('the next comes a day later', async () => {
  await waitingFor(3 * DAY);
  await remind();
  await set('reminders', { remindedAt: timestamp(-23 * HOUR) });
  await remind();
  expect(recipients()).toEqual(ADMINS);

  await set('reminders', { remindedAt: timestamp(-DAY) });
  await remind();
  expect(mail.inbox).toHaveLength(4);
  expect(mail.inbox[3].text).toContain(
    '1 message awaits approval. Longest wait: 3 days.',
  );
});

test('once the queue has been cleared, the next overdue message gets its own', async () => {
  const id = await waitingFor(DAY);
  await remind();
  await home.admin.approve(id);
  await set('reminders', { remindedAt: timestamp(-6 * HOUR) });
  await waitingFor(5 * HOUR);
  await remind();
  await remind();
  expect(mail.inbox).toHaveLength(4);
});

describe('after the clock was a year ahead', () => {
  test('the next comes within a day', async () => {
    await waitingFor(3 * DAY);
    await remind();
    await set('reminders', { remindedAt: timestamp(365 * DAY) });
    await remind();
    expect(mail.inbox).toHaveLength(2);
    const aDayLater = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + DAY);
    await remind().finally(() => aDayLater.mockRestore());
    expect(mail.inbox).toHaveLength(4);
  });

  test('a message that arrived then gets one, which claims no wait', async () => {
    await waitingFor(-365 * DAY);
    await remind();
    await remind();
    expect(recipients()).toEqual(ADMINS);
    expect(mail.inbox[0].text).not.toContain('Longest wait');
  });
});

test.each([
  [0, []],
  [1, ADMINS],
  [3, []],
])('--remind-after %i holds for a wait of 2 hours', async (hours, expected) => {
  await set('careSettings', { remindAfterHours: hours });
  await waitingFor(2 * HOUR);
  await remind();
  expect(recipients()).toEqual(expected);
});

test('several servers send each administrator one', async () => {
  const others = [await anotherServer(), await anotherServer()];
  await waitingFor(DAY);
  await Promise.all([home.standIn, ...others].map(remind));
  await Promise.all(others.map(server => server.stop()));
  expect(recipients()).toEqual(ADMINS);
});

describe('one that the mail server put off', () => {
  let id: string;
  beforeEach(async () => {
    id = await waitingFor(DAY);
    mail.refusal = 451;
    await remind();
    mail.refusal = null;
    await makeMailDue(home.standIn.database);
  });

  test('is sent once, whichever servers try', async () => {
    const others = [await anotherServer(), await anotherServer()];
    await Promise.all(others.map(mailTried));
    await Promise.all(others.map(server => server.stop()));
    expect(recipients()).toEqual(ADMINS);
  });

  test('starts its day when it is sent', async () => {
    await set('reminders', { remindedAt: timestamp(-DAY) });
    await mailTried(home.standIn);
    await remind();
    expect(recipients()).toEqual(ADMINS);
  });

  test('is dropped for someone who has left', async () => {
    await home.standIn.setRole('ben', 'maple', null);
    await mailTried(home.standIn);
    expect(recipients()).toEqual([STAFF.admin.email]);
  });

  test('is dropped once nothing waits', async () => {
    await home.admin.approve(id);
    await mailTried(home.standIn);
    expect(recipients()).toEqual([]);
  });
});

test('a server looks by itself, but not without SMTP_URL', async () => {
  const repeat = jest.spyOn(BackgroundWork.prototype, 'repeat');
  const jobs = () => repeat.mock.calls.map(([name]) => name);
  await (await anotherServer({ smtp: null })).stop();
  expect(jobs()).not.toContain('Reminding');

  repeat.mockClear();
  const server = await anotherServer();
  await waitingFor(DAY);
  await repeat.mock.calls[jobs().indexOf('Reminding')][2](null);
  await server.app.get(BackgroundWork).finished();
  await server.stop();
  repeat.mockRestore();
  expect(recipients()).toEqual(ADMINS);
});
