module.exports = {
  presets: ['module:@react-native/babel-preset'],
  env: {
    // Bundles only the Paper components in use.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
