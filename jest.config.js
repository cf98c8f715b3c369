const preset = require('jest-expo/jest-preset');

/** Packages that ship only ES modules or uncompiled JSX. */
const COMPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@exodus/bytes',
  'gifted-charts-core',
  'react-error-boundary',
  'geolib',
  'suncalc',
];

module.exports = {
  preset: 'jest-expo',
  testMatch: ['**/*.test.ts?(x)'],
  testTimeout: 60_000,
  // Each suite loads React Native afresh, and a worker that has grown large is slow to exit.
  workerIdleMemoryLimit: '600MB',
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [`/node_modules/(?!${COMPILED.join('|')})`],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    'react-native-unistyles/mocks',
    './src/theme/register.ts',
  ],
};
