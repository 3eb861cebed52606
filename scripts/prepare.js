// npm runs this to pack the package or install it from a git URL, which both need the build. It
// also runs it after installing a checkout's own packages, which must stay quick.
import { relative } from 'node:path';
import { ROOT } from './lib/run.js';

const { npm_command: command = '', npm_config_local_prefix: project = ROOT } = process.env;
if (['pack', 'publish'].includes(command) || relative(project, ROOT) !== '')
  await import('./build.js');
