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
      // As in the bundles, React Compiler runs on the project's files and not on libraries.
      transform: {
        '^(?!.*node_modules).*\\.tsx?$': [
          'babel-jest',
          { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
        ],
      },
      transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`],
      testMatch: ['<rootDir>/test/phone/**/*.test.{ts,tsx}'],
    })),
  ],
};
