import javascript from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { builtinModules } from 'node:module';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const DEVELOPMENT_IMPORTS = {
  regex: '^(\\.\\./)+(dev|scripts|test)/|^@dollar-docket/dev',
  message: 'Production code must not import from dev/, scripts/ or test/.',
};
const SERVER_IMPORTS = {
  regex: '^(\\.\\./)+server/|^@dollar-docket/server',
  message: 'Share code with the server through packages/domain.',
};
const APP_IMPORTS = {
  regex: '^(\\.\\./)+apps/|^@dollar-docket/mobile|^(@?react|@?expo|zustand)',
  message: 'Share code with the app through packages/domain.',
};
const NODE_IMPORTS = {
  regex: `^node:|^(${builtinModules.join('|')}|pg|kysely|fastify)$`,
  message: 'This code runs on Hermes, which has no Node APIs.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS, ...patterns] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/expo-env.d.ts', 'apps/mobile/{android,ios}']),
  javascript.configs.recommended,
  {
    files: [
      'apps/mobile/**/*.{js,ts,tsx}',
      'dev/mobile/**/*.{js,ts,tsx}',
      'test/app/**/*.{js,ts,tsx}',
    ],
    extends: [expoConfig],
    // tsc resolves every import, and these rules parse each imported package again.
    rules: {
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.strict, typescript.configs.stylistic] },
  {
    files: ['{apps,packages,server,dev,scripts}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      eqeqeq: 'error',
    },
  },
  {
    files: TEST_FILES,
    // A jest.mock factory runs before the imports of its file, so it loads modules with require.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictImports(['packages/domain/**/*.ts'], [SERVER_IMPORTS, APP_IMPORTS, NODE_IMPORTS]),
  restrictImports(['server/**/*.ts'], [APP_IMPORTS]),
  restrictImports(['apps/mobile/**/*.{js,ts,tsx}'], [SERVER_IMPORTS, NODE_IMPORTS]),
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass development services in from dev/mobile.' },
      ],
    },
  },
);
