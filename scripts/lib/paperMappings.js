// Where Paper's Babel plugin finds each name. Its own list lacks the themes, and one unlisted name bundles all of Paper.
const listed = require('react-native-paper/lib/mappings.json');

const MD3LightTheme = { path: 'lib/module/styles/themes/v3/LightTheme', name: 'MD3LightTheme' };

module.exports = { ...listed, mappings: { ...listed.mappings, MD3LightTheme } };
