require('tsx/cjs/api').require('./scripts/lib/carried.ts', __filename).writeCarried();

const BLE_DOUBLE = { '^react-native-ble-plx$': '<rootDir>/rig/phone/blePlx.ts' };

const MODULES_ONLY = ['@noble', '@scure'];

const UNTRANSPILED = [
  ...MODULES_ONLY,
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

// The emulator calls Math on every timer tick, and a global is slow to reach inside Jest's sandbox.
const SHARED = { moduleNameMapper: BLE_DOUBLE, sandboxInjectedGlobals: ['Math'] };

module.exports = {
  testTimeout: 240_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/tests/{unit,sketch,link,phone,browser,release}/*.test.js'],
      transform: {
        '\\.[jt]s$': [
          'babel-jest',
          {
            configFile: false,
            presets: ['@babel/preset-typescript'],
            plugins: ['@babel/plugin-transform-modules-commonjs'],
          },
        ],
      },
      transformIgnorePatterns: [`node_modules/(?!(${MODULES_ONLY.join('|')})/)`],
      ...SHARED,
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver.js',
      testMatch: ['<rootDir>/tests/app/*.test.js'],
      setupFiles: ['react-native-gesture-handler/jestSetup.js'],
      setupFilesAfterEnv: ['<rootDir>/tests/support/nativeModules.js'],
      transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED.join('|')})/)`],
      ...SHARED,
    },
  ],
};
