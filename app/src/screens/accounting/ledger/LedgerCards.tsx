import { formatAmount, type UnitLedger } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Column, IconBadge, ListCard, Row } from '@components/common';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useHasLargeText } from '@hooks/useFontScale';
import { useLocalization } from '@hooks/useLocalization';
import { spacing } from '@theme/layout';
import { joinDetails } from '@utils/text';
import { describeEntry } from '../accountingAppearance';

export function LedgerEntryCard({ entry }: { entry: UnitLedger['items'][number] }): ReactElement {
  const { t, formatDate } = useLocalization();
  const { navigate } = useAppNavigation();
  const { label, signedAmount, icon, tone } = describeEntry(entry, t);
  const isReversed = entry.reversedById !== null;
  const isStacked = useHasLargeText();
  const lineStyle = !isStacked && styles.line;
  const amountStyle = !isStacked && styles.amount;

  return (
    <Card onPress={() => navigate('LedgerEntryDetail', { entryId: entry.id })}>
      <Row>
        <IconBadge icon={icon} tone={tone} />
        <Column gap={1} fill>
          <View style={lineStyle}>
            <AppText variant="rowTitle" numberOfLines={3}>
              {entry.description}
            </AppText>
            <AppText
              variant="rowTitle"
              tone={tone === 'green' ? tone : 'navy'}
              style={[amountStyle, isReversed && styles.reversed]}
            >
              {signedAmount}
            </AppText>
          </View>
          <View style={lineStyle}>
            <AppText variant="caption" tone="secondary">
              {joinDetails(
                formatDate(entry.date),
                isReversed && t('accounting.reversed'),
                entry.reversalOfId && label,
              )}
            </AppText>
            <AppText variant="caption" tone="secondary" style={amountStyle}>
              {t('accounting.ledger.runningBalance', {
                amount: formatAmount(entry.runningBalance),
              })}
            </AppText>
          </View>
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
      accessory={<AppText variant="rowTitle">{formatAmount(balance)}</AppText>}
    />
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    gap: spacing.gap,
    justifyContent: 'space-between',
    alignItems: 'flex-start',
  },
  amount: { flexShrink: 0, maxWidth: '60%', textAlign: 'right' },
  reversed: { textDecorationLine: 'line-through' },
});
