import { createReversalSchema } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { AppText } from '@components/common';
import { TextField } from '@components/inputs';
import { FormSheet } from '@components/modals';
import { useLocalization } from '@hooks/useLocalization';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { showToast } from '@utils/showToast';

type ReasonSheetProps = {
  action: 'reverseEntry' | 'reverseBatch' | 'rejectPayment';
  /** Names the record, where the screen behind the sheet shows several. */
  subject?: string;
  onSubmit(reason: string, id: string): Promise<unknown>;
  onClose(): void;
};

/** Confirms an action that cannot be undone, and asks for the reason that residents read. */
export function ReasonSheet({
  action,
  subject,
  onSubmit,
  onClose,
}: ReasonSheetProps): ReactElement {
  const { t } = useLocalization();
  const form = useSchemaForm({
    schema: createReversalSchema,
    defaultValues: { reason: '' },
    async onSubmit({ reason }, id) {
      await onSubmit(reason, id);
      showToast(t(`accounting.${action}.success`));
      onClose();
    },
  });

  return (
    <FormSheet
      title={t(`accounting.${action}.title`)}
      form={form}
      submitLabel={t(`accounting.${action}.label`)}
      submitVariant="red"
      onClose={onClose}
    >
      {subject ? <AppText variant="strong">{subject}</AppText> : null}
      <AppText tone="secondary">{t(`accounting.${action}.message`)}</AppText>
      <TextField
        label={t('accounting.reason')}
        hint={t('accounting.reasonHint')}
        {...form.bindField('reason')}
      />
    </FormSheet>
  );
}
