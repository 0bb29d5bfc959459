import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Tone } from '@theme/colors';
import { radii, shadows, spacing } from '@theme/layout';
import { getBackgroundStyle, getBorderColorStyle } from '@theme/staticStyles';
import { useTheme } from '@theme/useTheme';
import { Touchable } from '../buttons/Touchable';

type CardProps = {
  children: ReactNode;
  /** A card that can be pressed must not contain another control. */
  onPress?: () => void;
  isElevated?: boolean;
  /** Colors the left edge. */
  edgeTone?: Tone;
  style?: StyleProp<ViewStyle>;
};

export function Card({ children, onPress, isElevated, edgeTone, style }: CardProps): ReactElement {
  const { colors, tones } = useTheme();
  const cardStyle = [
    styles.card,
    getBackgroundStyle(colors.surface),
    isElevated && styles.elevated,
    edgeTone && [styles.edge, getBorderColorStyle(tones[edgeTone].solid)],
    style,
  ];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, gap: spacing.gap, borderRadius: radii.card, boxShadow: shadows.card },
  edge: { borderLeftWidth: 3 },
  elevated: { padding: 16, borderRadius: radii.elevatedCard, boxShadow: shadows.elevated },
});
