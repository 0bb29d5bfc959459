import {
  hasPermission,
  MOTION_LIMIT,
  type Motion,
  type MotionOutcome,
  type RepresentedUnit,
} from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/ApiError';
import { requirePermission } from '../../http/requirePermission';
import type { RequestBody } from '../serverModule';
import { lockAssembly } from './assemblies.repository';
import type { AssemblyRow, MotionRow } from './assemblies.tables';
import {
  notifyRepresentatives,
  publishAssemblyChange,
  recordAssemblyEvent,
} from './assemblyEvents';
import { assertNotClosed, lockUnclosedAssembly, requireVotingUnits } from './assemblyGuards';
import {
  countVotesByMotion,
  deleteMotionRow,
  findMotion,
  insertMotion,
  listMotions,
  listVotes,
  updateMotionRow,
} from './motions.repository';
import { openAssembly } from './openAssembly';
import { listRepresentatives } from './representatives.repository';
import { calculateOutcome } from './tally';

/** Adds what the caller may see of the votes. A tally comes only from a stored outcome. */
export async function buildMotions(
  context: MemberContext,
  rows: readonly MotionRow[],
  representedUnits: readonly RepresentedUnit[],
): Promise<Motion[]> {
  const votingIds = rows.filter(row => row.status === 'voting').map(row => row.id);
  const [ownVotes, voteCounts] = await Promise.all([
    listVotes(
      context,
      votingIds,
      representedUnits.map(unit => unit.unitId),
    ),
    countVotesByMotion(context, hasPermission(context.member, 'assemblies:admin') ? votingIds : []),
  ]);
  return rows.map(row => ({
    ...row,
    ...(row.outcome
      ? (JSON.parse(row.outcome) as MotionOutcome)
      : { result: null, resultDetails: null }),
    votedUnitCount: voteCounts.get(row.id) ?? null,
    ownVotes: ownVotes.filter(vote => vote.motionId === row.id),
  }));
}

export async function findMotionDetail(
  context: MemberContext,
  id: string,
): Promise<Motion | undefined> {
  const row = await findMotion(context, id);
  if (!row) return undefined;
  const representedUnits = await listRepresentatives(context, row.assemblyId, {
    memberId: context.member.id,
  });
  return (await buildMotions(context, [row], representedUnits))[0];
}

export async function getMotion(context: MemberContext, id: string): Promise<Motion> {
  return requireFound(await findMotionDetail(context, id), `motion (${id})`);
}

/** Reads the motion again once its assembly is locked, because its status can change during the wait. */
export async function lockMotion(
  context: MemberContext,
  id: string,
): Promise<{ assembly: AssemblyRow; motion: MotionRow }> {
  const readMotion = async (): Promise<MotionRow> =>
    requireFound(await findMotion(context, id), `motion (${id})`);
  const { assemblyId } = await readMotion();
  const assembly = requireFound(
    await lockAssembly(context, assemblyId),
    `assembly (${assemblyId})`,
  );
  return { assembly, motion: await readMotion() };
}

function assertDraft(assembly: AssemblyRow, { id, status }: MotionRow): void {
  assertNotClosed(assembly);
  if (status !== 'draft')
    throw new ApiError('motion_not_editable', `motion (${id}) has status ${status}`);
}

export function assertVoting({ id, status }: MotionRow): void {
  if (status !== 'voting')
    throw new ApiError('motion_not_voting', `motion (${id}) has status ${status}`);
}

export function createMotion(
  context: MemberContext,
  assemblyId: string,
  id: string,
  { text, majorityType = 'simple' }: RequestBody<'createMotion'>,
): Promise<Motion> {
  return runInTransaction(context, async context => {
    await lockUnclosedAssembly(context, assemblyId);
    if ((await listMotions(context, assemblyId)).length >= MOTION_LIMIT)
      throw new ApiError(
        'motion_limit_reached',
        `assembly (${assemblyId}) has ${MOTION_LIMIT} motions`,
        { params: { maximum: MOTION_LIMIT } },
      );
    await insertMotion(context, {
      id,
      assemblyId,
      text,
      majorityType,
      status: 'draft',
      createdAt: context.clock.now(),
    });
    publishAssemblyChange(context);
    return getMotion(context, id);
  });
}

async function openMotion(
  context: MemberContext,
  assembly: AssemblyRow,
  motion: MotionRow,
): Promise<void> {
  assertDraft(assembly, motion);
  if (assembly.status === 'scheduled') await openAssembly(context, assembly);
  else await requireVotingUnits(context, assembly);
  await updateMotionRow(context, motion.id, { status: 'voting' });
  await recordAssemblyEvent(context, assembly, 'voting_opened');
  await notifyRepresentatives(context, assembly, 'voting_opened', { text: motion.text });
}

/** The caller holds the assembly's lock, so no vote is stored between the tally and the status change. */
export async function closeMotion(
  context: MemberContext,
  assembly: AssemblyRow,
  motion: MotionRow,
): Promise<void> {
  assertVoting(motion);
  const outcome = calculateOutcome(
    await requireVotingUnits(context, assembly),
    await listVotes(context, [motion.id]),
    assembly,
    motion.majorityType,
  );
  await updateMotionRow(context, motion.id, { status: 'closed', outcome: JSON.stringify(outcome) });
  await recordAssemblyEvent(context, assembly, 'voting_closed');
}

export function updateMotion(
  context: MemberContext,
  id: string,
  { status, ...fields }: RequestBody<'updateMotion'>,
): Promise<Motion> {
  return runInTransaction(context, async context => {
    if (status) requirePermission(context, 'assemblies:admin', `status (${status})`);
    const { assembly, motion } = await lockMotion(context, id);
    if (Object.keys(fields).length > 0) {
      assertDraft(assembly, motion);
      await updateMotionRow(context, id, fields);
    }
    if (status !== motion.status) {
      if (status === 'draft') assertDraft(assembly, motion);
      if (status === 'voting') await openMotion(context, assembly, { ...motion, ...fields });
      if (status === 'closed') await closeMotion(context, assembly, motion);
    }
    publishAssemblyChange(context);
    return getMotion(context, id);
  });
}

export function deleteMotion(context: MemberContext, id: string): Promise<void> {
  return runInTransaction(context, async context => {
    const { assembly, motion } = await lockMotion(context, id);
    assertDraft(assembly, motion);
    await deleteMotionRow(context, id);
    publishAssemblyChange(context);
  });
}
