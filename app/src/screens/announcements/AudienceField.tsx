import { isPermissionGranted } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { QueryStateView } from '@components/common';
import { ChoiceField, MultipleChoiceField } from '@components/inputs';
import { useLocalization } from '@hooks/useLocalization';
import type { FieldBinding } from '@hooks/useSchemaForm';
import { useRoles } from '@services/organization.service';

/** The value is null for everyone, or the ids of the chosen roles. */
export function AudienceField(field: FieldBinding<string[] | null | undefined>): ReactElement {
  const { t, formatRoleName } = useLocalization();
  const roles = useRoles({ query: { limit: 200 } });
  return (
    <>
      <ChoiceField
        label={t('announcements.audience')}
        options={[
          { value: true, label: t('announcements.everyone') },
          { value: false, label: t('announcements.chosenRoles') },
        ]}
        value={!field.value}
        onChange={isForEveryone => field.onChange(isForEveryone ? null : (field.value ?? []))}
      />
      {field.value && (
        <QueryStateView query={roles}>
          {items => (
            <MultipleChoiceField
              {...field}
              label={t('announcements.roles')}
              options={items
                .filter(role => isPermissionGranted(role.permissions, 'announcements:read'))
                .map(role => ({ value: role.id, label: formatRoleName(role) }))}
            />
          )}
        </QueryStateView>
      )}
    </>
  );
}
