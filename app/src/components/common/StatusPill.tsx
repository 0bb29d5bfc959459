import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@theme/colors';
import { radii } from '@theme/layout';
import { getBackgroundStyle } from '@theme/staticStyles';
import { useTheme } from '@theme/useTheme';
import { AppText } from './AppText';

export type Status = { label: string; tone: Tone };

export function StatusPill({ label, tone }: Status): ReactElement {
  const { tint } = useTheme().tones[tone];
  return (
    <AppText
      variant="fieldLabel"
      tone={tone}
      maxFontSizeMultiplier={1.3}
      style={[styles.pill, getBackgroundStyle(tint)]}
    >
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  pill: { flexShrink: 0, paddingHorizontal: 9, paddingVertical: 3, borderRadius: radii.pill },
});
