// The suite runs on SQLite, or on PostgreSQL when TEST_DATABASE_URL is set.
// A file named *.sqlite.test.ts or *.postgres.test.ts belongs to that database alone.
const otherDatabase = process.env.TEST_DATABASE_URL ? 'sqlite' : 'postgres';

module.exports = {
  displayName: 'server',
  testMatch: ['<rootDir>/test/**/*.test.ts'],
  testPathIgnorePatterns: [`\\.${otherDatabase}\\.test\\.ts$`],
  globalSetup: '<rootDir>/test/support/build-programs.js',
  setupFilesAfterEnv: [
    '<rootDir>/test/support/time-limit.ts',
    '<rootDir>/test/support/write-watch.ts',
  ],
  transform: {
    '\\.ts$': [
      '@swc/jest',
      {
        jsc: {
          target: 'es2023',
          parser: { syntax: 'typescript', decorators: true },
          transform: { legacyDecorator: true, decoratorMetadata: true },
        },
      },
    ],
  },
};
