import type { MemberLocation, MemberUnit, UnitAssignment } from '@gatefold/contract';
import type { OrganizationScope } from '../../context';
import { insertRows } from '../../database/queries';

export async function insertMemberLinks(
  { database, organizationId }: OrganizationScope,
  memberId: string,
  {
    units,
    locationIds,
    today,
  }: { units: readonly UnitAssignment[]; locationIds: readonly string[]; today: string },
): Promise<void> {
  await insertRows(
    database,
    'memberUnits',
    units.map(unit => ({ ...unit, organizationId, memberId, startDate: unit.startDate ?? today })),
  );
  await insertRows(
    database,
    'memberLocations',
    locationIds.map(locationId => ({ organizationId, memberId, locationId })),
  );
}

/** The member's units, those that they occupy first. */
export function listMemberUnits(
  { database, organizationId }: OrganizationScope,
  memberId: string,
): Promise<MemberUnit[]> {
  return database
    .selectFrom('memberUnits')
    .innerJoin('units', 'units.id', 'memberUnits.unitId')
    .select(['unitId', 'label', 'relation', 'isOccupant', 'startDate'])
    .where('memberUnits.organizationId', '=', organizationId)
    .where('memberId', '=', memberId)
    .orderBy('isOccupant', 'desc')
    .orderBy('sortKey')
    .execute();
}

export function listMemberLocations(
  { database, organizationId }: OrganizationScope,
  memberId: string,
): Promise<MemberLocation[]> {
  return database
    .selectFrom('memberLocations')
    .innerJoin('locations', 'locations.id', 'memberLocations.locationId')
    .select(['locationId', 'name'])
    .where('memberLocations.organizationId', '=', organizationId)
    .where('memberId', '=', memberId)
    .orderBy('name')
    .execute();
}
