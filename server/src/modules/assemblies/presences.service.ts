import type { MemberContext, OrganizationContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ApiError } from '../../http/ApiError';
import { requireActiveUnit } from '../organization/units.service';
import { publishAssemblyChange, recordAssemblyEvent } from './assemblyEvents';
import { lockUnclosedAssembly } from './assemblyGuards';
import { listMotions, listVotes } from './motions.repository';
import { listPresences, replacePresences, type Presence } from './presences.repository';
import {
  deleteAttendee,
  insertAttendee,
  listDependentUnitIds,
  listRepresentatives,
} from './representatives.repository';

async function listVotedUnitIds(
  context: OrganizationContext,
  assemblyId: string,
  unitIds: readonly string[],
): Promise<string[]> {
  const motionIds = (await listMotions(context, assemblyId)).map(motion => motion.id);
  return (await listVotes(context, motionIds, unitIds)).map(vote => vote.unitId);
}

/**
 * A unit is present through an attending owner, or else an attending proxy. Without either, it stays
 * present only if the chair recorded it or it has voted. The caller holds the assembly's lock.
 */
export async function refreshPresences(
  context: OrganizationContext,
  assemblyId: string,
  unitIds: readonly string[],
): Promise<void> {
  publishAssemblyChange(context);
  if (unitIds.length === 0) return;
  const representatives = await listRepresentatives(context, assemblyId, { unitIds });
  const attendeePresences = new Map<string, Presence>();
  for (const { unitId, capacity, memberId, isAttending } of representatives) {
    if (isAttending && !attendeePresences.has(unitId))
      attendeePresences.set(unitId, { unitId, presence: capacity, memberId });
  }
  const votedUnitIds = new Set(await listVotedUnitIds(context, assemblyId, unitIds));
  const retainedPresences = (await listPresences(context, assemblyId, unitIds)).filter(
    ({ unitId, presence }) =>
      !attendeePresences.has(unitId) && (presence === 'recorded' || votedUnitIds.has(unitId)),
  );
  await replacePresences(context, assemblyId, unitIds, [
    ...attendeePresences.values(),
    ...retainedPresences,
  ]);
}

/** Changes and publishes nothing if the member and all their units are already present. */
export async function confirmAttendance(context: MemberContext, assemblyId: string): Promise<void> {
  const memberId = context.member.id;
  const units = await listRepresentatives(context, assemblyId, { memberId });
  if (!units[0])
    throw new ApiError('permission_denied', 'The caller owns no unit and holds no proxy');
  const unitIds = units.map(unit => unit.unitId);
  if (!units[0].isAttending) await insertAttendee(context, assemblyId, memberId);
  else if ((await listPresences(context, assemblyId, unitIds)).length === unitIds.length) return;
  await refreshPresences(context, assemblyId, unitIds);
}

async function withdrawAttendance(
  context: MemberContext,
  assemblyId: string,
  memberId: string,
): Promise<void> {
  await deleteAttendee(context, assemblyId, memberId);
  await refreshPresences(
    context,
    assemblyId,
    await listDependentUnitIds(context, assemblyId, memberId),
  );
}

export function setAttendance(
  context: MemberContext,
  assemblyId: string,
  isAttending: boolean,
): Promise<void> {
  return runInTransaction(context, async context => {
    await lockUnclosedAssembly(context, assemblyId);
    if (isAttending) await confirmAttendance(context, assemblyId);
    else await withdrawAttendance(context, assemblyId, context.member.id);
  });
}

export async function markUnitPresent(
  context: MemberContext,
  assemblyId: string,
  unitId: string,
): Promise<void> {
  if ((await listPresences(context, assemblyId, [unitId])).length > 0) return;
  await replacePresences(
    context,
    assemblyId,
    [unitId],
    [{ unitId, presence: 'recorded', memberId: null }],
  );
  publishAssemblyChange(context);
}

/** The unit's owners and proxy did not come, so they are also absent for their other units. */
async function markUnitAbsent(
  context: MemberContext,
  assemblyId: string,
  unitId: string,
): Promise<void> {
  const unitIds = [unitId];
  if ((await listVotedUnitIds(context, assemblyId, unitIds)).length > 0)
    throw new ApiError('unit_already_voted', `unit (${unitId}) has voted in this assembly`);
  for (const { memberId } of await listRepresentatives(context, assemblyId, { unitIds }))
    await withdrawAttendance(context, assemblyId, memberId);
  await replacePresences(context, assemblyId, unitIds, []);
  publishAssemblyChange(context);
}

export function setUnitPresence(
  context: MemberContext,
  assemblyId: string,
  unitId: string,
  isPresent: boolean,
): Promise<void> {
  return runInTransaction(context, async context => {
    const assembly = await lockUnclosedAssembly(context, assemblyId);
    const { label } = await requireActiveUnit(context, unitId);
    const wasPresent = (await listPresences(context, assemblyId, [unitId])).length > 0;
    if (isPresent === wasPresent) return;
    await (isPresent ? markUnitPresent : markUnitAbsent)(context, assemblyId, unitId);
    await recordAssemblyEvent(context, assembly, isPresent ? 'marked_present' : 'marked_absent', {
      label,
    });
  });
}
