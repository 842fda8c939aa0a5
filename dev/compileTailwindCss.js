const fs = require('node:fs');
const path = require('node:path');
const postcss = require('postcss');
const tailwindcss = require('tailwindcss');

const INPUT_PATH = path.join(__dirname, '../global.css');

async function compileTailwindCss() {
  const source = fs.readFileSync(INPUT_PATH, 'utf8');
  const result = await postcss([tailwindcss]).process(source, { from: INPUT_PATH });
  return result.css;
}

module.exports = { compileTailwindCss };
