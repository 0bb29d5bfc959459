import type { ReactElement } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { ActionButton, Button } from '@components/buttons';
import { FactList, SummaryPanel } from '@components/common';
import { DetailLayout } from '@components/layouts';
import { PhotoGallery } from '@components/photos';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useDisclosure } from '@hooks/useDisclosure';
import { useLocalization } from '@hooks/useLocalization';
import { usePermission } from '@hooks/useMembership';
import { useDeleteDelivery, useDelivery, useUpdateDelivery } from '@services/deliveries.service';
import { describeDeliveryStatus } from './deliveryAppearance';
import { DeliveryHistory } from './DeliveryHistory';
import { HandoverSheet } from './HandoverSheet';

export function DeliveryDetailScreen({ route }: ScreenProps<'DeliveryDetail'>): ReactElement {
  const { t, formatDateTime } = useLocalization();
  const { goBack } = useAppNavigation();
  const params = { id: route.params.deliveryId };
  const query = useDelivery({ params });
  const updateDelivery = useUpdateDelivery();
  const deleteDelivery = useDeleteDelivery();
  const handoverSheet = useDisclosure();
  const canClose = usePermission('deliveries:write') && query.data?.status === 'waiting';

  return (
    <DetailLayout
      title={t('deliveries.parcel')}
      subtitle={query.data?.unitLabel}
      query={query}
      renderFooter={() =>
        canClose && (
          <Button
            icon="hand-extended-outline"
            label={t('deliveries.handOver')}
            onPress={handoverSheet.open}
          />
        )
      }
    >
      {delivery => (
        <>
          <SummaryPanel
            label={t('deliveries.carrier')}
            title={delivery.carrier}
            subtitle={formatDateTime(delivery.loggedAt)}
            status={describeDeliveryStatus(delivery, t)}
          >
            <PhotoGallery photoIds={delivery.photoIds} />
          </SummaryPanel>
          <FactList
            facts={[
              { label: t('common.unit'), value: delivery.unitLabel },
              { label: t('deliveries.recipient'), value: delivery.recipientName },
              { label: t('deliveries.storageLocation'), value: delivery.storageLocation },
            ]}
          />
          <DeliveryHistory delivery={delivery} />
          {canClose && (
            <>
              <ActionButton
                variant="outline"
                icon="undo-variant"
                label={t('deliveries.markReturned')}
                confirmation={{
                  title: t('deliveries.returnTitle'),
                  message: t('deliveries.returnMessage', { unit: delivery.unitLabel }),
                }}
                successMessage={t('common.saved')}
                onPress={() => updateDelivery({ params, body: { status: 'returned' } })}
              />
              <ActionButton
                variant="redText"
                label={t('deliveries.deleteParcel')}
                confirmation={{
                  title: t('deliveries.deleteTitle'),
                  message: t('deliveries.deleteMessage'),
                }}
                onPress={() => deleteDelivery({ params }).then(goBack)}
              />
            </>
          )}
          {handoverSheet.isOpen && (
            <HandoverSheet deliveries={[delivery]} onClose={handoverSheet.close} />
          )}
        </>
      )}
    </DetailLayout>
  );
}
