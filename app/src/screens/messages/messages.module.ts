import type { AppModule } from '@apptypes/appModule';
import { formatLimitedCount } from '@utils/text';
import type { MessagesParams } from './messages.params';
import { MessageThreadFormScreen } from './MessageThreadFormScreen';
import { MessageThreadScreen } from './MessageThreadScreen';
import { MessageThreadsScreen } from './MessageThreadsScreen';

export const messagesModule: AppModule<MessagesParams> = {
  key: 'messages',
  mainScreen: 'MessageThreads',
  screens: {
    MessageThreads: {
      component: MessageThreadsScreen,
      path: 'messages',
      access: ['messages:read'],
    },
    MessageThreadForm: {
      component: MessageThreadFormScreen,
      path: 'messages/new',
      access: ['messages:write'],
    },
    MessageThread: {
      component: MessageThreadScreen,
      path: 'messages/:threadId',
      access: ['messages:read'],
    },
  },
  getBadgeCount: ({ messages }) => messages?.unreadThreadCount,
  listHomeHighlights: ({ messages }, { t }) => [
    messages &&
      messages.unreadThreadCount > 0 && {
        icon: 'message-text-outline',
        title: t('messages.unreadCount', { count: formatLimitedCount(messages.unreadThreadCount) }),
        target: ['MessageThreads'],
      },
  ],
  resolveNotificationTarget: ({ recordId }) =>
    recordId ? ['MessageThread', { threadId: recordId }] : ['MessageThreads'],
};
