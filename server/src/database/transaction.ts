import type { ServerContext } from '../context';
import { executeTransaction } from './retryDeadlocks';

/** The change is already committed, so a failure here must not fail the request. */
async function runCommitCallback(context: ServerContext, callback: () => unknown): Promise<void> {
  try {
    await callback();
  } catch (error) {
    context.logger.error({ err: error }, 'Commit callback failed');
  }
}

/**
 * Runs `action` in a transaction, or in the caller's if `context` already has one. `action` is
 * repeated after a deadlock, so its effects outside the database go through `runAfterCommit`.
 */
export async function runInTransaction<Context extends ServerContext, Result>(
  context: Context,
  action: (context: Context) => Promise<Result>,
): Promise<Result> {
  if (context.commitCallbacks) return action(context);

  const commitCallbacks: (() => unknown)[] = [];
  const result = await executeTransaction(context.database, database => {
    commitCallbacks.length = 0;
    return action({ ...context, database, commitCallbacks });
  });
  for (const callback of commitCallbacks) await runCommitCallback(context, callback);
  return result;
}

/** Outside a transaction, `callback` runs at once. */
export function runAfterCommit(context: ServerContext, callback: () => unknown): void {
  if (context.commitCallbacks) context.commitCallbacks.push(callback);
  else void runCommitCallback(context, callback);
}
