import { DAY, MINUTE, timestamp } from '../src/common/time';
import { ServerConfig } from '../src/config/server-config';
import { openServerLog } from '../src/logging/server-log';
import { UrgentMailService } from '../src/reminders/urgent-mail.service';
import { startServer } from '../src/start-server';
import { messageRow, RESIDENTS } from './support/fixtures';
import { mailServerForEachTest, mailTried } from './support/mail-server';
import { atOnce, homeForEachTest, idsOf, refused } from './support/suite';

const mail = mailServerForEachTest();
const home = homeForEachTest(() => ({
  publicUrl: 'https://messages.example.org',
  smtp: mail.smtp(),
}));
afterEach(() => mailTried(home.standIn));

const REVIEW = '/messages?view=review';
const mark = (id: string, caller = home.regular) =>
  caller.post(`/messages/${id}/urgent`);
const sendUrgent = async (fields = {}) =>
  (await mark((await home.regular.send(fields)).id)).body;

async function mailCount() {
  await home.standIn.app.get(UrgentMailService).sendPostponed();
  await mailTried(home.standIn);
  return mail.inbox.length;
}
const setLastMail = (fromNow: number) =>
  home.standIn.database.write(tx =>
    tx
      .updateTable('urgentMail')
      .set({ sentAt: timestamp(fromNow) })
      .execute(),
  );

/** Returns their ids, oldest first. */
async function addWaiting(count: number, isUrgent: (index: number) => boolean) {
  const rows = Array.from({ length: count }, (_, day) =>
    messageRow({
      authorId: 'rita',
      status: 'pending_review',
      publishedAt: null,
      submittedAt: new Date(Date.UTC(2020, 0, 1 + day)).toISOString(),
      urgentAt: isUrgent(day) ? timestamp(-DAY - day) : null,
    }),
  );
  await home.standIn.addMessages(rows);
  return idsOf(rows);
}

test('a mark e-mails the administrators, names no resident, and still needs approval', async () => {
  const reply = await sendUrgent({
    familyId: RESIDENTS.anna.familyId,
    text: 'Anna had a fall',
  });
  expect(reply).toMatchObject({
    urgent: true,
    status: 'pending_review',
    emailTo: ['Ada Example', 'Ben Example'],
    emailInMinutes: 0,
  });
  await mailTried(home.standIn);
  expect(mail.inbox.flatMap(({ to }) => to).sort()).toEqual([
    'ada@example.org',
    'ben@example.org',
  ]);
  expect(mail.inbox[0].text).toContain(
    'Maple Example House: 1 urgent message awaits approval.',
  );
  expect(mail.inbox[0].text).not.toMatch(/Anna|fall|Rita/);
  expect((await home.admin.approve(reply.id, { version: 1 })).status).toBe(200);
});

test('marks within 10 minutes go in the next e-mail', async () => {
  await sendUrgent();
  expect(await mailCount()).toBe(2);
  await setLastMail(-4 * MINUTE);
  const replies = await atOnce(2, () => sendUrgent());
  expect(replies[0].emailInMinutes).toBe(6);
  expect(await mailCount()).toBe(2);

  await setLastMail(-10 * MINUTE);
  await atOnce(3, mailCount);
  expect(await mailCount()).toBe(4);
  expect(mail.inbox[3].text).toContain('3 urgent messages await');
  await setLastMail(-DAY);
  expect(await mailCount()).toBe(4);
});

test('the next e-mail is dropped once nothing urgent waits', async () => {
  const first = await sendUrgent();
  await mailCount();
  for (const { id } of [first, await sendUrgent()])
    await home.admin.approve(id);
  await home.regular.send();
  await setLastMail(-DAY);
  expect(await mailCount()).toBe(2);
});

test('a clock that was ahead makes the pause no longer', async () => {
  await sendUrgent();
  await setLastMail(365 * DAY);
  expect((await sendUrgent()).emailInMinutes).toBe(10);
});

test('a message is marked once, and its correction keeps the mark', async () => {
  const { id } = await sendUrgent();
  await mailCount();
  await setLastMail(-DAY);
  expect((await mark(id)).status).toBe(200);
  const correction = await home.regular.send({ replaces: id });
  expect(correction.urgent).toBe(true);
  await mark(correction.id);
  expect(await mailCount()).toBe(2);
  expect((await home.regular.send({ copyOf: id })).urgent).toBe(false);
});

test('only its author marks a message, and only while it waits', async () => {
  const { id } = await home.regular.send();
  expect(await mark(id, home.contributor)).toMatchObject(refused('not_found'));
  expect(await mark(id, home.admin)).toMatchObject(refused('forbidden'));
  await home.admin.approve(id);
  expect(await mark(id)).toMatchObject(refused('already_handled'));
  expect(await mailCount()).toBe(0);
});

test('without SMTP_URL the mark holds, and the reply says that no e-mail goes', async () => {
  const { app, database } = home.standIn;
  const config = { ...app.get(ServerConfig), smtp: null };
  const server = await startServer({
    config,
    database,
    log: openServerLog('silent'),
  });
  const { id } = await home.regular.send();
  const { body } = await mark(id, home.regular.at(server.url));
  await server.stop();
  expect(body).toMatchObject({ urgent: true, emailTo: null });
  expect(await mailCount()).toBe(0);
});

test('urgent messages stand first, across pages', async () => {
  const isUrgent = (index: number) => index % 2 === 1;
  const ids = await addWaiting(50, isUrgent);
  expect(idsOf(await home.admin.readAll(REVIEW, 'after'))).toEqual([
    ...ids.filter((_, index) => isUrgent(index)),
    ...ids.filter((_, index) => !isUrgent(index)),
  ]);
});

test.each([0, 2])(
  'a mark between two pages causes no gap, with %i earlier marks',
  async earlier => {
    const ids = await addWaiting(30, index => index < earlier);
    const first = (await home.admin.get(REVIEW)).body;
    await mark(ids[25]);
    const second = (await home.admin.get(`${REVIEW}&after=${first.next}`)).body;
    expect(idsOf([...first.items, ...second.items])).toEqual(ids);
    expect((await home.admin.get(REVIEW)).body.items[earlier].id).toBe(ids[25]);
  },
);
