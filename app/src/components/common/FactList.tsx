import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '@hooks/useFontScale';
import { spacing } from '@theme/layout';
import { AppText } from './AppText';
import { Card } from './Card';

/** A fact without a value is left out. */
type Fact = { label: string; value: string | false | null | undefined };

export function FactList({ facts }: { facts: readonly Fact[] }): ReactElement {
  const isStacked = useHasLargeText();
  return (
    <Card>
      {facts
        .filter(fact => fact.value)
        .map(({ label, value }, index) => (
          <View key={index} style={!isStacked && styles.row}>
            <AppText variant="caption" tone="secondary" style={!isStacked && styles.label}>
              {label}
            </AppText>
            <AppText variant="strong" selectable style={!isStacked && styles.value}>
              {value}
            </AppText>
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.gap },
  label: { maxWidth: '50%' },
  value: { flex: 1, textAlign: 'right' },
});
