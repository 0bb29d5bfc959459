import type { MessageRecord, MessageSide } from '@gatefold/contract';

export type MessagesTables = {
  messageThreads: {
    id: string;
    organizationId: string;
    memberId: string;
    subject: string;
    messageCount: number;
    /** Unread by the side opposite `lastMessageSide`. A reply marks the earlier messages as read. */
    unreadCount: number;
    lastMessageSide: MessageSide;
    lastMessageExcerpt: string;
    lastMessageAt: Date;
  };
  messages: Omit<MessageRecord, 'authorName'> & { organizationId: string; threadId: string };
};
