import { formatAmount } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { AppText, Notice } from '@components/common';
import { TextField } from '@components/inputs';
import { useLocalization } from '@hooks/useLocalization';
import { useMembership } from '@hooks/useMembership';
import type { FieldBinding } from '@hooks/useSchemaForm';
import { useUnitLedger } from '@services/accounting.service';
import { getAmountOwed } from './accountingAppearance';

type AmountFieldProps = FieldBinding<string> & {
  label?: string;
  /** Offers the amount that this unit owes. */
  payingUnitId?: string;
};

/** Holds the text as typed. The form converts it with `typedAmountSchema`. */
export function AmountField({
  label,
  payingUnitId = '',
  ...binding
}: AmountFieldProps): ReactElement {
  const { t } = useLocalization();
  const { currency } = useMembership().organization;
  const ledger = useUnitLedger(
    { params: { id: payingUnitId }, query: { limit: 1 } },
    { enabled: payingUnitId !== '' },
  );
  const amountOwed = getAmountOwed(ledger.firstPage?.balance);

  return (
    <>
      <TextField
        {...binding}
        label={label ?? t('accounting.amount')}
        kind="decimal"
        icon="cash"
        placeholder="0.00"
        trailing={
          <AppText variant="strongCaption" tone="secondary">
            {currency}
          </AppText>
        }
      />
      {amountOwed ? (
        <Notice
          icon="wallet-outline"
          message={t('accounting.amountDue', { amount: formatAmount(amountOwed) })}
          action={{ label: t('accounting.useAmount'), onPress: () => binding.onChange(amountOwed) }}
        />
      ) : null}
    </>
  );
}
