import js from '@eslint/js';
import type { Linter } from 'eslint';
import expo from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'e2e/**', 'mobile/test/**'];
const PARTS = ['contract', 'assistant', 'server', 'sandbox', 'console', 'mobile'];

interface Ban {
  regex: string;
  message: string;
}

const onlyParts = (...allowed: string[]): Ban => {
  const banned = PARTS.filter((part) => !allowed.includes(part)).join('|');
  return {
    regex: `^@ama/(${banned})|^(\\.\\./)+(${PARTS.join('|')})/src/`,
    message: `Of the other parts, this one may import only: ${allowed.join(', ') || 'none'}.`,
  };
};

const SERVER_PARTS = onlyParts('contract', 'assistant');
const NO_FEATURES: Ban = { regex: '/features/', message: 'The core is handed what it needs.' };
const NO_CHAT: Ban = { regex: '^(\\.\\./)+chat/', message: 'Announce through platform events.' };
const NO_NODE: Ban = { regex: '^node:', message: 'This code also runs on a phone.' };

const boundary = (files: string[], ...patterns: Ban[]): Linter.Config => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

export default defineConfig(
  globalIgnores(['**/dist/', '**/dist-next/', '**/.expo/', '.data/', '**/*-env.d.ts']),
  js.configs.recommended,
  { files: ['mobile/**'], extends: [expo] },
  {
    ignores: ['mobile/**'],
    extends: [tseslint.configs.recommended],
    plugins: { import: importPlugin },
    settings: importPlugin.flatConfigs.typescript.settings,
  },
  {
    files: ['**/*.{ts,tsx}'],
    settings: {
      'import/ignore': ['node_modules'],
      'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } },
    },
    rules: {
      eqeqeq: 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // The type checker knows these better.
      'no-undef': 'off',
      'no-unused-vars': 'off',
      'no-redeclare': 'off',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['server/src/**/*.ts'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportExpression[source.value=/^(?![.]|sharp$|matrix-js-sdk$)/]',
          message:
            'Once packed, a CommonJS package loaded late has no named exports. Load a module of ours that imports it.',
        },
      ],
    },
  },
  {
    files: ['contract/**', 'mobile/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it.' },
        { object: 'Object', property: 'groupBy', message: 'Hermes lacks it.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportDeclaration[source.value="zod"] > ImportSpecifier[imported.name="z"]',
          message: "Write `import * as z from 'zod'`, or the app ships all of zod.",
        },
      ],
    },
  },
  boundary(['contract/src/**'], onlyParts(), NO_NODE),
  boundary(['{assistant,sandbox,console}/src/**', 'mobile/**'], onlyParts('contract')),
  boundary(['server/src/**'], SERVER_PARTS),
  boundary(['server/src/{platform,ledger,cards,providers}/**'], SERVER_PARTS, NO_FEATURES),
  boundary(['server/src/features/!(chat)/**'], SERVER_PARTS, NO_CHAT),
);
