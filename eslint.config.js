import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const forbidImports = (group, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});

// From the top down. A folder imports only from those after it.
const APP_FOLDERS = ['app', 'components', 'data', 'context', 'services', 'utils', 'constants'];

const ONLY_IN_DATA = {
  group: [
    'ky',
    '@tanstack/*',
    '**/services/api',
    '**/services/writing',
    '**/data/api',
    '**/data/cache',
  ],
  message: 'The server and the cache are reached through the hooks in data/.',
};

const importRulesFor = (folder, level) => {
  const patterns = [
    { group: ['**/server/**'], message: 'Share code through rules/.' },
    level > 0 && {
      regex: `^(\\.\\./)+(${APP_FOLDERS.slice(0, level).join('|')})/`,
      message: `Imports run downward: ${APP_FOLDERS.join(', ')}.`,
    },
    folder === 'components' && {
      group: ['**/data/**'],
      message: 'A component gets its data as props.',
    },
    folder === 'services' && { regex: '^react$', message: 'Services hold no React.' },
    !['data', 'services'].includes(folder) && ONLY_IN_DATA,
  ];
  return {
    files: [`mobile/${folder}/**`],
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns: patterns.filter(Boolean) }] },
  };
};

const NOT_ON_PHONES =
  'Hermes, which runs the phone app, lacks this, though browsers and Node have it.';

const MISSING_FROM_HERMES = {
  'no-restricted-globals': [
    'error',
    ...['Iterator', 'FinalizationRegistry', 'Temporal'].map((name) => ({
      name,
      message: NOT_ON_PHONES,
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      ...Object.entries({
        Array: ['fromAsync'],
        Object: ['groupBy'],
        Map: ['groupBy'],
        Promise: ['try'],
        Intl: [
          'DisplayNames',
          'DurationFormat',
          'ListFormat',
          'Locale',
          'PluralRules',
          'RelativeTimeFormat',
          'Segmenter',
        ],
      }).flatMap(([object, properties]) => properties.map((property) => ({ object, property }))),
    ].map((missing) => ({ ...missing, message: NOT_ON_PHONES })),
  ],
};

const STALE_TIME_ZONE = {
  selector: [
    'MemberExpression[property.name=/^([gs]et(FullYear|Month|Date|Day|Hours|Minutes)|getTimezoneOffset|toLocale(Date|Time)String)$/]',
    "NewExpression[callee.name='Date'][arguments.length>1]",
  ].join(', '),
  message: 'Hermes keeps the time zone that it started in. Use utils/localTime.js.',
};

const BUILT_ICON_NAME = {
  selector: [
    "JSXAttribute[name.name='icon']",
    "JSXOpeningElement[name.name=/^Icon/] > JSXAttribute[name.name='name']",
    "Property[key.name='icon']",
  ]
    .map((place) => `${place} :matches(TemplateLiteral, BinaryExpression[operator='+'])`)
    .join(', '),
  message: 'Write an icon’s name whole: the font is trimmed to the names found in the source.',
};

export default [
  { ignores: ['web-build', '.data', '**/.expo', 'mobile/dist', 'mobile/android', 'mobile/ios'] },
  ...expo,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      // With no type checker, these two catch a misspelt name before it runs.
      'no-undef': 'error',
      'import/named': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-unresolved': ['error', { ignore: ['^#rules$'] }],
    },
  },
  {
    ignores: ['mobile/**', 'rules/**'],
    languageOptions: { globals: globals.node },
    // This one is about what Expo's bundler can inline, and none of these files is bundled.
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  { files: ['e2e/**', 'bench/app/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['mobile/*.js', 'mobile/{plugins,testing,__mocks__}/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['mobile/**/*.test.{js,jsx}', 'mobile/{testing,__mocks__}/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['rules/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(?!\\./)', message: 'The rules import nothing.' }] },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'The rules are given the time; they never read a clock.',
        },
      ],
    },
  },
  { files: ['server/**'], rules: forbidImports(['**/mobile/**'], 'Share code through rules/.') },
  {
    files: ['server/**'],
    ignores: ['server/stand-in/**', 'server/testing/**', '**/*.test.js'],
    rules: forbidImports(
      ['**/mobile/**', '**/stand-in/**'],
      'The real server imports neither the app nor the stand-in.',
    ),
  },
  { files: ['mobile/**'], rules: forbidImports(['**/server/**'], 'Share code through rules/.') },
  ...APP_FOLDERS.map(importRulesFor),
  { files: ['mobile/**', 'rules/**'], ignores: ['**/*.test.*'], rules: MISSING_FROM_HERMES },
  {
    files: APP_FOLDERS.map((folder) => `mobile/${folder}/**`),
    ignores: ['**/*.test.*', 'mobile/utils/localTime.js'],
    rules: { 'no-restricted-syntax': ['error', STALE_TIME_ZONE, BUILT_ICON_NAME] },
  },
];
