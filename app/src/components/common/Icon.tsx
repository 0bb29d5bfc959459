import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { memo, type ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import type { IconName } from '@theme/icons';
import { getTextColorStyle } from '@theme/staticStyles';
import { useTheme } from '@theme/useTheme';

type IconProps = { name: IconName; size?: number; color?: string; style?: StyleProp<TextStyle> };

export const Icon = memo(function Icon({ name, size = 22, color, style }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      style={[getTextColorStyle(color ?? colors.secondaryText), style]}
    />
  );
});
