import { updatePassSchema, type Pass } from '@gatefold/contract';
import { useState, type ReactElement } from 'react';
import { DateTimeField } from '@components/inputs';
import { FormSheet } from '@components/modals';
import { useLocalization } from '@hooks/useLocalization';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useUpdatePass } from '@services/visitors.service';
import { showToast } from '@utils/showToast';
import { addDuration, DEFAULT_DURATION_MS, DurationField } from './DurationField';

const extensionSchema = updatePassSchema.required({ validTo: true });

export function ExtendPassSheet({ pass, onClose }: { pass: Pass; onClose(): void }): ReactElement {
  const { t } = useLocalization();
  const updatePass = useUpdatePass();
  const [start] = useState(() =>
    new Date(Math.max(Date.now(), Date.parse(pass.validTo))).toISOString(),
  );
  const form = useSchemaForm({
    schema: extensionSchema,
    defaultValues: { validTo: addDuration(start, DEFAULT_DURATION_MS) },
    async onSubmit(body) {
      await updatePass({ params: { id: pass.id }, body });
      showToast(t('visitors.extended'));
      onClose();
    },
  });
  const validTo = form.bindField('validTo');

  return (
    <FormSheet title={t('visitors.extend')} form={form} onClose={onClose}>
      <DurationField
        label={t('visitors.extendBy')}
        start={start}
        end={validTo.value}
        onChange={validTo.onChange}
      />
      <DateTimeField label={t('visitors.validTo')} {...validTo} />
    </FormSheet>
  );
}
