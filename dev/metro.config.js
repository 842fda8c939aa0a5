const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../metro.config');
const { compileTailwindCss } = require('./compileTailwindCss');

function resolveRequest(context, moduleName, platform) {
  if (platform !== 'web') {
    return phoneConfig.resolver.resolveRequest(context, moduleName, platform);
  }
  return context.resolveRequest(
    { ...context, preferNativePlatform: false, mainFields: ['browser', 'module', 'main'] },
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

function enhanceMiddleware(metroMiddleware, server) {
  const phoneMiddleware = phoneConfig.server.enhanceMiddleware(metroMiddleware, server);
  return (request, response, next) => {
    if (request.url !== '/dev/tailwind.css') {
      phoneMiddleware(request, response, next);
      return;
    }
    compileTailwindCss().then(css => response.setHeader('Content-Type', 'text/css').end(css), next);
  };
}

module.exports = mergeConfig(phoneConfig, {
  resolver: { platforms: ['android', 'ios', 'web'], resolveRequest },
  server: { enhanceMiddleware },
});
