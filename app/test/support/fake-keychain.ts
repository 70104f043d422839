export class FakeKeychain {
  secret = null;
  /** As after a restart of the phone, before its screen was first unlocked. */
  locked = false;

  store(perform) {
    const call = (label, effect) =>
      perform(label, () => {
        if (this.locked) throw new Error('The phone is locked');
        return effect();
      });
    return {
      read: () => call('read', () => this.secret),
      write: text => call('set secret', () => (this.secret = text)),
      clear: () => call('remove secret', () => (this.secret = null)),
    };
  }
}
