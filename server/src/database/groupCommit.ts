import type { RowInserter, ServerContext } from '../context';
import { batchConcurrentCalls } from '../utils/batchCalls';
import { runInTransaction } from './transaction';

const GROUP_SIZE_LIMIT = 8;

/** While other actions are in progress, a group waits this long for more. */
const GROUP_DELAY_MS = 3;

type GroupedAction = {
  context: ServerContext;
  run(transaction: ServerContext): Promise<unknown>;
};

async function runGroup(actions: readonly GroupedAction[]): Promise<unknown[]> {
  let isCommitting = false;
  try {
    return await runInTransaction((actions[0] as GroupedAction).context, async transaction => {
      isCommitting = false;
      transaction.deferredRows = new Map();
      const results = [];
      for (const action of actions) results.push(await action.run(transaction));
      for (const [insert, rows] of transaction.deferredRows)
        await insert(transaction.database, rows as never[]);
      isCommitting = true;
      return results;
    });
  } catch (error) {
    // A commit that reports an error can still have succeeded, so its actions are not repeated.
    if (isCommitting || actions.length === 1) throw error;
    return actions.map(({ context, run }) => runInTransaction(context, run));
  }
}

/**
 * `runInTransaction` for a short action on a hot path, called outside a transaction. Concurrent
 * actions run in sequence and share a commit. If one fails, each is repeated on its own.
 */
export function createGroupCommitter(): ServerContext['runWithGroupCommit'] {
  let activeGroupCount = 0;
  const runGroupedAction = batchConcurrentCalls<GroupedAction, unknown>(
    actions => {
      activeGroupCount++;
      return runGroup(actions).finally(() => activeGroupCount--);
    },
    GROUP_SIZE_LIMIT,
    startGroup =>
      activeGroupCount > 0 ? setTimeout(startGroup, GROUP_DELAY_MS) : setImmediate(startGroup),
  );
  return (context, action) =>
    runGroupedAction({
      context,
      run: ({ database, commitCallbacks, deferredRows }) =>
        action({ commitCallbacks, deferredRows, ...context, database }),
    }) as ReturnType<typeof action>;
}

/**
 * For rows that a grouped action does not read back. A group calls each `insert` once, before its
 * commit, with the rows of all its actions. Outside a group, `insert` runs at once.
 */
export async function insertBeforeCommit<Row>(
  { database, deferredRows }: ServerContext,
  insert: RowInserter<Row>,
  rows: readonly Row[],
): Promise<void> {
  if (deferredRows) deferredRows.set(insert, [...(deferredRows.get(insert) ?? []), ...rows]);
  else await insert(database, rows);
}
