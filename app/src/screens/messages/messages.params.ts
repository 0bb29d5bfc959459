export type MessagesParams = {
  MessageThreads: undefined;
  MessageThreadForm: { memberId?: string } | undefined;
  MessageThread: { threadId: string };
};
