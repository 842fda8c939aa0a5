const SHARED_LAYERS = ['constants', 'domain', 'localization'];

/** The other layers of src/ that each layer may import, besides SHARED_LAYERS. */
const ALLOWED_LAYERS = {
  navigation: ['screens', 'components', 'hooks', 'context', 'store'],
  screens: ['scenes', 'components', 'hooks', 'context', 'store', 'audio'],
  scenes: ['components', 'context', 'audio'],
  services: ['components', 'context'],
  components: ['hooks', 'context'],
  hooks: ['context'],
  context: ['audio'],
  store: ['storage'],
  storage: [],
  audio: [],
  constants: [],
  domain: [],
  localization: [],
};

const PHONE_ONLY_PACKAGES = [
  '@react-native-community/datetimepicker',
  '@sayem314/react-native-keep-awake',
  'react-native-audio-api',
  'react-native-bootsplash',
  'react-native-immersive-mode',
  'react-native-linear-gradient',
  'react-native-localize',
  'react-native-mmkv',
  'react-native-quick-crypto',
];

const RESTRICTED_PATHS = [
  { name: 'date-fns', message: 'Import date-fns/<function>, which keeps the bundle small.' },
  {
    name: '@fortawesome/free-solid-svg-icons',
    message: 'Import @fortawesome/free-solid-svg-icons/<icon>, which keeps the bundle small.',
  },
  { name: 'react-native', importNames: ['Alert'], message: 'Use components/Sheet.' },
  {
    name: 'react-native',
    importNames: ['StatusBar'],
    message: "Use the navigator's screen options.",
  },
  {
    name: '@reduxjs/toolkit',
    importNames: ['createAsyncThunk'],
    message: 'Use a plain thunk: createAsyncThunk copies its argument into actions.',
  },
];

function getRestrictedPatterns(layer) {
  const allowedLayers = [layer, ...ALLOWED_LAYERS[layer], ...SHARED_LAYERS];
  const forbiddenLayers = Object.keys(ALLOWED_LAYERS).filter(name => !allowedLayers.includes(name));
  const patterns = [
    {
      regex: `^(\\.\\./)+(${[...forbiddenLayers, 'dev', 'test'].join('|')})/`,
      message: `src/${layer} may import only from ${[...new Set(allowedLayers)].join(', ')}. Pass the value in as a parameter.`,
    },
  ];
  if (layer !== 'services') {
    patterns.push({ group: PHONE_ONLY_PACKAGES, message: 'Use useServices().' });
  }
  if (layer === 'domain') {
    patterns.push({ group: ['react', 'react-*'], message: 'Move React code to src/hooks.' });
  }
  return patterns;
}

module.exports = Object.keys(ALLOWED_LAYERS).map(layer => ({
  files: [`src/${layer}/**/*.{js,jsx}`],
  ignores: ['**/*.test.*'],
  rules: {
    'no-restricted-imports': [
      'error',
      { paths: RESTRICTED_PATHS, patterns: getRestrictedPatterns(layer) },
    ],
  },
}));
