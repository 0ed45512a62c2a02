import { execFileSync } from 'node:child_process';
import { findFreePort } from '../../backend/dev/ports';
import { ROOT_DIRECTORY } from '../support/paths';

/** The DSN is part of Metro's cache key, so a stable port makes a second run much faster. */
const PREFERRED_SENTRY_PORT = 29_110;

export function runNpm(npmArguments: string[], env: Record<string, string> = {}) {
  execFileSync('npm', ['run', '--silent', ...npmArguments], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

/** Builds the server, the web app and the phone bundles, with crash reports sent to loopback. */
export default async function buildRelease() {
  const sentryPort = await findFreePort(PREFERRED_SENTRY_PORT);
  // Workers inherit these. An empty value overrides the same setting in a developer's .env file.
  Object.assign(process.env, {
    EXPO_PUBLIC_API_URL: '',
    EXPO_PUBLIC_MAPBOX_TOKEN: '',
    EXPO_PUBLIC_SENTRY_DSN: `http://key@127.0.0.1:${sentryPort}/1`,
  });

  runNpm(['build']);
  runNpm(['export', '--workspace', '@adey/mobile']);
}
