const APP_PATHS = [
  './App.tsx',
  './components',
  './models',
  './services',
  './specs',
  './stylesheets',
  './translation',
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['/build/', '/coverage/', '/android/', '/ios/', '/vendor/'],
  reportUnusedDisableDirectives: true,
  settings: {
    'import/resolver': {node: {extensions: ['.ts', '.tsx', '.js', '.mjs']}},
  },
  rules: {
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          {
            target: './models',
            from: ['./components', './services'],
            message: 'Imports run components → services → models.',
          },
          {
            target: './services',
            from: './components',
            message: 'Imports run components → services → models.',
          },
          {
            target: [
              './App.tsx',
              './components',
              './dev',
              './stylesheets',
              './translation',
              './services/*.ts',
              './services/!(device)/**',
            ],
            from: ['./services/device', './specs'],
            message: 'Only index.js imports the device implementations.',
          },
          {
            target: ['./index.js', ...APP_PATHS],
            from: ['./dev', './test'],
            message: 'The app must build without dev/ and test/.',
          },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
      },
    },
    {
      files: ['*.mjs'],
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
    {files: ['dev/**', 'test/**'], env: {node: true, es2022: true}},
    {
      files: ['test/**'],
      env: {jest: true},
      rules: {'@typescript-eslint/explicit-function-return-type': 'off'},
    },
  ],
};
