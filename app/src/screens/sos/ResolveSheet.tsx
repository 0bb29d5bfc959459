import { updateSosAlertSchema, type SosAlert } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { TextField } from '@components/inputs';
import { FormSheet } from '@components/modals';
import { useLocalization } from '@hooks/useLocalization';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useRuntime } from '@services/RuntimeContext';
import { showToast } from '@utils/showToast';

type ResolveSheetProps = { alert: SosAlert; onClose(): void };

export function ResolveSheet({ alert, onClose }: ResolveSheetProps): ReactElement {
  const { t } = useLocalization();
  const { sos } = useRuntime();
  const form = useSchemaForm({
    schema: updateSosAlertSchema,
    defaultValues: { status: 'resolved', resolvedNote: '' },
    async onSubmit(values) {
      await sos.updateAlertStatus(alert, values);
      showToast(t('sos.phases.resolved.title'));
      onClose();
    },
  });

  return (
    <FormSheet
      title={t('sos.resolve.title')}
      form={form}
      submitLabel={t('sos.actions.resolve')}
      onClose={onClose}
    >
      <TextField
        label={t('sos.resolve.note')}
        hint={t('sos.resolve.noteHint')}
        kind="multiline"
        isOptional
        autoFocus
        {...form.bindField('resolvedNote')}
      />
    </FormSheet>
  );
}
