const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@fortawesome/react-native',
  '@noble',
  '@reduxjs',
  '@sayem314',
  'immer',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch,
    modulePathIgnorePatterns: ['<rootDir>/dist/'],
    fakeTimers: { enableGlobally: true },
    transform: {
      '\\.(jsx?|tsx?)$': 'babel-jest',
    },
    transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
    moduleNameMapper: {
      '\\.svg$': '<rootDir>/test/SvgAsset.jsx',
      '^react-native-reanimated$': 'react-native-reanimated/src',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup.js'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('android', ['**/*.test.{js,jsx}']),
    createProject('ios', ['<rootDir>/index.test.jsx']),
  ],
};
