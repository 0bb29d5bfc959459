import { formatAmount, type UnitLedger } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, Column, IconBadge, ListCard, Row } from '@components/common';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { joinDetails } from '@utils/text';
import { describeEntry } from '../accountingAppearance';

export function LedgerEntryCard({ entry }: { entry: UnitLedger['items'][number] }): ReactElement {
  const { t, formatDate } = useLocalization();
  const { navigate } = useAppNavigation();
  const { label, signedAmount, icon, tone } = describeEntry(entry, t);
  const isReversed = entry.reversedById !== null;

  return (
    <Card onPress={() => navigate('LedgerEntryDetail', { entryId: entry.id })}>
      <Row>
        <IconBadge icon={icon} tone={tone} />
        <Column gap={1} fill>
          <Row style={styles.line}>
            <AppText variant="rowTitle" numberOfLines={3}>
              {entry.description}
            </AppText>
            <AppText
              variant="rowTitle"
              tone={tone === 'green' ? tone : 'navy'}
              style={[styles.amount, isReversed && styles.reversed]}
            >
              {signedAmount}
            </AppText>
          </Row>
          <Row style={styles.line}>
            <AppText variant="caption" tone="secondary">
              {joinDetails(
                formatDate(entry.date),
                isReversed && t('accounting.reversed'),
                entry.reversalOfId && label,
              )}
            </AppText>
            <AppText variant="caption" tone="secondary" align="right" style={styles.amount}>
              {t('accounting.ledger.runningBalance', {
                amount: formatAmount(entry.runningBalance),
              })}
            </AppText>
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

export function OpeningBalanceCard({
  balance,
  date,
}: {
  balance: string;
  date: string;
}): ReactElement {
  const { t, formatDate } = useLocalization();
  return (
    <ListCard
      icon="flag-outline"
      title={t('accounting.ledger.openingBalance')}
      subtitle={t('accounting.ledger.openingBalanceHint', { date: formatDate(date) })}
      trailing={<AppText variant="rowTitle">{formatAmount(balance)}</AppText>}
    />
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'space-between', alignItems: 'flex-start' },
  amount: { flexShrink: 0, maxWidth: '60%' },
  reversed: { textDecorationLine: 'line-through' },
});
