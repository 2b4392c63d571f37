const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier/flat');

/** A file may import from its own row and from the rows below it. */
const LAYERS = [
  ['tests'],
  ['dev'],
  ['index.ts', 'device'],
  ['App.tsx'],
  ['navigation'],
  ['app'],
  ['components'],
  ['hooks'],
  ['store'],
  ['services'],
  ['constants'],
  ['site'],
  ['domain'],
];
const APP = LAYERS.flat().filter((layer) => !['tests', 'dev', 'site', 'domain'].includes(layer));

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'Imports run down the layers in eslint.config.js, never up.',
  })),
  {
    target: 'functions',
    from: ['tests', 'dev', ...APP],
    message: 'The server imports only domain/ and site/.',
  },
  {
    target: [...APP, 'site', 'domain'],
    from: 'functions/src',
    message: 'Only dev/ and tests/ import the server.',
  },
];

const FIREBASE = { regex: '^@?firebase(/|$)', message: 'Only services/ talks to Firebase.' };
const SERVER_ONLY = {
  regex: '^(node:|firebase-(admin|functions))',
  message: 'This code also runs on a phone.',
};
const REACT = { regex: '^@?(react|expo)([/-]|$)', message: 'This code runs on the server.' };
const PREACT = { regex: '^preact', message: 'Markup belongs in site/.' };

const HOOK_RULES = expo
  .flatMap(({ rules = {} }) => Object.keys(rules))
  .filter((rule) => rule.startsWith('react-hooks/'));

function forbidPackages(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'functions/lib', 'dev/functions/lib']),
  expo,
  prettier,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // The type check covers these, and much faster.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'react/no-unescaped-entities': ['error', { forbid: ['>', '}'] }],
    },
  },
  {
    // Preact takes HTML's own attribute names, and HTML that is rendered once needs no keys.
    files: ['site/**', 'dev/standIns/**'],
    rules: { 'react/no-unknown-property': 'off', 'react/jsx-key': 'off' },
  },
  {
    // The hook rules are the slowest, and there are no hooks here.
    files: ['{domain,site,functions,tests}/**', 'dev/{bench,demo,run,server,standIns}/**'],
    rules: Object.fromEntries(HOOK_RULES.map((rule) => [rule, 'off'])),
  },
  forbidPackages(['index.ts', '{device,services}/**'], [SERVER_ONLY]),
  forbidPackages(
    ['App.tsx', '{navigation,app,components,hooks,store,constants}/**'],
    [FIREBASE, SERVER_ONLY],
  ),
  forbidPackages(['site/**'], [FIREBASE, SERVER_ONLY, REACT]),
  forbidPackages(['domain/**'], [FIREBASE, SERVER_ONLY, REACT, PREACT]),
  forbidPackages(['functions/src/**'], [FIREBASE, REACT]),
]);
