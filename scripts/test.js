import { ensureInstalled } from './lib/install.js';
import { run } from './lib/run.js';

ensureInstalled();
for (const script of ['build', 'lint', 'types', 'test:native', 'test:unit', 'test:e2e'])
  run(['npm', 'run', script]);
