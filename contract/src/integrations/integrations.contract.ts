import * as z from 'zod';
import { credentialSchema } from '../access';
import { createPageSchema, pageQuerySchema } from '../core/paging';
import { defineContract } from '../core/route';
import { accessOutcomeSchema } from '../gate';
import {
  accessDecisionSchema,
  apiKeyBodySchema,
  createIntegrationSchema,
  equipmentPayloadSchema,
  integrationEventSchema,
  integrationSchema,
  updateIntegrationSchema,
} from './integrations.schemas';

const allowlistEntrySchema = credentialSchema.pick({
  id: true,
  kind: true,
  value: true,
  validFrom: true,
  validTo: true,
  schedule: true,
});

export const integrationsContract = defineContract({
  key: 'integrations',
  errors: { api_key_taken: 409, integration_revoked: 409 },
  auditEvents: ['registered', 'updated', 'key_rotated', 'revoked'],
  routes: {
    listIntegrations: {
      method: 'GET',
      path: '/integrations',
      summary: 'List integrations by name',
      auth: 'member',
      permissions: ['integrations:read'],
      query: pageQuerySchema,
      response: createPageSchema(integrationSchema),
    },
    createIntegration: {
      method: 'POST',
      path: '/integrations',
      summary: 'Register a device or system. Only the first response holds its key',
      auth: 'member',
      permissions: ['integrations:write'],
      body: createIntegrationSchema,
      response: integrationSchema.extend({ apiKey: z.string().optional() }),
      status: 201,
    },
    getIntegration: {
      method: 'GET',
      path: '/integrations/:id',
      summary: 'Get an integration',
      auth: 'member',
      permissions: ['integrations:read'],
      response: integrationSchema,
    },
    updateIntegration: {
      method: 'PATCH',
      path: '/integrations/:id',
      summary: 'Change or revoke an integration',
      auth: 'member',
      permissions: ['integrations:admin'],
      body: updateIntegrationSchema,
      response: integrationSchema,
    },
    rotateIntegrationKey: {
      method: 'POST',
      path: '/integrations/:id/key-rotation',
      summary: 'Replace the key. The previous key stops working at once',
      auth: 'member',
      permissions: ['integrations:admin'],
      body: apiKeyBodySchema,
      response: integrationSchema.extend({ apiKey: z.string() }),
    },
    listIntegrationEvents: {
      method: 'GET',
      path: '/integrations/:id/events',
      summary: 'List the events of an integration, newest first',
      auth: 'member',
      permissions: ['integrations:read'],
      query: pageQuerySchema,
      response: createPageSchema(integrationEventSchema),
    },
    createEquipmentEvent: {
      method: 'POST',
      path: '/equipment/events',
      summary: 'Log any JSON object. An Idempotency-Key header removes repeats',
      auth: 'apiKey',
      body: equipmentPayloadSchema,
      bodyLimitBytes: 64 * 1024,
      response: integrationEventSchema,
      status: 201,
    },
    decideAccess: {
      method: 'POST',
      path: '/equipment/access-decisions',
      summary: 'Decide on a card, a plate or a pass code, and log the decision',
      auth: 'apiKey',
      body: accessDecisionSchema,
      response: accessOutcomeSchema,
    },
    listEquipmentCredentials: {
      method: 'GET',
      path: '/equipment/credentials',
      summary: "List the credentials that the integration's access point admits",
      auth: 'apiKey',
      query: pageQuerySchema,
      response: createPageSchema(allowlistEntrySchema).extend({ timeZone: z.string() }),
    },
  },
});
