import { getMonthOfDate, ledgerExportQuerySchema, shiftMonth } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { ChoiceField, DateField, UnitField } from '@components/inputs';
import { FormSheet } from '@components/modals';
import { useLocalization } from '@hooks/useLocalization';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useExportLedger } from '@services/accounting.service';
import { getMonthRange } from '@utils/getMonthRange';

const PERIODS = ['all', 'currentMonth', 'previousMonth', 'currentYear'] as const;
type DateRange = { from?: string; to?: string };

function getPeriodRanges(today: string): Record<(typeof PERIODS)[number], DateRange> {
  const year = today.slice(0, 4);
  return {
    all: {},
    currentMonth: getMonthRange(getMonthOfDate(today)),
    previousMonth: getMonthRange(shiftMonth(getMonthOfDate(today), -1)),
    currentYear: { from: `${year}-01-01`, to: `${year}-12-31` },
  };
}

export function ExportSheet({
  unitId,
  onClose,
}: {
  unitId?: string;
  onClose(): void;
}): ReactElement {
  const { t, getLocalDate } = useLocalization();
  const exportLedger = useExportLedger();
  const ranges = getPeriodRanges(getLocalDate());
  const form = useSchemaForm({
    schema: ledgerExportQuerySchema,
    defaultValues: { unitId },
    async onSubmit(query) {
      await exportLedger({ query });
      onClose();
    },
  });
  const { from, to } = form.values;
  const bindClearableField = (name: 'unitId' | 'from' | 'to') => ({
    ...form.bindField(name),
    onClear: () => form.setValue(name, undefined),
  });

  return (
    // A filter is not unsaved work, so closing the sheet asks nothing.
    <FormSheet
      title={t('accounting.export.title')}
      form={{ ...form, isDirty: false }}
      submitLabel={t('common.exportCsv')}
      submitIcon="download-outline"
      onClose={onClose}
    >
      <UnitField
        label={t('common.unit')}
        placeholder={t('accounting.allUnits')}
        {...bindClearableField('unitId')}
      />
      <ChoiceField
        label={t('accounting.export.period')}
        options={PERIODS.map(value => ({ value, label: t(`accounting.export.periods.${value}`) }))}
        value={PERIODS.find(period => ranges[period].from === from && ranges[period].to === to)}
        onChange={period => {
          form.setValue('from', ranges[period].from);
          form.setValue('to', ranges[period].to);
        }}
      />
      <DateField label={t('common.from')} isOptional {...bindClearableField('from')} />
      <DateField label={t('common.until')} isOptional {...bindClearableField('to')} />
    </FormSheet>
  );
}
