import { parseShare, serializeShare, type Page, type UnitPresence } from '@gatefold/contract';
import { sql } from 'kysely';
import type { OrganizationScope } from '../../context';
import { buildIndexHint } from '../../database/buildIndexHint';
import { paginate } from '../../database/paginate';
import { buildScaledSum, insertRows, isOneOf } from '../../database/queries';
import { findCandidateIds } from '../../database/search/candidateIds';
import { matchesSearch } from '../../database/search/searchCondition';
import { SEARCH_SOURCES } from '../../database/search/searchSources';
import type { Tables } from '../../database/tables';
import { findCopiedLabelCandidateIds } from '../organization/unitLabelChanges.repository';
import type { RequestQuery } from '../serverModule';
import type { AssemblyRow } from './assemblies.tables';
import type { UnitGroup, VotingUnit } from './tally';

export type Presence = Pick<Tables['assemblyPresences'], 'unitId' | 'presence' | 'memberId'>;
type RosterRow = {
  unitId: string;
  label: string;
  presence: UnitPresence | null;
  memberId: string | null;
  fullName: string | null;
};

function selectPresences({ database, organizationId }: OrganizationScope, assemblyId: string) {
  return database
    .selectFrom('assemblyPresences')
    .select(['unitId', 'presence', 'memberId'])
    .where(({ and }) => and({ organizationId, assemblyId }));
}

/** A unit that is archived while present stays, so that its votes are counted. */
function selectVotingUnits(scope: OrganizationScope, assemblyId: string) {
  return scope.database
    .selectFrom('units')
    .leftJoin(selectPresences(scope, assemblyId).as('presences'), 'presences.unitId', 'units.id')
    .select(['units.id as unitId', 'units.label'])
    .where('units.organizationId', '=', scope.organizationId)
    .where(expression =>
      expression('units.archivedAt', 'is', null).or('presences.presence', 'is not', null),
    );
}

export async function listVotingUnits(
  scope: OrganizationScope,
  assemblyId: string,
): Promise<VotingUnit[]> {
  const rows = await selectVotingUnits(scope, assemblyId)
    .select(['ownershipShare', 'presence'])
    .orderBy('sortKey')
    .execute();
  return rows.map(row => ({ ...row, isPresent: row.presence !== null }));
}

/** The totals of the voting units for each kind of presence. */
export async function listUnitGroups(
  scope: OrganizationScope,
  assemblyId: string,
): Promise<UnitGroup[]> {
  const rows = await selectVotingUnits(scope, assemblyId)
    .clearSelect()
    .select(({ fn }) => [
      'presence',
      fn.countAll<number>().as('unitCount'),
      buildScaledSum(sql.ref('ownershipShare'), parseShare('1')).as('scaledShare'),
    ])
    .modifyFront(buildIndexHint('units', 'sort_key'))
    .groupBy('presence')
    .execute();
  return rows.map(({ presence, unitCount, scaledShare }) => ({
    unitCount,
    isPresent: presence !== null,
    ownershipShare: serializeShare(BigInt(scaledShare ?? 0)),
  }));
}

export async function insertUnitSnapshots(
  scope: OrganizationScope,
  assemblyId: string,
): Promise<void> {
  const { database, organizationId } = scope;
  const units = await selectVotingUnits(scope, assemblyId).select('sortKey').execute();
  await insertRows(
    database,
    'assemblyUnitSnapshots',
    units.map(unit => ({ ...unit, organizationId, assemblyId })),
  );
}

export async function listRoster(
  scope: OrganizationScope,
  { id: assemblyId, status }: AssemblyRow,
  filter: RequestQuery<'listAssemblyUnits'>,
): Promise<Page<RosterRow>> {
  const { database, organizationId } = scope;
  const { search } = filter;
  const unitIds =
    search &&
    (await (status === 'closed'
      ? findCopiedLabelCandidateIds(scope, search)
      : findCandidateIds(scope, SEARCH_SOURCES.units, search)));
  const units =
    status === 'closed'
      ? database
          .selectFrom('assemblyUnitSnapshots')
          .modifyFront(buildIndexHint('assembly_unit_snapshots', unitIds ? 'primary' : 'roster'))
          .select(['unitId', 'label', 'sortKey'])
          .where(({ and }) => and({ organizationId, assemblyId }))
          .as('roster')
      : selectVotingUnits(scope, assemblyId).select('sortKey').as('roster');
  let query = database
    .selectFrom(units)
    .leftJoin(
      selectPresences(scope, assemblyId).as('attendance'),
      'attendance.unitId',
      'roster.unitId',
    )
    .leftJoin('members', 'members.id', 'attendance.memberId')
    .selectAll('roster')
    .select(['presence', 'memberId', 'fullName']);
  // Starting at the roster gives the sort order. An open assembly can have few units present.
  if (status === 'closed') query = query.modifyFront(sql`straight_join`);
  if (search) query = query.where(matchesSearch({ identifiers: ['label'] }, search));
  if (unitIds) query = query.where(isOneOf('roster.unitId', unitIds));
  if (filter.isPresent !== undefined)
    query = query.where('presence', filter.isPresent ? 'is not' : 'is', null);
  return paginate(query, filter, 'asc', { 'roster.sortKey': 'text', 'roster.unitId': 'id' });
}

export function listPresences(
  scope: OrganizationScope,
  assemblyId: string,
  unitIds: readonly string[],
): Promise<Presence[]> {
  return selectPresences(scope, assemblyId).where('unitId', 'in', unitIds).execute();
}

/** A unit of `unitIds` that has no entry in `presences` becomes absent. */
export async function replacePresences(
  { database, organizationId }: OrganizationScope,
  assemblyId: string,
  unitIds: readonly string[],
  presences: readonly Presence[],
): Promise<void> {
  const assemblyKey = { organizationId, assemblyId };
  await database
    .deleteFrom('assemblyPresences')
    .where(({ and }) => and(assemblyKey))
    .where('unitId', 'in', unitIds)
    .execute();
  await insertRows(
    database,
    'assemblyPresences',
    presences.map(presence => ({ ...presence, ...assemblyKey })),
  );
}
