const { spawn } = require('node:child_process');
const path = require('node:path');
const { parseArgs } = require('node:util');

const { host, port } = parseArgs({
  options: {
    host: { type: 'string', default: '127.0.0.1' },
    port: { type: 'string', default: '8081' },
  },
}).values;

const cliPath = path.join(require.resolve('react-native/package.json'), '../cli.js');
const configPath = path.join(__dirname, 'metro.config.js');

console.log(`Hushpop preview: http://${host}:${port}/dev/`);

const metro = spawn(
  process.execPath,
  [cliPath, 'start', '--host', host, '--port', port, '--config', configPath],
  { stdio: 'inherit' },
);
metro.on('exit', exitCode => process.exit(exitCode));
process.on('SIGTERM', () => metro.kill());
