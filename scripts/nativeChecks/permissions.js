const fs = require('node:fs');
const path = require('node:path');
const { getLinkedLibraries } = require('./autolinking');

// Some libraries choose between AndroidManifest.xml and AndroidManifestNew.xml at build time.
const MANIFEST_NAME_PATTERN = /AndroidManifest\w*\.xml$/;
const NON_RELEASE_SOURCE_SETS = ['androidTest', 'debug', 'debugOptimized', 'test'];
const PERMISSION_ELEMENT_PATTERN = /<uses-permission[^>]*>/g;

function findReleaseManifests(moduleDirectory) {
  return fs
    .readdirSync(moduleDirectory, { recursive: true })
    .filter(relativePath => {
      const [topDirectory, sourceSet] = relativePath.split(path.sep);
      return (
        topDirectory === 'src' &&
        !NON_RELEASE_SOURCE_SETS.includes(sourceSet) &&
        MANIFEST_NAME_PATTERN.test(relativePath)
      );
    })
    .map(relativePath => path.join(moduleDirectory, relativePath));
}

function findPermissionRequests(manifestPath) {
  const elements = fs.readFileSync(manifestPath, 'utf8').match(PERMISSION_ELEMENT_PATTERN) ?? [];
  return elements.map(element => `${manifestPath}: ${element}`);
}

/** Checks source manifests. Gradle's checkReleasePermissions also covers Maven dependencies. */
function checkAndroidPermissions(config) {
  const { sourceDir, appName } = config.project.android;
  const moduleDirectories = [
    path.join(sourceDir, appName),
    ...getLinkedLibraries('android', config).map(library => library.platforms.android.sourceDir),
  ];
  const manifestPaths = moduleDirectories.flatMap(findReleaseManifests);
  const requests = manifestPaths.flatMap(findPermissionRequests);
  if (requests.length > 0) {
    throw new Error(`A release must request no permission:\n${requests.join('\n')}`);
  }
  console.log(`android: ${manifestPaths.length} release manifests, no permission requested`);
}

module.exports = { checkAndroidPermissions };
