import { limitFailedAttempts } from '../../http/rateLimits';
import { listMemberships } from '../members/memberships.repository';
import type { Handlers } from '../serverModule';
import { revokeSessions, signIn, signUp } from './identity.service';
import { requestPasswordReset, resetPassword } from './passwordReset.service';
import { getUser } from './users.repository';

export const identityHandlers: Handlers<'identity'> = {
  signUp: ({ body }, context) => signUp(context, body),

  signIn: ({ body, getClientAddress }, context) =>
    limitFailedAttempts(context.rateLimiters, `password:${body.email}:${getClientAddress()}`, () =>
      signIn(context, body),
    ),

  signOut: (_request, context) =>
    revokeSessions(context, context.userId, { onlyId: context.sessionId }),

  requestPasswordReset: ({ body }, context) => requestPasswordReset(context, body.email),

  resetPassword: ({ body, getClientAddress }, context) =>
    limitFailedAttempts(context.rateLimiters, `reset:${body.email}:${getClientAddress()}`, () =>
      resetPassword(context, body),
    ),

  async getProfile(_request, { database, userId }) {
    const [user, memberships] = await Promise.all([
      getUser(database, userId),
      listMemberships(database, userId),
    ]);
    return { user, memberships };
  },
};
