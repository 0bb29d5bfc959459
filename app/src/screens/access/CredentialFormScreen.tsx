import { createCredentialSchema, type Credential } from '@gatefold/contract';
import type { ReactElement } from 'react';
import * as z from 'zod';
import type { ScreenProps } from '@apptypes/navigation';
import { Card } from '@components/common';
import { DateTimeField, MultipleChoiceField, TextField } from '@components/inputs';
import { AccessScheduleField } from '@components/inputs/AccessScheduleField';
import { FormLayout, RecordFormLoader } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useSchemaForm } from '@hooks/useSchemaForm';
import {
  useAccessPointOptions,
  useCreateCredential,
  useCredential,
  useUpdateCredential,
} from '@services/access.service';
import { showToast } from '@utils/showToast';
import { joinDetails } from '@utils/text';
import {
  buildCredentialBody,
  CredentialIdentityFields,
  type CredentialFormValues,
} from './CredentialIdentityFields';

const formSchema = z
  .custom<CredentialFormValues>()
  .transform(buildCredentialBody)
  .pipe(createCredentialSchema);

type CredentialFormProps = {
  credential?: Credential;
  /** Supplies the holder and the limits. Default: `credential`. */
  source?: Credential;
};

function CredentialForm({ credential, source = credential }: CredentialFormProps): ReactElement {
  const { t } = useLocalization();
  const { goBack } = useAppNavigation();
  const createCredential = useCreateCredential();
  const updateCredential = useUpdateCredential();
  const accessPointOptions = useAccessPointOptions();
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: {
      memberId: source?.memberId ?? '',
      kind: source?.kind ?? 'card',
      value: credential?.value ?? '',
      label: credential?.label ?? '',
      validFrom: source?.validFrom ?? null,
      validTo: source?.validTo ?? null,
      schedule: source?.schedule ?? null,
      isWiegand: false,
      wiegand: {},
      accessPointIds: source?.accessPoints.map(({ id }) => id) ?? [],
    },
    async onSubmit(values, id) {
      const body = buildCredentialBody(values);
      await (credential
        ? updateCredential({ params: { id: credential.id }, body })
        : createCredential({ body: { ...body, id } }));
      showToast(t('common.saved'));
      goBack();
    },
  });

  return (
    <FormLayout
      title={t(credential ? 'access.editCredential' : 'access.newCredential')}
      subtitle={joinDetails(credential?.value, credential?.holderName)}
      form={form}
    >
      {!credential && <CredentialIdentityFields form={form} />}
      <TextField
        label={t('access.label')}
        placeholder={t(`access.labelPlaceholders.${form.values.kind}`)}
        isOptional
        {...form.bindField('label')}
      />
      {accessPointOptions.length > 0 && (
        <MultipleChoiceField
          label={t('access.accessPoints')}
          hint={t('access.allAccessPointsHint')}
          options={accessPointOptions}
          {...form.bindField('accessPointIds')}
        />
      )}
      {(['validFrom', 'validTo'] as const).map(name => (
        <DateTimeField
          key={name}
          label={t(`visitors.${name}`)}
          isOptional
          onClear={() => form.setValue(name, null)}
          {...form.bindField(name)}
        />
      ))}
      <Card>
        <AccessScheduleField {...form.bindField('schedule')} />
      </Card>
    </FormLayout>
  );
}

/** With `sourceCredentialId`, the form issues a replacement for that credential. */
export function CredentialFormScreen({ route }: ScreenProps<'CredentialForm'>): ReactElement {
  const { t } = useLocalization();
  return (
    <RecordFormLoader
      title={t('access.newCredential')}
      id={route.params?.sourceCredentialId}
      useRecord={useCredential}
    >
      {source => <CredentialForm source={source} />}
    </RecordFormLoader>
  );
}

export function CredentialEditScreen({ route }: ScreenProps<'CredentialEdit'>): ReactElement {
  const { t } = useLocalization();
  return (
    <RecordFormLoader
      title={t('access.editCredential')}
      id={route.params.credentialId}
      useRecord={useCredential}
    >
      {credential => <CredentialForm credential={credential} />}
    </RecordFormLoader>
  );
}
