import type { OnDutyMemberRecord } from '@gatefold/contract';
import type { OrganizationContext } from '../../context';
import { getOpenShiftCutoff } from './shiftRules';

function selectOpenShifts({ database, organizationId, clock }: OrganizationContext) {
  return database
    .selectFrom('shifts')
    .where('shifts.status', '=', 'open')
    .where('shifts.organizationId', '=', organizationId)
    .where('startedAt', '>', getOpenShiftCutoff(clock.now()));
}

/** The members who are checked in, latest check-in first. */
export function listOnDutyMembers(context: OrganizationContext): Promise<OnDutyMemberRecord[]> {
  return selectOpenShifts(context)
    .innerJoin('members', 'members.id', 'shifts.memberId')
    .innerJoin('locations', 'locations.id', 'shifts.locationId')
    .select([
      'shifts.id as shiftId',
      'memberId',
      'startedAt',
      'fullName as memberName',
      'locations.name as locationName',
    ])
    .orderBy('startedAt', 'desc')
    .execute();
}

export async function countOnDutyMembers(context: OrganizationContext): Promise<number> {
  const { memberCount } = await selectOpenShifts(context)
    .select(({ fn }) => fn.countAll().as('memberCount'))
    .executeTakeFirstOrThrow();
  return Number(memberCount);
}
