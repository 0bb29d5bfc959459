import {
  encodeWiegandNumber,
  normalizeCredentialValue,
  type CredentialRecord,
} from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { isDuplicateKeyError } from '../../database/errors';
import { runInTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/ApiError';
import { publishChange } from '../../realtime/publish';
import { recordAuditEvent } from '../audit/audit.service';
import { lockMember } from '../members/memberLocks.repository';
import { notifyMembers } from '../notifications/notifications.service';
import type { RequestBody } from '../serverModule';
import {
  findCredential,
  insertCredential,
  replaceCredentialAccessPoints,
  updateActiveCredentials,
} from './credentials.repository';
import { assertValidityOrder, serializeSchedule } from './validity';

export async function getCredential(context: MemberContext, id: string): Promise<CredentialRecord> {
  return requireFound(await findCredential(context, id), 'credential');
}

/** Checks the stored result, so that a partial update is validated against the fields that it kept. */
async function completeCredentialChange(
  context: MemberContext,
  id: string,
  event: 'issued' | 'updated' | 'lost' | 'revoked',
): Promise<CredentialRecord> {
  const credential = await getCredential(context, id);
  const { memberId } = credential;
  assertValidityOrder(credential.validFrom, credential.validTo);
  await recordAuditEvent(context, {
    action: `access.credential_${event}`,
    recordId: id,
    subjectMemberId: memberId,
  });
  publishChange(context, { memberIds: [memberId], permissions: ['access:admin'] }, 'access');
  return credential;
}

export function createCredential(
  context: MemberContext,
  id: string,
  body: RequestBody<'createCredential'>,
): Promise<CredentialRecord> {
  const { wiegand, accessPointIds, schedule, ...fields } = body;
  const value = wiegand ? encodeWiegandNumber(wiegand) : (fields.value ?? '');
  const matchKey = normalizeCredentialValue(fields.kind, value);

  return runInTransaction(context, async context => {
    // The lock serializes the insert with the removal of the holder, which revokes their credentials.
    const holder = await lockMember(context, fields.memberId);
    if (!holder || holder.status === 'removed')
      throw new ApiError('not_found', `memberId (${fields.memberId}) was not found`);
    try {
      await insertCredential(context, {
        ...fields,
        id,
        value,
        matchKey,
        activeKey: matchKey,
        schedule: serializeSchedule(schedule),
        status: 'active',
        createdAt: context.clock.now(),
      });
    } catch (error) {
      if (!isDuplicateKeyError(error, 'credentials_active_key')) throw error;
      throw new ApiError('credential_value_taken', 'value belongs to another active credential', {
        path: 'value',
      });
    }
    if (accessPointIds) await replaceCredentialAccessPoints(context, id, accessPointIds);
    return completeCredentialChange(context, id, 'issued');
  });
}

export function updateCredential(
  context: MemberContext,
  id: string,
  {
    accessPointIds,
    schedule,
    ...changes
  }: Omit<RequestBody<'updateCredential'>, 'status'> & { status?: 'lost' | 'revoked' },
): Promise<CredentialRecord> {
  return runInTransaction(context, async context => {
    const { memberId, holderName } = await getCredential(context, id);
    if (
      !(await updateActiveCredentials(
        context,
        { id },
        { ...changes, schedule: serializeSchedule(schedule) },
      ))
    ) {
      const credential = await getCredential(context, id);
      if (credential.status === changes.status) return credential;
      throw new ApiError('credential_not_active', `Credential status is ${credential.status}`);
    }
    if (accessPointIds) await replaceCredentialAccessPoints(context, id, accessPointIds);
    if (changes.status === 'lost') {
      await notifyMembers(
        context,
        { permission: 'access:admin', exceptMemberId: context.member.id },
        {
          type: 'access.credential_lost',
          recordId: id,
          params: { name: holderName ?? '' },
          subjectMemberId: memberId,
        },
      );
    }
    return completeCredentialChange(context, id, changes.status ?? 'updated');
  });
}
