import { createIdempotently } from '../../http/idempotency';
import { limitFailedAttempts } from '../../http/rateLimits';
import type { Handlers } from '../serverModule';
import { findMember } from './members.repository';
import { inviteMember, joinOrganization, updateMember } from './members.service';

export const membersHandlers: Handlers<'members'> = {
  inviteMember: (request, context) =>
    createIdempotently(request, {
      create: id => inviteMember(context, id, request.body),
      findExisting: id => findMember(context, id),
    }),

  updateMember: ({ params, body }, context) => updateMember(context, params.id, body),

  joinOrganization: ({ body, clientAddress }, context) =>
    limitFailedAttempts(context.rateLimiters, `invite:${context.userId}:${clientAddress}`, () =>
      joinOrganization(context, body.inviteCode),
    ),
};
