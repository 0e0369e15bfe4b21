import js from '@eslint/js';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** Maps each directory of `src/` to the other directories that it may import. */
const ALLOWED_LAYERS = {
  app: ['features', 'ui', 'stores', 'sync', 'storage', 'services', 'core'],
  features: ['ui', 'stores', 'sync', 'storage', 'services', 'core'],
  ui: ['services', 'core'],
  stores: ['sync', 'storage', 'services', 'core'],
  sync: ['storage', 'services', 'core'],
  storage: ['services', 'core'],
  services: ['core'],
  native: ['services', 'core'],
  core: [],
};

const DEVICE_PACKAGES = [
  '@op-engineering/op-sqlite',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  'react-native-keychain',
  'react-native-nitro-modules',
  'react-native-vision-camera',
  '**/apple-services',
  '**/apple-services/**',
];

const DEVICE_APIS = ['ActionSheetIOS', 'Alert', 'AppState', 'Linking', 'Platform', 'Share'];

function createLayerConfig([layer, allowedLayers]) {
  const forbiddenDirectories = [...Object.keys(ALLOWED_LAYERS), 'bench', 'dev', 'test'].filter(
    (directory) => directory !== layer && !allowedLayers.includes(directory),
  );
  const patterns = [
    {
      regex: `^(\\.\\./)+(${forbiddenDirectories.join('|')})(/|$)`,
      message: `src/${layer} may import only: ${allowedLayers.join(', ') || 'itself'}.`,
    },
    { regex: '^react-native-web', message: 'Only dev/ may depend on the web renderer.' },
    {
      regex: '^lucide-react-native$',
      allowTypeImports: true,
      message: 'Import lucide-react-native/icons/<name>; the package root adds 1.9 MB.',
    },
  ];
  if (layer !== 'native') {
    const message = 'Use a member of Services; only src/native may access the device.';
    patterns.push(
      { group: DEVICE_PACKAGES, message },
      { regex: '^react-native$', importNames: DEVICE_APIS, message },
    );
  }
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['build/', 'ios/', 'vendor/', '**/nitrogen/', '**/*.generated.*']),
  js.configs.recommended,
  typescript.configs.strict,
  reactHooks.configs.flat.recommended,
  { rules: { eqeqeq: 'error', curly: ['error', 'multi-line'] } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.strictTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  Object.entries(ALLOWED_LAYERS).map(createLayerConfig),
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'The JavaScript of the app makes no network request.',
        })),
        ...['URL', 'URLSearchParams', 'window', 'document', 'Buffer', 'process'].map((name) => ({
          name,
          message: 'This global is absent or incomplete in Hermes.',
        })),
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // Tests are not type-checked, so nothing else reports a missing import.
    files: ['**/*.test.{ts,tsx}'],
    languageOptions: { globals: { ...globals.browser, ...globals.jest, ...globals.node } },
    rules: { 'no-undef': 'error' },
  },
  {
    files: TEST_FILES,
    ignores: ['test/browser/**', 'test/fakes/**'],
    extends: [jest.configs['flat/recommended']],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'fc.assert'] }] },
  },
);
