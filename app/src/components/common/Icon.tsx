import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import type { IconName } from '@theme/icons';
import { useTheme } from '@theme/useTheme';

type IconProps = { name: IconName; size?: number; color?: string };

export function Icon({ name, size = 22, color }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors.secondaryText}
    />
  );
}
