// These packages ship ES modules or untranspiled source.
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@dr.pogodin',
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'expo',
  'immer',
  'lucide-react-native',
  'react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const SCRIPT_PATTERN = '\\.[jt]sx?$';

const createProject = platform => {
  const { watchPlugins, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  const [transformer, { caller }] = preset.transform[SCRIPT_PATTERN];
  const scriptTransform = [
    transformer,
    {
      // The phone builds' engine, which needs fewer transforms than the default one.
      caller: { ...caller, engine: 'hermes' },
      // The project has neither file, and Babel would search for them once per module.
      babelrc: false,
      browserslistConfigFile: false,
    },
  ];
  return {
    ...preset,
    testMatch: [`<rootDir>/test/**/*.test?(.${platform}).ts?(x)`],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/nativeMocks.ts'],
    clearMocks: true,
    transform: {
      ...preset.transform,
      [SCRIPT_PATTERN]: scriptTransform,
      '\\.mjs$': scriptTransform,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
      '/node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/',
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // The worklets plugin cannot process its CommonJS build.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      // Jest has no XMLHttpRequest. The Node build of axios reaches the test API.
      '^axios$': require.resolve('axios'),
    },
  };
};

module.exports = {
  projects: ['android', 'ios'].map(createProject),
  globalSetup: '<rootDir>/test/support/globalSetup.js',
  globalTeardown: '<rootDir>/test/support/globalTeardown.js',
  maxWorkers: 2,
  testTimeout: 120_000,
};
