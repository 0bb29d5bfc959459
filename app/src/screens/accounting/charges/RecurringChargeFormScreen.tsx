import {
  createRecurringChargeSchema,
  getDueDate,
  getMonthOfDate,
  shiftMonth,
  typedAmountSchema,
  type RecurringCharge,
} from '@gatefold/contract';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { Notice } from '@components/common';
import { ChoiceField, NumberField } from '@components/inputs';
import { RecordFormLoader } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useSchemaForm } from '@hooks/useSchemaForm';
import {
  useCreateRecurringCharge,
  useRecurringCharge,
  useUpdateRecurringCharge,
} from '@services/accounting.service';
import { showToast } from '@utils/showToast';
import { ChargeFields, EMPTY_CHARGE } from './ChargeFields';
import { ChargeFormLayout } from './ChargeFormLayout';

const formSchema = createRecurringChargeSchema.extend({ amount: typedAmountSchema });

function RecurringChargeForm({ storedCharge }: { storedCharge?: RecurringCharge }): ReactElement {
  const { t, getLocalDate, formatDate, formatMonth } = useLocalization();
  const { goBack } = useAppNavigation();
  const createCharge = useCreateRecurringCharge();
  const updateCharge = useUpdateRecurringCharge();
  const today = getLocalDate();
  const nextMonth = shiftMonth(getMonthOfDate(today), 1);
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: storedCharge ?? { ...EMPTY_CHARGE, dayOfMonth: 1, firstMonth: nextMonth },
    async onSubmit(values, id) {
      const body = formSchema.parse(values);
      await (storedCharge
        ? updateCharge({ params: { id: storedCharge.id }, body })
        : createCharge({ body: { ...body, id } }));
      showToast(t('common.saved'));
      goBack();
    },
  });
  const { firstMonth = nextMonth, dayOfMonth } = form.values;
  const nextDate = getDueDate(
    storedCharge ? getMonthOfDate(storedCharge.nextDate) : firstMonth,
    dayOfMonth || 1,
  );

  return (
    <ChargeFormLayout
      title={t(storedCharge ? 'accounting.dues.edit' : 'accounting.dues.create')}
      submitLabel={t('common.save')}
      form={form}
      charge={formSchema.safeParse(form.values).data}
    >
      <ChargeFields form={form} />
      <NumberField
        label={t('accounting.dues.dayOfMonth')}
        hint={t('accounting.dues.dayOfMonthHint')}
        minimum={1}
        maximum={31}
        {...form.bindField('dayOfMonth')}
      />
      {!storedCharge && (
        <ChoiceField
          label={t('accounting.dues.firstMonth')}
          options={[getMonthOfDate(today), nextMonth].map(value => ({
            value,
            label: formatMonth(`${value}-01`),
          }))}
          {...form.bindField('firstMonth')}
        />
      )}
      {storedCharge?.status !== 'paused' && (
        <Notice
          tone={nextDate > today ? 'navy' : 'gold'}
          message={t(nextDate > today ? 'accounting.dues.postsLater' : 'accounting.dues.postsNow', {
            date: formatDate(nextDate),
          })}
        />
      )}
    </ChargeFormLayout>
  );
}

export function RecurringChargeFormScreen(): ReactElement {
  return <RecurringChargeForm />;
}

export function RecurringChargeEditScreen({
  route,
}: ScreenProps<'RecurringChargeEdit'>): ReactElement {
  const { t } = useLocalization();
  return (
    <RecordFormLoader
      title={t('accounting.dues.edit')}
      id={route.params.chargeId}
      useRecord={useRecurringCharge}
    >
      {charge => <RecurringChargeForm storedCharge={charge} />}
    </RecordFormLoader>
  );
}
