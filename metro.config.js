const { getDefaultConfig } = require('expo/metro-config');
const tsx = require('tsx/cjs/api');

tsx.require('./scripts/lib/carried.ts', __filename).keepCarriedFresh();

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, not at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
