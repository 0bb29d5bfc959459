import { createPassSchema, generatePassCode, HOUR_MS, PASS_TYPES } from '@gatefold/contract';
import { useState, type ReactElement } from 'react';
import { Card } from '@components/common';
import { ChoiceField, DateTimeField, SwitchField, TextField } from '@components/inputs';
import { FormLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useRuntime } from '@services/RuntimeContext';
import { useCreatePass } from '@services/visitors.service';
import { showToast } from '@utils/showToast';
import { PASS_TYPE_ICONS } from './passAppearance';

export function PassFormScreen(): ReactElement {
  const { t } = useLocalization();
  const { replace } = useAppNavigation();
  const { randomSource } = useRuntime().device;
  const createPass = useCreatePass();
  const [openedAtMs] = useState(Date.now);
  const form = useSchemaForm({
    schema: createPassSchema,
    defaultValues: {
      visitorName: '',
      type: 'guest',
      validFrom: new Date(openedAtMs).toISOString(),
      validTo: new Date(openedAtMs + 2 * HOUR_MS).toISOString(),
      multiUse: false,
    },
    async onSubmit(values, id) {
      await createPass({
        body: { ...values, id, code: generatePassCode(randomSource.getRandomBytes) },
      });
      showToast(t('visitors.created'));
      replace('PassDetail', { passId: id });
    },
  });
  const typeOptions = PASS_TYPES.map(value => ({
    value,
    label: t(`visitors.types.${value}`),
    icon: PASS_TYPE_ICONS[value],
  }));

  return (
    <FormLayout title={t('visitors.newPass')} form={form} submitLabel={t('visitors.createPass')}>
      <TextField
        label={t('visitors.visitorName')}
        kind="name"
        icon="account-outline"
        autoFocus
        {...form.bindField('visitorName')}
      />
      <ChoiceField label={t('visitors.type')} options={typeOptions} {...form.bindField('type')} />
      <DateTimeField label={t('visitors.validFrom')} {...form.bindField('validFrom')} />
      <DateTimeField label={t('visitors.validTo')} {...form.bindField('validTo')} />
      <Card>
        <SwitchField
          label={t('visitors.multiUse')}
          hint={t('visitors.multiUseHint')}
          {...form.bindField('multiUse')}
        />
      </Card>
    </FormLayout>
  );
}
