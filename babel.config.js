module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Bundles only the parts of Paper that the app imports.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
