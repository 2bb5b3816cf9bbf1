import expoConfig from 'eslint-config-expo/flat.js';
import reactNative from 'eslint-plugin-react-native';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

// Each layer may import only those after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'context',
  'stores',
  'services',
  'db',
  'domain',
  'utils',
];
const SHARED = ['theme', 'i18n'];
const TOOLING = ['publisher', 'content', 'supabase', 'scripts', 'plugins', 'dev', '__tests__'];

const paths = (folders) => folders.map((folder) => `./${folder}`);
const filesIn = (folders) => folders.map((folder) => `${folder}/**/*.js`);
const above = (layer) => ['App.js', ...LAYERS.slice(0, LAYERS.indexOf(layer))];
const forbid = (importers, imported, message) => ({
  target: paths(importers),
  from: paths(imported),
  message,
});

const importZones = [
  ...LAYERS.map((layer) => forbid([layer], above(layer), 'Imports point one way; see docs/architecture.md.')),
  forbid(['navigation', 'screens', 'components'], ['services', 'db'], 'Go through a hook.'),
  forbid(['domain', 'utils'], SHARED, 'Pure code returns codes, not sentences or colours.'),
  forbid(SHARED, above('utils'), 'theme/ and i18n/ import only utils/.'),
  forbid(['App.js', 'index.js', ...LAYERS, ...SHARED], TOOLING, 'The app ships without its tooling.'),
  forbid(['publisher'], [...above('domain'), ...SHARED], 'The publisher shares only domain/ and utils/.'),
  forbid(['publisher', 'scripts', 'plugins'], ['dev', '__tests__'], 'A release works with dev/ deleted.'),
  {
    target: './supabase',
    from: '.',
    except: ['./supabase', './node_modules/google-polyline'],
    message: 'Only supabase/ is deployed.',
  },
];

const missingInHermes = [
  ...['RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({ object: 'Intl', property })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  { object: 'Array', property: 'fromAsync' },
  { object: 'Iterator' },
  { property: 'toSorted' },
  { property: 'localeCompare', message: 'It stalls on Android; compare folded keys.' },
];

const iteratorHelpers = {
  selector:
    'MemberExpression[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]' +
    " > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!='Object']," +
    "CallExpression[callee.property.name=/^(toArray|take|drop)$/][callee.object.name!='Children']",
  message: 'Hermes has no iterator helpers; spread the iterator into an array first.',
};

export default defineConfig([
  globalIgnores(['dist', '.cache', '.expo', 'android', 'ios', 'public/ocr']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'object-shorthand': 'error',
      'prefer-const': 'error',
      'prefer-template': 'error',
    },
  },
  {
    files: ['App.js', ...filesIn([...LAYERS, ...SHARED])],
    plugins: { 'react-native': reactNative },
    rules: {
      'no-console': 'error',
      'no-restricted-properties': ['error', ...missingInHermes],
      'no-restricted-syntax': ['error', iteratorHelpers],
      'react-native/no-color-literals': 'error',
      'react-native/no-inline-styles': 'error',
      'react-native/no-unused-styles': 'error',
    },
  },
  {
    files: filesIn(['domain', 'utils']),
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@*/*', '!@noble/*', 'node:*'] }],
      'no-restricted-globals': ['error', 'fetch', 'setTimeout', 'performance'],
      'no-restricted-syntax': [
        'error',
        iteratorHelpers,
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Pure code takes the time as an argument.',
        },
      ],
    },
  },
  { files: ['*.config.{js,cjs}', ...filesIn(TOOLING)], languageOptions: { globals: globals.node } },
  {
    files: filesIn(['__tests__']),
    languageOptions: { globals: globals.jest },
    // Playwright reads a fixture's needs from the pattern of its first parameter, even when there are none.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
]);
