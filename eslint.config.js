const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const REACT = ['react', 'react-*', '!react-native-ble-plx', 'expo*', '@react-navigation/*', '@expo/*'];
const BLUETOOTH = ['react-native-ble-plx', '**/transport/ble/*', '**/transport/plx/*', '**/transport/web/*'];
const STORE = ['@reduxjs/*', 'redux-persist', '**/reducers', '**/reducers/*', '**/store/*'];
const SCREENS = ['**/components/**', '**/screens/*', '**/navigation/*', '**/hooks/*', '**/constants/*'];
const SIMULATION = ['**/transport/fake/*', '**/demo/*'];
const TOOLING = ['**/rig/**', '**/bench/**', '**/scripts/**', '**/tests/**', 'avr8js', 'node:*'];

/** Data runs screen → store → link → transport, and no layer imports one above it. */
const layer = (files, ...forbidden) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group: [...forbidden.flat(), ...TOOLING] }] }] },
});

module.exports = defineConfig([
  { ignores: ['build', 'dist', 'android', 'ios', '.expo'] },
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { rules: { 'max-lines': ['error', 320] } },
  {
    files: ['tests/**', '*.js', 'scripts/*.mjs'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },

  layer(['App.tsx'], SIMULATION, ['**/browser/*', '**/transport/web/*']),
  layer(['src/{components,screens,navigation,hooks,constants}/**'], BLUETOOTH, SIMULATION, [
    '**/services/link/*',
    '**/services/protocol/*',
    '**/connection/connection',
  ]),
  layer(['src/{store,reducers}/**'], REACT, SCREENS, BLUETOOTH, SIMULATION),
  layer(['src/model/**'], REACT, SCREENS, STORE, BLUETOOTH, ['**/services/**']),
  layer(['src/services/platform/**'], SCREENS, STORE, SIMULATION),
  {
    ...layer(['src/services/**'], REACT, SCREENS, STORE, BLUETOOTH, SIMULATION),
    ignores: ['src/services/{platform,transport}/**'],
  },
  layer(['src/services/transport/**'], REACT, SCREENS, STORE, ['**/link/*', '**/connection/*']),
  {
    files: ['src/services/{protocol,link,connection,transport}/**'],
    rules: { 'no-restricted-globals': ['error', 'setTimeout', 'setInterval', 'Date', 'performance'] },
  },
]);
