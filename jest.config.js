/** Packages that publish ES modules, Flow or TypeScript, which Jest must transform. */
const TRANSFORMED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  '@maplibre',
  '@exodus/bytes',
  'd3-',
  'internmap',
  'p-limit',
  'tinyqueue',
  'uuid',
  'yocto-queue',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/setupTests.ts'],
  moduleNameMapper: {
    // The CommonJS build evaluates every react-native export, including native-only modules.
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
  },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`],
  // The first test of a run transforms React Native's lazily loaded modules.
  testTimeout: 120_000,
  // The default leaves one core idle, which serializes the run on a two-core machine.
  maxWorkers: '100%',
};
