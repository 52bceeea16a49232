const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// Runtime imports run down this list. `import type` is exempt.
const LAYERS = [
  'navigation',
  'screens',
  'store',
  'features',
  'components',
  'hooks',
  'api',
  'services',
  'theme',
  'utils',
];
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', 'src/testing/**'];

function restrictImports(higherLayers) {
  const layerPattern = {
    regex: `^src/(${['App', 'testing', ...higherLayers].join('|')})(/|$)`,
    allowTypeImports: true,
    message: `Runtime imports run down these directories: ${LAYERS.join(', ')}.`,
  };
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {
        paths: [
          {
            name: 'lucide-react-native',
            allowTypeImports: true,
            message: "Import 'lucide-react-native/icons/<name>': the index adds megabytes.",
          },
        ],
        patterns: [
          { regex: '^(\\.\\.?/)+dev/', message: 'Production code does not import from dev/.' },
          layerPattern,
        ],
      },
    ],
  };
}

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', '**/.expo/', '**/*generated*', 'ios/', 'android/']),
  expoConfig,
  {
    settings: {
      'import/resolver': {
        typescript: {
          project: ['tsconfig.json', 'web/tsconfig.json'],
          noWarnOnMultipleProjects: true,
        },
      },
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      // TypeScript checks these, and the rules parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  // Playwright reads a fixture's dependencies from its destructured first parameter.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['index.ts', 'web/**'], ignores: TEST_FILES, rules: restrictImports([]) },
  ...LAYERS.map((layer, index) => ({
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: restrictImports(LAYERS.slice(0, index)),
  })),
]);
