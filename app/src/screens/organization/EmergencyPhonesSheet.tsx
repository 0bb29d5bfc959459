import { updateOrganizationSchema } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { TextField } from '@components/inputs';
import { FormSheet } from '@components/modals';
import { useLocalization } from '@hooks/useLocalization';
import { useMembership } from '@hooks/useMembership';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useSaveSettings } from './useSaveSettings';

export const EMERGENCY_PHONE_FIELDS = [
  { name: 'onDutyPhone', icon: 'shield-account-outline' },
  { name: 'emergencyNumber', icon: 'ambulance' },
] as const;

export function EmergencyPhonesSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useLocalization();
  const { onDutyPhone, emergencyNumber } = useMembership().organization;
  const form = useSchemaForm({
    schema: updateOrganizationSchema,
    defaultValues: { onDutyPhone, emergencyNumber },
    onSubmit: useSaveSettings(onClose),
  });

  return (
    <FormSheet title={t('organization.emergencyPhones')} form={form} onClose={onClose}>
      {EMERGENCY_PHONE_FIELDS.map(({ name, icon }) => (
        <TextField
          key={name}
          kind="phone"
          icon={icon}
          label={t(`organization.${name}`)}
          hint={t(`organization.${name}Hint`)}
          {...form.bindField(name)}
        />
      ))}
    </FormSheet>
  );
}
