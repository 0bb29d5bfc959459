import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { IconName } from '@theme/icons';
import { radii, shadows, spacing, TOUCH_TARGET_SIZE } from '@theme/layout';
import { useTheme } from '@theme/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from './Touchable';

export type ButtonProps = {
  label: string;
  onPress: () => unknown;
  /** `gold` is for the one main action of a screen, `red` for SOS and destructive actions. */
  variant?: 'gold' | 'navy' | 'red' | 'outline' | 'text' | 'redText';
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
};

export function Button({
  label,
  onPress,
  variant = 'gold',
  icon,
  isCompact,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
}: ButtonProps): ReactElement {
  const { colors, tones } = useTheme();
  const solidTone =
    variant === 'gold' || variant === 'navy' || variant === 'red' ? tones[variant] : undefined;
  const color = solidTone?.onSolid ?? (variant === 'redText' ? tones.red.text : colors.text);
  const isSmall = isCompact || variant === 'text' || variant === 'redText';

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isSmall && styles.compact,
        { backgroundColor: solidTone?.solid },
        variant === 'gold' && styles.gold,
        variant === 'outline' && {
          borderWidth: 1,
          borderColor: colors.text,
          backgroundColor: colors.surface,
        },
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {!isLoading && icon ? <Icon name={icon} size={20} color={color} /> : null}
      <AppText variant={isSmall ? 'strong' : 'button'} color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    borderRadius: radii.button,
  },
  compact: { minHeight: TOUCH_TARGET_SIZE },
  gold: { boxShadow: shadows.gold },
});
