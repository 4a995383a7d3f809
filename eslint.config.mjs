import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}'];

/** `target` may not import from any of `from`. */
function oneWay(root, target, from) {
  return { target: `${root}/${target}`, from: from.map((path) => `${root}/${path}`) };
}

const importDirections = [
  oneWay('.', 'packages', ['apps']),
  oneWay('apps', 'mobile/src', ['mobile/dev', 'server']),
  oneWay('apps', 'mobile/dev', ['server/src']),
  oneWay('apps', 'server/src', ['server/dev']),
  oneWay('apps', 'server', ['mobile']),
  oneWay('apps/mobile/src', 'features', ['navigation']),
  oneWay('apps/mobile/src', 'store', ['navigation', 'features', 'components', 'theme']),
  oneWay('apps/mobile/src', 'services', ['navigation', 'features', 'components', 'theme', 'store']),
  oneWay('apps/mobile/src', 'components', ['navigation', 'features', 'store', 'services/api']),
  oneWay('apps/mobile/src', 'theme', ['navigation', 'features', 'components', 'store', 'services']),
  oneWay('apps/mobile/src', 'localization', ['navigation', 'features', 'components', 'store']),
  oneWay('apps/server/src', '**/*.repository.ts', ['**/*.service.ts', '**/*.controller.ts']),
  oneWay('apps/server/src', '**/*.service.ts', ['**/*.controller.ts']),
  oneWay('apps/server/src', '**/*.controller.ts', ['**/*.repository.ts']),
];

const missingFromHermes = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
].map((restriction) => ({ ...restriction, message: 'Hermes does not have this.' }));

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'apps/mobile/{android,ios}']),
  js.configs.recommended,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      eqeqeq: 'error',
      curly: ['error', 'multi-line'],
      'no-nested-ternary': 'error',
      'id-length': ['error', { min: 2, properties: 'never', exceptions: ['t'] }],
    },
  },
  {
    files: ['{apps,packages}/*/{src,dev}/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'apps/mobile/dev/testing/**'],
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'import-x': importX },
    settings: {
      ...importX.flatConfigs.typescript.settings,
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importDirections },
      ],
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['apps/mobile/src/**', 'packages/shared/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': ['error', 'Buffer', 'crypto', 'document', 'Temporal', 'window'],
      'no-restricted-properties': ['error', ...missingFromHermes],
      'no-restricted-imports': ['error', { patterns: ['node:*'] }],
    },
  },
  { files: ['apps/mobile/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['apps/mobile/*.js', 'apps/mobile/scripts/*.js', 'apps/mobile/dev/*.cjs'],
    languageOptions: {
      globals: {
        __dirname: 'readonly',
        module: 'writable',
        process: 'readonly',
        require: 'readonly',
      },
    },
  }
);
