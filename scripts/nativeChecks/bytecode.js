const fs = require('node:fs');
const path = require('node:path');
const { REACT_NATIVE_DIRECTORY, runCommand } = require('./tools');

const MAX_BYTECODE_MB = 6;
const BYTES_PER_MB = 1_000_000;

const COMPILER_DIRECTORY = path.dirname(
  require.resolve('hermes-compiler/package.json', { paths: [REACT_NATIVE_DIRECTORY] }),
);
const HERMESC_PATHS = {
  darwin: 'hermesc/osx-bin/hermesc',
  linux: 'hermesc/linux64-bin/hermesc',
  win32: 'hermesc/win64-bin/hermesc.exe',
};

/** Compiles `bundlePath` with the hermesc of release builds, and returns the bytecode's path. */
function compileBytecode(bundlePath) {
  const hermescPath = path.join(COMPILER_DIRECTORY, HERMESC_PATHS[process.platform]);
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(hermescPath, [
    '-emit-binary',
    '-O',
    '-output-source-map',
    '-w',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return bytecodePath;
}

function checkBytecodeSize(platform, bytecodePath) {
  const sizeMb = fs.statSync(bytecodePath).size / BYTES_PER_MB;
  const summary = `${platform}: ${sizeMb.toFixed(2)} MB of Hermes bytecode`;
  if (sizeMb > MAX_BYTECODE_MB) {
    throw new Error(`${summary} exceeds the limit of ${MAX_BYTECODE_MB} MB.`);
  }
  console.log(`${summary} (limit ${MAX_BYTECODE_MB} MB)`);
}

module.exports = { checkBytecodeSize, compileBytecode };
