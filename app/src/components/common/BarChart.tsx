import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@theme/colors';
import { useTheme } from '@theme/useTheme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Column, Row } from './Stack';

const BAR_AREA_HEIGHT = 88;

type BarChartProps = {
  series: readonly { label: string; tone: Tone }[];
  /** Each group has one value for each series. */
  groups: readonly { label: string; values: readonly number[] }[];
  formatValue?: (value: number) => string;
};

export function BarChart({ series, groups, formatValue = String }: BarChartProps): ReactElement {
  const { colors, tones } = useTheme();
  const maximum = Math.max(0, ...groups.flatMap(group => group.values));
  const description = groups
    .map(
      ({ label, values }) =>
        `${label}: ${values.map((value, index) => `${series[index]?.label} ${formatValue(value)}`).join(', ')}`,
    )
    .join('; ');

  return (
    <Card>
      <Row wrap>
        {series.map(({ label, tone }) => (
          <Row key={label} gap={6} style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor: tones[tone].solid }]} />
            <AppText variant="strongCaption">{label}</AppText>
          </Row>
        ))}
      </Row>
      <Column accessible role="img" aria-label={description} gap={0}>
        {series.length > 1 && (
          <AppText
            variant="caption"
            tone="secondary"
            style={[styles.maximum, { borderBottomColor: colors.border }]}
          >
            {formatValue(maximum)}
          </AppText>
        )}
        <Row gap={6} style={styles.bars}>
          {groups.map(({ label, values }, groupIndex) => (
            <Column key={groupIndex} gap={4} fill>
              {series.length === 1 && (
                <AppText variant="strongCaption" align="center" numberOfLines={1}>
                  {formatValue(values[0] ?? 0)}
                </AppText>
              )}
              <Row gap={2} style={styles.bars}>
                {series.map(({ tone }, index) => {
                  const height = Math.max(
                    0,
                    ((values[index] ?? 0) / (maximum || 1)) * BAR_AREA_HEIGHT,
                  );
                  return (
                    <View
                      key={index}
                      style={[
                        styles.bar,
                        {
                          height,
                          backgroundColor: height > 0 ? tones[tone].solid : colors.inputBorder,
                        },
                      ]}
                    />
                  );
                })}
              </Row>
              <AppText
                variant="caption"
                tone="secondary"
                align="center"
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {label}
              </AppText>
            </Column>
          ))}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  legendItem: { flexShrink: 1 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  maximum: { borderBottomWidth: 1 },
  bars: { alignItems: 'flex-end', justifyContent: 'center' },
  bar: { flex: 1, maxWidth: 26, minHeight: 2, borderTopLeftRadius: 5, borderTopRightRadius: 5 },
});
