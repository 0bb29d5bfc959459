import type { ServerModule } from '../serverModule';
import { invitationMailJob } from './invitation.mail';
import { membersHandlers } from './members.handlers';

export const membersModule: ServerModule<'members'> = {
  key: 'members',
  handlers: membersHandlers,
  jobs: [invitationMailJob],
};
