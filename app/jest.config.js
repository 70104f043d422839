const { transform } = require('../server/jest.config');

/** Plain Node. These tests start the real server, so they are compiled the way it is. */
const onNode = (displayName, folder) => ({
  displayName,
  testMatch: [`<rootDir>/test/${folder}/**/*.test.ts`],
  setupFilesAfterEnv: [
    '<rootDir>/test/support/set-up.ts',
    '<rootDir>/test/support/quiet-log.ts',
  ],
  transform,
});

const onPhone = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  // The presets would pick its ES module build.
  moduleNameMapper: { '^uuid$': require.resolve('uuid') },
  testMatch: ['<rootDir>/test/phone/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: [
    '<rootDir>/test/support/set-up.ts',
    '<rootDir>/test/phone/support/native-modules.ts',
    '<rootDir>/test/phone/support/text-size.ts',
  ],
});

module.exports = {
  projects: [
    onPhone('ios'),
    onPhone('android'),
    onNode('services', 'services'),
    onNode('outbox-simulation', 'simulation'),
  ],
};
