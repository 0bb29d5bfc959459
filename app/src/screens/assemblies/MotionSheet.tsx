import { createMotionSchema, MAJORITY_TYPES, type Motion } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { ActionButton } from '@components/buttons';
import { ChoiceField, TextField } from '@components/inputs';
import { FormSheet } from '@components/modals';
import { useLocalization } from '@hooks/useLocalization';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useCreateMotion, useDeleteMotion, useUpdateMotion } from '@services/assemblies.service';
import { showToast } from '@utils/showToast';

type MotionSheetProps = { assemblyId: string; motion?: Motion; onClose(): void };

export function MotionSheet({ assemblyId, motion, onClose }: MotionSheetProps): ReactElement {
  const { t } = useLocalization();
  const createMotion = useCreateMotion();
  const updateMotion = useUpdateMotion();
  const deleteMotion = useDeleteMotion();
  const form = useSchemaForm({
    schema: createMotionSchema,
    defaultValues: { text: motion?.text ?? '', majorityType: motion?.majorityType ?? 'simple' },
    async onSubmit(body, id) {
      if (motion) await updateMotion({ params: { id: motion.id }, body });
      else await createMotion({ params: { id: assemblyId }, body: { ...body, id } });
      showToast(t('common.saved'));
      onClose();
    },
  });

  return (
    <FormSheet
      title={t(motion ? 'assemblies.motion.edit' : 'assemblies.motion.add')}
      form={form}
      onClose={onClose}
    >
      <TextField
        label={t('assemblies.motion.text')}
        kind="multiline"
        hint={t('assemblies.motion.textHint')}
        autoFocus={!motion}
        {...form.bindField('text')}
      />
      <ChoiceField
        label={t('assemblies.motion.majority')}
        hint={t('assemblies.motion.majorityHint')}
        options={MAJORITY_TYPES.map(value => ({
          value,
          label: t(`assemblies.majorities.${value}`),
        }))}
        {...form.bindField('majorityType')}
      />
      {motion && (
        <ActionButton
          variant="redText"
          label={t('common.delete')}
          confirmation={{ title: t('assemblies.motion.deleteTitle'), message: motion.text }}
          onPress={() => deleteMotion({ params: { id: motion.id } }).then(onClose)}
        />
      )}
    </FormSheet>
  );
}
