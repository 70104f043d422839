import { runTool } from '../support/run';

export default function simulate(jestArgs: string[]): void {
  runTool('jest', [...jestArgs, '--selectProjects', 'outbox-simulation'], {
    cwd: 'app',
    env: { SIMULATION_RUNS: process.env.SIMULATION_RUNS ?? '10000' },
  });
}
