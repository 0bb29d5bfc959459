import { runAfterCommit, runInTransaction } from '@gatefold/server/database/transaction';
import { expect, test } from 'vitest';
import { hasMysql, runConcurrently, setUpTestServer, signUpUser } from '../support/api';

const server = setUpTestServer();

test.skipIf(!hasMysql)(
  'retries the victim of a deadlock and runs its commit callback once',
  async () => {
    const userIds = (await runConcurrently(2, () => signUpUser(server))).map(({ user }) => user.id);
    const committedIndexes = [];
    let attemptCount = 0;

    await runConcurrently(2, index =>
      runInTransaction(server.context, async context => {
        const lockUser = id =>
          context.database
            .updateTable('users')
            .set({ fullName: `Writer ${index}` })
            .where('id', '=', id)
            .execute();
        runAfterCommit(context, () => committedIndexes.push(index));
        await lockUser(userIds[index]);
        attemptCount++;
        await expect.poll(() => attemptCount).toBeGreaterThan(1);
        await lockUser(userIds[1 - index]);
      }),
    );

    expect(attemptCount).toBe(3);
    expect(committedIndexes.sort()).toEqual([0, 1]);
  },
);

/** Renames one user per action, with all actions submitted in the same event loop iteration. */
async function renameUsersInGroup(failingIndex?) {
  const users = await runConcurrently(3, () => signUpUser(server, { fullName: 'Before' }));
  const committedTransactions = [];
  const outcomes = await Promise.allSettled(
    users.map(({ user }, index) =>
      server.context.runWithGroupCommit({ ...server.context, index }, async context => {
        await context.database
          .updateTable('users')
          .set({ fullName: 'After' })
          .where('id', '=', user.id)
          .execute();
        runAfterCommit(context, () => committedTransactions.push(context.database));
        if (index === failingIndex) throw new Error('Action failed');
        return context.index;
      }),
    ),
  );
  return {
    outcomes: outcomes.map(outcome => outcome.value ?? outcome.reason.message),
    names: await Promise.all(
      users.map(async user => (await user.call('getProfile')).user.fullName),
    ),
    callbackCount: committedTransactions.length,
    commitCount: new Set(committedTransactions).size,
  };
}

test('a group commit gives each action its own context and result', async () => {
  expect(await renameUsersInGroup()).toEqual({
    outcomes: [0, 1, 2],
    names: ['After', 'After', 'After'],
    callbackCount: 3,
    commitCount: 1,
  });
});

test.each([0, 1, 2])('a group commit rolls back only the failing action %i', async failingIndex => {
  expect(await renameUsersInGroup(failingIndex)).toEqual({
    outcomes: [0, 1, 2].with(failingIndex, 'Action failed'),
    names: ['After', 'After', 'After'].with(failingIndex, 'Before'),
    callbackCount: 2,
    commitCount: 2,
  });
});
