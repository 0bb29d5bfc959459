import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@theme/colors';
import type { IconName } from '@theme/icons';
import { radii } from '@theme/layout';
import { useTheme } from '@theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Stack';

export type StatusHistoryStep = {
  key: string;
  title: string;
  subtitle?: string | null;
  /** Default: a check mark on gold. */
  icon?: IconName;
  tone?: Tone;
  isUpcoming?: boolean;
  /** A comment or photos under the step. */
  content?: ReactNode;
};

/** A vertical timeline. Place it in a `Card`. */
export function StatusHistoryList({
  steps,
}: {
  steps: readonly StatusHistoryStep[];
}): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <View role="list">
      {steps.map(
        ({ key, title, subtitle, icon = 'check', tone = 'gold', isUpcoming, content }, index) => {
          const isLast = index === steps.length - 1;
          return (
            <Row key={key} role="listitem" style={styles.step}>
              <View style={styles.track}>
                <View
                  style={[
                    styles.marker,
                    isUpcoming
                      ? { borderWidth: 1.5, borderColor: colors.inputBorder }
                      : { backgroundColor: tones[tone].solid },
                  ]}
                >
                  {isUpcoming ? (
                    <Icon name="circle-small" size={18} />
                  ) : (
                    <Icon name={icon} size={17} color={tones[tone].onSolid} />
                  )}
                </View>
                {!isLast && (
                  <View style={[styles.connector, { backgroundColor: colors.inputBorder }]} />
                )}
              </View>
              <Column gap={2} fill style={[styles.text, !isLast && styles.spacedText]}>
                <AppText variant="rowTitle" tone={isUpcoming ? 'secondary' : 'navy'}>
                  {title}
                </AppText>
                {subtitle ? (
                  <AppText variant="caption" tone="secondary">
                    {subtitle}
                  </AppText>
                ) : null}
                {content}
              </Column>
            </Row>
          );
        },
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'stretch' },
  track: { alignItems: 'center' },
  marker: {
    width: 30,
    height: 30,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  connector: { flex: 1, width: 1.5, minHeight: 10, marginVertical: 3 },
  text: { paddingTop: 2 },
  spacedText: { paddingBottom: 14 },
});
