import type { ReactElement } from 'react';
import { useLocalization } from '@hooks/useLocalization';
import { useMembership } from '@hooks/useMembership';
import type { FieldBinding } from '@hooks/useSchemaForm';
import { ChoiceField } from './ChoiceField';

/** One of the member's own units. With fewer than two, it appears only to show an error. */
export function OwnUnitField(binding: FieldBinding<unknown, string>): ReactElement | null {
  const { t } = useLocalization();
  const { units } = useMembership();
  if (units.length < 2 && !binding.error) return null;

  return (
    <ChoiceField
      label={t('common.unit')}
      options={units.map(({ unitId, label }) => ({ value: unitId, label }))}
      {...binding}
    />
  );
}
