const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

const TESTS = '(\\.test\\.tsx?$|/__tests__/)';

const NATIVE_ONLY_PACKAGES = [
  '@bugsnag',
  '@notifee',
  '@react-native-async-storage',
  '@react-native-clipboard',
  '@react-native-community',
  'react-native-(blob-util|device-info|image-picker|keychain|maps|quick-crypto|share|vision-camera)',
];

module.exports = {
  forbidden: [
    forbid('no-unresolved-imports', {}, { couldNotResolve: true }),
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid(
      'product-imports-no-tooling',
      { path: '^(app|contract|server)/', pathNot: TESTS },
      { path: '^(dev|test|bench)/' },
    ),
    forbid('dev-imports-no-tests', { path: '^dev/' }, { path: '^(test|bench)/' }),
    forbid('contract-imports-no-workspace', { path: '^contract/' }, { path: '^(app|server)/' }),
    forbid('app-imports-no-server', { path: '^app/', pathNot: TESTS }, { path: '^server/' }),
    forbid('server-imports-no-app', { path: '^server/' }, { path: '^app/' }),
    forbid(
      'screens-import-no-navigator',
      { path: '^app/src/screens/' },
      { path: '^app/src/navigation/' },
    ),
    forbid(
      'components-and-hooks-import-no-screen',
      { path: '^app/src/(components|hooks)/' },
      { path: '^app/src/(screens|navigation)/' },
    ),
    forbid(
      'services-import-no-ui',
      { path: '^app/src/(services|store|i18n|theme|utils)/' },
      { path: '^app/src/(screens|navigation|components|hooks)/' },
    ),
    forbid(
      'device-imports-no-app-code',
      { path: '^app/src/device/' },
      { path: '^app/src/', pathNot: '^app/src/device/' },
    ),
    forbid(
      'only-entry-points-import-adapters',
      { path: '^app/(App|src/)', pathNot: '^app/src/device/' },
      { path: '^app/src/device/(native|browser|shared)/' },
    ),
    forbid(
      'only-native-adapters-import-native-packages',
      { path: '^app/(App|src/|web/)', pathNot: '^app/src/device/native/' },
      { path: NATIVE_ONLY_PACKAGES.map(name => `node_modules/${name}`) },
    ),
  ],
  options: {
    doNotFollow: 'node_modules',
    exclude: '^app/(android|ios|web/dist)/|^server/dist/',
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
