import type { OrganizationScope } from '../../context';
import { ApiError, requireFound } from '../../http/ApiError';
import { formatNameList } from '../../utils/formatNameList';
import { lockAssembly } from './assemblies.repository';
import type { AssemblyRow } from './assemblies.tables';
import { listVotingUnits } from './presences.repository';
import type { VotingUnit } from './tally';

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

  const unitLabels = formatNameList(labels);
  throw new ApiError(
    'voting_share_missing',
    `ownershipShare is missing for ${labels.length} units: ${unitLabels}`,
    { path: 'isWeighted', params: { unitLabels } },
  );
}
