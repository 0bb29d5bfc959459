const { compilerOptions } = require('./tsconfig.json');

const alias = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([name, [path]]) => [
    name.replace('/*', ''),
    path.replace('/*', ''),
  ]),
);

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { cwd: __dirname, alias }],
    // Zod uses `export * as`.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
