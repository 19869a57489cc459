const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Published only as ES modules, so Jest must transform them as it does Expo's packages.
const ES_MODULES = 'supercluster|kdbush|uuid';

const on = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  setupFiles: ['<rootDir>/test/setup.ts'],
  transformIgnorePatterns: transformIgnorePatterns.map(
    (pattern) => `(?!/node_modules/(${ES_MODULES})/)${pattern}`,
  ),
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
});

module.exports = { testTimeout: 60_000, projects: [on('ios'), on('android')] };
