#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { version } from '../package.json';
import { COMMANDS } from './commands/commands';
import { HELP } from './commands/help';
import { startServer } from './server';
import { OperatorError, readSettings } from './settings';

async function serve(): Promise<void> {
  const webRoot = fileURLToPath(new URL('../web', import.meta.url));
  const server = await startServer(readSettings(process.env), webRoot);
  // Ctrl+C under npm arrives twice: from the terminal, and passed on.
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => (closing ??= server.close()));
  console.log(`Cemetery Plot Records is running at ${server.url}`);
}

async function main(words: string[]): Promise<void> {
  const [name, argument, ...extra] = words;
  if (words.includes('--help') || words.includes('-h')) return console.log(HELP);
  if (name === '--version') return console.log(version);
  if (name === undefined) return serve();
  const command = COMMANDS.get(name);
  if (!command || extra.length > 0 || argument?.startsWith('-')) {
    throw new OperatorError(`“${words.join(' ')}” is not a command. See --help.`);
  }
  return command(readSettings(process.env), argument);
}

try {
  await main(process.argv.slice(2));
} catch (error) {
  // A system call's own message names the file and the cause.
  if (!(error instanceof OperatorError || (error instanceof Error && 'syscall' in error)))
    throw error;
  console.error(error.message);
  process.exitCode = 1;
}
