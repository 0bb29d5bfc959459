import { updateAssemblySchema, type Assembly } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { AppText, Card, SectionHeading } from '@components/common';
import { TextField } from '@components/inputs';
import { FormSheet } from '@components/modals';
import { useDisclosure } from '@hooks/useDisclosure';
import { useLocalization } from '@hooks/useLocalization';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useUpdateAssembly } from '@services/assemblies.service';
import { showToast } from '@utils/showToast';

function NotesSheet({ assembly, onClose }: { assembly: Assembly; onClose(): void }): ReactElement {
  const { t } = useLocalization();
  const updateAssembly = useUpdateAssembly();
  const form = useSchemaForm({
    schema: updateAssemblySchema,
    defaultValues: { notes: assembly.notes },
    async onSubmit(body) {
      await updateAssembly({ params: { id: assembly.id }, body });
      showToast(t('common.saved'));
      onClose();
    },
  });
  return (
    <FormSheet title={t('assemblies.editNotes')} form={form} onClose={onClose}>
      <TextField
        label={t('assemblies.notes')}
        kind="multiline"
        autoFocus
        {...form.bindField('notes')}
      />
    </FormSheet>
  );
}

export function NotesSection({
  assembly,
  canEdit,
}: {
  assembly: Assembly;
  canEdit: boolean;
}): ReactElement | null {
  const { t } = useLocalization();
  const sheet = useDisclosure();
  const isEditable = canEdit && assembly.status === 'open';
  if (!isEditable && !assembly.notes) return null;
  return (
    <>
      <SectionHeading
        title={t('assemblies.notes')}
        action={isEditable ? { label: t('assemblies.editNotes'), onPress: sheet.open } : undefined}
      />
      <Card>
        <AppText selectable tone={assembly.notes ? 'navy' : 'secondary'}>
          {assembly.notes ?? t('assemblies.notesHint')}
        </AppText>
      </Card>
      {sheet.isOpen && <NotesSheet assembly={assembly} onClose={sheet.close} />}
    </>
  );
}
