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
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [`/node_modules/(?!${COMPILED.join('|')})`],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    'react-native-unistyles/mocks',
    './src/theme/register.ts',
  ],
};
