import {
  createNaturalSortKey,
  hasAnyPermission,
  hasPermission,
  LOOKUP_PERMISSIONS,
  type MemberStatus,
  type Page,
  type PageQuery,
  type UnitMember,
  type UnitRecord,
} from '@gatefold/contract';
import { sql, type Insertable, type Updateable } from 'kysely';
import type { MemberContext, OrganizationScope } from '../../context';
import { buildIndexHint } from '../../database/buildIndexHint';
import { paginate } from '../../database/paginate';
import { insertRows } from '../../database/queries';
import {
  deleteIndexedRows,
  indexTableRows,
  updateIndexedRows,
} from '../../database/search/indexRecords';
import type { Tables } from '../../database/tables';
import { listIds } from '../../utils/collections';
import { selectUnitLinks } from '../members/memberLinks.repository';
import type { RequestQuery, ResponseBody } from '../serverModule';
import { recordUnitLabelChange } from './unitLabelChanges.repository';
import { paginateUnits } from './unitSearch.repository';

const SORT_KEY_LENGTH = 191;

type UnitRow = Tables['units'];
type NewUnit = Omit<Insertable<UnitRow>, 'organizationId' | 'sortKey'>;

/** Unicode decomposition can make a key longer than its column. */
const createSortKey = (label: string): string =>
  [...createNaturalSortKey(label)].slice(0, SORT_KEY_LENGTH).join('');

/** Drops the trailing zeros. A share has at most 12 digits, which a double holds exactly. */
const formatShare = (share: string | number | null): string | null =>
  share === null
    ? null
    : Number(share)
        .toFixed(6)
        .replace(/\.?0+$/, '');

function buildUnitRows(organizationId: string, units: readonly NewUnit[]): Insertable<UnitRow>[] {
  return units.map(unit => ({ ...unit, organizationId, sortKey: createSortKey(unit.label) }));
}

export async function insertUnits(
  scope: OrganizationScope,
  units: readonly NewUnit[],
): Promise<void> {
  await insertRows(scope.database, 'units', buildUnitRows(scope.organizationId, units));
  await indexTableRows(scope, 'units', listIds(units));
}

/** Skips the labels that are taken, and resolves to the number of inserted rows. */
export async function insertMissingUnits(
  { database, organizationId }: OrganizationScope,
  units: readonly NewUnit[],
): Promise<number> {
  const result = await database
    .insertInto('units')
    .ignore()
    .values(buildUnitRows(organizationId, units))
    .executeTakeFirstOrThrow();
  await indexTableRows({ database, organizationId }, 'units', listIds(units));
  return Number(result.numInsertedOrUpdatedRows);
}

function selectUnits({ database, organizationId }: OrganizationScope) {
  return database.selectFrom('units').where('units.organizationId', '=', organizationId);
}

function selectLinkedMembers(scope: OrganizationScope) {
  return selectUnitLinks(scope).innerJoin('members', 'members.id', 'memberUnits.memberId');
}

const outerUnitId = sql.ref<string>('units.id');

/** Active occupants, or every linked member with `organization:read`. */
function selectReadableLinkedMembers(context: MemberContext) {
  const query = selectLinkedMembers(context);
  return hasPermission(context.member, 'organization:read')
    ? query
    : query.where('isOccupant', '=', true).where('status', '=', 'active');
}

/** The units that the caller may read: their own, or all for a role that looks up units. */
function selectReadableUnits(context: MemberContext) {
  const query = selectUnits(context)
    .selectAll()
    .select([
      selectReadableLinkedMembers(context)
        .select(({ fn }) => fn.countAll<number>().as('memberCount'))
        .where('unitId', '=', outerUnitId)
        .as('memberCount'),
      selectReadableLinkedMembers(context)
        .select(({ fn }) => fn.min('fullName').as('fullName'))
        .where('unitId', '=', outerUnitId)
        .as('firstMemberName'),
    ]);
  if (hasAnyPermission(context.member, LOOKUP_PERMISSIONS)) return query;
  return query.where(
    'id',
    'in',
    selectUnitLinks(context).select('unitId').where('memberId', '=', context.member.id),
  );
}

function parseUnit(
  row: UnitRow & { memberCount: number | null; firstMemberName: string | null },
): UnitRecord {
  return {
    ...row,
    ownershipShare: formatShare(row.ownershipShare),
    isArchived: row.archivedAt !== null,
    memberCount: Number(row.memberCount),
  };
}

export function findUnit(scope: OrganizationScope, id: string): Promise<UnitRow | undefined> {
  return selectUnits(scope).selectAll().where('id', '=', id).executeTakeFirst();
}

export async function findReadableUnit(
  context: MemberContext,
  id: string,
): Promise<UnitRecord | undefined> {
  const row = await selectReadableUnits(context).where('id', '=', id).executeTakeFirst();
  return row && parseUnit(row);
}

export async function listUnits(
  context: MemberContext,
  filter: RequestQuery<'listUnits'>,
): Promise<Page<UnitRecord>> {
  const query = selectReadableUnits(context).where(
    'archivedAt',
    filter.isArchived ? 'is not' : 'is',
    null,
  );
  const page = await paginateUnits(context, query, filter, {
    searchedMembers: hasPermission(context.member, 'organization:read') ? 'all' : 'occupants',
    skipsIndex: !hasAnyPermission(context.member, LOOKUP_PERMISSIONS),
  });
  return { ...page, items: page.items.map(parseUnit) };
}

export async function getUnitTotals(
  scope: OrganizationScope,
): Promise<ResponseBody<'getUnitTotals'>> {
  const units = selectUnits(scope)
    .modifyFront(buildIndexHint('units', 'sort_key'))
    .select(({ fn }) => fn.countAll<number>().as('unitCount'))
    .where('archivedAt', 'is', null);
  const links = selectUnitLinks(scope).select('unitId').where('unitId', '=', outerUnitId);
  const [all, vacant] = await Promise.all([
    units
      .select(({ fn }) => fn.sum<string | null>('ownershipShare').as('shareTotal'))
      .executeTakeFirstOrThrow(),
    units.where(({ not, exists }) => not(exists(links))).executeTakeFirstOrThrow(),
  ]);
  return {
    unitCount: all.unitCount,
    vacantCount: vacant.unitCount,
    shareTotal: formatShare(all.shareTotal),
  };
}

export function listUnitMembers(
  scope: OrganizationScope,
  unitId: string,
  pageQuery: PageQuery,
): Promise<Page<UnitMember>> {
  const members = selectLinkedMembers(scope)
    .select(['members.id', 'fullName', 'status', 'relation', 'isOccupant', 'startDate'])
    .select(
      sql<number>`case relation when 'owner' then 0 when 'tenant' then 1 else 2 end`.as(
        'relationRank',
      ),
    )
    .where('unitId', '=', unitId)
    .where('status', '!=', 'removed')
    .$narrowType<{ status: MemberStatus }>();
  return paginate(
    scope.database.selectFrom(members.as('unitMembers')).selectAll(),
    pageQuery,
    'asc',
    { relationRank: 'number', id: 'id' },
  );
}

export async function listUnitUserIds(scope: OrganizationScope, unitId: string): Promise<string[]> {
  const rows = await selectLinkedMembers(scope)
    .select('userId')
    .where('unitId', '=', unitId)
    .execute();
  return rows.flatMap(row => row.userId ?? []);
}

export async function updateUnitRow(
  scope: OrganizationScope,
  id: string,
  changes: Updateable<UnitRow>,
): Promise<void> {
  const { label } = changes;
  const unit =
    label &&
    (await selectUnits(scope).select('label').where('id', '=', id).forUpdate().executeTakeFirst());
  await updateIndexedRows(scope, 'units', [id], {
    ...changes,
    sortKey: label && createSortKey(label),
  });
  if (unit && label !== unit.label) await recordUnitLabelChange(scope, id);
}

export async function deleteUnitRow(scope: OrganizationScope, id: string): Promise<void> {
  await deleteIndexedRows(scope, 'units', 'id', id);
  await recordUnitLabelChange(scope, id);
}
