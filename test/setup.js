jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Reanimated warns on every mount of ReducedMotionConfig, which App uses on purpose.
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).includes('Reduced motion setting is overwritten')) {
    logWarning(message, ...details);
  }
};
