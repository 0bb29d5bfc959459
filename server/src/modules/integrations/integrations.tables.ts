import type { IntegrationRecord } from '@gatefold/contract';

export type IntegrationsTables = {
  integrations: Omit<IntegrationRecord, 'accessPointName'> & {
    organizationId: string;
    keyHash: string;
  };
  integrationEvents: {
    id: string;
    organizationId: string;
    integrationId: string;
    /** The hash of the route and the `Idempotency-Key` header. */
    idempotencyHash: string | null;
    /** A JSON object. */
    payload: string;
    at: Date;
  };
};
