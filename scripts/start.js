import './build.js';

await import(new URL('../dist/server/cli.js', import.meta.url).href);
