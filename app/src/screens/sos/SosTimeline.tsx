import { isActiveSosStatus, SECOND_MS, type SosAlert } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { StatusHistoryList, type StatusHistoryStep } from '@components/common';
import { useLocalization } from '@hooks/useLocalization';
import type { TranslationKey } from '@i18n/types';
import { joinDetails } from '@utils/text';

/** With a null `alert`, which the server has not confirmed, every step is upcoming. */
export function SosTimeline({ alert }: { alert: SosAlert | null }): ReactElement {
  const { t, formatTimeWithSeconds } = useLocalization();

  function buildStep(
    titleKey: TranslationKey,
    instant: string | null | undefined,
    detail?: string | null,
  ): StatusHistoryStep {
    return {
      key: titleKey,
      title: t(titleKey),
      subtitle: instant && joinDetails(formatTimeWithSeconds(instant), detail),
      isUpcoming: !instant,
    };
  }

  const triggerTime =
    alert && Date.parse(alert.createdAt) - Date.parse(alert.triggeredAt) >= SECOND_MS
      ? t('sos.timeline.triggeredAt', { time: formatTimeWithSeconds(alert.triggeredAt) })
      : null;
  const steps: StatusHistoryStep[] = [
    buildStep('sos.timeline.delivered', alert?.createdAt, triggerTime),
    ...(alert?.openedAt === alert?.createdAt
      ? []
      : [buildStep('sos.timeline.reopened', alert?.openedAt)]),
    buildStep('sos.statuses.acknowledged', alert?.acknowledgedAt, alert?.responderName),
    { ...buildStep('sos.statuses.en_route', alert?.enRouteAt), icon: 'run-fast', tone: 'red' },
    alert?.status === 'cancelled'
      ? { ...buildStep('sos.statuses.cancelled', alert.closedAt), icon: 'close', tone: 'navy' }
      : {
          ...buildStep('sos.statuses.resolved', alert?.closedAt, alert?.resolvedNote),
          tone: 'green',
        },
  ];
  const isClosed = alert !== null && !isActiveSosStatus(alert.status);

  return <StatusHistoryList steps={steps.filter(step => !(isClosed && step.isUpcoming))} />;
}
