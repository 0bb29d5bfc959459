import {
  createPassSchema,
  DAY_MS,
  generatePassCode,
  PASS_TYPES,
  type AccessSchedule,
  type Pass,
} from '@gatefold/contract';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { Card } from '@components/common';
import { ChoiceField, DateTimeField, SwitchField, TextField } from '@components/inputs';
import { AccessScheduleField } from '@components/inputs/AccessScheduleField';
import { OwnUnitField } from '@components/inputs/OwnUnitField';
import { FormLayout, RecordFormLoader } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useMembership } from '@hooks/useMembership';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useRuntime } from '@services/RuntimeContext';
import { useCreatePass, usePass } from '@services/visitors.service';
import { showToast } from '@utils/showToast';
import { addDuration, DEFAULT_DURATION_MS, DurationField } from './DurationField';
import { PASS_TYPE_ICONS } from './passAppearance';

const WEEKLY_PASS_DURATION_MS = 90 * DAY_MS;

const getDurationMs = ({ validFrom, validTo }: Pick<Pass, 'validFrom' | 'validTo'>): number =>
  Date.parse(validTo) - Date.parse(validFrom);

function PassForm({ source }: { source?: Pass }): ReactElement {
  const { t } = useLocalization();
  const { replace } = useAppNavigation();
  const { randomSource } = useRuntime().device;
  const { units } = useMembership();
  const createPass = useCreatePass();
  const [openedAt] = useState(() => new Date().toISOString());
  const form = useSchemaForm({
    schema: createPassSchema,
    defaultValues: {
      visitorName: source?.visitorName ?? '',
      type: source?.type ?? 'guest',
      validFrom: openedAt,
      validTo: addDuration(openedAt, source ? getDurationMs(source) : DEFAULT_DURATION_MS),
      multiUse: source?.multiUse ?? false,
      schedule: source?.schedule ?? null,
      plate: source?.plate ?? '',
      unitId: (units.find(({ unitId }) => unitId === source?.unitId) ?? units[0])?.unitId,
    },
    async onSubmit(values, id) {
      await createPass({
        body: { ...values, id, code: generatePassCode(randomSource.getRandomBytes) },
      });
      showToast(t('visitors.created'));
      replace('PassDetail', { passId: id });
    },
  });
  const { values, setValue, bindField } = form;

  // A weekly schedule has no use on a single entry or on a period shorter than a week.
  function handleScheduleChange(schedule: AccessSchedule | null): void {
    if (schedule && !values.schedule) {
      setValue('multiUse', true);
      if (getDurationMs(values) < 7 * DAY_MS)
        setValue('validTo', addDuration(values.validFrom, WEEKLY_PASS_DURATION_MS));
    }
    setValue('schedule', schedule);
  }

  return (
    <FormLayout title={t('visitors.newPass')} form={form} submitLabel={t('visitors.createPass')}>
      <TextField
        label={t('visitors.visitorName')}
        kind="name"
        icon="account-outline"
        autoFocus={!source}
        {...bindField('visitorName')}
      />
      <ChoiceField
        label={t('visitors.type')}
        options={PASS_TYPES.map(value => ({
          value,
          label: t(`visitors.types.${value}`),
          icon: PASS_TYPE_ICONS[value],
        }))}
        {...bindField('type')}
      />
      <OwnUnitField {...bindField('unitId')} />
      <DateTimeField label={t('visitors.validFrom')} {...bindField('validFrom')} />
      <DurationField
        label={t('visitors.duration')}
        start={values.validFrom}
        end={values.validTo}
        onChange={validTo => setValue('validTo', validTo)}
      />
      <DateTimeField label={t('visitors.validTo')} {...bindField('validTo')} />
      <Card>
        <SwitchField
          label={t('visitors.multiUse')}
          hint={t('visitors.multiUseHint')}
          {...bindField('multiUse')}
        />
        <AccessScheduleField {...bindField('schedule')} onChange={handleScheduleChange} />
      </Card>
      <TextField
        label={t('visitors.plate')}
        kind="code"
        icon="car-outline"
        isOptional
        {...bindField('plate')}
      />
    </FormLayout>
  );
}

/** With `sourcePassId`, the form invites the visitor of that pass again. */
export function PassFormScreen({ route }: ScreenProps<'PassForm'>): ReactElement {
  const { t } = useLocalization();
  return (
    <RecordFormLoader
      title={t('visitors.newPass')}
      id={route.params?.sourcePassId}
      useRecord={usePass}
    >
      {source => <PassForm source={source} />}
    </RecordFormLoader>
  );
}
