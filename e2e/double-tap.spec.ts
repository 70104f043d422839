import fc from 'fast-check';
import { SCENES } from './support/double-tap/scenes';
import { missingFrom, Trials } from './support/double-tap/trial';
import { Home } from './support/home';
import { expect, test } from './support/test';

const SEED = Number(process.env.DOUBLE_TAP_SEED ?? 1);
/** A trial is mostly waiting, so several run side by side, each with its own server. */
const AT_ONCE = 4;

/** Milliseconds after the first tap: a bounce, a double tap, and an impatient second try. */
const GAPS = fc.tuple(
  fc.integer({ min: 40, max: 150 }),
  fc.integer({ min: 160, max: 300 }),
  fc.integer({ min: 310, max: 450 }),
);

test(`no double tap publishes or deletes what one tap would not (seed ${SEED})`, async ({
  browser,
}) => {
  test.setTimeout(20 * 60_000);
  const scenes = [...Object.entries(SCENES).entries()];
  const faults: string[] = [];
  const effective: string[] = [];

  async function tryScene(trials: Trials, title: string, seed: number) {
    const names = await trials.controls();
    const gapsFor = fc.sample(fc.noBias(GAPS), { seed, numRuns: names.length });
    for (const [index, name] of names.entries())
      await test.step(`${title}: ${name}`, async () => {
        const harm = await trials.harmOf(name, gapsFor[index]);
        if (harm.length === 0) return;
        effective.push(name);
        const stray = missingFrom(await trials.harmOf(name, []), harm);
        if (stray.length > 0)
          faults.push(
            `${title}, "${name}", gaps ${gapsFor[index]}: ${stray.join('; ')}`,
          );
      });
  }

  async function work() {
    const home = await Home.open();
    for (let next; (next = scenes.shift());) {
      const [number, [title, scene]] = next;
      const trials = new Trials(browser, home, scene);
      await tryScene(trials, title, SEED + number).catch(error =>
        faults.push(`${title} could not be tried: ${error.message}`),
      );
      await trials.close();
    }
    await home.close();
  }

  await Promise.all(Array.from({ length: AT_ONCE }, work));
  expect(faults).toEqual([]);
  // A finger's first tap does count, and the test sees what it does.
  for (const label of ['Approve', 'Publish', 'Withdraw', 'Remove', 'Delete'])
    expect(effective.join()).toContain(label);
});
