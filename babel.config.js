const path = require('node:path');

// Metro's inline requires leave out default imports and re-exports, so one name from a library's index
// would run the whole library. In src, and in these, which have no native part to set up, every import is lazy.
const LAZY = ['react-native-paper', 'react-native-web', '@react-navigation', 'zod'];
// On a phone these set up their native parts as they load, in an order that is left alone.
const LAZY_ON_WEB = ['react-native-gesture-handler', 'react-native-reanimated'];

const SOURCES = path.join(__dirname, 'src') + path.sep;

const isInside = (libraries, file) =>
  libraries.some((name) => file.replaceAll('\\', '/').includes(`/node_modules/${name}/`));

// On a phone, React Native's own index already loads each of its parts on first use.
const isPartOfReactNative = (specifier) => specifier.startsWith('react-native-web/');

module.exports = (api) => {
  if (api.env('test')) return { presets: ['babel-preset-expo'] };
  const isWeb = api.caller((caller) => caller?.platform === 'web');
  const libraries = isWeb ? [...LAZY, ...LAZY_ON_WEB] : LAZY;
  return {
    presets: [['babel-preset-expo', isWeb ? { lazyImports: isPartOfReactNative } : {}]],
    // Bundles only the parts of Paper that the app imports.
    plugins: [['react-native-paper/babel', { mappings: require.resolve('./scripts/lib/paperMappings.js') }]],
    overrides: [
      {
        test: (file = '') => file.startsWith(SOURCES) || isInside(libraries, file),
        presets: [['babel-preset-expo', { lazyImports: () => true }]],
      },
    ],
  };
};
