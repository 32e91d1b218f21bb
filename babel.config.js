module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Rewrites imports from Paper's index so that unused components are not bundled.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
