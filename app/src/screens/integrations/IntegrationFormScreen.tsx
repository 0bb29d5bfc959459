import { createIntegrationSchema, generateApiKey, type Integration } from '@gatefold/contract';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { ChoiceField, SelectField, TextField } from '@components/inputs';
import { FormLayout, RecordFormLoader } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { usePermission } from '@hooks/useMembership';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useAccessPointOptions } from '@services/access.service';
import {
  useCreateIntegration,
  useIntegration,
  useUpdateIntegration,
} from '@services/integrations.service';
import { useRuntime } from '@services/RuntimeContext';
import { showToast } from '@utils/showToast';
import { ApiKeySheet } from './ApiKeySheet';
import { describeIntegrationType, INTEGRATION_TYPES } from './integrationAppearance';

function IntegrationForm({ integration }: { integration?: Integration }): ReactElement {
  const { t } = useLocalization();
  const { navigate, replace, goBack } = useAppNavigation();
  const { randomSource } = useRuntime().device;
  const canSetAccessPoint = usePermission('access:admin');
  const accessPointOptions = useAccessPointOptions(canSetAccessPoint);
  const createIntegration = useCreateIntegration();
  const updateIntegration = useUpdateIntegration();
  // A retry after a lost response must show the key that the server stored.
  const [apiKeysById] = useState(() => new Map<string, string>());
  const [created, setCreated] = useState<{ id: string; apiKey: string }>();
  const form = useSchemaForm({
    schema: createIntegrationSchema,
    defaultValues: {
      name: integration?.name ?? '',
      type: integration?.type ?? 'card_reader',
      ...(canSetAccessPoint && { accessPointId: integration?.accessPointId ?? null }),
    },
    async onSubmit(values, id) {
      if (integration) {
        await updateIntegration({ params: { id: integration.id }, body: values });
        showToast(t('common.saved'));
        return goBack();
      }
      const apiKey = apiKeysById.get(id) ?? generateApiKey(randomSource.getRandomBytes);
      apiKeysById.set(id, apiKey);
      await createIntegration({ body: { ...values, id, apiKey } });
      setCreated({ id, apiKey });
    },
  });

  return (
    <FormLayout
      title={t(integration ? 'integrations.editIntegration' : 'integrations.newIntegration')}
      form={form}
      submitLabel={t(integration ? 'common.save' : 'integrations.register')}
    >
      <TextField
        label={t('access.name')}
        placeholder={t('integrations.namePlaceholder')}
        autoFocus={!integration}
        {...form.bindField('name')}
      />
      <ChoiceField
        label={t('visitors.type')}
        options={INTEGRATION_TYPES.map(value => ({ value, ...describeIntegrationType(value, t) }))}
        {...form.bindField('type')}
      />
      {canSetAccessPoint && (
        <SelectField
          label={t('access.accessPoint')}
          icon="door"
          hint={t('integrations.accessPointHint')}
          isOptional
          options={accessPointOptions}
          createAction={{
            label: t('access.addAccessPoints'),
            onPress: () => navigate('AccessPoints'),
          }}
          onClear={() => form.setValue('accessPointId', null)}
          {...form.bindField('accessPointId')}
        />
      )}
      {created && (
        <ApiKeySheet
          apiKey={created.apiKey}
          onClose={() => replace('IntegrationDetail', { integrationId: created.id })}
        />
      )}
    </FormLayout>
  );
}

export function IntegrationFormScreen(): ReactElement {
  return <IntegrationForm />;
}

export function IntegrationEditScreen({ route }: ScreenProps<'IntegrationEdit'>): ReactElement {
  const { t } = useLocalization();
  return (
    <RecordFormLoader
      title={t('integrations.editIntegration')}
      id={route.params.integrationId}
      useRecord={useIntegration}
    >
      {integration => <IntegrationForm integration={integration} />}
    </RecordFormLoader>
  );
}
