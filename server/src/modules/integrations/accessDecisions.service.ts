import type { IncomingHttpHeaders } from 'node:http';
import {
  accessOutcomeSchema,
  evaluatePassValidity,
  findDenialReason,
  normalizeCode,
  normalizeCredentialValue,
  normalizePlate,
  type AccessOutcome,
  type CredentialKind,
  type CredentialRecord,
  type DenialReason,
  type ModuleKey,
} from '@gatefold/contract';
import type { EquipmentContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import { createId } from '../../utils/ids';
import { findCredentialByKey } from '../access/credentials.repository';
import { listScheduleIntervals } from '../access/validity';
import { decideAttempt, storeAccessEvent, type AccessAttempt } from '../gate/accessEvents.service';
import { isDenylisted } from '../gate/denylist.repository';
import { listPassesByPlate } from '../gate/gatePasses.repository';
import { recordPassAttempt } from '../gate/passAttempts.service';
import type { RequestBody } from '../serverModule';
import { recordEquipmentEvent } from './equipmentEvents.service';

/** Returns the integration's access point, if it has one and `module` is enabled. */
export function requireAccessPointId({ integration }: EquipmentContext, module: ModuleKey): string {
  if (!integration.accessPointId)
    throw new ApiError('permission_denied', 'The integration has no accessPointId');
  if (!integration.modules.includes(module))
    throw new ApiError('module_disabled', `The ${module} module is disabled`);
  return integration.accessPointId;
}

async function findCredentialDenialReason(
  context: EquipmentContext,
  credential: CredentialRecord,
  { at, direction, plate, accessPointId }: AccessAttempt,
): Promise<DenialReason | null> {
  const { schedule, accessPoints } = credential;
  const grant = {
    ...credential,
    intervals: listScheduleIntervals(schedule, context.timeZone, at),
    isDenylisted: await isDenylisted(context, 'plate', plate),
    isAccessPointAllowed:
      accessPoints.length === 0 || accessPoints.some(({ id }) => id === accessPointId),
    // A holder who stayed past their hours must be able to leave.
    ...(direction === 'out' && { validTo: null, intervals: null }),
  };
  return findDenialReason(grant, at.getTime());
}

/** The code of the visitor pass that names the plate: one that admits the vehicle, if there is one. */
async function findPassCodeByPlate(
  context: EquipmentContext,
  { at, plate, direction }: AccessAttempt,
): Promise<string | undefined> {
  if (!plate || !context.integration.modules.includes('visitors')) return undefined;
  const passes = await listPassesByPlate(context, normalizePlate(plate), at);
  const admittingPass = passes.find(pass =>
    direction === 'out'
      ? pass.isOnSite
      : evaluatePassValidity(pass, {
          direction,
          denylistNote: pass.denylistNote,
          timeMs: at.getTime(),
        }).valid,
  );
  return (admittingPass ?? passes[0])?.code;
}

async function decideCredential(
  context: EquipmentContext,
  attempt: AccessAttempt,
  kind: CredentialKind,
  value: string,
): Promise<AccessOutcome> {
  const credential = await findCredentialByKey(
    context,
    kind,
    normalizeCredentialValue(kind, value),
  );
  // A registered plate is decided by its credential alone, so that a pass cannot lift its limits.
  const passCode = credential ? undefined : await findPassCodeByPlate(context, attempt);
  if (passCode)
    return (await recordPassAttempt(context, { ...attempt, kind: 'pass', code: passCode })).event;

  // A registered card's number stays out of the log, because it is enough to clone the card.
  const event = credential
    ? decideAttempt(
        { ...attempt, memberId: credential.memberId },
        await findCredentialDenialReason(context, credential, attempt),
      )
    : decideAttempt({ ...attempt, code: kind === 'card' ? value : null }, 'not_found');
  await storeAccessEvent(context, event);
  return event;
}

async function decideAccess(
  context: EquipmentContext,
  { kind, value, direction }: RequestBody<'decideAccess'>,
): Promise<AccessOutcome> {
  const attempt: AccessAttempt = {
    id: createId(),
    kind,
    direction,
    decision: 'allow',
    at: context.clock.now(),
    plate: kind === 'plate' ? value : null,
    integrationId: context.integration.id,
    accessPointId: requireAccessPointId(context, kind === 'pass' ? 'visitors' : 'access'),
  };
  if (kind !== 'pass') return decideCredential(context, attempt, kind, value);
  return (await recordPassAttempt(context, { ...attempt, code: normalizeCode(value) })).event;
}

export async function recordAccessDecision(
  context: EquipmentContext,
  body: RequestBody<'decideAccess'>,
  headers: IncomingHttpHeaders,
): Promise<AccessOutcome> {
  // A controller that restarts its counter must not get the answer that was given for another card.
  const keyScope = JSON.stringify(body);
  const { payload } = await recordEquipmentEvent(context, { keyScope, headers }, async context => {
    const { result, reason } = await decideAccess(context, body);
    return { type: 'access_decision', kind: body.kind, direction: body.direction, result, reason };
  });
  return accessOutcomeSchema.parse(payload);
}
