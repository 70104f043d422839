import { ROUNDS } from '../../src/services/device/key-derivation';

// Thousands of sign-ins need not each derive a key slowly.
Object.assign(ROUNDS, { pin: 1, password: 2 });

/** Some releases of iOS refuse a longer value. */
const LONGEST_SECRET = 2048;

export class FakeKeychain {
  secrets = new Map<string, string>();
  readonly unreadableNames = new Set<string>();
  /** As after a restart of the phone, before its screen was first unlocked. */
  locked = false;

  get text() {
    return JSON.stringify([...this.secrets]);
  }

  /** How many send tokens lie open. */
  get sendTokens() {
    return [...this.secrets.values()].filter(text =>
      text.includes('"sendToken":"'),
    ).length;
  }

  get hasOpenKey() {
    return this.secrets.has('open-key');
  }

  store(perform) {
    const call = (label, effect) =>
      perform(label, () => {
        if (this.locked) throw new Error('The phone is locked');
        return effect();
      });
    return {
      read: name =>
        call('read', () => {
          if (this.unreadableNames.has(name)) throw new Error('Cannot decrypt');
          return this.secrets.get(name) ?? null;
        }),
      write: (name, text) =>
        call(`set secret ${name}`, () => {
          if (text.length > LONGEST_SECRET) throw new Error('Too long');
          this.unreadableNames.delete(name);
          this.secrets.set(name, text);
        }),
      clear: name =>
        call(`remove secret ${name}`, () => void this.secrets.delete(name)),
    };
  }
}
