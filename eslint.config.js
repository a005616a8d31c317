const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/__tests__/**'];

const TOOLING = {
  regex: '^@test/|(^|/)(dev|test|e2e|bench)/',
  message: 'Shipped code must not import development tooling.',
};
const DEVICE = {
  regex: '^@/device/|^(\\.\\.?/)+(src/)?device/',
  message: 'Only index.tsx imports src/device. Use Services.',
};
const PHONE_ONLY = {
  regex:
    '^@modules/|^(expo-(media-library|camera|location|live-photo|sensors|sharing|file-system|image-manipulator|sqlite)|react-native-maps|@react-native-community/netinfo)(/|$)',
  message: 'Only src/device imports phone-only packages.',
};
const USER_INTERFACE = {
  regex: '^(react|expo|@expo/|@tamagui/|@/(components|hooks|store|theme|i18n))',
  message: 'This layer runs in plain Node and must not import the user interface.',
};
const OUTSIDE_DOMAIN = {
  regex: '^@/(?!domain/)|^(\\.\\./)+(components|database|hooks|platform|services|store)/|^zustand',
  message: 'src/domain imports no other layer.',
};
const BARRELS = {
  regex: '^(date-fns|es-toolkit)$',
  allowTypeImports: true,
  message: 'Import each function by its path: Metro bundles everything that a barrel exports.',
};
const SERVICES = { regex: '^@/services/', message: 'src/database must not import src/services.' };

const RAW_TEXT = {
  selector:
    'JSXElement[openingElement.name.name!=/Text$/] > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.value=type(string)])',
  message: 'A string outside Text renders in a browser and throws on a phone.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [...patterns, BARRELS] }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'dev/.cache', 'ios', 'android']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // The compiler checks these, and the plugin's versions parse every dependency again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['{app,src}/**/*.tsx'],
    rules: { 'no-restricted-syntax': ['error', RAW_TEXT] },
  },
  restrictImports(['app/**', 'src/**'], [TOOLING, DEVICE, PHONE_ONLY]),
  restrictImports(['index.tsx', 'src/device/**', 'modules/**'], [TOOLING]),
  restrictImports(['src/services/**'], [TOOLING, DEVICE, PHONE_ONLY, USER_INTERFACE]),
  restrictImports(['src/database/**'], [TOOLING, DEVICE, PHONE_ONLY, USER_INTERFACE, SERVICES]),
  restrictImports(['src/domain/**'], [TOOLING, DEVICE, PHONE_ONLY, USER_INTERFACE, OUTSIDE_DOMAIN]),
]);
