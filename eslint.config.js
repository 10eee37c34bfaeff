const reactNativeConfig = require('@react-native/eslint-config/flat');

const DEV_IMPORTS = {
  regex: '(^|/)dev/',
  message: 'Release code must not import from dev/.',
};
const APP_IMPORTS = {
  regex: '(^|/)apps/',
  message: 'src/ must not import from apps/.',
};
const NATIVE_IMPORTS = {
  regex: '^\\.{1,2}/(.*/)?native/',
  message: 'Native modules reach the app through Services.',
};
const UI_IMPORTS = {
  regex: '^(react|react-native.*|@react-n.*)$|/(components|hooks|styles)/',
  message: 'Domain modules must not import React Native or UI modules.',
};
const DOMAIN_DIRECTORIES =
  'account,bookmarks,favicons,history,keyboard,page,settings,store,sync,url';

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/__tests__/**'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

function restrictAppImports(appName, otherAppName) {
  return restrictImports(
    [`apps/${appName}/**`],
    [
      DEV_IMPORTS,
      NATIVE_IMPORTS,
      {
        regex: `\\.\\./(apps/)?${otherAppName}/`,
        message: 'Apps share code through src/ only.',
      },
    ],
  );
}

module.exports = [
  { ignores: ['**/build/', 'coverage/', 'functions/lib/', 'android/', 'ios/'] },
  ...reactNativeConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['jest.setup.js'],
    languageOptions: { globals: { jest: 'readonly' } },
  },
  {
    files: ['{src,apps}/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      // A log line could expose a visited URL.
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['URL', 'URLSearchParams'].map(name => ({
          name,
          message: `React Native's ${name} is not WHATWG-compliant. Use src/url/.`,
        })),
      ],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  restrictImports(['index.js', 'src/native/**'], [DEV_IMPORTS]),
  {
    ...restrictImports(['src/**'], [DEV_IMPORTS, APP_IMPORTS, NATIVE_IMPORTS]),
    ignores: ['src/native/**'],
  },
  restrictImports(
    [`src/{${DOMAIN_DIRECTORIES}}/**`],
    [DEV_IMPORTS, APP_IMPORTS, NATIVE_IMPORTS, UI_IMPORTS],
  ),
  restrictAppImports('watch', 'phone'),
  restrictAppImports('phone', 'watch'),
];
