import { randomBytes } from 'node:crypto';
import {
  addMilliseconds,
  formatCode,
  generateCode,
  MINUTE_MS,
  RESET_CODE_LENGTH,
} from '@gatefold/contract';
import * as z from 'zod';
import type { ServerContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ApiError } from '../../http/ApiError';
import { enforceRateLimit } from '../../http/rateLimits';
import { defineJob } from '../../jobs/defineJob';
import { enqueueJob } from '../../jobs/enqueueJob';
import { hashSecret } from '../../utils/secrets';
import type { RequestBody } from '../serverModule';
import { revokeSessions } from './identity.service';
import { resetMailTemplates } from './passwordReset.mail';
import { consumeResetCode, replaceResetCode } from './passwordReset.repository';
import { hashPassword } from './passwords';
import { findUserByEmail, updateUser } from './users.repository';

const RESET_CODE_LIFETIME_MINUTES = 15;

/** The job looks up the account and draws the code, so neither the response nor the job row reveals them. */
export const resetMailJob = defineJob({
  type: 'identity.reset_mail',
  queue: 'mail',
  payloadSchema: z.object({ email: z.string() }),
  async run({ email }, { database, clock, mailer }) {
    const user = await findUserByEmail(database, email);
    if (!user) return;

    const code = generateCode(RESET_CODE_LENGTH, randomBytes);
    await replaceResetCode(database, {
      userId: user.id,
      codeHash: hashSecret(user.id + code),
      attemptCount: 0,
      expiresAt: addMilliseconds(clock.now(), RESET_CODE_LIFETIME_MINUTES * MINUTE_MS),
    });
    await mailer.sendMail({
      to: email,
      ...resetMailTemplates[user.language](formatCode(code), RESET_CODE_LIFETIME_MINUTES),
    });
  },
});

export async function requestPasswordReset(context: ServerContext, email: string): Promise<void> {
  await enforceRateLimit(context.rateLimiters.resetMails, email);
  await enqueueJob(context, resetMailJob, { email });
}

export async function resetPassword(
  context: ServerContext,
  { email, code, password }: RequestBody<'resetPassword'>,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  // The transaction commits after a wrong code too, so that the attempt is counted.
  const isReset = await runInTransaction(context, async context => {
    const { database, clock } = context;
    const user = await findUserByEmail(database, email, { isLocking: true });
    if (
      !user ||
      !(await consumeResetCode(database, user.id, hashSecret(user.id + code), clock.now()))
    )
      return false;
    await updateUser(database, user.id, { passwordHash });
    await revokeSessions(context, user.id);
    return true;
  });
  if (!isReset)
    throw new ApiError('reset_code_invalid', 'code is incorrect, used or expired', {
      path: 'code',
    });
}
