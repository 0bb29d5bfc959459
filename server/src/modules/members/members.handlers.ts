import { createIdempotently } from '../../http/idempotency';
import { limitFailedAttempts } from '../../http/rateLimits';
import type { Handlers } from '../serverModule';
import { listDeletionRequests } from './deletion/deletionRequests.service';
import { completeDeletion } from './deletion/erasure.service';
import { getMember, getMemberCounts, listMembers } from './directory.service';
import { importMembers } from './import/import.service';
import { findOwnInvitation, inviteMember, renewInvitation } from './invitations.service';
import { generateInviteCode } from './inviteCodes';
import { exportInviteCodes } from './inviteCodes.csv';
import { getJoinCode, setJoinCode } from './joinCode.service';
import { approveMembers, removeMember, updateMember } from './members.service';
import { findOwnJoinRequest, joinOrganization, leaveOrganization } from './memberships.service';
import { recordUnitSale } from './unitSales.service';

export const membersHandlers: Handlers<'members'> = {
  listMembers: ({ query }, context) => listMembers(context, query),

  getMemberCounts: ({ query }, context) => getMemberCounts(context, query.roleId),

  inviteMember: (request, context) =>
    createIdempotently(request, {
      create: id => inviteMember(context, id, request.body),
      findExisting: id => findOwnInvitation(context, id),
    }),

  getMember: ({ params }, context) => getMember(context, params.id),

  updateMember: ({ params, body }, context) => updateMember(context, params.id, body),

  removeMember: ({ params }, context) => removeMember(context, params.id),

  renewInvitation: ({ params }, context) => renewInvitation(context, params.id),

  recordUnitSale: ({ params, body }, context) => recordUnitSale(context, params.id, body),

  approveMembers: ({ body }, context) => approveMembers(context, body),

  importMembers: ({ body, query }, context) => importMembers(context, body, query.dryRun),

  exportInviteCodes: async (_request, context) => exportInviteCodes(context),

  listDeletionRequests: ({ query }, context) => listDeletionRequests(context, query),

  completeDeletion: ({ params }, context) => completeDeletion(context, params.id),

  getJoinCode: (_request, context) => getJoinCode(context),

  async rotateJoinCode(_request, context) {
    await setJoinCode(context, generateInviteCode());
    return getJoinCode(context);
  },

  disableJoinCode: (_request, context) => setJoinCode(context, null),

  joinOrganization: (request, context) =>
    limitFailedAttempts(
      context.rateLimiters,
      `invite:${context.userId}:${request.getClientAddress()}`,
      () =>
        createIdempotently(request, {
          create: () => joinOrganization(context, request.body),
          findExisting: id => findOwnJoinRequest(context, id),
        }),
    ),

  leaveOrganization: ({ params }, context) => leaveOrganization(context, params.id),
};
