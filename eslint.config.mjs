import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import typescript from 'typescript-eslint';

// Each domain may import only those after it. A folder that is not listed may import none.
const SERVER_DOMAINS = [
  'operations',
  'privacy',
  'sync',
  'results',
  'records',
  'updates',
  'worklist',
  'accounts',
  'circle',
  'episodes',
  'staff',
  'today',
  'library',
  'readings',
  'spaces',
  'planning',
  'clinic',
  'pathways',
  'monitoring',
  'enrolments',
  'people',
  'notifications',
];
const APP_DOMAINS = [
  'pathways',
  'accounts',
  'episodes',
  'worklist',
  'results',
  'privacy',
  'staff',
  'clinic',
  'circle',
  'today',
  'records',
  'updates',
  'library',
  'tasks',
  'sync',
  'readings',
  'spaces',
  'help',
  'people',
  'notifications',
];

const TESTS = ['**/*.test.{ts,tsx}'];

/** `target` may not import from any of `from`. */
function oneWay(root, target, from) {
  return { target: `${root}/${target}`, from: from.map((path) => `${root}/${path}`) };
}

function inOrder(root, domains) {
  const folders = readdirSync(join(import.meta.dirname, root));
  return folders.map((folder) => {
    const position = domains.indexOf(folder);
    const allowed = position === -1 ? [folder] : domains.slice(position);
    return { target: `${root}/${folder}`, from: root, except: allowed };
  });
}

const importDirections = [
  ...inOrder('apps/server/src/features', SERVER_DOMAINS),
  ...inOrder('apps/mobile/src/features', APP_DOMAINS),
  oneWay('apps/server/src', '!(features|startup)/**/*', ['features']),
  oneWay('apps/mobile/src', 'hooks', ['navigation', 'features']),
  oneWay('.', 'packages', ['apps']),
  oneWay('apps', 'mobile/src', ['mobile/dev', 'server']),
  oneWay('apps', 'mobile/dev', ['server/src']),
  oneWay('apps', 'server/src', ['server/dev']),
  oneWay('apps', 'server', ['mobile']),
  oneWay('apps/mobile/src', 'features', ['navigation']),
  oneWay('apps/mobile/src', 'store', ['navigation', 'features', 'hooks', 'components', 'theme']),
  oneWay('apps/mobile/src', 'services', [
    'navigation',
    'features',
    'hooks',
    'components',
    'theme',
    'store',
  ]),
  oneWay('apps/mobile/src', 'components', [
    'navigation',
    'features',
    'hooks',
    'store',
    'services/api',
  ]),
  oneWay('apps/mobile/src', 'theme', [
    'navigation',
    'features',
    'hooks',
    'components',
    'store',
    'services',
  ]),
  oneWay('apps/mobile/src', 'localization', [
    'navigation',
    'features',
    'hooks',
    'components',
    'store',
  ]),
  oneWay('apps/server/src', '**/*.repository.ts', ['**/*.service.ts', '**/*.controller.ts']),
  oneWay('apps/server/src', '**/*.service.ts', ['**/*.controller.ts']),
  oneWay('apps/server/src', '**/*.controller.ts', ['**/*.repository.ts']),
];

const bareModal = {
  name: 'react-native',
  importNames: ['Modal'],
  message: 'Use QueuedModal: two modals at once can freeze iOS.',
};

const farImports = { group: ['../../*'], message: 'Import it from the root, as "#folder/file".' };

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
    ignores: [...TESTS, 'apps/mobile/dev/testing/**', 'packages/shared/dev/testing/**'],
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
    files: ['apps/*/src/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [farImports] }] },
  },
  {
    files: ['apps/mobile/src/**', 'packages/shared/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': ['error', 'Buffer', 'crypto', 'document', 'Temporal', 'window'],
      'no-restricted-properties': ['error', ...missingFromHermes],
      'no-restricted-imports': [
        'error',
        { paths: [bareModal], patterns: [farImports, { group: ['node:*'] }] },
      ],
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
