import { SECOND_MS } from '@adey/core';
import { Injectable, Logger, type OnApplicationShutdown, type OnModuleInit } from '@nestjs/common';
import { DatabaseError, type Client } from 'pg';
import { Settings } from '../common/settings';
import { StartupError } from '../common/startup-error';
import { SweeperService } from '../common/sweeper.service';
import { ADVISORY_LOCKS } from '../database/advisory-locks';
import { connectClient } from '../database/connect';

const LOCK_TIMEOUT_SQLSTATE = '55P03';
// The timeout lets a predecessor finish exiting. The keepalives free the lock of a dead machine.
const SESSION_SETTINGS = `
  set lock_timeout = '3s';
  set tcp_keepalives_idle = 5;
  set tcp_keepalives_interval = 2;
  set tcp_keepalives_count = 3`;

/**
 * Without Redis, a server cannot reach the sockets of another. So a server without Redis holds an
 * exclusive advisory lock while it runs, and servers with Redis share that lock.
 */
@Injectable()
export class ServerLockService implements OnModuleInit, OnApplicationShutdown {
  private readonly logger = new Logger(ServerLockService.name);
  private lockHolder: Client | null = null;

  constructor(
    private readonly settings: Settings,
    private readonly sweeper: SweeperService,
  ) {}

  async onModuleInit(): Promise<void> {
    await this.acquireLock();
    this.sweeper.registerTask({
      name: 'restore-server-lock',
      intervalMs: 2 * SECOND_MS,
      run: () => this.restoreLock(),
    });
  }

  async onApplicationShutdown(): Promise<void> {
    await this.lockHolder?.end();
  }

  private async acquireLock(): Promise<void> {
    const client = await connectClient(this.settings.databaseUrl);
    client.on('error', () => {
      if (this.lockHolder === client) this.lockHolder = null;
    });
    const lockFunction = this.settings.redisUrl ? 'pg_advisory_lock_shared' : 'pg_advisory_lock';
    try {
      await client.query(SESSION_SETTINGS);
      await client.query(`select ${lockFunction}($1, 0)`, [ADVISORY_LOCKS.runningServer]);
    } catch (error) {
      await client.end();
      if (!(error instanceof DatabaseError) || error.code !== LOCK_TIMEOUT_SQLSTATE) throw error;
      throw new StartupError(
        'Another Adey server is running on this database. Several servers need REDIS_URL set on ' +
          'every one of them, or offers and trip events would not reach the sockets of the others.',
      );
    }
    this.lockHolder = client;
  }

  private async restoreLock(): Promise<void> {
    if (this.lockHolder) return;
    try {
      await this.acquireLock();
    } catch (error) {
      this.logger.warn({ err: error }, 'The server lock was lost and is not yet restored');
    }
  }
}
