import { revokeSessions } from '../identity/identity.service';
import {
  requestDeletion,
  withdrawDeletionRequest,
} from '../members/deletion/deletionRequests.service';
import type { Handlers } from '../serverModule';
import {
  changeEmail,
  changePassword,
  listSessions,
  revokeSession,
  updateProfile,
} from './profile.service';

export const profileHandlers: Handlers<'profile'> = {
  updateProfile: ({ body }, context) => updateProfile(context, body),

  changeEmail: ({ body, getClientAddress }, context) =>
    changeEmail(context, body, getClientAddress()),

  changePassword: ({ body, getClientAddress }, context) =>
    changePassword(context, body, getClientAddress()),

  listSessions: ({ query }, context) => listSessions(context, query),

  revokeSession: ({ params }, context) => revokeSession(context, params.id),

  revokeOtherSessions: (_request, context) =>
    revokeSessions(context, context.userId, { exceptId: context.sessionId }),

  requestDeletion: (_request, context) => requestDeletion(context),

  withdrawDeletionRequest: (_request, context) => withdrawDeletionRequest(context),
};
