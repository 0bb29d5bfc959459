import { listSubjectRecordIds } from '../audit/memberHistory.repository';
import { redactFreeText } from '../members/deletion/redaction.repository';
import type { ServerModule } from '../serverModule';
import { deleteVendorMember } from './vendorMembers.repository';
import { vendorsHandlers } from './vendors.handlers';
import { eraseVendorContact } from './vendors.repository';

export const vendorsModule: ServerModule<'vendors'> = {
  key: 'vendors',
  handlers: vendorsHandlers,
  async handleMemberDeactivation(context, memberId, status) {
    if (status === 'removed') await deleteVendorMember(context, memberId);
  },
  async erasePersonalData(context, memberId) {
    const vendorIds = await listSubjectRecordIds(context, memberId, 'vendors.member_linked');
    if (vendorIds.length === 0) return;
    await eraseVendorContact(context, memberId, vendorIds);
    await redactFreeText(context, memberId, 'vendors', vendorIds);
  },
};
