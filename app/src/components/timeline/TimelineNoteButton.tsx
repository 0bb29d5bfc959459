import { timelineNoteSchema, type TimelineNote } from '@gatefold/contract';
import type { ReactElement } from 'react';
import type * as z from 'zod';
import { Button, type ButtonProps } from '@components/buttons';
import { TextField } from '@components/inputs';
import { FormSheet } from '@components/modals';
import { PhotoField } from '@components/photos';
import { useDisclosure } from '@hooks/useDisclosure';
import { useLocalization } from '@hooks/useLocalization';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { showToast } from '@utils/showToast';

type TimelineNoteButtonProps = Pick<ButtonProps, 'label' | 'variant' | 'icon' | 'isCompact'> & {
  /** Default: the comment and the photos are optional. */
  schema?: z.ZodType<unknown, TimelineNote>;
  commentLabel?: string;
  photosLabel?: string;
  onSubmit(note: TimelineNote, id: string): Promise<unknown>;
};

function TimelineNoteSheet({
  label,
  variant,
  schema,
  commentLabel,
  photosLabel,
  onSubmit,
  onClose,
}: TimelineNoteButtonProps & { onClose(): void }): ReactElement {
  const { t } = useLocalization();
  const form = useSchemaForm({
    schema: schema ?? timelineNoteSchema,
    defaultValues: { comment: '', photoIds: [] },
    async onSubmit(note, id) {
      await onSubmit(note, id);
      showToast(t('common.saved'));
      onClose();
    },
  });
  return (
    <FormSheet
      title={label}
      form={form}
      submitLabel={label}
      submitVariant={variant === 'redText' ? 'red' : 'gold'}
      onClose={onClose}
    >
      <TextField
        label={commentLabel ?? t('maintenance.timeline.comment')}
        kind="multiline"
        isOptional={!schema}
        {...form.bindField('comment')}
      />
      <PhotoField
        label={photosLabel ?? t('photos.label')}
        isOptional
        {...form.bindField('photoIds')}
      />
    </FormSheet>
  );
}

/** Opens a sheet for the comment and photos of a new timeline entry. */
export function TimelineNoteButton(props: TimelineNoteButtonProps): ReactElement {
  const sheet = useDisclosure();
  return (
    <>
      <Button {...props} onPress={sheet.open} />
      {sheet.isOpen && <TimelineNoteSheet {...props} onClose={sheet.close} />}
    </>
  );
}
