const { spawnSync } = require('node:child_process');
const path = require('node:path');

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const REACT_NATIVE_DIRECTORY = path.dirname(require.resolve('react-native/package.json'));

/** Returns the standard output of `executablePath`, or throws with all of its output. */
function runCommand(executablePath, commandArguments) {
  const { error, status, stdout, stderr } = spawnSync(executablePath, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
  });
  if (status !== 0) {
    const command = [executablePath, ...commandArguments].join(' ');
    throw error ?? new Error(`${command} exited with status ${status}:\n${stdout}${stderr}`);
  }
  return stdout;
}

function runReactNativeScript(scriptPath, scriptArguments) {
  const absolutePath = path.join(REACT_NATIVE_DIRECTORY, scriptPath);
  return runCommand(process.execPath, [absolutePath, ...scriptArguments]);
}

function runReactNativeCli(cliArguments) {
  return runReactNativeScript('cli.js', cliArguments);
}

function runCodegen(platform, outputDirectory) {
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    `--path=${PROJECT_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${path.join(outputDirectory, 'codegen')}`,
    '--forceOutputPath',
  ]);
}

module.exports = {
  PROJECT_DIRECTORY,
  REACT_NATIVE_DIRECTORY,
  runCodegen,
  runCommand,
  runReactNativeCli,
};
