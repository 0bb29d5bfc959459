import type { ServerModule } from '../serverModule';
import { accessHandlers } from './access.handlers';
import { deleteMemberCredentials, updateActiveCredentials } from './credentials.repository';

export const accessModule: ServerModule<'access'> = {
  key: 'access',
  handlers: accessHandlers,
  // A suspended holder's credentials are denied as `member_inactive`, and work again on reactivation.
  async handleMemberDeactivation(context, memberId, status) {
    if (status === 'removed')
      await updateActiveCredentials(context, { memberId }, { status: 'revoked' });
  },
  erasePersonalData: deleteMemberCredentials,
};
