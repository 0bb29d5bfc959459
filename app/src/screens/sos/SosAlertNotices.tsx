import { SECOND_MS, type SosAlert } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { Notice } from '@components/common';
import { useLocalization } from '@hooks/useLocalization';

const LATE_DELIVERY_THRESHOLD_MS = 20 * SECOND_MS;

/** What a responder must know before acting on the alert. */
export function SosAlertNotices({ alert }: { alert: SosAlert }): ReactElement {
  const { t, formatDateTime, formatDuration } = useLocalization();
  const delayMs = Date.parse(alert.createdAt) - Date.parse(alert.triggeredAt);

  return (
    <>
      {alert.isTest && <Notice icon="test-tube" message={t('sos.testNotice')} />}
      {alert.status === 'cancelled' && alert.isOnConsole && (
        <Notice tone="gold" message={t('sos.notifications.cancelled.body')} />
      )}
      {delayMs >= LATE_DELIVERY_THRESHOLD_MS && (
        <Notice
          tone="gold"
          icon="clock-alert-outline"
          message={t('sos.lateDelivery', {
            duration: formatDuration(delayMs),
            triggerTime: formatDateTime(alert.triggeredAt),
            receiptTime: formatDateTime(alert.createdAt),
          })}
        />
      )}
    </>
  );
}
