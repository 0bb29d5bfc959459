import {
  ROUND_ALLOWANCE_MINUTES,
  roundScheduleInputSchema,
  type RoundRoute,
  type RoundSchedule,
} from '@gatefold/contract';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { ActionButton, Button } from '@components/buttons';
import { MemberField, NumberField, TimeField, WeekdaysField } from '@components/inputs';
import { FormLayout, LoadedScreen } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useSchemaForm, type FieldBinding } from '@hooks/useSchemaForm';
import {
  useCreateRoundSchedule,
  useDeleteRoundSchedule,
  useRoundRoute,
  useUpdateRoundSchedule,
} from '@services/rounds.service';
import { showToast } from '@utils/showToast';

const DEFAULT_START_TIME = '22:00';
const PROPOSED_INTERVAL_HOURS = 2;

const DEFAULT_SCHEDULE = {
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  startTimes: [DEFAULT_START_TIME],
  allowanceMinutes: ROUND_ALLOWANCE_MINUTES.default,
  guardId: null,
};

function proposeStartTime(previousTime = DEFAULT_START_TIME): string {
  const hour = (Number(previousTime.slice(0, 2)) + PROPOSED_INTERVAL_HOURS) % 24;
  return String(hour).padStart(2, '0') + previousTime.slice(2);
}

function StartTimesField({ value: times, onChange, error }: FieldBinding<string[]>): ReactElement {
  const { t } = useLocalization();
  return (
    <>
      {times.map((time, index) => (
        <TimeField
          key={index}
          label={t('rounds.schedule.startTime', { number: index + 1 })}
          value={time}
          error={index === times.length - 1 ? error : undefined}
          onChange={newTime =>
            onChange(times.map((other, otherIndex) => (otherIndex === index ? newTime : other)))
          }
          onClear={
            times.length > 1
              ? () => onChange(times.filter((_, otherIndex) => otherIndex !== index))
              : undefined
          }
        />
      ))}
      <Button
        variant="outline"
        isCompact
        icon="plus"
        label={t('rounds.schedule.addTime')}
        onPress={() => onChange([...times, proposeStartTime(times[times.length - 1])])}
      />
    </>
  );
}

type ScheduleFormProps = { title: string; route: RoundRoute; schedule: RoundSchedule | undefined };

function ScheduleForm({ title, route, schedule }: ScheduleFormProps): ReactElement {
  const { t } = useLocalization();
  const { goBack } = useAppNavigation();
  const createSchedule = useCreateRoundSchedule();
  const updateSchedule = useUpdateRoundSchedule();
  const deleteSchedule = useDeleteRoundSchedule();
  const form = useSchemaForm({
    schema: roundScheduleInputSchema,
    defaultValues: schedule ?? DEFAULT_SCHEDULE,
    async onSubmit(values, id) {
      if (schedule) await updateSchedule({ params: { id: schedule.id }, body: values });
      else await createSchedule({ body: { ...values, id, routeId: route.id } });
      showToast(t('common.saved'));
      goBack();
    },
  });

  return (
    <FormLayout title={title} subtitle={route.name} form={form}>
      <WeekdaysField label={t('rounds.schedule.days')} {...form.bindField('weekdays')} />
      <StartTimesField {...form.bindField('startTimes')} />
      <NumberField
        label={t('rounds.schedule.allowance')}
        hint={t('rounds.schedule.allowanceHint')}
        minimum={ROUND_ALLOWANCE_MINUTES.minimum}
        maximum={ROUND_ALLOWANCE_MINUTES.maximum}
        step={5}
        {...form.bindField('allowanceMinutes')}
      />
      <MemberField
        label={t('rounds.guard')}
        isOptional
        placeholder={t('rounds.anyGuard')}
        permission="rounds:write"
        onClear={() => form.setValue('guardId', null)}
        {...form.bindField('guardId')}
      />
      {schedule && (
        <ActionButton
          variant="redText"
          label={t('common.delete')}
          confirmation={{
            title: t('rounds.schedule.deleteTitle'),
            message: t('rounds.schedule.deleteMessage'),
          }}
          onPress={() => deleteSchedule({ params: { id: schedule.id } }).then(goBack)}
        />
      )}
    </FormLayout>
  );
}

export function RoundScheduleFormScreen({
  route: { params },
}: ScreenProps<'RoundScheduleForm'>): ReactElement {
  const { t } = useLocalization();
  const query = useRoundRoute({ params: { id: params.routeId } });
  const title = t(params.scheduleId ? 'rounds.schedule.edit' : 'rounds.schedule.add');

  return (
    <LoadedScreen title={title} query={query}>
      {route => (
        <ScheduleForm
          title={title}
          route={route}
          schedule={route.schedules.find(({ id }) => id === params.scheduleId)}
        />
      )}
    </LoadedScreen>
  );
}
