import { accessNoteSchema, nameSchema } from '@gatefold/contract';
import type { ReactElement } from 'react';
import * as z from 'zod';
import { TextField } from '@components/inputs';
import { FormSheet } from '@components/modals';
import { useLocalization } from '@hooks/useLocalization';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { DenylistWarning, useDenylistNote } from './DenylistWarning';

const manualEntrySchema = z.object({ visitorName: nameSchema, note: accessNoteSchema });

type ManualEntrySheetProps = {
  title: string;
  /** Without it, the sheet also asks for the visitor's name. */
  visitorName: string | undefined;
  onSubmit(values: z.input<typeof manualEntrySchema>): Promise<unknown>;
  onClose(): void;
};

/** Admits a visitor on the guard's own judgment, with a reason for the log. */
export function ManualEntrySheet({
  title,
  visitorName,
  onSubmit,
  onClose,
}: ManualEntrySheetProps): ReactElement {
  const { t } = useLocalization();
  const form = useSchemaForm({
    schema: manualEntrySchema,
    defaultValues: { visitorName: visitorName ?? '', note: '' },
    onSubmit: values => onSubmit(values).then(onClose),
  });
  const denylistNote = useDenylistNote(form.values);

  return (
    <FormSheet
      title={title}
      form={form}
      submitLabel={t('gate.allowEntry')}
      submitIcon="login"
      onClose={onClose}
    >
      {!visitorName && (
        <TextField
          label={t('visitors.visitorName')}
          kind="name"
          autoFocus
          {...form.bindField('visitorName')}
        />
      )}
      <DenylistWarning note={denylistNote} />
      <TextField
        label={t('gate.reason')}
        hint={t('gate.reasonHint')}
        autoFocus={Boolean(visitorName)}
        {...form.bindField('note')}
      />
    </FormSheet>
  );
}
