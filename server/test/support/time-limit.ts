// Only there to end a test that hangs: several start whole servers, on machines of any speed.
jest.setTimeout(120_000);
