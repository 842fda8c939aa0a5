const fs = require('node:fs');
const path = require('node:path');
const { PROJECT_DIRECTORY, runReactNativeCli } = require('./tools');

const DEVELOPMENT_SOURCE_PATTERN = /^(bench|dev|e2e|test)\/|node_modules\/react-native-web\//;

function getProjectPath(absolutePath) {
  return path.relative(PROJECT_DIRECTORY, absolutePath).replaceAll(path.sep, '/');
}

/** Builds the release bundle, unminified as for Hermes. `sourcePaths` are relative to the project. */
function buildBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  runReactNativeCli([
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  return { bundlePath, sourcePaths: sources.map(getProjectPath) };
}

function checkBundleSources(platform, sourcePaths) {
  const developmentPaths = sourcePaths.filter(sourcePath =>
    DEVELOPMENT_SOURCE_PATTERN.test(sourcePath),
  );
  if (developmentPaths.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development modules:\n${developmentPaths.join('\n')}`,
    );
  }
  console.log(`${platform}: ${sourcePaths.length} modules, none from dev/ or react-native-web`);
}

module.exports = { buildBundle, checkBundleSources };
