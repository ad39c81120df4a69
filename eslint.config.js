const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** Directories of `src/`, outermost first. A layer imports only from itself and later layers. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['contexts'],
  ['sync'],
  ['services', 'platform', 'documents'],
  ['domain'],
  ['styles', 'i18n', 'utils', 'types'],
];

function restrictImports(files, outerDirectories) {
  const patterns = [
    { regex: '(^@dev/|^@tests/|/dev/)', message: 'Shipped code must not import dev/ or tests/.' },
    ...outerDirectories.map((directory) => ({
      regex: `^@/${directory}/`,
      message: `src/${directory} is an outer layer; imports point inward.`,
    })),
  ];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', 'server/', '.cache/', '**/.expo/', 'screenshots/', 'test-results/'] },
  { ignores: ['src/types/api.ts'] },
  expoConfig,
  {
    rules: {
      // TypeScript performs these checks, without parsing every dependency again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@dev,@tests}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['index.ts', '{src,dev,scripts}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true, allowedNames: ['createStyles'] },
      ],
    },
  },
  { files: ['index.ts', 'src/**'], rules: { 'no-console': 'error' } },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  restrictImports(['index.ts', 'src/*'], []),
  ...LAYERS.map((directories, index) =>
    restrictImports(
      directories.map((directory) => `src/${directory}/**`),
      LAYERS.slice(0, index).flat(),
    ),
  ),
]);
