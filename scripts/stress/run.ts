// Faults and load against a server of its own on loopback. Every loop is bounded.
import { startServer } from '../../e2e/support/server';
import { crowd } from './crowd';
import { kills } from './kills';
import { limits } from './limits';

const server = await startServer();
try {
  for (const trial of [kills, crowd, limits]) {
    console.log(`\n${trial.name}`);
    await trial(server);
  }
  console.log('\nAll held.');
} finally {
  await server.close();
}
