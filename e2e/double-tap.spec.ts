import fc from 'fast-check';
import { SCENES } from './support/double-tap/scenes';
import { missingFrom, Trials } from './support/double-tap/trial';
import { expect, test } from './support/test';

const SEED = Number(process.env.DOUBLE_TAP_SEED ?? 1);

/** Milliseconds after the first tap: a bounce, a double tap, and an impatient second try. */
const GAPS = fc.tuple(
  fc.integer({ min: 40, max: 150 }),
  fc.integer({ min: 160, max: 300 }),
  fc.integer({ min: 310, max: 450 }),
);

for (const [number, [title, scene]] of Object.entries(SCENES).entries())
  test(`${title}: no double tap publishes or deletes what one tap would not (seed ${SEED})`, async ({
    browser,
    home,
  }) => {
    test.setTimeout(5 * 60_000);
    const trials = new Trials(browser, home, scene);
    const names = await trials.controls();
    const gapsFor = fc.sample(fc.noBias(GAPS), {
      seed: SEED + number,
      numRuns: names.length,
    });
    const effective: string[] = [];
    for (const [index, name] of names.entries())
      await test.step(name, async () => {
        const harm = await trials.harmOf(name, gapsFor[index]);
        if (harm.length === 0) return;
        effective.push(name);
        const stray = missingFrom(await trials.harmOf(name, []), harm);
        expect.soft(stray, `"${name}", gaps ${gapsFor[index]}`).toEqual([]);
      });
    await trials.close();
    // A finger's first tap does count, and the test sees what it does.
    for (const label of scene.effective ?? [])
      expect(effective.join()).toContain(label);
  });
