import { finishRoundRunSchema, type Checkpoint } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { Notice } from '@components/common';
import { TextField } from '@components/inputs';
import { FormSheet } from '@components/modals';
import { useLocalization } from '@hooks/useLocalization';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useRuntime } from '@services/RuntimeContext';

type EarlyFinishSheetProps = { unvisitedCheckpoints: readonly Checkpoint[]; onClose(): void };

export function EarlyFinishSheet({
  unvisitedCheckpoints,
  onClose,
}: EarlyFinishSheetProps): ReactElement {
  const { t } = useLocalization();
  const { rounds } = useRuntime();
  const form = useSchemaForm({
    schema: finishRoundRunSchema,
    defaultValues: { note: '' },
    onSubmit: ({ note }) => rounds.finishRun(note).then(onClose),
  });
  const names = unvisitedCheckpoints.map(checkpoint => checkpoint.name).join(', ');

  return (
    <FormSheet
      title={t('rounds.walk.finishEarly')}
      form={form}
      submitLabel={t('rounds.walk.finish')}
      submitVariant="red"
      onClose={onClose}
    >
      <Notice tone="gold" message={t('rounds.walk.finishEarlyMessage', { names })} />
      <TextField
        label={t('rounds.walk.finishReason')}
        kind="multiline"
        isOptional
        {...form.bindField('note')}
      />
    </FormSheet>
  );
}
