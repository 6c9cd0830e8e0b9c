/** Directories of src/ from the lowest layer to the highest. A layer imports no higher layer. */
const LAYERS = [
  ['types'],
  ['constants', 'utils'],
  ['geometry'],
  ['database', 'formats', 'planning', 'platform', 'map', 'theme', 'i18n'],
  ['services'],
  ['components', 'hooks', 'stores', 'context'],
  ['screens'],
];

const REACT_FREE_DIRECTORIES = ['geometry', 'planning', 'formats', 'database', 'services'];

const DEVELOPMENT_CODE = {
  regex: '^[./]+/(dev|test|e2e|bench)/',
  message: 'Application code must not import development code.',
};
const NATIVE_ADAPTERS = {
  group: [
    '**/platform/native/*',
    '@maplibre/maplibre-react-native',
    '@react-native-community/netinfo',
    '@react-native-documents/picker',
    'react-native-fs',
    'react-native-haptic-feedback',
    'react-native-linear-gradient',
    'react-native-localize',
    'react-native-nitro-sqlite',
    'react-native-share',
  ],
  message: 'Use PlatformAdapters. Only src/platform/native imports these libraries.',
};
const REACT = { regex: '^react($|-)', message: 'This directory must not depend on React.' };

function restrictImports(filePattern, patterns) {
  return {
    files: [filePattern],
    ignores: ['**/__tests__/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_CODE, ...patterns] }] },
  };
}

function listHigherLayerPatterns(directory) {
  const layerIndex = LAYERS.findIndex(layer => layer.includes(directory));
  return LAYERS.slice(layerIndex + 1)
    .flat()
    .map(higherDirectory => ({
      regex: `^(\\.\\./)+${higherDirectory}/`,
      message: `src/${directory} must not import the higher layer src/${higherDirectory}.`,
    }));
}

export const importDirectionConfigs = [
  restrictImports('{App.tsx,src/**/*.{ts,tsx}}', [NATIVE_ADAPTERS]),
  ...LAYERS.flat().map(directory =>
    restrictImports(`src/${directory}/**/*.{ts,tsx}`, [
      NATIVE_ADAPTERS,
      ...listHigherLayerPatterns(directory),
      ...(REACT_FREE_DIRECTORIES.includes(directory) ? [REACT] : []),
    ]),
  ),
  restrictImports('src/platform/native/**/*.{ts,tsx}', listHigherLayerPatterns('platform')),
];
