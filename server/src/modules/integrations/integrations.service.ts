import { randomBytes } from 'node:crypto';
import {
  generateApiKey,
  hasPermission,
  isPermissionGranted,
  type IntegrationRecord,
} from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { isDuplicateKeyError } from '../../database/errors';
import { runInTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/ApiError';
import { publishChange } from '../../realtime/publish';
import { hashSecret } from '../../utils/secrets';
import { recordAuditEvent } from '../audit/audit.service';
import type { RequestBody, ResponseBody } from '../serverModule';
import {
  findIntegration,
  insertIntegration,
  updateActiveIntegration,
} from './integrations.repository';

export async function getIntegration(
  context: MemberContext,
  id: string,
): Promise<IntegrationRecord> {
  return requireFound(await findIntegration(context, id), 'integration');
}

/** A key with an access point can read that point's card numbers and plates. */
function assertCanSetAccessPoint({ member }: MemberContext): void {
  if (!hasPermission(member, 'access:admin'))
    throw new ApiError('permission_denied', 'Setting accessPointId requires access:admin');
}

async function applyIntegrationChange(
  context: MemberContext,
  id: string,
  event: 'registered' | 'updated' | 'key_rotated' | 'revoked',
  change: (context: MemberContext) => Promise<void>,
): Promise<IntegrationRecord> {
  try {
    return await runInTransaction(context, async context => {
      await change(context);
      const integration = await getIntegration(context, id);
      await recordAuditEvent(context, {
        action: `integrations.${event}`,
        recordId: id,
        params: { name: integration.name },
      });
      publishChange(context, { permissions: ['integrations:read'] }, 'integrations');
      return integration;
    });
  } catch (error) {
    if (!isDuplicateKeyError(error, 'integrations_key_hash')) throw error;
    throw new ApiError('api_key_taken', 'apiKey belongs to another integration');
  }
}

async function saveChanges(
  context: MemberContext,
  id: string,
  changes: Parameters<typeof updateActiveIntegration>[2],
): Promise<void> {
  if (await updateActiveIntegration(context, id, changes)) return;
  const { status } = await getIntegration(context, id);
  throw new ApiError(
    'integration_revoked',
    `An integration with status ${status} cannot be changed`,
  );
}

export async function createIntegration(
  context: MemberContext,
  id: string,
  { apiKey = generateApiKey(randomBytes), ...settings }: RequestBody<'createIntegration'>,
): Promise<ResponseBody<'createIntegration'>> {
  if (settings.accessPointId) assertCanSetAccessPoint(context);
  const integration = await applyIntegrationChange(context, id, 'registered', context =>
    insertIntegration(context, {
      ...settings,
      id,
      keyHash: hashSecret(apiKey),
      status: 'active',
      createdAt: context.clock.now(),
    }),
  );
  return { ...integration, apiKey };
}

export async function updateIntegration(
  context: MemberContext,
  id: string,
  changes: RequestBody<'updateIntegration'>,
): Promise<IntegrationRecord> {
  const integration = await getIntegration(context, id);
  if (integration.status === changes.status) return integration;
  if (changes.accessPointId !== undefined) assertCanSetAccessPoint(context);
  return applyIntegrationChange(context, id, changes.status ?? 'updated', context =>
    saveChanges(context, id, changes),
  );
}

export async function rotateIntegrationKey(
  context: MemberContext,
  id: string,
  apiKey = generateApiKey(randomBytes),
): Promise<ResponseBody<'rotateIntegrationKey'>> {
  const integration = await applyIntegrationChange(context, id, 'key_rotated', async context => {
    await saveChanges(context, id, { keyHash: hashSecret(apiKey) });
    // The update holds the row lock, so `accessPointId` cannot change after this check.
    const { accessPointId } = await getIntegration(context, id);
    if (accessPointId && !isPermissionGranted(context.member.permissions, 'access:admin'))
      throw new ApiError(
        'permission_denied',
        'Rotating a key with accessPointId requires access:admin',
      );
  });
  return { ...integration, apiKey };
}
