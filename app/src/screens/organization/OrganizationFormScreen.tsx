import { organizationSettingsSchema } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { TextField } from '@components/inputs';
import { FormLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useMembership } from '@hooks/useMembership';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { OrganizationTypeField, RegionFields } from './OrganizationFields';
import { useSaveSettings } from './useSaveSettings';

const schema = organizationSettingsSchema.pick({
  name: true,
  type: true,
  timeZone: true,
  currency: true,
});

export function OrganizationFormScreen(): ReactElement {
  const { t } = useLocalization();
  const { goBack } = useAppNavigation();
  const { name, type, timeZone, currency } = useMembership().organization;
  const form = useSchemaForm({
    schema,
    defaultValues: { name, type, timeZone, currency },
    onSubmit: useSaveSettings(goBack),
  });

  return (
    <FormLayout title={t('organization.editDetails')} subtitle={name} form={form}>
      <TextField label={t('organization.name')} kind="name" {...form.bindField('name')} />
      <OrganizationTypeField {...form.bindField('type')} />
      <RegionFields
        timeZone={form.bindField('timeZone')}
        currency={{ ...form.bindField('currency'), hint: t('organization.currencyHint') }}
      />
    </FormLayout>
  );
}
