const fs = require('node:fs');

const NATIVE_PACKAGES = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@notifee/react-native',
    '@react-native-documents/picker',
    'react-native-bootsplash',
    'react-native-html-to-pdf',
    'react-native-image-picker',
    'react-native-localize',
    'react-native-mmkv',
    'react-native-nitro-sqlite',
    'react-native-share',
    'react-native-zip-archive',
    '**/services',
  ],
  message: 'Use the injected services.',
};

const DEVELOPMENT_CODE = {
  group: ['**/dev/**', '**/test/**', 'sql.js', 'react-native-web'],
  message: 'Development code must not reach a phone bundle.',
};

const USER_INTERFACE_CODE = {
  group: [
    'react',
    'react-*',
    '@react-navigation/*',
    '**/components/**',
    '**/context/**',
    '**/hooks/**',
    '**/screens/**',
  ],
  message: 'This layer must not depend on the user interface.',
};

const STATEFUL_CODE = {
  group: ['**/database/**', '**/operations/**', '**/queries/**', '**/store/**'],
  message: 'Domain rules are pure.',
};

const BARRELS = ['date-fns', '@fortawesome/free-solid-svg-icons'].map(name => ({
  name,
  message: 'Import one function or icon: Metro bundles the whole index.',
}));

const FILE_TRANSFERS = {
  name: '@dr.pogodin/react-native-fs',
  importNames: ['downloadFile', 'uploadFiles'],
  message: 'The app makes no network calls.',
};

const RAW_PRIMITIVES = {
  name: 'react-native',
  importNames: [
    'Alert',
    'Button',
    'Modal',
    'Pressable',
    'Switch',
    'Text',
    'TextInput',
    'TouchableHighlight',
    'TouchableOpacity',
    'TouchableWithoutFeedback',
  ],
  message: 'Use the design system in src/components.',
};

const restrictImports = (paths, patterns) => ({
  'no-restricted-imports': [
    'error',
    {
      paths: [...BARRELS, ...paths],
      patterns: [DEVELOPMENT_CODE, ...patterns],
    },
  ],
});

const restrictGlobals = (names, message) =>
  names.map(name => ({ name, message }));

const MISSING_IN_HERMES = 'Hermes does not have this.';

const PHONE_RUNTIME_RULES = {
  'no-restricted-globals': [
    'error',
    ...restrictGlobals(
      ['fetch', 'EventSource', 'WebSocket', 'XMLHttpRequest'],
      'The app makes no network calls.',
    ),
    ...restrictGlobals(
      [
        'document',
        'indexedDB',
        'localStorage',
        'location',
        'navigator',
        'sessionStorage',
        'window',
      ],
      'A phone has no DOM.',
    ),
    ...restrictGlobals(
      ['global', 'globalThis', 'self'],
      'Name the global directly, so that lint can check it.',
    ),
    ...restrictGlobals(
      ['Buffer', 'crypto', 'process', 'structuredClone'],
      MISSING_IN_HERMES,
    ),
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message: MISSING_IN_HERMES },
    ...[
      'DisplayNames',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
    ].map(property => ({
      object: 'Intl',
      property,
      message: MISSING_IN_HERMES,
    })),
  ],
};

const AREA_ZONES = fs.readdirSync(`${__dirname}/src/screens`).map(area => ({
  target: `src/screens/${area}`,
  from: 'src/screens',
  except: [area],
  message: 'Move what two areas use to src/components.',
}));

const SHARED_CODE_ZONE = {
  target: 'src/!(screens|stacks)/**',
  from: 'src/screens',
  message: 'Only a navigator imports from a screen area.',
};

const configurePhoneCode = (files, rules) => ({
  files,
  excludedFiles: ['*.test.*'],
  rules,
});

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:react/jsx-runtime'],
  env: { es2022: true },
  globals: { performance: 'readonly', TextEncoder: 'readonly' },
  ignorePatterns: ['!.*.js', 'android/', 'build/', 'coverage/', 'ios/'],
  plugins: ['import'],
  settings: {
    'import/extensions': ['.js', '.jsx'],
    'import/ignore': ['node_modules'],
    'import/resolver': { node: { extensions: ['.js', '.jsx'] } },
  },
  rules: {
    'import/no-restricted-paths': [
      'error',
      { zones: [...AREA_ZONES, SHARED_CODE_ZONE] },
    ],
    'import/no-unresolved': ['error', { ignore: ['^[^.]'], commonjs: true }],
    'import/named': 'error',
    'import/order': [
      'error',
      { alphabetize: { order: 'asc', caseInsensitive: true } },
    ],
    'no-nested-ternary': 'error',
    'prefer-const': 'error',
  },
  overrides: [
    { files: ['*.jsx'], parser: '@babel/eslint-parser' },
    configurePhoneCode(['./index.js', 'App.jsx', 'src/**'], {
      ...PHONE_RUNTIME_RULES,
      ...restrictImports([RAW_PRIMITIVES], [NATIVE_PACKAGES]),
    }),
    configurePhoneCode(
      ['./index.js', 'src/services/**'],
      restrictImports([FILE_TRANSFERS], []),
    ),
    configurePhoneCode(
      ['src/components/App*.jsx'],
      restrictImports([], [NATIVE_PACKAGES]),
    ),
    configurePhoneCode(
      ['src/{database,operations,queries,store}/**'],
      restrictImports([], [NATIVE_PACKAGES, USER_INTERFACE_CODE]),
    ),
    configurePhoneCode(
      ['src/domain/**'],
      restrictImports(
        [],
        [NATIVE_PACKAGES, USER_INTERFACE_CODE, STATEFUL_CODE],
      ),
    ),
    {
      files: ['test/**', '*.test.*'],
      env: { jest: true, node: true },
      globals: { setTimeZone: 'readonly' },
      rules: { 'jest/expect-expect': 'error' },
    },
    {
      files: ['{benchmarks,dev,e2e,scripts}/**'],
      env: { browser: true, node: true },
    },
  ],
};
