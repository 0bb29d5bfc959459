import { requireFound } from '../../http/ApiError';
import { createIdempotently } from '../../http/idempotency';
import type { Handlers } from '../serverModule';
import { findPass, listPasses } from './visitors.repository';
import { createPass, updatePass } from './visitors.service';

export const visitorsHandlers: Handlers<'visitors'> = {
  listPasses: ({ query }, context) => listPasses(context, query),

  createPass: (request, context) =>
    createIdempotently(request, {
      create: id => createPass(context, id, request.body),
      findExisting: id => findPass(context, id, { hostMemberId: context.member.id }),
    }),

  getPass: async ({ params }, context) => requireFound(await findPass(context, params.id), 'pass'),

  updatePass: ({ params, body }, context) => updatePass(context, params.id, body),
};
