import { hasPermission } from '@gatefold/contract';
import type { MemberContext, OrganizationScope } from '../../context';
import { ApiError, requireFound } from '../../http/ApiError';
import { lockAssembly } from './assemblies.repository';
import type { AssemblyRow } from './assemblies.tables';
import { listVotingUnits } from './presences.repository';
import type { VotingUnit } from './tally';

const NAMED_UNIT_LIMIT = 20;

export function assertCanChair({ member }: MemberContext): void {
  if (!hasPermission(member, 'assemblies:admin'))
    throw new ApiError('permission_denied', 'The caller does not hold assemblies:admin');
}

export function assertNotClosed({ id, status }: AssemblyRow): void {
  if (status === 'closed') throw new ApiError('assembly_closed', `assembly (${id}) is closed`);
}

export function assertOpen(assembly: AssemblyRow): void {
  assertNotClosed(assembly);
  if (assembly.status !== 'open')
    throw new ApiError('assembly_not_open', `assembly (${assembly.id}) has not been opened`);
}

export async function lockUnclosedAssembly(
  scope: OrganizationScope,
  id: string,
): Promise<AssemblyRow> {
  const assembly = requireFound(await lockAssembly(scope, id), `assembly (${id})`);
  assertNotClosed(assembly);
  return assembly;
}

/** The units of the assembly. In a weighted assembly, a unit without a share gives 422. */
export async function requireVotingUnits(
  scope: OrganizationScope,
  { id, isWeighted }: Pick<AssemblyRow, 'id' | 'isWeighted'>,
): Promise<VotingUnit[]> {
  const units = await listVotingUnits(scope, id);
  const labels = units.filter(unit => unit.ownershipShare === null).map(unit => unit.label);
  if (!isWeighted || labels.length === 0) return units;

  const unitLabels =
    labels.slice(0, NAMED_UNIT_LIMIT).join(', ') + (labels.length > NAMED_UNIT_LIMIT ? '…' : '');
  throw new ApiError(
    'voting_share_missing',
    `ownershipShare is missing for ${labels.length} units: ${unitLabels}`,
    { path: 'isWeighted', params: { unitLabels } },
  );
}
