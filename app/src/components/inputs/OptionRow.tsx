import type { ReactElement } from 'react';
import { useTheme } from '@theme/useTheme';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../common/Icon';
import { ListCard, type ListRowProps } from '../common/ListCard';

const MARK_ICONS = {
  radio: { selected: 'check-circle', unselected: 'circle-outline' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
} as const;

type OptionRowProps = Omit<ListRowProps, 'trailing'> & {
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  isDisabled?: boolean;
  onPress(): void;
};

/** A card that can be selected. */
export function OptionRow({
  role = 'radio',
  isSelected,
  isDisabled,
  onPress,
  ...row
}: OptionRowProps): ReactElement {
  const { tones } = useTheme();
  const mark = isSelected ? (
    <Icon name={MARK_ICONS[role].selected} color={tones.green.text} />
  ) : (
    <Icon name={MARK_ICONS[role].unselected} />
  );
  return (
    <Touchable role={role} aria-checked={isSelected} disabled={isDisabled} onPress={onPress}>
      <ListCard {...row} trailing={mark} />
    </Touchable>
  );
}
