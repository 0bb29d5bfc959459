import { PASS_STATUSES } from '@gatefold/contract';
import { createIdempotently } from '../../http/idempotency';
import type { Handlers } from '../serverModule';
import { answerAccessRequest } from './accessRequests.service';
import { renderPassPage, selectPageLanguage } from './passPage';
import { countPasses, findPass, findPassByLinkToken, listPasses } from './visitors.repository';
import { createPass, getPass, updatePass } from './visitors.service';

export const visitorsHandlers: Handlers<'visitors'> = {
  listPasses: ({ query }, context) => listPasses(context, query),

  getPassCounts: async (_request, context) =>
    Object.fromEntries(
      await Promise.all(
        PASS_STATUSES.map(async status => [status, await countPasses(context, status)]),
      ),
    ),

  createPass: (request, context) =>
    createIdempotently(request, {
      create: id => createPass(context, id, request.body),
      findExisting: id => findPass(context, id, { hostMemberId: context.member.id }),
    }),

  getPass: ({ params }, context) => getPass(context, params.id),

  updatePass: ({ params, body }, context) => updatePass(context, params.id, body),

  async getPassPage({ params, query, headers, setStatus }, { database, clock }) {
    const pass = await findPassByLinkToken(database, params.token);
    if (!pass) setStatus(404);
    const language = query.language ?? selectPageLanguage(headers['accept-language']);
    return {
      content: await renderPassPage(pass, language, clock.now()),
      headers: { 'content-type': 'text/html; charset=utf-8' },
    };
  },

  answerAccessRequest: ({ params, body }, context) =>
    answerAccessRequest(context, params.id, body.status),
};
