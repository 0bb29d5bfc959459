import { createIdempotently } from '../../http/idempotency';
import { listAllowedCredentials } from '../access/credentials.repository';
import type { Handlers } from '../serverModule';
import { recordAccessDecision, requireAccessPointId } from './accessDecisions.service';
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
      { keyScope: 'event', headers },
      async () => body,
    );
    if (event.isRepeat) setStatus(200);
    return event;
  },

  decideAccess: ({ body, headers }, context) => recordAccessDecision(context, body, headers),

  listEquipmentCredentials: async ({ query }, context) => ({
    ...(await listAllowedCredentials(context, requireAccessPointId(context, 'access'), query)),
    timeZone: context.timeZone,
  }),
};
