import {
  hasPermission,
  normalizeCode,
  type Page,
  type PassRecord,
  type PassStatus,
} from '@gatefold/contract';
import type { Updateable } from 'kysely';
import type { MemberContext, OrganizationContext, OrganizationScope } from '../../context';
import { buildIndexHint, buildRangeCondition } from '../../database/indexedSearch';
import { paginate } from '../../database/paginate';
import {
  containsText,
  containsUnitLabel,
  countRowsUpToLimit,
  insertRows,
} from '../../database/queries';
import type { Database, Tables } from '../../database/tables';
import type { RequestQuery } from '../serverModule';
import { buildPass } from './passState';

type PassRow = Tables['passes'];
type PassFilter = { status?: PassStatus; search?: string; hostMemberId?: string };

export type LinkedPass = Pick<
  PassRow,
  'visitorName' | 'code' | 'plate' | 'validFrom' | 'validTo' | 'schedule' | 'multiUse' | 'status'
> &
  Pick<PassRecord, 'hostName' | 'unitLabel'> & { organizationName: string; timeZone: string };

/** The columns that hosts and guards both see. */
export const PASS_COLUMNS = [
  'passes.id',
  'passes.hostMemberId',
  'passes.unitId',
  'passes.visitorName',
  'passes.plate',
  'passes.type',
  'passes.code',
  'passes.validFrom',
  'passes.validTo',
  'passes.schedule',
  'passes.multiUse',
  'passes.status',
  'passes.lastEntryAt',
  'passes.lastExitAt',
  'passes.isOnSite',
] as const;

function selectPasses(database: Database) {
  return database
    .selectFrom('passes')
    .leftJoin('members', 'members.id', 'passes.hostMemberId')
    .leftJoin('units', 'units.id', 'passes.unitId')
    .select([
      ...PASS_COLUMNS,
      'passes.linkToken',
      'passes.createdAt',
      'members.fullName as hostName',
      'units.label as unitLabel',
    ]);
}

/** The passes that the caller may read: their own, or all with `visitors:admin`. */
function selectReadablePasses(
  { database, organizationId, member, clock }: MemberContext,
  filter: PassFilter,
) {
  const { status, search } = filter;
  const hostMemberId = hasPermission(member, 'visitors:admin') ? filter.hostMemberId : member.id;
  let query = selectPasses(database).where('passes.organizationId', '=', organizationId);

  if (hostMemberId) query = query.where('passes.hostMemberId', '=', hostMemberId);
  if (search) {
    query = query
      .where(buildRangeCondition('passes.createdAt'))
      .where(({ eb, or }) =>
        or([
          containsText(['passes.visitorName'], search),
          containsUnitLabel('passes.plate', search),
          eb('passes.code', '=', normalizeCode(search)),
        ]),
      );
  }
  // The index that gives the sort order would also test every expired pass.
  if (search && status === 'active' && !hostMemberId)
    query = query.modifyFront(buildIndexHint('passes', 'validity'));
  if (status === 'active' || status === 'expired') {
    return query
      .where('passes.status', '=', 'active')
      .where('passes.validTo', status === 'active' ? '>=' : '<', clock.now());
  }
  return status ? query.where('passes.status', '=', status) : query;
}

export async function listPasses(
  context: MemberContext,
  filter: RequestQuery<'listPasses'>,
): Promise<Page<PassRecord>> {
  const page = await paginate(selectReadablePasses(context, filter), filter, 'desc', {
    'passes.createdAt': 'instant',
    'passes.id': 'id',
  });
  return { ...page, items: page.items.map(row => buildPass(context, row)) };
}

export function countPasses(context: MemberContext, status: PassStatus): Promise<number> {
  return countRowsUpToLimit(context.database, selectReadablePasses(context, { status }));
}

export async function findPass(
  context: MemberContext,
  id: string,
  filter: PassFilter = {},
): Promise<PassRecord | undefined> {
  const row = await selectReadablePasses(context, filter)
    .where('passes.id', '=', id)
    .executeTakeFirst();
  return row && buildPass(context, row);
}

/** Finds nothing while the organization has the visitors module disabled. */
export function findPassByLinkToken(
  database: Database,
  linkToken: string,
): Promise<LinkedPass | undefined> {
  return selectPasses(database)
    .innerJoin('organizations', 'organizations.id', 'passes.organizationId')
    .innerJoin('organizationModules', 'organizationModules.organizationId', 'passes.organizationId')
    .select(['organizations.name as organizationName', 'organizations.timeZone'])
    .where('organizationModules.module', '=', 'visitors')
    .where('passes.linkToken', '=', linkToken)
    .executeTakeFirst();
}

export function insertPass(
  { database, organizationId }: OrganizationScope,
  pass: Omit<PassRow, 'organizationId'>,
): Promise<void> {
  return insertRows(database, 'passes', [{ ...pass, organizationId }]);
}

/** Resolves to false when no pass matches `filter`. */
export async function updatePasses(
  { database, organizationId, clock }: OrganizationContext,
  filter: Partial<Pick<PassRow, 'id' | 'hostMemberId' | 'unitId' | 'status'>>,
  changes: Updateable<PassRow>,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('passes')
    .set({ ...changes, updatedAt: clock.now() })
    .where(({ and }) => and({ ...filter, organizationId }))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
