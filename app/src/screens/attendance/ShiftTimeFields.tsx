import type { ReactElement } from 'react';
import { DateTimeField, TextField } from '@components/inputs';
import { useLocalization } from '@hooks/useLocalization';
import type { FieldBinding } from '@hooks/useSchemaForm';

type ShiftTimeFieldsProps = Record<
  'startedAt' | 'endedAt' | 'reason',
  FieldBinding<string | undefined, string>
>;

export function ShiftTimeFields({
  startedAt,
  endedAt,
  reason,
}: ShiftTimeFieldsProps): ReactElement {
  const { t } = useLocalization();
  return (
    <>
      <DateTimeField label={t('attendance.correction.start')} {...startedAt} />
      <DateTimeField label={t('attendance.correction.end')} {...endedAt} />
      <TextField
        label={t('attendance.correction.reason')}
        hint={t('attendance.correction.reasonHint')}
        {...reason}
      />
    </>
  );
}
