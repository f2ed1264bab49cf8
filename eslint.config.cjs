const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-plugin-prettier/recommended');
const lingui = require('eslint-plugin-lingui');
const globals = require('globals');

// A layer imports only from the layers after it (docs/architecture.md).
const LAYERS = [
  ['./server', './tools', './tests'],
  ['./index.js', './App.js', './RootTabs.jsx'],
  ['./components'],
  ['./styles'],
  ['./viewmodel'],
  ['./locales'],
  ['./model/storage', './model/network', './model/device'],
  ['./model/replies'],
  ['./model/find'],
  ['./model/diary'],
  ['./model/meals', './model/recipes'],
  ['./model/parsing'],
  ['./model/foods', './model/nutrition'],
  ['./model/basics'],
];
const upwardImports = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point down the layers only.',
}));
const screensToDevice = {
  target: ['./components', './App.js', './RootTabs.jsx'],
  from: ['./model/storage', './model/network', './model/device'],
  message: 'Screens reach storage, the network and the device through a view-model.',
};

const APP_CODE = ['*.{js,jsx}', '{components,styles,viewmodel,model}/**/*.{js,jsx}'];
const banImports = (group, message) => ({ 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] });
const missingOnHermes = (name) => ({ ...name, message: 'The phones’ JavaScript engine lacks this.' });

const COLOUR = '/#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})\\b|\\b(rgb|hsl|hwb)a?\\(/i';
const COLOUR_NAME = '/(^c|C)olor$|^(fill|stroke)$/';
const COLOURS_OUTSIDE_THEME = [
  `Literal[value=${COLOUR}]`,
  `TemplateElement[value.raw=${COLOUR}]`,
  `:matches(Property[key.name=${COLOUR_NAME}], JSXAttribute[name.name=${COLOUR_NAME}]) > Literal[value=/^(?!none$)[a-z]+$/i]`,
  'ImportDeclaration[source.value=/palettes/]',
].map((selector) => ({ selector, message: 'Colours come from useTheme() or makeStyles().' }));

const WORDED_CODE = ['*.jsx', 'App.js', '{components,viewmodel,assets/articles}/**/*.{js,jsx}'];
const NOT_FOR_PEOPLE = {
  ignore: [
    // A code, a key or a path; a name such as MealLogger; a date pattern; a unit's symbol; a drawing's path.
    '^[^A-Z\\s]\\S*$',
    '^([A-Z][a-z]+){2,}$',
    '^[EdMy ]+$',
    '^(fl oz|GMT|Tabs?|Root|Ionicons)$',
    '^[MLHVCSQTAZmlhvcsqtaz][\\d\\s.,-]([\\d\\s.,-]|[MLHVCSQTAZmlhvcsqtaz](?![a-z]{2}))*$',
  ],
  ignoreNames: ['route', 'screen', 'table', 'tables', 'form', 'id', 'key', 'testID', 'd', 'transform', 'fontFamily'],
  ignoreFunctions: [
    '*.navigate',
    'navigate',
    'navigation.*',
    'session.*',
    'tables.has',
    'formPlace',
    'pickFrom',
    '*Query',
    'require',
  ],
};
// Lingui's rule cannot tell a lone small word from a code, except by where it stands.
const SHOWN = '/^(title|label|caption|hint|detail|text|placeholder|aria-label|accessibilityHint)$/';
const IN_MESSAGE = ':matches(TaggedTemplateExpression, CallExpression[callee.name=/^(t|msg|plural|select)$/]) *';
const NO_SYMBOL = '(?!(kcal|kg|mg|ml)\\b)';
const BARE_WORDS = [
  'JSXText[value=/[a-z]{2}/i]',
  `JSXAttribute[name.name=${SHOWN}] > Literal[value=/^${NO_SYMBOL}[a-z]{2}/]`,
  `TemplateElement[value.raw=/ ${NO_SYMBOL}[a-z]{2}|^[a-z]{2,} /]:not(${IN_MESSAGE}, Property[key.name=testID] *)`,
].map((selector) => ({ selector, message: 'Text for people goes through t`…`: see docs/languages.md.' }));

module.exports = [
  { ignores: ['build/', 'data/', '.expo/', 'test-results/', 'ios/', 'android/', '**/node_modules/'] },
  ...expo,
  prettier,
  {
    languageOptions: { ecmaVersion: 'latest' },
    settings: { 'import/ignore': ['node_modules', '\\.json$'] },
    rules: {
      'import/named': 'error',
      'import/no-restricted-paths': ['error', { zones: [...upwardImports, screensToDevice] }],
      'no-empty': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
    },
  },
  {
    files: APP_CODE,
    rules: {
      ...banImports(['expo-sqlite', 'node:*'], 'Only model/device opens the database, and phones have no Node.'),
      'no-restricted-properties': [
        'error',
        { property: 'getHours', message: 'After a journey this is the old zone’s hour. Use hourOf.' },
        missingOnHermes({ property: 'toSorted' }),
        missingOnHermes({ object: 'Object', property: 'groupBy' }),
        missingOnHermes({ object: 'Map', property: 'groupBy' }),
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map((property) =>
          missingOnHermes({ object: 'Intl', property }),
        ),
      ],
      'no-restricted-globals': ['error', missingOnHermes({ name: 'Iterator' })],
    },
  },
  {
    files: APP_CODE,
    ignores: ['styles/{palettes,theme}.js'],
    rules: { 'no-restricted-syntax': ['error', ...COLOURS_OUTSIDE_THEME] },
  },
  {
    files: WORDED_CODE,
    plugins: { lingui },
    rules: {
      'lingui/t-call-in-function': 'error',
      'lingui/no-expression-in-message': 'error',
      'lingui/no-single-variables-to-translate': 'error',
      'lingui/no-unlocalized-strings': ['error', NOT_FOR_PEOPLE],
      'no-restricted-syntax': ['error', ...COLOURS_OUTSIDE_THEME, ...BARE_WORDS],
    },
  },
  { files: ['model/device/**'], rules: banImports(['node:*'], 'Phones have no Node.') },
  {
    files: ['model/{storage,replies,find,parsing,meals,recipes,diary,foods,nutrition,basics}/**'],
    rules: banImports(
      ['react', 'react-*', '@react-*', 'expo', 'expo-*', '@lingui/*', 'node:*'],
      'This code also runs in Node.',
    ),
  },
  { files: ['*.cjs', '{server,tools,tests}/**'], languageOptions: { globals: globals.node } },
  { files: ['tests/screens/**'], languageOptions: { globals: globals.jest } },
];
