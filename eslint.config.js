const { readdirSync } = require('node:fs');
const path = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** Each layer may import its peers and the layers after it. */
const LAYERS = [
  ['dev', 'e2e', 'scripts', 'test'],
  ['src/App.tsx'],
  ['src/navigation'],
  ['src/modules'],
  ['src/shared', 'src/storage', 'src/content'],
  ['src/engine'],
];

const moduleZones = readdirSync(path.join(__dirname, 'src/modules')).map((moduleName) => ({
  target: ['src/*.{ts,tsx}', 'src/navigation', `src/modules/!(${moduleName})/**`],
  from: `src/modules/${moduleName}`,
  except: ['index.ts'],
  message: `Import this module through its index: '@/modules/${moduleName}'.`,
}));

function createImportPathRule(allowedDirectories = []) {
  const layerZones = LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1)
      .flat()
      .filter((directory) => !allowedDirectories.includes(directory)),
    message: 'Imports run one way: tooling → App → navigation → modules → shared, storage, content → engine.',
  }));
  return ['error', { basePath: __dirname, zones: [...layerZones, ...moduleZones] }];
}

const DETERMINISM_MESSAGE = 'The engine is deterministic: it takes time as a parameter and uses no randomness.';
const NONDETERMINISTIC_GLOBALS = [
  'Date',
  'performance',
  'setTimeout',
  'setInterval',
  'requestAnimationFrame',
  'crypto',
];

module.exports = defineConfig([
  globalIgnores(['dist', '.expo', 'android', 'ios', 'coverage', 'test-results', 'playwright-report']),
  expoConfig,
  {
    rules: {
      // TypeScript checks imported names, and these rules parse every imported library to do the same.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-restricted-imports': [
        'error',
        { name: 'zod', message: "Import 'zod/v3': Metro bundles all of Zod 4, which adds 0.6 MB of bytecode." },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    files: ['{src,dev,scripts}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': createImportPathRule(),
      // Reports syntax that makes React Compiler skip a component, which would then ship without memoisation.
      'react-hooks/todo': 'error',
    },
  },
  {
    files: TEST_FILES,
    rules: { 'import/no-restricted-paths': createImportPathRule(['test', 'src/content']) },
  },
  {
    files: ['src/engine/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(?!\\.|@/|zod/v3$)', message: 'The engine is plain TypeScript: zod is its only library.' },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...NONDETERMINISTIC_GLOBALS.map((name) => ({ name, message: DETERMINISM_MESSAGE })),
      ],
      'no-restricted-properties': ['error', { object: 'Math', property: 'random', message: DETERMINISM_MESSAGE }],
    },
  },
]);
