const UNTRANSPILED_PACKAGE_PREFIXES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'color',
];

module.exports = {
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      setupFiles: ['<rootDir>/test/support/setup-unit.ts'],
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
    },
    ...['android', 'ios'].map((platform) => ({
      displayName: platform,
      preset: `jest-expo/${platform}`,
      transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`],
      testMatch: ['<rootDir>/test/phone/**/*.test.{ts,tsx}'],
    })),
  ],
};
