import { MINUTE_MS } from '@adey/core';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findFreePort } from '../../dev/ports';
import { waitUntil } from '../../dev/wait-until';

export const JWT_SECRET = 'a-public-secret-for-load-scripts-only';

const START_TIMEOUT_MS = 2 * MINUTE_MS;

export interface ServerProcessOptions {
  /** Node's flags, then the entry file. */
  nodeArguments: string[];
  databaseUrl: string;
  redisUrl?: string;
  port?: number;
  environment?: Record<string, string>;
}

export interface ServerProcess {
  url: string;
  pid: number;
  hasExited(): boolean;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

export async function startServerProcess(options: ServerProcessOptions): Promise<ServerProcess> {
  const port = options.port ?? (await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, options.nodeArguments, {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      NODE_ENV: 'production',
      HOST: '127.0.0.1',
      PORT: String(port),
      PUBLIC_URL: url,
      DATABASE_URL: options.databaseUrl,
      REDIS_URL: options.redisUrl,
      JWT_SECRET,
      PHOTO_DIRECTORY: join(tmpdir(), 'adey-load-photos'),
      // The load scripts send no mail through SMTP.
      SMTP_URL: `smtp://127.0.0.1:${port}`,
      MAIL_FROM: 'load@adey.test',
      ...options.environment,
    },
  });
  const killChild = (): boolean => child.kill('SIGKILL');
  process.once('exit', killChild);
  const exited = once(child, 'exit').then(() => process.off('exit', killChild));
  const hasExited = (): boolean => child.exitCode !== null || child.signalCode !== null;

  await waitUntil(
    () => {
      if (hasExited()) throw new Error(`The server for port ${port} exited during start-up`);
      return fetch(`${url}/socket.io/`, { method: 'HEAD' }).catch(() => null);
    },
    `the server on port ${port}`,
    START_TIMEOUT_MS,
  );
  return {
    url,
    pid: Number(child.pid),
    hasExited,
    stop: async (signal) => {
      child.kill(signal);
      await exited;
    },
  };
}
