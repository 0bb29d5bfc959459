import type { NotificationPresenter } from '../types';

async function findActiveRegistration(): Promise<ServiceWorkerRegistration | undefined> {
  const registration = await navigator.serviceWorker?.getRegistration();
  return registration?.active ? registration : undefined;
}

/** Uses the service worker where there is one, because Android has no `Notification` constructor. */
export function createNotificationPresenter(): NotificationPresenter {
  const pressListeners = new Set<(data: Record<string, string>) => void>();
  const pageNotifications = new Map<string, Notification>();
  let launchPress: Record<string, string> | undefined;

  function reportPress(data: Record<string, string>): void {
    launchPress = pressListeners.size === 0 ? data : undefined;
    for (const listener of pressListeners) listener(data);
  }
  navigator.serviceWorker?.addEventListener('message', event => reportPress(event.data));

  return {
    async displayNotification({ id, title, body, channel, data }) {
      if (globalThis.Notification?.permission !== 'granted') return;
      const options = { body, data, tag: id, requireInteraction: channel.id === 'sos' };
      const registration = await findActiveRegistration();
      if (registration) return registration.showNotification(title, options);
      if (navigator.userAgent.includes('Android')) return;

      const notification = new Notification(title, options);
      pageNotifications.set(id, notification);
      notification.onclose = () => pageNotifications.delete(id);
      notification.onclick = () => {
        focus();
        notification.close();
        reportPress(data);
      };
    },
    async cancelNotification(id) {
      const registration = await findActiveRegistration();
      pageNotifications.get(id)?.close();
      for (const notification of (await registration?.getNotifications({ tag: id })) ?? [])
        notification.close();
    },
    subscribeToPresses(listener) {
      pressListeners.add(listener);
      if (launchPress) reportPress(launchPress);
      return () => pressListeners.delete(listener);
    },
  };
}
