import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { useIsWideLayout } from '@hooks/useIsWideLayout';
import { useLocalization } from '@hooks/useLocalization';
import type { FieldBinding } from '@hooks/useSchemaForm';
import { spacing } from '@theme/layout';
import { toggleItem } from '@utils/toggleItem';
import { Row } from '../common/Stack';
import { Chip, type ChipOption } from './Chip';
import { FieldFrame, type FieldProps } from './FieldFrame';

type ChoiceProps<Value> = FieldProps & { options: readonly ChipOption<Value>[] };

/** One of a few options, all visible. */
export function ChoiceField<const Value>({
  options,
  value,
  onChange,
  ...field
}: ChoiceProps<Value> & FieldBinding<unknown, NoInfer<Value>>): ReactElement {
  return (
    <FieldFrame {...field}>
      <Row role="radiogroup" aria-label={field.label} gap={spacing.small} wrap>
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
    </FieldFrame>
  );
}

type MultipleBinding<Value> = FieldBinding<readonly Value[] | null | undefined, Value[]>;

type MultipleChoiceProps<Value> = ChoiceProps<Value> &
  MultipleBinding<Value> & {
    /** Stretches the chips to fill each line. Default: each fits its label. */
    minimumChipWidth?: DimensionValue;
  };

export function MultipleChoiceField<Value>({
  options,
  value,
  onChange,
  minimumChipWidth,
  ...field
}: MultipleChoiceProps<Value>): ReactElement {
  const selectedValues = value ?? [];
  return (
    <FieldFrame {...field}>
      <Row role="group" aria-label={field.label} gap={spacing.small} wrap>
        {options.map(option => (
          <View
            key={JSON.stringify([option.value])}
            style={minimumChipWidth ? { flexGrow: 1, minWidth: minimumChipWidth } : styles.fitted}
          >
            <Chip
              role="checkbox"
              option={option}
              isSelected={selectedValues.includes(option.value)}
              onPress={() => onChange(toggleItem(selectedValues, option.value))}
            />
          </View>
        ))}
      </Row>
    </FieldFrame>
  );
}

/** ISO weekday numbers, from 1 (Monday) to 7 (Sunday). */
export function WeekdaysField(props: FieldProps & MultipleBinding<number>): ReactElement {
  const { formatWeekday } = useLocalization();
  return (
    <MultipleChoiceField
      {...props}
      minimumChipWidth={useIsWideLayout() ? '10%' : '22%'}
      options={[1, 2, 3, 4, 5, 6, 7].map(weekday => ({
        value: weekday,
        label: formatWeekday(weekday),
      }))}
    />
  );
}

const styles = StyleSheet.create({ fitted: { maxWidth: '100%' } });
