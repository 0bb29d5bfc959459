import {
  CHECKPOINT_RADIUS_M,
  checkpointInputSchema,
  type CheckpointInput,
} from '@gatefold/contract';
import type { ReactElement } from 'react';
import { Button } from '@components/buttons';
import type { MapPin } from '@components/common';
import { NumberField, SwitchField, TextField } from '@components/inputs';
import { PositionField } from '@components/inputs/PositionField';
import { FormSheet } from '@components/modals';
import { useLocalization } from '@hooks/useLocalization';
import { useSchemaForm } from '@hooks/useSchemaForm';

type CheckpointFormSheetProps = {
  checkpoint: Partial<CheckpointInput>;
  referencePins: readonly MapPin[];
  onSave(checkpoint: CheckpointInput): void;
  /** Absent for a new checkpoint. */
  onRemove?(): void;
  onClose(): void;
};

export function CheckpointFormSheet({
  checkpoint,
  referencePins,
  onSave,
  onRemove,
  onClose,
}: CheckpointFormSheetProps): ReactElement {
  const { t } = useLocalization();
  const form = useSchemaForm({
    schema: checkpointInputSchema,
    defaultValues: checkpoint,
    onSubmit(values) {
      onSave(values);
      onClose();
    },
  });
  const { usesQrLabel, radiusM } = form.values;
  const latitude = form.bindField('lat');
  const longitude = form.bindField('lng');

  return (
    <FormSheet
      title={t(onRemove ? 'rounds.editor.editCheckpoint' : 'rounds.editor.addCheckpoint')}
      form={form}
      submitLabel={t('common.done')}
      onClose={onClose}
    >
      <TextField label={t('rounds.editor.checkpointName')} {...form.bindField('name')} />
      <PositionField
        label={t('rounds.editor.position')}
        value={form.values}
        radiusM={usesQrLabel ? undefined : radiusM}
        referencePins={referencePins}
        error={latitude.error ?? longitude.error}
        onChange={({ lat, lng }) => {
          latitude.onChange(lat);
          longitude.onChange(lng);
        }}
      />
      <SwitchField
        label={t('rounds.editor.useQrLabel')}
        hint={t('rounds.editor.useQrLabelHint')}
        {...form.bindField('usesQrLabel')}
      />
      {!usesQrLabel && (
        <NumberField
          label={t('rounds.editor.radius')}
          minimum={CHECKPOINT_RADIUS_M.minimum}
          maximum={CHECKPOINT_RADIUS_M.maximum}
          step={5}
          {...form.bindField('radiusM')}
        />
      )}
      {onRemove && (
        <Button
          variant="redText"
          label={t('common.remove')}
          onPress={() => {
            onRemove();
            onClose();
          }}
        />
      )}
    </FormSheet>
  );
}
