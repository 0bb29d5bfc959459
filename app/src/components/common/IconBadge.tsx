import { memo, type ReactElement } from 'react';
import type { TextStyle } from 'react-native';
import type { Tone } from '@theme/colors';
import type { IconName } from '@theme/icons';
import { createStyleLookup, getBackgroundStyle } from '@theme/staticStyles';
import { useTheme } from '@theme/useTheme';
import { Icon } from './Icon';

type IconBadgeProps = { icon: IconName; tone?: Tone; size?: number };

const getBadgeStyle = createStyleLookup<number, TextStyle>([36, 42], size => ({
  width: size,
  height: size,
  lineHeight: size,
  textAlign: 'center',
  flexShrink: 0,
  borderRadius: size * 0.28,
}));

export const IconBadge = memo(function IconBadge({
  icon,
  tone = 'navy',
  size = 42,
}: IconBadgeProps): ReactElement {
  const { tint, text } = useTheme().tones[tone];
  return (
    <Icon
      name={icon}
      size={size * 0.54}
      color={text}
      style={[getBadgeStyle(size), getBackgroundStyle(tint)]}
    />
  );
});
