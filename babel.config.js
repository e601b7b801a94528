module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module-resolver',
      {
        cwd: 'babelrc',
        root: ['./src'],
        alias: {core: './core'},
        extensions: ['.ts', '.tsx', '.js', '.json'],
      },
    ],
    // zod re-exports namespaces, which the preset leaves as they are.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
