import { accessOutcomeSchema } from '@gatefold/contract';
import { createIdempotently } from '../../http/idempotency';
import { listAllowedCredentials } from '../access/credentials.repository';
import type { Handlers } from '../serverModule';
import { decideAccess, requireAccessPointId } from './accessDecisions.service';
import { recordEquipmentEvent } from './equipmentEvents.service';
import {
  findIntegration,
  listIntegrationEvents,
  listIntegrations,
} from './integrations.repository';
import {
  createIntegration,
  getIntegration,
  rotateIntegrationKey,
  updateIntegration,
} from './integrations.service';

export const integrationsHandlers: Handlers<'integrations'> = {
  listIntegrations: ({ query }, context) => listIntegrations(context, query),

  createIntegration: (request, context) =>
    createIdempotently(request, {
      create: id => createIntegration(context, id, request.body),
      findExisting: id => findIntegration(context, id),
    }),

  getIntegration: ({ params }, context) => getIntegration(context, params.id),

  updateIntegration: ({ params, body }, context) => updateIntegration(context, params.id, body),

  rotateIntegrationKey: ({ params, body }, context) =>
    rotateIntegrationKey(context, params.id, body.apiKey),

  async listIntegrationEvents({ params, query }, context) {
    const { id } = await getIntegration(context, params.id);
    return listIntegrationEvents(context, id, query);
  },

  async createEquipmentEvent({ body, headers, setStatus }, context) {
    const event = await recordEquipmentEvent(
      context,
      { routeName: 'createEquipmentEvent', headers },
      async () => body,
    );
    if (event.isRepeat) setStatus(200);
    return event;
  },

  async decideAccess({ body, headers }, outerContext) {
    const { payload } = await recordEquipmentEvent(
      outerContext,
      { routeName: 'decideAccess', headers },
      async context => {
        const { result, reason } = await decideAccess(context, body);
        return {
          type: 'access_decision',
          kind: body.kind,
          direction: body.direction,
          result,
          reason,
        };
      },
    );
    return accessOutcomeSchema.parse(payload);
  },

  listEquipmentCredentials: async ({ query }, context) => ({
    ...(await listAllowedCredentials(context, requireAccessPointId(context, 'access'), query)),
    timeZone: context.timeZone,
  }),
};
