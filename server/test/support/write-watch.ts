// Importing this makes a query throw if it runs inside a write and forgets the write's `tx`.
// In production that query would wait for ever on SQLite, and miss the transaction on PostgreSQL.
import { AsyncLocalStorage } from 'node:async_hooks';
import { Database } from '../../src/database/database';

const runningWrite = new AsyncLocalStorage<{ isOpen: boolean }>();

function requireOutsideWrite(): void {
  if (runningWrite.getStore()?.isOpen)
    throw new Error('A query inside a write must use the write’s `tx`.');
}

const { prototype } = Database;
const { write } = prototype;
const read = Object.getOwnPropertyDescriptor(prototype, 'read')?.get;

Object.defineProperty(prototype, 'read', {
  get() {
    requireOutsideWrite();
    return read?.call(this);
  },
});

prototype.write = function (this: Database, work, locks) {
  requireOutsideWrite();
  const watched: typeof work = async tx => {
    const state = { isOpen: true };
    try {
      return await runningWrite.run(state, work, tx);
    } finally {
      state.isOpen = false;
    }
  };
  return write.call(this, watched, locks) as ReturnType<typeof work>;
};
