module.exports = {
  displayName: 'contract',
  transform: { '\\.ts$': '@swc/jest' },
};
