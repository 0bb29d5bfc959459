import type { RepresentedUnit } from '@gatefold/contract';
import { sql } from 'kysely';
import type { OrganizationScope } from '../../context';
import { insertRows } from '../../database/queries';
import type { Tables } from '../../database/tables';

type ProxyRow = Omit<Tables['assemblyProxies'], 'organizationId'>;
type Representative = RepresentedUnit & { memberId: string; isAttending: boolean };
type RepresentativeFilter = { memberId: string } | { unitIds: readonly string[] };

function selectOwnerLinks({ database, organizationId }: OrganizationScope) {
  return database
    .selectFrom('memberUnits')
    .where('organizationId', '=', organizationId)
    .where('relation', '=', 'owner');
}

/** Each owner and each proxy, with the unit that they can vote for. */
function selectRepresentations(
  scope: OrganizationScope,
  assemblyId: string,
  filter?: RepresentativeFilter,
) {
  const { database, organizationId } = scope;
  const selectCapacity = (capacity: Representative['capacity']) => sql.lit(capacity).as('capacity');
  let owners = selectOwnerLinks(scope).select(['unitId', 'memberId', selectCapacity('owner')]);
  let proxies = database
    .selectFrom('assemblyProxies')
    .select(['unitId', 'memberId', selectCapacity('proxy')])
    .where(({ and }) => and({ organizationId, assemblyId }));
  if (filter) {
    const condition =
      'memberId' in filter
        ? sql<boolean>`member_id = ${filter.memberId}`
        : sql<boolean>`unit_id in (${sql.join(filter.unitIds)})`;
    owners = owners.where(condition);
    proxies = proxies.where(condition);
  }
  return owners.unionAll(proxies);
}

export async function listRepresentativeIds(
  scope: OrganizationScope,
  assemblyId: string,
): Promise<string[]> {
  const rows = await selectRepresentations(scope, assemblyId).execute();
  return [...new Set(rows.map(row => row.memberId))];
}

/** Active members and units that are not archived. Owners come before proxies. */
export async function listRepresentatives(
  scope: OrganizationScope,
  assemblyId: string,
  filter: RepresentativeFilter,
): Promise<Representative[]> {
  const { database, organizationId } = scope;
  const rows = await database
    .selectFrom(selectRepresentations(scope, assemblyId, filter).as('link'))
    .innerJoin('members', 'members.id', 'link.memberId')
    .innerJoin('units', 'units.id', 'link.unitId')
    .select(({ exists, selectFrom }) => [
      'link.unitId',
      'link.memberId',
      'link.capacity',
      'units.label',
      exists(
        selectFrom('assemblyAttendees as attendee')
          .select('attendee.memberId')
          .where('attendee.organizationId', '=', organizationId)
          .where('attendee.assemblyId', '=', assemblyId)
          .whereRef('attendee.memberId', '=', 'members.id'),
      ).as('isAttending'),
      selectFrom('assemblyProxies as proxy')
        .innerJoin('members as holder', 'holder.id', 'proxy.memberId')
        .select('holder.fullName')
        .where('proxy.organizationId', '=', organizationId)
        .where('proxy.assemblyId', '=', assemblyId)
        .whereRef('proxy.unitId', '=', 'units.id')
        .as('proxyName'),
    ])
    .where('members.status', '=', 'active')
    .where('units.archivedAt', 'is', null)
    .orderBy('link.capacity')
    .orderBy('units.sortKey')
    .orderBy('link.memberId')
    .execute();
  return rows.map(row => ({ ...row, isAttending: Boolean(row.isAttending) }));
}

export async function isUnitOwner(scope: OrganizationScope, memberId: string): Promise<boolean> {
  return Boolean(
    await selectOwnerLinks(scope)
      .select('unitId')
      .where('memberId', '=', memberId)
      .limit(1)
      .executeTakeFirst(),
  );
}

export function insertAttendee(
  { database, organizationId }: OrganizationScope,
  assemblyId: string,
  memberId: string,
): Promise<void> {
  return insertRows(database, 'assemblyAttendees', [{ organizationId, assemblyId, memberId }]);
}

export async function deleteAttendee(
  { database, organizationId }: OrganizationScope,
  assemblyId: string,
  memberId: string,
): Promise<void> {
  await database
    .deleteFrom('assemblyAttendees')
    .where(({ and }) => and({ organizationId, assemblyId, memberId }))
    .execute();
}

export function insertProxy(
  { database, organizationId }: OrganizationScope,
  proxy: ProxyRow,
): Promise<void> {
  return insertRows(database, 'assemblyProxies', [{ ...proxy, organizationId }]);
}

export async function deleteProxies(
  { database, organizationId }: OrganizationScope,
  filter: Partial<ProxyRow> & { assemblyId: string },
): Promise<void> {
  await database
    .deleteFrom('assemblyProxies')
    .where(({ and }) => and({ ...filter, organizationId }))
    .execute();
}

/** The units whose presence can depend on the member: as their representative, or as the grantor of their proxy. */
export async function listDependentUnitIds(
  { database, organizationId }: OrganizationScope,
  assemblyId: string,
  memberId: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom('assemblyPresences')
    .select('unitId')
    .where(({ and }) => and({ organizationId, assemblyId, memberId }))
    .union(
      database
        .selectFrom('assemblyProxies')
        .select('unitId')
        .where(({ and }) => and({ organizationId, assemblyId, grantorMemberId: memberId })),
    )
    .execute();
  return rows.map(row => row.unitId);
}
