// npm has Mate SC only as WOFF2, and Android needs a TTF.
const fs = require('node:fs');
const path = require('node:path');
const { decompress } = require('wawoff2');

const target = path.join(module.path, 'assets/fonts/MateSC-Regular.ttf');
const source = require.resolve('@fontsource/mate-sc/files/mate-sc-latin-400-normal.woff2');

if (!fs.existsSync(target)) {
  decompress(fs.readFileSync(source)).then((font) => {
    fs.mkdirSync(path.dirname(target), { recursive: true });
    fs.writeFileSync(target, font);
  });
}
