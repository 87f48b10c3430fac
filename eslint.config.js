const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const { readdirSync } = require('node:fs');
const path = require('node:path');

// A layer may import only from the layers after it.
const LAYERS = [
  'src/navigation',
  'src/screens',
  'src/components',
  'src/hooks',
  'src/store',
  'utils',
  'constants',
];

const layerZones = LAYERS.map((layer, index) => ({
  target: layer,
  from: ['src/App.js', 'src/startup', 'scripts', ...LAYERS.slice(0, index)],
  message: `Imports run one way: ${LAYERS.join(' → ')}.`,
}));

const screenZones = readdirSync(path.join(__dirname, 'src/screens')).map((screenName) => ({
  target: `src/screens/${screenName}`,
  from: 'src/screens',
  except: [`./${screenName}`],
  message: 'A screen may not import another screen. Move the shared code to src/components.',
}));

const devZone = {
  target: ['index.js', 'src', 'utils', 'constants'],
  from: 'dev',
  message: 'Only dev/ and tests may import from dev/.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['index.js', '{src,utils,constants}/**/*.js'],
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...screenZones, devZone] },
      ],
    },
  },
  {
    files: ['{utils,constants}/**/*.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['react', 'react-*', 'expo', 'expo-*', '@expo/*', '@react-*/*'],
              message: 'utils and constants are plain JavaScript that also runs in Node.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.test.js', 'dev/testing/**/*.js'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['**/*.config.js', '{scripts,plugins,benchmarks,e2e}/**/*.js'],
    languageOptions: { globals: globals.node },
  },
]);
