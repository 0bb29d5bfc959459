import { createPaymentReportSchema, typedAmountSchema } from '@gatefold/contract';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { DateField, TextField } from '@components/inputs';
import { OwnUnitField } from '@components/inputs/OwnUnitField';
import { FormLayout } from '@components/layouts';
import { PhotoField } from '@components/photos';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useMembership } from '@hooks/useMembership';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useCreatePaymentReport } from '@services/accounting.service';
import { showToast } from '@utils/showToast';
import { AmountField } from '../AmountField';

const formSchema = createPaymentReportSchema.extend({ amount: typedAmountSchema });

export function PaymentReportFormScreen({ route }: ScreenProps<'PaymentReportForm'>): ReactElement {
  const { t, getLocalDate } = useLocalization();
  const { goBack } = useAppNavigation();
  const { units } = useMembership();
  const createReport = useCreatePaymentReport();
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: {
      unitId: route.params?.unitId ?? units[0]?.unitId,
      amount: '',
      date: getLocalDate(),
      reference: '',
      photoIds: [],
    },
    async onSubmit(values, id) {
      await createReport({ body: { ...formSchema.parse(values), id } });
      showToast(t('accounting.reports.created'));
      goBack();
    },
  });

  return (
    <FormLayout
      title={t('accounting.reports.create')}
      form={form}
      submitLabel={t('accounting.reports.send')}
      submitIcon="send-outline"
    >
      <OwnUnitField {...form.bindField('unitId')} />
      <AmountField payingUnitId={form.values.unitId} {...form.bindField('amount')} />
      <DateField label={t('accounting.reports.date')} {...form.bindField('date')} />
      <PhotoField
        label={t('accounting.reports.receipt')}
        isOptional
        {...form.bindField('photoIds')}
      />
      <TextField
        label={t('accounting.reference')}
        hint={t('accounting.referenceHint')}
        isOptional
        {...form.bindField('reference')}
      />
    </FormLayout>
  );
}
