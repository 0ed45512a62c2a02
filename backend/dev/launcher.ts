import { spawn, type ChildProcess } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { exitWithError, stopOnSignals } from '../src/common/process-exit';
import { StartupError } from '../src/common/startup-error';
import { startDevServer } from './dev-server';
import { findFreePort } from './ports';

const APP_DIRECTORY = resolve(__dirname, '../../mobile/dev');
const PREFERRED_APP_PORT = 8081;
// With these, Expo makes no request to the internet, so it starts the same with or without one.
const EXPO_DEFAULTS = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  const address = process.env.LAN_ADDRESS ?? lanInterface?.address;
  if (!address) throw new StartupError('--lan needs a network connection with an IPv4 address.');
  return address;
}

function startExpo(port: number, apiUrl: string, lanAddress: string | undefined): ChildProcess {
  const hostFlag = lanAddress ? '--lan' : '--localhost';
  return spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', hostFlag, '--port', String(port)],
    {
      cwd: APP_DIRECTORY,
      stdio: 'inherit',
      env: {
        ...EXPO_DEFAULTS,
        ...process.env,
        EXPO_PUBLIC_API_URL: apiUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
      },
    },
  );
}

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
  const lanAddress = values.lan ? getLanAddress() : undefined;
  console.log('Preparing the database and starting the server…');
  const server = await startDevServer({
    LOG_LEVEL: 'warn',
    ...process.env,
    HOST: lanAddress ?? '127.0.0.1',
  });
  const appPort = await findFreePort(PREFERRED_APP_PORT);
  const expo = startExpo(appPort, server.url, lanAddress);
  process.on('exit', () => expo.kill());
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  stopOnSignals(server.stop);

  const phoneHint = lanAddress
    ? `exp://${lanAddress}:${appPort}`
    : 'start with `npm run dev -- --lan`';
  console.log(`
Open Adey:  http://${lanAddress ?? 'localhost'}:${appPort}
Adey API:   ${server.url} (reference at /docs)
On a phone: ${phoneHint}
`);
}

main().catch(exitWithError);
