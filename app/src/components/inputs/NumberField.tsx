import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLocalization } from '@hooks/useLocalization';
import type { FieldBinding } from '@hooks/useSchemaForm';
import { IconButton } from '../buttons/IconButton';
import { Row } from '../common/Stack';
import type { FieldProps } from './FieldFrame';
import { TextField } from './TextField';

type NumberFieldProps = FieldProps &
  FieldBinding<number | null | undefined, number> & {
    minimum?: number;
    maximum?: number;
    step?: number;
  };

const parseInteger = (text: string): number => (/^\s*\d+\s*$/.test(text) ? Number(text) : NaN);

/** A whole number, typed or stepped. Other text gives NaN, which a schema rejects. */
export function NumberField({
  value,
  onChange,
  minimum = 0,
  maximum = Infinity,
  step = 1,
  ...field
}: NumberFieldProps): ReactElement {
  const { t } = useLocalization();
  const [typedText, setTypedText] = useState('');
  const text = Object.is(parseInteger(typedText), value) ? typedText : String(value ?? '');
  const stepValue = (change: number): void =>
    onChange(Math.min(maximum, Math.max(minimum, (value || 0) + change)));

  function handleText(newText: string): void {
    setTypedText(newText);
    onChange(parseInteger(newText));
  }

  return (
    <TextField
      {...field}
      kind="integer"
      value={text}
      onChange={handleText}
      trailing={
        <Row gap={0} style={styles.steppers}>
          <IconButton
            icon="minus"
            label={t('common.decrease', { label: field.label })}
            onPress={() => stepValue(-step)}
          />
          <IconButton
            icon="plus"
            label={t('common.increase', { label: field.label })}
            onPress={() => stepValue(step)}
          />
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({ steppers: { marginRight: -10 } });
