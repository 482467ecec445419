import eslint from '@eslint/js'
import { defineConfig, globalIgnores } from 'eslint/config'
import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'
import tseslint from 'typescript-eslint'

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**']

const DEV_CODE = {
  regex: '(^|/)(dev|test)/|^@subweld/(dev|test)|^react-(dom|native-web)',
  message: 'Shipped code never imports dev/, test/ or a browser library. Pass it in as a service.',
}
const PLATFORM_CODE = {
  regex: '^(react|expo|@expo|@react-native|node:|@/)|(^|/)apps/|^zustand$',
  message: 'Core runs on Hermes and Node, so it imports no app, React, Expo or Node module.',
}
const SERVICE_IMPLEMENTATIONS = {
  regex: '^@/services|(^|/)modules/',
  message: 'Only an entry point imports a service implementation. Call useServices().',
}
const FEATURES = {
  regex: '^@/features/|^\\.\\./',
  message:
    "Only a route imports a feature. Move shared code to components, hooks or stores, and import it with '@/'.",
}
const PACKAGE_ROOTS = {
  regex: '^(lucide-react-native|@expo-google-fonts/[^/]+)$',
  allowTypeImports: true,
  message: 'The package root bundles every icon or weight. Import one at a time.',
}

/** A later block replaces the patterns of an earlier one, so each block lists all of its own. */
function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  }
}

export default defineConfig(
  globalIgnores(['**/{.expo,.cache,.data,dist,android,ios}/', '**/expo-env.d.ts', 'screenshots/']),
  eslint.configs.recommended,
  tseslint.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{apps,packages,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  { files: ['{apps/mobile,dev}/**/*.{ts,tsx}'], ...reactHooks.configs.flat.recommended },
  restrictImports(['apps/**/*.{ts,tsx}'], [DEV_CODE, PACKAGE_ROOTS]),
  restrictImports(['packages/core/**/*.ts'], [DEV_CODE, PLATFORM_CODE]),
  restrictImports(['apps/mobile/src/app/**'], [DEV_CODE, PACKAGE_ROOTS, SERVICE_IMPLEMENTATIONS]),
  restrictImports(
    ['apps/mobile/src/{features,components,hooks,stores}/**'],
    [DEV_CODE, PACKAGE_ROOTS, SERVICE_IMPLEMENTATIONS, FEATURES],
  ),
)
