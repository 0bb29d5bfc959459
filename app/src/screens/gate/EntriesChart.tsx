import type { ReactElement } from 'react';
import type { HomeSlotProps } from '@apptypes/appModule';
import { BarChart, SectionHeading } from '@components/common';
import { useLocalization } from '@hooks/useLocalization';

export function EntriesChart({ summary }: HomeSlotProps): ReactElement | null {
  const { t, formatDateWeekday } = useLocalization();
  const days = summary.gate?.dailyEntries ?? [];
  if (days.every(day => day.count === 0)) return null;
  return (
    <>
      <SectionHeading title={t('gate.lastSevenDays')} />
      <BarChart
        series={[{ label: t('gate.logFilters.entries'), tone: 'gold' }]}
        groups={days.map(({ date, count }) => ({
          label: formatDateWeekday(date),
          values: [count],
        }))}
      />
    </>
  );
}
