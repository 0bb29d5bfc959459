import { reassignSosAlertSchema } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { MemberField } from '@components/inputs';
import { FormSheet } from '@components/modals';
import { useLocalization } from '@hooks/useLocalization';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useReassignSosAlert } from '@services/sos.service';
import { showToast } from '@utils/showToast';

type ReassignSheetProps = { alertId: string; onClose(): void };

export function ReassignSheet({ alertId, onClose }: ReassignSheetProps): ReactElement {
  const { t } = useLocalization();
  const reassignAlert = useReassignSosAlert();
  const form = useSchemaForm({
    schema: reassignSosAlertSchema,
    defaultValues: {},
    async onSubmit(body) {
      await reassignAlert({ params: { id: alertId }, body });
      showToast(t('common.saved'));
      onClose();
    },
  });

  return (
    <FormSheet title={t('sos.actions.reassign')} form={form} onClose={onClose}>
      <MemberField
        label={t('sos.detail.responder')}
        permission="sos:write"
        {...form.bindField('responderId')}
      />
    </FormSheet>
  );
}
