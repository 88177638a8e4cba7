/** A layer of src/ imports only the layers listed after it. */
const LAYERS = [
  'App.tsx',
  'navigations',
  'screens',
  'components',
  'hooks',
  'context',
  'sync',
  'store',
  'services',
  'validations',
  'models',
  'utils',
  'platform',
  'theme',
  'types',
];

/** The app reaches these only through `Platform`. */
const NATIVE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@env',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  '@sentry/*',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-inappbrowser-reborn',
  'react-native-keychain',
  'react-native-nitro-*',
  'react-native-share',
  'react-native-vision-camera*',
];

const devImports = {
  group: ['**/dev/**', 'react-dom', 'react-native-web'],
  message: 'src/ must build without dev/ and its browser libraries.',
};

const nativeImports = {
  group: [...NATIVE_LIBRARIES, '**/platform/native'],
  message: 'Use Platform. Only src/platform/native imports native libraries.',
};

const layerZones = LAYERS.map((layer, index) => ({
  target: `src/${layer}`,
  from: ['testing', ...LAYERS.slice(0, index)].map(name => `src/${name}`),
  message: `src/${layer} may import only the layers listed after it in .eslintrc.js.`,
}));

const genericComponentZone = {
  target: ['ui', 'forms', 'bottomSheet', 'chart'].map(
    name => `src/components/${name}`,
  ),
  from: 'src',
  except: [
    'components/bottomSheet',
    'components/chart',
    'components/forms',
    'components/ui',
    'context/appearance.context.tsx',
    'context/toast.context.tsx',
    'context/useRequiredContext.ts',
    'hooks/useAnnouncement.ts',
    'hooks/useBottomPadding.ts',
    'hooks/useChangeEffect.ts',
    'hooks/useDebouncedValue.ts',
    'hooks/useForm.ts',
    'hooks/useIsKeyboardVisible.ts',
    'hooks/useFontScale.ts',
    'hooks/usePresence.ts',
    'models',
    'theme',
    'utils',
  ],
  message:
    'Generic components import no store, services, API types or area components.',
};

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:react/jsx-runtime'],
  plugins: ['import'],
  ignorePatterns: [
    '/android/',
    '/build/',
    '/coverage/',
    '/dev/server/',
    '/ios/',
    '/server/',
    '/src/types/api.generated.ts',
    '/test-results/',
    '/vendor/',
  ],
  settings: {
    'import/resolver': {node: {extensions: ['.ts', '.tsx', '.js']}},
  },
  rules: {
    curly: 'error',
    'import/no-duplicates': ['error', {'prefer-inline': true}],
    'import/order': [
      'error',
      {
        groups: ['builtin', 'external', 'parent'],
        pathGroups: [
          {pattern: '@env', group: 'external'},
          {pattern: './**', group: 'parent', position: 'after'},
        ],
        distinctGroup: false,
        alphabetize: {order: 'asc', caseInsensitive: true},
        named: true,
        'newlines-between': 'always',
      },
    ],
    'no-nested-ternary': 'error',
    'no-void': ['error', {allowAsStatement: true}],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      parserOptions: {
        project: './tsconfig.eslint.json',
        tsconfigRootDir: __dirname,
      },
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-floating-promises': 'error',
      },
    },
    {
      files: ['src/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {patterns: [devImports, nativeImports]},
        ],
      },
    },
    {
      files: ['src/platform/native/**'],
      rules: {'no-restricted-imports': ['error', {patterns: [devImports]}]},
    },
    {
      files: ['src/**'],
      excludedFiles: ['*.test.*', 'src/testing/**'],
      rules: {
        'import/no-nodejs-modules': 'error',
        'import/no-restricted-paths': [
          'error',
          {basePath: __dirname, zones: [...layerZones, genericComponentZone]},
        ],
        // @types/papaparse loads Node's types, so tsc accepts these globals.
        'no-restricted-globals': [
          'error',
          'Buffer',
          'crypto',
          'process',
          'structuredClone',
          'TextDecoder',
        ],
      },
    },
  ],
};
