import {
  formatAmount,
  parseCents,
  type ChargeBatch,
  type LedgerEntry,
  type PaymentReport,
  type RecurringCharge,
} from '@gatefold/contract';
import type { Status } from '@components/common';
import type { Translate } from '@i18n/types';
import type { Tone } from '@theme/colors';
import type { IconName } from '@theme/icons';

const BALANCE_TONES = { debt: 'red', settled: 'navy', credit: 'green' } as const;
const REPORT_TONES = { pending: 'gold', confirmed: 'green', rejected: 'red' } as const;
const RECURRING_CHARGE_TONES = { active: 'green', paused: 'navy', blocked: 'red' } as const;

export const ENTRY_APPEARANCES = {
  charge: { icon: 'receipt-text-outline', tone: 'gold' },
  payment: { icon: 'cash-check', tone: 'green' },
  reversal: { icon: 'undo-variant', tone: 'navy' },
} as const;

function classifyBalance(balance: string): keyof typeof BALANCE_TONES {
  const cents = parseCents(balance);
  if (cents === 0n) return 'settled';
  return cents < 0n ? 'debt' : 'credit';
}

export function getBalanceTone(balance: string): Tone {
  return BALANCE_TONES[classifyBalance(balance)];
}

/** The amount that settles a negative `balance`. */
export function getAmountOwed(balance: string | undefined): string | undefined {
  return balance?.startsWith('-') ? balance.slice(1) : undefined;
}

/** "You owe 60.00" for the member's own unit, "Owes 60.00" for another. */
export function describeBalance(
  balance: string,
  perspective: 'own' | 'other',
  t: Translate,
): string {
  return t(`accounting.balances.${perspective}.${classifyBalance(balance)}`, {
    amount: formatAmount(getAmountOwed(balance) ?? balance),
  });
}

export function describeEntry(
  entry: LedgerEntry,
  t: Translate,
): { label: string; signedAmount: string; icon: IconName; tone: Tone } {
  const kind = entry.reversalOfId ? 'reversal' : entry.kind;
  return {
    ...ENTRY_APPEARANCES[kind],
    label: t(`accounting.kinds.${kind}`),
    signedAmount: `${entry.kind === 'charge' ? '−' : '+'}${formatAmount(entry.amount)}`,
  };
}

export function describeAllocation(
  { method, amount }: Pick<ChargeBatch, 'method' | 'amount'>,
  t: Translate,
): string {
  return t(`accounting.charges.allocations.${method}`, { amount: formatAmount(amount) });
}

export function describeChargedUnits(
  unitIds: readonly string[] | null | undefined,
  t: Translate,
): string {
  return unitIds ? t('accounting.unitCount', { count: unitIds.length }) : t('accounting.allUnits');
}

export function describeReversedStatus(t: Translate): Status {
  return { label: t('accounting.reversed'), tone: 'red' };
}

export function describeReportStatus({ status }: PaymentReport, t: Translate): Status {
  return { label: t(`accounting.reports.statuses.${status}`), tone: REPORT_TONES[status] };
}

export function describeRecurringChargeStatus({ status }: RecurringCharge, t: Translate): Status {
  return { label: t(`accounting.dues.statuses.${status}`), tone: RECURRING_CHARGE_TONES[status] };
}
