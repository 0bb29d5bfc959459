import type { MemberLocation, MemberUnit } from '@gatefold/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { OrganizationScope } from '../../context';
import { prepareQuery, type Placeholders } from '../../database/prepareQuery';
import { insertRows } from '../../database/queries';
import type { Tables } from '../../database/tables';

type UnitLink = MemberUnit & { memberId: string };
export type NewUnitLink = Omit<Tables['memberUnits'], 'organizationId'>;

type UnitLinkFilter = { memberIds?: readonly string[]; unitId?: string };

export function selectUnitLinks({
  database,
  organizationId,
}: OrganizationScope): SelectQueryBuilder<Tables, 'memberUnits', object> {
  return database
    .selectFrom('memberUnits')
    .where('memberUnits.organizationId', '=', organizationId);
}

const queryUnitLinks = prepareQuery(
  (database, filter: Placeholders<UnitLinkFilter & { organizationId: string }>) => {
    const { organizationId, memberIds, unitId } = filter;
    let query = database
      .selectFrom('memberUnits')
      .innerJoin('units', 'units.id', 'memberUnits.unitId')
      .select(['memberId', 'unitId', 'label', 'relation', 'isOccupant', 'startDate'])
      .where('memberUnits.organizationId', '=', organizationId);
    if (memberIds) query = query.where('memberId', 'in', memberIds);
    if (unitId) query = query.where('unitId', '=', unitId);
    return query.orderBy('isOccupant', 'desc').orderBy('sortKey');
  },
);

/** Occupied units first. An empty filter gives every link of the organization. */
export async function listUnitLinks(
  { database, organizationId }: OrganizationScope,
  { memberIds, unitId }: UnitLinkFilter,
): Promise<UnitLink[]> {
  return (await queryUnitLinks(database, { organizationId, memberIds, unitId })).rows;
}

/** The member's units, those that they occupy first. */
export function listMemberUnits(scope: OrganizationScope, memberId: string): Promise<MemberUnit[]> {
  return listUnitLinks(scope, { memberIds: [memberId] });
}

export function listLocationLinks(
  { database, organizationId }: OrganizationScope,
  memberIds: readonly string[],
): Promise<(MemberLocation & { memberId: string })[]> {
  return database
    .selectFrom('memberLocations')
    .innerJoin('locations', 'locations.id', 'memberLocations.locationId')
    .select(['memberId', 'locationId', 'name'])
    .where('memberLocations.organizationId', '=', organizationId)
    .where('memberId', 'in', memberIds)
    .orderBy('name')
    .execute();
}

export function listMemberLocations(
  scope: OrganizationScope,
  memberId: string,
): Promise<MemberLocation[]> {
  return listLocationLinks(scope, [memberId]);
}

export function insertUnitLinks(
  { database, organizationId }: OrganizationScope,
  links: readonly NewUnitLink[],
): Promise<void> {
  return insertRows(
    database,
    'memberUnits',
    links.map(link => ({ ...link, organizationId })),
  );
}

export function insertLocationLinks(
  { database, organizationId }: OrganizationScope,
  memberId: string,
  locationIds: readonly string[],
): Promise<void> {
  return insertRows(
    database,
    'memberLocations',
    locationIds.map(locationId => ({ organizationId, memberId, locationId })),
  );
}

export async function deleteMemberLinks(
  { database, organizationId }: OrganizationScope,
  table: 'memberUnits' | 'memberLocations',
  memberId: string,
): Promise<void> {
  await database
    .deleteFrom(table)
    .where('organizationId', '=', organizationId)
    .where('memberId', '=', memberId)
    .execute();
}

/** Locks the rows against archiving, and resolves to the `ids` that exist and are not archived. */
export async function lockLinkTargets(
  { database, organizationId }: OrganizationScope,
  table: 'units' | 'locations',
  ids: readonly string[],
): Promise<string[]> {
  if (ids.length === 0) return [];
  const rows = await database
    .selectFrom(table)
    .select('id')
    .where('organizationId', '=', organizationId)
    .where('id', 'in', ids)
    .where('archivedAt', 'is', null)
    .forUpdate()
    .execute();
  return rows.map(row => row.id);
}
