import { formatAmount, type PaymentReport, type UnitLedger } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { SectionHeading } from '@components/common';
import { useLocalization } from '@hooks/useLocalization';
import { useMembership } from '@hooks/useMembership';
import { describeBalance, getAmountOwed } from '../accountingAppearance';
import { AmountPanel } from '../AmountPanel';
import { ReminderButton } from '../ReminderButton';
import { PaymentReportCard } from '../reports/PaymentReportCard';

export function LedgerHeader({
  unitId,
  ledger,
  pendingReports,
}: {
  unitId: string;
  ledger: UnitLedger;
  pendingReports: readonly PaymentReport[];
}): ReactElement {
  const { t } = useLocalization();
  const isOwnUnit = useMembership().units.some(unit => unit.unitId === unitId);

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
