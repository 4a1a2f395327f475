const onNode = require('@rail/config/jest-node');

module.exports = {
  ...onNode,
  moduleNameMapper: {
    ...onNode.moduleNameMapper,
    '^@/(.*)$': '<rootDir>/../../apps/mobile/src/$1',
  },
};
