const fs = require('node:fs');
const path = require('node:path');
const { PROJECT_DIRECTORY, REACT_NATIVE_DIRECTORY, runReactNativeCli } = require('./tools');

const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(?:@[^/]+\/)?[^/]+/;
const NATIVE_ENTRY_PATTERNS = { android: /^android$/, ios: /\.podspec$/ };

/** Returns the configuration from which Gradle and CocoaPods link native libraries. */
function readAutolinkingConfig() {
  const config = JSON.parse(runReactNativeCli(['config']));
  if (!config.project.android || !config.project.ios?.xcodeProject) {
    throw new Error('react-native config must find a project in both android/ and ios/.');
  }
  return config;
}

function getLinkedLibraries(platform, config) {
  return Object.values(config.dependencies).filter(library => library.platforms[platform]);
}

function getPackageDirectories(sourcePaths) {
  const matches = sourcePaths.flatMap(
    sourcePath => sourcePath.match(PACKAGE_DIRECTORY_PATTERN) ?? [],
  );
  return [...new Set(matches)].map(match => path.join(PROJECT_DIRECTORY, match));
}

function hasNativeCode(platform, packageDirectory) {
  return fs.readdirSync(packageDirectory).some(name => NATIVE_ENTRY_PATTERNS[platform].test(name));
}

/** Throws if `sourcePaths` include a native library that autolinking omits, such as an unlisted peer. */
function checkAutolinking(platform, config, sourcePaths) {
  const linkedDirectories = getLinkedLibraries(platform, config).map(library => library.root);
  const unlinkedDirectories = getPackageDirectories(sourcePaths).filter(
    directory =>
      directory !== REACT_NATIVE_DIRECTORY &&
      hasNativeCode(platform, directory) &&
      !linkedDirectories.includes(directory),
  );
  if (unlinkedDirectories.length > 0) {
    throw new Error(
      `The ${platform} bundle uses native libraries that are not autolinked:\n${unlinkedDirectories.join('\n')}`,
    );
  }
  console.log(`${platform}: ${linkedDirectories.length} libraries autolinked`);
}

module.exports = { checkAutolinking, getLinkedLibraries, readAutolinkingConfig };
