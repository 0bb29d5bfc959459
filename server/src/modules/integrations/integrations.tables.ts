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
    /** The hash of the `Idempotency-Key` header and its scope. */
    idempotencyHash: string | null;
    /** A JSON object. */
    payload: string;
    at: Date;
  };
};
