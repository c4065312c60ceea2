const expoConfig = require('eslint-config-expo/flat')
const { defineConfig, globalIgnores } = require('eslint/config')
const typescriptEslint = require('typescript-eslint')

const DEV_IMPORTS = {
  regex: '^(\\.\\./)+dev/|^@brushbook/dev-|^@test/',
  message: 'Production code must not import dev/ or test/.',
}

/** Forbids the files that match `pattern` to import the src/ directories in `upperLayers`. */
function restrictImports(pattern, upperLayers) {
  const layerImports = {
    regex: `^(@/|(\\.\\./)+)(${upperLayers.join('|')})(/|$)`,
    message: 'Imports go one way: app > features > api, offline, components > adapters, theme.',
  }
  return {
    files: [pattern],
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, layerImports] }] },
  }
}

const HERMES_MESSAGE = 'Node and Chromium have this, but Hermes on a phone may not.'
const PROPERTIES_MISSING_FROM_HERMES = [
  ...['toSorted', 'formatToParts', 'formatRange'].map((property) => ({ property })),
  ...['union', 'intersection', 'difference', 'symmetricDifference'].map((property) => ({
    property,
    allowObjects: ['z'],
  })),
  ...['isSubsetOf', 'isSupersetOf', 'isDisjointFrom'].map((property) => ({ property })),
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'crypto' },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }))

const DATA_LAYERS = ['api', 'offline', 'session']

module.exports = defineConfig([
  globalIgnores(['apps/api', 'apps/mobile/src/api/generated', 'artifacts', '**/dist', '**/.expo']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.strict],
  },
  {
    // tsc performs these checks; the import plugin repeats them by parsing every dependency.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['apps/mobile/{app,src}/**', 'apps/mobile/index.ts'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }],
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_FROM_HERMES],
    },
  },
  restrictImports('apps/mobile/src/features/**', ['app']),
  restrictImports('apps/mobile/src/{api,offline,session}/**', ['app', 'features']),
  restrictImports('apps/mobile/src/components/**', ['app', 'features', ...DATA_LAYERS]),
  restrictImports('apps/mobile/src/{adapters,theme}/**', [
    'app',
    'features',
    'components',
    ...DATA_LAYERS,
  ]),
  {
    files: ['apps/mobile/{app,src}/**'],
    ignores: ['apps/mobile/src/theme/**', '**/*.test.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{6}|rgba?\\()/i]',
          message: 'Colour literals belong in src/theme.',
        },
      ],
    },
  },
])
