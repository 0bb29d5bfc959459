import type { ServerModule } from '../serverModule';
import { eraseVendorContacts } from './vendorErasure.service';
import { deleteVendorMember } from './vendorMembers.repository';
import { vendorsHandlers } from './vendors.handlers';

export const vendorsModule: ServerModule<'vendors'> = {
  key: 'vendors',
  handlers: vendorsHandlers,
  async handleMemberDeactivation(context, memberId, status) {
    if (status === 'removed') await deleteVendorMember(context, memberId);
  },
  erasePersonalData: eraseVendorContacts,
};
