const { defineConfig } = require('eslint/config')
const expo = require('eslint-config-expo/flat')
const globals = require('globals')

// Imports run one way. A folder may import from its own layer and from those after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['jobs'],
  ['stores'],
  ['localization'],
  ['utils'],
]
// No layer imports these. Services are handed in by an entry point.
const OUTSIDE = ['services', 'server', 'dev', 'test']

const zones = [
  ...LAYERS.map((layer, index) => ({
    target: layer,
    from: [...LAYERS.slice(0, index).flat(), ...OUTSIDE],
  })),
  { target: ['services', 'server'], from: [...LAYERS.slice(0, -2).flat(), 'dev', 'test'] },
]

module.exports = defineConfig([
  { ignores: ['ios/', 'android/', '**/dist/', '**/.expo/', 'dev/public/'] },
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'import/no-restricted-paths': ['error', { zones, basePath: __dirname }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@rimlight/**', group: 'external' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['utils/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'node:*'] }],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time as an argument.' },
      ],
    },
  },
  {
    files: ['**/*.mjs', '**/*.config.js', 'server/**', 'plugins/**', 'test/**'],
    languageOptions: { globals: globals.node },
    // That rule is for code that Metro bundles.
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['test/**/*.js'],
    languageOptions: { globals: { ...globals.jest, startServer: 'readonly' } },
  },
])
