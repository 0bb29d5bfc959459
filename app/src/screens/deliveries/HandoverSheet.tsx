import { deliveryHandoverSchema, type Delivery } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { FieldFrame, OptionRow } from '@components/inputs';
import { FormSheet } from '@components/modals';
import { useLocalization } from '@hooks/useLocalization';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useDeliveries, useHandOverDeliveries } from '@services/deliveries.service';
import { useUnitOptions } from '@services/lookups.service';
import { showToast } from '@utils/showToast';
import { toggleItem } from '@utils/toggleItem';
import { describeDeliveryRow } from './deliveryAppearance';
import { SuggestionField } from './SuggestionField';

type HandoverSheetProps = {
  deliveries: readonly Delivery[];
  onHandedOver?(): void;
  onClose(): void;
};

/** `deliveries` start selected. The other waiting parcels of the first one's unit are offered too. */
export function HandoverSheet({
  deliveries,
  onHandedOver,
  onClose,
}: HandoverSheetProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const handOverDeliveries = useHandOverDeliveries();
  const unitId = deliveries[0]?.unitId;
  const initialIds = deliveries.map(delivery => delivery.id);
  const unitDeliveries = useDeliveries({ query: { unitId, status: 'waiting' } }).data ?? [];
  const occupantNames = useUnitOptions({ query: { id: unitId } }).data?.[0]?.occupantNames ?? [];
  const candidates = [
    ...deliveries,
    ...unitDeliveries.filter(({ id }) => !initialIds.includes(id)),
  ];
  const form = useSchemaForm({
    schema: deliveryHandoverSchema,
    defaultValues: { deliveryIds: initialIds, collectedByName: '' },
    async onSubmit(body) {
      await handOverDeliveries({ body });
      showToast(t('deliveries.handedOver', { count: body.deliveryIds.length }));
      onClose();
      onHandedOver?.();
    },
  });
  const selection = form.bindField('deliveryIds');

  return (
    <FormSheet
      title={t('deliveries.handOver')}
      form={form}
      submitLabel={t('deliveries.handOverCount', { count: selection.value.length })}
      onClose={onClose}
    >
      <SuggestionField
        label={t('deliveries.collectedBy')}
        icon="account-outline"
        suggestions={[
          ...deliveries.flatMap(delivery => delivery.recipientName ?? []),
          ...occupantNames,
        ]}
        {...form.bindField('collectedByName')}
      />
      <FieldFrame label={t('deliveries.parcels')} error={selection.error}>
        {candidates.map(delivery => (
          <OptionRow
            key={delivery.id}
            {...describeDeliveryRow(delivery, localization)}
            role="checkbox"
            isSelected={selection.value.includes(delivery.id)}
            onPress={() => selection.onChange(toggleItem(selection.value, delivery.id))}
          />
        ))}
      </FieldFrame>
    </FormSheet>
  );
}
