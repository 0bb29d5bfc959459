import {
  confirmPaymentReportSchema,
  typedAmountSchema,
  type PaymentReport,
} from '@gatefold/contract';
import type { ReactElement } from 'react';
import { Button } from '@components/buttons';
import { AppText, EqualColumns } from '@components/common';
import { DateField, TextField } from '@components/inputs';
import { FormSheet } from '@components/modals';
import { useDisclosure } from '@hooks/useDisclosure';
import { useLocalization } from '@hooks/useLocalization';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useReviewPaymentReport } from '@services/accounting.service';
import { showToast } from '@utils/showToast';
import { AmountField } from '../AmountField';
import { ReasonSheet } from '../ReasonSheet';

const formSchema = confirmPaymentReportSchema.extend({ amount: typedAmountSchema });

function PaymentConfirmationSheet({
  report,
  onClose,
}: {
  report: PaymentReport;
  onClose(): void;
}): ReactElement {
  const { t } = useLocalization();
  const reviewReport = useReviewPaymentReport();
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: {
      status: 'confirmed',
      amount: report.amount,
      date: report.date,
      description: t('accounting.kinds.payment'),
    },
    async onSubmit(values) {
      await reviewReport({ params: { id: report.id }, body: formSchema.parse(values) });
      showToast(t('accounting.entry.created.payment'));
      onClose();
    },
  });

  return (
    <FormSheet
      title={t('accounting.reports.confirmTitle')}
      form={form}
      submitLabel={t('accounting.reports.confirm')}
      onClose={onClose}
    >
      <AppText tone="secondary">{t('accounting.reports.confirmMessage')}</AppText>
      <AmountField {...form.bindField('amount')} />
      <DateField label={t('accounting.reports.date')} {...form.bindField('date')} />
      <TextField label={t('accounting.description')} {...form.bindField('description')} />
    </FormSheet>
  );
}

export function ReviewButtons({ report }: { report: PaymentReport }): ReactElement {
  const { t } = useLocalization();
  const reviewReport = useReviewPaymentReport();
  const confirmationSheet = useDisclosure();
  const rejectionSheet = useDisclosure();

  return (
    <>
      <EqualColumns>
        <Button
          variant="outline"
          isCompact
          label={t('accounting.rejectPayment.label')}
          onPress={rejectionSheet.open}
        />
        <Button
          isCompact
          label={t('accounting.reports.confirm')}
          onPress={confirmationSheet.open}
        />
      </EqualColumns>
      {confirmationSheet.isOpen && (
        <PaymentConfirmationSheet report={report} onClose={confirmationSheet.close} />
      )}
      {rejectionSheet.isOpen && (
        <ReasonSheet
          action="rejectPayment"
          onSubmit={reason =>
            reviewReport({ params: { id: report.id }, body: { status: 'rejected', reason } })
          }
          onClose={rejectionSheet.close}
        />
      )}
    </>
  );
}
