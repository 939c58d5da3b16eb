const { readdirSync } = require('node:fs');
const path = require('node:path');
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const { configs: typescriptConfigs } = require('typescript-eslint');

/** A layer may import only the layers after it. */
const LAYERS = [
  'app',
  'navigation',
  'features',
  'components',
  'state',
  'design-system',
  'services',
  'domain',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
  message: `src/${layer} must not import a higher layer.`,
}));

const featureNames = readdirSync(path.join(__dirname, 'src/features'));
const featureZones = featureNames.map((featureName) => ({
  target: [
    './src/app',
    './src/navigation',
    ...featureNames.filter((name) => name !== featureName).map((name) => `./src/features/${name}`),
  ],
  from: `./src/features/${featureName}`,
  except: ['./index.ts'],
  message: `Import the ${featureName} feature through its index.ts.`,
}));

const productionZone = { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e'] };

const barrelImports = ['lucide-react-native', 'date-fns', '@expo-google-fonts/nunito'].map(
  (name) => ({
    name,
    allowTypeImports: true,
    message: 'Import one module by its subpath: the barrel puts the whole package in the bundle.',
  }),
);

const methodsMissingFromHermes = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['PluralRules', 'ListFormat', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((method) => ({ ...method, message: 'Hermes does not implement this.' }));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'screenshots', 'test-results']),
  expoConfig,
  {
    settings: {
      'import/cache': { lifetime: Infinity },
      'import/resolver': { typescript: { project: './tsconfig.json' } },
    },
    rules: {
      // These rules parse every dependency, and the type check reports the same errors.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'never',
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    extends: [typescriptConfigs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-restricted-imports': ['error', { paths: barrelImports }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, productionZone] },
      ],
      'no-restricted-properties': ['error', ...methodsMissingFromHermes],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo|@react|@expo)', message: 'The domain is pure.' }] },
      ],
    },
  },
]);
