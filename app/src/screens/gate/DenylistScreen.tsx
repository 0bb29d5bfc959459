import { createDenylistEntrySchema, DENYLIST_KINDS, type DenylistEntry } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { ActionButton } from '@components/buttons';
import { ListCard } from '@components/common';
import { ChoiceField, TextField } from '@components/inputs';
import { ListLayout } from '@components/layouts';
import { FormSheet } from '@components/modals';
import { useDisclosure } from '@hooks/useDisclosure';
import { useLocalization } from '@hooks/useLocalization';
import { usePermission } from '@hooks/useMembership';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useSearch } from '@hooks/useSearch';
import {
  useCreateDenylistEntry,
  useDeleteDenylistEntry,
  useDenylistEntries,
} from '@services/gate.service';
import { showToast } from '@utils/showToast';

const KIND_ICONS = { name: 'account-cancel-outline', plate: 'car-off' } as const;

function DenylistEntrySheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useLocalization();
  const createEntry = useCreateDenylistEntry();
  const form = useSchemaForm({
    schema: createDenylistEntrySchema,
    defaultValues: { kind: 'name', value: '', note: '' },
    async onSubmit(values, id) {
      await createEntry({ body: { ...values, id } });
      showToast(t('common.saved'));
      onClose();
    },
  });
  const isName = form.values.kind === 'name';

  return (
    <FormSheet title={t('gate.denylist.add')} form={form} onClose={onClose}>
      <ChoiceField
        label={t('visitors.type')}
        options={DENYLIST_KINDS.map(value => ({
          value,
          label: t(`gate.denylist.kinds.${value}`),
          icon: KIND_ICONS[value],
        }))}
        {...form.bindField('kind')}
      />
      <TextField
        label={t(isName ? 'gate.denylist.fullName' : 'visitors.plate')}
        hint={t('gate.denylist.matchHint')}
        kind={isName ? 'name' : 'code'}
        {...form.bindField('value')}
      />
      <TextField label={t('gate.denylist.note')} isOptional {...form.bindField('note')} />
    </FormSheet>
  );
}

function RemoveButton({ entry }: { entry: DenylistEntry }): ReactElement {
  const { t } = useLocalization();
  const deleteEntry = useDeleteDenylistEntry();
  return (
    <ActionButton
      variant="redText"
      label={t('common.remove')}
      accessibilityLabel={`${t('common.remove')}: ${entry.value}`}
      successMessage={t('gate.denylist.removed')}
      confirmation={{
        title: t('gate.denylist.removeTitle'),
        message: t('gate.denylist.removeMessage', { value: entry.value }),
      }}
      onPress={() => deleteEntry({ params: { id: entry.id } })}
    />
  );
}

export function DenylistScreen(): ReactElement {
  const { t } = useLocalization();
  const canEdit = usePermission('gate:admin');
  const search = useSearch();
  const entries = useDenylistEntries({ query: { search: search.term } });
  const entrySheet = useDisclosure();
  return (
    <>
      <ListLayout
        title={t('gate.denylist.title')}
        query={entries}
        search={search}
        empty={{ icon: KIND_ICONS.name, message: t('gate.denylist.empty') }}
        createAction={canEdit && { label: t('gate.denylist.add'), onPress: entrySheet.open }}
        renderItem={entry => (
          <ListCard
            icon={KIND_ICONS[entry.kind]}
            tone="red"
            title={entry.value}
            subtitle={entry.note}
            accessory={canEdit && <RemoveButton key={entry.id} entry={entry} />}
          />
        )}
      />
      {entrySheet.isOpen && <DenylistEntrySheet onClose={entrySheet.close} />}
    </>
  );
}
