import type { ReactElement } from 'react';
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

export function MultipleChoiceField<Value>({
  options,
  value,
  onChange,
  ...field
}: ChoiceProps<Value> & MultipleBinding<Value>): ReactElement {
  const selectedValues = value ?? [];
  return (
    <FieldFrame {...field}>
      <Row role="group" aria-label={field.label} gap={spacing.small} wrap>
        {options.map(option => (
          <Chip
            key={JSON.stringify([option.value])}
            role="checkbox"
            option={option}
            isSelected={selectedValues.includes(option.value)}
            onPress={() => onChange(toggleItem(selectedValues, option.value))}
          />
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
      options={[1, 2, 3, 4, 5, 6, 7].map(weekday => ({
        value: weekday,
        label: formatWeekday(weekday),
      }))}
    />
  );
}
