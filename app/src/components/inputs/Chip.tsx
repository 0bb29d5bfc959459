import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@theme/icons';
import { TOUCH_TARGET_SIZE } from '@theme/layout';
import { getBackgroundStyle, getBorderColorStyle } from '@theme/staticStyles';
import { useTheme } from '@theme/useTheme';
import { formatLimitedCount } from '@utils/text';
import { Touchable } from '../buttons/Touchable';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

export type ChipOption<Value> = {
  value: Value;
  label: string;
  icon?: IconName;
  count?: number;
  isDisabled?: boolean;
};

type ChipProps = {
  option: Omit<ChipOption<unknown>, 'value'>;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress(): void;
};

export function Chip({
  option: { label, icon, count, isDisabled },
  role,
  isSelected,
  onPress,
}: ChipProps): ReactElement {
  const { colors, tones } = useTheme();
  const color = isSelected ? tones.navy.onSolid : colors.text;
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.chip,
        getBackgroundStyle(isSelected ? tones.navy.solid : colors.surface),
        getBorderColorStyle(isSelected ? tones.navy.solid : colors.inputBorder),
      ]}
    >
      {icon ? <Icon name={icon} size={18} color={color} /> : null}
      <AppText variant="chip" color={color}>
        {count ? `${label} ${formatLimitedCount(count)}` : label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 5,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderWidth: 1,
    borderRadius: TOUCH_TARGET_SIZE / 2,
  },
});
