import { memo, useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';
import { brandColors, gradients, type Tone } from '@theme/colors';
import { radii, spacing } from '@theme/layout';
import { getBackgroundStyle } from '@theme/staticStyles';

const Gradient = memo(function Gradient({ tone }: { tone: Tone }): ReactElement {
  const id = useId().replace(/\W/g, '');
  const [startColor, middleColor, endColor] = gradients[tone];
  return (
    <View aria-hidden style={styles.background}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={`${id}base`} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="0.55" stopColor={middleColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
          <RadialGradient id={`${id}highlight`} cx="94%" cy="0%" r="45%">
            <Stop offset="0" stopColor={brandColors.gold} stopOpacity={0.28} />
            <Stop offset="1" stopColor={brandColors.gold} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${id}base)`} />
        {tone === 'navy' && <Rect width={100} height={100} fill={`url(#${id}highlight)`} />}
      </Svg>
    </View>
  );
});

type GradientPanelProps = { tone?: Tone; children?: ReactNode; style?: StyleProp<ViewStyle> };

export function GradientPanel({
  tone = 'navy',
  children,
  style,
}: GradientPanelProps): ReactElement {
  return (
    <View style={[styles.panel, getBackgroundStyle(gradients[tone][0]), style]}>
      <Gradient tone={tone} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 18, gap: spacing.gap, borderRadius: radii.elevatedCard, overflow: 'hidden' },
  background: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
