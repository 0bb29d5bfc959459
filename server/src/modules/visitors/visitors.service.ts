import { randomBytes } from 'node:crypto';
import { generatePassCode, type PassRecord } from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { isDuplicateKeyError } from '../../database/errors';
import { ApiError, requireFound } from '../../http/ApiError';
import { publishChange } from '../../realtime/publish';
import { listMemberUnits } from '../members/memberLinks.repository';
import type { RequestBody } from '../serverModule';
import { derivePassStatus, findPass, insertPass, updateActivePass } from './visitors.repository';

export async function createPass(
  context: MemberContext,
  id: string,
  body: RequestBody<'createPass'>,
): Promise<PassRecord> {
  const { member, clock } = context;
  const units = await listMemberUnits(context, member.id);
  const unit = body.unitId
    ? requireFound(
        units.find(({ unitId }) => unitId === body.unitId),
        `unitId (${body.unitId})`,
      )
    : units[0];
  const pass = {
    ...body,
    id,
    hostMemberId: member.id,
    unitId: unit?.unitId ?? null,
    code: body.code ?? generatePassCode(randomBytes),
    status: 'active' as const,
    createdAt: clock.now(),
  };

  try {
    await insertPass(context, pass);
  } catch (error) {
    if (!isDuplicateKeyError(error, 'passes_code')) throw error;
    if (!body.code) return createPass(context, id, body);
    throw new ApiError('pass_code_taken', 'code belongs to another pass of the organization');
  }
  return derivePassStatus(
    { ...pass, hostName: member.fullName, unitLabel: unit?.label ?? null },
    clock.now(),
  );
}

export async function updatePass(
  context: MemberContext,
  id: string,
  changes: RequestBody<'updatePass'>,
): Promise<PassRecord> {
  const pass = requireFound(await findPass(context, id), 'pass');
  const { validTo = pass.validTo, status = 'active' } = changes;
  if (pass.status === 'revoked' && status === 'revoked') return pass;
  if (validTo < pass.validFrom) {
    throw new ApiError(
      'end_before_start',
      `validTo (${validTo.toISOString()}) must not be earlier than validFrom (${pass.validFrom.toISOString()})`,
      { path: 'validTo' },
    );
  }
  if (!(await updateActivePass(context, id, { validTo, status }))) {
    throw new ApiError('pass_not_editable', 'A used or revoked pass cannot be changed');
  }
  publishChange(context, { memberIds: [pass.hostMemberId] }, 'visitors');
  return derivePassStatus({ ...pass, validTo, status }, context.clock.now());
}
