import { DELIVERY_STATUSES, type Delivery, type DeliveryStatus } from '@gatefold/contract';
import { useState, type ReactElement } from 'react';
import { Button } from '@components/buttons';
import { EqualColumns, ListCard } from '@components/common';
import { FilterOptionGroup, OptionRow } from '@components/inputs';
import { ListLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useDisclosure } from '@hooks/useDisclosure';
import { useExportAction } from '@hooks/useExportAction';
import { useLocalization } from '@hooks/useLocalization';
import { describeMembership, useMembership, usePermission } from '@hooks/useMembership';
import { useSearch } from '@hooks/useSearch';
import { useDeliveries, useExportDeliveries } from '@services/deliveries.service';
import { useHomeSummary } from '@services/home.service';
import { moduleIcons } from '@theme/icons';
import { describeDeliveryRow, describeDeliveryStatus } from './deliveryAppearance';
import { HandoverSheet } from './HandoverSheet';

export function DeliveriesScreen(): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { navigate } = useAppNavigation();
  const canHandOver = usePermission('deliveries:write');
  const canExport = usePermission('deliveries:admin');
  const [status, setStatus] = useState<DeliveryStatus | undefined>('waiting');
  // Null outside selection mode. It holds records, so that a selection survives a new search.
  const [selection, setSelection] = useState<Delivery[] | null>(null);
  const handoverSheet = useDisclosure();
  const search = useSearch();
  const query = { status, search: search.term };
  const deliveries = useDeliveries({ query });
  const waitingCount = useHomeSummary().data?.deliveries?.waitingCount ?? 0;
  const exportDeliveries = useExportDeliveries();
  const exportAction = useExportAction(() => exportDeliveries({ query }));
  const statusOptions = [
    ...DELIVERY_STATUSES.map(value => ({
      value,
      label: t(`deliveries.filters.${value}`),
      count: value === 'waiting' ? waitingCount : undefined,
    })),
    { value: undefined, label: t('common.all') },
  ];

  function renderDelivery(delivery: Delivery): ReactElement {
    const row = describeDeliveryRow(delivery, localization);
    if (!selection) {
      return (
        <ListCard
          {...row}
          status={describeDeliveryStatus(delivery, t)}
          edgeTone={delivery.status === 'waiting' ? 'gold' : undefined}
          onPress={() => navigate('DeliveryDetail', { deliveryId: delivery.id })}
        />
      );
    }
    const others = selection.filter(({ id }) => id !== delivery.id);
    const isSelected = others.length < selection.length;
    return (
      <OptionRow
        {...row}
        role="checkbox"
        isSelected={isSelected}
        onPress={() => setSelection(isSelected ? others : [...others, delivery])}
      />
    );
  }

  return (
    <ListLayout
      title={t('home.modules.deliveries')}
      subtitle={describeMembership(useMembership())}
      headerActions={[canExport && exportAction]}
      query={deliveries}
      search={search}
      header={
        !selection && (
          <>
            <FilterOptionGroup options={statusOptions} value={status} onChange={setStatus} />
            {canHandOver && status === 'waiting' && waitingCount > 1 && (
              <Button
                variant="outline"
                isCompact
                icon="checkbox-multiple-marked-outline"
                label={t('deliveries.handOverSeveral')}
                onPress={() => setSelection([])}
              />
            )}
          </>
        )
      }
      empty={{
        icon: moduleIcons.deliveries,
        message: t(canHandOver ? 'deliveries.emptyForStaff' : 'deliveries.empty'),
      }}
      createAction={
        canHandOver &&
        !selection && { label: t('deliveries.logParcel'), onPress: () => navigate('DeliveryForm') }
      }
      renderItem={renderDelivery}
      footer={
        selection && (
          <>
            <EqualColumns>
              <Button
                variant="outline"
                label={t('common.cancel')}
                onPress={() => setSelection(null)}
              />
              <Button
                label={t('deliveries.handOverSelection', { total: selection.length })}
                isDisabled={selection.length === 0}
                onPress={handoverSheet.open}
              />
            </EqualColumns>
            {handoverSheet.isOpen && (
              <HandoverSheet
                deliveries={selection}
                onHandedOver={() => setSelection(null)}
                onClose={handoverSheet.close}
              />
            )}
          </>
        )
      }
    />
  );
}
