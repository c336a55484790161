const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** From the top down. A layer imports only from the layers after it. */
const LAYERS = [['ui'], ['hooks', 'providers'], ['repositories'], ['services'], ['db'], ['core']];
const TEST_FILES = ['**/__tests__/**', 'src/testing/**'];

const DEV_IMPORTS = { group: ['@dev/*', '**/dev/*', '@/testing/*'], message: 'Hand fakes in.' };
const BARREL_IMPORTS = [
  { name: 'lucide-react-native', allowTypeImports: true, message: 'Import each icon by path.' },
  { name: 'date-fns', allowTypeImports: true, message: 'Import each function by path.' },
];

function restrictImports(files, higherLayers) {
  const upwardImports = {
    regex: `^@/(?!services/api/schema$)(${higherLayers.join('|')})/`,
    message: 'A layer imports only from lower layers.',
  };
  const patterns = higherLayers.length > 0 ? [DEV_IMPORTS, upwardImports] : [DEV_IMPORTS];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns }] },
  };
}

/** These work in Jest and Chromium and fail on a phone. */
const PHONE_RULES = {
  'no-restricted-globals': ['error', 'crypto', 'MessageEvent', '__DEV__', 'window', 'document'],
  'no-restricted-properties': [
    'error',
    ...['toSorted', 'groupBy', 'formatToParts', 'formatRange'].map((property) => ({ property })),
    ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter', 'DisplayNames'].map(
      (property) => ({ object: 'Intl', property }),
    ),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        'CallExpression[callee.property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|take|toArray)$/][callee.object.callee.property.name=/^(keys|values|entries)$/][callee.object.arguments.length=0]',
      message: 'Hermes has no iterator helpers. Spread the iterator into an array.',
    },
    {
      selector: 'Property[key.name=/^(signDisplay|notation)$/]',
      message: 'Hermes on iOS ignores this Intl.NumberFormat option.',
    },
    {
      selector: 'BinaryExpression[operator="instanceof"][right.name="Response"]',
      message: "The phone's responses are not instances of Response.",
    },
    {
      selector: 'CallExpression[callee.property.name="append"] > ObjectExpression',
      message: "The phone's fetch rejects a {uri, name, type} form part. Append a File.",
    },
    {
      selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
      message: 'Product code has no browser branch. Hand a fake in from dev/.',
    },
  ],
};

module.exports = defineConfig([
  { ignores: ['build/', 'server/', 'screenshots/', '**/.expo/', 'src/services/api/schema.ts'] },
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
        },
      ],
      // TypeScript checks what these slow rules would.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
    settings: { 'import/internal-regex': '^@(dev)?/' },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Playwright reads a fixture's dependencies from its destructured first parameter.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['index.tsx', 'app/**', 'src/**'], ignores: TEST_FILES, rules: PHONE_RULES },
  restrictImports(['index.tsx', 'app/**', 'src/**'], []),
  ...LAYERS.map((directories, index) =>
    restrictImports(
      directories.map((directory) => `src/${directory}/**`),
      LAYERS.slice(0, index).flat(),
    ),
  ),
]);
