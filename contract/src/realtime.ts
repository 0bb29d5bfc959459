import type { Notification } from './notifications';
import type { Topic } from './registry';
import type { SosRealtimeEvents } from './sos';

/** Payloads of the socket.io events that the server emits. */
export type RealtimeEvents = SosRealtimeEvents & {
  'notification.created': Notification;
  /** Cached data of `topics` is stale. It carries no record, so the client refetches. */
  'data.changed': { organizationId: string; topics: Topic[] };
  /** The result of `GET /me` changed. */
  'profile.changed': Record<string, never>;
  /** Events may have been missed, so the client fetches the current state. */
  resync: Record<string, never>;
};

/** Push delivery. The server holds the sending half and the app the receiving half. */
export type PushGateway = {
  /** Starts delivery to this device for the user whose session token is `token`. */
  register(token: string): void;
  send(userIds: readonly string[], payload: Notification): Promise<void>;
  onReceive(handler: (payload: Notification) => void): () => void;
};
export type PushSender = Pick<PushGateway, 'send'>;
export type PushReceiver = Pick<PushGateway, 'register' | 'onReceive'>;
