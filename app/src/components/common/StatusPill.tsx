import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@theme/colors';
import { radii } from '@theme/layout';
import { getBackgroundStyle } from '@theme/staticStyles';
import { useTheme } from '@theme/useTheme';
import { AppText } from './AppText';

export type Status = { label: string; tone: Tone };

export function StatusPill({ label, tone }: Status): ReactElement {
  const { tint } = useTheme().tones[tone];
  return (
    <View style={[styles.pill, getBackgroundStyle(tint)]}>
      <AppText variant="fieldLabel" tone={tone} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 9, paddingVertical: 3, borderRadius: radii.pill },
});
