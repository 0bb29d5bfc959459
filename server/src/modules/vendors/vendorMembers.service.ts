import type { Permission } from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import { requirePermission } from '../../http/requirePermission';
import { lockEligibleMember } from '../members/memberLocks.repository';
import {
  deleteVendorMember,
  findMemberVendor,
  insertVendorMember,
} from './vendorMembers.repository';
import { recordVendorChange, runWithLockedVendor } from './vendors.service';

/** A link grants access to tickets, so it takes the permission that assigns them. */
function requireMaintenanceAdmin(context: MemberContext): void {
  requirePermission(context, 'maintenance:admin', "Changing a vendor's members");
}

/** A member with `maintenance:admin` reads every ticket, which a link could not restrict. */
async function requireEligibleMember(context: MemberContext, memberId: string): Promise<void> {
  const isGranted = (permission: Permission): Promise<boolean> =>
    lockEligibleMember(context, memberId, permission);
  if (!(await isGranted('maintenance:read')) || (await isGranted('maintenance:admin'))) {
    throw new ApiError(
      'vendor_member_ineligible',
      `memberId (${memberId}) must be an active member whose maintenance level is read or write`,
    );
  }
}

export function linkVendorMember(
  context: MemberContext,
  vendorId: string,
  memberId: string,
): Promise<void> {
  requireMaintenanceAdmin(context);
  return runWithLockedVendor(context, vendorId, async (context, vendor) => {
    await requireEligibleMember(context, memberId);
    const linkedVendor = await findMemberVendor(context, memberId);
    if (linkedVendor?.id === vendorId) return;
    if (linkedVendor) {
      throw new ApiError(
        'vendor_member_taken',
        `memberId (${memberId}) is linked to vendor ${linkedVendor.id}`,
        { params: { name: linkedVendor.name } },
      );
    }
    await insertVendorMember(context, { memberId, vendorId });
    await recordVendorChange(context, 'vendors.member_linked', vendor, memberId);
  });
}

export function unlinkVendorMember(
  context: MemberContext,
  vendorId: string,
  memberId: string,
): Promise<void> {
  requireMaintenanceAdmin(context);
  return runWithLockedVendor(context, vendorId, async (context, vendor) => {
    if ((await findMemberVendor(context, memberId))?.id !== vendorId) return;
    await deleteVendorMember(context, memberId);
    await recordVendorChange(context, 'vendors.member_unlinked', vendor, memberId);
  });
}
