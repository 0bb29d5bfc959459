import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { Tone } from '@theme/colors';
import type { IconName } from '@theme/icons';
import { createStyleLookup, getBackgroundStyle } from '@theme/staticStyles';
import { useTheme } from '@theme/useTheme';
import { Icon } from './Icon';

type IconBadgeProps = { icon: IconName; tone?: Tone; size?: number };

const getSizeStyle = createStyleLookup<number, ViewStyle>([36, 42], size => ({
  width: size,
  height: size,
  borderRadius: size * 0.28,
}));

export const IconBadge = memo(function IconBadge({
  icon,
  tone = 'navy',
  size = 42,
}: IconBadgeProps): ReactElement {
  const { tint, text } = useTheme().tones[tone];
  return (
    <View style={[styles.badge, getSizeStyle(size), getBackgroundStyle(tint)]}>
      <Icon name={icon} size={size * 0.54} color={text} />
    </View>
  );
});

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });
