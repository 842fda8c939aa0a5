const fs = require('node:fs');
const path = require('node:path');
const Metro = require('metro');
const { compileTailwindCss } = require('./compileTailwindCss');

const OUTPUT_DIRECTORY = path.join(__dirname, '../dist/preview');
const PAGE_FILES = ['index.html', 'page.css', 'page.js'];

function copyPageFile(fileName) {
  const content = fs
    .readFileSync(path.join(__dirname, fileName), 'utf8')
    .replace('index.bundle?platform=web', 'index.js')
    .replaceAll('../assets/fonts/', 'fonts/');
  fs.writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), content);
}

async function buildPreview() {
  fs.cpSync(path.join(__dirname, '../assets/fonts'), path.join(OUTPUT_DIRECTORY, 'fonts'), {
    recursive: true,
  });
  PAGE_FILES.forEach(copyPageFile);
  fs.writeFileSync(path.join(OUTPUT_DIRECTORY, 'tailwind.css'), await compileTailwindCss());

  const config = await Metro.loadConfig({ config: path.join(__dirname, 'metro.config.js') });
  await Metro.runBuild(config, {
    entry: 'dev/index.js',
    platform: 'web',
    dev: false,
    minify: true,
    out: path.join(OUTPUT_DIRECTORY, 'index.js'),
  });
  console.log(`Preview: ${path.join(OUTPUT_DIRECTORY, 'index.html')}`);
}

buildPreview();
