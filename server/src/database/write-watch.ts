// Catches a query inside a write that forgets the write's `tx`. It would wait for ever on SQLite, and miss the transaction on PostgreSQL.

import { AsyncLocalStorage } from 'node:async_hooks';
import { SECOND } from '../common/time';
import type { Work } from './engine';

/**
 * On Node 20 and 22, AsyncLocalStorage slows every promise of the process while it is on. So it is on only during a write,
 * and for only so many writes. The mistake is in the code, and shows in those as it would in the others.
 */
const MOST_WATCHED_IN_A_SECOND = 100;

const runningWrite = new AsyncLocalStorage<{ isOpen: boolean }>();
let openWrites = 0;
let secondEndsAt = 0;
let watchesLeft = 0;

function takeWatch(): boolean {
  const now = performance.now();
  if (now >= secondEndsAt) {
    secondEndsAt = now + SECOND;
    watchesLeft = MOST_WATCHED_IN_A_SECOND;
  }
  return watchesLeft-- > 0;
}

export function refuseInsideWrite(): void {
  if (runningWrite.getStore()?.isOpen)
    throw new Error('A query inside a write must use the write’s `tx`.');
}

/** For the work of a write that is about to start. Throws if that is inside another. */
export function watched<Result>(work: Work<Result>): Work<Result> {
  refuseInsideWrite();
  if (!takeWatch()) return work;
  return async tx => {
    const write = { isOpen: true };
    openWrites += 1;
    try {
      return await runningWrite.run(write, work, tx);
    } finally {
      write.isOpen = false;
      openWrites -= 1;
      if (openWrites === 0) runningWrite.disable();
    }
  };
}
