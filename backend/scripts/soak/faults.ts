import { SECOND_MS } from '@adey/core';
import { setTimeout as sleep } from 'node:timers/promises';
import type { TcpProxy } from '../../dev/tcp-proxy';
import type { Cluster, ClusterServer } from './cluster';
import type { SoakClient } from './soak-client';

export interface Fault {
  name: string;
  /** Resolves once the fault is over. */
  inject(): Promise<void> | void;
}

const OUTAGE_DURATION_MS = 2 * SECOND_MS;

async function killAndRestart(server: ClusterServer): Promise<void> {
  server.assertRunning();
  await server.kill();
  await server.start();
}

async function cutProxy(proxy: TcpProxy): Promise<void> {
  proxy.cutConnections();
  await sleep(OUTAGE_DURATION_MS);
  proxy.restoreConnections();
}

export function createFaults(cluster: Cluster, clients: SoakClient[]): Fault[] {
  return [
    { name: 'kill -9 the first server', inject: () => killAndRestart(cluster.servers[0]) },
    { name: 'cut PostgreSQL', inject: () => cutProxy(cluster.databaseProxy) },
    { name: 'drop every socket', inject: () => clients.forEach((client) => client.dropSocket()) },
    { name: 'cut Redis', inject: () => cutProxy(cluster.redisProxy) },
    { name: 'kill -9 the second server', inject: () => killAndRestart(cluster.servers[1]) },
  ];
}
