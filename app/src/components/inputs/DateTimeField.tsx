import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '@hooks/useFontScale';
import { useLocalization } from '@hooks/useLocalization';
import type { FieldBinding } from '@hooks/useSchemaForm';
import { useRuntime } from '@services/RuntimeContext';
import { spacing } from '@theme/layout';
import { textVariants } from '@theme/typography';
import { useTheme } from '@theme/useTheme';
import { convertToInstant, convertToLocalDateTime } from '@utils/dates';
import { IconButton } from '../buttons/IconButton';
import { Icon } from '../common/Icon';
import { Row } from '../common/Stack';
import { FieldFrame, useInputBoxStyle, type FieldProps } from './FieldFrame';

/** `onClear` adds a button that removes the value. */
type DateTimeFieldProps = FieldProps &
  FieldBinding<string | null | undefined, string> & { onClear?(): void };

function DateTimeBox({
  mode,
  label,
  value,
  onChange,
  onClear,
  error,
}: DateTimeFieldProps & { mode: 'date' | 'time' }): ReactElement {
  const { DateTimeInput, environment } = useRuntime().device;
  const { t, formatDay } = useLocalization();
  const { isDark, colors } = useTheme();
  const formattedValue = value && mode === 'date' ? formatDay(value) : value;

  return (
    <View style={useInputBoxStyle(error)}>
      {/* A browser draws its own icon. */}
      {environment.platform !== 'browser' && (
        <Icon name={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'} size={20} />
      )}
      <DateTimeInput
        mode={mode}
        value={value || null}
        onChange={onChange}
        displayText={formattedValue || t('common.select')}
        accessibilityLabel={label}
        confirmLabel={t('common.done')}
        appearance={{
          isDark,
          backgroundColor: colors.surface,
          textColor: value ? colors.text : colors.secondaryText,
          ...textVariants.input,
        }}
      />
      {onClear && value ? (
        <IconButton
          icon="close"
          label={`${t('common.clear')}: ${label}`}
          onPress={onClear}
          style={styles.clearButton}
        />
      ) : null}
    </View>
  );
}

/** The value is `YYYY-MM-DD`. */
export function DateField(props: DateTimeFieldProps): ReactElement {
  return (
    <FieldFrame {...props}>
      <DateTimeBox {...props} mode="date" />
    </FieldFrame>
  );
}

/** The value is `HH:mm`. */
export function TimeField(props: DateTimeFieldProps): ReactElement {
  return (
    <FieldFrame {...props}>
      <DateTimeBox {...props} mode="time" />
    </FieldFrame>
  );
}

/** The value is an ISO 8601 instant, chosen in the organization's time zone. */
export function DateTimeField({
  value,
  onChange,
  onClear,
  ...field
}: DateTimeFieldProps): ReactElement {
  const { t, timeZone, getLocalDate } = useLocalization();
  const fontScale = useFontScale();
  const local = value ? convertToLocalDateTime(value, timeZone) : undefined;
  const changePart = (part: { date: string } | { time: string }): void =>
    onChange(
      convertToInstant({ date: getLocalDate(), time: '12:00', ...local, ...part }, timeZone),
    );

  return (
    <FieldFrame {...field}>
      <Row gap={spacing.small} wrap>
        <View style={{ flexGrow: 3, flexShrink: 1, flexBasis: 160 * fontScale }}>
          <DateTimeBox
            mode="date"
            label={`${field.label}: ${t('common.date')}`}
            value={local?.date}
            onChange={date => changePart({ date })}
            onClear={onClear}
            error={field.error}
          />
        </View>
        <View style={{ flexGrow: 2, flexBasis: 128 * fontScale }}>
          <DateTimeBox
            mode="time"
            label={`${field.label}: ${t('common.time')}`}
            value={local?.time}
            onChange={time => changePart({ time })}
            error={field.error}
          />
        </View>
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  clearButton: { marginHorizontal: -10 },
});
