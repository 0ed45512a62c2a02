import { StartupError } from '../common/startup-error';
import type { DatabaseService } from '../database/database.service';
import { lockActiveOperators } from './active-operators';
import { insertOperator, type NewOperator } from './operator-account';

export async function createFirstOperator(
  database: DatabaseService,
  operator: NewOperator,
  now: Date,
): Promise<void> {
  await database.runTransaction(async (tx) => {
    const operatorIds = await lockActiveOperators(tx);
    if (operatorIds.length > 0) {
      throw new StartupError('An operator already exists. She can grant others in the app.');
    }
    await insertOperator(tx, operator, now);
  });
}
