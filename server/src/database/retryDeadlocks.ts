import { setTimeout } from 'node:timers/promises';
import { isDeadlockError } from './errors';
import type { Database } from './tables';

const ATTEMPT_LIMIT = 5;
const BACKOFF_MS = 20;

/**
 * Repeats `action`, which is one statement or one transaction on `database`, after a deadlock. In a
 * transaction it runs once, because the deadlock has rolled back the earlier statements too.
 */
export async function retryDeadlocks<Result>(
  database: Database,
  action: () => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await action();
    } catch (error) {
      if (database.isTransaction || !isDeadlockError(error) || attempt === ATTEMPT_LIMIT)
        throw error;
      await setTimeout(Math.random() * BACKOFF_MS * attempt);
    }
  }
}

export function executeTransaction<Result>(
  database: Database,
  action: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return retryDeadlocks(database, () => database.transaction().execute(action));
}
