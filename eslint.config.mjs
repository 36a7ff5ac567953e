import javascript from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import importPlugin from 'eslint-plugin-import';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**/*.{ts,tsx}', 'bench/screens/suite/*.{ts,tsx}'];

/** The directories of src/. Each imports only from those after it. */
const LAYERS = [
  'app',
  'features',
  'ui',
  'time',
  'queries',
  'storage',
  'formats',
  'services',
  'domain',
];

const FEATURES = ['capture', 'clock', 'compare', 'import', 'insights', 'settings', 'watches'];

const NATIVE_SERVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-localize',
  'react-native-nitro-sqlite',
  'react-native-notify-kit',
  'react-native-share',
  'time-source',
  'uuid',
];

const REACT_NATIVE_SERVICES = [
  'AccessibilityInfo',
  'Alert',
  'AppState',
  'Appearance',
  'BackHandler',
  'Linking',
  'Share',
  'useColorScheme',
];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `src/${layer}`,
    from: LAYERS.slice(0, index + 1).map(higherLayer => `src/${higherLayer}`),
    message: 'A layer imports only from the layers below it.',
  })),
  ...FEATURES.map(feature => ({
    target: `src/features/${feature}`,
    from: 'src/features',
    except: [feature],
    message: 'A feature imports no other feature. Move shared code to src/ui or below.',
  })),
  {
    target: LAYERS.map(layer => `src/${layer}`),
    from: 'src/platform',
    message: 'Only index.js imports src/platform. Call useServices instead.',
  },
  {
    target: 'src/platform',
    from: 'src',
    except: ['platform', 'services', 'domain'],
    message: 'src/platform imports only src/services and src/domain.',
  },
  { target: 'src', from: ['bench', 'dev', 'scripts', 'test'] },
];

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', 'coverage', 'vendor', '**/generated']),
  javascript.configs.recommended,
  {
    plugins: { import: importPlugin },
    settings: { 'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } } },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/no-duplicates': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended, reactHooks.configs.flat.recommended],
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: ['tsconfig.json', 'tsconfig.tooling.json'] } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/no-extraneous-dependencies': ['error', { devDependencies: false }],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'crypto', 'TextDecoder', 'structuredClone', 'process'].map(name => ({
          name,
          message: 'Node provides this global, but the app cannot rely on it in Hermes.',
        })),
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/platform/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        ...NATIVE_SERVICE_LIBRARIES.map(name => ({ name, message: 'Call useServices instead.' })),
        {
          name: 'react-native',
          importNames: REACT_NATIVE_SERVICES,
          message: 'Call useServices instead.',
        },
      ],
    },
  },
  { files: TEST_FILES, extends: [jest.configs['flat/recommended']] },
);
