import type { IncomingHttpHeaders } from 'node:http';
import type { IntegrationEventRecord } from '@gatefold/contract';
import type { EquipmentContext } from '../../context';
import { isDuplicateKeyError } from '../../database/errors';
import { runAfterCommit, runInTransaction } from '../../database/transaction';
import { requireFound } from '../../http/ApiError';
import { publishChange } from '../../realtime/publish';
import { createId } from '../../utils/ids';
import { hashSecret } from '../../utils/secrets';
import {
  findEventByIdempotencyHash,
  insertIntegrationEvent,
  updateActiveIntegration,
} from './integrations.repository';

/**
 * Stores the payload that `createPayload` produces, in one transaction with its effects. A repeated
 * `Idempotency-Key` within `keyScope` rolls them back and resolves to the stored event.
 */
export async function recordEquipmentEvent(
  outerContext: EquipmentContext,
  { keyScope, headers }: { keyScope: string; headers: IncomingHttpHeaders },
  createPayload: (context: EquipmentContext) => Promise<IntegrationEventRecord['payload']>,
): Promise<IntegrationEventRecord & { isRepeat: boolean }> {
  const integrationId = outerContext.integration.id;
  const idempotencyKey = headers['idempotency-key'];
  const idempotencyHash = idempotencyKey ? hashSecret(`${keyScope} ${idempotencyKey}`) : null;
  const event = { id: createId(), at: outerContext.clock.now() };

  try {
    return await runInTransaction(outerContext, async context => {
      const payload = await createPayload(context);
      await insertIntegrationEvent(context, {
        ...event,
        integrationId,
        idempotencyHash,
        payload: JSON.stringify(payload),
      });
      // Inside the transaction, concurrent events would deadlock on their shared foreign key locks.
      runAfterCommit(context, () =>
        updateActiveIntegration(outerContext, integrationId, { lastEventAt: event.at }),
      );
      publishChange(context, { permissions: ['integrations:read'] }, 'integrations');
      return { ...event, payload, isRepeat: false };
    });
  } catch (error) {
    if (!idempotencyHash || !isDuplicateKeyError(error, 'integration_events_idempotency'))
      throw error;
    const storedEvent = await findEventByIdempotencyHash(
      outerContext,
      integrationId,
      idempotencyHash,
    );
    return { ...requireFound(storedEvent, 'integrationEvent'), isRepeat: true };
  }
}
