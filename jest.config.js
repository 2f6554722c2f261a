const BLE_DOUBLE = { '^react-native-ble-plx$': '<rootDir>/rig/phone/blePlx.ts' };

const UNTRANSPILED = [
  '(jest-)?react-native.*',
  '@react-native.*',
  'expo.*',
  '@expo.*',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'uuid',
  'immer',
  'react-redux',
  '@reduxjs',
];

module.exports = {
  testTimeout: 240_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/tests/{unit,sketch,link,browser,release}/*.test.js'],
      transform: {
        '\\.[jt]s$': [
          'babel-jest',
          { configFile: false, presets: ['@babel/preset-typescript'], plugins: ['@babel/plugin-transform-modules-commonjs'] },
        ],
      },
      moduleNameMapper: BLE_DOUBLE,
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver.js',
      testMatch: ['<rootDir>/tests/app/*.test.js'],
      setupFiles: ['react-native-gesture-handler/jestSetup.js'],
      setupFilesAfterEnv: ['<rootDir>/tests/support/nativeModules.js'],
      transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED.join('|')})/)`],
      moduleNameMapper: BLE_DOUBLE,
    },
  ],
};
