const { builtinModules } = require('node:module');
const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

// Imports run down each list. A layer may be skipped, never reversed, and the lists do not cross.
const STACKS = [
  ['app', 'src/components', 'src/hooks', 'src/store', 'src/services', 'domain'],
  ['cli', 'server/routes', 'server/services', 'server/{db,witsml,hmi}', 'domain'],
  ['cli', 'rig', 'domain'],
];
const KEPT_APART = [
  ['{app,src}', '{server,rig,cli,tests,bench}'],
  ['server', '{app,src,rig,cli,tests,bench}'],
  ['{rig,domain}', '{app,src,server,cli,tests,bench}'],
  ['cli', '{app,src,tests,bench}'],
  // These take props only.
  ['src/components/{ui,charts}', 'src/{hooks,store,services}'],
];
const FORBIDDEN_IMPORTS = [
  ...STACKS.flatMap((layers) =>
    layers.flatMap((layer, depth) => layers.slice(0, depth).map((above) => [layer, above])),
  ),
  ...KEPT_APART,
];

const TESTS = ['**/*.test.{ts,tsx}', 'tests/**'];
const NOT_ON_A_TABLET = 'Hermes, the engine on a tablet, does not have this.';

module.exports = defineConfig([
  globalIgnores([
    'dist',
    '.expo',
    'ios',
    'android',
    'data',
    '.demo',
    'test-results',
    'playwright-report',
    'expo-env.d.ts',
  ]),
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } } },
    rules: {
      // The type checker does the work of these, in a fraction of the time.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // Quotes and apostrophes are ordinary text in React Native.
      'react/no-unescaped-entities': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: FORBIDDEN_IMPORTS.map(([layer, other]) => ({
            target: `./${layer}/**`,
            from: `./${other}/**`,
            message: `${layer} may not import ${other}. See docs/architecture.md.`,
          })),
        },
      ],
    },
  },
  {
    files: ['{app,src,domain}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'crypto'].map((name) => ({ name, message: NOT_ON_A_TABLET })),
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            ...builtinModules.map((name) => ({ name, message: NOT_ON_A_TABLET })),
            {
              name: 'react-native',
              importNames: ['Alert'],
              message: 'It does nothing in a browser. Use Dialog.',
            },
          ],
          patterns: [{ regex: '^node:', message: NOT_ON_A_TABLET }],
        },
      ],
    },
  },
  {
    files: ['*.js', 'scripts/**', '{server,rig,cli,bench}/**', ...TESTS],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
    // None of this is React, or has its environment variables inlined by Expo.
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);
