import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@theme/colors';
import { radii } from '@theme/layout';
import { useTheme } from '@theme/useTheme';

/** `fraction` and the `threshold` mark are from 0 to 1. */
type ProgressBarProps = {
  fraction: number;
  accessibilityLabel: string;
  tone?: Tone;
  threshold?: number;
  /** A theme color for a bar on a solid or gradient background. */
  trackColor?: string;
};

export function ProgressBar({
  fraction,
  accessibilityLabel,
  tone = 'gold',
  threshold,
  trackColor,
}: ProgressBarProps): ReactElement {
  const { colors, tones } = useTheme();
  const percent = Math.min(100, Math.max(0, fraction * 100 || 0));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.bar, { backgroundColor: trackColor ?? tones.navy.tint }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: tones[tone].solid }]} />
      {threshold !== undefined && (
        <View
          style={[styles.threshold, { left: `${threshold * 100}%`, backgroundColor: colors.text }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, borderRadius: radii.pill },
  threshold: { position: 'absolute', top: -3, bottom: -3, width: 2, marginLeft: -1 },
});
