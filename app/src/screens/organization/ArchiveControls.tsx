import type { ReactElement } from 'react';
import { ActionButton } from '@components/buttons';
import { FilterOptionGroup } from '@components/inputs';
import { useLocalization } from '@hooks/useLocalization';
import type { FieldBinding } from '@hooks/useSchemaForm';

/** `value` is true for the archived records. */
export function ArchiveFilter({ value, onChange }: FieldBinding<boolean>): ReactElement {
  const { t } = useLocalization();
  const options = [
    { value: false, label: t('organization.archive.inUse') },
    { value: true, label: t('organization.archive.filter') },
  ];
  return <FilterOptionGroup options={options} value={value} onChange={onChange} />;
}

type ArchiveButtonProps = {
  name: string;
  isArchived: boolean;
  confirmationMessage: string;
  onChange(isArchived: boolean): Promise<unknown>;
};

export function ArchiveButton({
  name,
  isArchived,
  confirmationMessage,
  onChange,
}: ArchiveButtonProps): ReactElement {
  const { t } = useLocalization();
  return (
    <ActionButton
      variant="outline"
      isCompact
      icon={isArchived ? 'archive-arrow-up-outline' : 'archive-outline'}
      label={t(isArchived ? 'organization.archive.restore' : 'organization.archive.action')}
      successMessage={t('common.saved')}
      confirmation={
        isArchived
          ? undefined
          : { title: t('organization.archive.title', { name }), message: confirmationMessage }
      }
      onPress={() => onChange(!isArchived)}
    />
  );
}
