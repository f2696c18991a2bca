module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  overrides: [
    {
      // Jest runs CommonJS, so it needs the lazy import of the PDF code compiled to a require.
      test: (filename) => filename?.endsWith('shareSnapshot.ts'),
      env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
    },
  ],
};
