import './build.js';
import { ensureBrowser } from './lib/browser.js';
import { run } from './lib/run.js';

await ensureBrowser();
run(['npx', 'playwright', 'test', ...process.argv.slice(2)]);
