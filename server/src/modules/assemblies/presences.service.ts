import { hasPermission, type AssemblyUnit, type Page } from '@gatefold/contract';
import type { MemberContext, OrganizationContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/ApiError';
import { requireActiveUnit } from '../organization/units.service';
import type { RequestQuery } from '../serverModule';
import { findAssembly } from './assemblies.repository';
import { publishAssemblyChange, recordAssemblyEvent } from './assemblyEvents';
import { lockUnclosedAssembly } from './assemblyGuards';
import { listMotions, listVotes } from './motions.repository';
import { listPresences, listRoster, replacePresences, type Presence } from './presences.repository';
import {
  deleteAttendee,
  insertAttendee,
  isUnitOwner,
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
  const votedUnitIds = await listVotedUnitIds(context, assemblyId, unitIds);
  const retainedPresences = (await listPresences(context, assemblyId, unitIds)).filter(
    ({ unitId, presence }) => presence === 'recorded' || votedUnitIds.includes(unitId),
  );

  const presences = [...new Set(unitIds)].flatMap((unitId): Presence[] => {
    const attendee = representatives.find(
      candidate => candidate.unitId === unitId && candidate.isAttending,
    );
    return attendee
      ? [{ unitId, presence: attendee.capacity, memberId: attendee.memberId }]
      : retainedPresences.filter(presence => presence.unitId === unitId);
  });
  await replacePresences(context, assemblyId, unitIds, presences);
}

/** Changes and publishes nothing if the member and all their units are already present. */
export async function confirmAttendance(context: MemberContext, assemblyId: string): Promise<void> {
  const memberId = context.member.id;
  const units = await listRepresentatives(context, assemblyId, { memberId });
  if (!units[0])
    throw new ApiError('not_unit_representative', 'The caller owns no unit and holds no proxy');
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
    await (isPresent ? markUnitPresent : markUnitAbsent)(context, assemblyId, unitId);
    await recordAssemblyEvent(context, assembly, isPresent ? 'marked_present' : 'marked_absent', {
      label,
    });
  });
}

export async function listAssemblyUnits(
  context: MemberContext,
  assemblyId: string,
  filter: RequestQuery<'listAssemblyUnits'>,
): Promise<Page<AssemblyUnit>> {
  const { member } = context;
  const assembly = requireFound(
    await findAssembly(context, assemblyId),
    `assembly (${assemblyId})`,
  );
  const { items, nextCursor } = await listRoster(context, assembly, filter);
  const canReadNames =
    hasPermission(member, 'assemblies:write') || (await isUnitOwner(context, member.id));
  const motionIds =
    filter.motionId && hasPermission(member, 'assemblies:admin') ? [filter.motionId] : [];
  const votes = await listVotes(
    context,
    motionIds,
    items.map(row => row.unitId),
  );
  const ballotKinds = new Map(
    votes.map(vote => [vote.unitId, vote.isPaperBallot ? 'paper' : 'app'] as const),
  );
  return {
    nextCursor,
    items: items.map(({ unitId, label, presence, memberId, fullName }) => ({
      unitId,
      label,
      presence: presence ?? 'absent',
      representativeName: memberId && canReadNames ? fullName : undefined,
      ballotKind: ballotKinds.get(unitId),
    })),
  };
}
