import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TESTS = ['**/test/**', 'e2e/**'];

// Listed from top to bottom: a folder may import only from those after it.
const LAYERS = {
  'backend/src': ['cli', 'routes', 'jobs', 'services', 'db'],
  mobile: ['app', 'components', 'hooks', 'stores', 'services', 'lib', 'constants'],
};

const upwardImports = Object.entries(LAYERS).flatMap(([root, folders]) =>
  folders.slice(1).map((folder, index) => ({
    target: `${root}/${folder}`,
    from: folders.slice(0, index + 1).map((above) => `${root}/${above}`),
  })),
);

const crossPackageImports = [
  { target: 'core', from: ['backend', 'mobile'] },
  { target: 'backend', from: 'mobile' },
  { target: 'mobile', from: 'backend' },
];

const missingFromHermes = [
  ...['toSorted', 'groupBy'].map((property) => ({ property })),
  ...['PluralRules', 'RelativeTimeFormat', 'Segmenter', 'ListFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((member) => ({ ...member, message: 'Hermes, the engine on phones, lacks this.' }));

const wholeIconSet = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import icons one by one: the package root adds 2.3 MB.',
};

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'test-results/', 'data/']),
  expo,
  tseslint.configs.strict.map(({ name, rules }) => ({
    name,
    files: ['**/*.{ts,tsx}'],
    rules: rules ?? {},
  })),
  {
    settings: {
      'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: [...upwardImports, ...crossPackageImports] },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // The compiler checks these, and far faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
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
    files: ['core/src/**', 'mobile/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': ['error', ...missingFromHermes],
      '@typescript-eslint/no-restricted-imports': ['error', { paths: [wholeIconSet] }],
    },
  },
  {
    files: ['mobile/services/**'],
    rules: { 'no-restricted-imports': ['error', 'react'] },
  },
);
