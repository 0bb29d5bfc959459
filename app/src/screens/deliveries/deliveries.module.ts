import type { AppModule } from '@apptypes/appModule';
import { moduleIcons } from '@theme/icons';
import { formatLimitedCount } from '@utils/text';
import type { DeliveriesParams } from './deliveries.params';
import { DeliveriesScreen } from './DeliveriesScreen';
import { DeliveryDetailScreen } from './DeliveryDetailScreen';
import { DeliveryFormScreen } from './DeliveryFormScreen';

export const deliveriesModule: AppModule<DeliveriesParams> = {
  key: 'deliveries',
  mainScreen: 'Deliveries',
  screens: {
    Deliveries: { component: DeliveriesScreen, path: 'deliveries', access: ['deliveries:read'] },
    DeliveryForm: {
      component: DeliveryFormScreen,
      path: 'deliveries/new',
      access: ['deliveries:write'],
    },
    DeliveryDetail: {
      component: DeliveryDetailScreen,
      path: 'deliveries/:deliveryId',
      access: ['deliveries:read'],
    },
  },
  listHomeHighlights: ({ deliveries }, { t, formatDateTime }) =>
    deliveries?.ownWaitingSince
      ? [
          {
            icon: moduleIcons.deliveries,
            title: t('deliveries.waitingCount', { count: deliveries.ownWaitingCount }),
            subtitle: t('deliveries.waitingSince', {
              count: deliveries.ownWaitingCount,
              time: formatDateTime(deliveries.ownWaitingSince),
            }),
            target: ['Deliveries'],
          },
        ]
      : [],
  listHomeFigures: ({ deliveries }, { t }) => [
    deliveries?.canHandOver && {
      label: t('deliveries.waitingFigure'),
      value: formatLimitedCount(deliveries.waitingCount),
      target: ['Deliveries'],
    },
  ],
  resolveNotificationTarget: ({ recordId }) =>
    recordId ? ['DeliveryDetail', { deliveryId: recordId }] : ['Deliveries'],
};
