const { getDefaultConfig } = require('expo/metro-config');
const tsx = require('tsx/cjs/api');

tsx.require('./scripts/lib/carried.ts', __filename).keepCarriedFresh();

module.exports = getDefaultConfig(__dirname);
