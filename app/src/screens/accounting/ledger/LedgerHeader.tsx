import { formatAmount, type UnitLedger } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { SectionHeading } from '@components/common';
import { useLocalization } from '@hooks/useLocalization';
import { useMembership } from '@hooks/useMembership';
import { usePaymentReports } from '@services/accounting.service';
import { describeBalance, getAmountOwed } from '../accountingAppearance';
import { AmountPanel } from '../AmountPanel';
import { ReminderButton } from '../ReminderButton';
import { PaymentReportCard } from '../reports/PaymentReportCard';

const PENDING_REPORT_LIMIT = 5;

export function LedgerHeader({
  unitId,
  ledger,
}: {
  unitId: string;
  ledger: UnitLedger;
}): ReactElement {
  const { t } = useLocalization();
  const isOwnUnit = useMembership().units.some(unit => unit.unitId === unitId);
  const { data: pendingReports = [] } = usePaymentReports({
    query: { unitId, status: 'pending', limit: PENDING_REPORT_LIMIT },
  });

  return (
    <>
      <AmountPanel
        label={t('accounting.ledger.unitBalance', { unit: ledger.unitLabel })}
        formattedAmount={formatAmount(ledger.balance)}
        caption={describeBalance(ledger.balance, isOwnUnit ? 'own' : 'other', t)}
      />
      {!isOwnUnit && getAmountOwed(ledger.balance) ? <ReminderButton unitId={unitId} /> : null}
      {pendingReports.length > 0 && <SectionHeading title={t('accounting.reports.title')} />}
      {pendingReports.map(report => (
        <PaymentReportCard key={report.id} report={report} />
      ))}
      <SectionHeading title={t('accounting.ledger.entries')} />
    </>
  );
}
