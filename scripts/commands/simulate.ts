import { randomInt } from 'node:crypto';
import { runTool } from '../support/run';

/** In milliseconds, and generous: they are there to end a loop that never yields. The test itself reports a schedule that waits for ever. */
const START_AND_SHRINK_TIME = 5 * 60_000;
const TIME_PER_SCHEDULE = 500;

export default function simulate(jestArgs: string[]): void {
  const seed = process.env.SIMULATION_SEED || String(randomInt(2 ** 31));
  const runs = process.env.SIMULATION_RUNS || '10000';
  console.log(`SIMULATION_SEED=${seed} SIMULATION_RUNS=${runs}`);
  runTool('jest', [...jestArgs, '--selectProjects', 'outbox-simulation'], {
    cwd: 'app',
    env: { SIMULATION_SEED: seed, SIMULATION_RUNS: runs },
    timeLimit: START_AND_SHRINK_TIME + Number(runs) * TIME_PER_SCHEDULE,
  });
}
