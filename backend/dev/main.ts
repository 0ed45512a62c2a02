import { exitWithError, stopOnSignals } from '../src/common/process-exit';
import { startDevServer } from './dev-server';

async function main(): Promise<void> {
  const server = await startDevServer({ ...process.env, HOST: '127.0.0.1' });
  stopOnSignals(server.stop);
  console.log(`Adey API: ${server.url}`);
}

main().catch(exitWithError);
