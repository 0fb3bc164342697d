import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescript } from 'typescript-eslint';

const tests = ['**/*.test.ts', '**/test/**', 'e2e/**', 'playwright.config.ts'];

const DEV = ['@belfry/dev', '**/dev/**'];
const DEVICE = ['**/device/**', '**/modules/**'];
const SCREENS = ['**/screens/**', '**/components/**'];
const REACT = ['/react', '/react-*', '/expo', '/expo-*', '**/state/**', '**/theme/**'];
const EFFECTS = ['**/monitor/**', '**/storage/**', '**/ports/**', '**/i18n/**'];

/** Imports point inward: screens → state → monitor → engine. */
const forbid = (files, ...groups) => ({
  files,
  ignores: tests,
  rules: { 'no-restricted-imports': ['error', { patterns: groups.flat() }] },
});

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'app/android', 'app/ios', 'test-results']),
  expo,
  // TypeScript checks these itself, and knows the packages' export maps.
  { rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    extends: [typescript.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  { files: tests.map((glob) => [glob, '**/*.ts']), extends: [typescript.recommended] },
  // Only Metro needs each variable spelled out, and it never sees these.
  {
    files: ['server/**', 'dev/**'],
    ignores: ['dev/{panel,phone}/**'],
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  forbid(['app/**', 'server/**', 'contract/**'], DEV),
  forbid(['app/src/**'], DEV, DEVICE),
  forbid(['app/src/state/**'], DEV, DEVICE, SCREENS),
  forbid(['app/src/{monitor,storage,ports,i18n}/**'], DEV, DEVICE, SCREENS, REACT),
  forbid(['app/src/engine/**'], DEV, DEVICE, SCREENS, REACT, EFFECTS),
);
