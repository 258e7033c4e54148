const UNTRANSPILED_PACKAGES = [
  '@react-native',
  'react-native',
  '@react-navigation',
  'standard-navigation',
  'uilib-native',
  'react-intl',
  'intl-messageformat',
  '@formatjs',
  'immer',
  'react-redux',
  '@reduxjs',
  'uuid',
  'supercluster',
  'kdbush',
];

module.exports = {
  displayName: 'react-native',
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  testMatch: [
    '<rootDir>/**/*.test.tsx',
    '<rootDir>/device/native/**/*.test.ts',
  ],
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  ],
};
