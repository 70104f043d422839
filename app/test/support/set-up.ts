// Only there to end a test that hangs: a cold run compiles React Native first.
jest.setTimeout(120_000);
