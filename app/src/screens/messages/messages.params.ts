export type MessagesParams = Record<never, never>;
