import { randomBytes } from 'node:crypto';
import {
  generatePassCode,
  normalizePlate,
  normalizeVisitorName,
  type PassRecord,
} from '@gatefold/contract';
import type { MemberContext, OrganizationContext } from '../../context';
import { isDuplicateKeyError } from '../../database/errors';
import { ApiError, requireFound } from '../../http/ApiError';
import { publishChange } from '../../realtime/publish';
import { generateToken } from '../../utils/secrets';
import { assertValidityOrder, serializeSchedule } from '../access/validity';
import { listMemberUnits } from '../members/memberLinks.repository';
import type { RequestBody } from '../serverModule';
import { buildPass } from './passState';
import { findPass, insertPass, updatePasses } from './visitors.repository';

/** Gates refresh their offline cache on this change. */
export function publishPassChange(context: OrganizationContext, hostMemberId: string): void {
  publishChange(
    context,
    { memberIds: [hostMemberId], permissions: ['visitors:admin', 'gate:write'] },
    'visitors',
  );
}

export async function getPass(context: MemberContext, id: string): Promise<PassRecord> {
  return requireFound(await findPass(context, id), 'pass');
}

export async function createPass(
  context: MemberContext,
  id: string,
  body: RequestBody<'createPass'>,
): Promise<PassRecord> {
  const { member, clock } = context;
  const { visitorName, type, validFrom, validTo, multiUse } = body;
  const units = await listMemberUnits(context, member.id);
  const unit = body.unitId
    ? requireFound(
        units.find(({ unitId }) => unitId === body.unitId),
        `unitId (${body.unitId})`,
      )
    : units[0];
  const now = clock.now();
  const pass = {
    id,
    visitorName,
    type,
    validFrom,
    validTo,
    multiUse,
    hostMemberId: member.id,
    unitId: unit?.unitId ?? null,
    plate: body.plate ?? null,
    nameKey: normalizeVisitorName(visitorName),
    plateKey: body.plate ? normalizePlate(body.plate) : null,
    code: body.code ?? generatePassCode(randomBytes),
    linkToken: generateToken(),
    schedule: serializeSchedule(body.schedule) ?? null,
    status: 'active' as const,
    lastEntryAt: null,
    lastExitAt: null,
    isOnSite: false,
    createdAt: now,
    updatedAt: now,
  };

  try {
    await insertPass(context, pass);
  } catch (error) {
    if (!isDuplicateKeyError(error, 'passes_code')) throw error;
    if (!body.code) return createPass(context, id, body);
    throw new ApiError('pass_code_taken', 'code belongs to another pass of the organization');
  }
  publishPassChange(context, member.id);
  const row = { hostName: member.fullName, unitLabel: unit?.label ?? null, ...pass };
  return buildPass(row, context.publicUrl, now);
}

export async function updatePass(
  context: MemberContext,
  id: string,
  changes: RequestBody<'updatePass'>,
): Promise<PassRecord> {
  const pass = await getPass(context, id);
  if (pass.status === 'revoked' && changes.status === 'revoked') return pass;
  assertValidityOrder(pass.validFrom, changes.validTo);
  if (!(await updatePasses(context, { id, status: 'active' }, changes)))
    throw new ApiError('pass_not_editable', 'A used or revoked pass cannot be changed');
  publishPassChange(context, pass.hostMemberId);
  return getPass(context, id);
}

export async function updateHostPasses(
  context: OrganizationContext,
  filter: { hostMemberId: string; unitId?: string },
  changes: { status?: 'revoked' },
): Promise<void> {
  if (await updatePasses(context, { ...filter, status: 'active' }, changes))
    publishPassChange(context, filter.hostMemberId);
}
