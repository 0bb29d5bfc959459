import { hasPermission, type Page, type PassRecord, type PassStatus } from '@gatefold/contract';
import type { Updateable } from 'kysely';
import type { MemberContext, OrganizationContext, OrganizationScope } from '../../context';
import { preparePagination } from '../../database/paginate';
import type { Placeholders } from '../../database/prepareQuery';
import { countRowsUpToLimit, insertRows } from '../../database/queries';
import { paginateHistory } from '../../database/search/paginateHistory';
import { SEARCH_SOURCES } from '../../database/search/searchSources';
import type { Database, Tables } from '../../database/tables';
import type { RequestQuery } from '../serverModule';
import { buildPass } from './passState';

type PassRow = Tables['passes'];
type PassFilter = { status?: PassStatus; hostMemberId?: string };
type PassConditions = {
  organizationId: string;
  hostMemberId?: string;
  status?: PassRow['status'];
  unexpiredAt?: Date;
  expiredAt?: Date;
};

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

function selectMatchingPasses(
  database: Database,
  conditions: PassConditions | Placeholders<PassConditions>,
) {
  const { organizationId, hostMemberId, status, unexpiredAt, expiredAt } = conditions;
  let query = selectPasses(database).where('passes.organizationId', '=', organizationId);
  if (hostMemberId) query = query.where('passes.hostMemberId', '=', hostMemberId);
  if (status) query = query.where('passes.status', '=', status);
  if (unexpiredAt) query = query.where('passes.validTo', '>=', unexpiredAt);
  if (expiredAt) query = query.where('passes.validTo', '<', expiredAt);
  return query;
}

/** Limits `filter` to the passes that the caller may read: their own, or all with `visitors:admin`. */
function buildReadConditions(
  { organizationId, member, clock }: MemberContext,
  { status, hostMemberId }: PassFilter,
): PassConditions {
  return {
    organizationId,
    hostMemberId: hasPermission(member, 'visitors:admin') ? hostMemberId : member.id,
    status: status === 'expired' ? 'active' : status,
    unexpiredAt: status === 'active' ? clock.now() : undefined,
    expiredAt: status === 'expired' ? clock.now() : undefined,
  };
}

function selectReadablePasses(context: MemberContext, filter: PassFilter) {
  return selectMatchingPasses(context.database, buildReadConditions(context, filter));
}

const SORT_COLUMNS = { 'passes.createdAt': 'instant', 'passes.id': 'id' } as const;

const queryPassPage = preparePagination(
  (database, conditions: Placeholders<PassConditions>) =>
    selectMatchingPasses(database, conditions),
  'desc',
  SORT_COLUMNS,
);

export async function listPasses(
  context: MemberContext,
  filter: RequestQuery<'listPasses'>,
): Promise<Page<PassRecord>> {
  const page = filter.search
    ? await paginateHistory(
        context,
        SEARCH_SOURCES.passes,
        selectReadablePasses(context, filter),
        filter,
      )
    : await queryPassPage(context.database, buildReadConditions(context, filter), filter);
  const now = context.clock.now();
  return { ...page, items: page.items.map(row => buildPass(row, context.publicUrl, now)) };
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
  return row && buildPass(row, context.publicUrl, context.clock.now());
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
  return insertRows(database, 'passes', [{ organizationId, ...pass }]);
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
