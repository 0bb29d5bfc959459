import notifee, {
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { CrashReporter, NotificationPresenter, SystemNotification } from '../types';

type PressData = SystemNotification['data'];

// One press that launches the app can arrive both as an event and as the initial notification.
const DUPLICATE_PRESS_WINDOW_MS = 5000;

/** Notifee parses Android notification text as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

async function displayNotification({
  id,
  title,
  body,
  channel,
  data,
}: SystemNotification): Promise<void> {
  const isSos = channel.id === 'sos';
  // NotificationChannels.kt has created `sos` with the alarm sound, so this call only renames it.
  const channelId = await notifee.createChannel({
    ...channel,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    id,
    title: escapeText(title),
    body: escapeText(body),
    data,
    android: {
      channelId,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      importance: AndroidImportance.HIGH,
      showTimestamp: true,
      // Applies before Android 8, which has no channels.
      sound: isSos ? 'sos_alarm' : 'default',
      ...(isSos && { category: AndroidCategory.ALARM }),
      ...(body !== '' && { style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) } }),
    },
    ios: { sound: isSos ? 'sos_alarm.wav' : 'default' },
  });
}

export function createNotificationPresenter(crashReporter: CrashReporter): NotificationPresenter {
  const listeners = new Set<(data: PressData) => void>();
  let undeliveredData: PressData | null = null;
  let lastPress: { id?: string; timeMs: number } = { timeMs: 0 };

  function reportPress({ id, data = {} }: Notification): void {
    if (id === lastPress.id && Date.now() - lastPress.timeMs < DUPLICATE_PRESS_WINDOW_MS) return;
    lastPress = { id, timeMs: Date.now() };
    const pressData = Object.fromEntries(
      Object.entries(data).filter(
        (entry): entry is [string, string] => typeof entry[1] === 'string',
      ),
    );
    if (listeners.size === 0) undeliveredData = pressData;
    listeners.forEach(listener => listener(pressData));
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS && detail.notification) reportPress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => Promise.resolve(handleEvent(event)));
  // iOS reports the launching press as a foreground event.
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then(initial => initial && reportPress(initial.notification))
      .catch((error: unknown) => crashReporter.reportError(error));
  }

  return {
    displayNotification,
    cancelNotification: id => notifee.cancelNotification(id),
    subscribeToPresses(listener) {
      listeners.add(listener);
      if (undeliveredData) listener(undeliveredData);
      undeliveredData = null;
      return () => void listeners.delete(listener);
    },
  };
}
