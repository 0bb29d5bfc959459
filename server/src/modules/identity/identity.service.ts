import type { ServerContext } from '../../context';
import { isDuplicateKeyError } from '../../database/errors';
import { runInTransaction } from '../../database/transaction';
import { ApiError } from '../../http/ApiError';
import { publishProfileChange } from '../../realtime/publish';
import { createId } from '../../utils/ids';
import { generateToken, hashSecret } from '../../utils/secrets';
import type { RequestBody, ResponseBody } from '../serverModule';
import { hashPassword, verifyPassword } from './passwords';
import { insertSession, markSessionsRevoked, type SessionFilter } from './sessions.repository';
import { findUserByEmail, insertUser } from './users.repository';

async function createSession(
  { database, clock }: ServerContext,
  userId: string,
  deviceName?: string,
): Promise<string> {
  const token = generateToken();
  const now = clock.now();
  await insertSession(database, {
    id: createId(),
    userId,
    tokenHash: hashSecret(token),
    deviceName,
    createdAt: now,
    lastActiveAt: now,
  });
  return token;
}

export function rethrowEmailConflict(error: unknown): never {
  if (!isDuplicateKeyError(error, 'users_email')) throw error;
  throw new ApiError('email_taken', 'email already has an account', { path: 'email' });
}

export async function signUp(
  context: ServerContext,
  { password, deviceName, ...details }: RequestBody<'signUp'>,
): Promise<ResponseBody<'signUp'>> {
  const user = {
    ...details,
    id: createId(),
    passwordHash: await hashPassword(password),
    phone: null,
    deletionRequestedAt: null,
    createdAt: context.clock.now(),
  };
  return runInTransaction(context, async context => {
    await insertUser(context.database, user);
    return { user, token: await createSession(context, user.id, deviceName) };
  }).catch(rethrowEmailConflict);
}

export async function signIn(
  context: ServerContext,
  { email, password, deviceName }: RequestBody<'signIn'>,
): Promise<ResponseBody<'signIn'>> {
  const credentialsError = new ApiError('invalid_credentials', 'email or password is incorrect');
  const user = await findUserByEmail(context.database, email);
  if (!(await verifyPassword(user?.passwordHash, password)) || !user) throw credentialsError;

  return runInTransaction(context, async context => {
    // A reset that committed during verification must not leave a session of the old password.
    const lockedUser = await findUserByEmail(context.database, email, { isLocking: true });
    if (lockedUser?.passwordHash !== user.passwordHash) throw credentialsError;
    return { user, token: await createSession(context, user.id, deviceName) };
  });
}

/** Also closes the sockets of those sessions. */
export function revokeSessions(
  context: ServerContext,
  userId: string,
  filter: SessionFilter = {},
): Promise<void> {
  return runInTransaction(context, async context => {
    await markSessionsRevoked(context.database, userId, filter, context.clock.now());
    publishProfileChange(context, { userIds: [userId] });
  });
}
