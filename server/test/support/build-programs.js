const { execFileSync } = require('node:child_process');

/** Tests that start real processes run server/dist, which must match the source. */
module.exports = ({ rootDir }) => {
  execFileSync(process.execPath, ['--import', 'tsx', 'build.ts'], {
    cwd: rootDir,
    stdio: 'inherit',
  });
};
