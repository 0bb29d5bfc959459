import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useIsWideLayout } from '@hooks/useIsWideLayout';
import { useLocalization } from '@hooks/useLocalization';
import { spacing } from '@theme/layout';
import { arePropsDeepEqual } from '../common/arePropsDeepEqual';
import { Row } from '../common/Stack';
import { Chip, type ChipOption } from './Chip';

type FilterOptionGroupProps<Value> = {
  options: readonly ChipOption<Value>[];
  value: NoInfer<Value>;
  onChange(value: NoInfer<Value>): void;
  label?: string;
};

function FilterChips<const Value>({
  options,
  value,
  onChange,
  label,
}: FilterOptionGroupProps<Value>): ReactElement {
  const { t } = useLocalization();
  const isWide = useIsWideLayout();
  const chips = (
    <Row
      role="radiogroup"
      aria-label={label ?? t('common.filters')}
      gap={spacing.small}
      wrap={isWide}
    >
      {options.map(option => (
        <Chip
          key={JSON.stringify([option.value])}
          role="radio"
          option={option}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  if (isWide) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {chips}
    </ScrollView>
  );
}

/** Filter chips, one of them selected. They scroll sideways on a phone. */
export const FilterOptionGroup = memo(FilterChips, arePropsDeepEqual) as typeof FilterChips;

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.screen },
  content: { paddingHorizontal: spacing.screen },
});
