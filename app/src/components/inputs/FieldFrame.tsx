import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useLocalization } from '@hooks/useLocalization';
import { radii } from '@theme/layout';
import { useTheme } from '@theme/useTheme';
import { AppText } from '../common/AppText';
import { Column } from '../common/Stack';

export type FieldProps = { label: string; hint?: string; isOptional?: boolean; error?: string };

/** The label above an input, and the hint or error under it. */
export function FieldFrame({
  label,
  hint,
  isOptional,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const { t } = useLocalization();
  return (
    <Column gap={6}>
      <AppText variant="fieldLabel" tone="secondary">
        {isOptional ? t('common.optionalLabel', { label }) : label}
      </AppText>
      {children}
      {error ? (
        <AppText role="alert" aria-live="polite" variant="strongCaption" tone="red">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" tone="secondary">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

/** The bordered box of an input. */
export function useInputBoxStyle(
  error: string | undefined,
  isFocused = false,
): StyleProp<ViewStyle> {
  const { colors, tones } = useTheme();
  const borderColor = isFocused ? colors.text : colors.inputBorder;
  return [
    styles.box,
    { backgroundColor: colors.surface, borderColor: error ? tones.red.text : borderColor },
  ];
}

const styles = StyleSheet.create({
  box: {
    minHeight: 50,
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderWidth: 1,
    borderRadius: radii.input,
  },
});
