import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';

export const SWEEP_INTERVAL_MS = 250;

export interface SweepTask {
  name: string;
  intervalMs: number;
  run: () => Promise<void>;
}

interface ScheduledTask extends SweepTask {
  latestRun: Promise<void>;
  timer?: NodeJS.Timeout;
}

/** Runs the periodic tasks that compare deadline columns with the clock. */
@Injectable()
export class SweeperService implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(SweeperService.name);
  private readonly tasks: ScheduledTask[] = [];
  private stopped = false;

  /** Call from `onModuleInit`. Runs of one task never overlap within a process. */
  registerTask(task: SweepTask): void {
    this.tasks.push({ ...task, latestRun: Promise.resolve() });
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
    task.latestRun = task.latestRun.then(task.run).catch((error: unknown) => {
      this.logger.error({ err: error, task: task.name }, 'Sweep task failed');
    });
    return task.latestRun;
  }
}
