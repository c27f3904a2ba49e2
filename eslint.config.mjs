import reactNativeConfig from '@react-native/eslint-config/flat';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import importX from 'eslint-plugin-import-x';

// A layer may import only from itself and from the layers listed after it.
const MOBILE_LAYERS = [
  ['navigations'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['redux'],
  ['api', 'device'],
  ['constants', 'locales', 'types', 'utils'],
];
const BACKEND_LAYERS = [
  ['api', 'jobs', 'commands'],
  ['services'],
  ['db', 'storage'],
  ['core'],
];

const SHIPPED_FILES = [
  'contract/src/**/*.ts',
  'backend/src/**/*.ts',
  'mobile/src/**/*.{ts,tsx}',
  'mobile/{index.ts,App.tsx}',
];

const createLayerZones = (sourceDirectory, layers) => {
  const resolvePaths = names => names.map(name => `${sourceDirectory}/${name}`);
  return layers.slice(1).map((layer, index) => ({
    target: resolvePaths(layer),
    from: resolvePaths(layers.slice(0, index + 1).flat()),
  }));
};

export default [
  {
    ignores: [
      '**/{dist,.cache,.data,test-results,playwright-report}/',
      'mobile/{android,ios}/',
    ],
  },
  ...reactNativeConfig,
  {
    files: ['**/*.js'],
    languageOptions: { parserOptions: { requireConfigFile: false } },
  },
  {
    rules: {
      'no-void': ['error', { allowAsStatement: true }],
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    files: SHIPPED_FILES,
    plugins: { 'import-x': importX },
    settings: { 'import-x/resolver-next': [createTypeScriptImportResolver()] },
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            ...createLayerZones('mobile/src', MOBILE_LAYERS),
            ...createLayerZones('backend/src', BACKEND_LAYERS),
            { target: ['contract', 'mobile'], from: 'backend' },
            { target: ['contract', 'backend'], from: 'mobile' },
            {
              target: ['contract', 'mobile', 'backend'],
              from: ['dev', 'bench', 'test', 'mobile/test', 'backend/test'],
            },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Identifier[name=/^(__DEV__|NODE_ENV)$/]',
          message: 'Inject what differs by environment from the entry point.',
        },
        {
          selector:
            'BinaryExpression[left.property.name="OS"][right.value="web"]',
          message: 'Inject what differs in a browser from the dev entry point.',
        },
      ],
    },
  },
  {
    files: [...SHIPPED_FILES, '{dev,bench}/**/*.{ts,tsx}'],
    ignores: ['**/test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['backend/src/{api,jobs,commands}/**'],
    rules: { 'no-restricted-imports': ['error', 'kysely', 'pg'] },
  },
  {
    files: ['backend/src/services/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['fastify*', '@fastify/*'] },
      ],
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    rules: {
      // A browser renders a string outside a Text, and a phone does not.
      'react-native/no-raw-text': ['error', { skip: ['AppText'] }],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          message:
            'Import lucide-react-native/icons/<name>: the barrel adds 2.6 MB.',
          allowTypeImports: true,
        },
        {
          name: 'react-i18next',
          message: 'Import hooks/useTranslation, which is cheaper to mount.',
        },
        'react-dom',
        'react-native-web',
      ],
    },
  },
];
