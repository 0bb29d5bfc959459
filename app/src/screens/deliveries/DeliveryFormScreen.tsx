import { createDeliverySchema, type Delivery } from '@gatefold/contract';
import { useState, type ReactElement } from 'react';
import { Notice } from '@components/common';
import { TextField, UnitField } from '@components/inputs';
import { FormLayout } from '@components/layouts';
import { PhotoField } from '@components/photos';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useCreateDelivery, useDeliveries } from '@services/deliveries.service';
import { showToast } from '@utils/showToast';
import { SuggestionField } from './SuggestionField';

/** Suggested after the organization's recent carriers. */
const COMMON_CARRIERS = ['Amazon', 'DHL', 'FedEx', 'UPS'];

const EMPTY_VALUES = {
  unitId: '',
  carrier: '',
  recipientName: '',
  storageLocation: '',
  photoIds: [],
};

export function DeliveryFormScreen(): ReactElement {
  const { t } = useLocalization();
  const { goBack } = useAppNavigation();
  const createDelivery = useCreateDelivery();
  const recentCarriers = useDeliveries().data?.map(delivery => delivery.carrier) ?? [];
  const [occupantNames, setOccupantNames] = useState<string[]>();
  const [lastDelivery, setLastDelivery] = useState<Delivery>();
  const form = useSchemaForm({
    schema: createDeliverySchema,
    defaultValues: EMPTY_VALUES,
    async onSubmit(values, id) {
      setLastDelivery(await createDelivery({ body: { ...values, id } }));
      showToast(t('deliveries.logged'));
      setOccupantNames(undefined);
      // A courier usually brings several parcels, so the carrier stays.
      form.resetValues({ ...EMPTY_VALUES, carrier: values.carrier });
    },
  });

  return (
    <FormLayout
      title={t('deliveries.logParcel')}
      form={form}
      submitLabel={t('deliveries.logAndNotify')}
      submitIcon="bell-ring-outline"
    >
      {lastDelivery && (
        <Notice
          tone="green"
          message={t('deliveries.readyForNext', {
            carrier: lastDelivery.carrier,
            unit: lastDelivery.unitLabel,
          })}
          action={{ label: t('common.done'), onPress: goBack }}
        />
      )}
      <UnitField
        label={t('common.unit')}
        hint={occupantNames?.length === 0 ? t('deliveries.noOccupants') : undefined}
        onSelect={unit => setOccupantNames(unit.occupantNames)}
        {...form.bindField('unitId')}
      />
      <SuggestionField
        label={t('deliveries.carrier')}
        icon="truck-outline"
        suggestions={[...recentCarriers, ...COMMON_CARRIERS]}
        {...form.bindField('carrier')}
      />
      <SuggestionField
        label={t('deliveries.recipient')}
        icon="account-outline"
        isOptional
        suggestions={occupantNames ?? []}
        {...form.bindField('recipientName')}
      />
      <TextField
        label={t('deliveries.storageLocation')}
        icon="archive-outline"
        placeholder={t('deliveries.storageExample')}
        isOptional
        {...form.bindField('storageLocation')}
      />
      <PhotoField label={t('photos.label')} isOptional {...form.bindField('photoIds')} />
    </FormLayout>
  );
}
