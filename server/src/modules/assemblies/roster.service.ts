import { hasPermission, type AssemblyUnit, type Page } from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { requireFound } from '../../http/ApiError';
import type { RequestQuery } from '../serverModule';
import { findAssembly } from './assemblies.repository';
import { listVotes } from './motions.repository';
import { listRoster } from './presences.repository';
import { isUnitOwner } from './representatives.repository';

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
