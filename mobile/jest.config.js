const on = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  setupFiles: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
});

module.exports = { projects: [on('ios'), on('android')] };
