import { Inject, Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool, type PoolClient } from 'pg';
import { Settings } from '../common/settings';
import { CONNECTION_TIMEOUT_MS } from './connect';
import { isDatabaseUnavailable, isDeadlock } from './database-errors';

export type Executor = NodePgDatabase;
type CommitCallback = () => Promise<void> | void;

export interface Transaction {
  db: Executor;
  /** Runs `callback` after the commit. Its errors are logged and do not fail the request. */
  afterCommit(callback: CommitCallback): void;
  /** Runs `callback` before those, and also after a failure, which can be a lost commit reply. */
  afterEnd(callback: () => void): void;
}

const POOL_SIZE = 20;
// Bounds the wait on a connection that has gone silent, below the app's 15 s timeout.
const QUERY_TIMEOUT_MS = 12_000;
// Frees the row locks of a server that was cut off in the middle of a transaction.
const IDLE_TRANSACTION_TIMEOUT_MS = 20_000;
const MAX_TRANSACTION_ATTEMPTS = 3;

const SESSION_SETTINGS = [
  // JIT compilation costs far more than these short queries.
  'jit=off',
  // The data is cached or on an SSD, so the planner should favour index scans.
  'random_page_cost=1.1',
  // Starting parallel workers takes about 10 ms.
  'parallel_setup_cost=10000',
  // In other zones, an old time has an offset in seconds, which `Date` cannot parse.
  'timezone=UTC',
];

function createExecutor(client: Pool | PoolClient): Executor {
  return drizzle({ client, casing: 'snake_case' });
}

/** Holds `begin` back, so that it leaves in one packet with the transaction's first statement. */
function sendBegin(client: PoolClient): Promise<unknown> {
  const { stream } = client.connection;
  stream.cork();
  process.nextTick(() => stream.uncork());
  return client.query('begin');
}

function tryRollback(client: PoolClient): Promise<boolean> {
  return client.query('rollback').then(
    () => true,
    () => false,
  );
}

@Injectable()
export class DatabaseService implements OnApplicationShutdown {
  /** Runs each statement on any pooled connection. Inside a transaction, use its own `db`. */
  readonly db: Executor;
  private readonly pool: Pool;
  private readonly logger = new Logger(DatabaseService.name);
  // One executor per connection lets transactions reuse prepared queries.
  private readonly executorsByClient = new WeakMap<PoolClient, Executor>();

  constructor(@Inject(Settings) settings: Pick<Settings, 'databaseUrl'>) {
    this.pool = new Pool({
      connectionString: settings.databaseUrl,
      max: POOL_SIZE,
      pipeline: true,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      // A closed connection loses its prepared plans.
      idleTimeoutMillis: 0,
      options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
      query_timeout: QUERY_TIMEOUT_MS,
      idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    });
    const logConnectionError = (error: Error): void =>
      this.logger.warn(`PostgreSQL connection failed: ${error.message}`);
    // Without listeners, a dropped connection is an uncaught exception.
    this.pool.on('error', logConnectionError);
    this.pool.on('connect', (client) => client.on('error', logConnectionError));
    this.db = createExecutor(this.pool);
  }

  /**
   * Runs `work` in a transaction, and again after a deadlock, so side effects belong in
   * `afterCommit`. Lock rows in this order: user, trip, then any other. Statements that are
   * started together share a round trip, and run in the order in which they were started.
   */
  async runTransaction<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    for (let attempt = 1; ; attempt += 1) {
      const callbacks: CommitCallback[] = [];
      try {
        const result = await this.commitWork(work, callbacks);
        await this.runCommitCallbacks(callbacks);
        return result;
      } catch (error) {
        if (!isDeadlock(error) || attempt === MAX_TRANSACTION_ATTEMPTS) throw error;
      }
    }
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }

  private async commitWork<Result>(
    work: (tx: Transaction) => Promise<Result>,
    callbacks: CommitCallback[],
  ): Promise<Result> {
    const client = await this.pool.connect();
    const db = this.executorsByClient.get(client) ?? createExecutor(client);
    this.executorsByClient.set(client, db);
    const endCallbacks: (() => void)[] = [];
    let connectionBroken = false;
    try {
      const [, result] = await Promise.all([
        sendBegin(client).catch((error: unknown) => {
          // `work` has started, and must not go on outside a transaction.
          connectionBroken = true;
          throw error;
        }),
        work({
          db,
          afterCommit: (callback) => callbacks.push(callback),
          afterEnd: (callback) => endCallbacks.push(callback),
        }),
      ]);
      await client.query('commit');
      return result;
    } catch (error) {
      // Closing a broken connection also rolls its transaction back.
      connectionBroken ||= isDatabaseUnavailable(error) || !(await tryRollback(client));
      throw error;
    } finally {
      client.release(connectionBroken);
      for (const callback of endCallbacks) callback();
    }
  }

  private async runCommitCallbacks(callbacks: CommitCallback[]): Promise<void> {
    for (const callback of callbacks) {
      try {
        await callback();
      } catch (error) {
        this.logger.error({ err: error }, 'An afterCommit callback failed');
      }
    }
  }
}
