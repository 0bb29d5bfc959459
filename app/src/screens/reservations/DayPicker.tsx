import { DAY_MS } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, Touchable } from '@components/buttons';
import { AppText, Card, Column, Row } from '@components/common';
import { DateField } from '@components/inputs';
import { useDisclosure } from '@hooks/useDisclosure';
import { useLocalization } from '@hooks/useLocalization';
import { radii, spacing } from '@theme/layout';
import { useTheme } from '@theme/useTheme';
import { shiftDate } from '@utils/dates';

const DAYS_PER_PAGE = 7;

type DayPickerProps = { value: string; minimumDate: string; onChange(date: string): void };

/** Seven days at a time, counted from today, and a date field for a distant day. */
export function DayPicker({ value, minimumDate, onChange }: DayPickerProps): ReactElement {
  const { t, getLocalDate, formatMonth, formatDay, formatDateWeekday } = useLocalization();
  const { solid, onSolid } = useTheme().tones.navy;
  const dateField = useDisclosure();
  const today = getLocalDate();
  const pageIndex = Math.floor((Date.parse(value) - Date.parse(today)) / DAY_MS / DAYS_PER_PAGE);
  const getPageDate = (index: number): string =>
    shiftDate(today, pageIndex * DAYS_PER_PAGE + index);

  return (
    <Card style={styles.card}>
      <Row gap={0}>
        <Column fill style={styles.inset}>
          <AppText variant="sectionLabel" maxFontSizeMultiplier={1.5}>
            {formatMonth(value)}
          </AppText>
        </Column>
        <IconButton
          icon="calendar-search-outline"
          label={t('reservations.chooseDate')}
          onPress={dateField.isOpen ? dateField.close : dateField.open}
        />
        <IconButton
          icon="chevron-left"
          label={t('reservations.previousWeek')}
          isDisabled={getPageDate(0) <= minimumDate}
          onPress={() => onChange(getPageDate(pageIndex > 0 ? -DAYS_PER_PAGE : -1))}
        />
        <IconButton
          icon="chevron-right"
          label={t('reservations.nextWeek')}
          onPress={() => onChange(getPageDate(DAYS_PER_PAGE))}
        />
      </Row>
      {dateField.isOpen && (
        <Column style={styles.inset}>
          <DateField label={t('common.date')} value={value} onChange={onChange} />
        </Column>
      )}
      <Row role="radiogroup" aria-label={t('reservations.day')} gap={0}>
        {Array.from({ length: DAYS_PER_PAGE }, (_, index) => {
          const date = getPageDate(index);
          const color = date === value ? onSolid : undefined;
          return (
            <Touchable
              key={date}
              role="radio"
              aria-checked={date === value}
              aria-label={formatDay(date)}
              disabled={date < minimumDate}
              onPress={() => onChange(date)}
              style={[styles.day, date === value && { backgroundColor: solid }]}
            >
              <AppText variant="caption" tone="secondary" color={color} maxFontSizeMultiplier={1.2}>
                {date === today ? t('common.today') : formatDateWeekday(date)}
              </AppText>
              <AppText variant="button" color={color} maxFontSizeMultiplier={1.5}>
                {Number(date.slice(-2))}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.small, gap: spacing.small },
  inset: { paddingHorizontal: spacing.small },
  day: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 9, borderRadius: radii.button },
});
