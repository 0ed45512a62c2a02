import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { isDatabaseUnavailable } from '../database/database-errors';

export interface SweepTask {
  name: string;
  intervalMs: number;
  run: () => Promise<void>;
}

interface ScheduledTask extends SweepTask {
  latestRun: Promise<void>;
  /** True while `latestRun` has not started, so that further requests can share it. */
  isQueued: boolean;
  isDatabaseDown?: boolean;
  timer?: NodeJS.Timeout;
}

/** Runs the periodic tasks that compare deadline columns with the clock. */
@Injectable()
export class SweeperService implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(SweeperService.name);
  private readonly tasks: ScheduledTask[] = [];
  private stopped = false;

  /**
   * Call before the application has started. Runs of one task never overlap within a process.
   * Returns a function that runs the task without waiting for its interval.
   */
  registerTask(task: SweepTask): () => void {
    const scheduledTask = { ...task, latestRun: Promise.resolve(), isQueued: false };
    this.tasks.push(scheduledTask);
    return () => void this.runTask(scheduledTask);
  }

  onApplicationBootstrap(): void {
    for (const task of this.tasks) this.scheduleTask(task, 0);
  }

  async onModuleDestroy(): Promise<void> {
    this.stopped = true;
    for (const task of this.tasks) clearTimeout(task.timer);
    await Promise.all(this.tasks.map((task) => task.latestRun));
  }

  /** Runs every task once, in order of registration. */
  async runAllTasks(): Promise<void> {
    for (const task of this.tasks) await this.runTask(task);
  }

  /** Processes rows one at a time. A row that throws is logged and left for the next sweep. */
  async processRows<Row extends { id: string }>(
    rows: Row[],
    processRow: (row: Row) => Promise<unknown>,
  ): Promise<void> {
    for (const row of rows) {
      try {
        await processRow(row);
      } catch (error) {
        if (isDatabaseUnavailable(error)) throw error;
        this.logger.error({ err: error, rowId: row.id }, 'Sweep of a row failed');
      }
    }
  }

  private scheduleTask(task: ScheduledTask, delayMs: number): void {
    if (this.stopped) return;
    task.timer = setTimeout(async () => {
      await this.runTask(task);
      this.scheduleTask(task, task.intervalMs);
    }, delayMs);
  }

  private runTask(task: ScheduledTask): Promise<void> {
    if (task.isQueued || this.stopped) return task.latestRun;
    task.isQueued = true;
    task.latestRun = task.latestRun.then(async () => {
      task.isQueued = false;
      try {
        await task.run();
        task.isDatabaseDown = false;
      } catch (error) {
        this.logTaskError(task, error);
      }
    });
    return task.latestRun;
  }

  /** Logs a database outage once for each task, instead of several times a second. */
  private logTaskError(task: ScheduledTask, error: unknown): void {
    const isOutage = isDatabaseUnavailable(error);
    if (isOutage && task.isDatabaseDown) return;
    task.isDatabaseDown = isOutage;
    this.logger.error({ err: error, task: task.name }, 'Sweep task failed');
  }
}
