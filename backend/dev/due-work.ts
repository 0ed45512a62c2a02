import type { INestApplication } from '@nestjs/common';
import { SweeperService } from '../src/common/sweeper.service';

/** Runs every sweep task twice: the second pass does the work that the first one caused. */
export async function runDueWork(app: INestApplication): Promise<void> {
  const sweeper = app.get(SweeperService);
  await sweeper.runAllTasks();
  await sweeper.runAllTasks();
}
