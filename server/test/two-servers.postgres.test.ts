import { signInAt, type StaffCaller } from './support/caller';
import { STAFF } from './support/fixtures';
import { expectNothingLost, sendUntilInterrupted } from './support/load';
import {
  startPostgresCluster,
  type PostgresCluster,
} from './support/postgres-cluster';
import {
  addFixtures,
  killServerProcesses,
  ServerProcess,
} from './support/server-process';
import { atOnce, refused, statusesOf } from './support/suite';
import { freshStorage, type TestStorage } from './support/test-storage';
import { eventually } from './support/waiting';

// A PostgreSQL of this file's own, because it gets stopped.
let postgres: PostgresCluster;
let storage: TestStorage;
let servers: ServerProcess[];
/** One sign-in, made on the first server, at each of the two. */
let admin: StaffCaller[];

beforeAll(async () => {
  postgres = await startPostgresCluster();
});
beforeEach(async () => {
  storage = await freshStorage(postgres.url);
  servers = await atOnce(2, () => new ServerProcess(storage).ready());
  await addFixtures(storage);
  const signedIn = await signInAt(servers[0].url, STAFF.admin);
  admin = servers.map(({ url }) => signedIn.at(url));
});
afterEach(async () => {
  await killServerProcesses();
  await storage.remove();
});
afterAll(() => postgres.remove());

test('started together on an empty database, they share tokens, photos and pauses', async () => {
  const photo = await admin[0].upload();
  await admin[1].send({ media: [photo] });
  expect((await admin[1].get(`/media/${photo.path}`)).status).toBe(200);

  const guess = { email: STAFF.regular.email, password: 'a guess' };
  const guesses = await atOnce(14, n =>
    admin[n % 2].post('/auth/sign-in', guess),
  );
  expect(statusesOf(guesses)).toEqual([
    ...Array(10).fill(401),
    ...Array(4).fill(429),
  ]);

  await admin[1].post('/auth/sign-out', admin[1].tokens);
  expect(await admin[0].get('/me')).toMatchObject(refused('signed_out'));
});

test('the same message or verdict sent to both counts once', async () => {
  const author = await signInAt(servers[1].url, STAFF.regular);
  for (let round = 0; round < 20; round += 1) {
    const draft = author.draft();
    const sends = await atOnce(2, n =>
      author.at(servers[n].url).post('/messages', draft),
    );
    expect(statusesOf(sends)).toEqual([200, 201]);
    const verdicts = await atOnce(4, n =>
      admin[n % 2][n < 2 ? 'approve' : 'reject'](draft.id),
    );
    expect(statusesOf(verdicts)).toEqual([200, 409, 409, 409]);
  }
});

test('killing one loses nothing that it acknowledged', async () => {
  const sent = await sendUntilInterrupted(admin[0], () =>
    servers[0].end('SIGKILL'),
  );
  await expectNothingLost(admin[1], sent);
});

test.each(['fast', 'immediate'] as const)(
  'a %s stop of PostgreSQL under load gives 503s, and they recover by themselves',
  async mode => {
    const sent = await sendUntilInterrupted(admin[0], () =>
      postgres.stop(mode),
    );
    for (const caller of admin)
      for (const reply of [
        await caller.get('/health'),
        await caller.get('/walls/community'),
        await caller.post('/auth/refresh', caller.tokens),
      ])
        expect(reply).toMatchObject(refused('unavailable'));

    await postgres.start();
    for (const caller of admin)
      await eventually(
        async () => (await caller.get('/health')).status === 200,
      );
    await expectNothingLost(admin[0], sent);
    const statuses = servers.flatMap(server =>
      server.logLines.map(line => line.status),
    );
    expect(statuses).toContain(503);
    expect(statuses).not.toContain(500);
  },
);
