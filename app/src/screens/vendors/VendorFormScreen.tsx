import { createVendorSchema, type VendorDetail } from '@gatefold/contract';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { SectionHeading } from '@components/common';
import { TextField } from '@components/inputs';
import { FormLayout, RecordFormLoader } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useCreateVendor, useUpdateVendor, useVendor } from '@services/vendors.service';
import { showToast } from '@utils/showToast';

function VendorForm({ vendor }: { vendor?: VendorDetail }): ReactElement {
  const { t } = useLocalization();
  const { goBack, replace } = useAppNavigation();
  const createVendor = useCreateVendor();
  const updateVendor = useUpdateVendor();
  const form = useSchemaForm({
    schema: createVendorSchema,
    defaultValues: vendor ?? { name: '', serviceType: '' },
    async onSubmit(values, id) {
      if (vendor) {
        await updateVendor({ params: { id: vendor.id }, body: values });
        goBack();
      } else {
        await createVendor({ body: { ...values, id } });
        replace('VendorDetail', { vendorId: id });
      }
      showToast(t('common.saved'));
    },
  });

  return (
    <FormLayout title={t(vendor ? 'vendors.editVendor' : 'vendors.newVendor')} form={form}>
      <TextField
        label={t('vendors.name')}
        kind="name"
        icon="storefront-outline"
        {...form.bindField('name')}
      />
      <TextField
        label={t('vendors.serviceType')}
        icon="wrench-outline"
        placeholder={t('vendors.serviceExample')}
        {...form.bindField('serviceType')}
      />
      <SectionHeading title={t('vendors.contact')} />
      <TextField
        label={t('vendors.contactName')}
        kind="name"
        icon="account-outline"
        isOptional
        {...form.bindField('contactName')}
      />
      <TextField
        label={t('vendors.phone')}
        kind="phone"
        icon="phone-outline"
        isOptional
        {...form.bindField('contactPhone')}
      />
      <TextField
        label={t('vendors.email')}
        kind="email"
        icon="email-outline"
        isOptional
        {...form.bindField('contactEmail')}
      />
      <TextField
        label={t('vendors.notes')}
        kind="multiline"
        isOptional
        {...form.bindField('notes')}
      />
    </FormLayout>
  );
}

export function VendorFormScreen(): ReactElement {
  return <VendorForm />;
}

export function VendorEditScreen({ route }: ScreenProps<'VendorEdit'>): ReactElement {
  const { t } = useLocalization();
  return (
    <RecordFormLoader
      title={t('vendors.editVendor')}
      id={route.params.vendorId}
      useRecord={useVendor}
    >
      {vendor => <VendorForm vendor={vendor} />}
    </RecordFormLoader>
  );
}
