export type MessagesParams = {
  MessageThreads: undefined;
  MessageThreadForm: undefined;
  MessageThread: { threadId: string };
};
