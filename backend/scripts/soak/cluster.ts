import { randomInt } from 'node:crypto';
import { resolve } from 'node:path';
import { createDatabase, dropDatabase, getScratchDatabaseUrl } from '../../dev/database';
import { findFreePort } from '../../dev/ports';
import { startRedis } from '../../dev/redis-process';
import { TcpProxy } from '../../dev/tcp-proxy';
import { startServerProcess, type ServerProcess } from '../support/server-process';

const DEV_ENTRY = resolve(__dirname, '../../dev/main.ts');

/** A server process that keeps its address when it is killed and started again. */
export class ClusterServer {
  readonly url: string;
  private process?: ServerProcess;

  constructor(private readonly options: { port: number; databaseUrl: string; redisUrl: string }) {
    this.url = `http://127.0.0.1:${options.port}`;
  }

  async start(): Promise<void> {
    this.process = await startServerProcess({
      ...this.options,
      nodeArguments: [...process.execArgv, DEV_ENTRY],
      environment: { DEMO: '0', LOG_LEVEL: 'silent' },
    });
  }

  assertRunning(): void {
    if (this.process?.hasExited()) throw new Error(`The server at ${this.url} exited by itself`);
  }

  async kill(): Promise<void> {
    await this.process?.stop('SIGKILL');
  }
}

export interface Cluster {
  /** Bypasses `databaseProxy`. */
  databaseUrl: string;
  databaseProxy: TcpProxy;
  redisProxy: TcpProxy;
  servers: [ClusterServer, ClusterServer];
}

/** Chooses as a load balancer with no health check would. */
export function pickServerUrl({ servers: [first, second] }: Cluster): string {
  return (randomInt(2) === 0 ? first : second).url;
}

/** Runs `work` on two servers that share a scratch database and a Redis server of their own. */
export async function runWithCluster(work: (cluster: Cluster) => Promise<void>): Promise<void> {
  const databaseUrl = getScratchDatabaseUrl('soak');
  const redis = await startRedis();
  const databaseProxy = new TcpProxy(databaseUrl);
  const redisProxy = new TcpProxy(redis.url);
  const urls = { databaseUrl: await databaseProxy.start(), redisUrl: await redisProxy.start() };
  // Below the ephemeral range, so that no outgoing connection takes a killed server's port.
  const firstPort = randomInt(20_000, 30_000);
  const servers: Cluster['servers'] = [
    new ClusterServer({ ...urls, port: await findFreePort(firstPort) }),
    new ClusterServer({ ...urls, port: await findFreePort(firstPort + 1) }),
  ];

  try {
    await createDatabase(databaseUrl);
    await Promise.all(servers.map((server) => server.start()));
    await work({ databaseUrl, databaseProxy, redisProxy, servers });
  } finally {
    await Promise.all(servers.map((server) => server.kill()));
    databaseProxy.stop();
    redisProxy.stop();
    await redis.stop();
    await dropDatabase(databaseUrl);
  }
}
