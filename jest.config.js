const untranspiledPackages = [
  '@?react-native[^/]*',
  '@notifee',
  '@react-navigation',
  '@reduxjs',
  '@shopify/react-native-skia',
  'immer',
  'nanoid',
  'nativewind',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/jest'],
  testEnvironment: '<rootDir>/jest/environment.js',
  testTimeout: 240_000,
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/react-native-skia/jestSetup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/jest/setup.js'],
  transform: {
    '\\.ttf$': require.resolve(
      '@react-native/jest-preset/jest/assetFileTransformer.js',
    ),
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
  ],
};
