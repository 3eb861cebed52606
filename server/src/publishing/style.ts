import { existsSync, readdirSync } from 'node:fs';
import { sep } from 'node:path';
import { COLORS } from '@cemetery/core/colors';
import { trusted, type Markup } from '@cemetery/core/text/html';

const FONT_FILES = { Caps: /MateSC-Regular\.\w+\.ttf$/, Text: /CrimsonText_400Regular\.\w+\.ttf$/ };

const { page, bar, card, umber, bark, ink, quiet, olive, moss, linen, field, edge } = COLORS;
const RULES = `
*{box-sizing:border-box}
body{margin:0;background:${page};color:${ink};font:1.2rem/1.35 Text,Georgia,serif;overflow-wrap:anywhere}
header{background:${bar}}
h1,main,footer{max-width:800px;margin:0 auto;padding:12px}
h1,h2,label,button,nav a{font-family:Caps,Georgia,serif;font-weight:400}
h1{font-size:1.6rem;color:${bark}}
h2{margin:0 0 4px;font-size:1.45rem;color:${umber}}
p{margin:0 0 4px}
main{display:grid;gap:12px;grid-template-columns:minmax(0,1fr)}
form,article{background:${card};border-radius:16px;padding:16px;box-shadow:0 2px 8px ${umber}29}
form,article,nav{display:flex;flex-wrap:wrap;gap:8px 12px}
label{width:100%;color:${umber}}
input{flex:99 1 10em;min-width:0;padding:10px 12px;border:1px solid ${edge};border-radius:12px;background:${field};color:inherit;font:inherit}
button,nav a{flex:1 1 auto;padding:12px 20px;border:0;border-radius:16px;font-size:inherit;text-align:center;text-decoration:none;cursor:pointer}
button{background:${olive};color:${card}}
button:hover,button:active{background:${moss}}
nav a{background:${linen};color:${bark}}
nav a:hover,nav a:active{background:${bar}}
:focus-visible{outline:3px solid ${moss};outline-offset:2px}
article{align-items:flex-start}
article>div{flex:1 1 14em}
article a{display:table;margin-top:8px}
img{display:block;max-width:100%;max-height:240px;border-radius:12px}
svg{max-width:100%;height:auto;font-size:16px;text-anchor:middle;fill:${umber}}
svg path{fill:none;stroke:${linen};stroke-width:24;stroke-dasharray:24 4}
svg .p{stroke:${bar};stroke-width:28;stroke-dasharray:none}
svg .t{stroke:${olive};stroke-width:14;stroke-linecap:round;stroke-dasharray:0 28;stroke-dashoffset:-12}
svg rect{fill:${moss}}
svg circle{fill:${card}}
footer,.quiet{color:${quiet}}
`.replaceAll('\n', '');

/** The page borrows the web app's fonts, where this server has them. */
export function styleSheet(webRoot: string | undefined): Markup {
  const files =
    webRoot && existsSync(webRoot)
      ? readdirSync(webRoot, { recursive: true, encoding: 'utf8' })
      : [];
  const faces = Object.entries(FONT_FILES).map(([family, name]) => {
    const path = files.find((file) => name.test(file))?.replaceAll(sep, '/');
    return path
      ? `@font-face{font-family:${family};font-display:swap;src:url("/${encodeURI(path)}")}`
      : '';
  });
  return trusted(faces.join('') + RULES);
}
