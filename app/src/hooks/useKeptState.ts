import { useEffect, useState } from 'react';

/**
 * Like `useState`, for unsaved work that must outlast the lock or a change of role, which both mount every screen anew.
 * The value is kept in `kept` for as long as `key` lives.
 */
export function useKeptState<Key extends object, Value>(
  kept: WeakMap<Key, Value>,
  key: Key,
  initial: () => Value,
) {
  const state = useState(() => kept.get(key) ?? initial());
  const [value] = state;
  useEffect(() => void kept.set(key, value), [kept, key, value]);
  return state;
}
