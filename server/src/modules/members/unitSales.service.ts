import type { UnitAssignment } from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import { recordAuditEvent } from '../audit/audit.service';
import type { RequestBody } from '../serverModule';
import { changeMembers } from './memberChanges';
import { listMemberUnits, listUnitLinks } from './memberLinks.repository';
import { requireManageableMember } from './memberRules';
import { applyMemberChanges } from './members.service';

/** Replaces the member's link to `unitId` with `replacements`, and keeps their other links. */
async function replaceUnitLink(
  context: MemberContext,
  memberId: string,
  unitId: string,
  replacements: readonly UnitAssignment[],
): Promise<void> {
  const member = await requireManageableMember(context, memberId);
  const otherUnits = (await listMemberUnits(context, memberId)).filter(
    unit => unit.unitId !== unitId,
  );
  await applyMemberChanges(context, member, { units: [...otherUnits, ...replacements] });
}

/** Every owner leaves the unit, with the household if an owner occupied it. Tenants stay. */
export function recordUnitSale(
  context: MemberContext,
  sellerMemberId: string,
  { unitId, buyerMemberId }: RequestBody<'recordUnitSale'>,
): Promise<void> {
  return changeMembers(context, async context => {
    const links = await listUnitLinks(context, { unitId });
    const owners = links.filter(link => link.relation === 'owner');
    const seller = owners.find(link => link.memberId === sellerMemberId);
    if (!seller)
      throw new ApiError('not_found', `member (${sellerMemberId}) does not own unitId (${unitId})`);
    if (buyerMemberId === sellerMemberId)
      throw new ApiError('invalid_value', 'buyerMemberId must not be the seller', {
        path: 'buyerMemberId',
      });

    const household = owners.some(link => link.isOccupant)
      ? links.filter(link => link.relation === 'household')
      : [];
    for (const { memberId } of [...owners, ...household]) {
      if (memberId !== buyerMemberId) await replaceUnitLink(context, memberId, unitId, []);
    }
    if (buyerMemberId) {
      const isOccupant =
        links.find(link => link.memberId === buyerMemberId)?.isOccupant ??
        !links.some(link => link.relation === 'tenant');
      await replaceUnitLink(context, buyerMemberId, unitId, [
        { unitId, relation: 'owner', isOccupant },
      ]);
    }
    await recordAuditEvent(context, {
      action: 'members.unit_sold',
      recordId: unitId,
      subjectMemberId: sellerMemberId,
      params: { label: seller.label },
    });
  });
}
