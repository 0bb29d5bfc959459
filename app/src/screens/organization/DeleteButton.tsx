import { useState, type ReactElement } from 'react';
import { ActionButton } from '@components/buttons';
import { ConfirmationSheet } from '@components/modals';
import { useLocalization } from '@hooks/useLocalization';
import { RequestError } from '@services/api.errors';
import { showToast } from '@utils/showToast';

type DeleteButtonProps = {
  name: string;
  onDelete(): Promise<unknown>;
  /** Offered when the server refuses with 409 because the record is in use. */
  nextStep: { label: string; onPress(): unknown };
};

export function DeleteButton({ name, onDelete, nextStep }: DeleteButtonProps): ReactElement {
  const { t, describeError } = useLocalization();
  const [conflict, setConflict] = useState<RequestError>();

  async function deleteRecord(): Promise<void> {
    try {
      await onDelete();
      showToast(t('organization.deletion.done', { name }));
    } catch (error) {
      if (!(error instanceof RequestError) || error.problem.status !== 409) throw error;
      setConflict(error);
    }
  }

  return (
    <>
      <ActionButton
        variant="redText"
        label={t('common.delete')}
        confirmation={{
          title: t('organization.deletion.title', { name }),
          message: t('organization.deletion.message'),
        }}
        onPress={deleteRecord}
      />
      {conflict && (
        <ConfirmationSheet
          title={t('organization.deletion.inUse', { name })}
          message={describeError(conflict)}
          confirmLabel={nextStep.label}
          isDestructive={false}
          onConfirm={nextStep.onPress}
          onClose={() => setConflict(undefined)}
        />
      )}
    </>
  );
}
