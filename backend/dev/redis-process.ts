import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { findFreePort, waitForPort } from './ports';

export interface RedisProcess {
  url: string;
  stop(): Promise<void>;
}

/** Starts the `redis-server` on PATH, on a free loopback port and with no persistence. */
export async function startRedis(): Promise<RedisProcess> {
  const port = await findFreePort();
  const options = ['--port', String(port), '--bind', '127.0.0.1', '--save', ''];
  const child = spawn('redis-server', options, { stdio: 'ignore' });
  await once(child, 'spawn');
  await waitForPort(port);
  return {
    url: `redis://127.0.0.1:${port}`,
    stop: async () => {
      child.kill();
      await once(child, 'exit');
    },
  };
}
