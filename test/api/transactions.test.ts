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
