#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { startServer } from './server';
import { OperatorError, readSettings } from './settings';

try {
  const webRoot = fileURLToPath(new URL('../web', import.meta.url));
  const server = await startServer(readSettings(process.env), webRoot);
  console.log(`Cemetery Plot Records is running at ${server.url}`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
