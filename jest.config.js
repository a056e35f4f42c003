const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@fortawesome/react-native-fontawesome',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'fluentui-emoji',
  'immer',
  'nativewind',
  'react-redux',
  'stemmer',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver.js',
  testEnvironment: '<rootDir>/test/setup/environment.js',
  testMatch: ['**/*.test.{js,jsx}'],
  maxWorkers: '100%',
  testTimeout: 120_000,
  globalSetup: '<rootDir>/test/setup/compileStyles.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup/configureTests.js'],
  transform: {
    '\\.(js|jsx|mjs|ts|tsx)$': 'babel-jest',
    '\\.svg$': '<rootDir>/test/setup/svgTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
  ],
};
