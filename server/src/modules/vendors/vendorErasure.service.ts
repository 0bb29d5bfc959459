import type { OrganizationContext } from '../../context';
import { createRedactor } from '../../utils/createRedactor';
import { listSubjectEvents } from '../audit/memberHistory.repository';
import { getIdentifierHistory } from '../members/deletion/formerIdentifiers.repository';
import {
  getIdentifiersAt,
  matchesIdentifier,
  omitSharedIdentifiers,
  type IdentifierHistory,
} from '../members/deletion/identifierHistory';
import { listVendorMembers } from './vendorMembers.repository';
import { lockVendor, updateVendorRow, type VendorRow } from './vendors.repository';

/** An administrator confirmed the identifiers that the member had at `linkedAt`, and no later ones. */
async function eraseVendorContact(
  context: OrganizationContext,
  history: IdentifierHistory,
  vendor: VendorRow,
  linkedAt: Date,
): Promise<void> {
  const linkedMembers = await listVendorMembers(context, vendor.id);
  const confirmed = omitSharedIdentifiers(getIdentifiersAt(history, linkedAt), linkedMembers);
  const isContactPerson = matchesIdentifier(vendor.contactName, confirmed);
  const versions = isContactPerson ? [...history.former, history.current] : [confirmed];
  const identifierSets = versions.map(version =>
    omitSharedIdentifiers({ ...version, fullName: confirmed.fullName }, linkedMembers),
  );
  const eraseField = (value: string | null): string | null =>
    identifierSets.some(identifiers => matchesIdentifier(value, identifiers)) ? null : value;

  await updateVendorRow(context, vendor.id, {
    contactName: eraseField(vendor.contactName),
    contactPhone: eraseField(vendor.contactPhone),
    contactEmail: eraseField(vendor.contactEmail),
    notes:
      vendor.notes &&
      identifierSets.reduce((text, identifiers) => createRedactor(identifiers)(text), vendor.notes),
  });
}

export async function eraseVendorContacts(
  context: OrganizationContext,
  memberId: string,
): Promise<void> {
  const history = await getIdentifierHistory(context, memberId);
  for (const link of await listSubjectEvents(context, memberId, 'vendors.member_linked')) {
    const vendor = link.recordId && (await lockVendor(context, link.recordId));
    if (vendor) await eraseVendorContact(context, history, vendor, link.createdAt);
  }
}
