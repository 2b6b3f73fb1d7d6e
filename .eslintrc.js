const deviceLibraries = [
  '@bam.tech/react-native-image-resizer',
  '@bugsnag/*',
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'react-native-config',
  'react-native-fs',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-share',
  'react-native-vision-camera',
];

const devImports = {
  group: ['**/dev/**'],
  message: 'Only an entry point in dev/ may import stand-ins.',
};
const deviceImports = {
  group: [...deviceLibraries, '**/adapters', '**/adapters/**'],
  message: 'Reach device libraries through useServices().',
};

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'server/', 'vendor/', 'src/types/api.ts'],
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['src/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: [devImports, deviceImports] },
        ],
        'no-restricted-globals': [
          'error',
          'window',
          'document',
          'localStorage',
          'navigator',
          'Buffer',
          'process',
        ],
        'react-native/no-color-literals': 'error',
      },
    },
    {
      files: ['src/adapters/**'],
      rules: { 'no-restricted-imports': ['error', { patterns: [devImports] }] },
    },
    { files: ['jest/**'], env: { jest: true } },
    { files: ['dev/**', 'e2e/**'], env: { browser: true } },
    {
      files: ['*.mjs'],
      env: { node: true, es2022: true },
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
  ],
};
