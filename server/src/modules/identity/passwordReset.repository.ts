import type { Database, Tables } from '../../database/tables';

const RESET_ATTEMPT_LIMIT = 5;

export async function replaceResetCode(
  database: Database,
  resetCode: Tables['passwordResetCodes'],
): Promise<void> {
  await database
    .insertInto('passwordResetCodes')
    .values(resetCode)
    .onDuplicateKeyUpdate(resetCode)
    .execute();
}

/** Deletes a matching code and resolves to true, or counts a failed attempt. */
export async function consumeResetCode(
  database: Database,
  userId: string,
  codeHash: string,
  now: Date,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('passwordResetCodes')
    .where('userId', '=', userId)
    .where('codeHash', '=', codeHash)
    .where('expiresAt', '>=', now)
    .where('attemptCount', '<', RESET_ATTEMPT_LIMIT)
    .executeTakeFirstOrThrow();
  if (numDeletedRows > 0) return true;

  await database
    .updateTable('passwordResetCodes')
    .set(expression => ({ attemptCount: expression('attemptCount', '+', 1) }))
    .where('userId', '=', userId)
    .execute();
  return false;
}

export async function deleteResetCode(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('passwordResetCodes').where('userId', '=', userId).execute();
}
