import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { Keyboard, Modal, Platform, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DateTimeInputProps } from '../viewTypes';

const VALUE_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** Returns a local time. Noon and a January date avoid daylight saving transitions. */
function parseValue(mode: DateTimeInputProps['mode'], value: string | null): Date {
  if (!value) return new Date();
  return dayjs(mode === 'date' ? `${value}T12:00` : `${dayjs().year()}-01-15T${value}`).toDate();
}

/** Opens the system dialog on Android, and a sheet with the system picker on iOS. */
export function PlatformDateTimeInput({
  mode,
  value,
  onChange,
  displayText,
  accessibilityLabel,
  confirmLabel,
  appearance,
}: DateTimeInputProps): ReactElement {
  const [draftDate, setDraftDate] = useState<Date | null>(null);
  const insets = useSafeAreaInsets();
  const { isDark, backgroundColor, textColor, fontFamily, fontSize } = appearance;
  const textStyle = { color: textColor, fontFamily, fontSize };

  const closeSheet = (): void => setDraftDate(null);

  function confirmDate(date: Date): void {
    closeSheet();
    onChange(dayjs(date).format(VALUE_FORMATS[mode]));
  }

  function openPicker(): void {
    Keyboard.dismiss();
    const initialDate = parseValue(mode, value);
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        mode,
        value: initialDate,
        onValueChange: (_event, date) => confirmDate(date),
      });
    } else {
      setDraftDate(initialDate);
    }
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        aria-valuetext={displayText}
        style={({ pressed }) => [styles.field, pressed && styles.pressed]}
        onPress={openPicker}
      >
        <Text numberOfLines={1} style={textStyle}>
          {displayText}
        </Text>
      </Pressable>
      {draftDate && (
        <Modal transparent animationType="fade" onRequestClose={closeSheet}>
          <View style={styles.backdrop} onAccessibilityEscape={closeSheet}>
            <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={closeSheet} />
            <View style={[styles.sheet, { backgroundColor, paddingBottom: insets.bottom + 8 }]}>
              <DateTimePicker
                mode={mode}
                display={mode === 'date' ? 'inline' : 'spinner'}
                value={draftDate}
                themeVariant={isDark ? 'dark' : 'light'}
                onValueChange={(_event, date) => setDraftDate(date)}
              />
              <Pressable
                role="button"
                style={({ pressed }) => [styles.confirmButton, pressed && styles.pressed]}
                onPress={() => confirmDate(draftDate)}
              >
                <Text style={textStyle}>{confirmLabel}</Text>
              </Pressable>
            </View>
          </View>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, minHeight: 44, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: 'rgba(0, 0, 0, 0.45)' },
  sheet: {
    alignItems: 'center',
    paddingTop: 16,
    borderTopLeftRadius: 30,
    borderTopRightRadius: 30,
  },
  confirmButton: {
    alignSelf: 'stretch',
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
