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
  erasePersonalData: eraseVendorContact,
};
