import type { OrganizationScope } from '../../context';
import type { Identifiers } from '../../utils/createRedactor';
import type { VendorRow } from './vendors.repository';

function selectLinks({ database, organizationId }: OrganizationScope) {
  return database
    .selectFrom('vendorMembers')
    .where('vendorMembers.organizationId', '=', organizationId);
}

export function listVendorMembers(
  scope: OrganizationScope,
  vendorId: string,
): Promise<(Identifiers & { id: string })[]> {
  return selectLinks(scope)
    .innerJoin('members', 'members.id', 'vendorMembers.memberId')
    .select(['members.id', 'fullName', 'email', 'phone'])
    .where('vendorId', '=', vendorId)
    .orderBy('fullName')
    .execute();
}

export function findMemberVendor(
  scope: OrganizationScope,
  memberId: string,
): Promise<VendorRow | undefined> {
  return selectLinks(scope)
    .innerJoin('vendors', 'vendors.id', 'vendorMembers.vendorId')
    .selectAll('vendors')
    .where('memberId', '=', memberId)
    .executeTakeFirst();
}

export async function insertVendorMember(
  { database, organizationId }: OrganizationScope,
  link: { memberId: string; vendorId: string },
): Promise<void> {
  await database
    .insertInto('vendorMembers')
    .values({ ...link, organizationId })
    .execute();
}

export async function deleteVendorMember(
  { database, organizationId }: OrganizationScope,
  memberId: string,
): Promise<void> {
  await database
    .deleteFrom('vendorMembers')
    .where('organizationId', '=', organizationId)
    .where('memberId', '=', memberId)
    .execute();
}
