import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { createAdapter } from '@socket.io/redis-adapter';
import { Redis, type Command, type RedisOptions } from 'ioredis';
import type { Server } from 'socket.io';
import { Settings } from '../common/settings';

const RECONNECT_DELAY_MS = 250;
// Long enough for the other servers to have reconnected too.
const RECOVERY_DELAY_MS = 4 * RECONNECT_DELAY_MS;
const CONNECTION_OPTIONS: RedisOptions = {
  retryStrategy: () => RECONNECT_DELAY_MS,
  connectTimeout: 2000,
  keepAlive: 5000,
};

/** The adapter ignores the promises of its commands, so a failed one would end the process. */
class AdapterRedis extends Redis {
  override sendCommand(command: Command): unknown {
    command.promise.catch(() => undefined);
    return super.sendCommand(command);
  }
}

/** Carries Socket.IO events between servers when REDIS_URL is set. */
@Injectable()
export class RedisRelayService implements OnApplicationShutdown {
  private readonly logger = new Logger(RedisRelayService.name);
  private clients: Redis[] = [];
  private isInterrupted = false;
  private recoveryTimer?: NodeJS.Timeout;

  constructor(private readonly settings: Settings) {}

  /** `onRecovery` is called after an outage, during which events between servers were lost. */
  startRelay(server: Server, onRecovery: () => void): void {
    const { redisUrl, databaseUrl } = this.settings;
    if (!redisUrl) return;
    // A queue of publications would grow without limit, and deliver stale positions and offers.
    const publisher = new AdapterRedis(redisUrl, {
      ...CONNECTION_OPTIONS,
      maxRetriesPerRequest: 0,
    });
    const subscriber = new AdapterRedis(redisUrl, {
      ...CONNECTION_OPTIONS,
      maxRetriesPerRequest: null,
    });
    this.clients = [publisher, subscriber];
    for (const client of this.clients) {
      client.on('error', (error) => this.recordInterruption(error));
      client.on('reconnecting', () => this.recordInterruption());
      client.on('ready', () => this.scheduleRecovery(onRecovery));
    }
    // Channels are global to a Redis server, so the database's name keeps deployments apart.
    const key = `adey${new URL(databaseUrl).pathname}`;
    server.adapter(createAdapter(publisher, subscriber, { key }));
  }

  onApplicationShutdown(): void {
    clearTimeout(this.recoveryTimer);
    for (const client of this.clients) client.disconnect();
  }

  private recordInterruption(error?: Error): void {
    if (!this.isInterrupted) this.logger.warn({ err: error }, 'Redis is unavailable');
    this.isInterrupted = true;
  }

  private scheduleRecovery(onRecovery: () => void): void {
    if (!this.isInterrupted || this.clients.some((client) => client.status !== 'ready')) return;
    this.isInterrupted = false;
    this.logger.log('Redis is available again');
    clearTimeout(this.recoveryTimer);
    this.recoveryTimer = setTimeout(onRecovery, RECOVERY_DELAY_MS);
  }
}
