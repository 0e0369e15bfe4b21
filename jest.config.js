const { availableParallelism } = require('node:os');

const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@noble',
  '@scure',
  '@shopify/flash-list',
  'lucide-react-native',
  'otpauth',
  'p-limit',
  'react-error-boundary',
  'standard-navigation',
  'uuid',
  'yocto-queue',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setUpLibraries.js'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/browser/'],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  // The first test of a whole-app file also pays for transforming the libraries.
  testTimeout: 60_000,
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  // A worker retains about 100 MB for each whole-app file that it has run.
  workerIdleMemoryLimit: '768MB',
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
};
