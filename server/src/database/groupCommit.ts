import type { ServerContext } from '../context';
import { batchConcurrentCalls } from '../utils/batchCalls';
import { runInTransaction } from './transaction';

/** The actions of a group run in sequence, so a larger group adds latency and no throughput. */
const GROUP_SIZE_LIMIT = 4;

type GroupedAction = {
  context: ServerContext;
  run(transaction: ServerContext): Promise<unknown>;
};

export type GroupCommitter = typeof runInTransaction;

async function runGroup(actions: readonly GroupedAction[]): Promise<unknown[]> {
  let results: unknown[] = [];
  try {
    await runInTransaction((actions[0] as GroupedAction).context, async transaction => {
      results = [];
      for (const action of actions) results.push(await action.run(transaction));
    });
    return results;
  } catch (error) {
    // A commit that reports an error can still have succeeded, so its actions are not repeated.
    const isCommitError = results.length === actions.length;
    if (isCommitError || actions.length === 1) throw error;
    return actions.map(({ context, run }) => runInTransaction(context, run));
  }
}

/**
 * `runInTransaction` for a short action on a hot path, called outside a transaction. Concurrent
 * actions run in sequence and share a commit. If one fails, each is repeated on its own.
 */
export function createGroupCommitter(): GroupCommitter {
  const runGroupedAction = batchConcurrentCalls(runGroup, GROUP_SIZE_LIMIT);
  return (context, action) =>
    runGroupedAction({
      context,
      run: ({ database, commitCallbacks }) => action({ commitCallbacks, ...context, database }),
    }) as ReturnType<typeof action>;
}
