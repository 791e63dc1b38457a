module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Imports only the Paper components that we use.
    production: {plugins: ['react-native-paper/babel']},
    // Jest cannot run `import()`, which lazy screens use.
    test: {plugins: ['dynamic-import-node']},
  },
};
