const ES_MODULE_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@notifee',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'immer',
  'nativewind',
  'react-redux',
];

// Every test runs once as each phone, so `Platform.OS` branches are both tried.
module.exports = {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    resolver: 'react-native-reanimated/jest/resolver',
    moduleNameMapper: { '\\.css$': '<rootDir>/test/support/stylesheet.ts', '^@/(.*)$': '<rootDir>/$1' },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/react-native-reanimated/plugin/',
    ],
  })),
};
