jest.mock('expo-constants', () => ({
  expoConfig: { hostUri: 'laptop.example:8081' },
}));

function addressOf(build: 'development' | 'release', configured: string) {
  globalThis.__DEV__ = build === 'development';
  process.env.EXPO_PUBLIC_API_URL = configured;
  jest.resetModules();
  return jest.requireActual('../../../src/services/device/server-url')
    .serverUrl;
}

test.each([
  ['release', 'https://care.example/', 'https://care.example'],
  ['development', 'http://care.example:4000', 'http://care.example:4000'],
  ['development', '', 'http://laptop.example:3000'],
])('a %s build given "%s" uses %s', (build, configured, address) => {
  expect(addressOf(build, configured)).toBe(address);
});

test.each(['', 'http://care.example', 'care.example'])(
  'a release build given "%s" stops and names the setting',
  configured => {
    expect(() => addressOf('release', configured)).toThrow(
      'EXPO_PUBLIC_API_URL',
    );
  },
);
