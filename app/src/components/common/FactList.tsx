import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';
import { Row } from './Stack';

/** A fact without a value is left out. */
type Fact = { label: string; value: string | false | null | undefined };

export function FactList({ facts }: { facts: readonly Fact[] }): ReactElement {
  return (
    <Card>
      {facts
        .filter(fact => fact.value)
        .map(({ label, value }, index) => (
          <Row key={index} style={styles.fact}>
            <AppText variant="caption" tone="secondary" style={styles.label}>
              {label}
            </AppText>
            <AppText variant="strong" align="right" selectable style={styles.value}>
              {value}
            </AppText>
          </Row>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  fact: { alignItems: 'baseline' },
  label: { maxWidth: '50%' },
  value: { flex: 1 },
});
