import type { MemberUnit } from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { requireFound } from '../../http/ApiError';
import { listMemberUnits } from './memberLinks.repository';

/** The caller's link to the unit. Any other unit gives 404. */
export async function requireMemberUnit(
  context: MemberContext,
  unitId: string,
): Promise<MemberUnit> {
  const units = await listMemberUnits(context, context.member.id);
  return requireFound(
    units.find(unit => unit.unitId === unitId),
    `unitId (${unitId})`,
  );
}
