const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');
const tseslint = require('typescript-eslint');

const DEVICE_APIS = [
  'expo',
  'expo-calendar',
  'expo-constants',
  'expo-haptics',
  'expo-linking',
  'expo-localization',
  'expo-location',
  'expo-notifications',
  '@react-native-async-storage/*',
  '@react-native-community/netinfo',
];
const REACT = ['react', 'react-native', 'react-native-*', 'expo-*', '@expo/*', '@react-navigation/*', 'formik'];
const VIEW = ['hooks', 'components', 'screens', 'navigation', 'theme'];

const folders = (...names) => names.flatMap((name) => [`@/${name}`, `../${name}`, `../../${name}`]);

/** Data goes one way: screen, store action, rule, service. */
const forbid = (files, group, typesOnly = []) => ({
  files,
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            group: [...group, '**/tools', '**/tests'],
            message: 'That import goes the wrong way. See docs/architecture.md.',
          },
          ...(typesOnly.length > 0
            ? [{ group: typesOnly, allowTypeImports: true, message: 'Only its types may be imported here.' }]
            : []),
        ],
        paths: ['@expo/vector-icons', 'date-fns'].map((name) => ({
          name,
          message: 'Import the one module that is needed.',
        })),
      },
    ],
  },
});

module.exports = defineConfig([
  { ignores: ['dist', '.cache', '.expo', 'ios', 'android'] },
  expo,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      ...tseslint.configs.strict.at(-1).rules,
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  { files: ['*.js', 'tools/**', 'tests/**'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  { files: ['src/**'], rules: { 'no-console': 'error', 'max-lines': ['error', 250] } },
  forbid(['src/rules/**'], [...REACT, ...DEVICE_APIS, 'zustand', ...folders(...VIEW, 'services', 'store', 'locales')]),
  forbid(['src/locales/**'], [...REACT, ...DEVICE_APIS, ...folders(...VIEW, 'services', 'store')]),
  forbid(['src/services/**'], ['zustand', ...folders(...VIEW, 'store')]),
  forbid(['src/store/**'], [...REACT, ...DEVICE_APIS, ...folders(...VIEW)], folders('services')),
  forbid(
    ['src/{hooks,components,theme}/**'],
    [...DEVICE_APIS, ...folders('services', 'screens')],
    folders('store', 'navigation'),
  ),
  forbid(['src/{screens,navigation}/**'], [...DEVICE_APIS, ...folders('services')], folders('store')),
]);
