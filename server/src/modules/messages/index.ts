import type { ServerModule } from '../serverModule';
import { messagesHandlers } from './messages.handlers';
import { countUnreadThreads, deleteMemberThreads } from './threads.repository';

export const messagesModule: ServerModule<'messages'> = {
  key: 'messages',
  handlers: messagesHandlers,
  erasePersonalData: deleteMemberThreads,
  getHomeSummary: async context => ({ unreadThreadCount: await countUnreadThreads(context) }),
};
