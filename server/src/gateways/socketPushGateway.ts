import type { PushSender } from '@gatefold/contract';
import type { Realtime } from '../realtime/createRealtime';
import { getUserRoom } from '../realtime/rooms';

/** Reaches connected devices. The others fetch the stored notification when they reconnect. */
export function createSocketPushGateway(realtime: Realtime): PushSender {
  return {
    async send(userIds, payload) {
      realtime.emitEvent(userIds.map(getUserRoom), 'notification.created', payload);
    },
  };
}
