import { dateSchema } from '@gatefold/contract';
import { useState, type ReactElement } from 'react';
import type { DateTimeInputProps } from '../viewTypes';

export function BrowserDateTimeInput({
  mode,
  value,
  onChange,
  accessibilityLabel,
  appearance,
}: DateTimeInputProps): ReactElement {
  // While a value is typed, the element reports an empty string or a year such as 0002.
  const [partialValue, setPartialValue] = useState<string>();

  function handleChange(newValue: string): void {
    const isComplete = mode === 'date' ? dateSchema.safeParse(newValue).success : newValue !== '';
    setPartialValue(isComplete ? undefined : newValue);
    if (isComplete) onChange(newValue);
  }

  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      max={mode === 'date' ? '2199-12-31' : undefined}
      value={partialValue ?? value ?? ''}
      onChange={event => handleChange(event.target.value)}
      onBlur={() => setPartialValue(undefined)}
      style={{
        flex: 1,
        minWidth: 0,
        minHeight: 48,
        padding: 0,
        border: 0,
        outline: 0,
        background: 'transparent',
        color: appearance.textColor,
        colorScheme: appearance.isDark ? 'dark' : 'light',
        fontFamily: appearance.fontFamily,
        fontSize: appearance.fontSize,
      }}
    />
  );
}
