import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout } from 'node:timers/promises';

/** Asks until the answer is truthy, and returns it. */
export async function eventually<Answer>(
  ask: () => Answer | Promise<Answer>,
): Promise<NonNullable<Answer>> {
  const giveUpAt = performance.now() + 90_000;
  while (performance.now() < giveUpAt) {
    const answer = await ask();
    if (answer) return answer;
    await setTimeout(5);
  }
  throw new Error(`This never came true: ${ask}`);
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}
