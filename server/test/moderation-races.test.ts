import fc from 'fast-check';
import { historyOf } from '../src/messages/message-history';
import { RESIDENTS } from './support/fixtures';
import { homeForEachTest } from './support/suite';

const home = homeForEachTest();

const WALLS = [null, RESIDENTS.anna.familyId, RESIDENTS.bert.familyId];
const wallPath = (familyId: string | null) =>
  familyId ? `/walls/family/${familyId}` : '/walls/community';

const plannedMessage = fc.record({
  author: fc.constantFrom('regular', 'contributor', 'admin'),
  familyId: fc.constantFrom(...WALLS),
});
const step = fc.record({
  action: fc.constantFrom(
    'submit',
    'edit',
    'edit',
    'approve',
    'approve',
    'reject',
    'remove',
    'withdraw',
  ),
  message: fc.nat(1),
  admin: fc.constantFrom('admin', 'secondAdmin'),
  /** Whether the administrator reloads the message first, or acts on what they last saw. */
  reloads: fc.boolean(),
});
/** The steps of one round are sent at the same moment. */
const rounds = fc.array(fc.array(step, { minLength: 1, maxLength: 5 }), {
  minLength: 2,
  maxLength: 5,
});

/** Plays the steps against one message, and keeps every success. */
class Player {
  readonly wins: { action: string; status: number; read: any; body: any }[] =
    [];
  private readonly lastSeen = {};
  private edits = 0;

  constructor(
    private readonly author: string,
    readonly draft: any,
  ) {}

  async play({ action, admin, reloads }): Promise<void> {
    const { id } = this.draft;
    if (reloads) {
      const { status, body } = await home[admin].get(`/messages/${id}`);
      if (status === 200) this.lastSeen[admin] = body;
    }
    const read = this.lastSeen[admin] ?? {
      text: this.draft.text,
      version: 1,
      status: this.author === 'admin' ? 'published' : 'pending_review',
    };
    const statusHasChanged = this.wins.some(
      win =>
        !['submit', 'edit'].includes(win.action) &&
        win.body.version > read.version,
    );
    const text = `Edit ${++this.edits}`;
    const { status, body } = await (action === 'submit'
      ? home[this.author].post('/messages', this.draft)
      : home[action === 'withdraw' ? this.author : admin][action](id, {
          version: read.version,
          text,
        }));
    expect([200, 201, 404, 409]).toContain(status);
    if (statusHasChanged && action === 'edit')
      expect(body.code).toBe('already_handled');
    if (status < 300) this.wins.push({ action, status, read, body });
  }

  won(action: string) {
    return this.wins.filter(win => win.action === action);
  }

  /** What its wall must show by the successes alone, or null. */
  get onWall() {
    const published =
      this.author === 'admin' ? this.won('submit') : this.won('approve');
    if (published.length === 0 || this.won('remove').length > 0) return null;
    const edits = this.won('edit').map(win => win.body);
    const last = edits.sort((a, b) => a.version - b.version).at(-1);
    return { id: this.draft.id, text: (last ?? this.draft).text };
  }
}

async function expectWalls(players: Player[]): Promise<void> {
  for (const familyId of WALLS) {
    const shown = await home.regular.readAll(wallPath(familyId));
    const expected = players
      .filter(player => player.draft.familyId === familyId)
      .flatMap(player => player.onWall ?? []);
    expect(new Set(shown.map(({ id, text }) => ({ id, text })))).toEqual(
      new Set(expected),
    );
  }
}

async function expectOneWinnerPerRace(player: Player): Promise<void> {
  const created = player.wins.filter(win => win.status === 201);
  expect(created).toHaveLength(Math.min(1, player.wins.length));
  expect(
    ['approve', 'reject', 'withdraw'].flatMap(action => player.won(action))
      .length,
  ).toBeLessThanOrEqual(1);
  expect(player.won('remove').length).toBeLessThanOrEqual(1);
  const changes = player.wins.filter(win => win.action !== 'submit');
  const versions = changes.map(win => win.body.version);
  expect(versions.sort((a, b) => a - b)).toEqual(
    changes.map((_, index) => index + 2),
  );
  for (const action of ['approve', 'reject', 'remove'])
    for (const { read, body } of player.won(action))
      expect(body.text).toBe(read.text);
  for (const { read, body } of player.won('edit'))
    expect(body.status).toBe(read.status);

  const recorded =
    (await historyOf(home.standIn.database.read, player.draft.id)) ?? [];
  const done = player.wins.filter(
    win => win.action !== 'submit' || win.status === 201,
  );
  expect(recorded.map(entry => entry.action).sort()).toEqual(
    done.map(win => win.action).sort(),
  );
}

test('whatever happens at once, walls hold only what was approved as read, and each race has one winner', async () => {
  const twoMessages = fc.tuple(plannedMessage, plannedMessage);
  const property = fc.asyncProperty(
    twoMessages,
    rounds,
    async (plans, rounds) => {
      await home.standIn.forgetMessages();
      const players = plans.map(
        ({ author, familyId }) =>
          new Player(author, home[author].draft({ familyId })),
      );
      // The first message exists from the start; the second only once a step submits it.
      await players[0].play({
        action: 'submit',
        admin: 'admin',
        reloads: false,
      });
      for (const steps of rounds) {
        await Promise.all(steps.map(one => players[one.message].play(one)));
        await expectWalls(players);
      }
      for (const player of players) await expectOneWinnerPerRace(player);
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 80 });
});
