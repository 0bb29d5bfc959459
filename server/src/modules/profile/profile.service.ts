import type { PageQuery, UserRecord } from '@gatefold/contract';
import type { UserContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/ApiError';
import { limitFailedAttempts } from '../../http/rateLimits';
import { publishProfileChange } from '../../realtime/publish';
import { rethrowEmailConflict, revokeSessions } from '../identity/identity.service';
import { deleteResetCode } from '../identity/passwordReset.repository';
import { hashPassword, verifyPassword } from '../identity/passwords';
import { findUserSession, listUserSessions } from '../identity/sessions.repository';
import { getUser, lockUser, updateUser } from '../identity/users.repository';
import { insertFormerIdentifiers } from '../members/deletion/formerIdentifiers.repository';
import { IDENTIFIER_FIELDS } from '../members/deletion/identifierHistory';
import { publishDirectoryChange } from '../members/memberChanges';
import { listUserMemberRows, updateUserCopies } from '../members/members.repository';
import type { RequestBody, ResponseBody } from '../serverModule';

export function updateProfile(
  context: UserContext,
  changes: RequestBody<'updateProfile'> & { email?: string },
): Promise<UserRecord> {
  return runInTransaction(context, async context => {
    const { database, userId } = context;
    const previousUser = requireFound(await lockUser(database, userId), 'user');
    const user = { ...previousUser, ...changes };
    const { fullName, email, phone, language } = user;
    await updateUser(database, userId, { fullName, email, phone, language });
    const members = await listUserMemberRows(database, userId);
    if (IDENTIFIER_FIELDS.some(field => user[field] !== previousUser[field])) {
      const approvedMembers = members.filter(member => member.status !== 'pending');
      await insertFormerIdentifiers(database, approvedMembers, context.clock.now());
    }
    // A phone number from an invitation stays until the user changes their own.
    await updateUserCopies(database, userId, {
      fullName,
      email,
      ...(phone !== previousUser.phone && { phone }),
    });

    publishProfileChange(context, { userIds: [userId] });
    for (const { organizationId } of members)
      publishDirectoryChange({ ...context, organizationId });
    return user;
  });
}

/** Wrong passwords count toward the limit of sign-in. A mailed reset code does not survive `action`. */
async function changeCredentials<Result>(
  context: UserContext,
  { currentPassword, clientAddress }: { currentPassword: string; clientAddress: string },
  action: (context: UserContext) => Promise<Result>,
): Promise<Result> {
  const passwordError = new ApiError('current_password_incorrect', 'currentPassword is incorrect', {
    path: 'currentPassword',
  });
  const { id, email, passwordHash } = await getUser(context.database, context.userId);
  await limitFailedAttempts(
    context.rateLimiters,
    `password:${email}:${clientAddress}`,
    async () => {
      if (!(await verifyPassword(passwordHash, currentPassword))) throw passwordError;
    },
  );
  return runInTransaction(context, async context => {
    if ((await lockUser(context.database, id))?.passwordHash !== passwordHash) throw passwordError;
    await deleteResetCode(context.database, id);
    return action(context);
  });
}

export function changeEmail(
  context: UserContext,
  { email, currentPassword }: RequestBody<'changeEmail'>,
  clientAddress: string,
): Promise<UserRecord> {
  return changeCredentials(context, { currentPassword, clientAddress }, context =>
    updateProfile(context, { email }),
  ).catch(rethrowEmailConflict);
}

export function changePassword(
  context: UserContext,
  { newPassword, currentPassword }: RequestBody<'changePassword'>,
  clientAddress: string,
): Promise<void> {
  return changeCredentials(context, { currentPassword, clientAddress }, async context => {
    await updateUser(context.database, context.userId, {
      passwordHash: await hashPassword(newPassword),
    });
    await revokeSessions(context, context.userId, { exceptId: context.sessionId });
  });
}

export async function listSessions(
  { database, userId, sessionId }: UserContext,
  pageQuery: PageQuery,
): Promise<ResponseBody<'listSessions'>> {
  const page = await listUserSessions(database, userId, pageQuery);
  return {
    ...page,
    items: page.items.map(session => ({ ...session, isCurrent: session.id === sessionId })),
  };
}

export async function revokeSession(context: UserContext, id: string): Promise<void> {
  requireFound(await findUserSession(context.database, context.userId, id), 'session');
  await revokeSessions(context, context.userId, { onlyId: id });
}
