const fs = require('node:fs');
const path = require('node:path');
const { checkAutolinking, readAutolinkingConfig } = require('./nativeChecks/autolinking');
const { buildBundle, checkBundleSources } = require('./nativeChecks/bundle');
const { checkBytecodeSize, compileBytecode } = require('./nativeChecks/bytecode');
const { checkAndroidPermissions } = require('./nativeChecks/permissions');
const { PROJECT_DIRECTORY, runCodegen } = require('./nativeChecks/tools');

const OUTPUT_ROOT = path.join(PROJECT_DIRECTORY, 'dist/native');

function checkPlatform(platform, config) {
  const outputDirectory = path.join(OUTPUT_ROOT, platform);
  fs.mkdirSync(outputDirectory, { recursive: true });

  runCodegen(platform, outputDirectory);
  console.log(`${platform}: codegen succeeded`);

  const { bundlePath, sourcePaths } = buildBundle(platform, outputDirectory);
  checkBundleSources(platform, sourcePaths);
  checkAutolinking(platform, config, sourcePaths);
  checkBytecodeSize(platform, compileBytecode(bundlePath));
}

fs.rmSync(OUTPUT_ROOT, { recursive: true, force: true });
const config = readAutolinkingConfig();
checkAndroidPermissions(config);
checkPlatform('android', config);
checkPlatform('ios', config);
