import {
  organizationSettingsSchema,
  PROPOSED_MODULES,
  type OrganizationType,
} from '@gatefold/contract';
import { useState, type ReactElement } from 'react';
import { AppText, SectionHeading } from '@components/common';
import { TextField } from '@components/inputs';
import { FormLayout } from '@components/layouts';
import { useLocalization } from '@hooks/useLocalization';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useCreateOrganization } from '@services/organization.service';
import { useRuntime } from '@services/RuntimeContext';
import { switchOrganization } from '@store/session.slice';
import { showToast } from '@utils/showToast';
import { toggleItem } from '@utils/toggleItem';
import { ModuleSwitches, OrganizationTypeField, RegionFields } from './OrganizationFields';
import { inferCurrency } from './regionOptions';

export function CreateOrganizationScreen(): ReactElement {
  const { t } = useLocalization();
  const { session, store } = useRuntime();
  const createOrganization = useCreateOrganization();
  const [deviceRegion] = useState(() => new Intl.DateTimeFormat().resolvedOptions());
  const form = useSchemaForm({
    schema: organizationSettingsSchema,
    defaultValues: {
      name: '',
      type: 'residential',
      modules: PROPOSED_MODULES.residential,
      timeZone: deviceRegion.timeZone,
      currency: inferCurrency(deviceRegion),
    },
    async onSubmit(values, id) {
      const { name } = await createOrganization({ body: { ...values, id } });
      await session.refreshProfile();
      store.dispatch(switchOrganization(id));
      showToast(t('organization.created', { name }));
    },
  });

  function changeType(type: OrganizationType): void {
    form.setValue('type', type);
    form.setValue('modules', PROPOSED_MODULES[type]);
  }

  return (
    <FormLayout
      title={t('organization.newOrganization')}
      subtitle={t('organization.newOrganizationHint')}
      form={form}
      submitLabel={t('home.create')}
    >
      <TextField
        label={t('organization.name')}
        kind="name"
        icon="domain"
        {...form.bindField('name')}
      />
      <OrganizationTypeField {...form.bindField('type')} onChange={changeType} />
      <RegionFields timeZone={form.bindField('timeZone')} currency={form.bindField('currency')} />
      <SectionHeading title={t('organization.modules')} />
      <AppText variant="caption" tone="secondary">
        {t('organization.proposedModulesHint')}
      </AppText>
      <ModuleSwitches
        enabledKeys={form.values.modules}
        onToggle={key => form.setValue('modules', toggleItem(form.values.modules, key))}
      />
    </FormLayout>
  );
}
