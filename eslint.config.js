const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

/** The directories of src/, from the top layer down. A layer imports only the layers after it. */
const LAYERS = ['components', 'hooks', 'services', 'db', 'utils'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
}));
const toolingZone = { target: ['./src', './index.ts'], from: ['./dev', './test', './scripts'] };

const NON_TEXT_PARENT =
  ':matches(JSXFragment, JSXElement[openingElement.name.name!=/^(App)?Text$/])';
const bareStringRestrictions = ['JSXText[value=/\\S/]', 'JSXExpressionContainer > Literal'].map(
  (child) => ({
    selector: `${NON_TEXT_PARENT} > ${child}`,
    message:
      'A string outside a Text component is an error on a phone, although a browser accepts it.',
  }),
);

const colorRestriction = {
  selector: 'Literal[value=/^#[0-9a-f]{3,8}$|rgba?\\(/i]',
  message: 'Colours belong in src/services/theme.',
};

module.exports = defineConfig([
  { ignores: ['data/', 'screenshots/', '**/dist/', '**/.expo/', 'android/', 'ios/'] },
  expoConfig,
  prettierConfig,
  { linterOptions: { reportUnusedDisableDirectives: 'error' } },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // require() defers the evaluation of a data set until its first use.
      '@typescript-eslint/no-require-imports': ['error', { allow: ['/data/generated/'] }],
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['internal', 'parent'], 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
    settings: { 'import/internal-regex': '^@/' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, toolingZone] }],
      'no-restricted-syntax': ['error', ...bareStringRestrictions, colorRestriction],
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'formatToParts', 'RelativeTimeFormat'].map((property) => ({
          property,
          message: 'Hermes does not implement it reliably.',
        })),
      ],
    },
  },
  { files: ['src/services/theme/**'], rules: { 'no-restricted-syntax': 'off' } },
]);
