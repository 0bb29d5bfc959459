import type { NotificationPresenter } from '../types';

export function createNotificationPresenter(): NotificationPresenter {
  const pressListeners = new Set<(data: Record<string, string>) => void>();
  const displayedNotifications = new Map<string, Notification>();

  return {
    async displayNotification({ id, title, body, channel, data }) {
      // On Android, only a service worker can construct a notification.
      if (
        globalThis.Notification?.permission !== 'granted' ||
        navigator.userAgent.includes('Android')
      )
        return;
      const notification = new Notification(title, {
        body,
        tag: id,
        requireInteraction: channel.id === 'sos',
      });
      displayedNotifications.set(id, notification);
      notification.onclose = () => displayedNotifications.delete(id);
      notification.onclick = () => {
        focus();
        notification.close();
        for (const listener of pressListeners) listener(data);
      };
    },
    cancelNotification: async id => displayedNotifications.get(id)?.close(),
    subscribeToPresses(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
}
