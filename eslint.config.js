const reactNativeConfig = require('@react-native/eslint-config/flat');
const importSort = require('eslint-plugin-simple-import-sort');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

// A layer may import from itself and from the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['hooks', 'components'],
  ['store'],
  ['api', 'services'],
  ['lib', 'theme', 'i18n'],
];

const COMMON_IMPORT_PATTERNS = [
  { regex: '/dev/', message: 'The app must build without dev/.' },
  { regex: '/services/native/', message: 'Only index.js imports native adapters.' },
];

function buildLayerConfig(directories, layerIndex) {
  const upperLayerPatterns = LAYERS.slice(0, layerIndex)
    .flat()
    .map(directory => ({
      regex: `^(\\.\\./)+${directory}/${directories.includes('screens') ? '(?!types$)' : ''}`,
      message: `${directories.join(', ')} must not import from ${directory}.`,
    }));
  const patterns = [...COMMON_IMPORT_PATTERNS, ...upperLayerPatterns];
  return {
    files: directories.map(directory => `src/${directory}/**`),
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = [
  { ignores: ['android', 'backend', 'build', 'ios', 'test-results', 'src/api/schema.ts'] },
  ...reactNativeConfig,
  { plugins: { 'import-sort': importSort }, rules: { 'import-sort/imports': 'error' } },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: COMMON_IMPORT_PATTERNS }],
      'no-restricted-globals': [
        'error',
        { name: 'URL', message: "React Native's URL resolves paths incorrectly." },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Intl', property: 'RelativeTimeFormat', message: 'Hermes lacks it.' },
        { property: 'formatToParts', message: 'Hermes mislabels the parts on iOS.' },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value="web"]', message: 'The app never tests for the web platform.' },
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Use a theme colour.',
        },
        {
          selector: 'Property[key.name=/^font(Size|Weight)$/] > Literal[value!="normal"]',
          message: 'Use a text variant.',
        },
        { selector: 'JSXText[value=/[a-z]/i]', message: 'Read text from i18next.' },
      ],
    },
  },
  {
    files: ['src/**/*.web.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Program', message: 'Hand in a fake from dev/.' },
      ],
    },
  },
  {
    files: ['{src,dev,scripts}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  ...LAYERS.map(buildLayerConfig),
];
