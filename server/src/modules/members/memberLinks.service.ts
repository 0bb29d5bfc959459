import { isDeepStrictEqual } from 'node:util';
import type { MemberUnit, UnitAssignment } from '@gatefold/contract';
import type { MemberContext, OrganizationContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import { getLocalDate } from '../../utils/calendar';
import {
  deleteMemberLinks,
  insertLocationLinks,
  insertUnitLinks,
  listMemberLocations,
  listMemberUnits,
  lockLinkTargets,
} from './memberLinks.repository';

async function assertLinkTargets(
  context: OrganizationContext,
  table: 'units' | 'locations',
  ids: readonly string[],
): Promise<void> {
  const availableIds = new Set(await lockLinkTargets(context, table, ids));
  const missingId = ids.find(id => !availableIds.has(id));
  if (missingId) throw new ApiError('not_found', `id (${missingId}) was not found in ${table}`);
}

export async function runDepartureHooks(
  context: OrganizationContext,
  memberId: string,
  units: readonly MemberUnit[],
): Promise<void> {
  for (const { unitId } of units) {
    for (const module of context.modules)
      await module.handleUnitDeparture?.(context, memberId, unitId);
  }
}

/** A link that stays keeps its `startDate`, on which the ledger's opening balance depends. */
export async function replaceMemberUnits(
  context: MemberContext,
  memberId: string,
  assignments: readonly UnitAssignment[],
): Promise<{ assignedUnits: MemberUnit[]; unassignedUnits: MemberUnit[] }> {
  const previousUnits = await listMemberUnits(context, memberId);
  const previousById = new Map(previousUnits.map(unit => [unit.unitId, unit]));
  const unitIds = assignments.map(({ unitId }) => unitId);
  const today = getLocalDate(context.clock.now(), context.timeZone);

  await assertLinkTargets(
    context,
    'units',
    unitIds.filter(id => !previousById.has(id)),
  );
  await deleteMemberLinks(context, 'memberUnits', memberId);
  await insertUnitLinks(
    context,
    assignments.map(({ unitId, relation, isOccupant, startDate }) => ({
      memberId,
      unitId,
      relation,
      isOccupant: isOccupant ?? previousById.get(unitId)?.isOccupant ?? true,
      startDate: startDate ?? previousById.get(unitId)?.startDate ?? today,
    })),
  );

  const unassignedUnits = previousUnits.filter(unit => !unitIds.includes(unit.unitId));
  await runDepartureHooks(context, memberId, unassignedUnits);
  const units = await listMemberUnits(context, memberId);
  for (const { unitId } of previousUnits.filter(unit => unit.relation === 'owner')) {
    if (units.some(unit => unit.unitId === unitId && unit.relation === 'owner')) continue;
    for (const module of context.modules)
      await module.handleOwnershipEnd?.(context, memberId, unitId);
  }
  return {
    unassignedUnits,
    assignedUnits: units.filter(unit => !isDeepStrictEqual(unit, previousById.get(unit.unitId))),
  };
}

/** Resolves to whether anything changed. */
export async function replaceMemberLocations(
  context: OrganizationContext,
  memberId: string,
  locationIds: readonly string[],
): Promise<boolean> {
  const previousIds = (await listMemberLocations(context, memberId)).map(link => link.locationId);
  const addedIds = locationIds.filter(id => !previousIds.includes(id));
  if (addedIds.length === 0 && locationIds.length === previousIds.length) return false;

  await assertLinkTargets(context, 'locations', addedIds);
  await deleteMemberLinks(context, 'memberLocations', memberId);
  await insertLocationLinks(context, memberId, locationIds);
  return true;
}
