import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { brandColors, type Tone } from '@theme/colors';
import type { IconName } from '@theme/icons';
import { radii, TOUCH_TARGET_SIZE } from '@theme/layout';
import { useTheme } from '@theme/useTheme';
import { CountBadge } from '../common/CountBadge';
import { Icon } from '../common/Icon';
import { Touchable } from './Touchable';

export type IconButtonProps = {
  icon: IconName;
  /** For screen readers. */
  label: string;
  onPress: () => unknown;
  /** `header` is for a navy or red background. A tone gives a solid square as tall as a button. */
  variant?: 'plain' | 'header' | Tone;
  badgeCount?: number;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  badgeCount,
  isLoading = false,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const { colors, tones } = useTheme();
  const solidTone = variant === 'plain' || variant === 'header' ? undefined : tones[variant];
  const color = solidTone?.onSolid ?? (variant === 'header' ? brandColors.white : colors.text);
  return (
    <Touchable
      aria-label={badgeCount ? `${label}, ${badgeCount}` : label}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        variant === 'header' && styles.header,
        solidTone && [styles.solid, { backgroundColor: solidTone.solid }],
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Icon name={icon} size={solidTone ? 26 : 22} color={color} />
      )}
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  header: { backgroundColor: brandColors.translucentWhite },
  solid: { width: 52, height: 52, borderRadius: radii.button },
  badge: { position: 'absolute', top: -4, right: -4 },
});
