const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const globals = require('globals');

/** For each directory of src/, the other directories of src/ that it may import. */
const ALLOWED_IMPORTS = {
  domain: [],
  theme: ['domain'],
  services: ['domain'],
  store: ['domain'],
  sync: ['domain', 'store'],
  runtime: ['domain', 'store', 'sync'],
  hooks: ['domain', 'store', 'theme'],
  components: ['domain', 'hooks', 'store', 'theme'],
  screens: ['components', 'domain', 'hooks', 'store', 'theme'],
  navigation: ['components', 'domain', 'hooks', 'screens', 'store', 'theme'],
  device: ['domain', 'theme'],
};

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...allowedDirectories].map((name) => `./${name}`),
  })),
  { target: ['./index.js', './src', './functions'], from: ['./dev', './test', './bench'] },
  { target: ['./src', './functions/shared'], from: './functions/src' },
  { target: './functions', from: './src' },
];

function restrictImports(restrictions) {
  return { 'no-restricted-imports': ['error', restrictions] };
}

module.exports = defineConfig([
  globalIgnores(['**/.expo/', '.local/', 'assets/', 'coverage/', 'dist/']),
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'max-lines': ['error', 300],
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'prefer-const': 'error',
      'import/named': 'error',
      // These rules would have to parse every imported package.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
    settings: { 'import/ignore': ['node_modules'] },
  },
  {
    files: ['src/domain/**', 'src/store/**', 'src/sync/**', 'functions/shared/**'],
    rules: restrictImports({
      patterns: [
        {
          regex: '^(react|react-native|expo|firebase)($|[-/])',
          message: 'This layer receives the device and the backend as arguments.',
        },
      ],
    }),
  },
  {
    files: ['src/screens/**', 'src/navigation/**'],
    rules: restrictImports({
      paths: [
        {
          name: 'react-native',
          importNames: ['Alert', 'Button', 'Image', 'Pressable', 'Text', 'TouchableOpacity'],
          message: 'Use the design system in src/components.',
        },
      ],
      patterns: [{ regex: '^firebase/', message: 'Only src/services imports Firebase.' }],
    }),
  },
  {
    files: ['*.js', '**/*.mjs', '{bench,dev,functions,plugins,scripts,test}/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['test/**'],
    extends: [jestPlugin.configs['flat/recommended']],
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'assert*', 'fc.assert'] }],
    },
  },
]);
