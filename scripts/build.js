// Installs and builds whatever is missing or stale. Progress goes to stderr.
import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ensureInstalled } from './lib/install.js';
import { ROOT, run } from './lib/run.js';
import { buildIfStale } from './lib/staleness.js';

const FONT_LICENCES = {
  'MateSC.txt': '@fontsource/mate-sc/LICENSE',
  'CrimsonText.txt': '@expo-google-fonts/crimson-text/LICENSE_FONT',
};

ensureInstalled();

await buildIfStale('server', ['core', 'server'], async (folder) => {
  const { build } = await import('esbuild');
  const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
  await build({
    entryPoints: [join(ROOT, 'server/src/cli.ts')],
    outfile: join(folder, 'cli.js'),
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
  });
});

await buildIfStale('web', ['core', 'mobile'], async (folder) => {
  run(['npx', 'expo', 'export', '--platform', 'web', '--output-dir', folder], {
    cwd: join(ROOT, 'mobile'),
    aside: true,
  });
  for (const [name, source] of Object.entries(FONT_LICENCES)) {
    cpSync(join(ROOT, 'node_modules', source), join(folder, 'licences', name));
  }

  // The service worker lets the web app start with no signal.
  const { generateSW } = await import('workbox-build');
  await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,css,wasm,ttf,ico}'],
    // Workbox skips node_modules by default, and Expo keeps packages' assets under that name.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
    swDest: join(folder, 'service-worker.js'),
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(public\/|health|openapi\.json|licences\/)/],
  });
});
