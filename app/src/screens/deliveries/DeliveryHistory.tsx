import type { Delivery } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { Card, StatusHistoryList, type StatusHistoryStep } from '@components/common';
import { useLocalization } from '@hooks/useLocalization';
import { moduleIcons } from '@theme/icons';
import { joinDetails } from '@utils/text';

export function DeliveryHistory({ delivery }: { delivery: Delivery }): ReactElement {
  const { t, formatDateTime } = useLocalization();
  const formerMember = t('common.formerMember');
  const closedAt = delivery.collectedAt ?? delivery.returnedAt;
  const outcomes = {
    waiting: { title: t('deliveries.notCollected'), isUpcoming: true },
    collected: {
      title: t('deliveries.collectedByName', { name: delivery.collectedByName ?? formerMember }),
      tone: 'green',
    },
    returned: { title: t('deliveries.returnedToCarrier'), icon: 'undo-variant', tone: 'navy' },
  } as const;
  const steps: StatusHistoryStep[] = [
    {
      key: 'logged',
      icon: moduleIcons.deliveries,
      title: t('deliveries.received'),
      subtitle: joinDetails(
        delivery.loggedByName ?? formerMember,
        formatDateTime(delivery.loggedAt),
      ),
    },
    {
      key: 'outcome',
      ...outcomes[delivery.status],
      subtitle:
        closedAt && joinDetails(delivery.closedByName ?? formerMember, formatDateTime(closedAt)),
    },
  ];
  return (
    <Card>
      <StatusHistoryList steps={steps} />
    </Card>
  );
}
