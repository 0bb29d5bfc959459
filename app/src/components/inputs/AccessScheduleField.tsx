import type { AccessSchedule } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { EqualColumns } from '@components/common';
import { useLocalization } from '@hooks/useLocalization';
import type { FieldBinding } from '@hooks/useSchemaForm';
import { WeekdaysField } from './ChoiceField';
import { TimeField } from './DateTimeField';
import { SwitchField } from './SwitchField';

const DEFAULT_SCHEDULE: AccessSchedule = { weekdays: [], startTime: '08:00', endTime: '14:00' };

/** A weekly schedule that can be turned off. Place it in a `Card`. */
export function AccessScheduleField({
  value,
  onChange,
  error,
}: FieldBinding<AccessSchedule | null | undefined, AccessSchedule | null>): ReactElement {
  const { t } = useLocalization();
  return (
    <>
      <SwitchField
        label={t('access.schedule')}
        hint={t('access.scheduleHint')}
        value={Boolean(value)}
        onChange={isEnabled => onChange(isEnabled ? DEFAULT_SCHEDULE : null)}
      />
      {value && (
        <>
          <WeekdaysField
            label={t('access.days')}
            value={value.weekdays}
            error={error}
            onChange={weekdays => onChange({ ...value, weekdays })}
          />
          <EqualColumns>
            <TimeField
              label={t('common.from')}
              value={value.startTime}
              onChange={startTime => onChange({ ...value, startTime })}
            />
            <TimeField
              label={t('common.until')}
              hint={value.endTime <= value.startTime ? t('access.nextDay') : undefined}
              value={value.endTime}
              onChange={endTime => onChange({ ...value, endTime })}
            />
          </EqualColumns>
        </>
      )}
    </>
  );
}
