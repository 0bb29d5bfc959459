import type { Notification } from '@gatefold/contract';
import type { Localization } from '@i18n/createLocalization';

/** `localization` is that of the notification's organization. An unknown type gets a general text. */
export function describeNotification(
  { type, params }: Notification,
  { t, translateServerMessage }: Localization,
): { title: string; body: string } {
  const key = type.replace('.', '.notifications.');
  return {
    title: translateServerMessage(`${key}.title`, params) ?? t('notifications.unknownTitle'),
    body: translateServerMessage(`${key}.body`, params) ?? t('notifications.unknownBody'),
  };
}
